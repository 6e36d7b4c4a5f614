import { type AGED_SORTS, type AgedPart, type ReadAnswer, stockAge } from '@msd/domain';
import type { Column, Formatter } from '@msd/ui';

type AgedColumn = Column<AgedPart, (typeof AGED_SORTS)[number]>;

export function agedColumns(format: Formatter, { today, total }: ReadAnswer<'inventory'>): AgedColumn[] {
  const weight: AgedColumn = {
    title: 'Weight',
    sortKey: 'weightLb',
    numeric: true,
    cell: (row) => format.weight(row.weightLb),
  };
  return [
    {
      title: 'Part',
      sortKey: 'partId',
      width: 260,
      cell: (row) => row.name,
      caption: (row) => (row.partId === row.name ? null : row.partId),
    },
    { title: 'Aged value', sortKey: 'value', numeric: true, strong: true, cell: (row) => format.moneyWhole(row.value) },
    { title: 'Quantity', numeric: true, cell: (row) => format.quantity(row.qty, row.uom) },
    ...(total.weightLb === null ? [] : [weight]),
    {
      title: 'Oldest received',
      sortKey: 'oldestDate',
      numeric: true,
      cell: (row) => format.date(row.oldestDate),
      caption: (row) => format.count(stockAge(row.oldestDate, today), 'day'),
    },
    { title: 'Branch', sortKey: 'branchName', cell: (row) => row.branchName },
  ];
}
