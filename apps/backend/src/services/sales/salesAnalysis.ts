import {
  addSums,
  type ComparedSums,
  type DateRange,
  type Grain,
  grainFor,
  type Named,
  priorStepStarts,
  priorYear,
  type SalesAnalysisAnswer,
  type SalesAnalysisParams,
  splitRange,
} from '@msd/domain';

import type { SalesSummary, ScopedReader } from '../../scope/types';
import { orderSql, queryPage } from '../paging';

import { resolveNarrowing } from './narrowing';
import { comparedPeriodOf } from './period';
import { sortExpressions, type SumColumns, sumColumns, toSums } from './sums';

type ComparedColumns = SumColumns & SumColumns<'prior_'>;

const COMPARED_COLUMNS = `${sumColumns('span = 0')}, ${sumColumns('span = 1', 'prior_')}`;

const [NOW, BEFORE] = [sortExpressions(), sortExpressions('prior_')];
const SORTS = {
  ...NOW,
  name: 'lower(name)',
  prior: BEFORE.sales,
  change: `${NOW.sales} - ${BEFORE.sales}`,
  profitChange: `${NOW.profit} - ${BEFORE.profit}`,
  // The app shows the difference of the two margins as printed, to a tenth of a point.
  marginChange: `round(1000 * ${NOW.margin}) - round(1000 * ${BEFORE.margin})`,
};

const toCompared = (reader: ScopedReader, row: Partial<ComparedColumns>): ComparedSums => ({
  ...toSums(reader, row),
  prior: toSums(reader, row, 'prior_'),
});

async function loadSeries(
  reader: ScopedReader,
  [range, priorRange]: [DateRange, DateRange],
  grain: Grain,
  where: SalesSummary['where'],
): Promise<SalesAnalysisAnswer['series']> {
  const steps = splitRange(range, grain);
  const rows = await reader.query<ComparedColumns & { step: number }>(
    `SELECT len(list_filter(CASE span WHEN 0 THEN $starts::DATE[] ELSE $priorStarts::DATE[] END, day -> day <= date)) - 1 AS step,
       ${COMPARED_COLUMNS} FROM sold GROUP BY 1`,
    { starts: steps.map(({ from }) => from), priorStarts: priorStepStarts(steps, grain, priorRange) },
    { sold: { ranges: [range, priorRange], by: ['date'], where } },
  );
  const rowsByStep = new Map(rows.map((row) => [row.step, row]));
  return steps.map((step, index) => ({ ...step, ...toCompared(reader, rowsByStep.get(index) ?? {}) }));
}

export async function salesAnalysis(reader: ScopedReader, params: SalesAnalysisParams): Promise<SalesAnalysisAnswer> {
  const { by = 'branch', sort = '-sales' } = params;
  const { period, range, priorRange: periodBefore } = comparedPeriodOf(reader, params);
  const priorRange = params.compare === 'priorYear' ? priorYear(range) : periodBefore;
  const { narrowedTo, where } = await resolveNarrowing(reader, params);
  const grain = grainFor(range);
  const series = await loadSeries(reader, [range, priorRange], grain, where);
  const { rows, rowCount } = await queryPage<Named & ComparedColumns>(
    reader,
    {
      sql: `SELECT ${by}_id AS id, ${by}_name AS name, ${COMPARED_COLUMNS} FROM sold GROUP BY ALL`,
      orderBy: `${orderSql(sort, SORTS)}, id`,
      sales: { sold: { ranges: [range, priorRange], by: [by], where } },
    },
    params,
  );
  const zero = toSums(reader, {});
  return {
    period,
    range,
    priorRange,
    narrowedTo,
    grain,
    series,
    rowCount,
    rows: rows.map((row) => ({ id: row.id, name: row.name, ...toCompared(reader, row) })),
    total: {
      ...addSums(zero, series),
      prior: addSums(
        zero,
        series.map(({ prior }) => prior),
      ),
    },
  };
}
