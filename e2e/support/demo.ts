import fs from 'node:fs';

import { temporaryFolder } from '../../apps/backend/test/harness';
import { startProgram } from '../../apps/backend/test/program';

/** The `demo` command as users run it, on a free port and in a folder of its own. */
export async function startDemo() {
  const folder = temporaryFolder();
  const env = { MSD_TIME_ZONE: 'America/Chicago', MSD_WEB_DIR: process.env.MSD_WEB_DIR };
  const { url, stop } = await startProgram('demo', { cwd: folder, env });
  return {
    url,
    async close() {
      await stop();
      fs.rmSync(folder, { recursive: true, force: true });
    },
  };
}

export type Demo = Awaited<ReturnType<typeof startDemo>>;
