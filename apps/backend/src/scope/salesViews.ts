import {
  addDays,
  type DateRange,
  HOUSE_ACCOUNTS,
  monthStart,
  type Named,
  OTHER_ACCOUNTS,
  SALES_DIMENSIONS,
  type SalesDimension,
  UNASSIGNED,
} from '@msd/domain';

import { FACT_MEASURES, type Rollup, SALES_ROLLUPS, SUMMED_MEASURES } from '../replica/rollups';

import type { Conditions } from './bounds';
import type { SalesKey, SalesLinePage, SalesSummary, SalesView } from './types';

const MEASURES = 'sales, cost, weight_lb, uncosted_sales, lines, last_sale_date';

/** `table` lists the keys that are known; a row with any other key joins `catchAll`. */
const DIMENSIONS: Record<SalesDimension, { column: string; table?: string; catchAll: Named }> = {
  branch: { column: 'branch_id', table: 'erp.branches', catchAll: UNASSIGNED },
  customer: { column: 'customer_id', table: 'erp.customers', catchAll: UNASSIGNED },
  productGroup: { column: 'product_group', catchAll: UNASSIGNED },
  salesperson: { column: 'salesperson_id', table: 'erp.salespeople', catchAll: HOUSE_ACCOUNTS },
};

/** Each key's SQL, and the column that a rollup needs for it (none for those that every rollup has). */
const KEYS: Record<SalesKey, { sql: string; needs?: string }> = {
  date: { sql: 'date' },
  month: { sql: "date_trunc('month', date)::DATE" },
  type: { sql: 'type', needs: 'type' },
  part: { sql: 'part_id', needs: 'part_id' },
  document: { sql: 'document_no', needs: 'document_no' },
  isCredit: { sql: 'sales < 0', needs: 'each fact' },
  branch: { sql: 'branch_id', needs: 'branch_id' },
  customer: { sql: 'customer_id', needs: 'customer_id' },
  productGroup: { sql: 'product_group', needs: 'product_group' },
  salesperson: { sql: 'salesperson_id', needs: 'salesperson_id' },
};

const isDimension = (key: SalesKey): key is SalesDimension => key in DIMENSIONS;
const selectKeys = (keys: SalesKey[]): string => keys.map((key) => `${KEYS[key].sql} AS ${key}, `).join('');

function narrowTo(dimension: SalesDimension, id: string, where: Conditions): string {
  const { column, table, catchAll } = DIMENSIONS[dimension];
  if (dimension === 'customer' && id === OTHER_ACCOUNTS.id) {
    return `customer_id IN (SELECT id FROM erp.customers WHERE (${where.isOwn()}) IS NOT TRUE)`;
  }
  if (id !== catchAll.id) {
    return `${column} = ${where.bind(id)} AND ${dimension === 'customer' ? where.ofOwnAccount() : 'true'}`;
  }
  return table ? `(${column} IS NULL OR ${column} NOT IN (SELECT id FROM ${table}))` : `${column} IS NULL`;
}

/** The rows that the view may read, and the columns needed to tell. */
function selection({ basis, where: narrowing = {} }: SalesView, where: Conditions): { sql: string; needs: string[] } {
  const conditions = [where.inView(), basis === 'accounts' ? where.ofOwnAccount() : where.isOwn()];
  const needs = basis === 'accounts' && where.bounds.salesperson ? ['customer_id'] : [];
  for (const dimension of SALES_DIMENSIONS) {
    const id = narrowing[dimension];
    if (id === undefined) continue;
    conditions.push(narrowTo(dimension, id, where));
    needs.push(DIMENSIONS[dimension].column);
  }
  if (narrowing.assignedTo !== undefined) {
    const holder = where.bind(narrowing.assignedTo);
    conditions.push(`customer_id IN (SELECT id FROM erp.customers WHERE salesperson_id = ${holder})`);
    needs.push('customer_id');
  }
  return { sql: conditions.join(' AND '), needs };
}

/** Gives each dimension its id and name, and hides those that the user may not see. */
function nameKeys(rows: string, keys: SalesKey[], where: Conditions): string {
  const dimensions = keys.filter(isDimension);
  if (dimensions.length === 0) return rows;
  const joins: string[] = [];
  const columns = dimensions.flatMap((key) => {
    const { table, catchAll } = DIMENSIONS[key];
    if (table) joins.push(`LEFT JOIN ${table} known_${key} ON known_${key}.id = found.${key}`);
    return (['id', 'name'] as const).map((field) => {
      const value = `coalesce(${table ? `known_${key}.${field}` : `found.${key}`}, '${catchAll[field]}')`;
      if (key !== 'customer' || !where.bounds.salesperson) return `${value} AS ${key}_${field}`;
      return `CASE WHEN known_customer.id IS NULL OR ${where.isOwn('known_customer')} THEN ${value}
        ELSE '${OTHER_ACCOUNTS[field]}' END AS ${key}_${field}`;
    });
  });
  return `SELECT found.* EXCLUDE (${dimensions.join(', ')}), ${columns.join(', ')} FROM (${rows}) found ${joins.join(' ')}`;
}

/** Whole months come from a month rollup, and the days at either end from the next best table. */
function splitByRollup(range: DateRange, months: Rollup | undefined, days: Rollup | undefined): [DateRange, Rollup?][] {
  const first = range.from === monthStart(range.from) ? range.from : monthStart(addDays(monthStart(range.from), 31));
  const afterLast = monthStart(addDays(range.to, 1));
  if (!months || first >= afterLast) return [[range, days]];
  const parts: [DateRange, Rollup?][] = [
    [{ from: range.from, to: addDays(first, -1) }, days],
    [{ from: first, to: addDays(afterLast, -1) }, months],
    [{ from: afterLast, to: range.to }, days],
  ];
  return parts.filter(([{ from, to }]) => from <= to);
}

const within = ({ from, to }: DateRange, where: Conditions): string =>
  `date BETWEEN ${where.bind(from, 'DATE')} AND ${where.bind(to, 'DATE')}`;

function summarySql(view: SalesSummary, where: Conditions): string {
  const selected = selection(view, where);
  const needs = [...selected.needs, ...view.by.flatMap((key) => KEYS[key].needs ?? [])];
  const fitting = SALES_ROLLUPS.filter(({ keys }) => needs.every((column) => keys.includes(column)));
  const days = fitting.find(({ step }) => step === 'day');
  const months = fitting[0]?.step === 'month' && !view.by.includes('date') ? fitting[0] : undefined;
  const parts = view.ranges.flatMap((range, span) =>
    splitByRollup(range, months, days).map(([part, rollup]) => {
      const ofType = rollup || view.by.includes('type') ? '' : "AND type = 'invoice'";
      return `SELECT ${span} AS span, ${selectKeys(view.by)} ${rollup ? MEASURES : FACT_MEASURES}
        FROM ${rollup?.table ?? 'erp.sales_facts'} WHERE ${within(part, where)} AND ${selected.sql} ${ofType}`;
    }),
  );
  const keys = ['span', ...view.by].join(', ');
  return nameKeys(
    `SELECT ${keys}, ${SUMMED_MEASURES} FROM (${parts.join(' UNION ALL ')}) GROUP BY ${keys}`,
    view.by,
    where,
  );
}

function linesSql(view: SalesLinePage, where: Conditions): string {
  const keys: SalesKey[] = ['date', 'document', 'part', ...SALES_DIMENSIONS];
  // Lines have no key, so every column breaks ties: pages then neither repeat nor skip a line.
  const order = `${view.orderBy}, document DESC, part, ${SALES_DIMENSIONS.join(', ')}, date, sales, cost, weight_lb`;
  const page = `SELECT * FROM (
      SELECT ${selectKeys(keys)} ${FACT_MEASURES} FROM erp.sales_facts
      WHERE type = 'invoice' AND ${within(view.range, where)} AND ${selection(view, where).sql}
    ) ORDER BY ${order} LIMIT ${where.bind(view.limit, 'BIGINT')} OFFSET ${where.bind(view.offset, 'BIGINT')}`;
  return nameKeys(`SELECT *, row_number() OVER (ORDER BY ${order}) AS position FROM (${page})`, keys, where);
}

export const salesViewSql = (view: SalesView, where: Conditions): string =>
  'ranges' in view ? summarySql(view, where) : linesSql(view, where);
