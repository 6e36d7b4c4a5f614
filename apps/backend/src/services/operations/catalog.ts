import { setImmediate as nextTurn } from 'node:timers/promises';

import { NO_LOTS, partIndexer, type PartText, type SearchablePart } from '@msd/domain';

import type { Queryable, ScopedDerivation, ScopedReader } from '../../scope/types';
import { type Kept, unlessSame } from '../../scope/unlessSame';

import { type Shelf, shelve } from './shelves';

interface Catalog {
  parts: SearchablePart[];
  byId: Map<string | null, SearchablePart>;
  /** What a blank search finds. */
  shelves: Shelf[];
}

const PARTS_PER_TURN = 200;
const TEXT_FIELDS = ['form', 'grade', 'size', 'description'] as const;

const PART_TEXT_COLUMNS = `part_id AS "partId", ${TEXT_FIELDS.map((name) => `min(${name}) AS ${name}`).join(', ')}`;

/** The parts last read under any scope. One is reused only for the very same text, so it tells a scope nothing new. */
const lastRead = new Map<string, SearchablePart>();

async function readParts(source: Queryable): Promise<SearchablePart[]> {
  const texts = await source.query<PartText>(
    `SELECT ${PART_TEXT_COLUMNS} FROM stock_items GROUP BY part_id ORDER BY form, grade, size`,
  );
  const index = partIndexer();
  const parts: SearchablePart[] = [];
  let read = 0;
  for (const text of texts) {
    let part = lastRead.get(text.partId);
    if (!part || TEXT_FIELDS.some((name) => part?.[name] !== text[name])) {
      part = index(text);
      lastRead.set(text.partId, part);
      if (++read % PARTS_PER_TURN === 0) await nextTurn();
    }
    parts.push(part);
  }
  return parts.sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1));
}

const CATALOG: ScopedDerivation<Kept<Catalog>> = {
  views: ['stock_items'],
  build: unlessSame(`SELECT part_id, ${TEXT_FIELDS.join()} FROM stock_items`, async (source) => {
    const parts = await readParts(source);
    const shelves = shelve(parts.map((part) => ({ part, foundBy: NO_LOTS })));
    return { parts, shelves, byId: new Map(parts.map((part) => [part.partId, part])) };
  }),
};

/** The parts that the branches in view stock, by form, grade and size. */
export const loadCatalog = async (reader: ScopedReader): Promise<Catalog> => (await reader.derive(CATALOG)).value;

export const findPart = async (reader: ScopedReader, partId: string): Promise<SearchablePart | undefined> =>
  (await loadCatalog(reader)).byId.get(partId);

/** Names the parts that the branches in view stock. */
export async function loadPartNames(reader: ScopedReader): Promise<(partId: string | null) => string | null> {
  const { byId } = await loadCatalog(reader);
  return (partId) => byId.get(partId)?.name ?? null;
}
