import type { Snapshot, SqlParams } from '../replica/types';

import { type Bounds, Conditions } from './bounds';
import { salesViewSql } from './salesViews';
import type { SalesView, ScopedMemo, ScopedSource } from './types';
import { type ViewName, VIEWS } from './views';

const VIEW_NAMES = Object.keys(VIEWS) as ViewName[];

interface Definitions {
  clauses: string[];
  params: SqlParams;
}

export function defineViews(
  snapshot: Snapshot,
  bounds: Bounds,
  names: readonly ViewName[],
  sales: Record<string, SalesView> = {},
): Definitions {
  const where = new Conditions(bounds);
  const hasInvoices = !snapshot.missing.includes('invoices');
  const clauses = [
    ...names.map((name) => `${name} AS NOT MATERIALIZED (${VIEWS[name].sql(where, hasInvoices)})`),
    ...Object.entries(sales).map(([name, view]) => `${name} AS (${salesViewSql(view, where)})`),
  ];
  return { clauses, params: where.params };
}

/** The tables live in a schema that the SQL may not name, so the views defined ahead of it are all that it can reach. */
function run<Row>(snapshot: Snapshot, { clauses, params }: Definitions, sql: string, own?: SqlParams): Promise<Row[]> {
  if (/\berp\b/i.test(sql)) throw new Error('A service may read the scoped views only.');
  if (clauses.length === 0) return snapshot.query(sql, own);
  const rest = sql.replace(/^\s*(WITH\b)?/i, (_, keyword) => (keyword ? ', ' : ' '));
  return snapshot.query(`WITH ${clauses.join(', ')}${rest}`, { ...own, ...params });
}

/** `allowed` limits the views further. */
export function queryWithin(
  snapshot: Snapshot,
  bounds: Bounds,
  allowed: ScopedMemo<unknown>['views'] = [...VIEW_NAMES, 'sales'],
): ScopedSource['query'] {
  return (sql, params, sales) => {
    const words = new Set(sql.match(/\w+/g));
    const named = VIEW_NAMES.filter((name) => words.has(name) && allowed.includes(name));
    return run(snapshot, defineViews(snapshot, bounds, named, allowed.includes('sales') ? sales : {}), sql, params);
  };
}
