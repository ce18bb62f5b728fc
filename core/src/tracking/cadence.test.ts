import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { isAccurate, isFixDue, measuresOf } from './cadence.ts';

const at = (metres: number, seconds: number) => ({ lat: metres / 111_195, lng: 0, time: seconds * 1000 });
const reading = { ...at(0, 0), speedMs: 10, headingDeg: 90, accuracyM: 8 };

test.for([
  ['trip', 0, 29, false],
  ['trip', 0, 30, true],
  ['trip', 49, 10, false],
  ['trip', 51, 10, true],
  ['trip', 120, 4, false],
  ['idle', 199, 119, false],
  ['idle', 0, 120, true],
  ['idle', 201, 5, true],
  ['idle', 900, -200, false],
] as const)('at %s pace, a fix %i m and %i s after the last is due: %s', ([pace, metres, seconds, due]) => {
  expect(isFixDue(pace, at(0, 0), at(metres, seconds))).toBe(due);
});

test('a fix less accurate than 100 m is dropped, and so is one that iOS marks as invalid', () => {
  expect([100, 100.1, -1].map((accuracyM) => isAccurate({ ...reading, accuracyM }))).toEqual([
    true,
    false,
    false,
  ]);
});

test.for([
  ['a moving car', 10, 359.7, 36, 0],
  ['a standing car', 0.1, 90, 0.4, -1],
  ['Android, with neither', 0, 0, 0, -1],
  ['iOS, with neither', -1, -1, 0, -1],
  ['a browser, with neither', null, null, 0, -1],
  ['a browser, with no heading', 5, NaN, 18, -1],
] as const)(
  'speed is in km/h and a missing heading is −1: %s',
  ([, speedMs, heading, speedKmh, headingDeg]) => {
    expect(measuresOf({ ...reading, speedMs, headingDeg: heading })).toMatchObject({ speedKmh, headingDeg });
  },
);

test('whatever a device reports, speed is never negative and heading is −1 or a compass degree', async () => {
  const reported = fc.option(fc.double({ min: -1000, max: 1000 }));
  const rule = fc.property(reported, reported, (speedMs, heading) => {
    const { speedKmh, headingDeg } = measuresOf({ ...reading, speedMs, headingDeg: heading });
    return speedKmh >= 0 && Number.isInteger(headingDeg) && headingDeg >= -1 && headingDeg < 360;
  });
  await fc.assert(rule, { seed: 1 });
});
