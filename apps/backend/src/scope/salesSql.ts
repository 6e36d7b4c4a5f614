import {
  addDays,
  type DateRange,
  HOUSE_ACCOUNTS,
  monthStart,
  OTHER_ACCOUNTS,
  SALES_DIMENSIONS,
  type SalesDimension,
  UNASSIGNED,
} from '@msd/domain';

import { INVOICE_LINES, MEASURED_FACTS, MEASURES, type Rollup, SALES_ROLLUPS } from '../replica/rollups';

import type { Conditions } from './bounds';
import type { SalesNames } from './names';
import type { LineKey, SalesField, SalesLinePage, SalesSelection, SalesSummary } from './types';

/** Each field's SQL, and the column that a table needs for it. */
const FIELDS: Record<SalesField, { column: string; sql?: string }> = {
  day: { column: 'date' },
  week: { column: 'date', sql: "date_trunc('week', date)::DATE" },
  month: { column: 'date', sql: "date_trunc('month', date)::DATE" },
  type: { column: 'type' },
  part: { column: 'part_id' },
  document: { column: 'document_no' },
  // Only unsummed lines can tell a credit from a sale, and only they have a document.
  isCredit: { column: 'document_no', sql: 'sales < 0' },
  branch: { column: 'branch_id' },
  customer: { column: 'customer_key' },
  account: { column: 'customer_key' },
  holderId: { column: 'customer_key' },
  productGroup: { column: 'product_group' },
  salesperson: { column: 'salesperson_id' },
  lines: { column: 'date', sql: 'sum(lines)' },
  hasSale: { column: 'date', sql: 'count(last_sale_date) > 0' },
};

export const LINE_KEYS: LineKey[] = ['day', 'document', 'part', ...SALES_DIMENSIONS];

/** `known` selects the keys that name a record; a row with any other key joins the catch-all. */
const CATCH_ALLS: Record<SalesDimension, { id: string; known?: string }> = {
  branch: { ...UNASSIGNED, known: 'SELECT id FROM erp.branches' },
  customer: { ...UNASSIGNED, known: 'SELECT key FROM erp.accounts' },
  productGroup: UNASSIGNED,
  salesperson: { ...HOUSE_ACCOUNTS, known: 'SELECT id FROM erp.salespeople' },
};

/** Summed as exact decimals, and only then turned into the numbers that JSON has. */
function selectList(fields: SalesField[], aggregate = ''): string {
  return [
    ...fields.map((field) => `${FIELDS[field].sql ?? FIELDS[field].column} AS "${field}"`),
    ...['sales', 'cost', 'weight_lb', 'uncosted_sales'].map(
      (name) => `${aggregate}(${name})::DOUBLE AS "${name} total"`,
    ),
  ].join();
}

const ofAccounts = (test: string): string => `customer_key IN (SELECT key FROM erp.accounts WHERE ${test})`;

function narrowTo(dimension: SalesDimension, id: string, where: Conditions, names: SalesNames): string {
  const { column } = FIELDS[dimension];
  const catchAll = CATCH_ALLS[dimension];
  if (id === catchAll.id)
    return catchAll.known ? `(${column} IN (${catchAll.known})) IS NOT TRUE` : `${column} IS NULL`;
  if (dimension !== 'customer') return `${column} = ${where.bind(id)}`;
  if (id === OTHER_ACCOUNTS.id) return ofAccounts(`(${where.isOwn()}) IS NOT TRUE`);
  return `${column} = ${where.bind(names.customerKey(id) ?? null, 'INTEGER')}`;
}

type Test = [column: string, sql: string];

/** What a row must meet to be read, and the columns needed to tell. */
function testsOf({ basis, where: narrowing = {} }: SalesSelection, where: Conditions, names: SalesNames): Test[] {
  const tests = SALES_DIMENSIONS.flatMap((dimension): Test[] => {
    const id = narrowing[dimension];
    return id === undefined ? [] : [[FIELDS[dimension].column, narrowTo(dimension, id, where, names)]];
  });
  if (where.bounds.salesperson) {
    tests.push(basis === 'accounts' ? ['customer_key', ofAccounts(where.isOwn())] : ['salesperson_id', where.isOwn()]);
  }
  return [...tests, ['branch_id', where.inView()]];
}

const allOf = (tests: Test[]): string => tests.map(([, sql]) => sql).join(' AND ');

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

/** The FROM and WHERE of a summary, over the smallest tables that have what it needs. */
function rowsSql(summary: SalesSummary, where: Conditions, names: SalesNames): string {
  const tests = testsOf(summary, where, names);
  const needs = [
    ...new Set([...tests.map(([column]) => column), ...summary.by.map((key) => FIELDS[key].column), 'date']),
  ];
  const fitting = SALES_ROLLUPS.filter(({ keys }) => needs.every((name) => name === 'date' || keys.includes(name)));
  const days = fitting.find(({ step }) => step !== 'month');
  const needsDays = summary.by.some((key) => key === 'day' || key === 'week');
  const months = fitting[0]?.step === 'month' && !needsDays ? fitting[0] : undefined;
  const parts = summary.ranges.flatMap((range, span) =>
    splitByRollup(range, months, days).map(
      ([part, rollup]) =>
        `SELECT ${span} AS span, ${needs.join()}, ${MEASURES} FROM ${rollup?.table ?? MEASURED_FACTS} WHERE ${within(part, where)}`,
    ),
  );
  return `FROM (${parts.join(' UNION ALL ')}) WHERE ${allOf(tests)}`;
}

export const summarySql = (summary: SalesSummary, where: Conditions, names: SalesNames): string =>
  `SELECT span, ${selectList([...summary.by, ...(summary.also ?? [])], 'sum')} ${rowsSql(summary, where, names)} GROUP BY ALL`;

export function buyersSql(range: DateRange, where: Conditions, names: SalesNames): string {
  const bought = rowsSql({ basis: 'accounts', ranges: [range], by: ['customer'] }, where, names);
  return `SELECT count(*) AS buyers FROM (SELECT DISTINCT customer_key ${bought} AND last_sale_date IS NOT NULL) WHERE ${ofAccounts('true')}`;
}

/** A day's lines are stored in a fixed order, so pages neither repeat nor skip a line. */
export const linesSql = (page: SalesLinePage, where: Conditions, names: SalesNames): string =>
  `SELECT 0 AS span, ${selectList(LINE_KEYS)} FROM ${INVOICE_LINES.table}
   WHERE ${within(page.range, where)} AND ${allOf(testsOf(page, where, names))}
   ORDER BY ${page.orderBy}, date DESC, rowid DESC
   LIMIT ${where.bind(page.limit, 'BIGINT')} OFFSET ${where.bind(page.offset, 'BIGINT')}`;
