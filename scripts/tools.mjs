import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const MOBILE = path.join(ROOT, 'apps/mobile');

/** Expo needs no account or network for anything done here, and the root's tsconfig files cover the app. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1', ...process.env };
export const expoCli = () => createRequire(path.join(MOBILE, 'package.json')).resolve('expo/bin/cli');

/** Runs a Node program, and ends this one if it fails. Going through Node needs no shell on any system. */
export function runNode(args, options = {}) {
  const { status, error } = spawnSync(process.execPath, args, { cwd: ROOT, stdio: 'inherit', ...options });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

export function runNpm(args, options) {
  if (!process.env.npm_execpath) throw new Error('Start this script with `npm run`.');
  runNode([process.env.npm_execpath, ...args], options);
}

export const runExpo = (args, env) => runNode([expoCli(), ...args], { cwd: MOBILE, env: { ...EXPO_ENV, ...env } });
