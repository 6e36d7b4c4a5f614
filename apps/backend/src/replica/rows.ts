import {
  type DuckDBDataChunk,
  type DuckDBDateValue,
  type DuckDBDecimalValue,
  type DuckDBDoubleVector,
  type DuckDBListValue,
  type DuckDBMaterializedResult,
  type DuckDBStructValue,
  type DuckDBType,
  DuckDBTypeId,
  type DuckDBValue,
} from '@duckdb/node-api';

import type { Columns } from './types';

type Convert = (value: DuckDBValue) => unknown;

const DAY_MS = 86_400_000;
const dayTexts = new Map<number, string>();

function dayText({ days }: DuckDBDateValue): string {
  let text = dayTexts.get(days);
  if (!text) dayTexts.set(days, (text = new Date(days * DAY_MS).toISOString().slice(0, 10)));
  return text;
}

function presentValue(type: DuckDBType): Convert {
  switch (type.typeId) {
    case DuckDBTypeId.DECIMAL: {
      const unit = 10 ** type.scale;
      return (value) => Number((value as DuckDBDecimalValue).value) / unit;
    }
    case DuckDBTypeId.BIGINT:
    case DuckDBTypeId.UBIGINT:
    case DuckDBTypeId.HUGEINT:
    case DuckDBTypeId.UHUGEINT:
      return Number;
    case DuckDBTypeId.DATE:
      return (value) => dayText(value as DuckDBDateValue);
    case DuckDBTypeId.LIST: {
      const item = converter(type.valueType);
      return (value) => (value as DuckDBListValue).items.map(item);
    }
    case DuckDBTypeId.STRUCT: {
      const entries = type.entryNames.map((name) => [name, converter(type.typeForEntry(name))] as const);
      return (value) => {
        const fields: Record<string, unknown> = {};
        for (const [name, entry] of entries) fields[name] = entry((value as DuckDBStructValue).entries[name] ?? null);
        return fields;
      };
    }
    default:
      return (value) => value;
  }
}

function converter(type: DuckDBType): Convert {
  const convert = presentValue(type);
  return (value) => (value === null ? null : convert(value));
}

type Chunks = DuckDBDataChunk[];

const chunksOf = (result: DuckDBMaterializedResult): Chunks =>
  Array.from({ length: result.chunkCount }, (_, index) => result.getChunk(index));

function valuesOf(result: DuckDBMaterializedResult, chunks: Chunks, column: number): unknown[] {
  const convert = converter(result.columnType(column));
  const values = new Array<unknown>(result.rowCount);
  let filled = 0;
  for (const chunk of chunks) {
    const vector = chunk.getColumnVector(column);
    for (let row = 0, count = vector.itemCount; row < count; row++) values[filled++] = convert(vector.getItem(row));
  }
  return values;
}

/** In a loop of its own, which V8 runs without making an object of each number. */
function doublesOf(result: DuckDBMaterializedResult, chunks: Chunks, column: number): Float64Array {
  const values = new Float64Array(result.rowCount);
  let filled = 0;
  for (const chunk of chunks) {
    const vector = chunk.getColumnVector(column) as DuckDBDoubleVector;
    for (let row = 0, count = vector.itemCount; row < count; row++) values[filled++] = vector.getItem(row) ?? 0;
  }
  return values;
}

export function toColumns(result: DuckDBMaterializedResult): Columns {
  const chunks = chunksOf(result);
  return Object.fromEntries(
    result.columnNames().map((name, column) => {
      const read = result.columnTypeId(column) === DuckDBTypeId.DOUBLE ? doublesOf : valuesOf;
      return [name, read(result, chunks, column)];
    }),
  );
}

/** Column by column, with one converter for each, and with no further trip to the thread pool. */
export function toRows<Row>(result: DuckDBMaterializedResult): Row[] {
  const chunks = chunksOf(result);
  const rows = Array.from({ length: result.rowCount }, (): Record<string, unknown> => ({}));
  result.columnNames().forEach((name, column) => {
    const values = valuesOf(result, chunks, column);
    rows.forEach((row, at) => (row[name] = values[at]));
  });
  return rows as Row[];
}
