import {
  type Named,
  OPEN_ORDER_STATUSES,
  type OpenOrderSummary,
  type OpenWork,
  type Quote,
  sumAmounts,
} from '@msd/domain';

import type { ScopedReader } from '../../scope/types';
import { pageOf } from '../paging';

const SHOWN = { limit: 20 };

/** One customer, or all the accounts that a salesperson holds. */
type Accounts = Named | { heldBy: string };

/** Runs `select` on those accounts' rows of `view`, which gain the customer's `name`. */
async function ofAccounts<Row>(
  reader: ScopedReader,
  accounts: Accounts,
  view: string,
  select: (rows: string) => string,
): Promise<(Row & { customer: Named })[]> {
  const rows =
    'heldBy' in accounts
      ? `(SELECT ${view}.*, name FROM ${view} JOIN customers ON id = customer_id WHERE salesperson_id = $heldBy)`
      : `(SELECT *, $name::VARCHAR AS name FROM ${view} WHERE customer_id = $id)`;
  const found = await reader.query<Named>(select(rows), {
    ...accounts,
    today: reader.today,
    statuses: OPEN_ORDER_STATUSES,
  });
  return found.map(({ id, name, ...row }) => ({ ...(row as Row), customer: { id, name } }));
}

async function openOrders(reader: ScopedReader, accounts: Accounts): Promise<OpenWork['openOrders']> {
  const orders = await ofAccounts<OpenOrderSummary & { late: number }>(
    reader,
    accounts,
    'open_lines',
    (lines) => `SELECT order_no AS "orderNo", customer_id AS id, name, min(promise_date) AS "promiseDate",
        arg_min(status, list_position($statuses, status)) AS status, sum(open_value) AS "openValue",
        count(*) FILTER (promise_date < $today::DATE) AS late
      FROM ${lines} GROUP BY ALL ORDER BY "promiseDate" NULLS LAST, "orderNo", id`,
  );
  return {
    ...pageOf(
      orders.map(({ late: _late, ...order }) => order),
      SHOWN,
    ),
    openValue: sumAmounts(orders.map(({ openValue }) => openValue)),
    lateLines: orders.reduce((sum, { late }) => sum + late, 0),
  };
}

async function openQuotes(reader: ScopedReader, accounts: Accounts): Promise<OpenWork['openQuotes']> {
  const quotes = await ofAccounts<Quote>(
    reader,
    accounts,
    'quotes',
    (all) => `SELECT quote_no AS "quoteNo", customer_id AS id, name, quote_date AS "quoteDate",
        expires_date AS "expiresDate", value
      FROM ${all} WHERE coalesce(expires_date >= $today::DATE, true) ORDER BY "expiresDate" NULLS LAST, "quoteNo"`,
  );
  return { ...pageOf(quotes, SHOWN), value: sumAmounts(quotes.map(({ value }) => value)) };
}

export async function loadOpenWork(reader: ScopedReader, accounts: Accounts): Promise<OpenWork> {
  const [orders, quotes] = await Promise.all([
    reader.has('order_lines') ? openOrders(reader, accounts) : null,
    reader.has('quotes') ? openQuotes(reader, accounts) : null,
  ]);
  return { openOrders: orders, openQuotes: quotes };
}
