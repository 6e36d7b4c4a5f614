import type {
  DateRange,
  ErpFeature,
  FactType,
  IsoDate,
  IsoMonth,
  Named,
  Role,
  SalesDimension,
  Sums,
  Target,
} from '@msd/domain';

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

/** What sales can be summed by. A dimension has a catch-all for rows that name no record, or none the user may see. */
interface SalesKeys extends Record<SalesDimension, Named> {
  day: IsoDate;
  /** The first day of the week or month, even where that is before the range. */
  week: IsoDate;
  month: IsoDate;
  type: FactType;
  part: string | null;
  document: string | null;
  isCredit: boolean;
  /** The `key` of the `customers` view: a small integer, and far cheaper than `customer` where there are many. */
  account: number | null;
  /** The salesperson who holds the customer's account now. */
  holderId: string | null;
}

interface SalesExtras {
  lines: number;
  /** A credit is no sale. */
  hasSale: boolean;
}

export type SalesKey = keyof SalesKeys;
export type SalesField = SalesKey | keyof SalesExtras;

/** `span` is the index into the summary's `ranges`. */
export type SalesRow<Field extends SalesField = never> = Pick<SalesKeys & SalesExtras, Field> & {
  span: number;
  sums: Sums;
};

export interface SalesSelection {
  /**
   * `credited` (the default) is what counts as the user's sales. `accounts` is the whole history of the customers
   * whom they see, whoever sold. The two differ only for a salesperson.
   */
  basis?: 'credited' | 'accounts';
  /** By row id, catch-all rows' too. */
  where?: Partial<Record<SalesDimension, string>>;
}

/** Invoices summed by range and `by`; all fact types if `type` is a key. Catch-all rows may repeat, so sum them again. */
export interface SalesSummary<Field extends SalesField = SalesField> extends SalesSelection {
  ranges: DateRange[];
  by: (Field & SalesKey)[];
  also?: (Field & keyof SalesExtras)[];
}

/** One page of invoice lines. `orderBy` is SQL over `date`, `sales`, `cost`, `weight_lb` and `uncosted_sales`. */
export interface SalesLinePage extends SalesSelection {
  range: DateRange;
  orderBy: string;
  limit: number;
  offset: number;
}

export type LineKey = SalesDimension | 'day' | 'document' | 'part';

/** Data worked out from scoped views. Users whose `views` hold the same rows share one copy. */
export interface ScopedDerivation<Value> {
  views: readonly ViewName[];
  /** `previous` is the value before the last change, for reusing what has not changed. Leave it as it is. */
  build(source: Queryable, previous: Value | undefined): Promise<Value>;
}

/** Like a derivation, but loaded only while it is in use, and again each day. */
export interface ScopedMemo<Value> {
  views: readonly (ViewName | 'sales')[];
  /** It can reach only `views`, and knows nothing of the user, so its result is safe to share. */
  load(source: ScopedSource): Promise<Value>;
}

export interface ScopedSource {
  today: IsoDate;
  has(feature: ErpFeature): boolean;
  /** The SQL sees only the views of `views.ts`, which are cut to the user and the branch filter. */
  query<Row>(sql: string, params?: SqlParams): Promise<Row[]>;
  /** In no particular order. */
  sales<Field extends SalesField = never>(summary: SalesSummary<Field>): Promise<SalesRow<Field>[]>;
  remember<Value>(memo: ScopedMemo<Value>): Promise<Value>;
}

/** All that a service can read. */
export interface ScopedReader extends ScopedSource {
  viewer: Viewer;
  /** The branches in view: the filter's, or all of the user's. */
  branches: Named[];
  derive<Value>(derivation: ScopedDerivation<Value>): Promise<Value>;
  salesLines(page: SalesLinePage): Promise<SalesRow<LineKey>[]>;
  /** How many of the customers whom the user sees bought in `range`. */
  countBuyers(range: DateRange): Promise<number>;
  /** Those whom the user may see, whatever the branch filter. By name. */
  salespeople(): Promise<VisibleSalesperson[]>;
  /** Null for a customer that is outside the scope or does not exist. */
  findCustomer(id: string): Promise<Named | null>;
  /** The targets that this view's sales may be compared with, for the months that `range` touches. */
  targets(range: DateRange): Promise<MonthlyTarget[]>;
  /** Whatever the branch filter. */
  targetAccess(): Promise<{ mayRead(target: TargetScope): boolean; mayWrite(target: TargetScope): boolean }>;
}
