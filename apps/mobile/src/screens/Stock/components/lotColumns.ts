import { isAged, type IsoDate, type Lot, type LOT_SORTS, stockAge } from '@msd/domain';
import { type Column, DASH, type Formatter } from '@msd/ui';

export type LotSortKey = (typeof LOT_SORTS)[number];

/** Narrow, the mill goes under its heat and the location under its branch, so that nothing scrolls out of sight. */
export function lotColumns(format: Formatter, today: IsoDate, isNarrow: boolean): Column<Lot, LotSortKey>[] {
  const isOld = ({ receivedDate }: Lot): boolean => receivedDate !== null && isAged(receivedDate, today);
  const text = (title: string, key: LotSortKey & keyof Lot, under?: keyof Lot): Column<Lot, LotSortKey> => ({
    title,
    sortKey: key,
    grow: 1,
    cell: (lot) => lot[key] ?? DASH,
    caption: (lot) => (isNarrow && under ? lot[under]?.toString() : null),
  });
  const [tag, heat, branch] = [
    text('Tag', 'tagNo'),
    text('Heat', 'heatNo', 'mill'),
    text('Branch', 'branchName', 'location'),
  ];
  return [
    { ...tag, strong: true },
    ...(isNarrow ? [heat, branch] : [heat, text('Mill', 'mill'), branch, text('Location', 'location')]),
    { title: 'Quantity', sortKey: 'qty', numeric: true, cell: (lot) => format.quantity(lot.qty, lot.uom) },
    {
      title: 'Received',
      sortKey: 'receivedDate',
      numeric: true,
      tone: (lot) => (isOld(lot) ? 'watch' : undefined),
      cell: (lot) => format.date(lot.receivedDate),
      caption: (lot) =>
        lot.receivedDate && `${isOld(lot) ? 'Aged · ' : ''}${format.count(stockAge(lot.receivedDate, today), 'day')}`,
    },
  ];
}
