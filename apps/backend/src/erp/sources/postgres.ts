import { Socket } from 'node:net';

import { PostgresDialect } from 'kysely';
import { Pool, type PoolClient, types } from 'pg';

import { copyLines } from './postgresCopy';
import { CONNECT_TIMEOUT_MS, type Engine, LOCK_TIMEOUT_MS } from './server';
import { type ColumnKind, type Dialect, doubleQuoted, FIELD_SEPARATOR, isCalendarKind, type Operand } from './types';

const { builtins } = types;
const KINDS: Record<number, ColumnKind> = {
  [builtins.INT2]: 'integer',
  [builtins.INT4]: 'integer',
  [builtins.INT8]: 'integer',
  [builtins.NUMERIC]: 'decimal',
  [builtins.MONEY]: 'decimal',
  [builtins.FLOAT4]: 'float',
  [builtins.FLOAT8]: 'float',
  [builtins.DATE]: 'date',
  [builtins.TIMESTAMP]: 'timestamp',
  [builtins.TIMESTAMPTZ]: 'instant',
};

/** The session is in the company's zone, so an instant's date is the company's. */
function text({ sql, kind }: Operand): string {
  if (isCalendarKind(kind)) return `${sql}::date`;
  return kind === 'decimal' ? `${sql}::numeric` : sql;
}

const line = (texts: string[]): string => `concat(${texts.join(`, '${FIELD_SEPARATOR}', `)})`;

/** Decimals and dates are hashed as they are stored, since spelling them out takes longer than the hash. */
function seededHash(seed: string, value: Operand): string {
  const sql = text(value);
  if (value.kind === 'decimal') {
    // PostgreSQL's hash of a numeric has no sign. This also tells NULL from 0.
    const sign = `coalesce(numeric_cmp(${sql}, 0), 2)`;
    return `hashint4extended(${sign}, hash_numeric_extended(coalesce(${sql}, 0), ${seed}))`;
  }
  if (isCalendarKind(value.kind)) return `timestamp_hash_extended(coalesce(${sql}, '4000-01-01 BC'), ${seed})`;
  return `hashtextextended(coalesce(${sql}::text, '') COLLATE "C", ${seed})`;
}

/** Each value seeds the hash of the next. */
const hash = (values: Operand[]): string => values.reduce(seededHash, '1');

const dialect: Dialect = {
  opaque: /--.*|\/\*[^]*?\*\/|\b[Ee]'(?:[^'\\]|\\[^])*'|'[^']*'|"[^"]*"|\$(\w*)\$[^]*?\$\1\$/g,
  quote: doubleQuoted,
  text,
  line,
  hash,
  tally: (amount) => (['integer', 'decimal'].includes(amount.kind) ? text(amount) : hash([amount])),
  day: (date) =>
    isCalendarKind(date.kind)
      ? { sql: text(date), kind: 'date' }
      : { sql: `left(ltrim(${date.sql}::text), 10) COLLATE "C"`, kind: 'text' },
  dayNumber({ sql, kind }) {
    const digits = `left(replace(${sql}::text, '-', ''), 8)`;
    const isDay = kind === 'date' ? `${sql} BETWEEN '1000-01-01' AND '9999-12-31'` : `${digits} ~ '^[0-9]{8}$'`;
    return `CASE WHEN ${isDay} THEN ${digits}::integer ELSE 0 END`;
  },
  since: ({ sql, kind }, day) => (isCalendarKind(kind) ? `(${sql} >= '${day}' OR ${sql} IS NULL)` : undefined),
};

/** Any commit changes the snapshot, but not one in another database that this one reads from. */
const REVISION = `SELECT txid_current_snapshot()::text || pg_postmaster_start_time() AS revision
  WHERE NOT EXISTS (SELECT FROM pg_foreign_server) AND NOT EXISTS (SELECT FROM pg_extension WHERE extname = 'dblink')`;

/**
 * The planner takes hashing and spelling out rows for cheap, and would leave them to one core. A setting that the
 * administrator has made stays.
 */
const SHARE_WORK = `SELECT set_config(name, wanted, true) FROM pg_settings JOIN (VALUES
  ('parallel_tuple_cost', '0'), ('min_parallel_table_scan_size', '1MB'), ('max_parallel_workers_per_gather', '3')
  ) w (name, wanted) USING (name) WHERE source = 'default'`;

export const POSTGRES: Engine = {
  dialect,
  options: ['host', 'options'],
  link({ host, port, database, user, password, timeoutMs, tls, options }, onLost) {
    let socket: Socket | undefined;
    let client: PoolClient;
    const pool = new Pool({
      ...{ host, port, database, user, password, ssl: tls ?? false, options: options.get('options') ?? undefined },
      max: 1,
      idleTimeoutMillis: 0,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
      application_name: 'metal-sales',
      stream: () => (socket = new Socket()),
    });
    pool.on('error', onLost).on('connect', (connected) => (client = connected.on('error', onLost)));
    return {
      driver: new PostgresDialect({ pool }).createDriver(),
      async begin(run, timeZone) {
        await run(`BEGIN ISOLATION LEVEL REPEATABLE READ, READ ONLY;
          SET LOCAL TimeZone = '${timeZone}'; SET LOCAL DateStyle = ISO; SET LOCAL extra_float_digits = 3;
          SET LOCAL statement_timeout = ${timeoutMs}; SET LOCAL lock_timeout = ${LOCK_TIMEOUT_MS};
          SET LOCAL idle_in_transaction_session_timeout = ${timeoutMs};
          SET LOCAL jit = off; ${SHARE_WORK}; SAVEPOINT clean`);
        const [moment] = await run(REVISION);
        return { isolated: true, revision: moment?.revision?.toString() };
      },
      end: (run) => run('ROLLBACK'),
      async columns({ body }) {
        const { fields } = await client.query(`SELECT * FROM (\n${body}\n) m LIMIT 0`);
        return fields.map(({ name, dataTypeID }) => ({ name, kind: KINDS[dataTypeID] ?? 'text' }));
      },
      lines: (sql) => copyLines(client, sql),
      cut: () => socket?.destroy(),
    };
  },
  findTable: (name) => `SELECT 1 WHERE to_regclass('${name}') IS NOT NULL`,
  recover: 'ROLLBACK TO SAVEPOINT clean',
};
