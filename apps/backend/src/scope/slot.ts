import type { IsoDate } from '@msd/domain';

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

  /** A slow value that is in use is loaded at once, so that no request waits for it. Others wait to be asked for. */
  static async after<Value>(previous: Slot<Value> | undefined, load: Load<Value>): Promise<Slot<Value>> {
    const slot = new Slot<Value>();
    if (previous?.held && previous.tookMs > SLOW_MS && performance.now() - previous.askedAt < IN_USE_MS) {
      slot.askedAt = previous.askedAt;
      // If it fails, the request that needs it tries again and reports the error.
      await slot.fill(previous.held.day, load).catch(() => undefined);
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
      () => delete this.held,
    );
    return value;
  }
}
