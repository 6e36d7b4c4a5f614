import type { IsoTime } from '../dates';
import type { RecordKind, RecordTypes } from '../records';
import type { WriteOutcome } from '../writes';

export interface DeleteMarker {
  /** See `recordSubject`. */
  subject: string;
  updatedAt: IsoTime;
}

/** `GET /{kind}`. With `?markers=true` it also lists the deletes, so that a device can date an edit after them. */
export interface RecordList<Kind extends RecordKind> {
  rows: RecordTypes[Kind][];
  markers?: DeleteMarker[];
}

/** `PUT /{kind}/{id}` and `DELETE /{kind}/{id}?updatedAt=`. A lost conflict is a 200 too. */
export interface WriteAnswer<Kind extends RecordKind> {
  outcome: WriteOutcome;
  /** What the subject holds now; null if it is deleted. */
  record: RecordTypes[Kind] | null;
  updatedAt: IsoTime;
}
