import { type ReactElement, type ReactNode, useMemo } from 'react';
import { Platform, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { currentState, Touchable } from '../components/Touchable';
import { useColors } from '../theme/themes';
import { RADIUS, type Tone, TOUCH_TARGET } from '../theme/tokens';

import { CELL_PADDING, CHEVRON_WIDTH, EDGE_PADDING } from './columnWidths';
import { Held } from './sideways';
import type { Column, TableProps } from './types';

/** What all rows of a table share. */
export interface Shape<Row> {
  columns: readonly Column<Row>[];
  widths: number[];
  scrolls: boolean;
  hasChevrons: boolean;
  /** The table is a card of its own, so the rows draw its sides and corners. */
  isFramed: boolean;
}

interface CellProps<Row> extends ViewProps {
  shape: Shape<Row>;
  index: number;
  background: string;
}

function Cell<Row>({ shape, index, background, style, ...props }: CellProps<Row>): ReactElement {
  const { border } = useColors();
  const { columns, widths, scrolls, hasChevrons } = shape;
  const box: ViewStyle = {
    flexBasis: widths[index],
    flexGrow: columns[index]?.grow ?? (index === 0 ? 3 : 1),
    flexShrink: scrolls ? 0 : 1,
    alignItems: columns[index]?.numeric ? 'flex-end' : 'stretch',
    paddingLeft: index === 0 ? EDGE_PADDING : CELL_PADDING,
    paddingRight: index === columns.length - 1 && !hasChevrons ? EDGE_PADDING : CELL_PADDING,
  };
  if (index > 0 || !scrolls) return <View role="cell" {...props} style={[styles.cell, box, style]} />;
  const edge = { backgroundColor: background, borderRightWidth: 1, borderColor: border };
  return <Held role="cell" {...props} style={[styles.cell, box, edge, style]} />;
}

interface ContentProps<Row> {
  column: Column<Row>;
  content: ReactNode;
  tone?: Tone;
  isTotal?: boolean;
}

function Content<Row>({ column, content, tone, isTotal }: ContentProps<Row>): ReactNode {
  if (typeof content !== 'string' && typeof content !== 'number') return content;
  return (
    <Text
      variant={column.strong || isTotal ? 'strong' : 'body'}
      tone={tone}
      numeric={column.numeric}
      numberOfLines={column.numeric ? undefined : 3}
      // A phone's screen reader knows no tables, so each figure says what it is.
      aria-label={Platform.OS !== 'web' && column.numeric ? `${column.title} ${content}` : undefined}
    >
      {content}
    </Text>
  );
}

function useRowStyle<Row>({ isFramed }: Shape<Row>, backgroundColor: string): ViewStyle[] {
  return [styles.row, { backgroundColor, borderColor: useColors().border }, isFramed ? styles.sides : {}];
}

type HeadProps<Row> = { shape: Shape<Row>; isTop: boolean } & Pick<TableProps<Row>, 'sort' | 'onSort'>;

export function HeadRow<Row>({ shape, isTop, sort, onSort }: HeadProps<Row>): ReactElement {
  const { surface, text } = useColors();
  const style = [useRowStyle(shape, surface), styles.head, isTop && styles.top, shape.isFramed && styles.topCorners];
  return (
    <View role="row" style={style}>
      {shape.columns.map(({ title, numeric, sortKey }, index) => {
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
            {...{ shape, index, 'aria-sort': order }}
            role="columnheader"
            background={surface}
            style={styles.headCell}
          >
            {sortKey && onSort ? (
              <Touchable
                onPress={() => onSort(isNextDown ? `-${sortKey}` : sortKey)}
                accessibilityHint={order ? `Sorted ${order}. Reverses the order` : 'Sorts by this column'}
                style={[styles.sorter, numeric && styles.sorterAtEnd]}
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
  onPress: (() => void) | undefined;
  isSelected: boolean;
  isFirst: boolean;
}

export function BodyRow<Row>({ shape, row, name, onPress, isSelected, isFirst }: BodyProps<Row>): ReactElement {
  const colors = useColors();
  const background = isSelected ? colors.tint : colors.surface;
  const style = [useRowStyle(shape, background), !isFirst && styles.top];
  // A refresh that changes nothing redraws no cell, as long as the screen keeps its columns.
  const figures = useMemo(
    () =>
      shape.columns.map((column, index) => {
        const caption = column.caption?.(row);
        return (
          <Cell key={column.title} shape={shape} index={index} background={background}>
            <Content column={column} content={column.cell(row)} tone={column.tone?.(row)} />
            {caption ? (
              <Text variant="caption" numeric={column.numeric} numberOfLines={2}>
                {caption}
              </Text>
            ) : null}
          </Cell>
        );
      }),
    [shape, row, background],
  );
  const cells = (
    <>
      {figures}
      {shape.hasChevrons && (
        <View role="cell" style={styles.chevron}>
          {onPress && (
            <Touchable aria-label={`Open ${name}`} onPress={onPress} style={styles.opener}>
              <Icon name="chevron-right" />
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
      {shape.columns.map((column, index) => (
        <Cell key={column.title} shape={shape} index={index} background={background}>
          <Content column={column} content={column.total ?? (index === 0 ? 'Total' : null)} isTotal />
        </Cell>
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
  cell: { justifyContent: 'center', minWidth: 0, paddingVertical: 5 },
  headCell: { paddingVertical: 0, minHeight: 36 },
  title: { fontWeight: '500', flexShrink: 1 },
  sorter: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 2,
    minHeight: TOUCH_TARGET,
    marginHorizontal: -CELL_PADDING,
    paddingHorizontal: CELL_PADDING,
  },
  sorterAtEnd: { justifyContent: 'flex-end' },
  chevron: { width: CHEVRON_WIDTH },
  opener: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
