import type { ReactNode } from 'react';

import { textWidth } from '../layout/textWidth';
import { TYPE } from '../theme/tokens';

import type { Column } from './types';

export const CELL_PADDING = 8;
export const EDGE_PADDING = 14;
export const CHEVRON_WIDTH = 32;

const SORT_ARROW = 14;
const ELEMENT_WIDTH = 130;
/** Words wrap past this width. Numbers never do. */
const WIDEST_WORDS = 190;
/** The held column leaves the rest of a narrow screen to the others. */
const HELD_SHARE = 0.42;
/** Names wrap down to this width where that saves scrolling sideways. */
const NARROWEST_NAMES = 124;
const SAMPLE = 100;

function contentWidth(content: ReactNode, fontSize: number): number {
  if (content === null || content === undefined || typeof content === 'boolean') return 0;
  return typeof content === 'object' ? ELEMENT_WIDTH - 2 * CELL_PADDING : textWidth(String(content), fontSize);
}

/** The least width of each column, judged by its header, its total and the rows at both ends. */
export function columnWidths<Row>(
  columns: readonly Column<Row>[],
  rows: readonly Row[],
  { available, fontScale, reserved = 0 }: { available: number; fontScale: number; reserved?: number },
): number[] {
  const sample = rows.length > 2 * SAMPLE ? [...rows.slice(0, SAMPLE), ...rows.slice(-SAMPLE)] : rows;
  const widths = columns.map((column, index) => {
    const isEdge = index === 0 || index === columns.length - 1;
    const padding = CELL_PADDING + (isEdge ? EDGE_PADDING : CELL_PADDING);
    const header = textWidth(column.title, TYPE.caption.fontSize) + (column.sortKey ? SORT_ARROW : 0);
    const contents = [column.total, ...sample.map(column.cell)].filter(
      (content) => column.width === undefined || (column.numeric && typeof content !== 'object'),
    );
    const captions = column.width === undefined ? sample.map((row) => column.caption?.(row)) : [];
    const widest = Math.max(
      0,
      ...contents.map((content) => contentWidth(content, TYPE.body.fontSize)),
      ...captions.map((caption) => contentWidth(caption, TYPE.caption.fontSize)),
    );
    const needed = Math.max(header, column.numeric ? widest : Math.min(widest, WIDEST_WORDS)) + padding;
    const width = Math.max(column.width ?? 0, needed) * fontScale;
    return Math.round(index === 0 ? Math.min(width, Math.max(available * HELD_SHARE, 120)) : width);
  });
  const [first = 0, ...others] = widths;
  const room = Math.floor(others.reduce((left, width) => left - width, available - reserved));
  return room < first && room >= NARROWEST_NAMES * fontScale ? [room, ...others] : widths;
}
