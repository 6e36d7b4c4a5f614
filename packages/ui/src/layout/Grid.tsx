import { Children, createContext, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACE } from '../theme/tokens';

import { useMeasuredWidth } from './width';

/** Tells a card to grow to the height of its neighbours. */
export const InCell = createContext(false);

const GAP = SPACE.md;
const keyOf = (child: ReactNode, index: number): string | number => (isValidElement(child) && child.key) || index;

/** As many columns as fit, then as few as give the same number of rows, so that four cards never lie three and one. */
export function columnsFor(width: number, minItemWidth: number, count: number): number {
  const fitting = Math.max(1, Math.floor((width + GAP) / (minItemWidth + GAP)));
  return Math.max(1, Math.ceil(count / Math.ceil(count / fitting)) || 1);
}

interface GridProps {
  /** Unless given, it suits figure cards: four across on a tablet, and two on even a small phone. */
  minItemWidth?: number;
  children: ReactNode;
}

/** Equal cards in as many columns as fit. Those of a short last row share its width. */
export function Grid({ minItemWidth, children }: GridProps): ReactElement {
  const [width, onLayout] = useMeasuredWidth();
  const { fontScale } = useWindowDimensions();
  const items = Children.toArray(children);
  const columns = columnsFor(width, (minItemWidth ?? (width < 400 ? 136 : 160)) * fontScale, items.length);
  // Just too wide for one more to fit in the row. Growing takes up the rest.
  const flexBasis = `${100 / (columns + 1) + 0.1}%` as const;
  return (
    <View onLayout={onLayout} style={styles.grid}>
      {items.map((item, index) => (
        <View key={keyOf(item, index)} style={[styles.cell, { flexBasis }]}>
          <InCell value>{item}</InCell>
        </View>
      ))}
    </View>
  );
}

interface ColumnsProps {
  /** Each child's share of the width, such as `[3, 2]`. Equal unless given. */
  weights?: number[];
  /** Below this width the children stack. 720 unless given. */
  stackBelow?: number;
  children: ReactNode;
}

/** Cards side by side, of equal height, that stack when narrow. */
export function Columns({ weights, stackBelow = 720, children }: ColumnsProps): ReactElement {
  const [width, onLayout] = useMeasuredWidth();
  const isStacked = width < stackBelow * useWindowDimensions().fontScale;
  return (
    <View onLayout={onLayout} style={[styles.columns, !isStacked && styles.across]}>
      {Children.toArray(children).map((child, index) => (
        <View key={keyOf(child, index)} style={!isStacked && { flex: weights?.[index] ?? 1, minWidth: 0 }}>
          <InCell value={!isStacked}>{child}</InCell>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  cell: { flexGrow: 1, minWidth: 0 },
  columns: { gap: GAP },
  across: { flexDirection: 'row' },
});
