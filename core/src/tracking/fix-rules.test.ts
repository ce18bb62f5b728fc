import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE, SECOND } from '../time/calendar.ts';
import { toFix } from './fix-rules.ts';
import { fixesToName, moveMarker } from './marker.ts';
import { wasOnDuty } from './on-duty.ts';

test.each([
  [
    { speedKmh: -3.6, headingDeg: -1 },
    { speedKmh: 0, headingDeg: -1 },
  ],
  [
    { speedKmh: 1e-300, headingDeg: 360 },
    { speedKmh: 0, headingDeg: 0 },
  ],
  [
    { speedKmh: 1e300, headingDeg: 1e300 },
    { speedKmh: 2000, headingDeg: -1 },
  ],
  [
    { speedKmh: 58.968, headingDeg: 257.2 },
    { speedKmh: 58.97, headingDeg: 257.2 },
  ],
])('speed is clamped, and a heading that is none becomes −1: %o', (sent, stored) => {
  expect(toFix({ at: '2031-07-14T10:00:00Z', accuracyM: 5, ...sent })).toMatchObject(stored);
});

test('a refused Start is duty until its End or the next status', () => {
  const statuses = [50, 10].map((at) => ({ at, status: 'not_available' }));
  const refusedStarts = [
    { at: 20, endedAt: 30 },
    { at: 40, endedAt: null },
  ];
  const onDuty = [9, 10, 19, 20, 30, 31, 40, 49, 50, 99].filter((at) =>
    wasOnDuty({ statuses, refusedStarts }, at),
  );
  expect(onDuty).toEqual([9, 20, 30, 40, 49]);
});

test('however fixes are batched or delayed, the marker is the newest and lookups are a minute apart', async () => {
  const batches = fc.array(fc.array(fc.integer({ min: 1, max: 3600 }), { minLength: 1 }), { minLength: 1 });
  const holds = fc.property(batches, (drawn) => {
    let marker = { fixAt: null, place: null, placeFoundAt: null, placeSoughtAt: null };
    const lookups = [];
    for (const seconds of drawn) {
      const fixes = seconds.toSorted((a, b) => a - b).map((lat) => ({ at: lat * SECOND, lat, place: null }));
      const sought = fixesToName(marker, fixes);
      for (const fix of sought) fix.place = fix.lat % 2 ? String(fix.at) : null;
      lookups.push(...sought.map(({ at }) => at));
      marker = moveMarker(marker, fixes, sought);
    }
    expect(marker.lat).toBe(Math.max(...drawn.flat()));
    expect(lookups.slice(1).filter((at, index) => at - lookups[index] < MINUTE)).toEqual([]);
    expect(marker.fixAt - Number(marker.place ?? marker.fixAt)).toBeLessThanOrEqual(5 * MINUTE);
  });
  await fc.assert(holds, { seed: 3, numRuns: 300 });
});
