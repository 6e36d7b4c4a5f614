import type { ReactElement } from 'react';

import type { DailySnapshotAnswer } from '@msd/domain';
import { Columns, Text, uncostedText, useFormat } from '@msd/ui';

import { Screen, useScreenRead } from '../../frame';

import { BranchSplit } from './components/BranchSplit';
import { DayCards } from './components/DayCards';
import { LargestDocuments } from './components/LargestDocuments';
import { RecentDays } from './components/RecentDays';

function Snapshot({ snapshot }: { snapshot: DailySnapshotAnswer }): ReactElement {
  const { current, lastWeek, days, branches, largestBookings, largestInvoices } = snapshot;
  const uncosted = uncostedText(useFormat(), current.invoiced);
  return (
    <>
      <DayCards current={current} lastWeek={lastWeek} />
      {uncosted && <Text variant="caption">{uncosted}</Text>}
      <RecentDays days={days} />
      {branches.length > 1 && <BranchSplit snapshot={snapshot} />}
      <Columns>
        <LargestDocuments kind="bookings" documents={current.bookings && largestBookings} />
        <LargestDocuments kind="invoices" documents={largestInvoices} />
      </Columns>
    </>
  );
}

export function DailySnapshotScreen(): ReactElement {
  const format = useFormat();
  const read = useScreenRead('dailySnapshot', {});
  return (
    <Screen
      title="Daily Snapshot"
      read={read}
      when={({ current, lastWeek }) => `${format.weekdayDate(current.date)} against ${format.monthDay(lastWeek.date)}`}
    >
      {(snapshot) => <Snapshot snapshot={snapshot} />}
    </Screen>
  );
}
