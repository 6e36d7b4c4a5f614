import { type Lot, LOT_SORTS, type LotsAnswer, type LotsParams } from '@msd/domain';

import type { ScopedReader } from '../../scope/types';
import { branchOf } from '../branchOf';
import { byField, sortedPage } from '../paging';

import { findPart } from './catalog';
import { withBranchStock } from './partStock';

type LotRow = Omit<Lot, 'uom' | 'branchId' | 'branchName'> & { branchId: string | null };

export async function partLots(reader: ScopedReader, params: LotsParams): Promise<LotsAnswer> {
  const { partId, sort = 'receivedDate' } = params;
  const text = await findPart(reader, partId);
  const [[part = null], found] = await Promise.all([
    withBranchStock(reader, text ? [text] : []),
    reader.query<LotRow>(
      `SELECT branch_id AS "branchId", tag_no AS "tagNo", heat_no AS "heatNo", mill, location, qty,
         received_date AS "receivedDate" FROM stock_lots WHERE part_id = $partId AND qty <> 0`,
      { partId },
    ),
  ]);
  const units = new Map(part?.branches.map(({ branchId, uom }) => [branchId, uom]));
  const lots = found.map((lot): Lot => {
    const { id, name } = branchOf(reader, lot.branchId);
    return { ...lot, branchId: id, branchName: name, uom: units.get(id) ?? part?.uom ?? null };
  });
  return { part, ...sortedPage(lots, [sort, ...LOT_SORTS].map(byField<Lot>), params) };
}
