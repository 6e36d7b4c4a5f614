import { type Named, OPEN_ORDER_STATUSES, type OpenOrderSummary, type OpenWork, type Quote } from '@msd/domain';

import type { ScopedReader } from '../../scope/types';
import { queryPage } from '../paging';

const SHOWN = { limit: 20 };

/** One customer, or all the accounts that a salesperson holds. */
export type Accounts = { id: string } | { salesperson_id: string };

const accountsSql = (accounts: Accounts): string =>
  `(SELECT id, name FROM customers WHERE ${'id' in accounts ? 'id = $id' : 'salesperson_id = $salesperson_id'})`;

const CUSTOMER = '{ id: account.id, name: account.name } AS customer';

async function openOrders(reader: ScopedReader, accounts: Accounts): Promise<OpenWork['openOrders']> {
  type Row = OpenOrderSummary & { customer: Named; late: number };
  const { rows, rowCount, summary } = await queryPage<Row, { openValue: number; lateLines: number }>(
    reader,
    {
      sql: `SELECT order_no AS "orderNo", ${CUSTOMER}, min(promise_date) AS "promiseDate",
          arg_min(status, list_position($statuses, status)) AS status, sum(open_value) AS "openValue",
          count(*) FILTER (promise_date < $today::DATE) AS late
        FROM open_lines JOIN ${accountsSql(accounts)} account ON account.id = customer_id GROUP BY 1, 2`,
      summary: 'coalesce(sum("openValue"), 0) AS "openValue", coalesce(sum(late), 0) AS "lateLines"',
      orderBy: '"promiseDate" NULLS LAST, "orderNo", customer',
      params: { ...accounts, today: reader.today, statuses: OPEN_ORDER_STATUSES },
    },
    SHOWN,
  );
  return { rows: rows.map(({ late: _late, ...order }) => order), rowCount, ...summary };
}

async function openQuotes(reader: ScopedReader, accounts: Accounts): Promise<OpenWork['openQuotes']> {
  const { summary, ...page } = await queryPage<Quote, { value: number }>(
    reader,
    {
      sql: `SELECT quote_no AS "quoteNo", ${CUSTOMER}, quote_date AS "quoteDate", expires_date AS "expiresDate", value
        FROM quotes JOIN ${accountsSql(accounts)} account ON account.id = customer_id
        WHERE coalesce(expires_date >= $today::DATE, true)`,
      summary: 'coalesce(sum(value), 0) AS value',
      orderBy: '"expiresDate" NULLS LAST, "quoteNo"',
      params: { ...accounts, today: reader.today },
    },
    SHOWN,
  );
  return { ...page, ...summary };
}

export const loadOpenWork = async (reader: ScopedReader, accounts: Accounts): Promise<OpenWork> => ({
  openOrders: reader.has('order_lines') ? await openOrders(reader, accounts) : null,
  openQuotes: reader.has('quotes') ? await openQuotes(reader, accounts) : null,
});
