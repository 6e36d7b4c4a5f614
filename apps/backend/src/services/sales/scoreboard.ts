import {
  grossProfit,
  marginPercent,
  percentOfTarget,
  type SCOREBOARD_SORTS,
  type ScoreboardAnswer,
  type ScoreboardParams,
  type ScoreboardRow,
} from '@msd/domain';

import type { ScopedReader } from '../../scope/types';
import { pageOf, parseSort } from '../paging';

import { comparedPeriodOf } from './period';
import { loadStandings } from './standings';

const SORT_VALUES: Record<(typeof SCOREBOARD_SORTS)[number], (row: ScoreboardRow) => number | string | null> = {
  name: ({ name }) => name,
  sales: ({ sales }) => sales,
  profit: grossProfit,
  margin: marginPercent,
  weight: ({ weightLb }) => weightLb,
  target: percentOfTarget,
};

function sorted(rows: ScoreboardRow[], sort: NonNullable<ScoreboardParams['sort']>): ScoreboardRow[] {
  const { key, descending } = parseSort<keyof typeof SORT_VALUES>(sort);
  const compare = (a: ScoreboardRow, b: ScoreboardRow): number => {
    const [first, second] = [SORT_VALUES[key](a), SORT_VALUES[key](b)];
    if (first === null || second === null) return Number(first === null) - Number(second === null);
    const order = typeof first === 'string' ? first.localeCompare(String(second), 'en') : first - Number(second);
    return descending ? -order : order;
  };
  return rows.toSorted((a, b) => Number(a.rank === null) - Number(b.rank === null) || compare(a, b));
}

export async function scoreboard(reader: ScopedReader, params: ScoreboardParams): Promise<ScoreboardAnswer> {
  const { by = 'salesperson', sort = '-sales' } = params;
  const period = comparedPeriodOf(reader, params);
  const standings = await loadStandings(reader, period);
  const { current, prior } = standings.figures();
  return { ...period, ...pageOf(sorted(standings.rows(by), sort), params), total: current, prior };
}
