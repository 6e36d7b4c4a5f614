import type { CreditStanding, Named } from '@msd/domain';

import { forbidden } from '../../errors';
import type { ScopedReader } from '../../scope/types';
import { remembered } from '../remembered';

const CREDIT_COLUMNS = `credit_limit AS "creditLimit", ar_balance AS "arBalance", credit_left AS "creditLeft",
  credit_hold AS "creditHold"`;

export const creditOf = ({ creditLimit, arBalance, creditLeft, creditHold }: CreditStanding): CreditStanding => ({
  creditLimit,
  arBalance,
  creditLeft,
  creditHold,
});

export interface ListedAccount extends Named, CreditStanding {
  city: string | null;
  /** The `account` of its sales, if it has any. */
  key: number | null;
}

interface Account extends Omit<ListedAccount, 'key'> {
  phone: string | null;
  branchId: string | null;
  salespersonId: string | null;
}

/** The customers in view by id, in the order of their names. */
export const loadAccounts = remembered(['customers'], async (source) => {
  const accounts = await source.query<ListedAccount>(
    `SELECT id, key, name, city, ${CREDIT_COLUMNS} FROM customers WHERE in_view ORDER BY lower(name), id`,
  );
  return new Map<string | null, ListedAccount>(accounts.map((account) => [account.id, account]));
});

export async function requireAccount(reader: ScopedReader, id: string): Promise<Account> {
  const [account] = await reader.query<Account>(
    `SELECT id, name, city, phone, branch_id AS "branchId", salesperson_id AS "salespersonId", ${CREDIT_COLUMNS}
     FROM customers WHERE id = $id`,
    { id },
  );
  if (!account) throw forbidden();
  return account;
}
