import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScheduleJob } from '@msd/domain';
import { Card, Icon, SPACE, Text, Toolbar, Touchable, useColors, useFormat } from '@msd/ui';

import { useOpen } from '../../../frame';

import { AfterPromiseChip, JobStatusChip } from './JobChips';

function JobRow({ job, showsBranch }: { job: ScheduleJob; showsBranch: boolean }): ReactElement {
  const format = useFormat();
  const { border } = useColors();
  const open = useOpen();
  const { orderNo, line, orderLine } = job;
  const item = [
    orderLine?.uom && format.quantity(orderLine.qty, orderLine.uom),
    orderLine?.partName ?? orderLine?.partId,
  ];
  const numbers = [
    `Job ${job.jobId}`,
    orderNo && `${orderNo}${line === null ? '' : ` line ${line}`}`,
    showsBranch && job.branchName,
  ];
  const style = [styles.job, { borderColor: border }];
  const content = (
    <>
      <View style={styles.text}>
        <Text variant="strong">{orderLine?.customerName ?? (orderNo ? `Order ${orderNo}` : 'No order')}</Text>
        {item.some(Boolean) && <Text>{item.filter(Boolean).join(' · ')}</Text>}
        <Text variant="caption">{numbers.filter(Boolean).join(' · ')}</Text>
        <Toolbar gap="xs" style={styles.chips}>
          <JobStatusChip job={job} />
          <AfterPromiseChip job={job} />
        </Toolbar>
      </View>
      {orderLine && <Icon name="chevron-right" />}
    </>
  );
  return orderNo && orderLine ? (
    <Touchable role="link" onPress={() => open.order(orderNo)} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}

interface WorkCenterCardProps {
  name: string;
  /** All of its jobs that day, which may be more than `jobs`. */
  count: number;
  jobs: ScheduleJob[];
  showsBranch: boolean;
  more: ReactNode;
}

export function WorkCenterCard({ name, count, jobs, showsBranch, more }: WorkCenterCardProps): ReactElement {
  const format = useFormat();
  return (
    <Card
      title={name}
      aside={<Text variant="caption">{format.count(count, 'job')}</Text>}
      style={styles.card}
      testID="work-center"
    >
      <View style={styles.jobs}>
        {jobs.map((job, at) => (
          <JobRow key={at} job={job} showsBranch={showsBranch} />
        ))}
        {count > jobs.length && more}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0, paddingHorizontal: SPACE.md },
  jobs: { marginHorizontal: -SPACE.md },
  job: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    paddingVertical: 10,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
  },
  text: { flex: 1, gap: 1 },
  chips: { marginTop: SPACE.xs },
});
