// Bundles the backend for the package. Only the root's dependencies, which hold native code, are installed beside it.
import fs from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

import { ROOT } from './tools.mjs';

const { name, bin, dependencies } = JSON.parse(fs.readFileSync(path.join(ROOT, 'package.json'), 'utf8'));

await build({
  absWorkingDir: ROOT,
  entryPoints: ['apps/backend/src/main.ts'],
  outfile: bin[name],
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'cjs',
  external: Object.keys(dependencies),
  banner: { js: '#!/usr/bin/env node' },
  logLevel: 'warning',
});
