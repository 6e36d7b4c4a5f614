import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { Grid } from '../layout/Grid';
import { useColors } from '../theme/themes';
import { RADIUS, SPACE } from '../theme/tokens';

import { Card } from './Card';

const SHAPES = {
  dashboard: { cards: 4, cardHeight: 96, cardWidth: 160, rows: 8 },
  tiles: { cards: 9, cardHeight: 168, cardWidth: 240, rows: 0 },
  list: { cards: 0, cardHeight: 0, cardWidth: 160, rows: 10 },
};

function Bone({ width, height = 12 }: { width: DimensionValue; height?: number }): ReactElement {
  return <View style={{ width, height, borderRadius: RADIUS.chip, backgroundColor: useColors().track }} />;
}

/** The outline of a screen during its first load. It brings its own padding. */
export function Skeleton({ shape = 'dashboard' }: { shape?: keyof typeof SHAPES }): ReactElement {
  const { cards, cardHeight, cardWidth, rows } = SHAPES[shape];
  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy style={styles.skeleton}>
      {cards > 0 && (
        <Grid minItemWidth={cardWidth}>
          {Array.from({ length: cards }, (_, index) => (
            <Card key={index} style={{ height: cardHeight }}>
              <Bone width="35%" />
              <Bone width="60%" height={24} />
              <Bone width="45%" />
            </Card>
          ))}
        </Grid>
      )}
      {rows > 0 && (
        <Card>
          {Array.from({ length: rows }, (_, index) => (
            <View key={index} style={styles.row}>
              <Bone width={`${28 + ((index * 7) % 18)}%`} />
              <Bone width="18%" />
            </View>
          ))}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: SPACE.md, padding: SPACE.lg, overflow: 'hidden' },
  row: { flexDirection: 'row', justifyContent: 'space-between', paddingVertical: SPACE.md },
});
