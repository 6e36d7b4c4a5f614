import {
  addDays,
  type DailySnapshotAnswer,
  type DateRange,
  type DayFigures,
  type FactType,
  type HomeAnswer,
  type IsoDate,
  type LargeDocument,
  type Named,
  sameWeekdayLastWeek,
  splitRange,
  subtractAmounts,
  sumAmounts,
  type Sums,
  UNASSIGNED,
} from '@msd/domain';

import type { SalesRow, ScopedReader, ScopedSource } from '../../scope/types';
import { branchOf } from '../branchOf';
import { groupBy } from '../groupBy';
import { BY_ID, byField, sortedPage } from '../paging';
import { remembered } from '../remembered';

import { compareSpans, MOST_SALES, totalOf } from './sums';

const DAYS_SHOWN = 14;
const DOCUMENTS_SHOWN = 5;

type Activity = SalesRow<'day' | 'type' | 'branch'>;

interface Backlog {
  branch: Named;
  open: number;
  /** Bookings less shipments since the same weekday last week. */
  growth: number;
}

const recentDays = ({ today }: ScopedSource): DateRange => ({ from: addDays(today, 1 - DAYS_SHOWN), to: today });

const loadActivity = remembered(['sales'], (source) =>
  source.sales({ ranges: [recentDays(source)], by: ['day', 'type', 'branch'] }),
);

/** Open orders go by account, so the bookings and shipments that lead back from them do too. */
async function loadBacklog(reader: ScopedReader): Promise<Backlog[]> {
  const week = { from: addDays(sameWeekdayLastWeek(reader.today), 1), to: reader.today };
  const [lines, since] = await Promise.all([
    reader.query<{ id: string | null; open: number }>(
      'SELECT branch_id AS id, sum(open_value) AS open FROM open_lines GROUP BY 1',
    ),
    reader.sales({ basis: 'accounts', ranges: [week], by: ['type', 'branch'] }),
  ]);
  return [
    ...lines.map(({ id, open }) => ({ branch: branchOf(reader, id), open, growth: 0 })),
    ...since
      .filter(({ type }) => type !== 'invoice')
      .map(({ branch, type, sums }) => ({ branch, open: 0, growth: type === 'booking' ? sums.sales : -sums.sales })),
  ];
}

async function loadLargest(reader: ScopedReader): Promise<(type: FactType) => LargeDocument[]> {
  const written = await reader.sales({
    ranges: [{ from: reader.today, to: reader.today }],
    by: ['type', 'document', 'customer'],
  });
  return (type) => {
    const byDocument = groupBy(
      written.filter((row) => row.type === type),
      ({ document }) => document,
    );
    const documents = [...byDocument].flatMap(([documentNo, rows]) =>
      compareSpans(reader, rows, ({ customer }) => customer).map((row) => ({ documentNo, ...row })),
    );
    const sold = documents.filter(({ sums }) => sums.sales > 0);
    const { rows } = sortedPage(sold, [MOST_SALES, byField('documentNo'), BY_ID], { limit: DOCUMENTS_SHOWN });
    return rows.map(({ documentNo, named, sums }) => ({ documentNo, customer: named, ...sums }));
  };
}

function dayFigures(reader: ScopedReader, date: IsoDate, activity: Activity[], backlog: Backlog[] = []): DayFigures {
  const sumsOf = (type: FactType): Sums =>
    totalOf(
      reader,
      activity.filter((row) => row.day === date && row.type === type),
    );
  const isToday = date === reader.today;
  const isKnown = reader.has('order_lines') && (isToday || (reader.has('bookings') && reader.has('shipments')));
  const openValues = backlog.map(({ open, growth }) => (isToday ? open : subtractAmounts(open, growth)));
  return {
    date,
    bookings: reader.has('bookings') ? sumsOf('booking') : null,
    shipments: reader.has('shipments') ? sumsOf('shipment') : null,
    invoiced: sumsOf('invoice'),
    openOrderValue: isKnown ? sumAmounts(openValues) : null,
  };
}

const dailySales = (reader: ScopedReader, activity: Activity[]): DailySnapshotAnswer['days'] =>
  splitRange(recentDays(reader), 'day').map(({ from: date }) => {
    const { bookings, shipments, invoiced } = dayFigures(reader, date, activity);
    return { date, bookings: bookings?.sales ?? null, shipments: shipments?.sales ?? null, invoiced: invoiced.sales };
  });

export async function snapshotHeadline(reader: ScopedReader): Promise<HomeAnswer['snapshot']> {
  const measure = reader.has('bookings') ? 'bookings' : 'invoiced';
  const days = dailySales(reader, await loadActivity(reader));
  const on = (date: IsoDate): number => days.find((day) => day.date === date)?.[measure] ?? 0;
  return {
    measure,
    today: on(reader.today),
    lastWeek: on(sameWeekdayLastWeek(reader.today)),
    days: days.map(({ date }) => on(date)),
  };
}

export async function dailySnapshot(reader: ScopedReader): Promise<DailySnapshotAnswer> {
  const [activity, backlog, largest] = await Promise.all([
    loadActivity(reader),
    loadBacklog(reader),
    loadLargest(reader),
  ]);
  const lastWeek = sameWeekdayLastWeek(reader.today);
  const compared = activity.filter(({ day }) => day === reader.today || day === lastWeek);
  const figuresOf = (keep: (row: { branch: Named }) => boolean): Pick<DailySnapshotAnswer, 'current' | 'lastWeek'> => ({
    current: dayFigures(reader, reader.today, compared.filter(keep), backlog.filter(keep)),
    lastWeek: dayFigures(reader, lastWeek, compared.filter(keep), backlog.filter(keep)),
  });
  const hasUnassigned = [...compared, ...backlog].some(({ branch }) => branch.id === UNASSIGNED.id);
  return {
    ...figuresOf(() => true),
    branches: [...reader.branches, ...(hasUnassigned ? [UNASSIGNED] : [])].map((branch) => ({
      ...branch,
      ...figuresOf((row) => row.branch.id === branch.id),
    })),
    days: dailySales(reader, activity),
    largestBookings: largest('booking'),
    largestInvoices: largest('invoice'),
  };
}
