import {
  type CreditStanding,
  type CustomerFlag,
  type CustomerListAnswer,
  type CustomerListParams,
  type CustomerRow,
  type DateRange,
  type HomeAnswer,
} from '@msd/domain';

import type { ScopedReader } from '../../scope/types';
import { searchCustomers } from '../customerSearch';
import { orderSql, queryPage } from '../paging';

import { CREDIT_COLUMNS, creditOf, IS_OVER_LIMIT } from './credit';
import { periodOf } from './period';
import { accountSales, IS_SLIPPING, loadSlipping, SALES_LOST, SLIPPING_COLUMNS } from './slipping';
import { sortExpressions, type SumColumns, sumColumns, toSums } from './sums';

type Row = Pick<CustomerRow, 'id' | 'name' | 'city' | 'salesLost' | 'overdue'> & SumColumns & CreditStanding;
type Summary = CustomerListAnswer['counts'] & SumColumns<'total_'>;

const FLAGS: Record<CustomerFlag, { test: string; sort: CustomerListParams['sort'] }> = {
  slipping: { test: '"salesLost" IS NOT NULL', sort: '-salesLost' },
  overdue: { test: 'overdue > 0', sort: '-overdue' },
  overLimit: { test: IS_OVER_LIMIT, sort: 'creditLeft' },
};

const SORTS = {
  ...sortExpressions(),
  name: 'lower(name)',
  salesLost: '"salesLost"',
  overdue: 'overdue',
  creditLeft: '"creditLeft"',
};

/** A credit alone is no purchase. */
const HAS_SALE = 'last_sale_date IS NOT NULL';

export async function customersHeadline(reader: ScopedReader, range: DateRange): Promise<HomeAnswer['customers']> {
  const [counts] = await reader.query<{ buying: number }>(
    `SELECT count(*) AS buying FROM customers WHERE key IN (SELECT DISTINCT account FROM bought WHERE ${HAS_SALE})`,
    undefined,
    { bought: { basis: 'accounts', by: ['account'], ranges: [range] } },
  );
  const slipping = (await loadSlipping(reader)).reduce((sum, { rowCount }) => sum + rowCount, 0);
  return { buying: counts?.buying ?? 0, slipping };
}

export async function customerList(reader: ScopedReader, params: CustomerListParams): Promise<CustomerListAnswer> {
  const { period, range } = periodOf(reader, params);
  const flag = params.only && FLAGS[params.only];
  const keep = flag?.test ?? 'true';
  const matches = params.q ? await searchCustomers(reader, params.q) : undefined;
  const closeness = matches ? 'CASE WHEN id IN (SELECT unnest($exact)) THEN 0 ELSE 1 END' : '0';
  const { rows, rowCount, summary } = await queryPage<Row, Summary>(
    reader,
    {
      sql: `SELECT id, name, city, ${CREDIT_COLUMNS}, ${closeness} AS closeness, buying, cost, weight_lb, uncosted_sales,
          coalesce(sales, 0) AS sales, coalesce(overdue, 0) AS overdue, CASE WHEN ${IS_SLIPPING} THEN ${SALES_LOST} END AS "salesLost"
        FROM customers
        LEFT JOIN (SELECT account AS key, bool_or(span = 2 AND ${HAS_SALE}) AS buying, ${SLIPPING_COLUMNS}, ${sumColumns('span = 2')} FROM bought GROUP BY 1) USING (key)
        LEFT JOIN (SELECT customer_id AS id, sum(open_amount) AS overdue FROM invoices WHERE due_date < $today::DATE GROUP BY 1) USING (id)
        WHERE in_view ${matches ? 'AND id IN (SELECT unnest($all))' : ''}`,
      keep,
      summary: `count(*) AS "all", count(*) FILTER (buying) AS buying, ${sumColumns(keep, 'total_')},
        ${Object.entries(FLAGS)
          .map(([name, { test }]) => `count(*) FILTER (${test}) AS "${name}"`)
          .join(', ')}`,
      orderBy: `closeness, ${orderSql(params.sort ?? flag?.sort ?? '-sales', SORTS)}, lower(name), id`,
      params: { today: reader.today, ...matches },
      sales: { bought: accountSales(reader, range) },
    },
    params,
  );
  const { all, buying, slipping, overdue, overLimit } = summary;
  return {
    period,
    range,
    rowCount,
    counts: { all, buying, slipping, overdue, overLimit },
    total: toSums(reader, summary, 'total_'),
    rows: rows.map((row) => ({
      id: row.id,
      name: row.name,
      city: row.city,
      salesLost: row.salesLost,
      overdue: reader.has('invoices') ? row.overdue : null,
      ...toSums(reader, row),
      ...creditOf(row),
    })),
  };
}
