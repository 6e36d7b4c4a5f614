import { RECORD_KINDS, type RecordKind } from '@msd/domain';

import { type Account, type Context, serverTime } from '../context';
import { READ_KEY_START } from '../reads/keys';
import { byteLength, MAX_ENTRY_BYTES, RANK } from '../storage/cache';
import { editPrefix } from '../storage/keys';
import { readStored, tryToStore } from '../storage/stored';
import { savingChanged } from '../sync/slice';

import type { RecordsState } from './slice';
import type { Edit, Version, Versions } from './types';

interface Part {
  versions: [subject: string, version: Version][];
  isLast: boolean;
}

/** Targets are stored under their scope, so that a changed scope never finds the old ones. */
const partKey = (kind: RecordKind, scopeKey: string, index: number): string =>
  `records/${kind}/${kind === 'targets' ? scopeKey : ''}/${index}`;

export const TARGETS_KEY_START = 'records/targets/';

/** A long list of notes is split, to stay under the limit for one entry. */
export async function storeVersions(context: Context, account: Account, kind: RecordKind): Promise<void> {
  const { session, records } = context.getState();
  const scopeKey = session.session?.scopeKey ?? '';
  const parts: Part['versions'][] = [[]];
  let bytes = 0;
  for (const version of Object.entries(records.confirmed[kind] ?? {})) {
    const size = byteLength(JSON.stringify(version));
    bytes += size;
    if (bytes > 0.9 * MAX_ENTRY_BYTES) {
      parts.push([]);
      bytes = size;
    }
    parts[parts.length - 1]?.push(version);
  }
  const fetchedAt = serverTime(context);
  await Promise.all([
    ...parts.map((versions, index) => {
      const payload: Part = { versions, isLast: index === parts.length - 1 };
      return account.cache.put({ key: partKey(kind, scopeKey, index), payload, fetchedAt }, RANK.records);
    }),
    account.cache.remove(partKey(kind, scopeKey, parts.length)),
  ]);
}

async function loadVersions({ cache }: Account, kind: RecordKind, scopeKey: string): Promise<Versions | undefined> {
  const versions: Part['versions'] = [];
  for (let index = 0; ; index += 1) {
    const part = (await cache.get<Part>(partKey(kind, scopeKey, index)))?.payload;
    if (!Array.isArray(part?.versions)) return undefined;
    versions.push(...part.versions);
    if (part.isLast) return Object.fromEntries(versions);
  }
}

// Each edit has a key of its own, so that two browser tabs can't overwrite each other's queue.
const editKey = ({ secrets }: Account, id: string): string => editPrefix(secrets.account) + id;

/** Where the storage is full, saved figures make way. False if even that is not enough. */
export async function storeEdit(context: Context, account: Account, edit: Edit): Promise<boolean> {
  const store = (): Promise<boolean> => tryToStore(context.platform.storage, editKey(account, edit.id), edit);
  if (await store()) return true;
  await account.cache.clear(READ_KEY_START);
  context.dispatch(savingChanged({ savedAt: null }));
  return store();
}

export const removeStoredEdit = ({ platform }: Context, account: Account, id: string): Promise<boolean> =>
  tryToStore(platform.storage, editKey(account, id), null);

async function loadEdits({ platform: { storage } }: Context, account: Account): Promise<Edit[]> {
  const keys = (await storage.getAllKeys().catch(() => [])).filter((key) => key.startsWith(editKey(account, '')));
  const edits = await Promise.all(keys.map((key) => readStored<Edit>(storage, key)));
  return edits.filter((edit): edit is Edit => edit?.record !== undefined).sort((a, b) => a.order - b.order);
}

export async function loadRecords(context: Context, account: Account, scopeKey: string): Promise<RecordsState> {
  const confirmed: RecordsState['confirmed'] = {};
  for (const kind of RECORD_KINDS) confirmed[kind] = await loadVersions(account, kind, scopeKey);
  return { confirmed, edits: await loadEdits(context, account) };
}
