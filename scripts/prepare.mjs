// npm runs this after installing a checkout's dependencies, and in place of `prepack` when it installs from git.
import fs from 'node:fs';
import path from 'node:path';

import { ROOT, runNpm } from './tools.mjs';

const has = (name) => fs.existsSync(path.join(ROOT, name));
// npm clones a git dependency into a folder of this name in its cache.
const isGitDependency = path.basename(ROOT).startsWith('git-clone');

if (isGitDependency) {
  runNpm(['run', 'prepack']);
} else if (has('.git') && has('.husky') && has('node_modules/husky')) {
  const { default: installHooks } = await import('husky');
  process.stderr.write(installHooks());
}
