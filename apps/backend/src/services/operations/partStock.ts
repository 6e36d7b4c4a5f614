import { type BranchStock, partName, type PartStock, type PartText } from '@msd/domain';

import type { ScopedReader } from '../../scope/types';
import { groupBy } from '../groupBy';

import { BRANCH_COLUMNS, LACKS_WEIGHT, weightOf } from './stockSql';

/** Each part with its quantities at the branches in view. */
export async function withBranchStock(reader: ScopedReader, parts: PartText[]): Promise<PartStock[]> {
  if (parts.length === 0) return [];
  const rows = await reader.query<BranchStock & { partId: string }>(
    `SELECT part_id AS "partId", ${BRANCH_COLUMNS}, min(uom) AS uom,
       sum(on_hand) AS "onHand", sum(reserved) AS reserved, sum(on_order) AS "onOrder",
       CASE WHEN NOT bool_or(${LACKS_WEIGHT}) THEN round(sum(${weightOf('on_hand')}), 4) END AS "weightLb"
     FROM stock_items LEFT JOIN branches ON branches.id = branch_id
     WHERE part_id IN (SELECT unnest($partIds))
     GROUP BY part_id, branches.id, branches.name, lower(uom) ORDER BY branches.name NULLS LAST, 2, 4`,
    { partIds: parts.map(({ partId }) => partId) },
  );
  const byPart = groupBy(rows, ({ partId }) => partId);
  return parts.map(({ partId, form, grade, size, description }) => {
    const branches = (byPart.get(partId) ?? []).map(({ partId: _, ...branch }) => branch);
    const hasOneUnit = new Set(branches.map(({ uom }) => uom?.toLowerCase())).size === 1;
    const text = { partId, form, grade, size, description };
    return { ...text, name: partName(text), uom: (hasOneUnit && branches[0]?.uom) || null, branches };
  });
}
