import type { ScopedDerivation, ScopedReader } from '../../scope/types';

/**
 * Shares one result among users with the same rows in `views`, until those rows or the day change.
 * `load` must read nothing else, and nothing of the user.
 */
export function remembered<Value>(
  views: ScopedDerivation<unknown>['views'],
  load: (reader: ScopedReader) => Promise<Value>,
): (reader: ScopedReader) => Promise<Value> {
  const slots: ScopedDerivation<{ day?: string; value?: Promise<Value> }> = { views, build: async () => ({}) };
  return async (reader) => {
    const slot = await reader.derive(slots);
    if (!slot.value || slot.day !== reader.today) {
      slot.day = reader.today;
      slot.value = load(reader);
      slot.value.catch(() => delete slot.value);
    }
    return slot.value;
  };
}
