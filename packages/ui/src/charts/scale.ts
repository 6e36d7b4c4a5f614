import { textWidth } from '../layout/textWidth';

export interface Scale {
  /** Round values, from the lowest up. */
  ticks: number[];
  /** 0 at the lowest tick and 1 at the highest. */
  share: (value: number) => number;
}

export const known = (values: readonly (number | null)[]): number[] => values.filter((value) => value !== null);

function* roundSteps(): Generator<number> {
  for (let power = 1; ; power *= 10) {
    for (const factor of power === 1 ? [1, 2, 5] : [1, 2, 2.5, 4, 5]) yield factor * power;
  }
}

/**
 * An axis through zero with at most `intervals` round, whole steps. With `exact` it has just that many,
 * so that a second axis can share the grid lines of the first.
 */
export function roundScale(values: readonly (number | null)[], intervals: number, exact = false): Scale {
  const finite = known(values).filter(Number.isFinite);
  const [low, high] = [Math.min(0, ...finite), Math.max(0, ...finite)];
  if (low === high && !exact) return { ticks: [0], share: () => 0 };
  // Values on both sides of zero need a step on each.
  const most = Math.max(intervals, low < 0 && high > 0 ? 2 : 1);
  const stepsAt = (size: number): number => Math.ceil(high / size) - Math.floor(low / size);
  let step = 1;
  for (step of roundSteps()) if (stepsAt(step) <= most) break;
  const count = exact ? most : stepsAt(step);
  const first = Math.floor(low / step) * step;
  return {
    ticks: Array.from({ length: count + 1 }, (_, index) => first + index * step),
    share: (value) => (value - first) / (count * step),
  };
}

const LABEL_GAP = 10;

/** Evenly spaced labels, as many as fit without touching, each with the middle at which it stays within `width`. */
export function placeLabels(
  labels: readonly string[],
  xOf: (index: number) => number,
  { width, fontSize }: { width: number; fontSize: number },
): { index: number; x: number }[] {
  const boxes = labels
    .map((label, index) => {
      const half = textWidth(label, fontSize) / 2;
      return { index, half, x: Math.max(half, Math.min(width - half, xOf(index))) };
    })
    .filter(({ half }) => half > 0);
  for (let every = 1; every < boxes.length; every++) {
    const shown = boxes.filter((_, position) => position % every === 0);
    const collides = shown.some((box, position) => {
      const before = shown[position - 1];
      return before !== undefined && before.x + before.half + LABEL_GAP > box.x - box.half;
    });
    if (!collides) return shown;
  }
  return boxes.slice(0, 1);
}

/** An SVG path through the values, broken where one is null. A lone point is a dot, given round line caps. */
export const linePath = (
  values: readonly (number | null)[],
  xOf: (index: number) => number,
  yOf: (value: number) => number,
): string =>
  values
    .map((value, index) => {
      if (value === null) return '';
      const point = `${xOf(index).toFixed(1)} ${yOf(value).toFixed(1)}`;
      return (values[index - 1] ?? null) === null ? `M${point}h0` : `L${point}`;
    })
    .join('');
