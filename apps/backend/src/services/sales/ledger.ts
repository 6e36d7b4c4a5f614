import {
  agingBucket,
  type AgingBucketId,
  type DueAmount,
  type IsoDate,
  isOverLimit,
  type Named,
  sumAmounts,
  UNASSIGNED,
} from '@msd/domain';

import type { ScopedSource } from '../../scope/types';
import { groupBy } from '../groupBy';
import { remembered } from '../remembered';

import { type ListedAccount, loadAccounts } from './credit';
import { sumByDueDate } from './due';

interface OpenItem extends DueAmount {
  bucket: AgingBucketId;
  branch: Named;
  customer: ListedAccount | undefined;
}

async function loadOpenItems(source: ScopedSource): Promise<OpenItem[]> {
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
}

export interface LedgerRow {
  named: Named;
  items: OpenItem[];
  total: number;
}

/** Some open items, in the groupings that Receivables shows. Each is worked out when first asked for. */
class Ledger {
  private readonly groupings: Partial<Record<'branch' | 'customer', LedgerRow[]>> = {};
  private readonly dues = new Map<OpenItem[], DueAmount[]>();
  private overLimitPart?: Ledger;

  constructor(
    readonly items: OpenItem[],
    private readonly today: IsoDate,
  ) {}

  where(keep: (item: OpenItem) => boolean): Ledger {
    return new Ledger(this.items.filter(keep), this.today);
  }

  overLimit(): Ledger {
    return (this.overLimitPart ??= this.where(({ customer }) => !!customer && isOverLimit(customer)));
  }

  rows(by: 'branch' | 'customer'): LedgerRow[] {
    return (this.groupings[by] ??= [...groupBy(this.items, (item): Named => item[by] ?? UNASSIGNED)].map(
      ([named, items]) => ({ named, items, total: sumAmounts(items.map(({ openAmount }) => openAmount)) }),
    ));
  }

  /** Of one of its rows, or of all. */
  due({ items }: Pick<LedgerRow, 'items'> = this): DueAmount[] {
    const due = this.dues.get(items) ?? sumByDueDate(items, this.today);
    this.dues.set(items, due);
    return due;
  }
}

export const loadLedger = remembered(
  ['invoices', 'customers', 'branches'],
  async (source) => new Ledger(await loadOpenItems(source), source.today),
);
