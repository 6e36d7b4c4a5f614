import type { ReactElement } from 'react';

import { daysLate, type IsoDate, type OrderLine } from '@msd/domain';

import { OrderStatusChip } from '../../shared/OrderStatusChip';

/** How late a line is, if at all, and its status. */
export function LineChips({ line, today }: { line: OrderLine; today: IsoDate }): ReactElement {
  return (
    <>
      {daysLate(line, today) > 0 && <OrderStatusChip line={line} today={today} />}
      <OrderStatusChip line={{ status: line.status, promiseDate: null }} today={today} />
    </>
  );
}
