import { type DateRange, type Page, SLIPPING_SHARE, type SlippingCustomer, slippingWindows } from '@msd/domain';

import type { SalesSummary, ScopedSource } from '../../scope/types';
import { remembered } from '../remembered';

const SHOWN = 10;

/** Each account's sales in the last 90 days (span 0), the 90 before (span 1), and any further ranges. */
export function accountSales(reader: ScopedSource, ...ranges: DateRange[]): SalesSummary {
  const { recent, before } = slippingWindows(reader.today);
  return { basis: 'accounts', by: ['account'], ranges: [recent, before, ...ranges] };
}

export const SLIPPING_COLUMNS = `coalesce(sum(CASE span WHEN 0 THEN sales END), 0) AS "recentSales",
  coalesce(sum(CASE span WHEN 1 THEN sales END), 0) AS "earlierSales"`;

export const IS_SLIPPING = `("earlierSales" > 0 AND "recentSales" <= "earlierSales" * ${SLIPPING_SHARE})`;
export const SALES_LOST = '("earlierSales" - "recentSales")';

/** For each holder of accounts: how many are slipping, and the ten that lost most. */
export const loadSlipping = remembered(['customers', 'sales'], (reader) =>
  reader.query<Page<SlippingCustomer> & { salespersonId: string | null }>(
    `SELECT salesperson_id AS "salespersonId", count(*) AS "rowCount",
       arg_min({ id: id, name: name, recentSales: "recentSales", earlierSales: "earlierSales" }, (-${SALES_LOST}, id), ${SHOWN}) AS rows
     FROM (SELECT account AS key, ${SLIPPING_COLUMNS} FROM bought GROUP BY 1) JOIN customers USING (key)
     WHERE ${IS_SLIPPING} GROUP BY 1`,
    undefined,
    { bought: accountSales(reader) },
  ),
);
