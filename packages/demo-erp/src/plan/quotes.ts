import type { Day } from '../calendar';
import type { Company } from '../company';
import type { Customer } from '../company/customers';
import { roundTo } from '../company/parts';
import { Random, Stream } from '../random';

import { activeCustomer } from './orders';

export interface Quote {
  customer: Customer;
  expiresOn: Day;
  value: number;
}

export const MAX_QUOTE_DAYS = 30;
const QUOTES_PER_ORDER_LINE = 0.15;

/** The quotes of that day which nobody has accepted or turned down. */
export function planQuotes(company: Company, day: Day): Quote[] {
  const random = new Random(company.seed, Stream.Quotes, day);
  return Array.from({ length: random.count(company.linesOn(day) * QUOTES_PER_ORDER_LINE) }, () => {
    const customer = activeCustomer(company, day, random);
    const value = roundTo(3 * customer.lineValue * random.skewed(0.9), 2);
    return { customer, expiresOn: day + random.pick([7, 14, 14, MAX_QUOTE_DAYS]), value };
  });
}
