import type { OrderLine } from '@msd/domain';

import type { ScopedReader } from '../../scope/types';
import { loadPartNames } from '../sales/partNames';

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
  if (lines.length === 0) return [];
  const [parts, customers] = await Promise.all([
    loadPartNames(
      reader,
      lines.map(({ partId }) => partId),
    ),
    reader.query<{ id: string; name: string }>('FROM customer_names WHERE id IN (SELECT unnest($ids))', {
      ids: [...new Set(lines.flatMap(({ customerId }) => customerId ?? []))],
    }),
  ]);
  const customerNames = new Map<string | null, string>(customers.map(({ id, name }) => [id, name]));
  return lines.map(({ branchId, ...line }) => ({
    ...line,
    customerName: customerNames.get(line.customerId) ?? null,
    branchName: branchNameOf(reader, branchId),
    partName: parts.get(line.partId) ?? null,
  }));
}

/** Every line of these orders that the user may see. */
export async function loadLinesOf(reader: ScopedReader, orderNos: string[]): Promise<OrderLine[]> {
  const lines = await reader.query<UnnamedLine>(
    `SELECT unnest(${LINE}) FROM user_order_lines WHERE order_no IN (SELECT unnest($orderNos)) ORDER BY order_no, line`,
    { orderNos },
  );
  return withNames(reader, lines);
}
