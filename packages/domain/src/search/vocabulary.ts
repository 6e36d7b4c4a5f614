/** The words that a term stands for, then the other ways in which the trade writes it. */
const SPELLINGS: Record<string, string> = {
  'hot rolled': 'hr hrs hotrolled',
  'hot rolled pickled oiled': 'hrpo',
  'pickled oiled': 'po',
  'cold rolled': 'cr crs coldrolled',
  'cold finished': 'cf cfs',
  'cold drawn': 'cd',
  rolled: 'roll rld',
  finished: 'finish fin',
  galvanized: 'galv galvanised gv gi hdg',
  galvannealed: 'galvanneal',
  stainless: 'ss sst inox',
  aluminum: 'al alu alum aluminium',
  carbon: 'cs mild',
  steel: 'stl',
  copper: 'cu',
  brass: 'brs',
  plate: 'pl plt',
  sheet: 'sh sht',
  coil: '',
  bar: 'rod',
  'flat bar': 'fb flatbar',
  'round bar': 'rb roundbar',
  flat: 'fl flt',
  round: 'rd rnd',
  square: 'sq sqr',
  rectangular: 'rec rect rectangle',
  hexagon: 'hex hexagonal',
  tube: 'tb tu tubing hss',
  pipe: '',
  angle: 'ang angl',
  channel: 'ch chan chnl',
  beam: 'bm wf ibeam',
  tread: 'diamond checker checkered chequer',
  expanded: 'exp',
  perforated: 'perf',
  seamless: 'smls',
  welded: 'wld',
  diameter: 'dia diam',
  thick: 'thk',
  long: 'lg length',
};

const MEANINGS = new Map(
  Object.entries(SPELLINGS).flatMap(([meaning, others]) => {
    const words = meaning.split(' ');
    const spellings = [...others.split(' '), words.length === 1 ? meaning : ''].filter(Boolean);
    return spellings.map((spelling): [string, string[]] => [spelling, words]);
  }),
);

export const singular = (word: string): string => word.replace(/([a-z]{2}[a-rt-z])s$/, '$1');

/** Undefined for a word that the trade does not abbreviate. */
export const meaningOf = (word: string): string[] | undefined => MEANINGS.get(word) ?? MEANINGS.get(singular(word));

/** What a partly typed word may turn out to mean: `tubi` is on its way to `tube`. */
export const meaningsStarting = (start: string): string[] =>
  [...MEANINGS].flatMap(([spelling, words]) => (words.length === 1 && spelling.startsWith(start) ? words : []));

/** People say these and ERPs often leave them out, so a part need not have them. */
export const OPTIONAL_WORDS = new Set(
  'a an and of the x by in inch inches gr grade type astm asme size thick wide long wall diameter od id nps iron'.split(
    ' ',
  ),
);

/** A partly typed grade is completed from these alone, since `304` must never turn into `3040`. */
export const COMMON_GRADES =
  'a36 a53 a106 a500 a513 a514 a516 a572 a588 a653 a992 a1008 a1011 ar400 ar500 g60 g90 304 316 409 430 1018 1045 4140 3003 5052 6061 6063 7075'.split(
    ' ',
  );

export const FLAT_FORMS = ['sheet', 'plate', 'coil'];

/** What a grade or a shape says about a part without the ERP spelling it out. */
const IMPLIED: [RegExp, string][] = [
  [/^(30[1-49]|31[067]|321|347|409|41[06]|4[234]0|2205|17-4|15-5)[a-z]?$|^stainless$/, 'stainless steel'],
  [/^(1100|2011|2024|3003|3105|5005|5052|508[36]|6005|606[13]|7050|7075)$/, 'aluminum'],
  [/^s?a(36|516|529|572|588|992|1011)[a-z]?$/, 'hot rolled carbon steel'],
  [/^a1008$/, 'cold rolled carbon steel'],
  [/^(a653|g[369]0)$/, 'galvanized steel'],
  [/^(s?a(53|106|500|513)[a-z]?|10(08|1[08]|2[06]|45)|12l14|carbon)$/, 'carbon steel'],
  [/^(41[345]0|4340|8620)$/, 'alloy steel'],
  [/^(w|s|hp)\d+x/, 'beam'],
  [/^m?c\d+x/, 'channel'],
  [/^t6\d+$/, 't6'],
  [/^diameter$/, 'round'],
  // Cold finished bar is asked for as cold rolled.
  [/^(finished|drawn)$/, 'rolled'],
];

export const impliedBy = (term: string): string[] =>
  IMPLIED.flatMap(([pattern, words]) => (pattern.test(term) ? words.split(' ') : []));

/** Nominal inches. Other metals have other gauges, so these hold for carbon steel sheet and for steel tube. */
export const STEEL_GAUGES = [
  { gauge: 7, sheet: 0.179, tube: 0.18 },
  { gauge: 8, sheet: 0.164, tube: 0.165 },
  { gauge: 10, sheet: 0.135, tube: 0.134 },
  { gauge: 11, sheet: 0.12, tube: 0.12 },
  { gauge: 12, sheet: 0.105, tube: 0.109 },
  { gauge: 13, sheet: 0.09, tube: 0.095 },
  { gauge: 14, sheet: 0.075, tube: 0.083 },
  { gauge: 16, sheet: 0.06, tube: 0.065 },
  { gauge: 18, sheet: 0.048, tube: 0.049 },
  { gauge: 20, sheet: 0.036, tube: 0.035 },
  { gauge: 22, sheet: 0.03, tube: 0.028 },
  { gauge: 24, sheet: 0.024, tube: 0.022 },
];
