import { bytesToHex } from '@noble/hashes/utils';
import { customRandom, urlAlphabet } from 'nanoid';

import type { RecordKind, RecordTypes } from '@msd/domain';

import { type Context, requireAccount, serverNow } from '../context';
import type { Platform } from '../platform';
import { syncRequested } from '../sync/slice';

import { currentVersion, subjectOf } from './selectors';
import { editQueued, editRemoved } from './slice';
import { removeStoredEdit, storeEdit } from './storage';
import type { Edit } from './types';

const EDIT_ID_LENGTH = 21;

/** A version 4 UUID. `crypto.randomUUID` is missing from Hermes and from plain HTTP pages. */
export function newRecordId(platform: Platform): string {
  const bytes = platform.randomBytes(16).map((byte, index) => {
    if (index === 6) return 0x40 | (byte & 0x0f);
    return index === 8 ? 0x80 | (byte & 0x3f) : byte;
  });
  return bytesToHex(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** Shows an edit at once, and resolves when it is in storage. If it can't be stored it is taken back. */
export async function queueEdit<Kind extends RecordKind>(
  context: Context,
  kind: Kind,
  action: Edit['action'],
  fields: Omit<RecordTypes[Kind], 'ownerId' | 'updatedAt'> & { unsent?: boolean },
): Promise<void> {
  const { dispatch, platform } = context;
  const account = requireAccount(context);
  const state = context.getState();
  const record = { ...fields, ownerId: state.session.session?.userId, updatedAt: '' };
  delete record.unsent;
  const edit = {
    id: customRandom(urlAlphabet, EDIT_ID_LENGTH, (count) => platform.randomBytes(count))(),
    order: Math.max(platform.now(), (state.records.edits.at(-1)?.order ?? 0) + 1),
    kind,
    action,
    record,
  } as unknown as Edit;
  const edited = currentVersion(state, kind, subjectOf(edit));
  record.updatedAt = new Date(
    Math.max(serverNow(context), edited ? Date.parse(edited.updatedAt) + 1 : 0),
  ).toISOString();

  const stored = account.editsInTurn(async () => {
    if (await storeEdit(context, account, edit)) return;
    dispatch(editRemoved(edit.id));
    throw new Error("This change could not be saved: the device's storage is full.");
  });
  dispatch(editQueued(edit));
  await stored;
  dispatch(syncRequested());
}

export async function dismissEdit(context: Context, id: string): Promise<void> {
  const account = requireAccount(context);
  context.dispatch(editRemoved(id));
  await account.editsInTurn(() => removeStoredEdit(context, account, id));
}
