import { foldText, searchWords } from '@msd/domain';

import type { ScopedReader, SqlParams } from '../../scope/types';
import { searchCustomers } from '../customerSearch';

/** SQL over the columns of `order_lines`. */
export interface OrderSearch {
  matches: string;
  /** Lowest for the order number itself, then for the whole PO or customer. */
  rank: string;
  params: SqlParams;
}

/** `PO# 4471` and `order 88214` say what kind of number follows. */
const LABEL = /^(?:(?:order|po|p\.o\.)(?: ?#| no\b\.?| number\b|:| ) ?|#)(?=\S)/i;

/** People leave out the hyphen of `SO-88214`. */
const keyOf = (text: string): string => text.replaceAll('-', '') || text;
const keySql = (column: string): string => `replace(replace(lower(strip_accents(${column})), '-', ''), '''', '')`;

/** Each word must be in the order number, the PO, or the customer's name or number. */
export async function orderSearch(reader: ScopedReader, query: string): Promise<OrderSearch> {
  const text = query.replace(LABEL, '');
  const params: SqlParams = {
    typed: query.toLowerCase(),
    whole: keyOf(foldText(text)),
    exactCustomers: (await searchCustomers(reader, query)).exact,
  };
  const tests: string[] = [];
  for (const [at, word] of searchWords(text).entries()) {
    const { all } = await searchCustomers(reader, word);
    Object.assign(params, { [`word${at}`]: keyOf(word), [`customers${at}`]: all });
    const inNumbers = ['order_no', 'customer_po'].map(
      (column) => `contains(${/^[-']+$/.test(word) ? column : keySql(column)}, $word${at})`,
    );
    tests.push(
      `(${[...inNumbers, ...(all.length > 0 ? [`customer_id IN (SELECT unnest($customers${at}))`] : [])].join(' OR ')})`,
    );
  }
  return {
    // As typed, too, for letters that SQL folds differently.
    matches: `(${tests.join(' AND ')} OR contains(lower(customer_po), $typed))`,
    rank: `CASE WHEN lower(order_no) = $typed THEN 0 WHEN ${keySql('order_no')} = $whole THEN 1
      WHEN lower(customer_po) = $typed OR ${keySql('customer_po')} = $whole THEN 2
      WHEN list_contains($exactCustomers, customer_id) THEN 3 ELSE 4 END`,
    params,
  };
}
