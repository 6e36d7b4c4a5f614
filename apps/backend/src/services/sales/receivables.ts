import {
  AGING_BUCKETS,
  type AgingBucketId,
  percentOf,
  type RECEIVABLES_SORTS,
  type ReceivablesAnswer,
  type ReceivablesParams,
  sumAmounts,
} from '@msd/domain';

import type { ScopedReader } from '../../scope/types';
import { BY_ID, sortedBy, sortedPage, type SortValues } from '../paging';

import { creditOf } from './credit';
import { sumByDueDate } from './due';
import { type LedgerRow, loadLedger } from './ledger';
import { resolveNarrowing } from './narrowing';

const amountOf =
  (counts: (bucket: AgingBucketId) => boolean) =>
  ({ items }: LedgerRow): number =>
    sumAmounts(items.map(({ bucket, openAmount }) => (counts(bucket) ? openAmount : 0)));

const overdue = amountOf((bucket) => bucket !== 'current');

const SORTS = {
  name: ({ named }) => named.name,
  total: ({ total }) => total,
  overdue,
  overdueShare: (row) => percentOf(overdue(row), row.total),
  ...Object.fromEntries(AGING_BUCKETS.map(({ id }) => [id, amountOf((bucket) => bucket === id)])),
} as SortValues<LedgerRow, (typeof RECEIVABLES_SORTS)[number]>;

export async function receivables(reader: ScopedReader, params: ReceivablesParams): Promise<ReceivablesAnswer> {
  const { by = 'branch', bucket, inBranch, sort = `-${bucket ?? 'total'}` } = params;
  await resolveNarrowing(reader, { inBranch });
  const whole = await loadLedger(reader);
  const overall = inBranch === undefined ? whole : whole.where(({ branch }) => branch.id === inBranch);
  const chosen = params.overLimit ? overall.overLimit() : overall;
  const kept = chosen.rows(by).filter(({ items }) => !bucket || items.some((item) => item.bucket === bucket));
  const { rows, rowCount } = sortedPage(kept, [sortedBy(sort, SORTS), BY_ID], params);
  return {
    rows: rows.map((row) => {
      const customer = by === 'customer' && row.items[0]?.customer;
      return {
        id: row.named.id,
        name: row.named.name,
        due: chosen.due(row),
        ...(customer && { credit: creditOf(customer) }),
      };
    }),
    rowCount,
    total: {
      due: bucket
        ? sumByDueDate(
            kept.flatMap(({ items }) => items),
            reader.today,
          )
        : chosen.due(),
    },
    overall: { due: overall.due(), customersOverLimit: overall.overLimit().rows('customer').length },
  };
}
