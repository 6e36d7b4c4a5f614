import type { ScopedReader } from '../../scope/types';

/** The names of those parts that the branches in view stock. */
export async function loadPartNames(reader: ScopedReader, ids: (string | null)[]): Promise<Map<string | null, string>> {
  const partIds = [...new Set(ids)].filter((id) => id !== null);
  if (partIds.length === 0) return new Map();
  const parts = await reader.query<{ id: string; name: string }>(
    `SELECT part_id AS id, min(coalesce(description, nullif(concat_ws(' ', form, grade, size), ''), part_id)) AS name
     FROM stock_items WHERE part_id IN (SELECT unnest($partIds)) GROUP BY 1`,
    { partIds },
  );
  return new Map(parts.map(({ id, name }) => [id, name]));
}
