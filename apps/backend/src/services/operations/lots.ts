import { type Lot, LOT_SORTS, type LotsAnswer, type LotsParams } from '@msd/domain';

import type { ScopedReader } from '../../scope/types';
import { orderSql, queryPage } from '../paging';

import { findPart } from './catalog';
import { withBranchStock } from './partStock';
import { BRANCH_COLUMNS } from './stockSql';

const SORT_COLUMNS = Object.fromEntries(LOT_SORTS.map((key) => [key, `"${key}"`]));

export async function partLots(reader: ScopedReader, params: LotsParams): Promise<LotsAnswer> {
  const { partId, sort = 'receivedDate' } = params;
  const text = await findPart(reader, partId);
  const [part = null] = await withBranchStock(reader, text ? [text] : []);
  const { rows, rowCount } = await queryPage<Omit<Lot, 'uom'>>(
    reader,
    {
      sql: `SELECT ${BRANCH_COLUMNS}, tag_no AS "tagNo", heat_no AS "heatNo", mill, location, qty,
          received_date AS "receivedDate"
        FROM stock_lots LEFT JOIN branches ON branches.id = branch_id WHERE part_id = $partId AND qty <> 0`,
      orderBy: [orderSql(sort, SORT_COLUMNS), ...Object.values(SORT_COLUMNS)].join(', '),
      params: { partId },
    },
    params,
  );
  const units = new Map(part?.branches.map(({ branchId, uom }) => [branchId, uom]));
  return { part, rows: rows.map((lot) => ({ ...lot, uom: units.get(lot.branchId) ?? part?.uom ?? null })), rowCount };
}
