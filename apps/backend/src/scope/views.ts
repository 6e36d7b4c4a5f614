import { ACCOUNT_ENTITIES, OPEN_VALUE } from '../replica/rollups';
import type { EntityName } from '../replica/types';

import type { Conditions } from './bounds';

interface View {
  entities: readonly EntityName[];
  sql(where: Conditions, hasInvoices: boolean): string;
}

const inView = (table: EntityName): View => ({
  entities: [table],
  sql: (where) => `SELECT * FROM erp.${table} WHERE ${where.inView()}`,
});

const ofVisibleAccounts = (entity: EntityName, select: string): View => ({
  entities: [entity, 'customers'],
  sql: (where) => `${select} WHERE ${where.inView()} AND ${where.ofOwnAccount()}`,
});

const ORDER_LINES = `SELECT *, ${OPEN_VALUE} AS open_value FROM erp.order_lines`;

const isVisibleCustomer = (where: Conditions): string =>
  `${where.knownTo(where.bounds.userBranchIds)} AND ${where.isOwn()}`;

/** Everything but sales that a service's SQL can name. Unless noted, a view has its table's columns. */
export const VIEWS = {
  /** The user's, whatever the branch filter. */
  branches: {
    entities: ['branches'],
    sql: (where) => `SELECT id, name FROM erp.branches WHERE ${where.inBranches(where.bounds.userBranchIds, 'id')}`,
  },
  /** Those whom the user may open; `in_view` if the branch filter keeps them. Credit standing is company-wide. */
  customers: {
    entities: ACCOUNT_ENTITIES,
    sql: (where, hasInvoices) => {
      const balance = hasInvoices ? 'coalesce(ar_balance, open_items)' : 'ar_balance';
      return `SELECT id, key, name, branch_id, salesperson_id, city, phone, credit_limit, credit_hold, ${balance} AS ar_balance,
          credit_limit - ${balance} - open_orders AS credit_left, ${where.knownTo(where.bounds.viewBranchIds)} AS in_view
        FROM erp.accounts WHERE ${isVisibleCustomer(where)}`;
    },
  },
  /** The `id` and `name` of the same customers. */
  customer_names: {
    entities: ACCOUNT_ENTITIES,
    sql: (where) => `SELECT id, name FROM erp.accounts WHERE ${isVisibleCustomer(where)}`,
  },
  stock_items: inView('stock_items'),
  stock_lots: inView('stock_lots'),
  /** With `open_value`. */
  order_lines: ofVisibleAccounts('order_lines', ORDER_LINES),
  /** Whatever the branch filter, so that an order opens whole. */
  user_order_lines: {
    entities: ['order_lines', 'customers'],
    sql: (where) => `${ORDER_LINES} WHERE ${where.inBranches(where.bounds.userBranchIds)} AND ${where.ofOwnAccount()}`,
  },
  /** The open ones alone, in a far smaller table. */
  open_lines: ofVisibleAccounts('order_lines', 'SELECT * FROM erp.open_lines'),
  quotes: ofVisibleAccounts('quotes', 'SELECT * FROM erp.quotes'),
  /** Open items alone. `due_date` falls back to the invoice date. */
  invoices: ofVisibleAccounts(
    'invoices',
    `SELECT * REPLACE (coalesce(due_date, invoice_date) AS due_date)
     FROM (SELECT * FROM erp.invoices WHERE open_amount <> 0)`,
  ),
  /** `order_line` has the line's customer, part, quantity and promise, or is null if the user may not see it. */
  schedule_jobs: {
    entities: ['schedule_jobs', 'order_lines', 'customers'],
    sql: (where) => `SELECT job_id, work_center, scheduled_date, status, branch_id, order_no, line,
        CASE WHEN found AND ${where.inBranches(where.bounds.userBranchIds, 'order_branch_id')} THEN
          { customerId: customer_id, partId: part_id, qty: qty, uom: uom, promiseDate: promise_date } END AS order_line
      FROM erp.jobs WHERE ${where.inView()} AND ${where.ofOwnAccount()}`,
  },
} satisfies Record<string, View>;

export type ViewName = keyof typeof VIEWS;
