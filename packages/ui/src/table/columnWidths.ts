import type { ReactNode } from 'react';

import { textWidth } from '../layout/textWidth';
import { TYPE } from '../theme/tokens';

import type { Column } from './types';

export const EDGE_PADDING = 14;
export const CHEVRON_WIDTH = 32;

export interface Density {
  /** The size of figures. */
  fontSize: number;
  /** On each side of a cell. */
  padding: number;
}

const ROOMY: Density = { fontSize: TYPE.body.fontSize, padding: 8 };
/** Figures close ranks, as far as these, where that saves scrolling sideways. */
const TIGHTER: Density[] = [TYPE.body, TYPE.label, TYPE.caption].map(({ fontSize }) => ({ fontSize, padding: 5 }));

const SORT_ARROW = 14;
const ELEMENT_WIDTH = 114;
/** Words wrap past this width. Numbers never do. */
const WIDEST_WORDS = 190;
/** The held column leaves the rest of a narrow screen to the others. */
const HELD_SHARE = 0.42;
/** Names wrap down to this width where that saves scrolling sideways. */
const NARROWEST_NAMES = 124;
const SAMPLE = 100;

/** The widths of a column's widest figure, which may shrink, and of the widest thing in it that may not. */
export interface Need {
  figures: number;
  rest: number;
}

interface Room {
  available: number;
  fontScale: number;
  /** What the chevrons take. */
  reserved: number;
}

function contentWidth(content: ReactNode, fontSize: number): number {
  if (content === null || content === undefined || typeof content === 'boolean') return 0;
  return typeof content === 'object' ? ELEMENT_WIDTH : textWidth(String(content), fontSize);
}

const widest = (contents: ReactNode[], fontSize: number): number =>
  Math.max(0, ...contents.map((content) => contentWidth(content, fontSize)));

/** Judged by the column's header, its total and the rows at both ends. */
export function needOf<Row>(column: Column<Row>, rows: readonly Row[]): Need {
  const header = textWidth(column.title, TYPE.caption.fontSize) + (column.sortKey ? SORT_ARROW : 0);
  const hasWidth = column.width !== undefined;
  if (hasWidth && !column.numeric) return { figures: 0, rest: header };

  const sample = rows.length > 2 * SAMPLE ? [...rows.slice(0, SAMPLE), ...rows.slice(-SAMPLE)] : rows;
  const contents = [column.total, column.roomFor, ...sample.map(column.cell)];
  const figures = column.numeric ? contents.filter((content) => typeof content !== 'object') : [];
  const others = column.numeric ? contents.filter((content) => typeof content === 'object') : contents;
  const captions = sample.map((row) => column.caption?.(row));
  const rest = hasWidth ? 0 : Math.max(widest(others, ROOMY.fontSize), widest(captions, TYPE.caption.fontSize));
  return {
    figures: widest(figures, ROOMY.fontSize),
    rest: Math.max(header, column.numeric ? rest : Math.min(rest, WIDEST_WORDS)),
  };
}

type Sized = Need & Pick<Column<never>, 'width'>;

function widthsAt({ fontSize, padding }: Density, columns: Sized[], { available, fontScale }: Room): number[] {
  return columns.map(({ figures, rest, width = 0 }, index) => {
    const isEdge = index === 0 || index === columns.length - 1;
    const content = Math.max(rest, (figures * fontSize) / ROOMY.fontSize);
    const needed = Math.max(width, content + padding + (isEdge ? EDGE_PADDING : padding)) * fontScale;
    return Math.round(index === 0 ? Math.min(needed, Math.max(available * HELD_SHARE, 120)) : needed);
  });
}

/** The least width of each column, at the first density that fits. A table that must scroll anyway stays roomy. */
export function fitColumns(columns: Sized[], room: Room): { widths: number[]; density: Density } {
  for (const density of [ROOMY, ...TIGHTER]) {
    const [first = 0, ...others] = widthsAt(density, columns, room);
    const left = Math.floor(others.reduce((rest, width) => rest - width, room.available - room.reserved));
    // Padding gives way before names do.
    const least = density === ROOMY ? first : Math.min(first, NARROWEST_NAMES * room.fontScale);
    if (left >= least) return { widths: [Math.min(first, left), ...others], density };
  }
  return { widths: widthsAt(ROOMY, columns, room), density: ROOMY };
}
