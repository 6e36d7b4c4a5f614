import {
  addMonths,
  type CustomerAnswer,
  type DateRange,
  type IsoDate,
  later,
  monthStart,
  priorYear,
  type SalesFilter,
  splitRange,
  type Sums,
  type TopProduct,
} from '@msd/domain';

import type { ScopedReader } from '../../scope/types';
import { loadPartNames } from '../operations/catalog';

import { requireAccount } from './credit';
import { loadOpenWork } from './openWork';
import { periodOf } from './period';
import { loadDue } from './receivables';
import { type SumColumns, sumColumns, toSums, totalOf } from './sums';

const TOP_PRODUCTS = 10;
const EARLIEST_DATE = '1000-01-01';

type MonthRow = SumColumns & { span: number; month: IsoDate; last_sale_date: IsoDate | null };
type History = Pick<CustomerAnswer, 'current' | 'priorYear' | 'trend' | 'lastInvoiceDate'>;

async function loadHistory(reader: ScopedReader, id: string, range: DateRange, year: DateRange): Promise<History> {
  const ranges = [range, priorYear(range), year, priorYear(year), { from: EARLIEST_DATE, to: reader.today }];
  const rows = await reader.query<MonthRow>('FROM bought', undefined, {
    bought: { basis: 'accounts', ranges, by: ['month'], where: { customer: id } },
  });
  const sumsOf = (span: number, month?: IsoDate): Sums =>
    totalOf(
      reader,
      rows.filter((row) => row.span === span && (month === undefined || row.month === month)),
    );
  const saleDates = rows.flatMap(({ span, last_sale_date }) => (span === 4 && last_sale_date) || []);
  return {
    current: sumsOf(0),
    priorYear: sumsOf(1),
    trend: splitRange(year, 'month').map((month) => ({
      ...month,
      ...sumsOf(2, month.from),
      priorYear: sumsOf(3, addMonths(month.from, -12)),
    })),
    lastInvoiceDate: saleDates.length > 0 ? saleDates.reduce(later) : null,
  };
}

async function loadTopProducts(reader: ScopedReader, id: string, year: DateRange): Promise<TopProduct[]> {
  const rows = await reader.query<SumColumns & Pick<TopProduct, 'partId' | 'name' | 'lastSale'>>(
    `SELECT part AS "partId", coalesce(part, productGroup_name) AS name, ${sumColumns()},
       arg_max({ date: date, sales: sales, weightLb: weight_lb }, date) FILTER (NOT isCredit AND sales > 0) AS "lastSale"
     FROM bought GROUP BY 1, 2 ORDER BY sum(sales) DESC, name LIMIT ${TOP_PRODUCTS}`,
    undefined,
    {
      bought: {
        basis: 'accounts',
        ranges: [year],
        by: ['part', 'productGroup', 'date', 'isCredit'],
        where: { customer: id },
      },
    },
  );
  const nameOf = await loadPartNames(reader);
  return rows.map((row) => ({
    partId: row.partId,
    name: nameOf(row.partId) ?? row.name,
    lastSale: row.lastSale,
    ...toSums(reader, row),
  }));
}

export async function customer360(reader: ScopedReader, params: SalesFilter & { id: string }): Promise<CustomerAnswer> {
  const { branchId, salespersonId, ...account } = await requireAccount(reader, params.id);
  const { period, range } = periodOf(reader, params);
  const year = { from: addMonths(monthStart(range.to), -11), to: range.to };
  const salesperson = (await reader.salespeople()).find(({ id }) => id === salespersonId);
  return {
    ...account,
    period,
    range,
    priorYearRange: priorYear(range),
    branch: reader.viewer.branches.find(({ id }) => id === branchId) ?? null,
    salesperson: salesperson ? { id: salesperson.id, name: salesperson.name } : null,
    ...(await loadHistory(reader, account.id, range, year)),
    ...(await loadOpenWork(reader, { id: account.id, name: account.name })),
    topProducts: await loadTopProducts(reader, account.id, year),
    due: reader.has('invoices') ? await loadDue(reader, account.id) : null,
  };
}
