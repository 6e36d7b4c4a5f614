import { openSqlite } from './sqlite';
import type { Source } from './types';

/** Connects at the first read. */
export function openSource(erpUrl: string, timeZone: string): Source {
  void timeZone;
  const [, scheme = '', rest = ''] = /^(\w+):(.*)$/s.exec(erpUrl.trim()) ?? [];
  if (scheme.toLowerCase() === 'sqlite') return openSqlite(rest.replace(/^\/\//, ''));
  throw new Error('MSD_ERP_URL must start with sqlite:, postgres://, mysql:// or mssql://');
}
