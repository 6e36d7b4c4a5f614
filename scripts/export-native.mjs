// Bundles the app for iOS and Android into dist/native, which finds imports that only the web accepts.
import path from 'node:path';

import { ROOT, runExpo } from './tools.mjs';

// The Hermes compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
const output = path.join(ROOT, 'dist/native');

runExpo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', output, ...bytecode]);
