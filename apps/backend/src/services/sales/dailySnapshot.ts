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

import type { ScopedReader, ScopedSource } from '../../scope/types';
import { remembered } from '../remembered';

import { type SumColumns, sumColumns, toSums, totalOf } from './sums';

const DAYS_SHOWN = 14;
const DOCUMENTS_SHOWN = 5;

type Activity = SumColumns & { date: IsoDate; type: FactType; branch_id: string };

interface Backlog {
  branch_id: string;
  open: number;
  /** Bookings less shipments since the same weekday last week. */
  growth: number;
}

const recentDays = ({ today }: ScopedSource): DateRange => ({ from: addDays(today, 1 - DAYS_SHOWN), to: today });

const loadActivity = remembered(['sales'], (reader) =>
  reader.query<Activity>('SELECT * EXCLUDE (span, lines, last_sale_date, branch_name) FROM activity', undefined, {
    activity: { ranges: [recentDays(reader)], by: ['date', 'type', 'branch'] },
  }),
);

/** Open orders go by account, so the bookings and shipments that lead back from them do too. */
const loadBacklog = (reader: ScopedReader): Promise<Backlog[]> =>
  reader.query(
    `SELECT branch_id, sum(open) AS open, sum(growth) AS growth FROM (
       SELECT coalesce(branches.id, '${UNASSIGNED.id}') AS branch_id, open_value AS open, 0 AS growth
       FROM open_lines LEFT JOIN branches ON branches.id = branch_id
       UNION ALL SELECT branch_id, 0, CASE type WHEN 'booking' THEN sales ELSE -sales END FROM since WHERE type <> 'invoice'
     ) GROUP BY 1`,
    undefined,
    {
      since: {
        basis: 'accounts',
        ranges: [{ from: addDays(sameWeekdayLastWeek(reader.today), 1), to: reader.today }],
        by: ['type', 'branch'],
      },
    },
  );

async function loadLargest(reader: ScopedReader): Promise<(type: FactType) => LargeDocument[]> {
  const rows = await reader.query<SumColumns & Named & { type: FactType; document: string | null }>(
    `FROM (
       SELECT type, document, customer_id AS id, customer_name AS name, ${sumColumns()} FROM written
       WHERE type <> 'shipment' GROUP BY ALL
     ) WHERE sales > 0
     QUALIFY row_number() OVER (PARTITION BY type ORDER BY sales DESC, document, id) <= ${DOCUMENTS_SHOWN}
     ORDER BY sales DESC, document, id`,
    undefined,
    { written: { ranges: [{ from: reader.today, to: reader.today }], by: ['type', 'document', 'customer'] } },
  );
  return (type) =>
    rows
      .filter((row) => row.type === type)
      .map((row) => ({ documentNo: row.document, customer: { id: row.id, name: row.name }, ...toSums(reader, row) }));
}

function dayFigures(reader: ScopedReader, date: IsoDate, activity: Activity[], backlog: Backlog[] = []): DayFigures {
  const sumsOf = (type: FactType): Sums =>
    totalOf(
      reader,
      activity.filter((row) => row.date === date && row.type === type),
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
  const activity = await loadActivity(reader);
  const backlog = await loadBacklog(reader);
  const largest = await loadLargest(reader);
  const lastWeek = sameWeekdayLastWeek(reader.today);
  const compared = activity.filter(({ date }) => date === reader.today || date === lastWeek);
  const figuresOf = (
    keep: (row: { branch_id: string }) => boolean,
  ): Pick<DailySnapshotAnswer, 'current' | 'lastWeek'> => ({
    current: dayFigures(reader, reader.today, compared.filter(keep), backlog.filter(keep)),
    lastWeek: dayFigures(reader, lastWeek, compared.filter(keep), backlog.filter(keep)),
  });
  const hasUnassigned = [...compared, ...backlog].some(({ branch_id }) => branch_id === UNASSIGNED.id);
  return {
    ...figuresOf(() => true),
    branches: [...reader.branches, ...(hasUnassigned ? [UNASSIGNED] : [])].map((branch) => ({
      ...branch,
      ...figuresOf(({ branch_id }) => branch_id === branch.id),
    })),
    days: dailySales(reader, activity),
    largestBookings: largest('booking'),
    largestInvoices: largest('invoice'),
  };
}
