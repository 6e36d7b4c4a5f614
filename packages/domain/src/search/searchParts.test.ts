import fc from 'fast-check';

import { partIndexer } from './partTerms';
import { searchParts } from './searchParts';
import { foldText, searchWords } from './text';

/** A part is written `form|grade|size|description|id`. Unless given, its id repeats its text, as ERPs' ids do. */
function toPart(text) {
  const [form, grade, size, description, id] = text.split('|').map((field) => field || null);
  const partId = id ?? [form, grade, size].filter(Boolean).join('-').replace(/ /g, '').toUpperCase();
  return { partId: `${id ? '' : 'Z-'}${partId}`, form, grade, size, description: description ?? null };
}

async function find(query, texts, lots = {}) {
  const parts = texts.map(toPart).map(partIndexer());
  const matches = await searchParts(parts, query, async () => new Map(Object.entries(lots)));
  return matches.map(({ part }) => texts[parts.indexOf(part)]);
}

const eachQuery = (rows) => rows.flatMap(([queries, ...rest]) => queries.map((query) => [query, ...rest]));

async function expectFinds(query, finds, misses = []) {
  expect(await find(query, [...misses, ...finds])).toEqual(finds);
  // With nothing better in stock, a near miss must still not be offered.
  expect(await find(query, misses)).toEqual([]);
}

const SHEET = 'Sheet|A1011|48 X 96';
const TUBE = 'Tube|A500|4 X 8';

describe('the search rules', () => {
  test.each(
    eachQuery([
      [
        ['1/4', '.25', '0.250"', '¼'],
        ['Plate|A36|.250 X 48 X 96', 'Plate|A36|1/4 x 48 x 96'],
        ['Plate|A36|1-1/4', 'Sheet|A36|.025'],
      ],
      [['1-1/2', '1 1/2', '1.5'], ['Bar|1018|1.500 DIA'], ['Bar|1018|1/2', 'Bar|1018|1/2 X 1']],
      [["20'", '20 ft'], ['Bar|1018|2 X 240"'], ['Bar|1018|2 X 20"']],
      [['4x8 sheet', '48x96'], [SHEET], [TUBE]],
      [['4x8 tube'], [TUBE], [SHEET, 'Tube|A500|4 X 4 X 96']],
      [['11ga', '11 gauge'], ['Sheet|304|11 GA'], ['Sheet|304|11 X 48']],
      [['a36', 'A-36'], ['Plate|A36|1'], ['Plate|A360|1']],
      [['a500', 'A-500'], ['Tube|A500-B|1'], ['Tube|A5000|1']],
      [['304'], ['Sheet|304|1', 'Sheet|304L|1'], ['Sheet|3040|1']],
      [['304L'], ['Sheet|304L|1', 'Sheet|304/304L|1'], ['Sheet|304|1']],
      [['6061 t6'], ['Bar|6061-T6|1'], ['Bar|6063-T6|1']],
      [['w8x31'], ['Beam|A992|W8 X 31'], ['Beam|A992|W8 X 310', "Beam|A992|W8 X 10 X 31'"]],
      [['hr pl'], ['Hot Rolled Plate||1'], ['Cold Rolled Plate||1', 'Hot Rolled Sheet||1']],
      [['ss sht'], ['Stainless Sheet||1', 'Sheet|316L|1'], ['Sheet|A36|1', 'Plate|304|1']],
      [['galv'], ['Sheet||1|Galvanized', 'Sheet|G90|1'], ['Sheet|A36|1']],
    ]),
  )('%s', expectFinds);

  test.each([
    ['obrien', "O'Brien Steel"],
    ['  STEEL  o’brien ', "O'Brien Steel"],
    ['muller', 'Müller Stahl'],
    ['grossmann', 'Großmann'],
  ])('%s finds the customer %s', (query, name) => {
    expect(searchWords(query).filter((word) => !foldText(name).includes(word))).toEqual([]);
  });

  test('an apostrophe alone is not a blank search', () => expect(searchWords("'")).toEqual(["'"]));

  test('exact matches rank first, whatever the order of the catalog', async () => {
    const grades = ['Bar|304L|1', 'Bar|304/304L|1', 'Sheet|304|1', 'Bar|1018|1||304'];
    expect(await find('304', grades)).toEqual(grades.toReversed());
    expect(await find('4x8', [SHEET, 'Tube|A500|8 X 4', TUBE])).toEqual([TUBE, 'Tube|A500|8 X 4', SHEET]);
  });
});

describe('as the trade types it', () => {
  const PLATE = 'Plate|A36|.250 X 48 X 96';
  const OTHER_PLATES = ['Plate|A36|.250 X 60 X 120', 'Plate|A36|1.250 X 48 X 96', 'Plate|A572-50|.500 X 48 X 96'];

  test.each(
    eachQuery([
      [
        [
          'quarter-inch A36, four by eight',
          'a quarter inch a 36 plate 4 by 8',
          `1/4" a36 4' x 8'`,
          '1/4” A36 4’x8’',
          "1/4'' 4x8'",
          '4x8 1/4 a36',
          '96x48 .25',
          '1/4x4x8',
          'PL1/4x48x96',
          '1/4in x 4ft x 8ft',
          '0,25 × 48 × 96',
          '.25*48*96',
          'hot rolled steel plates 1/4 thick 48 wide 96 long',
          'ASTM A36 6.35mm 4x8',
          'forty-eight by ninety six quarter',
        ],
        [PLATE],
        OTHER_PLATES,
      ],
      [['a572 gr 50 1/2', 'a572-50 1/2', 'grade 50 half inch', 'a572gr50'], ['Plate|A572-50|.500'], [PLATE]],
      [['inch and a half', 'one and a half', '1½', '1 ½"', '1 - 1/2'], ['Bar|1018|1.5'], ['Bar|1018|1/2 X 1']],
      [['3/16', '.1875', '.188', '.187', 'three sixteenths', '3/16ths'], ['Plate||.188'], ['Plate||.190']],
      [
        ['sch 40', 'sch40', 'schedule 40', 'Sch. 40 pipe', 's/40', '2" s40'],
        ['Pipe|A53|2 SCH 40'],
        ["Pipe|A53|2 SCH 80 X 40'"],
      ],
      [[`20'6"`, `20'-6"`, '20 ft 6 in', '246', "20.5'"], ['Bar|1018|1 X 246'], ['Bar|1018|1 X 240']],
      [[`20' 2" pipe`, '2 pipe 20', 'twenty foot pipe'], ['Pipe|A53|2 X 240'], ['Pipe|A53|2 X 252']],
      [
        ['2x2x1/4 angle', 'L2x2x1/4', 'angle iron 1/4 x 2 x 2', '2x2x.25x20'],
        ['Angle|A36|2 X 2 X .250 X 240'],
        ['Angle|A36|2 X 3 X .250 X 240'],
      ],
      [
        ['hss2x2x11ga', '2x2 11 ga sq tubing', '2x2x.120'],
        ['Square Tube|A500|2 X 2 X .120'],
        ['Square Tube|6061|2 X 2 X .125'],
      ],
      [
        ['2" square tubing', 'sq tube 1/8'],
        ['Tube|A500|2 X 2 X .120 X 240'],
        ['Tube|A500|2 X 4 X .120 X 240', 'Tube|A513|2 OD X .120'],
      ],
      [['rect tube 4x2'], ['Tube|A500|2 X 4 X 11 GA'], ['Tube|A500|4 X 4 X 11 GA']],
      [['1" crs round'], ['Bar|1018|1 DIA|Cold Finished'], ['Bar|A36|1 DIA']],
      [['a500b', 'a500 gr b', 'A500-C'], ['Tube|A500 GR B/C|2'], ['Tube|A513|2']],
      [['304ss', 'ss304', 'T-304', 'type 304 s/s', '304 2b'], ['Sheet|304|16 GA|2B finish'], ['Sheet|316|16 GA']],
      [['6061t6', '6061-T6', 'alum 6061', 'aluminium'], ['Plate|6061-T651|1'], [PLATE]],
      [['063 5052', '.063', '1/16'], ['Sheet|5052-H32|.063'], ['Sheet|5052-H32|.630']],
      [['17-4', '17-4ph', '17-4 stainless'], ['Bar|17-4 PH|2'], ['Bar|304|4 X 17']],
      [['W 8 x 31', 'w8', 'wide flange 8x31', 'i-beam W8@31'], ['Shape|A992|W8X31 X 480'], ['Shape|A992|W10X33']],
      [['c6x8.2', 'C6 x 8.20 chan'], ['Channel|A36|C6 X 8.2'], ['Channel|A36|MC6 X 8.2']],
      [['1 dia cf rd', 'c1018 round 1"'], ['Round Bar|1018|1|Cold finished'], ['Round Bar|1018|2|Cold finished']],
      [['hrpo', 'hr p&o', 'pickled and oiled'], ['Sheet||10 GA|HR P&O'], ['Sheet||10 GA|HR']],
      [['48x96', '4x8'], ['Sheet||16 GA X 4 X 8'], ['Sheet||16 GA X 4 X 10']],
      [['10mm', '10 mm s355'], ['Plate|S355|10 X 2000'], ['Plate|S355|12 X 2000']],
      [
        ['6mm', '6 mm x 1250'],
        ['Sheet|304|6 X 1250 X 2500'],
        [
          'Bar|1018|6 DIA X 240',
          'Beam|A992|W6 X 25',
          '|||BAR 1018 6 DIA|N3',
          '|||6061 6 X 12 PLATE|N4',
          'Bar||6 RD 4140',
        ],
      ],
      [['1/4 304', '304 1/4 plate'], ['|||PLATE 304 1/4 X 48|N1'], ['|||PLATE 304 1/2 X 48|N2']],
    ]),
  )('%s', expectFinds);

  test.each([
    'pla',
    'a',
    'plate a3',
    'a36 plat',
    'a36 quar',
    '1/4 inc',
    '1/4 a36 4 fo',
    '1/4 x',
    '1/4 x 48 x',
    'hot rol',
  ])('partly typed: %s', (query) => expectFinds(query, [PLATE], ['Tube|6061|3']));

  test.each(['11 g', '11 gau', 'tubi', 'stainl'])('partly typed: %s', (query) =>
    expectFinds(query, ['Tube|304|2 X 11 GA'], ['Bar|1018|3']),
  );
});

describe('part, heat and tag numbers', () => {
  const [A, B] = ['Plate|A36|1||PL-A36-0250-4896', 'Bar|1018|7||007'];
  const lots = { '007': [{ kind: 'heat', number: 'H-04471' }] };

  test.each(['PL-A36-0250-4896', 'pl a36 0250 4896', 'pla3602504896', 'pl-a36-02', '4896', 'part # PL-A36-0250-4896'])(
    '%s',
    (query) => expectFinds(query, [A], [B]),
  );

  test('keep their leading zeros', () => expectFinds('007', [B], ['Bar|1018|7||7', 'Bar|1018|7||07']));

  test.each(['h-04471', 'H04471', 'heat H-04471', '04471', '4471', 'bar h04471'])(
    '%s finds the heat',
    async (query) => {
      const matches = await searchParts(
        [A, B].map(toPart).map(partIndexer()),
        query,
        async () => new Map(Object.entries(lots)),
      );
      expect(matches).toMatchObject([{ part: { partId: '007' }, foundBy: lots['007'] }]);
    },
  );

  test('the other words must hold too', async () => expect(await find('plate h04471', [A, B], lots)).toEqual([]));

  test.each([
    ['%', 'Wire|||50% tin|W1'],
    ['_', 'Wire||||W_1'],
    ['"', 'Wire||1"||W1'],
    ['__proto__', 'Wire||||__proto__'],
    ['a/b', 'Wire||||A/B'],
  ])('%s is plain text', (query, part) => expectFinds(query, [part], [A]));
});

describe('properties', () => {
  const SETTINGS = { seed: 4, numRuns: 400 };
  const VULGAR = { '1/2': '½', '1/4': '¼', '3/4': '¾', '1/8': '⅛', '3/8': '⅜', '5/8': '⅝', '7/8': '⅞' };

  function spellings(sixteenths) {
    const [inches, wholeInches] = [sixteenths / 16, Math.floor(sixteenths / 16)];
    let [top, bottom] = [sixteenths % 16, 16];
    while (top > 0 && top % 2 === 0) [top, bottom] = [top / 2, bottom / 2];
    const fraction = `${top}/${bottom}`;
    const numbers = [`${inches}`, inches.toFixed(4), inches.toFixed(3), inches.toFixed(4).replace(/^0/, '')];
    if (top > 0)
      numbers.push(...(wholeInches ? [`${wholeInches}-${fraction}`, `${wholeInches} ${fraction}`] : [fraction]));
    if (VULGAR[fraction]) numbers.push(`${wholeInches || ''}${VULGAR[fraction]}`);
    const all = numbers.flatMap((number) => ['', '"', '”', ' in', 'IN', ' inch'].map((unit) => number + unit));
    if (inches >= 12 && top === 0) all.push(`${Math.floor(inches / 12)}'-${inches % 12}"`);
    if (inches % 12 === 0) all.push(`${inches / 12}'`, `${inches / 12} ft`, `${inches / 12}feet`);
    return all;
  }

  const sixteenths = fc.oneof(
    fc.integer({ min: 1, max: 400 }),
    fc.integer({ min: 1, max: 40 }).map((feet) => feet * 192),
  );
  const twoSpellings = sixteenths.chain((size) => {
    const spelling = fc.constantFrom(...spellings(size));
    return fc.record({ size: fc.constant(size), stored: spelling, typed: spelling });
  });
  const times = fc.constantFrom('x', ' x ', ' X ', '×', ' by ');

  test('equal sizes match however they are spelled', () =>
    fc.assert(
      fc.asyncProperty(fc.array(twoSpellings, { minLength: 1, maxLength: 3 }), times, times, async (sides, a, b) => {
        const part = `Bar||${sides.map(({ stored }) => stored).join(a)}||N`;
        expect(await find(sides.map(({ typed }) => typed).join(b), [part])).toEqual([part]);
      }),
      SETTINGS,
    ));

  test('a size a sixteenth off never matches', () =>
    fc.assert(
      fc.asyncProperty(twoSpellings, async ({ size, typed }) => {
        expect(
          await find(
            typed,
            spellings(size + 1).map((stored) => `Bar||${stored}||N`),
          ),
        ).toEqual([]);
      }),
      { ...SETTINGS, numRuns: 100 },
    ));

  test('the order of the words does not matter', () => {
    const parts = ['Plate|304L|.250 X 48 X 96', 'Plate|304L|.500 X 48 X 96', 'Sheet|304L|.250 X 48 X 96'];
    const words = fc.shuffledSubarray(['1/4', '304', 'ss', 'plate', '4x8'], { minLength: 5 });
    return fc.assert(
      fc.asyncProperty(words, async (order) => expect(await find(order.join(' '), parts)).toEqual([parts[0]])),
      SETTINGS,
    );
  });

  test('no string makes it fail, and any part number finds its part first', () => {
    const pieces = fc.constantFrom(...`0123456789xX/-.,'" ¼%_\\(`, 'ft', 'ga', 'mm', 'w', 'half', 'constructor');
    const text = fc.oneof(fc.string({ unit: 'binary', maxLength: 200 }), fc.string({ unit: pieces, maxLength: 60 }));
    return fc.assert(
      fc.asyncProperty(text, async (typed) => {
        const own = { partId: typed.trim(), form: typed, grade: typed, size: typed, description: typed };
        const matches = await searchParts([toPart(SHEET), own].map(partIndexer()), typed, async () => new Map());
        if (/\w/.test(typed)) expect(matches[0].part.partId).toBe(own.partId);
      }),
      SETTINGS,
    );
  });
});
