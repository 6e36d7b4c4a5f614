import type { SqlParams } from '../../scope/types';

/** Tests of columns that hold order, PO, heat or tag numbers, which ignore case, accents, spaces and hyphens. */
export interface NumberTests {
  holds(column: string): string;
  equals(column: string): string;
  params: SqlParams;
}

const SEPARATORS = /[\s'-]/g;

/** `folded` is lower case with no accents. `name` keeps the parameters apart from those of other tests. */
export function numberTests(name: string, folded: string): NumberTests {
  const key = folded.replace(SEPARATORS, '');
  // Punctuation alone is looked for as it stands.
  const keyOf = (column: string): string => (key === '' ? column : `${column}_key`);
  return {
    holds: (column) => `contains(${keyOf(column)}, $${name})`,
    equals: (column) => `${keyOf(column)} = $${name}`,
    params: { [name]: key || folded },
  };
}
