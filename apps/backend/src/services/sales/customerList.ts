import {
  addSums,
  type CUSTOMER_SORTS,
  type CustomerFlag,
  type CustomerListAnswer,
  type CustomerListParams,
  type DateRange,
  type HomeAnswer,
  isOverLimit,
  type Sums,
} from '@msd/domain';

import type { ScopedReader } from '../../scope/types';
import { searchCustomers } from '../customerSearch';
import { sortedBy, sortedPage, type SortValues } from '../paging';
import { remembered } from '../remembered';

import { creditOf, type ListedAccount, loadAccounts } from './credit';
import { periodOf } from './period';
import { loadSlipping, salesLostBy } from './slipping';
import { noSums, sumsSorts } from './sums';

/** What is known of a customer whatever the period. */
interface Standing extends Record<CustomerFlag, boolean> {
  key: number;
  account: ListedAccount;
  salesLost: number | null;
  overdueAmount: number;
}

/** Keys start at 1. */
const NO_KEY = 0;

const WORST_FIRST: Record<CustomerFlag, CustomerListParams['sort']> = {
  slipping: '-salesLost',
  overdue: '-overdue',
  overLimit: 'creditLeft',
};

const sorts = (sumsOf: (one: Standing) => Sums): SortValues<Standing, (typeof CUSTOMER_SORTS)[number]> => ({
  ...sumsSorts(sumsOf),
  name: ({ account }) => account.name,
  salesLost: (one) => one.salesLost,
  overdue: ({ overdueAmount }) => overdueAmount,
  creditLeft: ({ account }) => account.creditLeft,
});

const loadList = remembered(['customers', 'invoices', 'sales'], async (source) => {
  const [accounts, slipping, late] = await Promise.all([
    loadAccounts(source),
    loadSlipping(source),
    source.query<{ id: string; amount: number }>(
      'SELECT customer_id AS id, sum(open_amount) AS amount FROM invoices WHERE due_date < $today::DATE GROUP BY 1',
      { today: source.today },
    ),
  ]);
  const lost = new Map(slipping.map(({ customer }) => [customer.id, salesLostBy(customer)]));
  const overdue = new Map(late.map(({ id, amount }) => [id, amount]));
  return [...accounts.values()].map((account): Standing => {
    const [salesLost = null, overdueAmount = 0] = [lost.get(account.id), overdue.get(account.id)];
    const overLimit = isOverLimit(account);
    return {
      key: account.key ?? NO_KEY,
      account,
      salesLost,
      overdueAmount,
      slipping: salesLost !== null,
      overdue: overdueAmount > 0,
      overLimit,
    };
  });
});

export async function customersHeadline(reader: ScopedReader, range: DateRange): Promise<HomeAnswer['customers']> {
  const [buying, slipping] = await Promise.all([reader.countBuyers(range), loadSlipping(reader)]);
  return { buying, slipping: slipping.length };
}

export async function customerList(reader: ScopedReader, params: CustomerListParams): Promise<CustomerListAnswer> {
  const { period, range } = periodOf(reader, params);
  const [bought, standings, matches] = await Promise.all([
    reader.sales({ basis: 'accounts', ranges: [range], by: ['account'], also: ['hasSale'] }),
    loadList(reader),
    params.q ? searchCustomers(reader, params.q) : undefined,
  ]);
  const boughtAt = new Array<(typeof bought)[number] | undefined>(
    1 + bought.reduce((last, { account }) => Math.max(last, account ?? 0), 0),
  );
  for (const row of bought) if (row.account !== null) boughtAt[row.account] = row;
  const zero = noSums(reader);
  const sumsOf = ({ key }: Standing): Sums => boughtAt[key]?.sums ?? zero;

  const { only, sort = (only && WORST_FIRST[only]) ?? '-sales' } = params;
  const [found, exact] = [new Set(matches?.all), new Set(matches?.exact)];
  const all = matches ? standings.filter(({ account }) => found.has(account.id)) : standings;
  const kept = only ? all.filter((one) => one[only]) : all;
  const exactFirst = exact.size > 0 ? [{ read: ({ account }: Standing) => Number(!exact.has(account.id)) }] : [];
  const { rows, rowCount } = sortedPage(kept, [...exactFirst, sortedBy(sort, sorts(sumsOf))], params);
  const counts = { all: all.length, buying: 0, slipping: 0, overdue: 0, overLimit: 0 };
  for (const { key, slipping, overdue, overLimit } of all) {
    if (boughtAt[key]?.hasSale) counts.buying++;
    if (slipping) counts.slipping++;
    if (overdue) counts.overdue++;
    if (overLimit) counts.overLimit++;
  }
  return {
    period,
    range,
    rowCount,
    counts,
    total: addSums(zero, kept.map(sumsOf)),
    rows: rows.map((one) => ({
      id: one.account.id,
      name: one.account.name,
      city: one.account.city,
      ...sumsOf(one),
      ...creditOf(one.account),
      salesLost: one.salesLost,
      overdue: reader.has('invoices') ? one.overdueAmount : null,
    })),
  };
}
