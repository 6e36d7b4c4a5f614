import { MAX_SIGN_IN_FAILURES, SIGN_IN_LOCK_MS } from '@msd/domain';

import { HttpError } from '../errors';
import type { Db } from '../store/schema';

import { digest } from './secrets';

const FORGET_FAILURES_MS = 24 * 3_600_000;

export class LockedError extends HttpError {
  constructor(readonly retryAfterSeconds: number) {
    const minutes = Math.ceil(retryAfterSeconds / 60);
    super(429, 'locked', `Too many failed sign-ins. Try again in ${minutes} minute${minutes === 1 ? '' : 's'}.`);
  }
}

/** Throws while the username is locked. Otherwise gives the failures that count towards the next lock. */
export async function checkLockout(db: Db, userId: string, now: Date): Promise<number> {
  const row = await db
    .selectFrom('sign_in_failures')
    .select(['failures', 'failed_at'])
    .where('name_hash', '=', digest(userId))
    .executeTakeFirst();
  if (!row) return 0;
  const elapsed = now.getTime() - Date.parse(row.failed_at);
  if (row.failures < MAX_SIGN_IN_FAILURES) return elapsed < FORGET_FAILURES_MS ? row.failures : 0;
  if (elapsed < SIGN_IN_LOCK_MS) throw new LockedError(Math.ceil((SIGN_IN_LOCK_MS - elapsed) / 1000));
  return 0;
}

export async function saveFailures(db: Db, userId: string, failures: number, now: Date): Promise<void> {
  const count = { failures, failed_at: now.toISOString() };
  await db
    .insertInto('sign_in_failures')
    .values({ name_hash: digest(userId), ...count })
    .onConflict((conflict) => conflict.column('name_hash').doUpdateSet(count))
    .execute();
}

export async function clearFailures(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('sign_in_failures').where('name_hash', '=', digest(userId)).execute();
}

export async function removeOldFailures(db: Db, now: Date): Promise<void> {
  const cutoff = new Date(now.getTime() - FORGET_FAILURES_MS).toISOString();
  await db.deleteFrom('sign_in_failures').where('failed_at', '<', cutoff).execute();
}
