import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SCOREBOARD_SORTS, ScoreboardAnswer, ScoreboardRow } from '@msd/domain';
import { type Column, type Formatter, SPACE, TargetBar, Text } from '@msd/ui';

import { sumsColumns } from '../../shared/sumsColumns';

type ScoreboardColumn = Column<ScoreboardRow, (typeof SCOREBOARD_SORTS)[number]>;

function RankedName({
  row: { rank, name, branchName },
  isRanked,
}: {
  row: ScoreboardRow;
  isRanked: boolean;
}): ReactElement {
  return (
    <View style={styles.ranked}>
      {isRanked && (
        <Text variant="caption" style={styles.rank}>
          {rank}
        </Text>
      )}
      <View style={styles.names}>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        {branchName !== null && (
          <Text variant="caption" numberOfLines={1}>
            {branchName}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Columns that the ERP can't fill are left out; the cards above say so. */
export function scoreboardColumns(
  format: Formatter,
  title: string,
  { total, rowCount }: ScoreboardAnswer,
): ScoreboardColumn[] {
  const { sales, profit, margin, weight } = sumsColumns(format, total);
  return [
    // A rank among one says nothing, and a salesperson sees only their own row.
    { title, sortKey: 'name', width: 160, cell: (row) => <RankedName row={row} isRanked={rowCount > 1} /> },
    sales,
    ...(total.cost === null ? [] : [profit, margin]),
    ...(total.weightLb === null ? [] : [weight]),
    {
      title: '% of target',
      sortKey: 'target',
      numeric: true,
      width: 160,
      grow: 4,
      cell: (row) => <TargetBar progress={row} />,
      total: <TargetBar progress={total} />,
    },
  ];
}

const styles = StyleSheet.create({
  ranked: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  rank: { minWidth: 20, fontVariant: ['tabular-nums'] },
  names: { flex: 1 },
});
