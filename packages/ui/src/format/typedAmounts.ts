import { currencyDigits, type NumberSettings } from './numbers';

export type ParsedAmount = { amount: number; problem: null } | { amount: null; problem: string };

export interface AmountInput {
  /** Reads an amount as typed in the locale. What could mean two things is refused, with a message for the field. */
  parseAmount(text: string): ParsedAmount;
  /** `50,000` or `12.34`: an amount to edit, which `parseAmount` reads back. */
  editableAmount(amount: number): string;
}

/** Thousands in threes, or in the Indian twos before a last three. */
const GROUPED = /^[1-9]\d{0,2}(_\d{3})+$|^[1-9]\d?(_\d\d)+_\d{3}$/;

export function amountInput({ locale, currency }: NumberSettings): AmountInput {
  const cents = currencyDigits(currency);
  const plain = new Intl.NumberFormat(locale, { maximumFractionDigits: cents });
  const symbol = new Intl.NumberFormat(locale, { style: 'currency', currency })
    .format(1)
    .replace(/[\p{Nd}\p{Cf}\s.,٫]/gu, '');
  const marks = new Intl.NumberFormat(locale).format(1234567.5).replace(/\p{Nd}/gu, '');
  const [groupMark, decimalMark] = [marks.slice(0, 1), marks.slice(-1)];
  const localDigits = Array.from({ length: 10 }, (_, digit) => plain.format(digit));
  const currencyMarks = [currency, symbol, ...(symbol.match(/\p{Sc}/gu) ?? [])].map((mark) => mark.toUpperCase());

  function parseAmount(text: string): ParsedAmount {
    if (text.trim() === '') return { amount: null, problem: 'Enter an amount.' };
    const bare = currencyMarks
      .reduce((rest, mark) => rest.replace(mark, ''), text.toUpperCase())
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .replace(/\p{Nd}/gu, (digit) => (localDigits.includes(digit) ? String(localDigits.indexOf(digit)) : digit))
      .trim();
    const [whole = '', fraction = '', ...rest] = bare.replace(/^[-−+]\s*/, '').split(decimalMark);
    const groups = whole.replaceAll(groupMark, '_').replace(/[\s'’]/g, '_');
    const isClear =
      rest.length === 0 &&
      /\d/.test(bare) &&
      (/^\d*$/.test(groups) || GROUPED.test(groups)) &&
      /^\d*$/.test(fraction) &&
      fraction.length <= cents;
    if (!isClear) {
      const example = cents > 0 ? `${plain.format(50_000)} or ${plain.format(1250.75)}` : plain.format(50_000);
      return { amount: null, problem: `That amount is not clear. Write it like ${example}.` };
    }
    const amount = Number(`0${groups.replaceAll('_', '')}.${fraction}`);
    return { amount: /^[-−]/.test(bare) ? -amount : amount, problem: null };
  }

  return { parseAmount, editableAmount: (amount) => plain.format(amount) };
}
