import fs from 'node:fs';

import type { Command } from 'commander';

import { pickSettings } from '../settings';
import { backUpStore, restoreStore } from '../store/backup';
import { storeFile, type StoreSettings, withStore } from '../store/open';

const storeSettings = (): StoreSettings => pickSettings(process.env, ['dataDir', 'storeUrl']);

async function backUp(file: string): Promise<void> {
  const settings = storeSettings();
  // Opening would make an empty store, and its backup would look like a good one.
  if (!settings.storeUrl && !fs.existsSync(storeFile(settings.dataDir))) {
    throw new Error(`There is no store in ${settings.dataDir}. Check MSD_DATA_DIR.`);
  }
  await withStore(settings, (store) => backUpStore(store, file));
  console.log(`Saved the passwords, notes, targets, favorites and prefs to ${file}.`);
}

async function restore(file: string): Promise<void> {
  await withStore(storeSettings(), (store) => restoreStore(store, file));
  console.log(`Restored ${file}. Everyone has to sign in again.`);
}

export function addBackupCommands(program: Command): void {
  program.command('backup <file>').description('copy the store to a new file, also while serving').action(backUp);
  program.command('restore <file>').description('load a backup into an empty store').action(restore);
}
