// Installs the dependencies unless they are there already, so that a fresh clone needs only Node.
import fs from 'node:fs';
import path from 'node:path';

import { ROOT, runNpm } from './tools.mjs';

const packagesIn = (lockFile) => JSON.parse(fs.readFileSync(path.join(ROOT, lockFile), 'utf8')).packages;
const FLAGS = ['--include=dev', '--no-audit', '--no-fund'];
// npm writes this file last, so an install that was cut short has none.
const INSTALLED = 'node_modules/.package-lock.json';

function isUpToDate() {
  const installed = packagesIn(INSTALLED);
  return Object.entries(packagesIn('package-lock.json')).every(
    ([place, { version, optional }]) =>
      !place.includes('node_modules/') || optional || (place in installed && installed[place].version === version),
  );
}

if (!fs.existsSync(path.join(ROOT, INSTALLED))) {
  console.log('Installing the dependencies. This takes a few minutes, once.');
  runNpm(['ci', ...FLAGS]);
} else if (!isUpToDate()) {
  runNpm(['install', '--no-save', ...FLAGS]);
}
