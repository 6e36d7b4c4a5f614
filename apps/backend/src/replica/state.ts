import type { IsoTime } from '@msd/domain';

import type { EntityName, Queryable } from './types';

/** One bucket of rows as the ERP summed it up. */
export interface Fingerprint {
  size: number;
  tally: string;
  hash: string;
}

export type Fingerprints = Record<number, Fingerprint>;

export const rowsIn = (set: Fingerprints): number => Object.values(set).reduce((sum, { size }) => sum + size, 0);

/** What the replica holds of an entity. */
export interface EntityState {
  /** The mapping's columns and their types. Fingerprints of different shapes can't be compared. */
  shape: string;
  fields: string[];
  fingerprints: Fingerprints;
}

export const STATE_TABLES = `
CREATE SCHEMA sync;
CREATE TABLE sync.replica (signature VARCHAR NOT NULL, version BIGINT NOT NULL);
CREATE TABLE sync.entities (name VARCHAR NOT NULL, state VARCHAR NOT NULL, read_at VARCHAR NOT NULL);
`;

export async function readStates(database: Queryable): Promise<Map<EntityName, EntityState>> {
  const rows = await database.query<{ name: EntityName; state: string }>('SELECT name, state FROM sync.entities');
  return new Map(rows.map(({ name, state }) => [name, JSON.parse(state)]));
}

export async function saveState(transaction: Queryable, name: EntityName, state?: EntityState): Promise<void> {
  await transaction.query('DELETE FROM sync.entities WHERE name = $name', { name });
  if (!state) return;
  await transaction.query(`INSERT INTO sync.entities VALUES ($name, $state, '')`, {
    name,
    state: JSON.stringify(state),
  });
}

export async function markRead(transaction: Queryable, readAt: IsoTime, heldBack: readonly string[]): Promise<void> {
  const sql = 'UPDATE sync.entities SET read_at = $readAt WHERE NOT list_contains($heldBack, name)';
  await transaction.query(sql, { readAt, heldBack });
}

/** The figures are as old as the entity that has gone unread the longest. */
export async function oldestRead(database: Queryable): Promise<IsoTime> {
  const [oldest] = await database.query<{ at: IsoTime }>('SELECT min(read_at) AS at FROM sync.entities');
  return oldest?.at ?? '';
}
