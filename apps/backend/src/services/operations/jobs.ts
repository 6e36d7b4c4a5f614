import { type IsoDate, type OrderLine, type ScheduleJob, UNASSIGNED } from '@msd/domain';

import type { ScopedReader } from '../../scope/types';
import { groupBy } from '../groupBy';

import { branchNameOf, loadLinesOf } from './orderLines';

export const WORK_CENTER = `coalesce(work_center, '${UNASSIGNED.name}')`;

/** A job that names no line is for the whole order, and so is due with its earliest line. */
function orderLineOf(line: number | null, lines: OrderLine[] = []): ScheduleJob['orderLine'] {
  const named = lines.find((each) => each.line === line);
  const customerName = (named ?? lines[0])?.customerName;
  if (customerName === undefined) return null;
  const { partId = null, partName = null, qty = null, uom = null } = named ?? {};
  const promised = lines.filter((each) => (line === null ? each.status !== 'Cancelled' : each === named));
  const [promiseDate = null] = promised.flatMap((each) => each.promiseDate ?? []).sort();
  return { customerName, partId, partName, qty, uom, promiseDate };
}

/** The jobs of one day or one order, by date and number. `known` are their orders' lines, if already read. */
export async function loadJobs(
  reader: ScopedReader,
  of: { date: IsoDate } | { orderNo: string },
  known?: OrderLine[],
): Promise<ScheduleJob[]> {
  const jobs = await reader.query<Omit<ScheduleJob, 'branchName' | 'orderLine'> & { branchId: string | null }>(
    `SELECT job_id AS "jobId", ${WORK_CENTER} AS "workCenter", scheduled_date AS "scheduledDate", status,
       branch_id AS "branchId", order_no AS "orderNo", line
     FROM schedule_jobs WHERE ${'date' in of ? 'scheduled_date = $date::DATE' : 'order_no = $orderNo'}
     ORDER BY scheduled_date NULLS LAST, length(job_id), job_id, line`,
    of,
  );
  if (jobs.length === 0) return [];
  const lines = known ?? (await loadLinesOf(reader, [...new Set(jobs.flatMap(({ orderNo }) => orderNo ?? []))]));
  const byOrder = groupBy<OrderLine, string | null>(lines, ({ orderNo }) => orderNo);
  return jobs.map(({ branchId, ...job }) => ({
    ...job,
    branchName: branchNameOf(reader, branchId),
    orderLine: orderLineOf(job.line, byOrder.get(job.orderNo)),
  }));
}
