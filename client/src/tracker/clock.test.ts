import { HOUR, MINUTE, SECOND, toInstant } from '@cab/core/time/calendar';
import { expect, test } from 'vitest';
import { learnOffset, trueTimeOfFix } from './clock.ts';

const noon = Date.parse('2031-07-14T12:00:00Z');
const learn = (known: number, error: number, tookMs = 0) =>
  learnOffset(known, toInstant(noon), noon + error, noon + error + tookMs);

test('a clock is corrected only once it is more than 2 minutes off', () => {
  expect([119, -119, 121, -121].map((seconds) => learn(0, seconds * SECOND))).toEqual([
    0, 0, -121_000, 121_000,
  ]);
});

test('the correction holds still under network delay, and ends when the clock is put right', () => {
  expect(learn(-HOUR, HOUR, 3 * SECOND)).toBe(-HOUR);
  expect(learn(-HOUR, 0)).toBe(0);
});

test('a reply that waited in a suspended app says nothing about the clock', () => {
  expect(learn(0, 0, 20 * MINUTE)).toBe(0);
});

test.for([3 * MINUTE, -3 * MINUTE, 5 * HOUR, -5 * HOUR])(
  'with the clock %i ms off, a late fix gets its true time from either clock',
  (error) => {
    const taken = noon - 40 * SECOND;
    expect([taken, taken + error].map((time) => trueTimeOfFix(time, noon + error, -error))).toEqual([
      taken,
      taken,
    ]);
  },
);
