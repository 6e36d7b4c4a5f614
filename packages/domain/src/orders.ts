import { daysBetween, type IsoDate } from './dates';

export const ORDER_STATUSES = ['Open', 'InProcess', 'ReadyToShip', 'Shipped', 'Invoiced', 'Cancelled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const OPEN_ORDER_STATUSES: readonly OrderStatus[] = ['Open', 'InProcess', 'ReadyToShip'];

export const ORDER_STATUS_LABELS: Record<OrderStatus, string> = {
  Open: 'Open',
  InProcess: 'In Process',
  ReadyToShip: 'Ready to Ship',
  Shipped: 'Shipped',
  Invoiced: 'Invoiced',
  Cancelled: 'Cancelled',
};

export const JOB_STATUSES = ['Planned', 'Running', 'Done', 'Held'] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

/** Zero unless the line is open past its promise date. */
export function daysLate(line: { status: OrderStatus; promiseDate: IsoDate | null }, today: IsoDate): number {
  const isOpen = OPEN_ORDER_STATUSES.includes(line.status);
  return isOpen && line.promiseDate ? Math.max(0, daysBetween(line.promiseDate, today)) : 0;
}

export const isAfterPromise = (job: {
  scheduledDate: IsoDate | null;
  orderLine: { promiseDate: IsoDate | null } | null;
}): boolean => {
  const promiseDate = job.orderLine?.promiseDate;
  return !!job.scheduledDate && !!promiseDate && job.scheduledDate > promiseDate;
};
