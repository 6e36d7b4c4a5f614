import type { Derivation, EntityName, Snapshot } from '../replica/types';

import type { Bounds } from './bounds';
import { defineViews, queryWithin } from './statement';
import type { ScopedDerivation, ScopedMemo, ScopedSource } from './types';
import { VIEWS } from './views';

const SALES_ENTITIES: EntityName[] = ['sales_facts', 'branches', 'customers', 'salespeople'];

const derivations = new WeakMap<object, Map<string, Derivation<unknown>>>();

/** One derivation of `owner` serves all whose views have the same definitions, and so the same rows. */
function shared<Value>(
  snapshot: Snapshot,
  bounds: Bounds,
  owner: Pick<ScopedMemo<unknown>, 'views'>,
  build: Derivation<Value>['build'],
): Promise<Value> {
  const views = owner.views.filter((name) => name !== 'sales');
  const readsSales = owner.views.includes('sales');
  const key = JSON.stringify([defineViews(snapshot, bounds, views), readsSales && bounds]);
  const byScope = derivations.get(owner) ?? new Map<string, Derivation<unknown>>();
  const derivation = (byScope.get(key) as Derivation<Value> | undefined) ?? {
    entities: [...views.flatMap((name) => VIEWS[name].entities), ...(readsSales ? SALES_ENTITIES : [])],
    build,
  };
  derivations.set(owner, byScope.set(key, derivation));
  return snapshot.derive(derivation);
}

export const deriveWithin = <Value>(
  snapshot: Snapshot,
  bounds: Bounds,
  scoped: ScopedDerivation<Value>,
): Promise<Value> =>
  shared<Value>(snapshot, bounds, scoped, (current, previous) =>
    scoped.build({ query: queryWithin(current, bounds, scoped.views) }, previous),
  );

const emptySlot = async (): Promise<object> => ({});

export async function rememberWithin<Value>(
  snapshot: Snapshot,
  bounds: Bounds,
  { today, has }: ScopedSource,
  memo: ScopedMemo<Value>,
): Promise<Value> {
  const slot = await shared<{ day?: string; value?: Promise<Value> }>(snapshot, bounds, memo, emptySlot);
  if (!slot.value || slot.day !== today) {
    slot.day = today;
    slot.value = memo.load({ today, has, query: queryWithin(snapshot, bounds, memo.views) });
    slot.value.catch(() => delete slot.value);
  }
  return slot.value;
}
