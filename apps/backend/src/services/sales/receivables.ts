import {
  AGING_BUCKETS,
  agingBucket,
  type AgingBucketId,
  type DueAmount,
  isOverLimit,
  type Named,
  percentOf,
  type RECEIVABLES_SORTS,
  type ReceivablesAnswer,
  type ReceivablesParams,
  sumAmounts,
  UNASSIGNED,
} from '@msd/domain';

import type { ScopedReader } from '../../scope/types';
import { groupBy } from '../groupBy';
import { sortedBy, sortedPage, type SortValues } from '../paging';
import { remembered } from '../remembered';

import { creditOf, type ListedAccount, loadAccounts } from './credit';
import { sumByDueDate } from './due';
import { resolveNarrowing } from './narrowing';

interface OpenItem extends DueAmount {
  bucket: AgingBucketId;
  branch: Named;
  customer: ListedAccount | undefined;
}

const loadOpenItems = remembered(['invoices', 'customers', 'branches'], async (source): Promise<OpenItem[]> => {
  const [accounts, branches, items] = await Promise.all([
    loadAccounts(source),
    source.query<Named>('FROM branches'),
    source.query<DueAmount & Record<'customerId' | 'branchId', string | null>>(
      'SELECT customer_id AS "customerId", branch_id AS "branchId", due_date AS "dueDate", open_amount AS "openAmount" FROM invoices',
    ),
  ]);
  const branchesById = new Map<string | null, Named>(branches.map((branch) => [branch.id, branch]));
  return [...groupBy(items, ({ dueDate }) => dueDate)].flatMap(([dueDate, due]) => {
    const bucket = agingBucket(dueDate, source.today);
    return due.map(({ customerId, branchId, openAmount }) => ({
      dueDate,
      openAmount,
      bucket,
      branch: branchesById.get(branchId) ?? UNASSIGNED,
      customer: accounts.get(customerId),
    }));
  });
});

type Row = [Named, OpenItem[]];

const amountOf =
  (counts: (bucket: AgingBucketId) => boolean) =>
  ([, items]: Row): number =>
    sumAmounts(items.map(({ bucket, openAmount }) => (counts(bucket) ? openAmount : 0)));

const [total, overdue] = [amountOf(() => true), amountOf((bucket) => bucket !== 'current')];

const SORTS = {
  name: ([{ name }]) => name,
  total,
  overdue,
  overdueShare: (row) => percentOf(overdue(row), total(row)),
  ...Object.fromEntries(AGING_BUCKETS.map(({ id }) => [id, amountOf((bucket) => bucket === id)])),
} as SortValues<Row, (typeof RECEIVABLES_SORTS)[number]>;

export async function receivables(reader: ScopedReader, params: ReceivablesParams): Promise<ReceivablesAnswer> {
  const { by = 'branch', bucket, overLimit, inBranch } = params;
  await resolveNarrowing(reader, { inBranch });
  const items = (await loadOpenItems(reader)).filter(({ branch }) => inBranch === undefined || branch.id === inBranch);
  const overLimitItems = items.filter(({ customer }) => customer && isOverLimit(customer));
  const kept = [...groupBy(overLimit ? overLimitItems : items, (item): Named => item[by] ?? UNASSIGNED)].filter(
    ([, own]) => !bucket || own.some((item) => item.bucket === bucket),
  );
  const order = sortedBy(params.sort ?? `-${bucket ?? 'total'}`, SORTS);
  const { rows, rowCount } = sortedPage(kept, [order, { read: ([{ id }]) => id }], params);
  const dueOf = (some: OpenItem[]): DueAmount[] => sumByDueDate(some, reader.today);
  const overallDue = dueOf(items);
  return {
    rows: rows.map(([{ id, name }, own]) => {
      const customer = own[0]?.customer;
      return { id, name, due: dueOf(own), ...(by === 'customer' && customer && { credit: creditOf(customer) }) };
    }),
    rowCount,
    total: { due: bucket || overLimit ? dueOf(kept.flatMap(([, own]) => own)) : overallDue },
    overall: { due: overallDue, customersOverLimit: new Set(overLimitItems.map(({ customer }) => customer)).size },
  };
}
