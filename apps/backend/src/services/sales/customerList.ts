import {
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

import { type ListedAccount, loadAccounts } from './credit';
import { periodOf } from './period';
import { loadSlipping, salesLost } from './slipping';
import { noSums, sumsSorts, totalOf } from './sums';

/** What is known of a customer whatever the period. */
interface Standing {
  account: ListedAccount;
  salesLost: number | null;
  overdue: number;
}

interface Row {
  standing: Standing;
  sums: Sums;
  buying: boolean;
}

const FLAGS: Record<CustomerFlag, { test(row: Row): boolean; sort: CustomerListParams['sort'] }> = {
  slipping: { test: ({ standing }) => standing.salesLost !== null, sort: '-salesLost' },
  overdue: { test: ({ standing }) => standing.overdue > 0, sort: '-overdue' },
  overLimit: { test: ({ standing }) => isOverLimit(standing.account), sort: 'creditLeft' },
};

const SORTS: SortValues<Row, (typeof CUSTOMER_SORTS)[number]> = {
  ...sumsSorts(({ sums }) => sums),
  name: ({ standing }) => standing.account.name,
  salesLost: ({ standing }) => standing.salesLost,
  overdue: ({ standing }) => standing.overdue,
  creditLeft: ({ standing }) => standing.account.creditLeft,
};

const loadStandings = remembered(['customers', 'invoices', 'sales'], async (source): Promise<Standing[]> => {
  const [accounts, slipping, late] = await Promise.all([
    loadAccounts(source),
    loadSlipping(source),
    source.query<{ id: string; amount: number }>(
      'SELECT customer_id AS id, sum(open_amount) AS amount FROM invoices WHERE due_date < $today::DATE GROUP BY 1',
      { today: source.today },
    ),
  ]);
  const lost = new Map(slipping.map(({ customer }) => [customer.id, salesLost(customer)]));
  const overdue = new Map(late.map(({ id, amount }) => [id, amount]));
  return [...accounts.values()].map((account) => ({
    account,
    salesLost: lost.get(account.id) ?? null,
    overdue: overdue.get(account.id) ?? 0,
  }));
});

export async function customersHeadline(reader: ScopedReader, range: DateRange): Promise<HomeAnswer['customers']> {
  const [buying, slipping] = await Promise.all([reader.countBuyers(range), loadSlipping(reader)]);
  return { buying, slipping: slipping.length };
}

export async function customerList(reader: ScopedReader, params: CustomerListParams): Promise<CustomerListAnswer> {
  const { period, range } = periodOf(reader, params);
  const [bought, standings, matches] = await Promise.all([
    reader.sales({ basis: 'accounts', ranges: [range], by: ['customer'], also: ['lastSaleDate'] }),
    loadStandings(reader),
    params.q ? searchCustomers(reader, params.q) : undefined,
  ]);
  const [found, exact] = [matches && new Set(matches.all), new Set(matches?.exact)];
  const boughtById = new Map(bought.map((row) => [row.customer.id, row]));
  const zero = noSums(reader);
  const all = standings
    .filter(({ account }) => found?.has(account.id) ?? true)
    .map((standing): Row => {
      const sales = boughtById.get(standing.account.id);
      return { standing, sums: sales?.sums ?? zero, buying: !!sales?.lastSaleDate };
    });

  const flag = params.only && FLAGS[params.only];
  const kept = flag ? all.filter(flag.test) : all;
  const order = sortedBy(params.sort ?? flag?.sort ?? '-sales', SORTS);
  const exactFirst = { read: ({ standing }: Row) => Number(exact.has(standing.account.id)), descending: true };
  const { rows, rowCount } = sortedPage(kept, exact.size > 0 ? [exactFirst, order] : [order], params);
  const count = (test: (row: Row) => boolean): number => all.reduce((sum, row) => sum + Number(test(row)), 0);
  return {
    period,
    range,
    rowCount,
    counts: {
      all: all.length,
      buying: count(({ buying }) => buying),
      slipping: count(FLAGS.slipping.test),
      overdue: count(FLAGS.overdue.test),
      overLimit: count(FLAGS.overLimit.test),
    },
    total: totalOf(reader, kept),
    rows: rows.map(({ standing, sums }) => ({
      ...standing.account,
      ...sums,
      salesLost: standing.salesLost,
      overdue: reader.has('invoices') ? standing.overdue : null,
    })),
  };
}
