import type { IsoTime } from './dates';

const MAX_CLOCK_LEAD_MS = 5 * 60_000;

/** `superseded`: a later write to the same subject stands. `replayed`: this very write was seen before. */
export type WriteOutcome = 'applied' | 'replayed' | 'superseded';

export interface WriteAttempt {
  sentAt: IsoTime;
  /** The time of the record or delete marker that now holds the subject. */
  storedAt: IsoTime | undefined;
  /** A write with this id and this `sentAt` was applied before. */
  seenBefore: boolean;
  now: Date;
}

/** Last write wins; of two with one time, the first to arrive. `updatedAt` is the time that the subject then holds. */
export function resolveWrite({ sentAt, storedAt, seenBefore, now }: WriteAttempt): {
  outcome: WriteOutcome;
  updatedAt: IsoTime;
} {
  // A wrong clock must not let one write outrank all that follow it.
  const time = Date.parse(sentAt) > now.getTime() + MAX_CLOCK_LEAD_MS ? now : new Date(sentAt);
  if (storedAt !== undefined && seenBefore) return { outcome: 'replayed', updatedAt: storedAt };
  if (storedAt !== undefined && time.getTime() <= Date.parse(storedAt)) {
    return { outcome: 'superseded', updatedAt: storedAt };
  }
  return { outcome: 'applied', updatedAt: time.toISOString() };
}
