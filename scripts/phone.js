// The demo and Expo's development server, for a phone on the same network.
// Arguments go to `expo start`, and HOST names the address if the wrong one is found.
import { networkInterfaces } from 'node:os';
import { expoNetwork } from './support/expo-network.js';
import { lanAddress } from './support/lan-address.js';
import { expo, mobile, startNode, stopWhenNpmDoes } from './support/programs.js';
import { buildWebApp } from './support/setup.js';

const chosen = process.env.HOST?.trim();
const host = !chosen || chosen === '0.0.0.0' ? lanAddress(networkInterfaces()) : chosen;
if (!host) {
  console.error("No local network was found. Join the phone's Wi-Fi, or set HOST to your address.");
  process.exit(1);
}
stopWhenNpmDoes();
await buildWebApp();

const { startDemo } = await import('#server/commands/demo.js');
const { reportFailure } = await import('#server/operator-error.js');
const { url, shutDown } = await startDemo({ ...process.env, HOST: host }).catch(reportFailure);

const { env, advice } = await expoNetwork();
console.error(`${advice}\n`);
const devServer = startNode([expo, 'start', ...process.argv.slice(2)], {
  cwd: mobile,
  env: { ...env, EXPO_PUBLIC_SERVER_URL: url, REACT_NATIVE_PACKAGER_HOSTNAME: host },
});
devServer.on('exit', (code) => {
  process.exitCode = code ?? 0;
  shutDown();
});
process.on('exit', () => devServer.kill());
