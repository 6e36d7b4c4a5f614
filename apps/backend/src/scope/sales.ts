import type { DateRange, Sums } from '@msd/domain';

import type { Columns, Snapshot } from '../replica/types';

import { type Bounds, Conditions } from './bounds';
import { namesWithin, type SalesNames } from './names';
import { buyersSql, LINE_KEYS, linesSql, summarySql } from './salesSql';
import type { LineKey, SalesField, SalesLinePage, SalesRow, SalesSummary } from './types';

type Statement = (where: Conditions, names: SalesNames) => string;

async function run(snapshot: Snapshot, bounds: Bounds, statement: Statement): Promise<[Columns, SalesNames]> {
  const [where, names] = [new Conditions(bounds), await namesWithin(snapshot, bounds)];
  return [await snapshot.queryColumns(statement(where, names), where.params), names];
}

function sumsReader({ missing }: Snapshot, columns: Columns): (at: number) => Sums {
  const totals = (name: string, isKnown = true): Float64Array | undefined =>
    isKnown ? (columns[`${name} total`] as Float64Array) : undefined;
  const [hasCost, hasWeight] = [!missing.includes('cost'), !missing.includes('weight')];
  const [sales, costs, weights] = [totals('sales'), totals('cost', hasCost), totals('weight_lb', hasWeight)];
  const uncosted = totals('uncosted_sales', hasCost);
  return (at) => {
    const sums: Sums = {
      sales: sales?.[at] ?? 0,
      cost: costs ? (costs[at] ?? 0) : null,
      weightLb: weights ? (weights[at] ?? 0) : null,
    };
    if (uncosted?.[at]) sums.uncostedSales = uncosted[at];
    return sums;
  };
}

async function readRows<Field extends SalesField>(
  snapshot: Snapshot,
  bounds: Bounds,
  fields: readonly Field[],
  statement: Statement,
): Promise<SalesRow<Field>[]> {
  const [columns, names] = await run(snapshot, bounds, statement);
  const sumsAt = sumsReader(snapshot, columns);
  const rows = (columns.span as number[]).map((span, at): Record<string, unknown> => ({ span, sums: sumsAt(at) }));
  const namers: Partial<Record<SalesField, (key: unknown) => unknown>> = names;
  for (const field of fields) {
    const [keys = [], name] = [columns[field], namers[field]];
    rows.forEach((row, at) => (row[field] = name ? name(keys[at]) : keys[at]));
  }
  return rows as SalesRow<Field>[];
}

export const readSummary = <Field extends SalesField>(
  snapshot: Snapshot,
  bounds: Bounds,
  summary: SalesSummary<Field>,
): Promise<SalesRow<Field>[]> =>
  readRows<Field>(snapshot, bounds, [...summary.by, ...(summary.also ?? [])], (...scope) =>
    summarySql(summary, ...scope),
  );

export const readLines = (snapshot: Snapshot, bounds: Bounds, page: SalesLinePage): Promise<SalesRow<LineKey>[]> =>
  readRows(snapshot, bounds, LINE_KEYS, (...scope) => linesSql(page, ...scope));

export async function countBuyers(snapshot: Snapshot, bounds: Bounds, range: DateRange): Promise<number> {
  const [{ buyers }] = await run(snapshot, bounds, (...scope) => buyersSql(range, ...scope));
  return Number(buyers?.[0]);
}
