import type { IsoTime, RecordKind, RecordTypes } from '@msd/domain';

/** What a subject holds on the server, as far as this device knows. */
export interface Version<Kind extends RecordKind = RecordKind> {
  /** Null once deleted. */
  record: RecordTypes[Kind] | null;
  updatedAt: IsoTime;
}

/** By subject. */
export type Versions<Kind extends RecordKind = RecordKind> = Record<string, Version<Kind>>;

export interface EditProblem {
  /** `refused` by the server, or `lost` to a later change. */
  reason: 'refused' | 'lost';
  /** Fit to show. */
  message: string;
}

/** A change that waits to be sent or, with a `problem`, to be seen and dismissed. */
export type Edit<Kind extends RecordKind = RecordKind> = {
  [Each in Kind]: {
    id: string;
    /** Its place in the queue. */
    order: number;
    kind: Each;
    action: 'save' | 'delete';
    /** As saved, or as it stood when deleted. `updatedAt` is the edit's time. */
    record: RecordTypes[Each];
    /** The save that this delete makes way for. If that is refused, this is called off. */
    replacedBy?: string;
    problem?: EditProblem;
  };
}[Kind];

export type FailedEdit = Edit & { problem: EditProblem };
