import type { IsoDate } from '@msd/domain';

import type { Snapshot } from '../replica/types';

/** A wait that a user would notice. */
const SLOW_MS = 40;
/** A few of the app's polls. */
const IN_USE_MS = 5 * 60_000;

type Load<Value> = (day: IsoDate) => Promise<Value>;

/** Holds one remembered value, for one day and one version of its rows. */
export class Slot<Value> {
  private held?: { day: IsoDate; value: Promise<Value> };
  private askedAt = -Infinity;
  private tookMs = 0;

  /** A slow value that is in use is loaded `ahead`, so that no request waits for it. Others wait to be asked for. */
  static after<Value>(previous: Slot<Value> | undefined, load: Load<Value>, ahead: Snapshot['ahead']): Slot<Value> {
    const slot = new Slot<Value>();
    if (previous?.held && previous.tookMs > SLOW_MS && performance.now() - previous.askedAt < IN_USE_MS) {
      const { day } = previous.held;
      slot.askedAt = previous.askedAt;
      ahead(() => slot.held?.value ?? slot.fill(day, load));
    }
    return slot;
  }

  take(day: IsoDate, load: Load<Value>): Promise<Value> {
    this.askedAt = performance.now();
    return this.held?.day === day ? this.held.value : this.fill(day, load);
  }

  private fill(day: IsoDate, load: Load<Value>): Promise<Value> {
    const started = performance.now();
    const value = load(day);
    this.held = { day, value };
    value.then(
      () => (this.tookMs = performance.now() - started),
      () => this.held?.value === value && delete this.held,
    );
    return value;
  }
}
