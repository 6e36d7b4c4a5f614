import type { CreditStanding, Named } from '@msd/domain';

import { forbidden } from '../../errors';
import type { ScopedReader } from '../../scope/types';

/** `CreditStanding`, from the `customers` view. */
export const CREDIT_COLUMNS = `credit_limit AS "creditLimit", ar_balance AS "arBalance", credit_left AS "creditLeft",
  credit_hold AS "creditHold"`;

export const IS_OVER_LIMIT = 'coalesce("creditLeft" < 0, false)';

export const creditOf = ({ creditLimit, arBalance, creditLeft, creditHold }: CreditStanding): CreditStanding => ({
  creditLimit,
  arBalance,
  creditLeft,
  creditHold,
});

export interface Account extends Named, CreditStanding {
  city: string | null;
  phone: string | null;
  branchId: string | null;
  salespersonId: string | null;
}

export async function requireAccount(reader: ScopedReader, id: string): Promise<Account> {
  const [account] = await reader.query<Account>(
    `SELECT id, name, city, phone, branch_id AS "branchId", salesperson_id AS "salespersonId", ${CREDIT_COLUMNS}
     FROM customers WHERE id = $id`,
    { id },
  );
  if (!account) throw forbidden();
  return account;
}
