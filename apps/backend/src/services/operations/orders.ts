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
import type { ScopedReader } from '../../scope/types';
import { orderSql } from '../paging';
import { remembered } from '../remembered';

import { loadJobs } from './jobs';
import { LINE, loadLinesOf, type UnnamedLine, withNames } from './orderLines';
import { orderSearch } from './orderSearch';

interface StatusTally extends OrdersHeadline {
  status: OrderStatus;
  lines: number;
}

const IS_LATE = `status IN ('${OPEN_ORDER_STATUSES.join("', '")}') AND promise_date < $today::DATE`;

const tallySql = (lines: string): string =>
  `SELECT status, count(*) AS lines, count(*) FILTER (${IS_LATE}) AS "lateLines", sum(open_value) AS "openValue"
   FROM ${lines} GROUP BY status`;

const rememberedTallies = (view: 'open_lines' | 'order_lines'): ((reader: ScopedReader) => Promise<StatusTally[]>) =>
  remembered([view], (reader) => reader.query(tallySql(view), { today: reader.today }));

const tallyOpenLines = rememberedTallies('open_lines');
const tallyAllLines = rememberedTallies('order_lines');

const totalOf = (tallies: StatusTally[]): OrdersHeadline => ({
  openValue: sumAmounts(tallies.map(({ openValue }) => openValue)),
  lateLines: tallies.reduce((sum, { lateLines }) => sum + lateLines, 0),
});

export const loadOrderTotals = async (reader: ScopedReader): Promise<OrdersHeadline> =>
  totalOf(await tallyOpenLines(reader));

const SORT_COLUMNS = { promiseDate: 'promise_date', orderNo: 'order_no', value: 'value' };

/** Keeps an order's lines together. Closed orders go by number, which is the order in which they were taken. */
const MOST_PRESSING = 'rank, due NULLS LAST, length(order_no) DESC';
const OPEN_ORDERS = `SELECT order_no, coalesce(min(promise_date), DATE '9999-12-31') AS due FROM open_lines GROUP BY 1`;

/** A search may match most lines, so it holds only the columns that order and count them. */
const MATCH_COLUMNS = 'order_no, line, status, promise_date, value, open_value, rank';
const WHOLE_PAGE = 'order_lines JOIN (SELECT order_no, line, rank, due FROM page) USING (order_no, line)';

/** The page and the counts come from one pass, since matching text is most of the work. */
async function loadPage(
  reader: ScopedReader,
  params: OrdersParams,
): Promise<{ lines: UnnamedLine[]; tallies: StatusTally[] }> {
  const { q, status = null, late, sort, limit = DEFAULT_PAGE_SIZE, offset = 0 } = params;
  const search = q ? await orderSearch(reader, q) : null;
  const isAllOpen = !status || OPEN_ORDER_STATUSES.includes(status);
  const matched = search
    ? `SELECT ${MATCH_COLUMNS} FROM (${search.sql})`
    : `SELECT *, 0 AS rank FROM ${isAllOpen ? 'open_lines' : 'order_lines'}`;
  const shown = status ? 'status = $status' : 'true';
  const order = `${sort ? orderSql(sort, SORT_COLUMNS) : MOST_PRESSING}, order_no DESC, line`;
  const [found] = await reader.query<{ lines: UnnamedLine[] | null; tallies: StatusTally[] | null }>(
    `WITH matched AS ${search ? 'MATERIALIZED' : ''} (${matched}), page AS (
       FROM matched LEFT JOIN (${OPEN_ORDERS}) USING (order_no) WHERE ${shown} AND ${late ? IS_LATE : 'true'}
       ORDER BY ${order} LIMIT $limit::BIGINT OFFSET $offset::BIGINT
     )
     SELECT (SELECT list(${LINE} ORDER BY ${order}) FROM ${search ? WHOLE_PAGE : 'page'}) AS lines,
       ${search ? `(SELECT list(tally) FROM (${tallySql('matched')}) tally)` : 'NULL'} AS tallies`,
    { ...search?.params, status, limit, offset, today: reader.today },
  );
  return { lines: found?.lines ?? [], tallies: search ? (found?.tallies ?? []) : await tallyAllLines(reader) };
}

export async function orderStatus(reader: ScopedReader, params: OrdersParams): Promise<OrdersAnswer> {
  const { lines, tallies } = await loadPage(reader, params);
  const listed = params.status ? [params.status] : params.q ? ORDER_STATUSES : OPEN_ORDER_STATUSES;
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
  const rows = await loadLinesOf(reader, orderNo);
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
