import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';

import { temporaryFolder } from '../../apps/backend/test/harness';

/** The `demo` command as users run it, on a free port and in a folder of its own. */
export async function startDemo() {
  const folder = temporaryFolder();
  const child = spawn(process.execPath, ['--import', 'tsx', 'apps/backend/src/main.ts', 'demo'], {
    cwd: path.resolve(__dirname, '../..'),
    env: {
      ...process.env,
      MSD_HOST: '127.0.0.1',
      MSD_PORT: '0',
      MSD_DEMO_DIR: folder,
      MSD_TIME_ZONE: 'America/Chicago',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    let output = '';
    child.stdout.on('data', (chunk) => {
      output += chunk;
      const address = /ready at (\S+)\s/.exec(output)?.[1];
      if (address) resolve(new URL(address).origin);
    });
    void exited.then(() => reject(new Error(`The demo stopped before it was ready.\n${output}`)));
  });
  return {
    url,
    async close() {
      child.kill();
      await exited;
      fs.rmSync(folder, { recursive: true, force: true });
    },
  };
}

export type Demo = Awaited<ReturnType<typeof startDemo>>;
