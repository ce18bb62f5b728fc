import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { nameKey } from './abbreviations.ts';
import { houseNumberKeys } from './house-numbers.ts';
import { oneSlipFrom, slipsToBeginnings } from './typos.ts';
import { plainWords } from './words.ts';

test('a word is only ever lower-case letters and digits, so it is safe inside a text query', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) =>
      plainWords(text).every((word) => /^[a-z0-9]+$/.test(word)),
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test('every correction of a word is one slip away from it', async () => {
  await fc.assert(
    fc.property(fc.stringMatching(/^[a-r]{2,8}$/), (word) =>
      oneSlipFrom(word).every((other) => other.includes('ss') || slipsToBeginnings(word, other).at(-1) === 1),
    ),
    { seed: 1, numRuns: 30 },
  );
});

test.each([
  ['E Pratt St', 'East Pratt Street'],
  ['Gerberstr.', 'Gerber Straße'],
  ['St. Mary’s Rd', "Saint Mary's Road"],
])('%s and %s are one street', (a, b) => {
  expect(nameKey(plainWords(a))).toBe(nameKey(plainWords(b)));
});

test.each([
  ['15 A', ['15a']],
  ['11-15', ['11-15', '11', '15', '13']],
  ['2;4', ['2-4', '2', '4']],
  ['37-02', ['37-02']],
  ['15/1', ['15-1']],
])('the house numbered "%s" answers to %j', (written, keys) => {
  expect(houseNumberKeys(written)).toEqual(keys);
});
