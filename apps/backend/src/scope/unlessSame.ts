import type { Queryable } from '../replica/types';

export interface Kept<Value> {
  fingerprint: string;
  value: Value;
}

/** Builds a derivation again only if `rows` differ: amounts change at every sync, but names rarely do. */
export function unlessSame<Value>(
  rows: string,
  load: (source: Queryable, previous: Value | undefined) => Promise<Value>,
): (source: Queryable, previous: Kept<Value> | undefined) => Promise<Kept<Value>> {
  return async (source, previous) => {
    // Hashed twice, or two rows that swap a value could keep their sum.
    const [{ fingerprint } = { fingerprint: '' }] = await source.query<{ fingerprint: string }>(
      `SELECT concat(sum(hash(hash(one)))) AS fingerprint FROM (${rows}) one`,
    );
    return previous?.fingerprint === fingerprint
      ? previous
      : { fingerprint, value: await load(source, previous?.value) };
  };
}
