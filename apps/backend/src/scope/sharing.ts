import type { IsoDate } from '@msd/domain';

import type { Derivation, EntityName, Snapshot } from '../replica/types';

import type { Bounds } from './bounds';
import { readSummary } from './sales';
import { Slot } from './slot';
import { defineViews, queryWithin } from './statement';
import type { ScopedDerivation, ScopedMemo, ScopedSource } from './types';
import { VIEWS } from './views';

type Views = ScopedMemo<unknown>['views'];

const SALES_ENTITIES: EntityName[] = ['sales_facts', 'branches', 'customers', 'salespeople'];

const derivations = new WeakMap<object, Map<string, Derivation<unknown>>>();

/** One derivation of `owner` serves all whose views have the same definitions, and so the same rows. */
function shared<Value>(
  snapshot: Snapshot,
  bounds: Bounds,
  owner: { views: Views },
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

const loader =
  <Value>(snapshot: Snapshot, bounds: Bounds, memo: ScopedMemo<Value>) =>
  (today: IsoDate): Promise<Value> =>
    memo.load(sourceWithin(snapshot, bounds, today, memo.views));

async function rememberWithin<Value>(
  snapshot: Snapshot,
  bounds: Bounds,
  today: IsoDate,
  memo: ScopedMemo<Value>,
): Promise<Value> {
  const slot = await shared<Slot<Value>>(snapshot, bounds, memo, async (current, previous) =>
    Slot.after(previous, loader(current, bounds, memo), current.ahead),
  );
  return slot.take(today, loader(snapshot, bounds, memo));
}

/** A shared result gets only its declared `views`, since it would not notice a change in any other. */
export function sourceWithin(snapshot: Snapshot, bounds: Bounds, today: IsoDate, views?: Views): ScopedSource {
  function mustHave(needed: Views): void {
    if (views && !needed.every((name) => views.includes(name)))
      throw new Error(`Declare the views ${needed.join(', ')}.`);
  }
  return {
    today,
    has: (feature) => !snapshot.missing.includes(feature),
    query: queryWithin(snapshot, bounds, views),
    async sales(summary) {
      mustHave(['sales']);
      return readSummary(snapshot, bounds, summary);
    },
    async remember(memo) {
      mustHave(memo.views);
      return rememberWithin(snapshot, bounds, today, memo);
    },
  };
}
