import { type IsoTime, type RecordKind, type RecordTypes, resolveWrite, type WriteAnswer } from '@msd/domain';

import { noteTargetChange } from './counters';
import { keyOf, type Person } from './person';
import type { Db, RecordPlace, Store } from './schema';

type AnyRecord = RecordTypes[RecordKind];

/** What a subject holds: a record, or null for a delete marker. */
export interface Slot<Value = AnyRecord> {
  subject: string;
  record: Value | null;
  updatedAt: IsoTime;
}

export interface Write {
  id: string;
  /** Without it the write is dated by the server, and wins. */
  sentAt?: IsoTime;
  now: Date;
  /** For a delete, the subject that gets the marker if the id is unknown. */
  subject: string;
  /** Makes the record to store. Absent for a delete. */
  build?(updatedAt: IsoTime, held: AnyRecord | null): AnyRecord;
  /** Throws unless the writer may change the subject that the id stands for so far. */
  authorize?(subject: string): void;
}

export const TARGETS: RecordPlace = { kind: 'targets', space: '' };

/** Targets belong to the company; everything else, ids included, to its owner alone. */
export const placeOf = (kind: RecordKind, owner: Person): RecordPlace =>
  kind === 'targets' ? TARGETS : { kind, space: keyOf(owner) };

export async function readSlots<Value = AnyRecord>(
  db: Db,
  filter: RecordPlace & { subject?: string },
): Promise<Slot<Value>[]> {
  const rows = await db
    .selectFrom('records')
    .select(['subject', 'body', 'updated_at'])
    .where((where) => where.and(filter))
    .orderBy('updated_at', 'desc')
    .orderBy('subject')
    .execute();
  return rows.map(({ subject, body, updated_at }) => ({
    subject,
    record: body === null ? null : JSON.parse(body),
    updatedAt: updated_at,
  }));
}

async function saveSlot(db: Db, place: RecordPlace, { subject, record, updatedAt }: Slot): Promise<void> {
  const content = { body: record && JSON.stringify(record), updated_at: updatedAt };
  await db
    .insertInto('records')
    .values({ ...place, subject, ...content })
    .onConflict((conflict) => conflict.columns(['kind', 'space', 'subject']).doUpdateSet(content))
    .execute();
  if (place.kind === 'targets') await noteTargetChange(db);
}

const justAfter = (time: IsoTime | undefined, now: Date): IsoTime =>
  new Date(Math.max(now.getTime(), time ? Date.parse(time) + 1 : 0)).toISOString();

/** Call it inside a transaction. */
export async function applyWrite(db: Db, place: RecordPlace, write: Write): Promise<WriteAnswer<RecordKind>> {
  // As JSON, any text is safe in any database: PostgreSQL refuses a NUL.
  const key = { ...place, id: JSON.stringify(write.id) };
  const known = await db
    .selectFrom('record_ids')
    .select('subject')
    .where((where) => where.and(key))
    .executeTakeFirst();
  if (known) write.authorize?.(known.subject);

  const subject = write.build || !known ? write.subject : known.subject;
  const [held] = await readSlots(db, { ...place, subject });
  // An id sent with another subject moves its record, so it has to be later than both.
  const [left] = known && known.subject !== subject ? await readSlots(db, { ...place, subject: known.subject }) : [];
  const storedAt = left && left.updatedAt > (held?.updatedAt ?? '') ? left.updatedAt : held?.updatedAt;

  const receipt = { ...key, sent_at: write.sentAt ?? justAfter(storedAt, write.now) };
  const seen = await db
    .selectFrom('record_writes')
    .select('id')
    .where((where) => where.and(receipt))
    .executeTakeFirst();
  const { outcome, updatedAt } = resolveWrite({
    sentAt: receipt.sent_at,
    storedAt,
    seenBefore: !!seen,
    now: write.now,
  });

  if (outcome === 'applied' || !known) {
    await db
      .insertInto('record_ids')
      .values({ ...key, subject })
      .onConflict((conflict) => conflict.columns(['kind', 'space', 'id']).doUpdateSet({ subject }))
      .execute();
  }
  if (outcome !== 'applied') return { outcome, record: held?.record ?? null, updatedAt: held?.updatedAt ?? updatedAt };

  const record = write.build?.(updatedAt, held?.record ?? null) ?? null;
  if (left) await saveSlot(db, place, { subject: left.subject, record: null, updatedAt });
  await saveSlot(db, place, { subject, record, updatedAt });
  await db.insertInto('record_writes').values(receipt).execute();
  return { outcome, record, updatedAt };
}

export const writeRecord = (store: Store, place: RecordPlace, write: Write): Promise<WriteAnswer<RecordKind>> =>
  store.exclusive(`records ${place.kind} ${place.space}`, (db) => applyWrite(db, place, write));
