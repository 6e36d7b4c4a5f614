import { type DayFigures, marginPercent } from '@msd/domain';
import type { Formatter } from '@msd/ui';

export interface Measure {
  label: string;
  /** For a table's header. */
  shortLabel: string;
  /** Undefined where the ERP lacks it; null where it does not exist, as a margin without sales. */
  of(day: DayFigures): number | null | undefined;
  /** A flow adds up through the day; a level or a ratio can be compared at any hour. */
  kind: 'flow' | 'level' | 'ratio';
}

export const MEASURES: Measure[] = [
  { label: 'Bookings', shortLabel: 'Bookings', kind: 'flow', of: (day) => day.bookings?.sales },
  { label: 'Shipments', shortLabel: 'Shipments', kind: 'flow', of: (day) => day.shipments?.sales },
  { label: 'Invoiced sales', shortLabel: 'Invoiced', kind: 'flow', of: (day) => day.invoiced.sales },
  {
    label: 'Gross margin',
    shortLabel: 'Margin',
    kind: 'ratio',
    of: ({ invoiced }) => (invoiced.cost === null ? undefined : marginPercent(invoiced)),
  },
  { label: 'Open order value', shortLabel: 'Open orders', kind: 'level', of: (day) => day.openOrderValue ?? undefined },
];

export const exactText = (format: Formatter, { kind, of }: Measure, day: DayFigures): string =>
  kind === 'ratio' ? format.percent(of(day)) : format.money(of(day));
