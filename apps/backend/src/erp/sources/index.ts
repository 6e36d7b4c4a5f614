import { parseAddress } from './address';
import { type Engine, openServer } from './server';
import { openSqlite } from './sqlite';
import type { Source } from './types';

/* eslint-disable @typescript-eslint/no-require-imports -- Each driver takes 15 to 30 MB, so only the one in use is loaded. */
const postgres = (): Engine => require('./postgres').POSTGRES;
const mysql = (): Engine => require('./mysql').MYSQL;
const mssql = (): Engine => require('./mssql').MSSQL;
/* eslint-enable @typescript-eslint/no-require-imports */

const ENGINES = new Map(Object.entries({ postgres, postgresql: postgres, mysql, mariadb: mysql, mssql }));

export function loadEngine(scheme: string): Engine {
  const load = ENGINES.get(scheme.toLowerCase());
  if (!load) throw new Error('MSD_ERP_URL must start with sqlite:, postgres://, mysql:// or mssql://');
  return load();
}

/** Connects at the first read. */
export function openSource(erpUrl: string, timeZone: string): Source {
  const [, scheme = '', rest = ''] = /^(\w+):(.*)$/s.exec(erpUrl) ?? [];
  if (scheme.toLowerCase() === 'sqlite') return openSqlite(rest.replace(/^\/\//, ''));
  const engine = loadEngine(scheme);
  return openServer(engine, parseAddress(erpUrl, engine.options), timeZone);
}
