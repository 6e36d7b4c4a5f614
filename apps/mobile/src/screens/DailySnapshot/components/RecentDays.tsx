import type { ReactElement } from 'react';

import type { DailySnapshotAnswer } from '@msd/domain';
import { BarChart, Card, useFormat } from '@msd/ui';

const SERIES = [
  { name: 'Bookings', field: 'bookings', color: 'second' },
  { name: 'Shipments', field: 'shipments', color: 'prior' },
  { name: 'Invoiced', field: 'invoiced', color: 'current' },
] as const;

export function RecentDays({ days }: Pick<DailySnapshotAnswer, 'days'>): ReactElement {
  const format = useFormat();
  const bars = SERIES.map(({ name, field, color }) => ({ name, color, values: days.map((day) => day[field]) }));
  return (
    <Card>
      <BarChart
        title={`Last ${days.length} days`}
        label={`Activity in the last ${days.length} days`}
        points={days.map(({ date }) => ({ label: format.monthDay(date), title: format.weekdayDate(date) }))}
        bars={bars.filter(({ values }) => values.some((value) => value !== null))}
        height={170}
      />
    </Card>
  );
}
