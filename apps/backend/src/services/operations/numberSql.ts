import type { SqlParams } from '../../scope/types';

/** Tests of columns that hold order, PO, heat or tag numbers, which ignore case, accents, spaces and hyphens. */
export interface NumberTests {
  holds(column: string): string;
  equals(column: string): string;
  params: SqlParams;
}

const SEPARATORS = /[\s'-]/g;
/** How many separators a number may have beyond what was typed and still be the same number. */
const MOST_SEPARATORS = 6;

/** LIKE backtracks over each wildcard. */
const MOST_IN_ORDER = 5;

const numberKeySql = (column: string): string =>
  `replace(replace(replace(lower(strip_accents(${column})), '-', ''), ' ', ''), '''', '')`;

/** `folded` is lower case with no accents. `name` keeps the parameters apart from those of other tests. */
export function numberTests(name: string, folded: string): NumberTests {
  const key = folded.replace(SEPARATORS, '');
  const isPunctuation = key === '';
  const keyOf = (column: string): string => (isPunctuation ? column : numberKeySql(column));

  // Folding a column is the slow part, so it is kept for rows that have the digits, or else the letters, in order.
  const digits = key.match(/\d/g);
  const inOrder = ['', ...(digits ?? key.match(/[a-z]/g) ?? []).slice(-MOST_IN_ORDER), ''].join('%');
  const mayHold = (column: string): string =>
    digits
      ? `${column} LIKE $${name}_order`
      : `(${column} ILIKE $${name}_order OR strlen(${column}) > length(${column}))`;

  return {
    holds: (column) => `CASE WHEN ${mayHold(column)} THEN contains(${keyOf(column)}, $${name}) END`,
    equals: (column) =>
      `CASE WHEN length(${column}) BETWEEN ${key.length} AND ${key.length + MOST_SEPARATORS} AND ${mayHold(column)}
         THEN ${keyOf(column)} = $${name} END`,
    params: { [name]: key || folded, [`${name}_order`]: inOrder },
  };
}
