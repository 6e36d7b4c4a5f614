import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACE, useMeasuredWidth } from '@msd/ui';

interface TileGridProps {
  /** Gives the ten tiles, for narrow columns or not. */
  tiles: (compact: boolean) => ReactNode[];
  /** Takes two cells after the tiles, which fills the last row at two, three and four across. */
  wideCard: ReactNode;
}

const GAP = SPACE.md;
const FULL_TILE_WIDTH = 220;
/** Rows stretch to fill the screen, up to this. */
const TALLEST_ROW = 240;

/** An upright tablet is filled by six rows of two, and one on its side by four rows of three. */
function columnsAt(width: number, isUpright: boolean): number {
  if (width >= 1400) return 4;
  if (width >= 690 && !isUpright) return 3;
  return width >= 270 ? 2 : 1;
}

export function TileGrid({ tiles, wideCard }: TileGridProps): ReactElement {
  const [width, onLayout] = useMeasuredWidth();
  const window = useWindowDimensions();
  const room = width / window.fontScale;
  const columns = columnsAt(room, window.height > window.width);
  const cells = [...tiles(room / columns < FULL_TILE_WIDTH), wideCard];
  const rows = Array.from({ length: Math.ceil(cells.length / columns) }, (_, row) =>
    cells.slice(row * columns, (row + 1) * columns),
  );
  return (
    <View
      onLayout={onLayout}
      style={[styles.grid, columns > 2 && { maxHeight: rows.length * TALLEST_ROW * window.fontScale }]}
    >
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((cell, index) => (
            <View key={index} style={cell === wideCard ? styles.wideCell : styles.cell}>
              {cell}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, gap: GAP },
  row: { flexGrow: 1, flexDirection: 'row', gap: GAP },
  cell: { flexGrow: 1, flexBasis: 0, minWidth: 0 },
  wideCell: { flexGrow: 2, flexBasis: GAP, minWidth: 0 },
});
