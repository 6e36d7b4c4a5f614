import { foldText, searchWords } from '@msd/domain';

import type { ScopedReader, SqlParams } from '../../scope/types';
import { searchCustomers } from '../customerSearch';

import { numberTests } from './numberSql';

export interface OrderSearch {
  /** The matching `order_lines`, with a `rank` that is lowest for the order number itself, then the whole PO or customer. */
  sql: string;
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

  // One join for all words, since each join takes memory of its own.
  const wordsHeld = new Map<string, string>();
  const tests: string[] = [];
  for (const [at, word] of searchWords(text).entries()) {
    for (const id of (await searchCustomers(reader, word)).all) wordsHeld.set(id, `${wordsHeld.get(id) ?? ''}<${at}>`);
    const number = numberTests(`word${at}`, word);
    Object.assign(params, number.params);
    tests.push(`(contains(words_held, '<${at}>') OR ${number.holds('order_no')} OR ${number.holds('customer_po')})`);
  }
  // SQL leaves letters such as ß unfolded.
  const asTyped = /[^ -~]/.test(query) ? 'contains(lower(customer_po), $typed)' : 'false';
  return {
    sql: `SELECT order_lines.*, CASE WHEN ${whole.equals('order_no')} THEN (lower(order_no) <> $typed)::INTEGER
        WHEN ${whole.equals('customer_po')} THEN 2 WHEN list_contains($exact, customer_id) THEN 3 ELSE 4 END AS rank
      FROM order_lines
      LEFT JOIN (SELECT unnest($customerIds) AS customer_id, unnest($wordsHeld) AS words_held) USING (customer_id)
      WHERE ${tests.join(' AND ')} OR ${asTyped}`,
    params: { ...params, customerIds: [...wordsHeld.keys()], wordsHeld: [...wordsHeld.values()] },
  };
}
