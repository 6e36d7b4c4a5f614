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
import { pageOf, sortRows } from '../paging';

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

export async function scoreboard(reader: ScopedReader, params: ScoreboardParams): Promise<ScoreboardAnswer> {
  const { by = 'salesperson', sort = '-sales' } = params;
  const period = comparedPeriodOf(reader, params);
  const standings = await loadStandings(reader, period);
  const { current, prior } = standings.figures();
  const rows = sortRows<ScoreboardRow, keyof typeof SORT_VALUES>(standings.rows(by), sort, (row, key) =>
    SORT_VALUES[key](row),
  );
  const catchAllLast = rows.sort((a, b) => Number(a.rank === null) - Number(b.rank === null));
  return { ...period, ...pageOf(catchAllLast, params), total: current, prior };
}
