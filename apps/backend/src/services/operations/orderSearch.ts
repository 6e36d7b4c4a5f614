import { foldText, searchWords } from '@msd/domain';

import type { ScopedReader, SqlParams } from '../../scope/types';
import { searchCustomers } from '../customerSearch';

import { numberTests } from './numberSql';

/** SQL over the columns of `order_lines`. */
export interface OrderSearch {
  matches: string;
  /** Lowest for the order number itself, then for the whole PO or customer. */
  rank: string;
  params: SqlParams;
}

/** `PO# 4471` and `order 88214` say what kind of number follows. */
const LABEL = /^(?:(?:order|po|p\.o\.)(?: ?#| no\b\.?| number\b|:| ) ?|#)(?=\S)/i;

/** Each word must be in the order number, the PO, or the customer's name or number. */
export async function orderSearch(reader: ScopedReader, query: string): Promise<OrderSearch> {
  const text = query.replace(LABEL, '');
  const whole = numberTests('whole', foldText(text) || text);
  const { exact } = await searchCustomers(reader, query);
  const params: SqlParams = { ...whole.params, typed: query.toLowerCase(), exact };

  const tests: string[] = [];
  for (const [at, word] of searchWords(text).entries()) {
    const { all } = await searchCustomers(reader, word);
    const number = numberTests(`word${at}`, word);
    Object.assign(params, number.params, { [`customers${at}`]: all });
    const ofCustomer = all.length > 0 ? `customer_id IN (SELECT unnest($customers${at}))` : 'false';
    tests.push(`(${ofCustomer} OR ${number.holds('order_no')} OR ${number.holds('customer_po')})`);
  }
  // SQL leaves letters such as ß unfolded.
  const asTyped = /[^ -~]/.test(query) ? 'contains(lower(customer_po), $typed)' : 'false';
  return {
    matches: `(${tests.join(' AND ')} OR ${asTyped})`,
    rank: `CASE WHEN ${whole.equals('order_no')} THEN (lower(order_no) <> $typed)::INTEGER
      WHEN ${whole.equals('customer_po')} THEN 2 WHEN list_contains($exact, customer_id) THEN 3 ELSE 4 END`,
    params,
  };
}
