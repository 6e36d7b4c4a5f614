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

import {
  INVOICE_LINES,
  MEASURED_FACTS,
  MEASURES,
  type Rollup,
  SALES_ROLLUPS,
  SUMMED_MEASURES,
} from '../replica/rollups';

import type { Conditions } from './bounds';
import type { SalesKey, SalesLinePage, SalesSummary, SalesView } from './types';

/** Each key's SQL, and the column that a table needs for it. */
const KEYS: Record<SalesKey, { column: string; sql?: string }> = {
  date: { column: 'date' },
  month: { column: 'date', sql: "date_trunc('month', date)::DATE" },
  type: { column: 'type' },
  part: { column: 'part_id' },
  document: { column: 'document_no' },
  // Only unsummed lines can tell a credit from a sale, and only they have a document.
  isCredit: { column: 'document_no', sql: 'sales < 0' },
  branch: { column: 'branch_id' },
  account: { column: 'customer_key' },
  customer: { column: 'customer_key' },
  productGroup: { column: 'product_group' },
  salesperson: { column: 'salesperson_id' },
};

/** `known` lists the keys that name a record; a row with any other key joins `catchAll`. */
const DIMENSIONS: Record<SalesDimension, { known?: { table: string; key: string }; catchAll: Named }> = {
  branch: { known: { table: 'erp.branches', key: 'id' }, catchAll: UNASSIGNED },
  customer: { known: { table: 'erp.accounts', key: 'key' }, catchAll: UNASSIGNED },
  productGroup: { catchAll: UNASSIGNED },
  salesperson: { known: { table: 'erp.salespeople', key: 'id' }, catchAll: HOUSE_ACCOUNTS },
};

const isDimension = (key: SalesKey): key is SalesDimension => key in DIMENSIONS;
const selectKeys = (keys: SalesKey[]): string =>
  keys.map((key) => `${KEYS[key].sql ?? KEYS[key].column} AS ${key}, `).join('');
const ofAccounts = (test: string): string => `customer_key IN (SELECT key FROM erp.accounts WHERE ${test})`;

function narrowTo(dimension: SalesDimension, id: string, where: Conditions): string {
  const { known, catchAll } = DIMENSIONS[dimension];
  const { column } = KEYS[dimension];
  if (id === catchAll.id) {
    return known ? `(${column} IN (SELECT ${known.key} FROM ${known.table})) IS NOT TRUE` : `${column} IS NULL`;
  }
  if (dimension !== 'customer') return `${column} = ${where.bind(id)}`;
  return ofAccounts(
    id === OTHER_ACCOUNTS.id ? `(${where.isOwn()}) IS NOT TRUE` : `id = ${where.bind(id)} AND ${where.isOwn()}`,
  );
}

/** The rows that the view may read, and the columns needed to tell. */
function selection({ basis, where: narrowing = {} }: SalesView, where: Conditions): { sql: string; needs: string[] } {
  const tests: [column: string, sql: string][] = [['branch_id', where.inView()]];
  if (where.bounds.salesperson) {
    tests.push(basis === 'accounts' ? ['customer_key', ofAccounts(where.isOwn())] : ['salesperson_id', where.isOwn()]);
  }
  for (const dimension of SALES_DIMENSIONS) {
    const id = narrowing[dimension];
    if (id !== undefined) tests.push([KEYS[dimension].column, narrowTo(dimension, id, where)]);
  }
  return { sql: tests.map(([, sql]) => sql).join(' AND '), needs: tests.map(([column]) => column) };
}

/** Gives each dimension its id and name, and hides those that the user may not see. */
function nameKeys(rows: string, keys: SalesKey[], where: Conditions): string {
  const dimensions = keys.filter(isDimension);
  if (dimensions.length === 0) return rows;
  const joins: string[] = [];
  const columns = dimensions.flatMap((key) => {
    const { known, catchAll } = DIMENSIONS[key];
    if (known) joins.push(`LEFT JOIN ${known.table} known_${key} ON known_${key}.${known.key} = found.${key}`);
    return (['id', 'name'] as const).map((field) => {
      const value = `coalesce(${known ? `known_${key}.${field}` : `found.${key}`}, '${catchAll[field]}')`;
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
  const needs = [...new Set([...selected.needs, ...view.by.map((key) => KEYS[key].column), 'date'])];
  const fitting = SALES_ROLLUPS.filter(({ keys }) => needs.every((name) => name === 'date' || keys.includes(name)));
  const days = fitting.find(({ step }) => step !== 'month');
  const months = fitting[0]?.step === 'month' && !view.by.includes('date') ? fitting[0] : undefined;
  const parts = view.ranges.flatMap((range, span) =>
    splitByRollup(range, months, days).map(
      ([part, rollup]) =>
        `SELECT ${span} AS span, ${needs.join()}, ${MEASURES} FROM ${rollup?.table ?? MEASURED_FACTS} WHERE ${within(part, where)}`,
    ),
  );
  const rows = `FROM (${parts.join(' UNION ALL ')}) WHERE ${selected.sql}`;
  const keys = `span, ${selectKeys(view.by)}`;
  // Its readers sum by account themselves, and with so many accounts that is worth doing only once.
  if (view.by.includes('account')) return nameKeys(`SELECT ${keys} ${MEASURES} ${rows}`, view.by, where);
  return nameKeys(`SELECT ${keys} ${SUMMED_MEASURES} ${rows} GROUP BY ALL`, view.by, where);
}

function linesSql(view: SalesLinePage, where: Conditions): string {
  const keys: SalesKey[] = ['date', 'document', 'part', ...SALES_DIMENSIONS];
  // A day's lines are stored in a fixed order, so pages neither repeat nor skip a line.
  const order = `${view.orderBy}, date DESC, line_order DESC`;
  const page = `SELECT rowid AS line_order, ${selectKeys(keys)} ${MEASURES} FROM ${INVOICE_LINES.table}
    WHERE ${within(view.range, where)} AND ${selection(view, where).sql}
    ORDER BY ${order} LIMIT ${where.bind(view.limit, 'BIGINT')} OFFSET ${where.bind(view.offset, 'BIGINT')}`;
  return nameKeys(`SELECT *, row_number() OVER (ORDER BY ${order}) AS position FROM (${page})`, keys, where);
}

export const salesViewSql = (view: SalesView, where: Conditions): string =>
  'ranges' in view ? summarySql(view, where) : linesSql(view, where);
