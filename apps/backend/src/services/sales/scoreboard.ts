import {
  percentOfTarget,
  type SCOREBOARD_SORTS,
  type ScoreboardAnswer,
  type ScoreboardParams,
  type ScoreboardRow,
} from '@msd/domain';

import type { ScopedReader } from '../../scope/types';
import { sortedBy, sortedPage, type SortValues } from '../paging';

import { comparedPeriodOf } from './period';
import { loadStandings } from './standings';
import { sumsSorts } from './sums';

const SORTS: SortValues<ScoreboardRow, (typeof SCOREBOARD_SORTS)[number]> = {
  ...sumsSorts((row) => row),
  name: ({ name }) => name,
  target: percentOfTarget,
};

const CATCH_ALL_LAST = { read: ({ rank }: ScoreboardRow) => Number(rank === null) };

export async function scoreboard(reader: ScopedReader, params: ScoreboardParams): Promise<ScoreboardAnswer> {
  const { by = 'salesperson', sort = '-sales' } = params;
  const period = comparedPeriodOf(reader, params);
  const standings = await loadStandings(reader, period);
  const { current, prior } = standings.figures();
  const page = sortedPage(standings.rows(by), [CATCH_ALL_LAST, sortedBy(sort, SORTS)], params);
  return { ...period, ...page, total: current, prior };
}
