import type { Session } from '@msd/domain';

export const SECURE_KEYS = {
  session: 'msd.session',
  presence: 'msd.presence',
  biometrics: 'msd.biometrics',
  signOuts: 'msd.signOuts',
};

export const FORM_KEY = 'msd/form';
export const CACHE_ROOT = 'msd/cache/';

/** Names a user on a server. No account's name is the start of another's. */
export const accountName = (address: string, { serverId, userId }: Session): string =>
  JSON.stringify([address, serverId, userId]);

export const cachePrefix = (account: string): string => `${CACHE_ROOT}${account}/`;
export const editPrefix = (account: string): string => `msd/edit/${account}/`;
export const profileKey = (account: string): string => `msd/profile/${account}`;
