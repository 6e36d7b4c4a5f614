import { type IsoDate, monthStart, OPEN_ORDER_STATUSES } from '@msd/domain';

import { JOBS_TABLE, REFRESH_JOBS } from './jobs';
import { IN_SPAN, type Span, spansOf } from './spans';
import type { EntityName, Queryable } from './types';

/** What one sync changed. `factDays` includes days whose facts took a new branch from their customer. */
export interface ReplicaChanges {
  entities: ReadonlySet<EntityName>;
  factDays: readonly IsoDate[] | 'all';
}

export const MEASURES = 'sales, cost, weight_lb, uncosted_sales, lines, last_sale_date';

const SUMMED_MEASURES = `sum(sales) AS sales, sum(cost) AS cost, sum(weight_lb) AS weight_lb,
  sum(uncosted_sales) AS uncosted_sales, sum(lines) AS lines, max(last_sale_date) AS last_sale_date`;

/** Facts in the shape of a rollup's rows. `customer_key` is a small integer, many times faster to scan than an id. */
export const MEASURED_FACTS = `(
  SELECT fact.*, known.key AS customer_key, CASE WHEN cost IS NULL THEN sales END AS uncosted_sales, 1 AS lines,
    CASE WHEN sales > 0 THEN date END AS last_sale_date
  FROM erp.sales_facts fact LEFT JOIN erp.customer_keys known ON known.id = fact.customer_id)`;

export interface Rollup {
  table: string;
  /** A month's row is dated on its first day. `line` sums nothing. */
  step: 'line' | 'day' | 'month';
  /** Without `type`, it holds invoices alone. */
  keys: string[];
}

const SCOPE_KEYS = ['branch_id', 'salesperson_id'];

export const INVOICE_LINES: Rollup = {
  table: 'erp.invoice_lines',
  step: 'line',
  keys: ['document_no', 'part_id', ...SCOPE_KEYS, 'product_group', 'customer_key'],
};

/** Smallest first. */
export const SALES_ROLLUPS: Rollup[] = [
  { table: 'erp.day_sales', step: 'day', keys: SCOPE_KEYS },
  { table: 'erp.day_activity', step: 'day', keys: ['type', ...SCOPE_KEYS] },
  { table: 'erp.month_groups', step: 'month', keys: [...SCOPE_KEYS, 'product_group'] },
  { table: 'erp.month_customers', step: 'month', keys: [...SCOPE_KEYS, 'customer_key'] },
  INVOICE_LINES,
];

export const IS_OPEN_LINE = `status IN (${OPEN_ORDER_STATUSES.map((status) => `'${status}'`).join(', ')})`;

export const OPEN_VALUE = `CASE WHEN NOT ${IS_OPEN_LINE} THEN 0 WHEN coalesce(shipped_qty, 0) = 0 OR qty = 0 THEN value
  ELSE CAST(value * least(greatest((qty - shipped_qty) / qty, 0), 1) AS DECIMAL(18,4)) END`;

const OPEN_LINES = `SELECT *, ${OPEN_VALUE} AS open_value FROM erp.order_lines WHERE ${IS_OPEN_LINE}`;

const rollupTable = ({ table, keys }: Rollup): string => `
CREATE TABLE ${table} (
  date DATE NOT NULL, ${keys.map((key) => `${key} ${key === 'customer_key' ? 'INTEGER' : 'VARCHAR'}`).join(', ')}, sales DECIMAL(18,4), cost DECIMAL(18,4),
  weight_lb DECIMAL(18,4), uncosted_sales DECIMAL(18,4), lines INTEGER, last_sale_date DATE
);`;

export const ROLLUP_TABLES = `
${SALES_ROLLUPS.map(rollupTable).join('')}
CREATE TABLE erp.customer_keys (id VARCHAR NOT NULL, key INTEGER NOT NULL);
CREATE TABLE erp.month_links (date DATE NOT NULL, customer_id VARCHAR, branch_id VARCHAR);
CREATE TABLE erp.open_lines AS ${OPEN_LINES};
${JOBS_TABLE}
CREATE TABLE erp.accounts (
  id VARCHAR, name VARCHAR, branch_id VARCHAR, salesperson_id VARCHAR, city VARCHAR, phone VARCHAR,
  credit_limit DECIMAL(18,4), ar_balance DECIMAL(18,4), credit_hold BOOLEAN, open_items DECIMAL(18,4),
  open_orders DECIMAL(18,4), branch_ids VARCHAR[], key INTEGER
);`;

/** The entities that `erp.accounts` is made from. */
export const ACCOUNT_ENTITIES: EntityName[] = ['customers', 'sales_facts', 'order_lines', 'invoices', 'quotes'];

// `branch_ids` are the branches that know the customer: its own, and that of each row that names it.
const FILL_ACCOUNTS = `
INSERT INTO erp.accounts
SELECT c.id, c.name, c.branch_id, c.salesperson_id, c.city, c.phone, c.credit_limit, c.ar_balance,
  coalesce(c.credit_hold, false), coalesce(items.amount, 0), coalesce(orders.amount, 0), links.branch_ids, known.key
FROM erp.customers c
LEFT JOIN erp.customer_keys known ON known.id = c.id
LEFT JOIN (SELECT customer_id, sum(open_amount) AS amount FROM erp.invoices GROUP BY 1) items ON items.customer_id = c.id
LEFT JOIN (SELECT customer_id, sum(open_value) AS amount FROM erp.open_lines GROUP BY 1) orders ON orders.customer_id = c.id
LEFT JOIN (
  SELECT customer_id, list(branch_id) AS branch_ids FROM (
    SELECT id AS customer_id, branch_id FROM erp.customers
    UNION SELECT customer_id, branch_id FROM erp.month_links
    UNION SELECT customer_id, branch_id FROM erp.order_lines
    UNION SELECT customer_id, branch_id FROM erp.invoices
    UNION SELECT customer_id, branch_id FROM erp.quotes
  ) WHERE branch_id IS NOT NULL GROUP BY 1
) links ON links.customer_id = c.id`;

const NOTE_CUSTOMERS = `
DELETE FROM erp.month_links WHERE ${IN_SPAN};
INSERT INTO erp.month_links
SELECT DISTINCT date_trunc('month', date)::DATE, customer_id, branch_id FROM erp.sales_facts WHERE ${IN_SPAN} ORDER BY 1;
INSERT INTO erp.customer_keys
SELECT customer_id, (SELECT count(*) FROM erp.customer_keys) + row_number() OVER (ORDER BY customer_id) FROM (
  SELECT customer_id FROM erp.month_links WHERE ${IN_SPAN} AND customer_id IS NOT NULL
  EXCEPT SELECT id FROM erp.customer_keys)`;

function fillSql({ table, step, keys }: Rollup, changed: string): string {
  const facts = `${MEASURED_FACTS} WHERE ${changed} ${keys.includes('type') ? '' : "AND type = 'invoice'"}`;
  const rows =
    step === 'line'
      ? `SELECT date, ${keys.join()}, ${MEASURES} FROM ${facts} ORDER BY ALL`
      : `SELECT date_trunc('${step}', date)::DATE, ${keys.join()}, ${SUMMED_MEASURES} FROM ${facts} GROUP BY ALL ORDER BY 1`;
  return `DELETE FROM ${table} WHERE ${changed}; INSERT INTO ${table} ${rows}`;
}

async function refreshSpan(transaction: Queryable, span: Span, days: readonly IsoDate[] | 'all'): Promise<void> {
  const params = { ...span, days: days === 'all' ? [] : days };
  await transaction.query(NOTE_CUSTOMERS, params);
  for (const rollup of SALES_ROLLUPS) {
    const byDay = rollup.step !== 'month' && days !== 'all';
    await transaction.query(
      fillSql(rollup, byDay ? `${IN_SPAN} AND list_contains($days::DATE[], date)` : IN_SPAN),
      params,
    );
  }
}

/** Oldest first, which keeps the rollups in date order. */
async function refreshSales(transaction: Queryable, days: ReplicaChanges['factDays']): Promise<void> {
  if (days === 'all') {
    const nowOrBefore = '(SELECT date FROM erp.sales_facts UNION ALL SELECT date FROM erp.month_links)';
    for (const span of await spansOf(transaction, nowOrBefore)) await refreshSpan(transaction, span, 'all');
    return;
  }
  for (const month of [...new Set(days.map(monthStart))].sort()) {
    const daysOfMonth = days.filter((day) => monthStart(day) === month);
    await refreshSpan(transaction, { first: month, last: month }, daysOfMonth);
  }
}

/** Runs inside the sync's transaction, after the entities are written. */
export async function refreshRollups(transaction: Queryable, { entities, factDays }: ReplicaChanges): Promise<void> {
  await refreshSales(transaction, factDays);
  if (entities.has('order_lines') || entities.has('schedule_jobs')) await transaction.query(REFRESH_JOBS);
  if (entities.has('order_lines')) {
    await transaction.query(`DELETE FROM erp.open_lines; INSERT INTO erp.open_lines ${OPEN_LINES}`);
  }
  if (ACCOUNT_ENTITIES.some((entity) => entities.has(entity))) {
    await transaction.query(`DELETE FROM erp.accounts; ${FILL_ACCOUNTS}`);
  }
}
