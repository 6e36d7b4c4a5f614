import { type IsoDate, type OrderLine, type ScheduleJob, UNASSIGNED } from '@msd/domain';

import type { ScopedReader } from '../../scope/types';
import { loadCustomerIndex } from '../customerSearch';

import { loadPartNames } from './catalog';
import { branchNameOf } from './orderLines';

export const WORK_CENTER = `coalesce(work_center, '${UNASSIGNED.name}')`;

type JobRow = Omit<ScheduleJob, 'branchName' | 'orderLine'> &
  Pick<OrderLine, 'customerId' | 'partId' | 'uom' | 'promiseDate'> & {
    branchId: string | null;
    qty: number | null;
    hasOrder: boolean;
  };

const ofNamedLine = (column: string): string => `min(ordered.${column}) FILTER (ordered.line = job.line)`;

/** The jobs of one day or one order, by date and number. One that names no line is due with its order's earliest. */
export async function loadJobs(
  reader: ScopedReader,
  of: { date: IsoDate } | { orderNo: string },
): Promise<ScheduleJob[]> {
  const [partNameOf, customers] = await Promise.all([loadPartNames(reader), loadCustomerIndex(reader)]);
  const jobs = await reader.query<JobRow>(
    `SELECT job_id AS "jobId", ${WORK_CENTER} AS "workCenter", scheduled_date AS "scheduledDate", job.status,
       job.branch_id AS "branchId", job.order_no AS "orderNo", job.line, count(ordered.line) > 0 AS "hasOrder",
       coalesce(${ofNamedLine('customer_id')}, arg_min(customer_id, ordered.line)) AS "customerId",
       ${ofNamedLine('part_id')} AS "partId", ${ofNamedLine('qty')} AS qty, ${ofNamedLine('uom')} AS uom,
       min(promise_date) FILTER (coalesce(ordered.line = job.line, ordered.status <> 'Cancelled')) AS "promiseDate"
     FROM schedule_jobs job LEFT JOIN user_order_lines ordered
       ON ordered.order_no = ${'date' in of ? 'job.order_no' : '$orderNo'}
     WHERE ${'date' in of ? 'scheduled_date = $date::DATE' : 'job.order_no = $orderNo'}
     GROUP BY 1, 2, 3, 4, 5, 6, 7 ORDER BY 3 NULLS LAST, length(job_id), 1, 7`,
    of,
  );
  return jobs.map(({ branchId, hasOrder, customerId, partId, qty, uom, promiseDate, ...job }) => {
    const customerName = customers.get(customerId)?.name ?? null;
    const orderLine = { customerName, partId, partName: partNameOf(partId), qty, uom, promiseDate };
    return { ...job, branchName: branchNameOf(reader, branchId), orderLine: hasOrder ? orderLine : null };
  });
}
