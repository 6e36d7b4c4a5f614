import {
  type LotNumber,
  type NumberSought,
  type PartMatch,
  searchParts,
  type StockAnswer,
  type StockHeadline,
  type StockParams,
} from '@msd/domain';

import type { ScopedReader } from '../../scope/types';
import { groupBy } from '../groupBy';
import { pageOf, parseSort } from '../paging';
import { remembered } from '../remembered';

import { loadCatalog } from './catalog';
import { numberTests } from './numberSql';
import { withBranchStock } from './partStock';
import { narrowed, optionsOf, type Shelf, shelve } from './shelves';
import { LACKS_WEIGHT, mayTotalWeight, weightOf } from './stockSql';

const LOT_NUMBERS_SHOWN = 3;

const AVAILABLE_PARTS = 'SELECT DISTINCT part_id FROM stock_items WHERE on_hand > reserved';

export const loadStockTotals = remembered(['stock_items'], async (reader): Promise<StockHeadline> => {
  const [totals] = await reader.query<StockHeadline & { unweighed: number }>(
    `SELECT count(DISTINCT part_id) AS parts, (SELECT count(*) FROM (${AVAILABLE_PARTS})) AS "partsAvailable",
       round(sum(${weightOf('on_hand - reserved')}), 4) AS "availableLb", count(*) FILTER (${LACKS_WEIGHT}) AS unweighed
     FROM stock_items`,
  );
  const { parts = 0, partsAvailable = 0, availableLb = null, unweighed = 0 } = totals ?? {};
  return { parts, partsAvailable, availableLb: mayTotalWeight(reader, unweighed) ? availableLb : null };
});

const loadAvailableParts = remembered(['stock_items'], async (reader) => {
  const rows = await reader.query<{ part_id: string }>(AVAILABLE_PARTS);
  return new Set(rows.map((row) => row.part_id));
});

async function findLotNumbers(reader: ScopedReader, sought: NumberSought[]): Promise<Map<string, LotNumber[]>> {
  if (!reader.has('stock_lots')) return new Map();
  const tests = sought.map(({ key, partial }, at) => ({ partial, ...numberTests(`number${at}`, key) }));
  const numbers = (kind: LotNumber['kind']): string =>
    `SELECT part_id, '${kind}' AS kind, ${kind}_no AS number FROM stock_lots
     WHERE ${tests.map(({ partial, holds, equals }) => (partial ? holds : equals)(`${kind}_no`)).join(' OR ')}`;
  // The shortest of a part's matches are the closest, and include any whole one.
  const rows = await reader.query<LotNumber & { partId: string }>(
    `SELECT DISTINCT part_id AS "partId", kind, number FROM (${numbers('heat')} UNION ALL ${numbers('tag')})
     QUALIFY dense_rank() OVER (PARTITION BY part_id ORDER BY length(number), number) <= ${LOT_NUMBERS_SHOWN}
     ORDER BY length(number), number, kind`,
    Object.assign({}, ...tests.map(({ params }) => params)),
  );
  return groupBy(rows, ({ partId }) => partId);
}

function sorted(matches: PartMatch[], sort: StockParams['sort']): PartMatch[] {
  if (!sort) return matches;
  const { key, descending } = parseSort(sort);
  const field = key === 'name' ? 'sortKey' : 'partId';
  return matches.toSorted((a, b) => (a.part[field] < b.part[field] === descending ? 1 : -1));
}

async function findShelves(reader: ScopedReader, { q, availableOnly }: StockParams): Promise<Shelf[]> {
  const [{ parts, shelves }, available] = await Promise.all([
    loadCatalog(reader),
    availableOnly ? loadAvailableParts(reader) : null,
  ]);
  const found = q ? shelve(await searchParts(parts, q, (sought) => findLotNumbers(reader, sought))) : shelves;
  if (!available) return found;
  return found
    .map((shelf) => ({ ...shelf, matches: shelf.matches.filter(({ part }) => available.has(part.partId)) }))
    .filter(({ matches }) => matches.length > 0);
}

export async function stockInquiry(reader: ScopedReader, params: StockParams): Promise<StockAnswer> {
  const [shelves, overall] = await Promise.all([findShelves(reader, params), loadStockTotals(reader)]);
  const ofForm = narrowed(shelves, 'form', params);
  const shown = narrowed(ofForm, 'grade', params).flatMap(({ matches }) => matches);
  const page = pageOf(sorted(shown, params.sort), params);
  const parts = await withBranchStock(
    reader,
    page.rows.map(({ part }) => part),
  );
  const foundBy = (at: number): LotNumber[] =>
    page.rows[at]?.foundBy.map(({ kind, number }) => ({ kind, number })) ?? [];
  return {
    rows: parts.map((part, at) => ({ ...part, foundBy: foundBy(at) })),
    rowCount: page.rowCount,
    forms: optionsOf(narrowed(shelves, 'grade', params), 'form'),
    grades: optionsOf(ofForm, 'grade'),
    overall,
  };
}
