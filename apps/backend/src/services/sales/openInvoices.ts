import type { Invoice, InvoicesAnswer, InvoicesParams } from '@msd/domain';

import type { ScopedReader } from '../../scope/types';
import { byField, sortedPage } from '../paging';

import { creditOf, requireAccount } from './credit';
import { sumByDueDate } from './due';

export async function openInvoices(reader: ScopedReader, params: InvoicesParams): Promise<InvoicesAnswer> {
  const { customerId, sort = 'dueDate' } = params;
  const [account, items] = await Promise.all([
    requireAccount(reader, customerId),
    reader.query<Invoice>(
      `SELECT invoice_no AS "invoiceNo", customer_id AS "customerId", invoice_date AS "invoiceDate",
         due_date AS "dueDate", open_amount AS "openAmount" FROM invoices WHERE customer_id = $customerId`,
      { customerId },
    ),
  ]);
  return {
    ...sortedPage(items, [byField(sort), byField('invoiceNo')], params),
    customer: { id: account.id, name: account.name, ...creditOf(account) },
    total: { due: sumByDueDate(items, reader.today) },
  };
}
