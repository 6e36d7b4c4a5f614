import type { Command } from 'commander';

import { normalizeName } from '@msd/domain';

import { savePasswordHash, withAccount } from '../auth/accounts';
import { hashPassword, passwordProblem } from '../auth/secrets';
import { type ErpUser, readErpUsers } from '../erp';
import { pickSettings } from '../settings';
import { storeName, withStore } from '../store/open';
import { keyOf, type Person, personOf } from '../store/person';
import { removeAccount, transferAccount } from '../store/transfer';

import { askForPassword } from './passwordPrompt';
import { printTable } from './table';

const NEEDED_SETTINGS = ['erpUrl', 'mappingDir', 'timeZone', 'dataDir', 'storeUrl'] as const;

export const personIn = ({ username, erpUserCode }: ErpUser): Person => ({ userId: username, erpUserCode });

const typedPerson = (username: string, code: string): Person => ({
  userId: normalizeName(username),
  erpUserCode: code.trim(),
});

function requirePerson(users: ErpUser[], typed: string): Person {
  const user = users.find(({ username }) => username === normalizeName(typed));
  if (!user)
    throw new Error(
      `The ERP has no user "${typed}". \`user list\` shows its users, and \`erp check\` any faulty ones.`,
    );
  return personIn(user);
}

async function setPassword(username: string): Promise<void> {
  const settings = pickSettings(process.env, NEEDED_SETTINGS);
  const person = requirePerson(await readErpUsers(settings), username);
  const password = await askForPassword();
  const problem = passwordProblem(password);
  if (problem) throw new Error(problem);
  const hash = await hashPassword(password);
  await withStore(settings, (store) => withAccount(store, person.userId, (db) => savePasswordHash(db, person, hash)));
  console.log(`The password of ${person.userId} is saved in ${storeName(settings)}, and their sessions are ended.`);
}

async function listUsers(): Promise<void> {
  const settings = pickSettings(process.env, NEEDED_SETTINGS);
  const users = new Map((await readErpUsers(settings)).map((user) => [keyOf(personIn(user)), user]));
  const { accounts, resets } = await withStore(settings, async ({ db }) => ({
    accounts: await db.selectFrom('accounts').select('user_id').orderBy('user_id').execute(),
    resets: await db.selectFrom('reset_requests').select(['user_id', 'requested_at']).execute(),
  }));
  const withPassword = new Set(accounts.map(({ user_id }) => user_id));
  const requestedAt = new Map(resets.map(({ user_id, requested_at }) => [user_id, requested_at]));
  const rows = [...users].map(([key, { username, name, role }]) => [
    username,
    name,
    role,
    withPassword.has(key) ? 'set' : 'none',
    requestedAt.get(key) ?? '',
  ]);
  printTable([['Username', 'Name', 'Role', 'Password', 'Reset requested'], ...rows]);

  const former = [...withPassword].filter((key) => !users.has(key)).map(personOf);
  if (former.length === 0) return;
  console.log('\nThese accounts match no ERP user now. See `user transfer` and `user remove`.');
  printTable([['Old username', 'Old code'], ...former.map(({ userId, erpUserCode }) => [userId, erpUserCode])]);
}

async function transfer(oldUsername: string, oldCode: string, username: string): Promise<void> {
  const settings = pickSettings(process.env, NEEDED_SETTINGS);
  const users = await readErpUsers(settings);
  const from = typedPerson(oldUsername, oldCode);
  const to = requirePerson(users, username);
  if (users.some((user) => keyOf(personIn(user)) === keyOf(from))) {
    throw new Error(`The ERP still has "${from.userId}" with the code "${from.erpUserCode}", so nothing was moved.`);
  }
  await withStore(settings, (store) => withAccount(store, to.userId, (db) => transferAccount(db, from, to)));
  console.log(`The account is now that of ${to.userId}, with the code ${to.erpUserCode}.`);
}

async function remove(username: string, code?: string): Promise<void> {
  const settings = pickSettings(process.env, NEEDED_SETTINGS);
  const person = code ? typedPerson(username, code) : requirePerson(await readErpUsers(settings), username);
  await withStore(settings, (store) => withAccount(store, person.userId, (db) => removeAccount(db, person)));
  console.log(`The password, notes, favorites and prefs of ${person.userId} are erased.`);
}

export function addUserCommands(program: Command): void {
  const user = program.command('user').description("manage the accounts of the ERP's users");
  user
    .command('set-password <username>')
    .description('set a password, from a prompt or one line of standard input')
    .action(setPassword);
  user.command('list').description('list the users, who has a password, and open reset requests').action(listUsers);
  user
    .command('transfer <old-username> <old-code> <username>')
    .description("keep a person's password, notes, favorites and prefs after their username or ERP code has changed")
    .action(transfer);
  user
    .command('remove <username> [old-code]')
    .description("erase a person's password, notes, favorites and prefs; give the code if the ERP no longer has them")
    .action(remove);
}
