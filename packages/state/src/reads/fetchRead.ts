import { hasStatus } from '@msd/api';
import type { ErpStatus } from '@msd/domain';

import type { Account, Context } from '../context';
import { updateSession } from '../session/account';
import type { CacheEntry } from '../storage/cache';
import { callServer } from '../sync/callServer';
import { syncRequested } from '../sync/slice';

import { requestOf } from './keys';
import type { PageRange } from './pages';

export type ReadEntry = CacheEntry<ErpStatus>;

/** An entry that was saved under another scope is a miss. */
export async function savedEntry(context: Context, { cache }: Account, key: string): Promise<ReadEntry | null> {
  const entry = await cache.get<ErpStatus>(key);
  return entry?.payload.scopeKey === context.getState().session.session?.scopeKey ? entry : null;
}

/** Asks the server for a read. It rejects if the figures were dropped meanwhile, or must be dropped now. */
export async function fetchRead(context: Context, account: Account, key: string, page?: PageRange): Promise<ErpStatus> {
  const { epoch } = context.getState().sync;
  const { name, params } = requestOf(key);
  let answer: ErpStatus;
  try {
    answer = await callServer(context, account, (api) => api.read(name, { ...params, ...page }));
  } catch (error) {
    if (hasStatus(error, 403)) {
      await account.cache.remove(key);
      // The user's branches may have changed, which the session will tell.
      context.dispatch(syncRequested());
    }
    throw error;
  }

  const { sync, session } = context.getState();
  if (sync.epoch === epoch && session.session && answer.scopeKey !== session.session.scopeKey) {
    // The old figures go now, whether or not the rest of the new session can be fetched.
    await updateSession(context, { ...session.session, scopeKey: answer.scopeKey });
    context.dispatch(syncRequested());
  }
  if (context.getState().sync.epoch !== epoch) throw new Error('The saved figures were dropped during the request.');
  return answer;
}
