import {
  AGING_BUCKETS,
  type AgingBucketId,
  type CreditStanding,
  DEFAULT_PAGE_SIZE,
  type DueAmount,
  type Invoice,
  type InvoicesAnswer,
  type InvoicesParams,
  type Named,
  type ReceivablesAnswer,
  type ReceivablesParams,
  UNASSIGNED,
} from '@msd/domain';

import type { ScopedReader } from '../../scope/types';
import { orderSql, queryPage } from '../paging';

import { CREDIT_COLUMNS, creditOf, IS_OVER_LIMIT, requireAccount } from './credit';
import { resolveNarrowing } from './narrowing';

const DAYS_LATE = '($today::DATE - due_date)';
/** All items over 90 days late share one date, which keeps answers small and changes no bucket. */
const DUE_DATE = 'greatest(due_date, $today::DATE - 91)';

const BUCKET_TESTS = Object.fromEntries(
  AGING_BUCKETS.map(({ id, lastDay }, index) => {
    const after = AGING_BUCKETS[index - 1]?.lastDay;
    const tests = [
      after !== undefined && `${DAYS_LATE} > ${after}`,
      lastDay < Infinity && `${DAYS_LATE} <= ${lastDay}`,
    ];
    return [id, tests.filter(Boolean).join(' AND ')];
  }),
) as Record<AgingBucketId, string>;

const amountWhere = (test: string): string => `coalesce(sum(open_amount) FILTER (${test}), 0)`;

const SORTS = {
  name: 'lower(name)',
  total: 'sum(open_amount)',
  overdue: amountWhere(`${DAYS_LATE} > 0`),
  overdueShare: `CASE WHEN sum(open_amount) > 0 THEN ${amountWhere(`${DAYS_LATE} > 0`)} / sum(open_amount) END`,
  ...(Object.fromEntries(AGING_BUCKETS.map(({ id }) => [id, amountWhere(BUCKET_TESTS[id])])) as typeof BUCKET_TESTS),
};

const dueSql = (items: string): string =>
  `SELECT ${DUE_DATE} AS "dueDate", sum(open_amount) AS "openAmount" FROM ${items} GROUP BY 1 ORDER BY 1`;

/** One customer's open items by due date, or everyone's. */
export const loadDue = (reader: ScopedReader, customerId?: string): Promise<DueAmount[]> =>
  reader.query(dueSql(`invoices ${customerId === undefined ? '' : 'WHERE customer_id = $customerId'}`), {
    today: reader.today,
    customerId: customerId ?? null,
  });

interface Found {
  rows: (Named & CreditStanding & { due: DueAmount[]; isCustomer: boolean })[] | null;
  rowCount: number;
  totalDue: DueAmount[] | null;
  overallDue: DueAmount[] | null;
  customersOverLimit: number;
}

export async function receivables(reader: ScopedReader, params: ReceivablesParams): Promise<ReceivablesAnswer> {
  const { by = 'branch', bucket, overLimit, inBranch = null, limit = DEFAULT_PAGE_SIZE, offset = 0 } = params;
  await resolveNarrowing(reader, { inBranch: params.inBranch });
  const order = orderSql(params.sort ?? `-${bucket ?? 'total'}`, SORTS);
  const [found] = await reader.query<Found>(
    `WITH standing AS MATERIALIZED (SELECT id, name, ${CREDIT_COLUMNS} FROM customers),
     items AS MATERIALIZED (
       SELECT coalesce(${by === 'branch' ? 'branch' : 'standing'}.id, '${UNASSIGNED.id}') AS id, customer_id, due_date, open_amount,
         coalesce(${by === 'branch' ? 'branch' : 'standing'}.name, '${UNASSIGNED.name}') AS name, ${IS_OVER_LIMIT} AS over_limit
       FROM invoices LEFT JOIN branches branch ON branch.id = branch_id LEFT JOIN standing ON standing.id = customer_id
       ${inBranch === null ? '' : `WHERE coalesce(branch.id, '${UNASSIGNED.id}') = $inBranch`}
     ),
     chosen AS NOT MATERIALIZED (FROM items ${overLimit ? 'WHERE over_limit' : ''}),
     kept AS NOT MATERIALIZED (
       FROM chosen ${bucket ? `WHERE id IN (SELECT id FROM chosen WHERE ${BUCKET_TESTS[bucket]})` : ''}
     ),
     page AS MATERIALIZED (
       SELECT id, name, row_number() OVER (ORDER BY ${order}, id) AS position FROM kept GROUP BY id, name
       ORDER BY position LIMIT $limit::BIGINT OFFSET $offset::BIGINT
     ),
     shown AS (
       SELECT id, list({ dueDate: day, openAmount: amount } ORDER BY day) AS due
       FROM (SELECT id, ${DUE_DATE} AS day, sum(open_amount) AS amount FROM chosen SEMI JOIN page USING (id) GROUP BY 1, 2)
       GROUP BY id
     )
     SELECT
       (SELECT list(row ORDER BY position) FROM (
          SELECT page.*, due, standing.* EXCLUDE (id, name), standing.id IS NOT NULL AS "isCustomer"
          FROM page JOIN shown USING (id) LEFT JOIN standing ON ${by === 'customer'} AND standing.id = page.id
        ) row) AS rows,
       (SELECT count(DISTINCT id) FROM kept) AS "rowCount",
       (SELECT list(due ORDER BY "dueDate") FROM (${dueSql('kept')}) due) AS "totalDue",
       (SELECT list(due ORDER BY "dueDate") FROM (${dueSql('items')}) due) AS "overallDue",
       (SELECT count(DISTINCT customer_id) FROM items WHERE over_limit) AS "customersOverLimit"`,
    { today: reader.today, inBranch, limit, offset },
  );
  return {
    rows: (found?.rows ?? []).map((row) => ({
      id: row.id,
      name: row.name,
      due: row.due,
      ...(row.isCustomer && { credit: creditOf(row) }),
    })),
    rowCount: found?.rowCount ?? 0,
    total: { due: found?.totalDue ?? [] },
    overall: { due: found?.overallDue ?? [], customersOverLimit: found?.customersOverLimit ?? 0 },
  };
}

const INVOICE_SORTS = {
  invoiceNo: '"invoiceNo"',
  invoiceDate: '"invoiceDate"',
  dueDate: '"dueDate"',
  openAmount: '"openAmount"',
};

export async function openInvoices(reader: ScopedReader, params: InvoicesParams): Promise<InvoicesAnswer> {
  const account = await requireAccount(reader, params.customerId);
  const { rows, rowCount } = await queryPage<Invoice>(
    reader,
    {
      sql: `SELECT invoice_no AS "invoiceNo", customer_id AS "customerId", invoice_date AS "invoiceDate",
        due_date AS "dueDate", open_amount AS "openAmount" FROM invoices WHERE customer_id = $id`,
      orderBy: `${orderSql(params.sort ?? 'dueDate', INVOICE_SORTS)}, "invoiceNo", "dueDate", "openAmount"`,
      params: { id: account.id },
    },
    params,
  );
  return {
    rows,
    rowCount,
    customer: { id: account.id, name: account.name, ...creditOf(account) },
    total: { due: await loadDue(reader, account.id) },
  };
}
