import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { currentState, Touchable } from '../components/Touchable';
import { useColors } from '../theme/themes';
import { RADIUS, TOUCH_TARGET } from '../theme/tokens';

import { Cell, FilledCell } from './cells';
import { CHEVRON_WIDTH } from './columnWidths';
import type { Column, TableProps } from './types';
import type { Shape } from './useShape';

function useRowStyle<Row>({ isFramed }: Shape<Row>, backgroundColor: string): ViewStyle[] {
  return [styles.row, { backgroundColor, borderColor: useColors().border }, isFramed ? styles.sides : {}];
}

type HeadProps<Row> = { shape: Shape<Row>; isTop: boolean } & Pick<TableProps<Row>, 'sort' | 'onSort'>;

export function HeadRow<Row>({ shape, isTop, sort, onSort }: HeadProps<Row>): ReactElement {
  const { surface, text } = useColors();
  const style = [useRowStyle(shape, surface), styles.head, isTop && styles.top, shape.isFramed && styles.topCorners];
  return (
    <View role="row" style={style}>
      {shape.columns.map(({ column: { title, numeric, sortKey }, slot }) => {
        const padding = Math.min(slot.paddingLeft, slot.paddingRight);
        const order = sort === `-${sortKey}` ? 'descending' : sortKey && sort === sortKey ? 'ascending' : undefined;
        const isNextDown = order ? order === 'ascending' : numeric;
        const label = (
          <Text variant="caption" numeric={numeric} style={[styles.title, order && { color: text }]}>
            {title}
          </Text>
        );
        return (
          <Cell
            key={title}
            {...{ slot, 'aria-sort': order }}
            role="columnheader"
            background={surface}
            style={styles.headCell}
          >
            {sortKey && onSort ? (
              <Touchable
                onPress={() => onSort(isNextDown ? `-${sortKey}` : sortKey)}
                accessibilityHint={order ? `Sorted ${order}. Reverses the order` : 'Sorts by this column'}
                style={[
                  styles.sorter,
                  numeric && styles.sorterAtEnd,
                  { marginHorizontal: -padding, paddingHorizontal: padding },
                ]}
              >
                {label}
                {order && <Icon name={order === 'ascending' ? 'arrow-up' : 'arrow-down'} size={12} color={text} />}
              </Touchable>
            ) : (
              label
            )}
          </Cell>
        );
      })}
      {shape.hasChevrons && <View role="cell" style={styles.chevron} />}
    </View>
  );
}

interface BodyProps<Row> {
  shape: Shape<Row>;
  row: Row;
  name: string;
  onOpen: ((row: Row) => void) | undefined;
  isSelected: boolean;
  isFirst: boolean;
}

/** One element for all rows, which a recycled row therefore leaves alone. */
const CHEVRON = <Icon name="chevron-right" />;

function DrawnRow<Row>({ shape, row, name, onOpen, isSelected, isFirst }: BodyProps<Row>): ReactElement {
  const colors = useColors();
  const background = isSelected ? colors.tint : colors.surface;
  const style = [useRowStyle(shape, background), !isFirst && styles.top];
  const onPress = onOpen && (() => onOpen(row));
  const cells = (
    <>
      {shape.columns.map(({ column, slot }) => (
        <FilledCell
          key={column.title}
          slot={slot}
          background={background}
          content={column.cell(row)}
          caption={column.caption?.(row)}
          tone={column.tone?.(row)}
        />
      ))}
      {shape.hasChevrons && (
        <View role="cell" style={styles.chevron}>
          {onPress && (
            <Touchable aria-label={`Open ${name}`} onPress={onPress} style={styles.opener}>
              {CHEVRON}
            </Touchable>
          )}
        </View>
      )}
    </>
  );
  // Keyboards and screen readers open a row by its chevron, which leaves the links inside it within their reach.
  return onPress ? (
    <Touchable
      role="row"
      accessible={false}
      tabIndex={-1}
      {...currentState(isSelected)}
      onPress={onPress}
      style={style}
    >
      {cells}
    </Touchable>
  ) : (
    <View role="row" style={style}>
      {cells}
    </View>
  );
}

export const BodyRow = memo(DrawnRow) as typeof DrawnRow;

export const hasTotals = <Row,>(columns: readonly Column<Row>[]): boolean =>
  columns.some(({ total }) => total !== undefined);

/** Tinted at the foot of a screen's table, and under a ledger's rule inside a card. */
export function TotalRow<Row>({ shape, isBottom }: { shape: Shape<Row>; isBottom: boolean }): ReactElement {
  const { tint, surface, outline } = useColors();
  const background = isBottom ? tint : surface;
  const style = [
    useRowStyle(shape, background),
    styles.top,
    isBottom ? styles.bottom : { borderColor: outline },
    shape.isFramed && styles.bottomCorners,
  ];
  return (
    <View role="row" style={style}>
      {shape.columns.map(({ column, slot }, index) => (
        <FilledCell
          key={column.title}
          slot={slot}
          background={background}
          content={column.total ?? (index === 0 ? 'Total' : null)}
          isTotal
        />
      ))}
      {shape.hasChevrons && <View role="cell" style={styles.chevron} />}
    </View>
  );
}

/** Closes a table that has no totals. */
export function BottomEdge<Row>({ shape }: { shape: Shape<Row> }): ReactElement {
  const style = useRowStyle(shape, useColors().surface);
  return <View style={[style, styles.bottom, styles.edge, shape.isFramed && styles.bottomCorners]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: TOUCH_TARGET + 1 },
  head: { minHeight: 32, borderBottomWidth: 1 },
  top: { borderTopWidth: 1 },
  bottom: { borderBottomWidth: 1 },
  edge: { minHeight: RADIUS.card },
  sides: { borderLeftWidth: 1, borderRightWidth: 1 },
  topCorners: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  bottomCorners: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  headCell: { paddingVertical: 0, minHeight: 36 },
  title: { fontWeight: '500', flexShrink: 1 },
  sorter: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 2,
    minHeight: TOUCH_TARGET,
  },
  sorterAtEnd: { justifyContent: 'flex-end' },
  chevron: { width: CHEVRON_WIDTH },
  opener: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
