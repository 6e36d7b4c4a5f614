import type { ComponentProps } from 'react';

import type { PagedReadResult } from '@msd/state';
import type { Table } from '@msd/ui';

import { useRefreshControl } from '../../frame';

export type Paging = Pick<ComponentProps<typeof Table>, 'onEndReached' | 'loadingMore' | 'refreshControl'>;

/** The props by which a table loads the next page of its read, and refreshes it on a pull. */
export function usePaging(read: PagedReadResult<unknown>): Paging {
  return { onEndReached: read.loadMore, loadingMore: read.loadingMore, refreshControl: useRefreshControl(read) };
}
