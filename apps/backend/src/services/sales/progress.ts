import {
  addDays,
  type DateRange,
  grainFor,
  type IsoDate,
  monthsTouched,
  type PeriodAnswer,
  type ProgressPoint,
  type SeriesPoint,
  splitRange,
  sumAmounts,
  targetShare,
  UNASSIGNED,
} from '@msd/domain';

import type { ScopedReader } from '../../scope/types';
import { groupBy } from '../groupBy';

import { type Goal, targetRange } from './goals';
import { type SumColumns, sumColumns, toSums } from './sums';

type Step = SumColumns & { step: IsoDate; counted: number };

/** The period's sales step by step, and their running total beside that of the goals. */
export async function loadProgress(
  reader: ScopedReader,
  period: PeriodAnswer,
  goals: Goal[],
  salesperson?: string,
): Promise<{ series: SeriesPoint[]; progress: ProgressPoint[] }> {
  const { range } = period;
  const grain = grainFor(range);
  const everyBranch = [...reader.branches, UNASSIGNED].map(({ id }) => id);
  const covered = goals.flatMap(({ month, branchIds }) => (branchIds ?? everyBranch).map((id) => month + id));
  const counts = goals.length > 0 ? "list_contains($covered, strftime(date, '%Y-%m') || branch_id)" : 'true';
  const rows = await reader.query<Step>(
    `SELECT greatest(date_trunc('${grain}', date)::DATE, $from::DATE) AS step, ${sumColumns()},
       coalesce(sum(sales) FILTER (${counts}), 0) AS counted FROM sold GROUP BY 1`,
    { from: range.from, covered },
    { sold: { ranges: [range], by: ['date', 'branch'], where: { salesperson } } },
  );
  const rowsByStep = new Map(rows.map((row) => [row.step, row]));
  const steps = splitRange(range, grain);

  const goalsByMonth = groupBy(goals, ({ month }) => month);
  const targetOf = (step: DateRange): number =>
    monthsTouched(step).reduce((total, month) => {
      const amounts = goalsByMonth.get(month)?.map(({ amount }) => amount);
      return amounts ? total + sumAmounts(amounts) * targetShare(step, month) : total;
    }, 0);

  const stepsAhead = splitRange({ from: addDays(range.to, 1), to: targetRange(period).to }, grain);
  let [sales, target] = [0, 0];
  const progress = [...steps, ...stepsAhead].map((step) => {
    sales = sumAmounts([sales, rowsByStep.get(step.from)?.counted ?? 0]);
    target += targetOf(step);
    return {
      date: step.to,
      sales: step.from <= reader.today ? sales : null,
      target: goals.length > 0 ? sumAmounts([target]) : null,
    };
  });
  return { progress, series: steps.map((step) => ({ ...step, ...toSums(reader, rowsByStep.get(step.from) ?? {}) })) };
}
