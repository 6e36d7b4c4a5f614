import {
  type Named,
  OPEN_ORDER_STATUSES,
  type OpenOrderSummary,
  type OpenWork,
  type Page,
  type Quote,
  sumAmounts,
} from '@msd/domain';

import type { ScopedReader } from '../../scope/types';
import { loadCustomerIndex } from '../customerSearch';

const SHOWN = 20;

/** One customer, or all the accounts that a salesperson holds. */
type Accounts = { id: string } | { heldBy: string };

type Unnamed<Row> = Omit<Row, 'customer'> & { customerId: string };

const ofAccounts = (accounts: Accounts): string =>
  'heldBy' in accounts
    ? 'customer_id IN (SELECT id FROM customers WHERE salesperson_id = $heldBy)'
    : 'customer_id = $id';

async function firstNamed<Row>(
  reader: ScopedReader,
  all: (Row & { customerId: string })[],
): Promise<Page<Omit<Row, 'customerId'> & { customer: Named }>> {
  const customers = await loadCustomerIndex(reader);
  const rows = all
    .slice(0, SHOWN)
    .map(({ customerId: id, ...row }) => ({ ...row, customer: { id, name: customers.get(id)?.name ?? id } }));
  return { rows, rowCount: all.length };
}

async function openOrders(reader: ScopedReader, accounts: Accounts): Promise<OpenWork['openOrders']> {
  const orders = await reader.query<Unnamed<OpenOrderSummary> & { late: number }>(
    `SELECT order_no AS "orderNo", customer_id AS "customerId", min(promise_date) AS "promiseDate",
       arg_min(status, list_position($statuses, status)) AS status, sum(open_value) AS "openValue",
       count(*) FILTER (promise_date < $today::DATE) AS late
     FROM open_lines WHERE ${ofAccounts(accounts)} GROUP BY ALL ORDER BY "promiseDate" NULLS LAST, 1, 2`,
    { ...accounts, today: reader.today, statuses: OPEN_ORDER_STATUSES },
  );
  const { rows, rowCount } = await firstNamed(reader, orders);
  return {
    rows: rows.map(({ late: _late, ...order }) => order),
    rowCount,
    openValue: sumAmounts(orders.map(({ openValue }) => openValue)),
    lateLines: orders.reduce((sum, { late }) => sum + late, 0),
  };
}

async function openQuotes(reader: ScopedReader, accounts: Accounts): Promise<OpenWork['openQuotes']> {
  const quotes = await reader.query<Unnamed<Quote>>(
    `SELECT quote_no AS "quoteNo", customer_id AS "customerId", quote_date AS "quoteDate", expires_date AS "expiresDate", value
     FROM quotes WHERE ${ofAccounts(accounts)} AND coalesce(expires_date >= $today::DATE, true)
     ORDER BY "expiresDate" NULLS LAST, 1`,
    { ...accounts, today: reader.today },
  );
  return { ...(await firstNamed(reader, quotes)), value: sumAmounts(quotes.map(({ value }) => value)) };
}

export async function loadOpenWork(reader: ScopedReader, accounts: Accounts): Promise<OpenWork> {
  const [orders, quotes] = await Promise.all([
    reader.has('order_lines') ? openOrders(reader, accounts) : null,
    reader.has('quotes') ? openQuotes(reader, accounts) : null,
  ]);
  return { openOrders: orders, openQuotes: quotes };
}
