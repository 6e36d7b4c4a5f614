import type { ReactElement } from 'react';

import type { ScheduleAnswer } from '@msd/domain';
import { Button, Card, EmptyState, Text, useFormat } from '@msd/ui';

import { useViewParams } from '../../../frame';

import { Lanes } from './Lanes';
import { WorkCenterCard } from './WorkCenterCard';

export function Board({ answer, loadMore }: { answer: ScheduleAnswer; loadMore: () => void }): ReactElement {
  const { rows, rowCount, total, date, workCenters } = answer;
  const [{ workCenter }, setView] = useViewParams();
  const format = useFormat();
  if (rowCount === 0) {
    return (
      <Card>
        {total.jobs > 0 ? (
          <EmptyState
            message="No job on this day meets the filters."
            action={{ label: 'Clear filters', onPress: () => setView({ workCenter: undefined, status: undefined }) }}
          />
        ) : (
          <EmptyState
            icon="calendar-blank-outline"
            message={`Nothing is scheduled for ${format.weekdayDate(date)}. Choose another day above.`}
          />
        )}
      </Card>
    );
  }

  const showsBranch = new Set(rows.map(({ branchName }) => branchName)).size > 1;
  const summary = [
    `${format.count(total.jobs, 'job')} on ${format.weekdayDate(date)}`,
    total.held > 0 && `${format.number(total.held)} held`,
    total.afterPromise > 0 && `${format.number(total.afterPromise)} after the promise date`,
  ];
  const cards = workCenters
    .filter(({ count }) => count > 0)
    .map(({ value, count }) => {
      const jobs = rows.filter((job) => job.workCenter === value);
      const more = (
        <Button
          kind="plain"
          label={`Show all ${format.number(count)}`}
          onPress={() => setView({ workCenter: value })}
        />
      );
      return {
        rows: jobs.length,
        card: (
          <WorkCenterCard key={value} name={value} count={count} jobs={jobs} showsBranch={showsBranch} more={more} />
        ),
      };
    });
  return (
    <>
      <Text variant="caption" role="status">
        {summary.filter(Boolean).join(' · ')}
      </Text>
      {workCenter ? (
        <WorkCenterCard
          name={workCenter}
          count={rowCount}
          jobs={rows}
          showsBranch={showsBranch}
          more={<Button kind="plain" label="Show more" onPress={loadMore} />}
        />
      ) : (
        <Lanes cards={cards} />
      )}
    </>
  );
}
