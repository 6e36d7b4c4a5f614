import { type IsoDate, type OrderLine, type ScheduleJob, UNASSIGNED } from '@msd/domain';

import type { ScopedReader } from '../../scope/types';
import { loadCustomerIndex } from '../customerSearch';

import { loadPartNames } from './catalog';
import { branchNameOf } from './orderLines';

export const WORK_CENTER = `coalesce(work_center, '${UNASSIGNED.name}')`;

type JobRow = Omit<ScheduleJob, 'branchName' | 'orderLine'> & {
  branchId: string | null;
  orderLine: (Pick<OrderLine, 'customerId' | 'partId' | 'uom' | 'promiseDate'> & { qty: number | null }) | null;
};

/** The jobs of one day or one order, by date and number. */
export async function loadJobs(
  reader: ScopedReader,
  of: { date: IsoDate } | { orderNo: string },
): Promise<ScheduleJob[]> {
  const [partNameOf, customers] = await Promise.all([loadPartNames(reader), loadCustomerIndex(reader)]);
  const jobs = await reader.query<JobRow>(
    `SELECT job_id AS "jobId", ${WORK_CENTER} AS "workCenter", scheduled_date AS "scheduledDate", status,
       branch_id AS "branchId", order_no AS "orderNo", line, order_line AS "orderLine"
     FROM schedule_jobs WHERE ${'date' in of ? 'scheduled_date = $date::DATE' : 'order_no = $orderNo'}
     ORDER BY scheduled_date NULLS LAST, length(job_id), job_id`,
    of,
  );
  const named = ({
    customerId,
    partId,
    qty,
    uom,
    promiseDate,
  }: NonNullable<JobRow['orderLine']>): ScheduleJob['orderLine'] => ({
    partId,
    qty,
    uom,
    promiseDate,
    customerName: customers.get(customerId)?.name ?? null,
    partName: partNameOf(partId),
  });
  return jobs.map(({ jobId, workCenter, scheduledDate, status, branchId, orderNo, line, orderLine }) => ({
    jobId,
    workCenter,
    scheduledDate,
    status,
    orderNo,
    line,
    branchName: branchNameOf(reader, branchId),
    orderLine: orderLine && named(orderLine),
  }));
}
