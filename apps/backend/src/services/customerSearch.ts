import { foldText, type Named, searchWords } from '@msd/domain';

import type { ScopedDerivation, ScopedReader } from '../scope/types';
import { type Kept, unlessSame } from '../scope/unlessSame';

interface Entry extends Named {
  foldedId: string;
  foldedName: string;
}

const CUSTOMER_INDEX: ScopedDerivation<Kept<Map<string | null, Entry>>> = {
  views: ['customer_names'],
  build: unlessSame('FROM customer_names', async (source, previous) => {
    const customers = await source.query<Named>('FROM customer_names');
    return new Map(
      customers.map(({ id, name }) => {
        const known = previous?.get(id);
        return [id, known?.name === name ? known : { id, name, foldedId: foldText(id), foldedName: foldText(name) }];
      }),
    );
  }),
};

/** The customers whom the user may open, by id. */
export const loadCustomerIndex = async (reader: ScopedReader): Promise<ReadonlyMap<string | null, Named>> =>
  (await reader.derive(CUSTOMER_INDEX)).value;

export interface CustomerMatches {
  /** Those whose name or number holds every word. */
  all: string[];
  /** Of those, the ones whose name or number is the whole query. */
  exact: string[];
}

export async function searchCustomers(reader: ScopedReader, query: string): Promise<CustomerMatches> {
  const words = searchWords(query);
  const whole = foldText(query);
  const matches: CustomerMatches = { all: [], exact: [] };
  for (const { id, foldedId, foldedName } of (await reader.derive(CUSTOMER_INDEX)).value.values()) {
    if (!words.every((word) => foldedName.includes(word) || foldedId.includes(word))) continue;
    matches.all.push(id);
    if (foldedId === whole || foldedName === whole) matches.exact.push(id);
  }
  return matches;
}
