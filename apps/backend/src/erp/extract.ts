import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { type EntityState, type Fingerprint, type Fingerprints, rowsIn } from '../replica/state';

import type { Entity } from './entities';
import type { Fault } from './faults';
import type { EntitySelect } from './mapping';
import { EntityQueries, type Extent, type MappedColumns, matchColumns } from './queries';
import type { Batch, Dialect, Session } from './sources/types';

const READ_ATTEMPTS = 3;
/** Matches no bucket, so the next sync reads this one again. */
const READ_AGAIN: Fingerprint = { size: -1, tally: '', hash: '' };

/** Faulty rows, and how their buckets looked. Until one of those changes there is no point in reading them again. */
export interface Refusal {
  faults: Fault[];
  shape: string;
  fingerprints: Fingerprints;
}

export interface ExtractRequest {
  entity: Entity;
  select: EntitySelect | undefined;
  known?: EntityState;
  refusal?: Refusal;
  /** The first day to compare in depth. Absent for all. */
  recentFrom?: number;
  file: string;
  onProgress?(rows: number, total: number): void;
}

/** The rows of the buckets that changed, in a file. */
export interface Extract {
  outcome: 'changed';
  file: string;
  rows: number;
  columns: MappedColumns;
  buckets: readonly number[] | 'all';
  state: EntityState;
}

export interface Faulty {
  outcome: 'faulty';
  faults: Fault[];
}

export type Reading = Extract | Faulty | { outcome: 'unmapped' | 'unchanged' };

type Survey = (extent: Extent, shallow?: boolean) => Promise<Fingerprints>;

const bucketsOf = (...sets: Fingerprints[]): number[] => [...new Set(sets.flatMap(Object.keys))].map(Number);

const pick = (set: Fingerprints, keep: (bucket: number) => boolean): Fingerprints =>
  Object.fromEntries(Object.entries(set).filter(([bucket]) => keep(Number(bucket))));

const differing = (a: Fingerprints, b: Fingerprints, parts: (keyof Fingerprint)[] = ['size', 'hash']): number[] =>
  bucketsOf(a, b).filter((bucket) => parts.some((part) => a[bucket]?.[part] !== b[bucket]?.[part]));

/** Today's fingerprints for the recent days, and for older ones only where rows came or went. */
async function surveyRecent(survey: Survey, known: Fingerprints, from: number): Promise<Fingerprints> {
  const isRecent = (bucket: number): boolean => bucket >= from || bucket === 0;
  const isOlder = (bucket: number): boolean => !isRecent(bucket);
  const recent = pick(await survey({ from }), isRecent);
  const isUnsettled = Object.values(known).some(({ size }) => size === READ_AGAIN.size);
  if (!isUnsettled && differing(recent, pick(known, isRecent)).length === 0) return known;

  // A new recent sale may be an old one with a new date, so the older days are counted before it is taken in.
  const older = pick(known, isOlder);
  const moved = differing(pick(await survey('all', true), isOlder), older, ['size', 'tally']);
  const reread = moved.length > 0 ? await survey({ buckets: moved }) : {};
  return { ...pick(older, (bucket) => !moved.includes(bucket)), ...reread, ...recent };
}

async function writeLines(batches: AsyncIterable<Batch>, file: string, tell: (rows: number) => void): Promise<number> {
  let rows = 0;
  async function* texts(): AsyncIterable<Batch['text']> {
    for await (const batch of batches) {
      tell((rows += batch.rows));
      yield batch.text;
    }
  }
  await pipeline(texts, createWriteStream(file, { highWaterMark: 2 ** 21 }));
  return rows;
}

/** Finds out which of an entity's buckets differ from the replica's, and copies those to a file. */
export async function extractChanges(session: Session, dialect: Dialect, request: ExtractRequest): Promise<Reading> {
  const { entity, select, refusal, recentFrom, file } = request;
  if (!select) return { outcome: 'unmapped' };
  if (select.table && !(await session.hasTable(select.table))) {
    if (!entity.required) return { outcome: 'unmapped' };
    throw new Error(`the ERP has no table or view ${select.table}; create it, or set MSD_MAPPING_DIR`);
  }
  const { columns, faults } = matchColumns(entity, await session.columns(select));
  if (faults.length > 0) return { outcome: 'faulty', faults };

  const queries = new EntityQueries(entity, columns, select, dialect);
  const survey: Survey = async (extent, shallow) => {
    const rows = await session.rows(queries.fingerprints(extent, shallow));
    return Object.fromEntries(
      rows.map((row) => [Number(row.bucket), { size: Number(row.size), tally: `${row.tally}`, hash: `${row.hash}` }]),
    );
  };
  const shape = JSON.stringify([...columns]);
  if (refusal?.shape === shape) {
    const again = await survey({ buckets: bucketsOf(refusal.fingerprints) });
    if (differing(again, refusal.fingerprints).length === 0) return { outcome: 'faulty', faults: refusal.faults };
  }

  const known = request.known?.shape === shape ? request.known.fingerprints : undefined;
  const surveyAll = (): Promise<Fingerprints> =>
    known && queries.byDay && recentFrom ? surveyRecent(survey, known, recentFrom) : survey('all');

  let fingerprints = await surveyAll();
  for (let attempt = 1; ; attempt++) {
    const buckets = known ? differing(fingerprints, known) : 'all';
    if (buckets.length === 0) return { outcome: 'unchanged' };
    const total = rowsIn(pick(fingerprints, (bucket) => buckets === 'all' || buckets.includes(bucket)));
    const lines = session.lines(queries.lines(buckets === 'all' ? buckets : { buckets }));
    const rows = await writeLines(lines, file, (done) => request.onProgress?.(done, total));

    // With no snapshot, a row may have moved between buckets during the read, and would then be held twice.
    const afterwards = session.isolated ? fingerprints : await surveyAll();
    const unsettled = differing(afterwards, fingerprints);
    if (unsettled.length > 0 && known && attempt < READ_ATTEMPTS) {
      fingerprints = afterwards;
      continue;
    }
    if (rows !== total && unsettled.length === 0) throw new Error(`${rows} rows arrived where ${total} were counted`);
    const state = { shape, fields: [...columns.keys()], fingerprints: { ...fingerprints } };
    for (const bucket of unsettled) state.fingerprints[bucket] = READ_AGAIN;
    return { outcome: 'changed', file, rows, columns, buckets, state };
  }
}
