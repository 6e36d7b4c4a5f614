import { keyOf, type Person } from '../store/person';
import type { Db, Store } from '../store/schema';

import { clearFailures } from './lockout';
import { digest } from './secrets';

/** Orders everything that touches one username's password, failures and sessions. */
export const withAccount = <Result>(store: Store, userId: string, work: (db: Db) => Promise<Result>): Promise<Result> =>
  store.exclusive(`account ${digest(userId)}`, work);

export async function findPasswordHash(db: Db, person: Person): Promise<string | undefined> {
  const row = await db
    .selectFrom('accounts')
    .select('password_hash')
    .where('user_id', '=', keyOf(person))
    .executeTakeFirst();
  return row?.password_hash;
}

/** Also ends the user's sessions, lockout and reset request. Call it inside `withAccount`. */
export async function savePasswordHash(db: Db, person: Person, hash: string): Promise<void> {
  await db
    .insertInto('accounts')
    .values({ user_id: keyOf(person), password_hash: hash })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ password_hash: hash }))
    .execute();
  await db.deleteFrom('sessions').where('user_id', '=', keyOf(person)).execute();
  await db.deleteFrom('reset_requests').where('user_id', '=', keyOf(person)).execute();
  await clearFailures(db, person.userId);
}
