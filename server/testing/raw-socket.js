import { randomBytes } from 'node:crypto';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';

/** A WebSocket that never signs in. Gives its TCP `socket`, or the refusal's `status` and `body`. */
export const openRawSocket = (url, headers) =>
  new Promise((resolve, reject) => {
    request(`${url}/socket.io/?EIO=4&transport=websocket`, {
      agent: false,
      headers: {
        connection: 'upgrade',
        upgrade: 'websocket',
        'sec-websocket-version': 13,
        'sec-websocket-key': randomBytes(16).toString('base64'),
        ...headers,
      },
    })
      .on('upgrade', (_response, socket) =>
        resolve({ socket: socket.on('error', () => {}).resume() }),
      )
      .on('response', (response) =>
        resolve(text(response).then((body) => ({ status: response.statusCode, body }))),
      )
      .on('error', reject)
      .end();
  });

/** A text frame of `sizeBytes`, but for its last byte. */
export function unfinishedFrame(sizeBytes) {
  const header = Buffer.from([0x81, 0xff, ...Array(12).fill(0)]);
  header.writeBigUInt64BE(BigInt(sizeBytes), 2);
  return Buffer.concat([header, Buffer.alloc(sizeBytes - 1, 'a')]);
}
