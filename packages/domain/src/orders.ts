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
