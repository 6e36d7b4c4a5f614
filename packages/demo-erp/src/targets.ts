import type { Database } from 'better-sqlite3';

import {
  earliestTargetMonth,
  type IsoDate,
  type IsoMonth,
  monthOf,
  monthStart,
  monthsTouched,
  type Target,
  targetShare,
} from '@msd/domain';

import { season } from './calendar';
import type { Company } from './company';
import { Random, Stream } from './random';

export type MonthlyTarget = Pick<Target, 'scope' | 'scopeId' | 'month' | 'amount'>;

interface MonthSales {
  month: IsoMonth;
  salesperson: string | null;
  branch: string;
  sales: number;
}

const seasonOf = (month: IsoMonth) => season(Date.parse(`${month}-15`) / 86_400_000);
const clamp = (value: number, low: number, high: number) => Math.min(high, Math.max(low, value));

/** Round figures near what was sold, or for months to come near what is usually sold. */
function targetsFor(sold: Map<IsoMonth, number>, months: IsoMonth[], today: IsoDate, random: Random): number[] {
  const thisMonth = monthOf(today);
  const lastYear = months.filter((month) => month < thisMonth).slice(-12);
  const usual = lastYear.reduce((total, month) => total + (sold.get(month) ?? 0), 0) / 12;
  const elapsed = targetShare({ from: monthStart(today), to: today }, thisMonth);
  const step = usual > 100_000 ? 5000 : 500;
  return months.map((month) => {
    const expected = usual * seasonOf(month);
    const share = month === thisMonth ? elapsed : Number(month < thisMonth);
    const outcome = share > 0 ? clamp((sold.get(month) ?? 0) / share, 0.6 * expected, 1.4 * expected) : expected;
    const amount = (0.75 * outcome + 0.25 * expected) * random.between(0.94, 1.08);
    return Math.max(1, Math.round(amount / step)) * step;
  });
}

/** For each salesperson and branch, from 24 months back to the end of this year. */
export function monthlyTargets(
  db: Database,
  { seed, salespeople, branches }: Company,
  today: IsoDate,
): MonthlyTarget[] {
  const from = `${earliestTargetMonth(today)}-01`;
  const months = monthsTouched({ from, to: `${today.slice(0, 4)}-12-31` });
  const rows = db
    .prepare<[IsoDate], MonthSales>(
      `SELECT substr(tran_date, 1, 7) AS month, slsp_no AS salesperson, whse AS branch, sum(sales_amt) AS sales
       FROM sa_history NOT INDEXED WHERE tran_date >= ? AND tran_type IN ('IN', 'CM') GROUP BY 1, 2, 3`,
    )
    .all(from);
  const subjects = [
    ...salespeople.map(({ id }) => ({ scope: 'salesperson' as const, scopeId: id })),
    ...branches.map(({ id }) => ({ scope: 'branch' as const, scopeId: id })),
  ];
  return subjects.flatMap(({ scope, scopeId }, index) => {
    const sold = new Map<IsoMonth, number>();
    for (const row of rows) if (row[scope] === scopeId) sold.set(row.month, (sold.get(row.month) ?? 0) + row.sales);
    const amounts = targetsFor(sold, months, today, new Random(seed, Stream.Targets, index));
    return months.map((month, at) => ({ scope, scopeId, month, amount: amounts[at] ?? 0 }));
  });
}
