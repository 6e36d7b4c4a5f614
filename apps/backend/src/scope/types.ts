import type { DateRange, ErpFeature, IsoDate, IsoMonth, Named, Role, SalesDimension, Target } from '@msd/domain';

import type { Queryable, SqlParams } from '../replica/types';

import type { ViewName } from './views';

export type { Queryable, SqlParams } from '../replica/types';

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

export type TargetScope = Pick<Target, 'scope' | 'scopeId'>;
export type MonthlyTarget = TargetScope & Pick<Target, 'month' | 'amount'>;

/** The company's targets for the months from `first` to `last`, unfiltered. */
export type TargetSource = (first: IsoMonth, last: IsoMonth) => Promise<MonthlyTarget[]>;

export interface VisibleSalesperson extends Named {
  /** Their home branch, if the user may see it. */
  branch: Named | null;
  /** Their target is set against their sales in these branches; null for everywhere. */
  targetBranchIds: string[] | null;
  /** The view has all of those branches, and so may show their target. */
  targetInView: boolean;
  basedInView: boolean;
}

export type SalesKey = SalesDimension | 'account' | 'date' | 'month' | 'type' | 'part' | 'document' | 'isCredit';

interface SalesSelection {
  /**
   * `credited` (the default) is what counts as the user's sales. `accounts` is the whole history of the customers
   * whom they see, whoever sold. The two differ only for a salesperson.
   */
  basis?: 'credited' | 'accounts';
  /** By row id, catch-all rows' too. */
  where?: Partial<Record<SalesDimension, string>>;
}

/**
 * Invoices summed by `span` (the index into `ranges`) and the keys in `by`; all fact types if `type` is one of them.
 * Columns: `sales`, `cost`, `weight_lb`, `uncosted_sales`, `lines`, `last_sale_date`, and each key by its own name.
 * A dimension gives `<name>_id` and `<name>_name`, and its catch-all rows may repeat, so sum them again.
 * `account` is the `key` of the `customers` view: it is far cheaper than `customer`, and its rows come unsummed.
 */
export interface SalesSummary extends SalesSelection {
  ranges: DateRange[];
  by: SalesKey[];
}

/** One page of invoice lines, with every key and `position`. `orderBy` is SQL over `date` and the measures. */
export interface SalesLinePage extends SalesSelection {
  range: DateRange;
  orderBy: string;
  limit: number;
  offset: number;
}

export type SalesView = SalesSummary | SalesLinePage;

/** Data worked out from scoped views. Users whose `views` hold the same rows share one copy. */
export interface ScopedDerivation<Value> {
  views: readonly ViewName[];
  /** `previous` is the value before the last change, for reusing what has not changed. Leave it as it is. */
  build(source: Queryable, previous: Value | undefined): Promise<Value>;
}

/** Like a derivation, but loaded only when asked for, and again each day. */
export interface ScopedMemo<Value> {
  views: readonly (ViewName | 'sales')[];
  /** It can reach only `views`, and knows nothing of the user, so its result is safe to share. */
  load(source: ScopedSource): Promise<Value>;
}

export interface ScopedSource {
  today: IsoDate;
  has(feature: ErpFeature): boolean;
  /** The SQL sees only the views of `views.ts` and those of `sales`, all cut to the user and the branch filter. */
  query<Row>(sql: string, params?: SqlParams, sales?: Record<string, SalesView>): Promise<Row[]>;
}

/** All that a service can read. */
export interface ScopedReader extends ScopedSource {
  viewer: Viewer;
  /** The branches in view: the filter's, or all of the user's. */
  branches: Named[];
  derive<Value>(derivation: ScopedDerivation<Value>): Promise<Value>;
  remember<Value>(memo: ScopedMemo<Value>): Promise<Value>;
  /** Those whom the user may see, whatever the branch filter. By name. */
  salespeople(): Promise<VisibleSalesperson[]>;
  /** Null for a customer that is outside the scope or does not exist. */
  findCustomer(id: string): Promise<Named | null>;
  /** The targets that this view's sales may be compared with, for the months that `range` touches. */
  targets(range: DateRange): Promise<MonthlyTarget[]>;
  /** Whatever the branch filter. */
  targetAccess(): Promise<{ mayRead(target: TargetScope): boolean; mayWrite(target: TargetScope): boolean }>;
}
