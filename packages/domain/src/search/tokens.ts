type Unit = 'in' | 'ft' | 'mm' | 'ga';

export interface Dimension {
  value: number;
  /** A bare number is taken as inches. */
  unit: Unit | null;
}

export type Token =
  /** `1/4 x 48 x 96`, or a single number. */
  | { kind: 'size'; text: string; dimensions: Dimension[] }
  /** `w8x31`, by its depth and weight. */
  | { kind: 'shape'; text: string; dimensions: Dimension[] }
  /** `a36`, `304l`, `sch40`, `007`. */
  | { kind: 'code'; text: string }
  | { kind: 'word'; text: string };

const FRACTION = String.raw`\d{1,2}/(?:16|32|64|2|4|8)(?!\d)`;
const NUMBER = String.raw`(?:\d{1,3}[ -]${FRACTION}|${FRACTION}|\d*\.\d+|\d+)`;
const INCHES = String.raw`(?: ?"| (?:inches|inch|in)\b\.?)`;
const FEET = String.raw`(?: ?'| (?:feet|foot|ft)\b\.?)`;
const GAUGE = String.raw`(?: (?:gauge|guage|gage|ga)\b\.?|g\b)`;
const EXTRA_INCHES = String.raw`(?:[ -]{0,3}((?:1[01]|\d)(?:[ -]${FRACTION}|\.\d+)?)${INCHES}|-?(1[01]|\d)(?![\d./]))`;
const DIMENSION = String.raw`(${NUMBER})(?:(${FEET})${EXTRA_INCHES}?|(${INCHES})|( mm\b)|(${GAUGE})|(?![a-z\d]))`;
const SHAPE = String.raw`(?:(?:wt|w|hp|mc) ?|^[cs] |[cs])\d{1,2} ?[x@] ?\d+(?:\.\d+)?(?![\d/])`;
const NUMERIC_CODE = String.raw`0\d+(?![\d./a-z])|1[3578]-\d(?![\d./])`;

const DIMENSIONS = new RegExp(DIMENSION, 'g');
const TOKENS = new RegExp(
  `(${SHAPE})|(${NUMERIC_CODE})|(${DIMENSION}(?: x ${DIMENSION})*)|[a-z\\d\\u00c0-\\u1fff\\u3040-\\ud7ff]+|[%_]`,
  'g',
);

function readNumber(text: string): number {
  const values = text.split(/[ -]/).map((part) => {
    const [numerator, denominator = 1] = part.split('/');
    return Number(numerator) / Number(denominator);
  });
  return values.reduce((sum, value) => sum + value);
}

const readDimensions = (text: string): Dimension[] =>
  [...text.matchAll(DIMENSIONS)].map(([, number = '', feet, markedInches, bareInches, inches, mm, gauge]) => {
    const value = readNumber(number);
    if (feet) return { value: value + readNumber(markedInches ?? bareInches ?? '0') / 12, unit: 'ft' };
    return { value, unit: inches ? 'in' : mm ? 'mm' : gauge ? 'ga' : null };
  });

function tokenize(respelled: string): Token[] {
  return [...respelled.matchAll(TOKENS)].map(([text, shape, numericCode, size]): Token => {
    if (size) return { kind: 'size', text, dimensions: readDimensions(size) };
    if (!shape) return { kind: numericCode || /\d/.test(text) ? 'code' : 'word', text };
    const dimensions = readDimensions(shape.replace(/[a-z@]/g, ';'));
    return { kind: 'shape', text: shape.replace(/ ?\d.*/, dimensions.map(({ value }) => value).join('x')), dimensions };
  });
}

const WHOLE_THEN_FRACTION = new RegExp(String.raw`(x [89]|x \d\d|\b[3-9]\d|\d{3}) (?=${FRACTION})`, 'g');
const FEET_THEN_INCHES = new RegExp(String.raw`(\d${FEET}) (?=\d)`, 'g');

/** The likelier reading first. `4x8 1/4` and `20' 2"` may each be one size, or two that stand side by side. */
export function readTokens(respelled: string): Token[][] {
  const apart = respelled.replace(WHOLE_THEN_FRACTION, '$1 ; ').replace(FEET_THEN_INCHES, '$1 ; ');
  return (apart === respelled ? [respelled] : [respelled, apart]).map(tokenize);
}

/** A number with no unit, no fraction and no `x`, which may as well be a grade or a part number. */
export const isPlainNumber = ({ kind, text }: Token): boolean => kind === 'size' && /^\d+(\.\d{4})?$/.test(text);

const INCHES_PER = { in: 1, ft: 12, mm: 1 / 25.4 };

/** ERPs write 3/16 as .1875, .188 or .187, which must all be the same size. */
export function inchesOf({ value, unit }: Dimension): number {
  const inches = Math.round(value * INCHES_PER[unit === 'ft' || unit === 'mm' ? unit : 'in'] * 1e6) / 1e6;
  const sixtyFourths = Math.round(inches * 64);
  const exact = sixtyFourths / 64;
  const cuts = sixtyFourths % 2 === 0 ? [Math.round, Math.floor] : [Math.round];
  const isShortened = [1e3, 1e4].some((scale) => cuts.some((cut) => cut(exact * scale) / scale === inches));
  return isShortened ? exact : inches;
}

/** A size that comes twice is marked the second time, so that `2 x 2` does not find `2 x 4`. */
export function sizeTerms(dimensions: Dimension[]): string[] {
  const terms = dimensions.map((each) => (each.unit === 'ga' ? `${each.value}ga` : `${inchesOf(each)}"`));
  return terms.map((term, at) => term + '+'.repeat(terms.slice(0, at).filter((other) => other === term).length));
}

const isFeetBetween = ({ value, unit }: Dimension, least: number, most: number): boolean =>
  (unit === null || unit === 'ft') && Number.isInteger(value) && value >= least && value <= most;

/** Sheet and plate go by feet without saying so: `4 x 8` is 48 by 96. Null if no two sides can be read that way. */
export function asSheetInFeet(dimensions: Dimension[]): Dimension[] | null {
  const endsSheet = dimensions.map((side, index) => {
    const before = dimensions[index - 1];
    if (!before || before.unit !== null) return false;
    const [width, length] = before.value <= side.value ? [before, side] : [side, before];
    return isFeetBetween(width, 3, 10) && isFeetBetween(length, 4, 40);
  });
  const at = endsSheet.lastIndexOf(true);
  if (at < 0) return null;
  return dimensions.map((side, index) => (index === at || index === at - 1 ? { ...side, unit: 'ft' } : side));
}

/** `2 x 2 x 20` for a 20-foot length. Null if the last number can't be one. */
export function asLengthInFeet(dimensions: Dimension[]): Dimension[] | null {
  const last = dimensions.at(-1);
  return last?.unit === null && isFeetBetween(last, 10, 60)
    ? [...dimensions.slice(0, -1), { ...last, unit: 'ft' }]
    : null;
}
