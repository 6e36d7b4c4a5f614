/**
 * Each job beside its order line, so that no request has to search all order lines for them. A job that names no
 * line of its order stands for the first, and is due with the earliest line of the same branch and customer.
 */
const JOBS = `
WITH named AS MATERIALIZED (
  SELECT job_id, work_center, scheduled_date, job.status, job.branch_id, order_no, line, ordered.status IS NOT NULL AS found,
    ordered.branch_id AS order_branch_id, customer_id, part_id, qty, uom, promise_date
  FROM erp.schedule_jobs job LEFT JOIN erp.order_lines ordered USING (order_no, line)
), firsts AS (
  SELECT order_no, branch_id, customer_id, min(promise_date) FILTER (status <> 'Cancelled') AS promise_date
  FROM erp.order_lines WHERE order_no IN (SELECT order_no FROM named WHERE NOT found) GROUP BY 1, 2, 3
  QUALIFY row_number() OVER (PARTITION BY order_no ORDER BY min(line)) = 1
)
SELECT named.* REPLACE (
  found OR firsts.order_no IS NOT NULL AS found,
  if(found, order_branch_id, firsts.branch_id) AS order_branch_id,
  if(found, named.customer_id, firsts.customer_id) AS customer_id,
  if(line IS NULL, firsts.promise_date, named.promise_date) AS promise_date
) FROM named LEFT JOIN firsts USING (order_no)`;

export const JOBS_TABLE = `CREATE TABLE erp.jobs AS ${JOBS};`;

/** Writes only the rows that differ: a sync changes few of them. */
export const REFRESH_JOBS = `
CREATE OR REPLACE TEMP TABLE changed_jobs AS
SELECT due.* FROM (${JOBS}) due LEFT JOIN erp.jobs held ON held.job_id = due.job_id WHERE due IS DISTINCT FROM held;
DELETE FROM erp.jobs WHERE job_id IN (SELECT job_id FROM changed_jobs) OR job_id NOT IN (SELECT job_id FROM erp.schedule_jobs);
INSERT INTO erp.jobs FROM changed_jobs ORDER BY scheduled_date;
DROP TABLE changed_jobs`;
