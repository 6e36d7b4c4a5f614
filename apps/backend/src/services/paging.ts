import { DEFAULT_PAGE_SIZE, type Page, type PageParams, type Sort } from '@msd/domain';

import type { SalesView, ScopedReader, SqlParams } from '../scope/types';

import { byName } from './byName';

type Paging = Omit<PageParams<string>, 'sort'>;

export function parseSort<Key extends string>(sort: Sort<Key>): { key: Key; descending: boolean } {
  const descending = sort.startsWith('-');
  return { key: sort.slice(descending ? 1 : 0) as Key, descending };
}

/** Rows with no value come last in either direction. */
export function orderSql<Key extends string>(sort: Sort<NoInfer<Key>>, expressions: Record<Key, string>): string {
  const { key, descending } = parseSort(sort);
  return `${expressions[key]} ${descending ? 'DESC' : 'ASC'} NULLS LAST`;
}

/** The same order in memory. Equal rows keep their places. */
export function sortRows<Row, Key extends string>(
  rows: readonly Row[],
  sort: Sort<Key>,
  valueOf: (row: Row, key: Key) => number | string | null,
): Row[] {
  const { key, descending } = parseSort(sort);
  return rows.toSorted((a, b) => {
    const [first, second] = [valueOf(a, key), valueOf(b, key)];
    if (first === null || second === null) return Number(first === null) - Number(second === null);
    const order = typeof first === 'string' ? byName(first, String(second)) : first - Number(second);
    return descending ? -order : order;
  });
}

export const pageOf = <Row>(all: Row[], { limit = DEFAULT_PAGE_SIZE, offset = 0 }: Paging): Page<Row> => ({
  rows: all.slice(offset, offset + limit),
  rowCount: all.length,
});

export interface PageQuery {
  /** All rows. */
  sql: string;
  /** Must end in a unique key, so that pages neither repeat nor skip a row. */
  orderBy: string;
  /** Narrows the rows and `rowCount`, but not `summary`. */
  keep?: string;
  /** Named aggregates over all rows. */
  summary?: string;
  params?: SqlParams;
  sales?: Record<string, SalesView>;
}

/** A page, the count and any totals, from one pass over the rows. */
export async function queryPage<Row, Summary = object>(
  reader: ScopedReader,
  { sql, orderBy, keep = 'true', summary, params, sales }: PageQuery,
  { limit = DEFAULT_PAGE_SIZE, offset = 0 }: Paging,
): Promise<Page<Row> & { summary: Summary }> {
  const [answer] = await reader.query<Summary & { page: Row[] | null; rowCount: number }>(
    `WITH listed AS MATERIALIZED (${sql})
     SELECT count(*) FILTER (${keep}) AS "rowCount", ${summary ? `${summary}, ` : ''}(
       SELECT list(shown ORDER BY ${orderBy})
       FROM (FROM listed WHERE ${keep} ORDER BY ${orderBy} LIMIT $pageLimit::BIGINT OFFSET $pageOffset::BIGINT) shown
     ) AS page FROM listed`,
    { ...params, pageLimit: limit, pageOffset: offset },
    sales,
  );
  if (!answer) throw new Error('An aggregate gave no row.');
  const { page, rowCount, ...totals } = answer;
  return { rows: page ?? [], rowCount, summary: totals as Summary };
}
