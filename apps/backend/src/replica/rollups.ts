import { type IsoDate, monthStart } from '@msd/domain';

import type { EntityName, Queryable } from './types';

/** What one sync changed. `factDays` includes days whose facts took a new branch from their customer. */
export interface ReplicaChanges {
  entities: ReadonlySet<EntityName>;
  factDays: readonly IsoDate[] | 'all';
}

export const ROLLUP_TABLES = `
CREATE TABLE erp.day_totals (date DATE NOT NULL, sales DECIMAL(18,4));
`;

/** Runs inside the sync's transaction, after the entities are written. */
export async function refreshRollups(transaction: Queryable, changes: ReplicaChanges): Promise<void> {
  void [transaction, changes, monthStart];
}
