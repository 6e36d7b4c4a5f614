import type { ReactElement } from 'react';

import { ORDER_STATUS_LABELS, ORDER_STATUSES, type OrdersAnswer, type OrdersParams } from '@msd/domain';
import { FilterChip, SearchBox, Stack, Toolbar } from '@msd/ui';

import { useViewParams } from '../../../frame';
import { StatusFilter } from '../../../frame/lists';

export function OrderFilters({
  params,
  answer,
}: {
  params: OrdersParams;
  answer: OrdersAnswer | undefined;
}): ReactElement {
  const [, setView] = useViewParams();
  return (
    <Stack>
      <SearchBox
        label="Search orders"
        placeholder="Order number, customer or PO"
        value={params.q ?? ''}
        onSearch={(q) => setView({ q })}
      />
      {/* One filter at a time, so that each count is what tapping it shows. */}
      <Toolbar>
        <FilterChip
          label="Late"
          count={answer?.total.lateLines}
          selected={!!params.late}
          onPress={() => setView({ late: params.late ? undefined : 'yes', status: undefined })}
        />
        <StatusFilter
          statuses={ORDER_STATUSES}
          labels={ORDER_STATUS_LABELS}
          counts={answer?.counts}
          all={params.q ? 'Any status' : 'All open lines'}
          value={params.status}
          onChange={(status) => setView({ status, late: undefined })}
        />
      </Toolbar>
    </Stack>
  );
}
