import { parseAddress } from './address';
import { type Engine, openServer } from './server';
import { openSqlite } from './sqlite';
import type { Source } from './types';

const postgres = async (): Promise<Engine> => (await import('./postgres')).POSTGRES;
const mysql = async (): Promise<Engine> => (await import('./mysql')).MYSQL;
const mssql = async (): Promise<Engine> => (await import('./mssql')).MSSQL;

/** Only the driver in use is loaded, which shortens each start. */
const ENGINES = new Map(Object.entries({ postgres, postgresql: postgres, mysql, mariadb: mysql, mssql }));

export async function loadEngine(scheme: string): Promise<Engine> {
  const load = ENGINES.get(scheme.toLowerCase());
  if (!load) throw new Error('MSD_ERP_URL must start with sqlite:, postgres://, mysql:// or mssql://');
  return load();
}

/** Connects at the first read. */
export async function openSource(erpUrl: string, timeZone: string): Promise<Source> {
  const [, scheme = '', rest = ''] = /^(\w+):(.*)$/s.exec(erpUrl) ?? [];
  if (scheme.toLowerCase() === 'sqlite') return openSqlite(rest.replace(/^\/\//, ''));
  const engine = await loadEngine(scheme);
  return openServer(engine, parseAddress(erpUrl, engine.options), timeZone);
}
