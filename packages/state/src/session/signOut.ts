import { hasStatus } from '@msd/api';

import type { Context, Secrets } from '../context';
import { SECURE_KEYS } from '../storage/keys';
import { readStored, tryToStore } from '../storage/stored';

import { endSession } from './account';

type Unsent = Pick<Secrets, 'address' | 'token'>;

/** Secure storage takes about 2 KB a value. */
const MAX_UNSENT = 10;

const readUnsent = async ({ platform }: Context): Promise<Unsent[]> =>
  (await readStored<Unsent[]>(platform.secureStorage, SECURE_KEYS.signOuts)) ?? [];

async function changeUnsent(context: Context, change: (unsent: Unsent[]) => Unsent[]): Promise<void> {
  const unsent = change(await readUnsent(context)).slice(-MAX_UNSENT);
  await tryToStore(context.platform.secureStorage, SECURE_KEYS.signOuts, unsent.length > 0 ? unsent : null);
}

async function send(context: Context, unsent: Unsent): Promise<void> {
  try {
    await context.platform.createApi(unsent).signOut();
  } catch (error) {
    if (!hasStatus(error, 401)) return;
  }
  await context.sessionInTurn(() => changeUnsent(context, (all) => all.filter(({ token }) => token !== unsent.token)));
}

/** Ends on the server the sessions that ended here while it could not be told. */
export async function sendUnsentSignOuts(context: Context): Promise<void> {
  for (const unsent of await readUnsent(context)) await send(context, unsent);
}

/** Ends a token on the server, now or once it can be reached. Nobody waits for the server's answer. */
export async function retireToken(context: Context, { address, token }: Unsent): Promise<void> {
  await changeUnsent(context, (unsent) => [...unsent, { address, token }]);
  void send(context, { address, token });
}

export async function signOut(context: Context): Promise<void> {
  const { account } = context;
  if (!account) return;
  const ended = endSession(context, null);
  await context.sessionInTurn(() => Promise.all([ended, retireToken(context, account.secrets)]));
}
