import { type Api, hasStatus, isFinalRefusal } from '@msd/api';
import { RECORD_KINDS, type RecordBody, type RecordKind, recordSubject, type WriteAnswer } from '@msd/domain';

import { type Account, type Context, serverTime } from '../context';
import { callServer } from '../sync/callServer';
import { refreshRequested } from '../sync/slice';

import { selectQueue, subjectOf } from './selectors';
import { editChanged, editRemoved, versionsConfirmed } from './slice';
import { removeStoredEdit, storeEdit, storeVersions } from './storage';
import type { Edit, EditProblem, Versions } from './types';

const BOOKKEEPING = ['id', 'ownerId', 'createdAt', 'updatedAt', 'biometricEnabled'];

function send(api: Api, { kind, action, record }: Edit): Promise<WriteAnswer<RecordKind>> {
  if (action === 'delete') return api.deleteRecord(kind, record.id, record.updatedAt);
  const body: Partial<typeof record> = { ...record };
  delete body.ownerId;
  return api.putRecord(kind, body as RecordBody<RecordKind>);
}

/** Losing to a version that says the same is no loss. */
function saysTheSame({ action, record }: Edit, standing: object | null): boolean {
  if (action === 'delete' || standing === null) return action === 'delete' && standing === null;
  const fields = new Map(Object.entries(standing));
  return Object.entries(record).every(([field, value]) => BOOKKEEPING.includes(field) || fields.get(field) === value);
}

async function confirm(context: Context, account: Account, kind: RecordKind, versions: Versions): Promise<void> {
  context.dispatch(versionsConfirmed({ kind, versions }));
  await storeVersions(context, account, kind);
}

async function replace(context: Context, account: Account, edit: Edit): Promise<void> {
  await account.editsInTurn(() => storeEdit(context, account, edit));
  context.dispatch(editChanged(edit));
}

async function settle(context: Context, account: Account, edit: Edit, problem?: EditProblem): Promise<void> {
  // The user's own later edit of the same thing has taken this one's place, and answers for both.
  const isOutdated = selectQueue(context.getState()).some(
    (other) => other.id !== edit.id && other.kind === edit.kind && subjectOf(other) === subjectOf(edit),
  );
  if (problem && !isOutdated) return replace(context, account, { ...edit, problem });
  await account.editsInTurn(() => removeStoredEdit(context, account, edit.id));
  context.dispatch(editRemoved(edit.id));
}

async function replay(context: Context, account: Account, edit: Edit): Promise<void> {
  const { kind, record } = edit;
  let answer: WriteAnswer<RecordKind>;
  try {
    answer = await callServer(context, account, (api) => send(api, edit));
  } catch (error) {
    if (!isFinalRefusal(error)) throw error;
    const removal = selectQueue(context.getState()).find(({ replacedBy }) => replacedBy === edit.id);
    if (removal) await settle(context, account, removal);
    const isGoneAlready = edit.action === 'delete' && hasStatus(error, 404);
    return settle(context, account, edit, isGoneAlready ? undefined : { reason: 'refused', message: error.message });
  }

  const isSuperseded = answer.outcome === 'superseded';
  const justAfter = Date.parse(answer.updatedAt) + 1;
  if (isSuperseded && Date.parse(record.updatedAt) > justAfter) {
    // It is the later write, and lost only because the server put its own time on one dated far ahead.
    return replace(context, account, {
      ...edit,
      record: { ...record, updatedAt: new Date(justAfter).toISOString() },
    } as Edit);
  }

  await confirm(context, account, kind, {
    ...context.getState().records.confirmed[kind],
    [subjectOf(edit)]: { record: answer.record, updatedAt: answer.updatedAt },
  });
  const message = `It was ${answer.record ? 'changed' : 'deleted'} elsewhere after you made this edit.`;
  // Another device can send the same id with the very same time, and the server takes the second for a replay.
  const isTied = answer.outcome === 'replayed' && answer.updatedAt === record.updatedAt;
  const isLost = (isSuperseded || isTied) && !saysTheSame(edit, answer.record);
  await settle(context, account, edit, isLost ? { reason: 'lost', message } : undefined);
  if (kind === 'targets') {
    account.targetsChangedAt = serverTime(context);
    context.dispatch(refreshRequested());
  }
}

/** Sends the queue in order, and rejects at the first edit that has to wait. */
export async function replayQueue(context: Context, account: Account): Promise<void> {
  for (;;) {
    const [edit] = selectQueue(context.getState());
    if (!edit || context.account !== account) return;
    // An edit shows before it is stored, and is taken back if it can't be.
    await account.editsInTurn(() => Promise.resolve());
    if (selectQueue(context.getState())[0] === edit) await replay(context, account, edit);
  }
}

async function pull(context: Context, account: Account, kind: RecordKind): Promise<void> {
  const { epoch } = context.getState().sync;
  const { rows, markers = [] } = await callServer(context, account, (api) => api.listRecords(kind));
  const versions: Versions = {};
  for (const { subject, updatedAt } of markers) versions[subject] = { record: null, updatedAt };
  for (const record of rows) versions[recordSubject(kind, record)] = { record, updatedAt: record.updatedAt };
  const { sync, records } = context.getState();
  if (sync.epoch !== epoch || JSON.stringify(records.confirmed[kind]) === JSON.stringify(versions)) return;
  await confirm(context, account, kind, versions);
}

/** Waits for every list even if one fails, so that no late one can overwrite an edit confirmed after it. */
export async function pullRecords(context: Context, account: Account): Promise<void> {
  const results = await Promise.allSettled(RECORD_KINDS.map((kind) => pull(context, account, kind)));
  for (const result of results) if (result.status === 'rejected') throw result.reason;
}
