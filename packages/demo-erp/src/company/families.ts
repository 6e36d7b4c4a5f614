import {
  angles,
  boxTubes,
  COLD_ROLLED_GAUGES,
  flats,
  GALVANIZED_GAUGES,
  HOT_ROLLED_GAUGES,
  rolledShapes,
  rounds,
  roundTubes,
  type Section,
  STAINLESS_GAUGES,
  STEEL_LB_PER_CUBIC_INCH,
  thicknesses,
} from './sections';

export interface Metal {
  name: string;
  lbPerCubicInch: number;
  /** Its place in the price cycle, in radians: the three markets do not move together. */
  cyclePhase: number;
  mills: string[];
}

const CARBON: Metal = {
  name: 'Carbon',
  lbPerCubicInch: STEEL_LB_PER_CUBIC_INCH,
  cyclePhase: 0,
  mills: ['Calumet Steel', 'Ohio Valley Rolling', 'Three Rivers Mill', 'Prairie Arc Steel', 'Aciérie du Nord'],
};
const STAINLESS: Metal = {
  name: 'Stainless',
  lbPerCubicInch: 0.289,
  cyclePhase: 2,
  mills: ['Keystone Specialty', 'Bluegrass Stainless', 'Nordstål'],
};
const ALUMINUM: Metal = {
  name: 'Aluminum',
  lbPerCubicInch: 0.098,
  cyclePhase: 4,
  mills: ['Cascade Aluminum', 'Tennessee Light Metals', 'Saguenay Alloys'],
};

export interface Shape {
  uom: 'PC' | 'FT' | 'LB';
  /** Inches, the most common first: width and length of a sheet, width of a coil, length of anything else. */
  cuts: number[][];
  isCalledInFeet?: boolean;
  workCenters: string[];
  /** Price over cost, before the customer's own level. */
  markup: number;
}

const cuts = (list: string) => list.split(' ').map((cut) => cut.split('x').map(Number));
const BAR_LENGTHS = cuts('240 144 288 120 192 360 96 72');
const MILL_LENGTHS = cuts('240 480 288 360 576 600 420 720');

const PLATE: Shape = {
  uom: 'PC',
  cuts: cuts('48x96 96x240 60x120 48x120 72x144 96x120 48x144 72x240 60x240 96x288'),
  workCenters: ['Plasma Table', 'Plasma Table', 'Laser'],
  markup: 1.34,
};
const SHEET: Shape = {
  uom: 'PC',
  cuts: cuts('48x96 48x120 60x120 48x144 60x144 36x96 36x120 60x96 72x120 72x144'),
  workCenters: ['Shear', 'Shear', 'Laser'],
  markup: 1.28,
};
const COIL: Shape = {
  uom: 'LB',
  cuts: cuts('48 60 36 72 24 12 18 30'),
  workCenters: ['Slitter', 'Cut-to-Length'],
  markup: 1.2,
};
const BAR: Shape = { uom: 'FT', cuts: BAR_LENGTHS, workCenters: ['Band Saw'], markup: 1.4 };
const TUBE: Shape = { uom: 'FT', cuts: MILL_LENGTHS, workCenters: ['Band Saw', 'Laser'], markup: 1.33 };
const STRUCTURAL: Shape = {
  uom: 'PC',
  cuts: MILL_LENGTHS,
  isCalledInFeet: true,
  workCenters: ['Beam Saw'],
  markup: 1.3,
};

export interface Family {
  /** The start of its part numbers. */
  code: string;
  form: string;
  description: string;
  group: string;
  metal: Metal;
  shape: Shape;
  /** Each with its cost in dollars per hundredweight, the most common first. */
  grades: [grade: string, costPerCwt: number][];
  sections: Section[];
  /** Its share of order lines, against the other families. */
  demand: number;
}

const grades = (list: string): Family['grades'] =>
  list.split(' ').map((entry) => {
    const [grade = '', cost] = entry.split('@');
    return [grade, Number(cost)];
  });

const HOT_ROLLED = grades('A1011@47 A1011-50@51 A1011-36@49 A606@66 1050@78');
const COLD_ROLLED = grades('A1008@57 A1008-DS@61 1010@60 1018@66');
const GALVANIZED = grades('G90@64 G60@61 A60@65 G40@60');
const MERCHANT = grades('A36@57 A529-50@60 A572-50@62 A588@74 44W@59');
const STAINLESS_FLAT = grades('304@168 316L@262 304L@173 430@128 316@255 409@112');
const STAINLESS_LONG = grades('304/304L@225 316L@330 303@245 416@205 17-4@410');
const ALUMINUM_SHEET = grades('5052-H32@252 3003-H14@236 6061-T6@318 5086-H32@345 1100-H14@248');
const EXTRUDED = grades('6061-T6@278 6063-T6@268 6063-T52@262 6082-T6@296');

const PLATES = thicknesses('3/16 1/4 5/16 3/8 1/2 5/8 3/4 7/8 1 1-1/4 1-1/2 1-3/4 2');
const LIGHT_PLATES = thicknesses('3/16 1/4 3/8 1/2 5/8 3/4 1');
const ALUMINUM_SHEETS = thicknesses('.032 .04 .05 .063 .08 .09 .1 .125 .19');
const ROUNDS = rounds('1/2 5/8 3/4 7/8 1 1-1/8 1-1/4 1-1/2 1-3/4 2 2-1/4 2-1/2 3 3-1/2 4 5 6');
const SMALL_ROUNDS = rounds('3/8 1/2 5/8 3/4 1 1-1/4 1-1/2 2 2-1/2 3 4');
const FLATS = flats('3/16 1/4 3/8 1/2 3/4 1', '1-1/2 2 2-1/2 3 4 6');
const SMALL_FLATS = flats('1/4 3/8 1/2', '1 1-1/2 2 3 4');
const SMALL_BOXES = boxTubes('1x1 1-1/2x1-1/2 2x2 2x1 3x2', '.065 .12');
const BOXES = [...SMALL_BOXES, ...boxTubes('3x3 4x2 4x4 5x5 4x6 6x6 4x8 8x8 6x10', '3/16 1/4 3/8')];
const ROUND_TUBES = roundTubes('1 1-1/4 1-1/2 2 2-1/2 3', '.065 .12 3/16');
const SMALL_ANGLES = angles('1x1 1-1/2x1-1/2 2x2 3x2', '1/8 3/16 1/4');
const ANGLES = [...SMALL_ANGLES, ...angles('3x3 4x3 4x4 5x3 6x4 6x6', '5/16 3/8 1/2')];
const CHANNELS = rolledShapes('C3x4.1 C4x5.4 C5x6.7 C6x8.2 C6x10.5 C8x11.5 C9x15 C10x15.3 C10x20 C12x20.7 C15x33.9');
const BEAMS = rolledShapes(
  'W4x13 W6x9 W6x15 W6x20 W8x10 W8x18 W8x24 W8x31 W10x12 W10x22 W10x33 W10x49 W12x14 W12x26 W12x40 W12x53 ' +
    'W14x22 W14x30 W14x43 W16x26 W16x36 W18x35 W18x50 W21x44 W21x62 W24x55 W24x76',
);

type Row = [code: string, finish: string, form: string, Shape, Family['grades'], Section[], demand: number];

const group = (metal: Metal, kind: string, ...rows: Row[]): Family[] =>
  rows.map(([code, finish, form, shape, familyGrades, sections, demand]) => ({
    code,
    form,
    description: `${finish} ${form}`,
    group: `${metal.name} ${kind}`,
    metal,
    shape,
    grades: familyGrades,
    sections,
    demand,
  }));

// prettier-ignore
export const FAMILIES: Family[] = [
  ...group(CARBON, 'Plate',
    ['HRP', 'Hot Rolled', 'Plate', PLATE, grades('A36@55 A572-50@59 A516-70@68 AR400@104 A588@72 A514@118'), PLATES, 16]),
  ...group(CARBON, 'Sheet',
    ['HRS', 'Hot Rolled', 'Sheet', SHEET, HOT_ROLLED, HOT_ROLLED_GAUGES, 7],
    ['CRS', 'Cold Rolled', 'Sheet', SHEET, COLD_ROLLED, COLD_ROLLED_GAUGES, 4],
    ['GVS', 'Galvanized', 'Sheet', SHEET, GALVANIZED, GALVANIZED_GAUGES, 4]),
  ...group(CARBON, 'Coil',
    ['HRC', 'Hot Rolled', 'Coil', COIL, HOT_ROLLED, HOT_ROLLED_GAUGES, 3],
    ['CRC', 'Cold Rolled', 'Coil', COIL, COLD_ROLLED, COLD_ROLLED_GAUGES, 1.5],
    ['GVC', 'Galvanized', 'Coil', COIL, GALVANIZED, GALVANIZED_GAUGES, 2]),
  ...group(CARBON, 'Bar',
    ['HRR', 'Hot Rolled', 'Round Bar', BAR, grades('A36@58 4140@98 1045@70 8620@102 4340@148'), ROUNDS, 3],
    ['CFR', 'Cold Finished', 'Round Bar', BAR, grades('1018@86 1045@90 12L14@101 1144@108 4140@122'), ROUNDS, 3],
    ['HRF', 'Hot Rolled', 'Flat Bar', BAR, MERCHANT, FLATS, 4]),
  ...group(CARBON, 'Tube',
    ['HST', 'Structural', 'Tube', TUBE, grades('A500-B@71 A500-C@73 A1085@80 A847@96'), BOXES, 10],
    ['MRT', 'Mechanical', 'Round Tube', TUBE, grades('A513@88 1026@148 1020@136 4130@310'), ROUND_TUBES, 2]),
  ...group(CARBON, 'Structural',
    ['WFB', 'Wide Flange', 'Beam', STRUCTURAL, grades('A992@62 A572-50@63 A588@77 A36@61'), BEAMS, 7],
    ['CHN', 'Hot Rolled', 'Channel', STRUCTURAL, MERCHANT, CHANNELS, 2],
    ['ANG', 'Hot Rolled', 'Angle', STRUCTURAL, MERCHANT, ANGLES, 4]),
  ...group(STAINLESS, 'Sheet & Plate',
    ['SSS', 'Stainless', 'Sheet', SHEET, STAINLESS_FLAT, STAINLESS_GAUGES, 6],
    ['SSP', 'Stainless', 'Plate', PLATE, STAINLESS_FLAT, LIGHT_PLATES, 3],
    ['SSC', 'Stainless', 'Coil', COIL, STAINLESS_FLAT, STAINLESS_GAUGES, 0.6]),
  ...group(STAINLESS, 'Bar & Tube',
    ['SSR', 'Stainless', 'Round Bar', BAR, STAINLESS_LONG, SMALL_ROUNDS, 2],
    ['SSF', 'Stainless', 'Flat Bar', BAR, STAINLESS_LONG, SMALL_FLATS, 1],
    ['SST', 'Stainless', 'Tube', TUBE, grades('304@285 316L@410 304L@292'), SMALL_BOXES, 1.5]),
  ...group(ALUMINUM, 'Sheet & Plate',
    ['ALS', 'Aluminum', 'Sheet', SHEET, ALUMINUM_SHEET, ALUMINUM_SHEETS, 5],
    ['ALP', 'Aluminum', 'Plate', PLATE, grades('6061-T651@345 5052-H32@290 7075-T651@620 5083-H116@380'), LIGHT_PLATES, 2.5],
    ['ALC', 'Aluminum', 'Coil', COIL, ALUMINUM_SHEET, ALUMINUM_SHEETS, 0.4]),
  ...group(ALUMINUM, 'Extrusions',
    ['ALR', 'Aluminum', 'Round Bar', BAR, EXTRUDED, SMALL_ROUNDS, 1.5],
    ['ALF', 'Aluminum', 'Flat Bar', BAR, EXTRUDED, SMALL_FLATS, 1.2],
    ['ALT', 'Aluminum', 'Tube', TUBE, EXTRUDED, SMALL_BOXES, 1.2],
    ['ALA', 'Aluminum', 'Angle', BAR, EXTRUDED, SMALL_ANGLES, 0.8]),
];
