import type { BranchFilter, Page } from './common';

export interface OperationsReads {
  stock: { params: BranchFilter & { q?: string }; answer: Page<unknown> };
  lots: { params: BranchFilter & { partId: string }; answer: Page<unknown> };
  orders: { params: BranchFilter & { q?: string }; answer: Page<unknown> };
  order: { params: { orderNo: string }; answer: Page<unknown> };
  schedule: { params: BranchFilter & { date?: string }; answer: Page<unknown> };
  inventory: { params: BranchFilter; answer: Page<unknown> };
}

export const OPERATIONS_READ_PATHS: Record<keyof OperationsReads, string> = {
  stock: '/stock',
  lots: '/stock/:partId/lots',
  orders: '/orders',
  order: '/orders/:orderNo',
  schedule: '/schedule',
  inventory: '/dashboards/inventory',
};
