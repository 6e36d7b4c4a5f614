import type { ReactElement } from 'react';

import { isAfterPromise, type JobStatus, type ScheduleJob } from '@msd/domain';
import { StatusChip, type Tone, useFormat } from '@msd/ui';

const STATUS_TONES: Record<JobStatus, Tone> = { Planned: 'neutral', Running: 'info', Done: 'good', Held: 'watch' };

export const JobStatusChip = ({ job: { status } }: { job: ScheduleJob }): ReactElement => (
  <StatusChip
    label={status}
    tone={STATUS_TONES[status]}
    icon={status === 'Held' ? 'pause-circle-outline' : undefined}
  />
);

export function AfterPromiseChip({ job }: { job: ScheduleJob }): ReactElement | null {
  const format = useFormat();
  if (!isAfterPromise(job)) return null;
  return (
    <StatusChip
      tone="bad"
      icon="calendar-alert"
      label={`After the ${format.date(job.orderLine?.promiseDate)} promise`}
    />
  );
}
