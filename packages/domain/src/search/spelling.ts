import { foldLetters } from './text';
import { meaningOf } from './vocabulary';

const SMALL_NUMBERS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const DENOMINATORS: Record<string, number> = { half: 2, quarter: 4, eighth: 8, sixteenth: 16 };

/** Words that only mean something once they are whole, and so are worth completing for someone still typing. */
export const SIZE_WORDS = ['gauge', 'inch', 'feet', 'foot', 'mm', 'by', ...Object.keys(DENOMINATORS), ...SMALL_NUMBERS];

const smallNumber = (word = ''): number => SMALL_NUMBERS.indexOf(word) + 1;
const ODD_NUMBERS = SMALL_NUMBERS.filter((word) => smallNumber(word) % 2 === 1);

const SPOKEN_FRACTION = new RegExp(
  `\\b(?:(an?|${ODD_NUMBERS.join('|')})[ -])?(${Object.keys(DENOMINATORS).join('|')})s?\\b(?: (?:of )?an(?= inch))?`,
  'g',
);
const SPOKEN_TENS = new RegExp(`\\b(${TENS.join('|')})(?:[ -](${SMALL_NUMBERS.slice(0, 9).join('|')}))?\\b`, 'g');
const SPOKEN_SMALL = new RegExp(`\\b(?:${SMALL_NUMBERS.join('|')})\\b`, 'g');

function writeFraction(_: string, count: string | undefined, part: string): string {
  const [numerator, denominator] = [smallNumber(count) || 1, DENOMINATORS[part] ?? 1];
  return numerator < denominator ? `${numerator}/${denominator}` : `${numerator} ; 1/${denominator}`;
}

const writeNumbers = (text: string): string =>
  text
    .replace(SPOKEN_FRACTION, writeFraction)
    .replace(SPOKEN_TENS, (_, tens: string, ones?: string) => `${(TENS.indexOf(tens) + 2) * 10 + smallNumber(ones)}`)
    .replace(SPOKEN_SMALL, (word) => `${smallNumber(word)}`)
    .replace(/(?:\b(\d+)[ -])?\binch and (\d+\/\d+)/g, (_, whole = '1', fraction) => `${whole}-${fraction} in`)
    .replace(/(\d)[ -]and[ -](?=\d+\/\d)/g, '$1-')
    .replace(/(\/\d+)(?:th|nd)s?\b/g, '$1')
    .replace(/(^|[^\w.,])(\d{1,2}),(\d{1,2})(?![\d/])/g, '$1$2.$3')
    .replace(/\b0,(?=\d)/g, '0.');

const plainSymbols = (text: string): string =>
  foldLetters(
    text
      .replace(/[¼-¾⅐-⅞]/g, ' $&')
      .replace(/[’‘′´`]/g, "'")
      .replace(/[”“″]|''/g, '"'),
  )
    .replace(/[⁄∕]/g, '/')
    .replace(/[‐-―−]/g, '-')
    .replace(/[×*]/g, ' x ')
    .replace(/\s+/g, ' ')
    .replace(/(\d) ?- ?(?=\d+\/\d)/g, '$1-')
    .replace(/([a-z])'(?=[a-z])/g, '$1');

const standsAlone = (letters: string): boolean =>
  letters.length > 2 || /^(in|ft|mm|ga|od|id|gr|ph|by)$/.test(letters) || meaningOf(letters) !== undefined;

/** `2x2x11ga` and `304ss` are several things each, while `304l` and `a36` are one. */
const separateWords = (text: string): string =>
  text
    .replace(/([\d"']|\d ?(?:ga|gauge|in|inch|inches|ft|feet|foot|mm))\.?x(?![a-z])/g, '$1 x ')
    .replace(/\bx(?=[\d.])/g, 'x ')
    .replace(/(\d)-?([a-z]+)/g, (both, digit, letters) => (standsAlone(letters) ? `${digit} ${letters}` : both))
    .replace(/\b([a-z]+)-?(?=\d)/g, (_, letters: string) => (standsAlone(letters) ? `${letters} ` : letters))
    .replace(/[ -]by[ -]/g, ' x ')
    .replace(/ +/g, ' ');

const joinDesignations = (text: string): string =>
  text
    .replace(/\b(s?a) (\d{2,4})(?![\d./]| ?(?:["']|(?:x|in|inch|ft|foot|ga|gauge|mm)\b))/g, '$1$2')
    .replace(/\b(?:tp?(?=[34]\d\d)|c(?=1\d{3}))/g, '')
    .replace(/(\d{3}|a\d\d)-([a-z])\b/g, '$1$2')
    .replace(/(\d{3})([a-z]\d+)\b/g, '$1 $2')
    .replace(/\b(?:sch(?:ed|edule)?\b[ .]*(\d+)|s\/?(40|80|160)\b(?! x))/g, 'sch$1$2')
    .replace(/\bl ?(?=[\d./-]+ x )/g, (letter, at: number, all: string) =>
      /\d[ -]$/.test(all.slice(0, at)) ? letter : 'angle ',
    );

const shortenPhrases = (text: string): string =>
  text
    .replace(/\b([chs])[./]([frs])\b\.?/g, '$1$2 ')
    .replace(/(\b|hr)p ?& ?o\b/g, '$1po')
    .replace(/\b(?:wide[ -]flange|[ih][ -]beam)s?\b/g, 'beam')
    .replace(/\bfloor plate/g, 'tread plate');

/** One way of writing what people type and ERPs store in many: lower case, with digits and plain symbols. */
export const respell = (text: string): string =>
  joinDesignations(separateWords(writeNumbers(shortenPhrases(plainSymbols(text)))));
