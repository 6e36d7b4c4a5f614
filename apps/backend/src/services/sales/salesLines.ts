import { DEFAULT_PAGE_SIZE, type SalesLinesAnswer, type SalesLinesParams } from '@msd/domain';

import type { SalesLinePage, SalesRow, ScopedReader } from '../../scope/types';
import { loadPartNames } from '../operations/catalog';
import { orderSql, parseSort } from '../paging';

import { resolveNarrowing } from './narrowing';
import { periodOf } from './period';
import { totalOf } from './sums';

type Day = SalesRow<'day' | 'lines'>;

const COSTED_SALES = '(sales - coalesce(uncosted_sales, 0))';
const PROFIT = `(${COSTED_SALES} - coalesce(cost, 0))`;

/** There are too many lines to sort in memory. The figures themselves are worked out by the app. */
const SORTS = {
  date: 'date',
  sales: 'sales',
  profit: PROFIT,
  margin: `(CASE WHEN sales > 0 AND ${COSTED_SALES} > 0 THEN ${PROFIT} / ${COSTED_SALES} END)`,
  weight: 'weight_lb',
};

/** In date order a page lies within a few days, and only those need to be read. */
function onItsOwnDays(page: SalesLinePage, days: Day[], descending: boolean): SalesLinePage {
  const shown: string[] = [];
  let [passed, skipped] = [0, 0];
  for (const { day, lines } of days.toSorted((a, b) => (a.day < b.day === descending ? 1 : -1))) {
    if (passed + lines <= page.offset) skipped += lines;
    else if (passed < page.offset + page.limit) shown.push(day);
    passed += lines;
  }
  const [from = page.range.from, to = page.range.to] = [shown.sort()[0], shown.at(-1)];
  return { ...page, range: { from, to }, offset: page.offset - skipped };
}

export async function salesLines(reader: ScopedReader, params: SalesLinesParams): Promise<SalesLinesAnswer> {
  const { limit = DEFAULT_PAGE_SIZE, offset = 0, sort = '-date' } = params;
  const { period, range } = periodOf(reader, params);
  const { narrowedTo, where } = await resolveNarrowing(reader, params);
  const days = await reader.sales({ ranges: [range], by: ['day'], also: ['lines'], where });
  const rowCount = days.reduce((sum, { lines }) => sum + lines, 0);
  const { key, descending } = parseSort(sort);
  const page = { range, where, orderBy: orderSql(sort, SORTS), limit, offset };
  const rows =
    offset < rowCount ? await reader.salesLines(key === 'date' ? onItsOwnDays(page, days, descending) : page) : [];
  const nameOf = await loadPartNames(reader);
  return {
    period,
    range,
    narrowedTo,
    rowCount,
    total: totalOf(reader, days),
    rows: rows.map(({ day, document, part, branch, customer, productGroup, salesperson, sums }) => ({
      date: day,
      documentNo: document,
      partId: part,
      partName: nameOf(part),
      branch,
      customer,
      productGroup,
      salesperson,
      ...sums,
    })),
  };
}
