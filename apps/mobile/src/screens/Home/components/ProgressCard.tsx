import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Period } from '@msd/domain';
import { Card, paceRemark, ProgressChart, TargetBar, Text, useFormat, useIsNarrow } from '@msd/ui';

import type { Home } from '../headlines';

const TITLES: Partial<Record<Period, string>> = { mtd: 'Month so far', qtd: 'Quarter so far', ytd: 'Year so far' };

/** The period's sales against its target. */
export function ProgressCard({ home }: { home: Home }): ReactElement {
  const format = useFormat();
  const isNarrow = useIsNarrow();
  const { current, progress } = home.sales;
  const title = TITLES[home.period] ?? `Sales, ${format.range(home.range)}`;
  const until = home.period === 'qtd' || home.period === 'ytd' ? ` to ${format.date(progress.at(-1)?.date)}` : '';
  const standing = current.target
    ? `${format.moneyCompact(current.targetSales)} of ${format.moneyCompact(current.target)} target${until}`
    : `${format.moneyCompact(current.sales)} sold`;
  const summary = `${standing} · ${paceRemark(format, current).text}`;

  // A single day has no course to draw.
  return progress.length > 1 ? (
    <Card style={styles.card} testID="progress">
      <ProgressChart
        title={title}
        caption={summary}
        points={progress}
        from={home.range.from}
        height={isNarrow ? 150 : 92}
      />
    </Card>
  ) : (
    <Card title={title} style={styles.card} testID="progress">
      <Text variant="figure">{format.moneyWhole(current.sales)}</Text>
      <Text tone="muted">{current.target ? summary : paceRemark(format, current).text}</Text>
      <TargetBar progress={current} bare />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
