import type { ErpFeature, IsoDate, IsoMonth, Named, Role, Target } from '@msd/domain';

import type { Queryable } from '../replica/types';

export type { SqlParams } from '../replica/types';

/** A user as the ERP's profile has them now. */
export interface Viewer {
  /** The normalized username. */
  userId: string;
  erpUserCode: string;
  name: string;
  email: string | null;
  role: Role;
  /** Every branch, for management. */
  branches: Named[];
  salespersonId: string | null;
  scopeKey: string;
}

export type MonthlyTarget = Pick<Target, 'scope' | 'scopeId' | 'month' | 'amount'>;

/** The company's targets for the months from `first` to `last`, unfiltered. */
export type TargetSource = (first: IsoMonth, last: IsoMonth) => Promise<MonthlyTarget[]>;

/** All that a service can read. Its SQL sees only the views of `scope/views.ts`, cut to the user and the branch filter. */
export interface ScopedReader extends Queryable {
  viewer: Viewer;
  today: IsoDate;
  /** The branches in view: the filter's, or all of the user's. */
  branches: Named[];
  has(feature: ErpFeature): boolean;
}
