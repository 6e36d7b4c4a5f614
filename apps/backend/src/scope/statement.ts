import type { Queryable, Snapshot, SqlParams } from '../replica/types';

import { type Bounds, Conditions } from './bounds';
import { type ViewName, VIEWS } from './views';

const VIEW_NAMES = Object.keys(VIEWS) as ViewName[];

export function defineViews(
  snapshot: Snapshot,
  bounds: Bounds,
  names: readonly ViewName[],
): { clauses: string[]; params: SqlParams } {
  const where = new Conditions(bounds);
  const hasInvoices = !snapshot.missing.includes('invoices');
  const clauses = names.map((name) => `${name} AS NOT MATERIALIZED (${VIEWS[name].sql(where, hasInvoices)})`);
  return { clauses, params: where.params };
}

/** The tables live in a schema that the SQL may not name, so the `allowed` views are all that it can reach. */
export function queryWithin(
  snapshot: Snapshot,
  bounds: Bounds,
  allowed: readonly string[] = VIEW_NAMES,
): Queryable['query'] {
  return (sql, own) => {
    if (/\berp\b/i.test(sql)) throw new Error('A service may read the scoped views only.');
    const words = new Set(sql.match(/\w+/g));
    const named = VIEW_NAMES.filter((name) => words.has(name) && allowed.includes(name));
    const { clauses, params } = defineViews(snapshot, bounds, named);
    if (clauses.length === 0) return snapshot.query(sql, own);
    const rest = sql.replace(/^\s*(WITH\b)?/i, (_, keyword) => (keyword ? ', ' : ' '));
    return snapshot.query(`WITH ${clauses.join(', ')}${rest}`, { ...own, ...params });
  };
}
