import { type BranchStock, type Part, type PartStock, UNASSIGNED } from '@msd/domain';

import type { ScopedReader } from '../../scope/types';
import { groupBy } from '../groupBy';

import { LACKS_WEIGHT, weightOf } from './stockSql';

/** `place` is the branch's index among the user's. */
type StockRow = Omit<BranchStock, 'branchId' | 'branchName'> & { partId: string; place: number | null };

/** Each part with its quantities at the branches in view. */
export async function withBranchStock(reader: ScopedReader, parts: Part[]): Promise<PartStock[]> {
  if (parts.length === 0) return [];
  const rows = await reader.query<StockRow>(
    `SELECT part_id AS "partId", list_position($branchIds, branch_id) - 1 AS place, min(uom) AS uom,
       sum(on_hand) AS "onHand", sum(reserved) AS reserved, sum(on_order) AS "onOrder",
       CASE WHEN NOT bool_or(${LACKS_WEIGHT}) THEN round(sum(${weightOf('on_hand')}), 4) END AS "weightLb"
     FROM stock_items WHERE part_id ${parts.length === 1 ? '= $partIds[1]' : 'IN (SELECT unnest($partIds))'}
     GROUP BY 1, 2, lower(uom) ORDER BY 2 NULLS LAST, 3`,
    { partIds: parts.map(({ partId }) => partId), branchIds: reader.viewer.branches.map(({ id }) => id) },
  );
  const byPart = groupBy(rows, ({ partId }) => partId);
  return parts.map(({ partId, name, form, grade, size, description }) => {
    const branches = (byPart.get(partId) ?? []).map(({ place, uom, onHand, reserved, onOrder, weightLb }) => {
      const branch = reader.viewer.branches[place ?? -1] ?? UNASSIGNED;
      return { branchId: branch.id, branchName: branch.name, uom, onHand, reserved, onOrder, weightLb };
    });
    const hasOneUnit = new Set(branches.map(({ uom }) => uom?.toLowerCase())).size === 1;
    return { partId, form, grade, size, description, name, uom: (hasOneUnit && branches[0]?.uom) || null, branches };
  });
}
