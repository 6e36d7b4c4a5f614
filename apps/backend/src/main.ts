import './runtime';

import { Command } from 'commander';

import { description, name, version } from '../../../package.json';

import { addBackupCommands } from './cli/backup';
import { addDemoCommand } from './cli/demo';
import { loadEnvFile } from './cli/environment';
import { addErpCommands } from './cli/erp';
import { addServeCommand } from './cli/serve';
import { addUserCommands } from './cli/user';

// A reader that has left, as `head` does, is no reason to fail.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

const program = new Command(name).description(description).version(version).hook('preAction', loadEnvFile);
addDemoCommand(program);
addServeCommand(program);
addErpCommands(program);
addUserCommands(program);
addBackupCommands(program);

program.parseAsync().catch((error: Error) => {
  console.error(process.env.MSD_LOG_LEVEL === 'debug' ? error : error.message);
  process.exitCode = 1;
});
