import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import { DEFAULT_PAGE_SIZE, type Page } from '@msd/domain';

import { isPage } from './pages';

// Screens redraw what is a new object, so whatever an answer leaves unchanged stays the object that it was.

/** How far a row may have moved and still be found. */
const REACH = DEFAULT_PAGE_SIZE;

/** For a page that starts at `start` in the list. Page by page, a list of any length is compared in short steps. */
export function keepRows<Answer extends Page<unknown>>(held: unknown[], page: Answer, start: number): Answer {
  const near = held.slice(Math.max(0, start - REACH), start + page.rows.length + REACH);
  const known = new Map(near.map((row) => [JSON.stringify(row), row]));
  return { ...page, rows: page.rows.map((row) => known.get(JSON.stringify(row)) ?? row) };
}

/** For a whole answer, whose rows have been through `keepRows`. */
export function keepUnchanged<Answer extends object>(held: Answer | undefined, next: Answer): Answer {
  if (!isPage(held) || !isPage(next)) return copyWithStructuralSharing(held, next);
  const hasSameRows = held.rows.length === next.rows.length && next.rows.every((row, at) => row === held.rows[at]);
  const kept = copyWithStructuralSharing(held, { ...next, rows: held.rows });
  return hasSameRows ? kept : { ...kept, rows: next.rows };
}
