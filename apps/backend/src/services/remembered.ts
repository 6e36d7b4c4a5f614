import type { ScopedMemo, ScopedSource } from '../scope/types';

/** Shares one result among users with the same rows in `views`, until those rows or the day change. */
export function remembered<Value>(
  views: ScopedMemo<Value>['views'],
  load: ScopedMemo<Value>['load'],
): (reader: ScopedSource) => Promise<Value> {
  const memo = { views, load };
  return (reader) => reader.remember(memo);
}
