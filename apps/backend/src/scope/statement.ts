import type { Derivation, Queryable, Snapshot, SqlParams } from '../replica/types';

import { type Bounds, Conditions } from './bounds';
import { salesViewSql } from './salesViews';
import type { SalesView, ScopedDerivation } from './types';
import { type ViewName, VIEWS } from './views';

const VIEW_NAMES = Object.keys(VIEWS) as ViewName[];

interface Definitions {
  clauses: string[];
  params: SqlParams;
}

function defineViews(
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

export function queryWithin<Row>(
  snapshot: Snapshot,
  bounds: Bounds,
  sql: string,
  params?: SqlParams,
  sales?: Record<string, SalesView>,
): Promise<Row[]> {
  const words = new Set(sql.match(/\w+/g));
  const named = VIEW_NAMES.filter((name) => words.has(name));
  return run(snapshot, defineViews(snapshot, bounds, named, sales), sql, params);
}

const derivations = new WeakMap<object, Map<string, Derivation<unknown>>>();

export function deriveWithin<Value>(
  snapshot: Snapshot,
  bounds: Bounds,
  scoped: ScopedDerivation<Value>,
): Promise<Value> {
  const byScope = derivations.get(scoped) ?? new Map<string, Derivation<unknown>>();
  derivations.set(scoped, byScope);
  const definitions = defineViews(snapshot, bounds, scoped.views);
  const key = JSON.stringify(definitions);
  const derivation = (byScope.get(key) as Derivation<Value> | undefined) ?? {
    entities: [...new Set(scoped.views.flatMap((name) => VIEWS[name].entities))],
    build(current, previous) {
      const source: Queryable = { query: (sql, params) => run(current, definitions, sql, params) };
      return scoped.build(source, previous);
    },
  };
  byScope.set(key, derivation);
  return snapshot.derive(derivation);
}
