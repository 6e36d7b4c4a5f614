import type { Db, Store } from '../store/schema';

import { clearFailures } from './lockout';
import { digest } from './secrets';

/** Orders everything that touches one user's password, failures and sessions. */
export const withAccount = <Result>(store: Store, userId: string, work: (db: Db) => Promise<Result>): Promise<Result> =>
  store.exclusive(`account ${digest(userId)}`, work);

export async function findPasswordHash(db: Db, userId: string): Promise<string | undefined> {
  const row = await db.selectFrom('accounts').select('password_hash').where('user_id', '=', userId).executeTakeFirst();
  return row?.password_hash;
}

/** Also ends the user's sessions, lockout and reset request. Call it inside `withAccount`. */
export async function savePasswordHash(db: Db, userId: string, hash: string): Promise<void> {
  await db
    .insertInto('accounts')
    .values({ user_id: userId, password_hash: hash })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ password_hash: hash }))
    .execute();
  await db.deleteFrom('sessions').where('user_id', '=', userId).execute();
  await db.deleteFrom('reset_requests').where('user_id', '=', userId).execute();
  await clearFailures(db, userId);
}
