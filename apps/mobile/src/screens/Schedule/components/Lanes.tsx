import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Columns, Stack, useContentWidth } from '@msd/ui';

const LANE_WIDTH = 300;

/** Cards of unequal height in columns, each going to the shortest so that no holes are left. */
export function Lanes({ cards }: { cards: { rows: number; card: ReactElement }[] }): ReactElement {
  const fitting = Math.floor(useContentWidth() / (LANE_WIDTH * useWindowDimensions().fontScale));
  const count = Math.max(1, Math.min(fitting, cards.length));
  const lanes = Array.from({ length: count }, () => ({ rows: 0, cards: [] as ReactElement[] }));
  for (const { rows, card } of cards) {
    const shortest = lanes.reduce((best, lane) => (lane.rows < best.rows ? lane : best));
    shortest.rows += rows + 1;
    shortest.cards.push(card);
  }
  return (
    <Columns stackBelow={0}>
      {lanes.map((lane, at) => (
        <Stack key={at}>{lane.cards}</Stack>
      ))}
    </Columns>
  );
}
