import {
  type DateRange,
  DEFAULT_PERIOD,
  type PeriodAnswer,
  type PeriodFilter,
  periodRange,
  priorPeriod,
} from '@msd/domain';

import type { ScopedReader } from '../../scope/types';

export type ComparedPeriod = PeriodAnswer & { priorRange: DateRange };

export const periodOf = (reader: ScopedReader, filter: PeriodFilter): PeriodAnswer => ({
  period: filter.period ?? DEFAULT_PERIOD,
  range: periodRange(filter, reader.today),
});

export function comparedPeriodOf(reader: ScopedReader, filter: PeriodFilter): ComparedPeriod {
  const { period, range } = periodOf(reader, filter);
  return { period, range, priorRange: priorPeriod(period, range) };
}
