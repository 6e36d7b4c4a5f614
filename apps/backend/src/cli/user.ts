import type { Command } from 'commander';

import { normalizeName } from '@msd/domain';

import { savePasswordHash, withAccount } from '../auth/accounts';
import { hashPassword, passwordProblem } from '../auth/secrets';
import { readErpUsers } from '../erp';
import { pickSettings } from '../settings';
import { storeName, withStore } from '../store/open';

import { askForPassword } from './passwordPrompt';
import { printTable } from './table';

const NEEDED_SETTINGS = ['erpUrl', 'mappingDir', 'timeZone', 'dataDir', 'storeUrl'] as const;

async function setPassword(username: string): Promise<void> {
  const settings = pickSettings(process.env, NEEDED_SETTINGS);
  const userId = normalizeName(username);
  if (!(await readErpUsers(settings)).some((user) => user.username === userId)) {
    throw new Error(`The ERP has no user "${username}". \`user list\` shows its users.`);
  }
  const password = await askForPassword();
  const problem = passwordProblem(password);
  if (problem) throw new Error(problem);
  const hash = await hashPassword(password);
  await withStore(settings, (store) => withAccount(store, userId, (db) => savePasswordHash(db, userId, hash)));
  console.log(`The password of ${userId} is saved in ${storeName(settings)}, and their sessions are ended.`);
}

async function listUsers(): Promise<void> {
  const settings = pickSettings(process.env, NEEDED_SETTINGS);
  const users = await readErpUsers(settings);
  const { accounts, resets } = await withStore(settings, async ({ db }) => ({
    accounts: await db.selectFrom('accounts').select('user_id').execute(),
    resets: await db.selectFrom('reset_requests').select(['user_id', 'requested_at']).execute(),
  }));
  const withPassword = new Set(accounts.map(({ user_id }) => user_id));
  const requestedAt = new Map(resets.map(({ user_id, requested_at }) => [user_id, requested_at]));
  const rows = users.map(({ username, name, role }) => [
    username,
    name,
    role,
    withPassword.has(username) ? 'set' : 'none',
    requestedAt.get(username) ?? '',
  ]);
  printTable([['Username', 'Name', 'Role', 'Password', 'Reset requested'], ...rows]);
}

export function addUserCommands(program: Command): void {
  const user = program.command('user').description("manage the passwords of the ERP's users");
  user
    .command('set-password <username>')
    .description('set a password, from a prompt or one line of standard input')
    .action(setPassword);
  user.command('list').description('list the users, who has a password, and open reset requests').action(listUsers);
}
