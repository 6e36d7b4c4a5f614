import quickselect from 'quickselect';

import { DEFAULT_PAGE_SIZE, isCatchAllId, type Named, type Page, type PageParams, type Sort } from '@msd/domain';

import { byName } from './byName';

type Paging = Omit<PageParams<string>, 'sort'>;
type SortValue = number | string | null;

export type SortValues<Row, Key extends string> = Record<Key, (row: Row) => SortValue>;

export interface Criterion<Row> {
  read(row: Row): SortValue;
  descending?: boolean;
}

/** Breaks ties, so that pages neither repeat nor skip a row. A catch-all row comes last. */
export const BY_ID: Criterion<{ named: Named }> = {
  read: ({ named: { id } }) => (isCatchAllId(id) ? `2 ${id}` : `1 ${id}`),
};

export function parseSort<Key extends string>(sort: Sort<Key>): { key: Key; descending: boolean } {
  const descending = sort.startsWith('-');
  return { key: sort.slice(descending ? 1 : 0) as Key, descending };
}

/** Rows with no value come last in either direction. */
export function orderSql<Key extends string>(sort: Sort<NoInfer<Key>>, expressions: Record<Key, string>): string {
  const { key, descending } = parseSort(sort);
  return `${expressions[key]} ${descending ? 'DESC' : 'ASC'} NULLS LAST`;
}

export function sortedBy<Row, Key extends string>(
  sort: Sort<NoInfer<Key>>,
  values: SortValues<Row, Key>,
): Criterion<Row> {
  const { key, descending } = parseSort(sort);
  return { read: values[key], descending };
}

/** For a sort that names a field of the rows. */
export function byField<Row>(sort: Sort<string>): Criterion<Row> {
  const { key, descending } = parseSort(sort);
  return { read: (row) => row[key as keyof Row] as SortValue, descending };
}

function compareValues(first: SortValue, second: SortValue, descending = false): number {
  if (first === second) return 0;
  if (first === null || second === null) return first === null ? 1 : -1;
  const order =
    typeof first === 'string' ? byName(first, String(second)) || (first < second ? -1 : 1) : first - Number(second);
  return descending ? -order : order;
}

/** Ordered as by `orderSql`; equal rows keep their places. Only the rows up to the page's end are sorted. */
export function sortedPage<Row>(rows: readonly Row[], criteria: Criterion<NoInfer<Row>>[], paging: Paging): Page<Row> {
  const { limit = DEFAULT_PAGE_SIZE, offset = 0 } = paging;
  const [first, ...tieBreaks] = criteria;
  const leading = rows.map((row) => first?.read(row) ?? null);
  function compare(a: number, b: number): number {
    let order = compareValues(leading[a] ?? null, leading[b] ?? null, first?.descending);
    for (const { read, descending } of tieBreaks)
      order ||= compareValues(read(rows[a] as Row), read(rows[b] as Row), descending);
    return order || a - b;
  }
  const places = rows.map((_, at) => at);
  const end = offset + limit;
  if (end < places.length) quickselect(places, end, 0, places.length - 1, compare);
  const shown = places.slice(0, end).sort(compare).slice(offset);
  return { rows: shown.map((at) => rows[at] as Row), rowCount: rows.length };
}

export const pageOf = <Row>(all: Row[], { limit = DEFAULT_PAGE_SIZE, offset = 0 }: Paging): Page<Row> => ({
  rows: all.slice(offset, offset + limit),
  rowCount: all.length,
});
