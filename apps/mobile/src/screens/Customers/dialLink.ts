/** The first run of digits and separators, and the extension if one follows it at once. */
const FIRST_NUMBER = /(\+?)[\s(]*(\d[\d\s().\-–/]*)(?:[\s,]*(?:ext(?:ension)?|x|#)\W*(\d+))?/i;
const SHORTEST_NUMBER = 7;

/** A `tel:` link for a phone number as an ERP holds it, or null if it has no number to dial. */
export function dialLink(phone: string): string | null {
  const [, plus = '', written = '', extension] = FIRST_NUMBER.exec(phone) ?? [];
  // In `+49 (0)30 …` the zero is dialled only from within the country.
  const pieces = (plus ? written.replace('(0)', '') : written).split('/');
  // A slash follows an area code, or else stands between two numbers.
  let digits = '';
  while (pieces.length > 0 && digits.length < SHORTEST_NUMBER) digits += pieces.shift()?.replace(/\D/g, '');
  if (digits.length < SHORTEST_NUMBER) return null;
  return `tel:${plus}${digits}${extension && pieces.length === 0 ? `,${extension}` : ''}`;
}
