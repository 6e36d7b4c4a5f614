const GOLDEN_RATIO = 0x9e3779b9;

function scramble(state: number): number {
  const once = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
  const twice = Math.imul(once ^ (once >>> 15), 0x735a2d97);
  return (twice ^ (twice >>> 15)) >>> 0;
}

/** Each subject draws from a stream of its own, so that adding a draw to one leaves the others alone. */
export enum Stream {
  Customers,
  Assortment,
  Orders,
  UsualParts,
  WillCall,
  Quotes,
  Stock,
  Credit,
  Targets,
}

/** Repeatable random numbers (SplitMix32): equal keys give equal draws. */
export class Random {
  private state: number;

  constructor(seed: number, stream: Stream, key = 0) {
    this.state = scramble(scramble(scramble(seed) + stream) + key);
  }

  /** From 0 up to, but never, 1. */
  next(): number {
    this.state = (this.state + GOLDEN_RATIO) | 0;
    return scramble(this.state) / 2 ** 32;
  }

  between(low: number, high: number): number {
    return low + (high - low) * this.next();
  }

  /** Both ends are included. */
  whole(low: number, high: number): number {
    return Math.floor(this.between(low, high + 1));
  }

  chance(probability: number): boolean {
    return this.next() < probability;
  }

  pick<T>(items: readonly T[]): T {
    return itemAt(items, this.whole(0, items.length - 1));
  }

  /** Averages 1, with many small values and a few large ones, as order sizes have. */
  skewed(spread: number): number {
    const bell = (this.next() + this.next() + this.next() - 1.5) * 2;
    return Math.exp(spread * bell - spread ** 2 / 2);
  }

  /** Rounds up or down so that the result averages `mean`. */
  count(mean: number): number {
    return Math.floor(mean + this.next());
  }
}

/** Starts over past the end of the list. */
export function itemAt<T>(items: readonly T[], index: number): T {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('Cannot pick from an empty list.');
  return item;
}

export type Picker<T> = (random: Random) => T;

export function weighted<T>(items: readonly T[], weightOf: (item: T) => number): Picker<T> {
  let total = 0;
  const ends = Float64Array.from(items, (item) => (total += weightOf(item)));
  return (random) => {
    const point = random.next() * total;
    let low = 0;
    for (let high = items.length - 1; low < high;) {
      const middle = (low + high) >>> 1;
      if ((ends[middle] ?? total) <= point) low = middle + 1;
      else high = middle;
    }
    return itemAt(items, low);
  };
}
