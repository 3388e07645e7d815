import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lanAddress } from './lan-address.js';

const on = (adapters) =>
  lanAddress(
    Object.fromEntries(
      Object.entries(adapters).map(([name, list]) => [name, list.map((address) => ({ address }))]),
    ),
  );

test('the Wi-Fi wins over loopback, containers and VPNs', () => {
  const linux = { lo: ['127.0.0.1'], docker0: ['172.17.0.1'], tun0: ['10.8.0.2'] };
  assert.equal(on({ ...linux, wlan0: ['fe80::1', '172.20.10.3'] }), '172.20.10.3');
  assert.equal(on({ bridge100: ['192.168.64.1'], en0: ['10.0.0.7'] }), '10.0.0.7');
  assert.equal(
    on({ 'vEthernet (WSL)': ['192.168.80.1'], 'Wi-Fi': ['192.168.1.9'] }),
    '192.168.1.9',
  );
});

test('a public or self-assigned address is never chosen', () => {
  assert.equal(on({ eth0: ['203.0.113.5', '172.32.0.1'], en1: ['169.254.3.4'] }), null);
});
