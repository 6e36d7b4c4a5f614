import {
  DEFAULT_PAGE_SIZE,
  type IsoDate,
  type Named,
  type SalesDimension,
  type SalesLinesAnswer,
  type SalesLinesParams,
} from '@msd/domain';

import type { ScopedReader } from '../../scope/types';
import { loadPartNames } from '../operations/catalog';
import { orderSql } from '../paging';

import { resolveNarrowing } from './narrowing';
import { periodOf } from './period';
import { sortExpressions, type SumColumns, toSums } from './sums';

type LineRow = SumColumns &
  Record<`${SalesDimension}_${keyof Named}`, string> & { date: IsoDate; document: string | null; part: string | null };

const SORTS = { ...sortExpressions(), date: 'date' };

const named = (row: LineRow, dimension: SalesDimension): Named => ({
  id: row[`${dimension}_id`],
  name: row[`${dimension}_name`],
});

export async function salesLines(reader: ScopedReader, params: SalesLinesParams): Promise<SalesLinesAnswer> {
  const { limit = DEFAULT_PAGE_SIZE, offset = 0, sort = '-date' } = params;
  const { period, range } = periodOf(reader, params);
  const { narrowedTo, where } = await resolveNarrowing(reader, params);
  const [total] = await reader.query<SumColumns & { lines: number }>('FROM sold', undefined, {
    sold: { ranges: [range], by: [], where },
  });
  const rowCount = total?.lines ?? 0;
  const page = { range, where, orderBy: orderSql(sort, SORTS), limit, offset };
  const rows = offset < rowCount ? await reader.query<LineRow>('FROM page ORDER BY position', undefined, { page }) : [];
  const nameOf = await loadPartNames(reader);
  return {
    period,
    range,
    narrowedTo,
    rowCount,
    total: toSums(reader, total ?? {}),
    rows: rows.map((row) => ({
      date: row.date,
      documentNo: row.document,
      partId: row.part,
      partName: nameOf(row.part),
      branch: named(row, 'branch'),
      customer: named(row, 'customer'),
      productGroup: named(row, 'productGroup'),
      salesperson: named(row, 'salesperson'),
      ...toSums(reader, row),
    })),
  };
}
