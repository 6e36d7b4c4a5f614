// npm runs this after installing a checkout's dependencies, and in place of `prepack` when it installs from git.
import fs from 'node:fs';
import path from 'node:path';

import { ROOT, runNpm } from './tools.mjs';

const has = (name) => fs.existsSync(path.join(ROOT, name));
// npm clones a git dependency into a folder of this name in its cache.
const isGitDependency = path.basename(ROOT).startsWith('git-clone');

if (isGitDependency && process.env.npm_config_global === 'true') {
  // npm passes --global on to the build's own install, which then installs no build tools.
  console.error(
    'npm cannot build this package from git with --global. Leave that out, or install a file from `npm pack`.',
  );
  process.exitCode = 1;
} else if (isGitDependency) {
  runNpm(['run', 'prepack']);
} else if (has('.git') && has('.husky') && has('node_modules/husky')) {
  const { default: installHooks } = await import('husky');
  process.stderr.write(installHooks());
}
