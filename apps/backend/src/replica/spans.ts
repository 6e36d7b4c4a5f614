import type { IsoDate } from '@msd/domain';

import type { Queryable } from './types';

/** Enough to keep several threads busy. */
const LEAST_ROWS = 500_000;
/** Rows in no order are all scanned for each span. */
const MOST_SPANS = 8;

/** Whole months, each named by its first day. It is also the parameters of `IN_SPAN`. */
export type Span = { first: IsoDate; last: IsoDate };

export const IN_SPAN = 'date >= $first::DATE AND date < ($last::DATE + INTERVAL 1 MONTH)::DATE';

/** Splits dated rows into spans of like size, oldest first. One at a time, they sort faster and in less memory. */
export function spansOf(database: Queryable, rows: string): Promise<Span[]> {
  return database.query(`
    SELECT min(month) AS first, max(month) AS last FROM (
      SELECT date_trunc('month', date)::DATE AS month,
        (sum(count(*)) OVER (ORDER BY month) - 1) // greatest(${LEAST_ROWS}, sum(count(*)) OVER () // ${MOST_SPANS} + 1) AS span
      FROM ${rows} GROUP BY month
    ) GROUP BY span ORDER BY span`);
}
