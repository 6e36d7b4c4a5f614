import { randomBytes } from 'node:crypto';

import Sqlite from 'better-sqlite3';
import { CompiledQuery, Kysely, SqliteDialect } from 'kysely';

import { loadEngine } from '../../src/erp/sources';
import { parseAddress } from '../../src/erp/sources/address';

export type EngineName = 'sqlite' | 'postgres' | 'mysql' | 'mssql';

/** Set by `npm run test:db`, or by you for a server of your own. The account must be able to create databases. */
export const SERVER_URLS = {
  postgres: process.env.MSD_TEST_POSTGRES_URL,
  mysql: process.env.MSD_TEST_MYSQL_URL,
  mssql: process.env.MSD_TEST_MSSQL_URL,
};

export interface Client {
  url: string;
  engine: EngineName;
  run<Row = any>(sql: string): Promise<Row[]>;
  close(): Promise<void>;
}

async function connectToServer(url: string, engine: EngineName): Promise<Pick<Client, 'run' | 'close'>> {
  const server = loadEngine(engine);
  const { driver, cut } = server.link(parseAddress(url, server.options), () => {});
  await driver.init();
  const connection = await driver.acquireConnection();
  return {
    run: async (sql) => (await connection.executeQuery<any>(CompiledQuery.raw(sql))).rows,
    async close() {
      await driver.releaseConnection(connection);
      await driver.destroy().catch(cut);
    },
  };
}

/** One connection that may write. */
export async function connectTo(url: string): Promise<Client> {
  const engine = url.slice(0, url.indexOf(':')) as EngineName;
  if (engine !== 'sqlite') return { url, engine, ...(await connectToServer(url, engine)) };
  const database = new Sqlite(url.slice('sqlite:'.length));
  database.pragma('journal_mode = WAL');
  const db = new Kysely({ dialect: new SqliteDialect({ database }) });
  return {
    url,
    engine,
    run: async (sql) => (await db.executeQuery<any>(CompiledQuery.raw(sql))).rows,
    close: async () => void database.close(),
  };
}

/** An empty database with a name of its own on that server. Answers with its URL. */
export async function createDatabase(serverUrl: string): Promise<string> {
  const url = new URL(serverUrl);
  url.pathname = `msd_test_${randomBytes(6).toString('hex')}`;
  const admin = await connectTo(serverUrl);
  await admin.run(`CREATE DATABASE ${url.pathname.slice(1)}`).finally(admin.close);
  return url.href;
}
