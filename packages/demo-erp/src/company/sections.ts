/** A cross-section as the trade writes it, with its area in square inches (for flat products, its thickness). */
export type Section = [label: string, measure: number];

export const STEEL_LB_PER_CUBIC_INCH = 0.2836;

const words = (list: string) => list.split(' ');
const decimal = (inches: number) => inches.toFixed(3).replace(/^0/, '');

/** `1-1/2` is 1.5. */
const inches = (fraction: string): number =>
  fraction
    .split('-')
    .map((term) => term.split('/').map(Number))
    .reduce((total, [top = 0, bottom = 1]) => total + top / bottom, 0);

const crossed = (firsts: string, seconds: string): [string, string][] =>
  words(firsts).flatMap((first) => words(seconds).map((second): [string, string] => [first, second]));

const sides = (pair: string): [number, number] => {
  const [first = '', second = first] = pair.split('x');
  return [inches(first), inches(second)];
};
const spaced = (pair: string) => pair.replace('x', ' X ');

export const thicknesses = (list: string): Section[] =>
  words(list).map((thickness) => [decimal(inches(thickness)), inches(thickness)]);

/** Gauge numbers stand for a different thickness in each kind of metal. */
const gauges = (table: Record<number, number>): Section[] =>
  Object.entries(table).map(([gauge, thickness]) => [`${gauge} GA`, thickness]);

export const HOT_ROLLED_GAUGES = gauges({ 7: 0.1793, 10: 0.1345, 11: 0.1196, 12: 0.1046, 14: 0.0747, 16: 0.0598 });
export const COLD_ROLLED_GAUGES = gauges({ 14: 0.0747, 16: 0.0598, 18: 0.0478, 20: 0.0359, 22: 0.0299, 24: 0.0239 });
export const GALVANIZED_GAUGES = gauges({ 12: 0.1084, 14: 0.0785, 16: 0.0635, 18: 0.0516, 20: 0.0396, 24: 0.0276 });
export const STAINLESS_GAUGES = gauges({ 10: 0.135, 11: 0.12, 12: 0.105, 14: 0.075, 16: 0.06, 18: 0.048, 20: 0.036 });

const circle = (diameter: number) => (Math.PI * diameter ** 2) / 4;

export const rounds = (diameters: string): Section[] =>
  thicknesses(diameters).map(([label, diameter]) => [`${label} DIA`, circle(diameter)]);

export const flats = (thickness: string, widths: string): Section[] =>
  crossed(thickness, widths).map(([thick, wide]) => [`${thick} X ${wide}`, inches(thick) * inches(wide)]);

export const angles = (legs: string, walls: string): Section[] =>
  crossed(legs, walls).map(([pair, wall]) => {
    const [long, short] = sides(pair);
    return [`${spaced(pair)} X ${wall}`, (long + short - inches(wall)) * inches(wall)];
  });

/** Rounded corners take about 2.6 squares of the wall off the area of a sharp-cornered tube. */
export const boxTubes = (outsides: string, walls: string): Section[] =>
  crossed(outsides, walls).map(([pair, wallText]) => {
    const [[deep, wide], wall] = [sides(pair), inches(wallText)];
    return [`${spaced(pair)} X ${decimal(wall)}`, 2 * wall * (deep + wide - 2 * wall) - 2.6 * wall ** 2];
  });

export const roundTubes = (diameters: string, walls: string): Section[] =>
  crossed(diameters, walls).map(([outsideText, wallText]) => {
    const [outside, wall] = [inches(outsideText), inches(wallText)];
    return [`${decimal(outside)} OD X ${decimal(wall)}`, circle(outside) - circle(outside - 2 * wall)];
  });

/** Beams and channels are named by depth and pounds per foot: a W8 X 31 weighs 31. */
export const rolledShapes = (names: string): Section[] =>
  words(names).map((name) => [spaced(name), Number(name.split('x')[1]) / 12 / STEEL_LB_PER_CUBIC_INCH]);
