import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { typedAmount } from './typed-amount.ts';

test.each([
  [' ', null],
  ['0', 0],
  ['.5', 0.5],
  ['12,5', 12.5],
  ['€ 12.50', 12.5],
  ['12 eur', 12],
  ['1,200', 1200],
  ['1.200,50', 1200.5],
  ['1,20,000', 120_000],
])('"%s" is %s', (typed, amount) => {
  expect(typedAmount(typed, 'EUR')).toBe(amount);
});

test.each(['-5', '1e3', '€', '12.5.0', '0.125', '1.200.50', 'ten'])('"%s" is no amount', (typed) => {
  expect(typedAmount(typed, 'EUR')).toBeNaN();
});

test('a currency with three decimals keeps them', () => {
  expect(typedAmount('1.250', 'KWD')).toBe(1.25);
});

test('an amount reads the same however a country writes it', async () => {
  const locales = fc.constantFrom('en-GB', 'de-DE', 'fr-FR', 'de-CH', 'en-IN');
  const property = fc.property(fc.nat(99_999_999), locales, (cents, locale) => {
    const written = (cents / 100).toLocaleString(locale, { style: 'currency', currency: 'EUR' });
    expect(typedAmount(written, 'EUR')).toBe(cents / 100);
  });
  await fc.assert(property, { seed: 1 });
});
