import type { Target } from '@msd/domain';

import type { MonthlyTarget, TargetSource } from '../scope/types';

import { readCounter } from './counters';
import { placeOf, readSlots } from './records';
import type { Store } from './schema';

/** Keeps the targets in memory. Each read checks a counter, so a write through any server shows at once. */
export function createTargetSource({ db }: Store): TargetSource {
  let loaded: { revision: number; targets: MonthlyTarget[] } | undefined;

  return async (first, last) => {
    const revision = await readCounter(db, 'targets');
    let current = loaded;
    if (current?.revision !== revision) {
      const slots = await readSlots<Target>(db, placeOf('targets', ''));
      const targets = slots
        .flatMap(({ record }) => record ?? [])
        .map(({ scope, scopeId, month, amount }) => ({ scope, scopeId, month, amount }));
      current = loaded = { revision, targets };
    }
    return current.targets.filter(({ month }) => month >= first && month <= last);
  };
}
