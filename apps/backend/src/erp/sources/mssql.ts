import { MssqlDialect } from 'kysely';
import * as tarn from 'tarn';
import * as tedious from 'tedious';

import { CONNECT_TIMEOUT_MS, type Engine, LOCK_TIMEOUT_MS } from './server';
import { type ColumnKind, type Dialect, FIELD_SEPARATOR, isCalendarKind, type Operand, type Subquery } from './types';

const KINDS: [RegExp, ColumnKind][] = [
  [/^(decimal|numeric|money|smallmoney)/, 'decimal'],
  [/^(float|real)/, 'float'],
  [/^datetimeoffset/, 'instant'],
  [/^(datetime|smalldatetime)/, 'timestamp'],
  [/^date$/, 'date'],
];

/** The outline with everything inside parentheses blanked. */
function outermost(outline: string): string {
  let depth = 0;
  return outline.replace(/[^]/g, (char) => {
    if (char === '(') depth++;
    const shown = depth === 0 ? char : ' ';
    if (char === ')') depth--;
    return shown;
  });
}

/** SQL Server allows no WITH in a subquery, and ORDER BY only beside TOP or OFFSET. */
function subquery(select: string, outline: string): Subquery {
  const outer = outermost(outline);
  const start = /^with\b/i.test(outer) ? Math.max(0, outer.search(/\bselect\b/i)) : 0;
  const orderBy = outer.search(/\border\s+by\b/i);
  const end = orderBy < 0 || /\b(top|offset)\b/i.test(outer) ? undefined : orderBy;
  return { prefix: select.slice(0, start), body: select.slice(start, end) };
}

function text({ sql, kind }: Operand): string {
  if (kind === 'instant') return `CONVERT(varchar(19), SWITCHOFFSET(${sql}, '+00:00'), 126) + 'Z'`;
  if (isCalendarKind(kind)) return `CONVERT(char(10), ${sql}, 23)`;
  // As text, money has only two places and a float only six digits.
  if (kind === 'decimal' || kind === 'float') return `CAST(${sql} AS decimal(38,10))`;
  return `CAST(${sql} AS nvarchar(max)) COLLATE Latin1_General_BIN2`;
}

const line = (texts: string[]): string => `CONCAT(N'', ${texts.join(`, NCHAR(${FIELD_SEPARATOR.charCodeAt(0)}), `)})`;

const hash = (values: Operand[]): string =>
  `CAST(CAST(SUBSTRING(HASHBYTES('SHA2_256', ${line(values.map(text))}), 1, 4) AS int) AS bigint)`;

const dialect: Dialect = {
  opaque: /--.*|\/\*[^]*?\*\/|'[^']*'|"[^"]*"|\[(?:[^\]]|\]\])*\]/g,
  subquery,
  quote: (name) => `[${name.replaceAll(']', ']]')}]`,
  text,
  line,
  hash,
  tally: (amount) => (amount.kind === 'text' ? hash([amount]) : text(amount)),
  day: ({ sql, kind }) =>
    isCalendarKind(kind)
      ? { sql: `CAST(${sql} AS date)`, kind: 'date' }
      : { sql: `LEFT(LTRIM(${sql}), 10)`, kind: 'text' },
  dayNumber({ sql, kind }) {
    const digits = kind === 'date' ? `CONVERT(char(8), ${sql}, 112)` : `LEFT(REPLACE(${sql}, '-', ''), 8)`;
    return `ISNULL(TRY_CAST(${digits} AS int), 0)`;
  },
  // Only the form without dashes is read alike under every language setting.
  since: ({ sql, kind }, day) =>
    isCalendarKind(kind) ? `(${sql} >= '${day.replaceAll('-', '')}' OR ${sql} IS NULL)` : undefined,
};

export const MSSQL: Engine = {
  dialect,
  options: ['instance', 'domain'],
  link({ host, port = 1433, database, user: userName, password, tls, timeoutMs, options }, onLost) {
    const [instanceName, domain] = [options.get('instance'), options.get('domain')];
    let connection: tedious.Connection | undefined;
    // Kysely sends SQL as a procedure call, whose settings and transactions may not outlast it. A batch's do.
    const batch = (sql: string): Promise<void> =>
      new Promise((resolve, reject) => {
        connection?.execSqlBatch(new tedious.Request(sql, (error) => (error ? reject(error) : resolve())));
      });
    const connectionFactory = (): tedious.Connection => {
      connection = new tedious.Connection({
        server: host,
        authentication: domain
          ? { type: 'ntlm', options: { userName, password, domain } }
          : { type: 'default', options: { userName, password } },
        options: {
          ...(instanceName ? { instanceName } : { port }),
          database,
          appName: 'metal-sales',
          readOnlyIntent: true,
          connectTimeout: CONNECT_TIMEOUT_MS,
          requestTimeout: timeoutMs,
          encrypt: tls !== undefined,
          trustServerCertificate: !tls?.rejectUnauthorized,
          cryptoCredentialsDetails: { ca: tls?.ca, cert: tls?.cert, key: tls?.key },
        },
      });
      return connection.on('error', onLost);
    };
    const driver = new MssqlDialect({
      tarn: { ...tarn, options: { min: 0, max: 1, propagateCreateError: true } },
      tedious: { ...tedious, connectionFactory },
    }).createDriver();
    return {
      driver,
      async begin(run) {
        const snapshots = await run(
          'SELECT 1 AS found FROM sys.databases WHERE database_id = DB_ID() AND snapshot_isolation_state = 1',
        );
        // SQL Server has no read-only transaction; this one is always rolled back.
        await batch(`SET LOCK_TIMEOUT ${LOCK_TIMEOUT_MS}; SET DEADLOCK_PRIORITY LOW;
          SET TRANSACTION ISOLATION LEVEL ${snapshots.length > 0 ? 'SNAPSHOT' : 'READ COMMITTED'}; BEGIN TRANSACTION`);
        return { isolated: snapshots.length > 0 };
      },
      end: () => batch('IF @@TRANCOUNT > 0 ROLLBACK'),
      async columns({ prefix, body }, run) {
        const select = `${prefix} ${body}`.replaceAll("'", "''");
        const described = await run(`EXEC sp_describe_first_result_set N'${select}'`);
        return described.map(({ name, system_type_name: type }) => ({
          name: String(name ?? ''),
          kind: KINDS.find(([pattern]) => pattern.test(String(type)))?.[1] ?? 'text',
        }));
      },
      cut() {
        connection?.close();
        driver.destroy().catch(() => undefined);
      },
    };
  },
  findTable: (name) => `SELECT 1 AS found WHERE OBJECT_ID(N'${name}') IS NOT NULL`,
  recover: 'SELECT 1 AS alive',
};
