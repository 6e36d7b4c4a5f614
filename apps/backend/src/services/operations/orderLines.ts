import type { OrderLine } from '@msd/domain';

import type { ScopedReader } from '../../scope/types';
import { loadCustomerIndex } from '../customerSearch';

import { loadPartNames } from './catalog';

/** What `withNames` needs of each of `order_lines`. */
export const LINE = `{
  orderNo: order_no, line: line, customerId: customer_id, customerPo: customer_po, branchId: branch_id, partId: part_id,
  qty: qty, uom: uom, status: status, promiseDate: promise_date, value: value, openValue: open_value,
  shippedQty: coalesce(shipped_qty, CASE WHEN status IN ('Shipped', 'Invoiced') THEN qty END)
}`;

export type UnnamedLine = Omit<OrderLine, 'customerName' | 'branchName' | 'partName'> & { branchId: string | null };

export const branchNameOf = (reader: ScopedReader, branchId: string | null): string | null =>
  reader.viewer.branches.find(({ id }) => id === branchId)?.name ?? null;

export async function withNames(reader: ScopedReader, lines: UnnamedLine[]): Promise<OrderLine[]> {
  const [partNameOf, customers] = await Promise.all([loadPartNames(reader), loadCustomerIndex(reader)]);
  return lines.map(({ branchId, ...line }) => ({
    ...line,
    customerName: customers.get(line.customerId)?.name ?? null,
    branchName: branchNameOf(reader, branchId),
    partName: partNameOf(line.partId),
  }));
}

/** Every line of the order that the user may see. */
export async function loadLinesOf(reader: ScopedReader, orderNo: string): Promise<OrderLine[]> {
  const lines = await reader.query<{ shown: UnnamedLine }>(
    `SELECT ${LINE} AS shown FROM user_order_lines WHERE order_no = $orderNo ORDER BY line`,
    { orderNo },
  );
  return withNames(
    reader,
    lines.map(({ shown }) => shown),
  );
}
