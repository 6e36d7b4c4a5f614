import { HOUSE_ACCOUNTS, type Named, OTHER_ACCOUNTS, UNASSIGNED } from '@msd/domain';

import type { Derivation, Snapshot } from '../replica/types';

import type { Bounds } from './bounds';
import { type Kept, unlessSame } from './unlessSame';

interface Account {
  named: Named;
  key: number;
  holderId: string | null;
}

type NamedById = Map<unknown, Named>;

function namesIn(table: 'branches' | 'salespeople'): Derivation<NamedById> {
  return {
    entities: [table],
    build: async (snapshot) =>
      new Map((await snapshot.query<Named>(`SELECT id, name FROM erp.${table}`)).map((one) => [one.id, one])),
  };
}

const [BRANCHES, SALESPEOPLE] = [namesIn('branches'), namesIn('salespeople')];

const TRADING_ACCOUNTS = 'SELECT id, name, key, salesperson_id AS "holderId" FROM erp.accounts WHERE key IS NOT NULL';

const ACCOUNTS: Derivation<Kept<{ byKey: Account[]; byId: Map<string, Account> }>> = {
  entities: ['customers', 'sales_facts'],
  build: unlessSame(TRADING_ACCOUNTS, async (source) => {
    const rows = await source.query<Named & Omit<Account, 'named'>>(`${TRADING_ACCOUNTS} ORDER BY key`);
    const accounts = rows.map(({ id, name, key, holderId }) => ({ named: { id, name }, key, holderId }));
    const byKey: Account[] = [];
    for (const account of accounts) byKey[account.key] = account;
    return { byKey, byId: new Map(accounts.map((one) => [one.named.id, one])) };
  }),
};

/** Turns the keys of sales into what one user may know of them. It is far cheaper than a join in each statement. */
export interface SalesNames {
  branch(id: unknown): Named;
  salesperson(id: unknown): Named;
  productGroup(name: unknown): Named;
  customer(key: unknown): Named;
  holderId(key: unknown): string | null;
  /** Undefined for a customer who has no sales or is someone else's. */
  customerKey(id: string): number | undefined;
}

export async function namesWithin(snapshot: Snapshot, { salesperson }: Bounds): Promise<SalesNames> {
  const [branches, salespeople, { value: accounts }] = await Promise.all([
    snapshot.derive(BRANCHES),
    snapshot.derive(SALESPEOPLE),
    snapshot.derive(ACCOUNTS),
  ]);
  const visible = (account: Account | undefined): Account | undefined =>
    !salesperson || (salesperson.id !== null && account?.holderId === salesperson.id) ? account : undefined;
  return {
    branch: (id) => branches.get(id) ?? UNASSIGNED,
    salesperson: (id) => salespeople.get(id) ?? HOUSE_ACCOUNTS,
    productGroup: (name) => (typeof name === 'string' ? { id: name, name } : UNASSIGNED),
    customer(key) {
      const account = accounts.byKey[key as number];
      return account ? (visible(account)?.named ?? OTHER_ACCOUNTS) : UNASSIGNED;
    },
    holderId: (key) => visible(accounts.byKey[key as number])?.holderId ?? null,
    customerKey: (id) => visible(accounts.byId.get(id))?.key,
  };
}
