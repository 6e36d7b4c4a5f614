import {
  type DuckDBConnection,
  type DuckDBMaterializedResult,
  type DuckDBPreparedStatement,
  LIST,
  VARCHAR,
} from '@duckdb/node-api';

import { toRows } from './rows';
import type { Queryable, SqlParams } from './types';

const TEXT_LIST = LIST(VARCHAR);

export const literal = (text: string): string => `'${text.replaceAll("'", "''")}'`;

function bind(statement: DuckDBPreparedStatement, params: SqlParams): void {
  for (let index = statement.parameterCount; index > 0; index--) {
    const name = statement.parameterName(index);
    const value = params[name];
    if (value === undefined) throw new Error(`The query has no value for $${name}`);
    if (value === null) statement.bindNull(index);
    else if (typeof value === 'string') statement.bindVarchar(index, value);
    else if (typeof value === 'boolean') statement.bindBoolean(index, value);
    else if (typeof value === 'object') statement.bindList(index, value, TEXT_LIST);
    else if (value === (value | 0)) statement.bindInteger(index, value);
    else statement.bindDouble(index, value);
  }
}

export async function execute(
  statement: DuckDBPreparedStatement,
  params: SqlParams = {},
): Promise<DuckDBMaterializedResult> {
  bind(statement, params);
  return statement.run();
}

/** Runs scripts of one or more statements, one script at a time, and answers with the last statement's rows. */
export function scriptRunner(connection: DuckDBConnection, onError: (error: unknown) => void): Queryable {
  let queue: Promise<unknown> = Promise.resolve();
  async function run<Row>(sql: string, params?: SqlParams): Promise<Row[]> {
    const statements = await connection.extractStatements(sql);
    let rows: Row[] = [];
    for (let index = 0; index < statements.count; index++) {
      const statement = await statements.prepare(index);
      rows = toRows(await execute(statement, params).finally(() => statement.destroySync()));
    }
    return rows;
  }
  return {
    query<Row>(sql: string, params?: SqlParams) {
      const rows = queue.then(() => run<Row>(sql, params));
      queue = rows.catch(onError);
      return rows;
    },
  };
}
