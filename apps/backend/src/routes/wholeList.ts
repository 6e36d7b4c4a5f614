import type { Page, PageParams } from '@msd/domain';

import { byName } from '../services/byName';
import { pageOf, parseSort } from '../services/paging';

/** Pages a list that is loaded whole and sorted by its own fields. Without a `limit` it stays whole. */
export function pageOfWhole<Row>(rows: Row[], { limit = Infinity, offset, sort }: PageParams<string>): Page<Row> {
  if (!sort) return pageOf(rows, { limit, offset });
  const { key, descending } = parseSort(sort);
  const compare = (a: Row, b: Row): number => {
    const [first, second] = [a[key as keyof Row], b[key as keyof Row]];
    const order = typeof first === 'number' ? first - Number(second) : byName(`${first}`, `${second}`);
    return descending ? -order : order;
  };
  return pageOf(rows.toSorted(compare), { limit, offset });
}
