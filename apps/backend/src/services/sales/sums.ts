import { addSums, type Sums } from '@msd/domain';

import type { ScopedReader } from '../../scope/types';

/** The measures of a sales view. Null where no fact had a value. */
export type SumColumns<Prefix extends string = ''> = Record<
  `${Prefix}${'sales' | 'cost' | 'weight_lb' | 'uncosted_sales'}`,
  number | null
>;

export function toSums<Prefix extends string = ''>(
  reader: ScopedReader,
  row: Partial<SumColumns<NoInfer<Prefix>>>,
  prefix?: Prefix,
): Sums {
  const column = (name: string): number => (row as Record<string, number | null>)[`${prefix ?? ''}${name}`] ?? 0;
  const uncostedSales = reader.has('cost') ? column('uncosted_sales') : 0;
  return {
    sales: column('sales'),
    cost: reader.has('cost') ? column('cost') : null,
    weightLb: reader.has('weight') ? column('weight_lb') : null,
    ...(uncostedSales !== 0 && { uncostedSales }),
  };
}

export const totalOf = (reader: ScopedReader, rows: readonly SumColumns[]): Sums =>
  addSums(
    toSums(reader, {}),
    rows.map((row) => toSums(reader, row)),
  );

/** Sums each measure under its own name, over the rows that meet `when`. */
export const sumColumns = (when = 'true', prefix = ''): string =>
  ['sales', 'cost', 'weight_lb', 'uncosted_sales']
    .map((name) => `coalesce(sum(CASE WHEN ${when} THEN ${name} END), 0) AS ${prefix}${name}`)
    .join(', ');

/** For ordering rows in SQL only: the figures themselves are worked out by the app. */
export function sortExpressions(prefix = ''): Record<'sales' | 'profit' | 'margin' | 'weight' | 'price', string> {
  const costedSales = `(${prefix}sales - coalesce(${prefix}uncosted_sales, 0))`;
  const profit = `(${costedSales} - coalesce(${prefix}cost, 0))`;
  const price = `${prefix}sales / nullif(${prefix}weight_lb, 0)`;
  return {
    sales: `${prefix}sales`,
    profit,
    margin: `(CASE WHEN ${prefix}sales > 0 AND ${costedSales} > 0 THEN ${profit} / ${costedSales} END)`,
    weight: `${prefix}weight_lb`,
    price: `(CASE WHEN ${price} >= 0 THEN ${price} END)`,
  };
}
