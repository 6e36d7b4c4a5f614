import { addSums, grossProfit, marginPercent, type Named, type Sums } from '@msd/domain';

import type { SalesRow, ScopedSource } from '../../scope/types';
import type { Criterion, SortValues } from '../paging';

export const noSums = (reader: ScopedSource): Sums => ({
  sales: 0,
  cost: reader.has('cost') ? 0 : null,
  weightLb: reader.has('weight') ? 0 : null,
});

export const totalOf = (reader: ScopedSource, rows: readonly Pick<SalesRow, 'sums'>[] = []): Sums =>
  addSums(
    noSums(reader),
    rows.map(({ sums }) => sums),
  );

export interface ComparedRow {
  named: Named;
  sums: Sums;
  prior: Sums;
}

export const MOST_SALES: Criterion<{ sums: Sums }> = { read: ({ sums }) => sums.sales, descending: true };

/** One row for each name, with span 0 as its `sums` and span 1 as its `prior`. */
export function compareSpans<Row extends SalesRow>(
  reader: ScopedSource,
  rows: readonly Row[],
  nameOf: (row: Row) => Named,
): ComparedRow[] {
  const zero = noSums(reader);
  const byId = new Map<string, ComparedRow>();
  for (const row of rows) {
    const named = nameOf(row);
    let compared = byId.get(named.id);
    if (!compared) byId.set(named.id, (compared = { named, sums: zero, prior: zero }));
    const side = row.span === 0 ? 'sums' : 'prior';
    compared[side] = compared[side] === zero ? row.sums : addSums(zero, [compared[side], row.sums]);
  }
  return [...byId.values()];
}

export const sumsSorts = <Row>(
  sumsOf: (row: Row) => Sums,
): SortValues<Row, 'sales' | 'profit' | 'margin' | 'weight'> => ({
  sales: (row) => sumsOf(row).sales,
  profit: (row) => grossProfit(sumsOf(row)),
  margin: (row) => marginPercent(sumsOf(row)),
  weight: (row) => sumsOf(row).weightLb,
});
