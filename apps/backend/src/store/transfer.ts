import { RECORD_KINDS } from '@msd/domain';

import { keyOf, type Person } from './person';
import { applyWrite, placeOf, readSlots } from './records';
import type { Db } from './schema';

const PRIVATE_KINDS = RECORD_KINDS.filter((kind) => kind !== 'targets');

/** Erases a person's password, sessions and private records, and gives the password's hash. Call it in a transaction. */
export async function removeAccount(db: Db, person: Person): Promise<string> {
  const key = keyOf(person);
  const account = await db.deleteFrom('accounts').where('user_id', '=', key).returningAll().executeTakeFirst();
  if (!account) {
    throw new Error(`There is no account "${person.userId}" with the code "${person.erpUserCode}". See \`user list\`.`);
  }
  for (const table of ['records', 'record_ids', 'record_writes'] as const) {
    await db.deleteFrom(table).where('space', '=', key).execute();
  }
  for (const table of ['sessions', 'reset_requests'] as const) {
    await db.deleteFrom(table).where('user_id', '=', key).execute();
  }
  return account.password_hash;
}

/** What `to` has already stays: a password, and any record that is later. Call it in a transaction. */
export async function transferAccount(db: Db, from: Person, to: Person): Promise<void> {
  for (const kind of PRIVATE_KINDS) {
    for (const { subject, record, updatedAt } of await readSlots(db, placeOf(kind, from))) {
      if (!record) continue;
      const write = { id: record.id, subject, sentAt: updatedAt, now: new Date(updatedAt) };
      await applyWrite(db, placeOf(kind, to), { ...write, build: () => ({ ...record, ownerId: to.userId }) });
    }
  }
  const account = { user_id: keyOf(to), password_hash: await removeAccount(db, from) };
  await db
    .insertInto('accounts')
    .values(account)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
