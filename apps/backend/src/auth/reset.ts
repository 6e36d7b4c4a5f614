import { normalizeName } from '@msd/domain';

import type { Backend } from '../backend';
import { HttpError } from '../errors';
import { findViewer } from '../scope/directory';
import type { Db } from '../store/schema';

import { savePasswordHash, withAccount } from './accounts';
import { describeServer, readErp } from './profile';
import { RESET_LINK_MINUTES } from './resetMail';
import { digest, hashPassword, newToken } from './secrets';

const MINUTES_BETWEEN_REQUESTS = 5;

const minutesBefore = (now: Date, minutes: number): string => new Date(now.getTime() - minutes * 60_000).toISOString();

/** Ends alike for an unknown user and for a request that comes too soon after the last. */
export async function requestReset(backend: Backend, username: string): Promise<void> {
  const [viewer, server] = await readErp(backend, (snapshot) =>
    Promise.all([findViewer(snapshot, normalizeName(username)), describeServer(backend, snapshot)]),
  );
  if (!server.supportsPasswordReset) {
    throw new HttpError(403, 'reset_unsupported', 'This server does not reset passwords. Ask your administrator.');
  }
  if (!viewer) return;

  const { mailer, store } = backend;
  const { userId, name, email } = viewer;
  const now = backend.now();
  const token = newToken();
  const request = { requested_at: now.toISOString(), token_hash: mailer && email ? digest(token) : null };
  const accepted = await store.db
    .insertInto('reset_requests')
    .values({ user_id: userId, ...request })
    .onConflict((conflict) =>
      conflict
        .column('user_id')
        .doUpdateSet(request)
        .where('reset_requests.requested_at', '<=', minutesBefore(now, MINUTES_BETWEEN_REQUESTS)),
    )
    .returning('user_id')
    .executeTakeFirst();
  if (accepted && email) mailer?.send({ userId, name, email }, token);
}

async function holderOf(db: Db, token: string, now: Date): Promise<string | undefined> {
  const row = await db
    .selectFrom('reset_requests')
    .select('user_id')
    .where('token_hash', '=', digest(token))
    .where('requested_at', '>', minutesBefore(now, RESET_LINK_MINUTES))
    .executeTakeFirst();
  return row?.user_id;
}

/** Whose link this is, if it is still good and the ERP still has them. */
export async function findResetUser(backend: Backend, token: string): Promise<string | undefined> {
  const userId = await holderOf(backend.store.db, token, backend.now());
  return userId && (await readErp(backend, (snapshot) => findViewer(snapshot, userId)))?.userId;
}

/** False if the link was used or ran out in the meantime. */
export async function finishReset(backend: Backend, userId: string, token: string, password: string): Promise<boolean> {
  const hash = await hashPassword(password);
  return withAccount(backend.store, userId, async (db) => {
    if ((await holderOf(db, token, backend.now())) !== userId) return false;
    await savePasswordHash(db, userId, hash);
    return true;
  });
}
