import { currencyDigits, type NumberSettings } from './numbers';

type ParsedAmount = { amount: number; problem: null } | { amount: null; problem: string };

export interface AmountInput {
  /** Reads an amount as typed in the locale. What could mean two things is refused, with a message for the field. */
  parseAmount(text: string): ParsedAmount;
  /** `50,000` or `12.34`: an amount to edit, which `parseAmount` reads back. */
  editableAmount(amount: number): string;
}

/** Thousands in threes, or in the Indian twos before a last three. */
const GROUPED = /^[1-9]\d{0,2}( \d{3})+$|^[1-9]\d?( \d\d)+ \d{3}$/;
const NUMBER_AND_SIDES = /^(\D*?)([.,]?\d(?:.*\d)?)[.,]?(\D*)$/;

export function amountInput({ locale, currency }: NumberSettings): AmountInput {
  const cents = currencyDigits(currency);
  const plain = new Intl.NumberFormat(locale, { maximumFractionDigits: cents });
  const symbol = new Intl.NumberFormat(locale, { style: 'currency', currency })
    .format(1)
    .replace(/\p{Nd}(.*\p{Nd})?|[\p{Cf}\s]/gu, '');
  const marks = new Intl.NumberFormat(locale).format(1234567.5).replace(/\p{Nd}/gu, '');
  const [groupMark, decimalMark] = [marks.slice(0, 1), marks.slice(-1)];
  const localDigits = Array.from({ length: 10 }, (_, digit) => plain.format(digit));
  const currencyMarks = [currency, symbol, ...(symbol.match(/\p{Sc}/gu) ?? [])].map((mark) => mark.toUpperCase());

  function parseAmount(text: string): ParsedAmount {
    if (text.trim() === '') return { amount: null, problem: 'Enter an amount.' };
    const typed = text
      .toUpperCase()
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .replace(/\p{Nd}/gu, (digit) => (localDigits.includes(digit) ? String(localDigits.indexOf(digit)) : digit))
      .trim();
    const [, before = '', digits = '', after = ''] = NUMBER_AND_SIDES.exec(typed) ?? [];
    const beside = (before.replace(/[-−+]/, '') + after).replace(/\s/g, '');
    const [whole = '', fraction = '', ...rest] = digits.split(decimalMark);
    const groups = whole.replaceAll(groupMark, ' ').replace(/['’]/g, ' ');
    const isClear =
      digits !== '' &&
      rest.length === 0 &&
      (beside === '' || currencyMarks.includes(beside)) &&
      (/^\d*$/.test(groups) || GROUPED.test(groups)) &&
      /^\d*$/.test(fraction) &&
      fraction.length <= cents;
    if (!isClear) {
      const example = cents > 0 ? `${plain.format(50_000)} or ${plain.format(1250.75)}` : plain.format(50_000);
      return { amount: null, problem: `That amount is not clear. Write it like ${example}.` };
    }
    const amount = Number(`0${groups.replaceAll(' ', '')}.${fraction}`);
    return { amount: /[-−]/.test(before) ? -amount : amount, problem: null };
  }

  return { parseAmount, editableAmount: (amount) => plain.format(amount) };
}
