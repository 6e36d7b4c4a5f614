import { addDays, type DueAmount, type IsoDate, later, sumAmounts } from '@msd/domain';

import type { ScopedSource } from '../../scope/types';
import { groupBy } from '../groupBy';
import { remembered } from '../remembered';

/** All items over 90 days late share one date, which keeps answers small and changes no bucket. */
export function sumByDueDate(items: readonly DueAmount[], today: IsoDate): DueAmount[] {
  const earliest = addDays(today, -91);
  return [...groupBy(items, ({ dueDate }) => later(dueDate, earliest))]
    .map(([dueDate, due]) => ({ dueDate, openAmount: sumAmounts(due.map(({ openAmount }) => openAmount)) }))
    .sort((a, b) => (a.dueDate < b.dueDate ? -1 : 1));
}

/** One customer's open items by due date, or everyone's. */
export async function loadDue(reader: ScopedSource, customerId?: string): Promise<DueAmount[]> {
  const items = await reader.query<DueAmount>(
    `SELECT due_date AS "dueDate", sum(open_amount) AS "openAmount" FROM invoices
     ${customerId === undefined ? '' : 'WHERE customer_id = $customerId'} GROUP BY 1`,
    { customerId: customerId ?? null },
  );
  return sumByDueDate(items, reader.today);
}

export const loadAllDue = remembered(['invoices'], (source) => loadDue(source));
