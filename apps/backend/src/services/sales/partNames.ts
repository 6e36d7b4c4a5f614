import { type Part, partName } from '@msd/domain';

import type { ScopedReader } from '../../scope/types';
import { PART_TEXT_COLUMNS } from '../operations/catalog';

/** The names of those parts that the branches in view stock. */
export async function loadPartNames(reader: ScopedReader, ids: (string | null)[]): Promise<Map<string | null, string>> {
  const partIds = [...new Set(ids)].filter((id) => id !== null);
  if (partIds.length === 0) return new Map();
  const parts = await reader.query<Omit<Part, 'name'>>(
    `SELECT ${PART_TEXT_COLUMNS} FROM stock_items WHERE part_id IN (SELECT unnest($partIds)) GROUP BY part_id`,
    { partIds },
  );
  return new Map(parts.map((part) => [part.partId, partName(part)]));
}
