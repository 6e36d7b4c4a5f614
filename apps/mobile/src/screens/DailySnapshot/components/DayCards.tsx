import type { ReactElement } from 'react';

import { type DailySnapshotAnswer, marginChange, percentChange } from '@msd/domain';
import { changeRemark, FigureCard, type Formatter, Grid, type Remark, Text, useFormat } from '@msd/ui';

import { type Measure, MEASURES } from '../measures';

type Days = Pick<DailySnapshotAnswer, 'current' | 'lastWeek'>;

function comparison(format: Formatter, { kind, of }: Measure, { current, lastWeek }: Days): Remark {
  const against = `last ${format.weekday(lastWeek.date)}`;
  if (kind === 'ratio') {
    return changeRemark(format, { value: marginChange(current.invoiced, lastWeek.invoiced), unit: 'points', against });
  }
  const value = percentChange(of(current) ?? 0, of(lastWeek) ?? 0);
  // A day under way is not behind just because it has yet to match a whole one.
  const isCatchingUp = kind === 'flow' && value !== null && value < 0;
  return changeRemark(format, { value, against, good: isCatchingUp ? 'neither' : 'up' });
}

/** Today's five figures, each against the whole of the same weekday last week. */
export function DayCards(days: Days): ReactElement {
  const format = useFormat();
  return (
    <Grid minItemWidth={142}>
      {MEASURES.map((measure) => {
        const { label, kind, of } = measure;
        const write = kind === 'ratio' ? format.percent : format.moneyWhole;
        const [now, before] = [of(days.current), of(days.lastWeek)];
        return (
          <FigureCard
            key={label}
            label={label}
            value={now === undefined ? null : write(now)}
            remark={comparison(format, measure, days)}
          >
            {before !== undefined && (
              <Text variant="caption">
                {write(before)} {kind === 'level' ? 'at day’s end' : 'for the full day'}
              </Text>
            )}
          </FigureCard>
        );
      })}
    </Grid>
  );
}
