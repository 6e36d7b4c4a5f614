import {
  addMonths,
  type CustomerAnswer,
  type DateRange,
  monthOf,
  monthRange,
  overlap,
  later,
  monthStart,
  priorYear,
  type SalesFilter,
  splitRange,
  type Sums,
  type TopProduct,
} from '@msd/domain';

import type { SalesRow, ScopedReader } from '../../scope/types';
import { groupBy } from '../groupBy';
import { loadPartNames } from '../operations/catalog';
import { byField, sortedPage } from '../paging';

import { requireAccount } from './credit';
import { loadDue } from './due';
import { loadOpenWork } from './openWork';
import { periodOf } from './period';
import { MOST_SALES, totalOf } from './sums';

const TOP_PRODUCTS = { limit: 10 };
const EARLIEST_DATE = '1000-01-01';

type History = Pick<CustomerAnswer, 'current' | 'priorYear' | 'trend' | 'lastInvoiceDate'>;

async function loadHistory(reader: ScopedReader, id: string, range: DateRange, year: DateRange): Promise<History> {
  const ever = { from: EARLIEST_DATE, to: later(reader.today, range.to) };
  const days = await reader.sales({
    basis: 'accounts',
    ranges: [ever],
    by: ['day'],
    also: ['hasSale'],
    where: { customer: id },
  });
  const sumsIn = ({ from, to }: DateRange): Sums =>
    totalOf(
      reader,
      days.filter(({ day }) => day >= from && day <= to),
    );
  const saleDates = days.filter(({ day, hasSale }) => hasSale && day <= reader.today).map(({ day }) => day);
  const yearBefore = priorYear(year);
  return {
    current: sumsIn(range),
    priorYear: sumsIn(priorYear(range)),
    trend: splitRange(year, 'month').map((month) => ({
      ...month,
      ...sumsIn(month),
      priorYear: sumsIn(overlap(yearBefore, monthRange(monthOf(addMonths(month.from, -12))))),
    })),
    lastInvoiceDate: saleDates.length > 0 ? saleDates.reduce(later) : null,
  };
}

function lastSaleOf(reader: ScopedReader, rows: SalesRow<'day' | 'isCredit'>[]): TopProduct['lastSale'] {
  const sold = rows.filter(({ isCredit, sums }) => !isCredit && sums.sales > 0);
  if (sold.length === 0) return null;
  const date = sold.map(({ day }) => day).reduce(later);
  const { sales, weightLb } = totalOf(
    reader,
    sold.filter(({ day }) => day === date),
  );
  return { date, sales, weightLb: weightLb || null };
}

async function loadTopProducts(reader: ScopedReader, id: string, year: DateRange): Promise<TopProduct[]> {
  const [bought, nameOf] = await Promise.all([
    reader.sales({
      basis: 'accounts',
      ranges: [year],
      by: ['part', 'productGroup', 'day', 'isCredit'],
      where: { customer: id },
    }),
    loadPartNames(reader),
  ]);
  const byProduct = groupBy(bought, ({ part, productGroup }) =>
    part === null ? `group ${productGroup.id}` : `part ${part}`,
  );
  const products = [...byProduct.values()].map((rows) => {
    const [{ part, productGroup }] = rows;
    return { rows, partId: part, name: part ?? productGroup.name, sums: totalOf(reader, rows) };
  });
  const top = sortedPage(products, [MOST_SALES, byField('name')], TOP_PRODUCTS);
  return top.rows.map(({ rows, partId, name, sums }) => ({
    partId,
    name: nameOf(partId) ?? name,
    lastSale: lastSaleOf(reader, rows),
    ...sums,
  }));
}

export async function customer360(reader: ScopedReader, params: SalesFilter & { id: string }): Promise<CustomerAnswer> {
  const { branchId, salespersonId, ...account } = await requireAccount(reader, params.id);
  const { period, range } = periodOf(reader, params);
  const year = { from: addMonths(monthStart(range.to), -11), to: range.to };
  const salesperson = (await reader.salespeople()).find(({ id }) => id === salespersonId);
  const [history, topProducts, openWork, due] = await Promise.all([
    loadHistory(reader, account.id, range, year),
    loadTopProducts(reader, account.id, year),
    loadOpenWork(reader, { id: account.id }),
    reader.has('invoices') ? loadDue(reader, account.id) : null,
  ]);
  return {
    ...account,
    period,
    range,
    priorYearRange: priorYear(range),
    branch: reader.viewer.branches.find(({ id }) => id === branchId) ?? null,
    salesperson: salesperson ? { id: salesperson.id, name: salesperson.name } : null,
    ...history,
    ...openWork,
    topProducts,
    due,
  };
}
