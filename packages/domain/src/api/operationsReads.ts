import type { PageParams } from './common';
import type { OrderAnswer, OrdersAnswer, OrdersParams, ScheduleAnswer, ScheduleParams } from './orders';
import type { InventoryAnswer, InventoryParams, LotsAnswer, LotsParams, StockAnswer, StockParams } from './stock';

export interface OperationsReads {
  stock: { params: StockParams; answer: StockAnswer };
  lots: { params: LotsParams; answer: LotsAnswer };
  orders: { params: OrdersParams; answer: OrdersAnswer };
  order: { params: { orderNo: string } & PageParams<'line' | 'value'>; answer: OrderAnswer };
  schedule: { params: ScheduleParams; answer: ScheduleAnswer };
  inventory: { params: InventoryParams; answer: InventoryAnswer };
}

export const OPERATIONS_READ_PATHS: Record<keyof OperationsReads, string> = {
  stock: '/stock',
  lots: '/stock/:partId/lots',
  orders: '/orders',
  order: '/orders/:orderNo',
  schedule: '/schedule',
  inventory: '/dashboards/inventory',
};
