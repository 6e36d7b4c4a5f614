import { DEFAULT_PAGE_SIZE, DEFAULT_PERIOD, type ReadRequest } from '@msd/domain';

export const READ_KEY_START = 'read/';

const DEFAULTS: Record<string, unknown> = { q: '', period: DEFAULT_PERIOD, limit: DEFAULT_PAGE_SIZE, offset: 0 };

/** Equal reads have equal keys, whatever the order of their parameters. */
export function readKey({ name, params }: ReadRequest): string {
  const entries = Object.entries(params)
    .map(([param, value]): [string, unknown] => [param, param === 'q' ? String(value ?? '').trim() : value])
    .filter(([param, value]) => value !== undefined && value !== DEFAULTS[param])
    .sort(([a], [b]) => (a < b ? -1 : 1));
  return READ_KEY_START + JSON.stringify({ name, params: Object.fromEntries(entries) });
}

export const requestOf = (key: string): ReadRequest => JSON.parse(key.slice(READ_KEY_START.length)) as ReadRequest;
