import { isAged, type IsoDate, type Lot, type LOT_SORTS, stockAge } from '@msd/domain';
import { type Column, DASH, type Formatter } from '@msd/ui';

export type LotSortKey = (typeof LOT_SORTS)[number];
type LotColumn = Column<Lot, LotSortKey>;

const ALL_COLUMNS_WIDTH = 800;
const DATE_COLUMN_WIDTH = 520;

/** With less room, facts move under their neighbours, so that none scrolls out of sight. */
export function lotColumns(format: Formatter, today: IsoDate, width: number): LotColumn[] {
  const isOld = ({ receivedDate }: Lot): boolean => receivedDate !== null && isAged(receivedDate, today);
  const age = (lot: Lot): string | null =>
    lot.receivedDate && `${isOld(lot) ? 'Aged ' : ''}${format.count(stockAge(lot.receivedDate, today), 'day')}`;
  const text = (title: string, key: LotSortKey): LotColumn => ({
    title,
    sortKey: key,
    grow: 1,
    cell: (lot) => lot[key] ?? DASH,
  });

  const tag = { ...text('Tag', 'tagNo'), strong: true };
  const [heat, branch] = [text('Heat', 'heatNo'), text('Branch', 'branchName')];
  const quantity: LotColumn = {
    title: 'Quantity',
    sortKey: 'qty',
    numeric: true,
    cell: (lot) => format.quantity(lot.qty, lot.uom),
  };
  const received: LotColumn = {
    title: 'Received',
    sortKey: 'receivedDate',
    numeric: true,
    tone: (lot) => (isOld(lot) ? 'watch' : undefined),
    cell: (lot) => format.date(lot.receivedDate),
    caption: age,
  };
  if (width >= ALL_COLUMNS_WIDTH) {
    return [tag, heat, text('Mill', 'mill'), branch, text('Location', 'location'), quantity, received];
  }
  const heatAndMill: LotColumn = { ...heat, caption: (lot) => lot.mill };
  if (width >= DATE_COLUMN_WIDTH)
    return [tag, heatAndMill, { ...branch, caption: (lot) => lot.location }, quantity, received];
  const place = (lot: Lot): string => [lot.branchName, lot.location].filter(Boolean).join(' · ');
  return [
    { ...tag, width: 136, caption: place },
    { ...heatAndMill, width: 110 },
    { ...quantity, width: 106, caption: age },
  ];
}
