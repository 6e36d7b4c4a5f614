import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { availableQty, type BranchStock, type PartStock } from '@msd/domain';
import {
  type Column,
  DASH,
  type Formatter,
  SPACE,
  Table,
  Text,
  type Tone,
  useColors,
  useContentWidth,
  useFormat,
} from '@msd/ui';

const TABLE_FROM_WIDTH = 720;
/** The same for every part, so that the columns line up down the list. */
const COLUMN = { numeric: true, width: 106 };

function availableTone(stock: BranchStock): Tone {
  const available = availableQty(stock);
  return available > 0 ? 'good' : available < 0 ? 'bad' : 'neutral';
}

const columnsFor = (format: Formatter): Column<BranchStock>[] => [
  { title: 'Branch', width: 130, grow: 2, cell: (row) => row.branchName },
  { title: 'On hand', ...COLUMN, cell: (row) => format.quantity(row.onHand, row.uom) },
  { title: 'Reserved', ...COLUMN, cell: (row) => format.quantity(row.reserved, row.uom) },
  {
    title: 'Available',
    ...COLUMN,
    strong: true,
    tone: availableTone,
    cell: (row) => format.quantity(availableQty(row), row.uom),
  },
  { title: 'On order', ...COLUMN, cell: (row) => (row.onOrder === 0 ? DASH : format.quantity(row.onOrder, row.uom)) },
  { title: 'Weight on hand', ...COLUMN, cell: (row) => format.weight(row.weightLb) },
];

function CompactRow({ stock }: { stock: BranchStock }): ReactElement {
  const format = useFormat();
  const { border } = useColors();
  const { onHand, reserved, onOrder, weightLb, uom } = stock;
  const weight = format.weight(weightLb);
  const facts = [
    `${format.quantity(onHand, uom)} on hand${weightLb && weight !== format.quantity(onHand, uom) ? ` (${weight})` : ''}`,
    reserved !== 0 && `${format.quantity(reserved, uom)} reserved`,
    onOrder !== 0 && `${format.quantity(onOrder, uom)} on order`,
  ].filter((fact) => fact !== false);
  return (
    <View accessible style={[styles.row, { borderColor: border }]}>
      <View style={styles.line}>
        <Text style={styles.branch}>{stock.branchName}</Text>
        <Text variant="strong" numeric tone={availableTone(stock)}>
          {format.quantity(availableQty(stock), uom)} available
        </Text>
      </View>
      <Text variant="caption">{facts.map((fact) => fact.replaceAll(' ', '\u00a0')).join(' · ')}</Text>
    </View>
  );
}

/** For a `Card`: a table where it fits, and otherwise two lines a branch that lead with what is available. */
export function BranchStockRows({ part }: { part: PartStock }): ReactElement {
  const format = useFormat();
  const rowKey = (_: BranchStock, at: number): string => `${at}`;
  if (useContentWidth() >= TABLE_FROM_WIDTH) {
    return (
      <Table plain label={`${part.name} by branch`} columns={columnsFor(format)} rows={part.branches} rowKey={rowKey} />
    );
  }
  return (
    <View>
      {part.branches.map((stock, at) => (
        <CompactRow key={rowKey(stock, at)} stock={stock} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, paddingVertical: SPACE.sm, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  branch: { flexGrow: 1 },
});
