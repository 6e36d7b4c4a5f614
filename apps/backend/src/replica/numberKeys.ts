import type { EntityName } from './types';

const NUMBERS: Partial<Record<EntityName, string[]>> = {
  order_lines: ['order_no', 'customer_po'],
  stock_lots: ['tag_no', 'heat_no'],
};

/** Each number that people search for is also stored without case, accents, spaces and hyphens, as `<column>_key`. */
export const numberKeysOf = (entity: EntityName, table: string): string[] =>
  (NUMBERS[entity] ?? []).map(
    (column) =>
      `replace(replace(replace(lower(strip_accents(${table}.${column})), '-', ''), ' ', ''), '''', '') AS ${column}_key`,
  );
