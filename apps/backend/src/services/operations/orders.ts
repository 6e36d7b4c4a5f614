import {
  DEFAULT_PAGE_SIZE,
  OPEN_ORDER_STATUSES,
  ORDER_STATUSES,
  type OrderAnswer,
  type OrdersAnswer,
  type OrdersHeadline,
  type OrdersParams,
  type OrderStatus,
  sumAmounts,
} from '@msd/domain';

import { forbidden } from '../../errors';
import type { ScopedReader, SqlParams } from '../../scope/types';
import { orderSql } from '../paging';

import { loadJobs } from './jobs';
import { LINE_COLUMNS, loadLinesOf, type UnnamedLine, withNames } from './orderLines';
import { type OrderSearch, orderSearch } from './orderSearch';
import { remembered } from './remembered';

interface StatusTally extends OrdersHeadline {
  status: OrderStatus;
  lines: number;
}

const IS_LATE = `status IN ('${OPEN_ORDER_STATUSES.join("', '")}') AND promise_date < $today::DATE`;

const tally = (reader: ScopedReader, lines: string, params?: SqlParams): Promise<StatusTally[]> =>
  reader.query(
    `SELECT status, count(*) AS lines, count(*) FILTER (${IS_LATE}) AS "lateLines", sum(open_value) AS "openValue"
     FROM ${lines} GROUP BY status`,
    { ...params, today: reader.today },
  );

const tallyOpenLines = remembered(['open_lines'], (reader) => tally(reader, 'open_lines'));
const tallyAllLines = remembered(['order_lines'], (reader) => tally(reader, 'order_lines'));

const totalOf = (tallies: StatusTally[]): OrdersHeadline => ({
  openValue: sumAmounts(tallies.map(({ openValue }) => openValue)),
  lateLines: tallies.reduce((sum, { lateLines }) => sum + lateLines, 0),
});

export const loadOrderTotals = async (reader: ScopedReader): Promise<OrdersHeadline> =>
  totalOf(await tallyOpenLines(reader));

const SORT_COLUMNS = { promiseDate: 'promise_date', orderNo: 'order_no', value: 'value' };

/** Keeps an order's lines together. Closed orders go by number, which is the order in which they were taken. */
const MOST_PRESSING = 'due NULLS LAST, length(order_no) DESC';

function loadPage(reader: ScopedReader, params: OrdersParams, search: OrderSearch | null): Promise<UnnamedLine[]> {
  const { status = null, late, sort, limit = DEFAULT_PAGE_SIZE, offset = 0 } = params;
  const conditions = [
    search?.matches ?? (status ? 'true' : 'is_open'),
    status ? 'status = $status' : 'true',
    late ? IS_LATE : 'true',
  ];
  const order = sort ? orderSql(sort, SORT_COLUMNS) : `${search ? `${search.rank}, ` : ''}${MOST_PRESSING}`;
  return reader.query(
    `SELECT ${LINE_COLUMNS} FROM order_lines LEFT JOIN (
       SELECT order_no, coalesce(min(promise_date), DATE '9999-12-31') AS due FROM open_lines GROUP BY 1
     ) USING (order_no)
     WHERE ${conditions.join(' AND ')}
     ORDER BY ${order}, order_no DESC, line, part_id LIMIT $limit::BIGINT OFFSET $offset::BIGINT`,
    { ...search?.params, status, limit, offset, today: reader.today },
  );
}

export async function orderStatus(reader: ScopedReader, params: OrdersParams): Promise<OrdersAnswer> {
  const search = params.q ? await orderSearch(reader, params.q) : null;
  const [tallies, lines] = await Promise.all([
    search ? tally(reader, `order_lines WHERE ${search.matches}`, search.params) : tallyAllLines(reader),
    loadPage(reader, params, search),
  ]);
  const listed = params.status ? [params.status] : search ? ORDER_STATUSES : OPEN_ORDER_STATUSES;
  const countOf = (status: OrderStatus, field: 'lines' | 'lateLines' = 'lines'): number =>
    tallies.find((each) => each.status === status)?.[field] ?? 0;
  return {
    rows: await withNames(reader, lines),
    rowCount: listed.reduce((sum, status) => sum + countOf(status, params.late ? 'lateLines' : 'lines'), 0),
    counts: Object.fromEntries(ORDER_STATUSES.map((status) => [status, countOf(status)])) as OrdersAnswer['counts'],
    total: totalOf(tallies),
  };
}

export async function orderDetail(reader: ScopedReader, { orderNo }: { orderNo: string }): Promise<OrderAnswer> {
  const rows = await loadLinesOf(reader, [orderNo]);
  if (rows.length === 0 && reader.has('order_lines')) throw forbidden();
  const { customerId: id = null, customerName: name = null } = rows[0] ?? {};
  return {
    orderNo,
    customer: id !== null && name !== null ? { id, name } : null,
    rows,
    rowCount: rows.length,
    jobs: await loadJobs(reader, { orderNo }),
  };
}
