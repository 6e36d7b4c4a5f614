import { type Page, SLIPPING_SHARE, type SlippingCustomer, slippingWindows } from '@msd/domain';

import type { SalesSummary, ScopedReader } from '../../scope/types';
import { queryPage } from '../paging';

/** Each account's sales in the last 90 days (span 0), the 90 before (span 1), and any further `ranges`. */
export function accountSales(reader: ScopedReader, more: Partial<SalesSummary> = {}): SalesSummary {
  const { recent, before } = slippingWindows(reader.today);
  return { basis: 'accounts', by: ['account'], ...more, ranges: [recent, before, ...(more.ranges ?? [])] };
}

export const SLIPPING_COLUMNS = `coalesce(sum(CASE span WHEN 0 THEN sales END), 0) AS "recentSales",
  coalesce(sum(CASE span WHEN 1 THEN sales END), 0) AS "earlierSales"`;

export const IS_SLIPPING = `("earlierSales" > 0 AND "recentSales" <= "earlierSales" * ${SLIPPING_SHARE})`;
export const SALES_LOST = '("earlierSales" - "recentSales")';

export async function slippingCustomersOf(
  reader: ScopedReader,
  salesperson: string,
  limit: number,
): Promise<Page<SlippingCustomer>> {
  const { rows, rowCount } = await queryPage<SlippingCustomer>(
    reader,
    {
      sql: `SELECT id, name, "recentSales", "earlierSales"
        FROM (SELECT account AS key, ${SLIPPING_COLUMNS} FROM bought GROUP BY 1) JOIN customers USING (key)
        WHERE ${IS_SLIPPING}`,
      orderBy: `${SALES_LOST} DESC, id`,
      sales: { bought: accountSales(reader, { where: { assignedTo: salesperson } }) },
    },
    { limit },
  );
  return { rows, rowCount };
}
