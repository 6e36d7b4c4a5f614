import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScheduleJob } from '@msd/domain';
import { Icon, SPACE, Text, useColors, useFormat } from '@msd/ui';

import { AfterPromiseChip, JobStatusChip } from '../../Schedule/components/JobChips';

export function OrderJobs({ jobs }: { jobs: ScheduleJob[] }): ReactElement {
  const format = useFormat();
  const { border } = useColors();
  return (
    <>
      {jobs.map((job, at) => (
        <View key={at} accessible style={[styles.job, { borderColor: border }]}>
          <Icon name="saw-blade" size={18} />
          <View style={styles.what}>
            <Text>{job.workCenter}</Text>
            <Text variant="caption">
              Job {job.jobId} · {job.scheduledDate ? format.weekdayDate(job.scheduledDate) : 'Not scheduled'}
            </Text>
          </View>
          <JobStatusChip job={job} />
          <AfterPromiseChip job={job} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  job: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.sm,
    borderTopWidth: 1,
    paddingTop: SPACE.sm,
  },
  what: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
