import {
  addSums,
  type ANALYSIS_SORTS,
  type DateRange,
  type Grain,
  grainFor,
  pricePerWeight,
  priorStepStarts,
  priorYear,
  profitChange,
  type SalesAnalysisAnswer,
  type SalesAnalysisParams,
  salesChange,
  shownMarginChange,
  splitRange,
} from '@msd/domain';

import type { SalesSelection, ScopedReader } from '../../scope/types';
import { groupBy } from '../groupBy';
import { BY_ID, sortedBy, sortedPage, type SortValues } from '../paging';

import { resolveNarrowing } from './narrowing';
import { comparedPeriodOf } from './period';
import { type ComparedRow, compareSpans, noSums, sumsSorts, totalOf } from './sums';

const SORTS: SortValues<ComparedRow, (typeof ANALYSIS_SORTS)[number]> = {
  ...sumsSorts(({ sums }) => sums),
  name: ({ named }) => named.name,
  price: ({ sums }) => pricePerWeight(sums, 'cwt'),
  prior: ({ prior }) => prior.sales,
  change: ({ sums, prior }) => salesChange(sums, prior),
  profitChange: ({ sums, prior }) => profitChange(sums, prior),
  marginChange: ({ sums, prior }) => shownMarginChange(sums, prior),
};

async function loadSeries(
  reader: ScopedReader,
  [range, priorRange]: [DateRange, DateRange],
  grain: Grain,
  where: SalesSelection['where'],
): Promise<SalesAnalysisAnswer['series']> {
  const steps = splitRange(range, grain);
  const days = await reader.sales({ ranges: [range, priorRange], by: ['day'], where });
  const [now, before] = [steps.map(({ from }) => from), priorStepStarts(steps, grain, priorRange)].map((starts, span) =>
    groupBy(
      days.filter((row) => row.span === span),
      ({ day }) => starts.findLastIndex((start) => start <= day),
    ),
  );
  return steps.map((step, at) => ({
    ...step,
    ...totalOf(reader, now?.get(at)),
    prior: totalOf(reader, before?.get(at)),
  }));
}

export async function salesAnalysis(reader: ScopedReader, params: SalesAnalysisParams): Promise<SalesAnalysisAnswer> {
  const { by = 'branch', sort = '-sales' } = params;
  const { period, range, priorRange: periodBefore } = comparedPeriodOf(reader, params);
  const priorRange = params.compare === 'priorYear' ? priorYear(range) : periodBefore;
  const { narrowedTo, where } = await resolveNarrowing(reader, params);
  const grain = grainFor(range);
  const [sold, series] = await Promise.all([
    reader.sales({ ranges: [range, priorRange], by: [by], where }),
    loadSeries(reader, [range, priorRange], grain, where),
  ]);
  const compared = compareSpans(reader, sold, (row) => row[by]);
  const { rows, rowCount } = sortedPage(compared, [sortedBy(sort, SORTS), BY_ID], params);
  const zero = noSums(reader);
  return {
    period,
    range,
    priorRange,
    narrowedTo,
    grain,
    series,
    rowCount,
    rows: rows.map(({ named, sums, prior }) => ({ ...named, ...sums, prior })),
    total: {
      ...addSums(zero, series),
      prior: addSums(
        zero,
        series.map(({ prior }) => prior),
      ),
    },
  };
}
