import fc from 'fast-check';

import { US } from '../../test/render';

import { amountInput } from './typedAmounts';

const inputIn = (locale: string, currency = 'USD') => amountInput({ ...US, locale, currency });

test.each([
  ['de-DE', '12,34', 12.34],
  ['de-DE', '50.000', 50_000],
  ['de-DE', '1.250.000,5 $', 1_250_000.5],
  ['en-US', '$50,000', 50_000],
  ['en-US', '  usd 50000.00 ', 50_000],
  ['en-US', '50 000', 50_000],
  ['en-US', '.5', 0.5],
  ['en-US', '-$20', -20],
  ['en-US', '５００', 500],
  ['en-CA', '$50,000', 50_000],
  ['fr-FR', '50 000,25', 50_000.25],
  ['de-CH', "50'000.25", 50_000.25],
  ['en-IN', '12,50,000', 1_250_000],
])('in %s, "%s" is %s', (locale, text, amount) => {
  expect(inputIn(locale).parseAmount(text)).toEqual({ amount, problem: null });
});

test.each([
  ['en-US', '12,34'],
  ['en-US', '50.000'],
  ['en-US', '0,500'],
  ['en-US', '1.2.3'],
  ['en-US', '1e5'],
  ['en-US', '1_000'],
  ['en-US', '5$0'],
  ['en-US', '€500'],
  ['en-US', '$'],
  ['de-DE', '12.34'],
  ['de-DE', '50,000'],
  ['de-DE', '1,250.75'],
])('in %s, "%s" is refused with an example', (locale, text) => {
  expect(inputIn(locale).parseAmount(text)).toEqual({ amount: null, problem: expect.stringMatching(/like 50.000 or/) });
});

test('an empty field asks for an amount', () => {
  expect(inputIn('en-US').parseAmount(' ').problem).toBe('Enter an amount.');
});

test.each(['en-US', 'de-DE', 'de-AT', 'de-CH', 'fr-FR', 'es-ES', 'pt-BR', 'en-IN', 'sv-SE', 'ar-EG', 'ja-JP'])(
  'in %s, an amount offered for editing reads back the same',
  (locale) => {
    const { parseAmount, editableAmount } = inputIn(locale, 'EUR');
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 1e12 }), (cents) => {
        expect(parseAmount(editableAmount(cents / 100)).amount).toBe(cents / 100);
      }),
      { seed: 2, numRuns: 50 },
    );
  },
);
