import {
  type DuckDBDateValue,
  type DuckDBDecimalValue,
  type DuckDBListValue,
  type DuckDBMaterializedResult,
  type DuckDBStructValue,
  type DuckDBType,
  DuckDBTypeId,
  type DuckDBValue,
} from '@duckdb/node-api';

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

/** Column by column, with one converter for each, and with no further trip to the thread pool. */
export function toRows<Row>(result: DuckDBMaterializedResult): Row[] {
  const rows: Record<string, unknown>[] = [];
  const names = result.columnNames();
  for (let index = 0, chunks = result.chunkCount; index < chunks; index++) {
    const chunk = result.getChunk(index);
    const batch = Array.from({ length: chunk.rowCount }, (): Record<string, unknown> => ({}));
    names.forEach((name, column) => {
      const vector = chunk.getColumnVector(column);
      const convert = converter(vector.type);
      batch.forEach((row, position) => (row[name] = convert(vector.getItem(position))));
    });
    rows.push(...batch);
  }
  return rows as Row[];
}
