import type { InventoryHeadline, OrdersHeadline, ScheduleHeadline, StockHeadline } from '@msd/domain';

import type { ScopedReader } from '../../scope/types';

import { loadInventoryTotal } from './inventory';
import { loadOrderTotals } from './orders';
import { loadJobsToday } from './schedule';
import { loadStockTotals } from './stock';

export const stockHeadline = async (reader: ScopedReader): Promise<StockHeadline | null> =>
  reader.has('stock_items') ? loadStockTotals(reader) : null;

export const ordersHeadline = async (reader: ScopedReader): Promise<OrdersHeadline | null> =>
  reader.has('order_lines') ? loadOrderTotals(reader) : null;

export const scheduleHeadline = async (reader: ScopedReader): Promise<ScheduleHeadline | null> =>
  reader.has('schedule_jobs') ? loadJobsToday(reader) : null;

export async function inventoryHeadline(reader: ScopedReader): Promise<InventoryHeadline | null> {
  if (!reader.has('stock_items')) return null;
  const { value, agedValue, turns } = (await loadInventoryTotal(reader)).total;
  return value === null ? null : { value, agedValue: agedValue ?? 0, turns };
}
