import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../components/Text';
import { useColors } from '../theme/themes';
import { RADIUS, SPACE } from '../theme/tokens';

export interface DrawnSeries {
  name: string;
  color: string;
  mark: 'bar' | 'line' | 'dashes';
  values: readonly (number | null)[];
  format: (value: number | null) => string;
}

function Mark({ series: { color, mark } }: { series: DrawnSeries }): ReactElement {
  return (
    <View style={styles.mark}>
      <View style={[styles[mark], { backgroundColor: color }]} />
      {mark === 'dashes' && <View style={[styles.dashes, { backgroundColor: color }]} />}
    </View>
  );
}

export function Legend({ series }: { series: DrawnSeries[] }): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {series.map((each) => (
        <View key={each.name} style={styles.entry}>
          <Mark series={each} />
          <Text variant="caption" style={styles.name}>
            {each.name}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface ReadoutProps {
  title: string;
  series: DrawnSeries[];
  index: number;
  /** It lies on the side away from the point, so as not to cover it. */
  side: { left: number } | { right: number };
}

export function Readout({ title, series, index, side }: ReadoutProps): ReactElement {
  const { surface, outline } = useColors();
  return (
    <View style={[styles.readout, side, { backgroundColor: surface, borderColor: outline }]}>
      <Text variant="label">{title}</Text>
      {series.map((each) => (
        <View key={each.name} style={styles.entry}>
          <Mark series={each} />
          <Text variant="caption" numberOfLines={1} style={styles.name}>
            {each.name}
          </Text>
          <Text variant="label" numeric style={styles.value}>
            {each.format(each.values[index] ?? null)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: SPACE.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%' },
  name: { flexShrink: 1 },
  value: { marginLeft: 'auto', paddingLeft: SPACE.sm },
  mark: { flexDirection: 'row', justifyContent: 'center', gap: 2, width: 10 },
  bar: { width: 8, height: 8, borderRadius: 2 },
  line: { width: 10, height: 2 },
  dashes: { width: 4, height: 2 },
  readout: {
    position: 'absolute',
    top: 0,
    maxWidth: '80%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    pointerEvents: 'none',
  },
});
