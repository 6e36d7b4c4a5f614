import type { Page, PageParams } from '@msd/domain';

import { byField, sortedPage } from '../services/paging';

/** Pages a list that is loaded whole and sorted by its own fields. Without a `limit` it stays whole. */
export const pageOfWhole = <Row>(rows: Row[], { limit = Infinity, offset, sort }: PageParams<string>): Page<Row> =>
  sortedPage(rows, sort ? [byField(sort)] : [], { limit, offset });
