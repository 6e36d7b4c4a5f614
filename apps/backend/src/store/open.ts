import fs from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  Kysely,
  PostgresDialect,
  sql,
  SqliteDialect,
  SqliteDriver,
  type TransactionSettings,
} from 'kysely';
import pg from 'pg';

import type { Settings } from '../settings';

import { migrate } from './migrations';
import type { Store, Tables } from './schema';

export type StoreSettings = Pick<Settings, 'dataDir' | 'storeUrl'>;

const POSTGRES_WAIT_MS = 10_000;

/** Takes the write lock at the start, so that a command and the server wait for each other instead of failing. */
class ImmediateSqliteDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings): Promise<void> {
    await connection.executeQuery(
      CompiledQuery.raw(settings?.accessMode === 'read only' ? 'BEGIN' : 'BEGIN IMMEDIATE'),
    );
  }
}

export function connectSqlite(file: string): Store {
  // It holds password hashes and private notes, so only its owner may read it.
  if (!fs.existsSync(file)) fs.writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  const database = async (): Promise<Sqlite.Database> => {
    const connection = new Sqlite(file);
    connection.pragma('journal_mode = WAL');
    connection.pragma('synchronous = FULL');
    return connection;
  };
  const dialect = new SqliteDialect({ database });
  dialect.createDriver = () => new ImmediateSqliteDriver({ database });
  const db = new Kysely<Tables>({ dialect });
  return { db, exclusive: (_lock, work) => db.transaction().execute(work), close: () => db.destroy() };
}

function connectPostgres(connectionString: string): Store {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: POSTGRES_WAIT_MS });
  // A lost connection fails its query and is replaced by the pool. Unheard, its event would end the process.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  return {
    db,
    exclusive: (lock, work) =>
      db.transaction().execute(async (transaction) => {
        await sql`SELECT pg_advisory_xact_lock(hashtext(${lock}))`.execute(transaction);
        return work(transaction);
      }),
    close: () => db.destroy(),
  };
}

export const storeFile = (dataDir: string): string => path.join(dataDir, 'store.sqlite');

/** Never the address itself, which may hold a password. */
export const storeName = ({ dataDir, storeUrl }: StoreSettings): string =>
  storeUrl ? 'the database of MSD_STORE_URL' : storeFile(dataDir);

export async function openStore(settings: StoreSettings): Promise<Store> {
  const { dataDir, storeUrl } = settings;
  let store: Store | undefined;
  try {
    if (!storeUrl) fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    store = storeUrl ? connectPostgres(storeUrl) : connectSqlite(storeFile(dataDir));
    await migrate(store);
    return store;
  } catch (cause) {
    await store?.close();
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(`Cannot open the store in ${storeName(settings)}: ${message || code}`);
  }
}

export async function withStore<Result>(
  settings: StoreSettings,
  work: (store: Store) => Promise<Result>,
): Promise<Result> {
  const store = await openStore(settings);
  try {
    return await work(store);
  } finally {
    await store.close();
  }
}
