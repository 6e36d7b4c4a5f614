// Runs the demo backend and Expo's development server, both reloading on a change, for a phone on the same network.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import os from 'node:os';

import { EXPO_ENV, expoCli, MOBILE, ROOT } from './tools.mjs';

const tsxCli = createRequire(import.meta.url).resolve('tsx/cli');
const networkAddress = () =>
  Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;

const host = process.env.MSD_HOST || networkAddress() || '127.0.0.1';
const port = process.env.MSD_PORT || '4000';
const isLocal = host === '127.0.0.1' || host === 'localhost';
const serverUrl = `http://${host}:${port}`;

console.log(`The backend is at ${serverUrl}, open to ${isLocal ? 'this machine only' : 'this network'}.`);
console.log('Scan the code below with a phone, or press w for the browser.');

const children = [
  spawn(process.execPath, [tsxCli, 'watch', '--clear-screen=false', 'apps/backend/src/main.ts', 'demo'], {
    cwd: ROOT,
    env: { ...process.env, MSD_HOST: host, MSD_PORT: port },
    stdio: ['ignore', 'inherit', 'inherit'],
  }),
  spawn(process.execPath, [expoCli(), 'start', isLocal ? '--localhost' : '--lan', ...process.argv.slice(2)], {
    cwd: MOBILE,
    env: { ...EXPO_ENV, EXPO_PUBLIC_SERVER_URL: serverUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    stdio: 'inherit',
  }),
];

function stopBoth(exitCode) {
  process.exitCode ??= exitCode;
  for (const child of children) child.kill();
}

for (const child of children) child.on('exit', (code) => stopBoth(code ?? 0));
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopBoth(0));
