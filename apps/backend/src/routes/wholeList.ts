import type { Page, PageParams } from '@msd/domain';

import { pageOf, sortRows } from '../services/paging';

/** Pages a list that is loaded whole and sorted by its own fields. Without a `limit` it stays whole. */
export function pageOfWhole<Row>(rows: Row[], { limit = Infinity, offset, sort }: PageParams<string>): Page<Row> {
  const sorted = sort ? sortRows(rows, sort, (row, key) => row[key as keyof Row] as string | number) : rows;
  return pageOf(sorted, { limit, offset });
}
