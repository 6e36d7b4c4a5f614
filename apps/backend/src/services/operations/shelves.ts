import type { FilterOption, PartMatch, StockParams } from '@msd/domain';

import { byName } from '../byName';
import { groupBy } from '../groupBy';

type Facet = 'form' | 'grade';

/** Neighbors in a list that have the same form and grade. There are far fewer shelves than parts to filter and count. */
export interface Shelf extends Record<Facet, string | null> {
  matches: PartMatch[];
}

export function shelve(matches: readonly PartMatch[]): Shelf[] {
  const shelves: Shelf[] = [];
  for (const match of matches) {
    const [last, { form, grade }] = [shelves.at(-1), match.part];
    if (last?.form === form && last.grade === grade) last.matches.push(match);
    else shelves.push({ form, grade, matches: [match] });
  }
  return shelves;
}

export function narrowed(shelves: Shelf[], facet: Facet, params: StockParams): Shelf[] {
  const chosen = params[facet]?.toLowerCase();
  return chosen === undefined ? shelves : shelves.filter((shelf) => shelf[facet]?.toLowerCase() === chosen);
}

/** `PLATE` and `Plate` are one option. */
export const optionsOf = (shelves: Shelf[], facet: Facet): FilterOption[] =>
  [...groupBy(shelves, (shelf) => shelf[facet]?.toLowerCase()).values()]
    .map((same) => ({ value: same[0][facet] ?? '', count: same.reduce((sum, { matches }) => sum + matches.length, 0) }))
    .filter(({ value }) => value !== '')
    .sort((a, b) => byName(a.value, b.value));
