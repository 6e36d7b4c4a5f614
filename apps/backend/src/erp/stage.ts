import { rm } from 'node:fs/promises';

import { normalizeName } from '@msd/domain';

import { literal } from '../replica/connection';
import type { Queryable } from '../replica/types';
import { outsideBuckets } from '../replica/writer';

import { type Entity, type Field, USERS } from './entities';
import type { Extract } from './extract';
import type { Fault } from './faults';
import { FIELD_SEPARATOR } from './sources/types';
import { cleanText, valueReader } from './values';

const FAULTS_SHOWN = 20;

export interface Staged {
  /** A relation of the rows that may be loaded, with every field and `sync_bucket`. */
  rows: string;
  faults: Fault[];
  faultyBuckets: number[];
}

type FaultRow = Omit<Fault, 'entity'> & { buckets: number[] };

const textOf = (name: string): string => `"text ${name}"`;

const fault = (column: string, value: string, problem: string): string =>
  `{'column': ${column}, 'value': ${value}, 'problem': ${literal(problem)}}`;

function valueOf(field: Field, timeZone: string): string {
  const { name, blank } = field;
  const value = valueReader(textOf(name), field, timeZone)?.sql ?? textOf(name);
  if (blank === 'zero') return `CASE WHEN ${textOf(name)} IS NULL THEN 0 ELSE ${value} END`;
  return typeof blank === 'object' ? `coalesce(${value}, ${textOf(blank.copy)})` : value;
}

function checksOf(field: Field, timeZone: string): string[] {
  const { name, blank } = field;
  const text = textOf(name);
  const problem = valueReader(text, field, timeZone)?.problem;
  return [
    blank === 'fault' ? `WHEN ${text} IS NULL THEN ${fault(`'${name}'`, 'NULL', 'is empty')}` : '',
    problem ? `WHEN "${name}" IS NULL AND ${text} IS NOT NULL THEN ${fault(`'${name}'`, text, problem)}` : '',
  ];
}

/** Typed rows from the exported text. A row that can't be read has a `fault`. */
function parsed({ fields }: Entity, { file, columns }: Extract, timeZone: string): string {
  const layout = [...columns.keys(), 'sync_bucket', 'overflow'].map((name) => `'${name}': 'VARCHAR'`);
  const texts = fields.map((field) => {
    const kind = columns.get(field.name)?.kind;
    const text = kind ? cleanText(`"${field.name}"`, field, kind === 'decimal' || kind === 'float') : 'NULL::VARCHAR';
    return `${text} AS ${textOf(field.name)}`;
  });
  const stray = fault('NULL', 'NULL', 'a value holds the control character U+001F');
  return `
    SELECT ${fields.map(({ name }) => `"${name}"`).join()}, coalesce(TRY_CAST(sync_bucket AS INTEGER), 0) AS sync_bucket,
      CASE WHEN overflow IS NOT NULL THEN ${stray} ${fields.flatMap((field) => checksOf(field, timeZone)).join(' ')} END AS fault
    FROM (
      SELECT *, ${fields.map((field) => `${valueOf(field, timeZone)} AS "${field.name}"`).join()}
      FROM (
        SELECT sync_bucket, overflow, ${texts.join()}
        FROM read_csv(${literal(file)}, columns = {${layout.join()}}, delim = '${FIELD_SEPARATOR}',
          quote = '', escape = '', new_line = '\\n', header = false, auto_detect = false, null_padding = true,
          strict_mode = false, buffer_size = 4194304, hive_partitioning = false)
      )
    )`;
}

async function unreadableRows(database: Queryable, entity: Entity, rows: string): Promise<FaultRow[]> {
  const landmarks = entity.key ?? ['document_no', 'date', 'customer_id'];
  const example = `concat_ws(', ', NULL ${landmarks.map((name) => `, '${name} ' || "${name}"`).join('')})`;
  return database.query(`
    SELECT fault."column", fault.value, fault.problem, count(*) AS rows, min(${example}) AS example,
      list(DISTINCT sync_bucket) AS buckets
    FROM ${rows} WHERE fault IS NOT NULL GROUP BY ALL ORDER BY rows DESC, 1, 2 LIMIT ${FAULTS_SHOWN}`);
}

/** Looks among the rows that stay too: keys that differ only in padding fall in different buckets. */
async function repeatedKeys(database: Queryable, entity: Entity, rows: string, extract: Extract): Promise<FaultRow[]> {
  const { name, key, keyedWhen = key?.[0] } = entity;
  if (!key) return [];
  const columns = [...key, 'sync_bucket'].map((column) => `"${column}"`);
  const staying = `SELECT ${columns.join()} FROM erp.${name} WHERE ${outsideBuckets(extract.buckets)}`;
  const all = `(SELECT ${columns.join()} FROM ${rows} UNION ALL ${staying})`;
  const buckets = '[min(sync_bucket), max(sync_bucket)] AS buckets, count(*) AS rows';
  if (!keyedWhen) return database.query(`SELECT 'must be one row' AS problem, ${buckets} FROM ${all} HAVING rows > 1`);
  const keyColumns = columns.slice(0, -1).join();
  return database.query(`
    SELECT '${key.join(' + ')}' AS "column", concat_ws(' + ', ${keyColumns}) AS value, 'is a duplicate key' AS problem, ${buckets}
    FROM ${all} WHERE "${keyedWhen}" IS NOT NULL GROUP BY ${keyColumns} HAVING rows > 1 ORDER BY value LIMIT ${FAULTS_SHOWN}`);
}

/** Usernames must equal what sign-in makes of them, so the same function does it. */
async function withNormalNames(database: Queryable, rows: string): Promise<string> {
  const users = await database.query<{ username: string }>(
    `SELECT DISTINCT username FROM ${rows} WHERE username IS NOT NULL`,
  );
  const pairs = users.map(({ username }) => `, (${literal(username)}, ${literal(normalizeName(username))})`);
  return `(SELECT u.* REPLACE (n.normal AS username) FROM ${rows} u
    LEFT JOIN (VALUES ('', '') ${pairs.join('')}) n(typed, normal) ON n.typed = u.username)`;
}

/** Parses and checks an extract inside DuckDB, off the thread that answers requests. */
export async function stage(database: Queryable, entity: Entity, extract: Extract, timeZone: string): Promise<Staged> {
  const file = literal(`${extract.file}.parquet`);
  await database.query(`COPY (${parsed(entity, extract, timeZone)}) TO ${file} (FORMAT parquet, ROW_GROUP_SIZE 32768)`);
  await rm(extract.file);
  const stored = `read_parquet(${file}, hive_partitioning = false)`;
  const rows = entity === USERS ? await withNormalNames(database, stored) : stored;
  const found = [
    ...(await unreadableRows(database, entity, rows)),
    ...(await repeatedKeys(database, entity, rows, extract)),
  ];
  const soundUsers = `(FROM ${rows} QUALIFY fault IS NULL AND count(*) OVER (PARTITION BY username) = 1)`;
  return {
    rows: entity === USERS ? soundUsers : rows,
    faults: found.map(({ buckets: _, ...details }) => ({ entity: entity.name, ...details })),
    faultyBuckets: found.flatMap(({ buckets }) => buckets),
  };
}
