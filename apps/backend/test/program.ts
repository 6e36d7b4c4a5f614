import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import type { Environment } from '../src/settings';

import { createCaller } from './harness';

const ROOT = path.resolve(__dirname, '../../..');
const PROGRAM = [
  '--require',
  path.join(ROOT, 'node_modules/tsx/dist/cjs/index.cjs'),
  `${ROOT}/apps/backend/src/main.ts`,
];

interface ProgramOptions {
  cwd: string;
  env?: Environment;
  input?: string;
}

function launch(args: string[], { cwd, env, input = '' }: ProgramOptions) {
  const inherited = Object.entries(process.env).filter(([name]) => !name.startsWith('MSD_'));
  const child = spawn(process.execPath, [...PROGRAM, ...args], {
    cwd,
    env: { ...Object.fromEntries(inherited), ...env },
    timeout: 110_000,
  });
  const result = { status: null as number | null, stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (result.stdout += chunk));
  child.stderr.on('data', (chunk) => (result.stderr += chunk));
  child.stdin.end(input);
  return { child, result, ended: once(child, 'close').then(([status]) => ({ ...result, status })) };
}

/** Runs `metal-sales` to its end. */
export const runProgram = (args: string[], options: ProgramOptions) => launch(args, options).ended;

/** Runs `demo` or `serve` on a free port for as long as `work` takes, then stops it as a service manager would. */
export async function whileServing(
  command: string,
  options: ProgramOptions,
  work: (request: ReturnType<typeof createCaller>) => Promise<void>,
) {
  const { child, result, ended } = launch([command], { ...options, env: { ...options.env, MSD_PORT: '0' } });
  try {
    const url = await new Promise<string>((resolve, reject) => {
      child.stdout.on('data', () => {
        const address = /ready at (http:\/\/[\d.:]+)/i.exec(result.stdout)?.[1];
        if (address) resolve(address);
      });
      void ended.then(({ stderr }) => reject(new Error(`${command} ended early: ${stderr}`)));
    });
    await work(createCaller(url));
  } finally {
    child.kill('SIGTERM');
    await ended;
  }
  return ended;
}
