import type { OrderLine } from '@msd/domain';
import type { Formatter } from '@msd/ui';

export type OrderLines = [OrderLine, ...OrderLine[]];

/** The server keeps an order's lines together. */
export function groupIntoOrders(lines: readonly OrderLine[]): OrderLines[] {
  const orders = new Map<string, OrderLines>();
  for (const line of lines) {
    const order = orders.get(line.orderNo);
    if (order) order.push(line);
    else orders.set(line.orderNo, [line]);
  }
  return [...orders.values()];
}

export const itemName = ({ partName, partId, line }: OrderLine): string => partName ?? partId ?? `Line ${line}`;

/** `Qty 40` where the ERP gives no unit. */
export const orderedText = (format: Formatter, { qty, uom }: Pick<OrderLine, 'qty' | 'uom'>): string =>
  `${uom ? '' : 'Qty '}${format.quantity(qty, uom)}`;

/** Each different value once, as a record's lines mostly share it. Null if none has one. */
export const distinctText = (values: (string | null)[]): string | null =>
  [...new Set(values)].filter(Boolean).join(', ') || null;

/** A bare number needs a word, while `SO-88214` speaks for itself. */
export const orderLabel = (orderNo: string): string => (/^\d/.test(orderNo) ? `Order ${orderNo}` : orderNo);
