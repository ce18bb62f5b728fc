import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { contains } from './bounds.ts';
import { frameAround } from './frame.ts';
import { stepAt, stepsOf, stretchesOf } from './replay.ts';
import { headingText, isStale, troublesOf } from './sighting.ts';
import { builtInStyle } from './style.ts';

const point = (seconds, lat, fields = {}) => ({
  recordedAt: new Date(seconds * 1000).toISOString(),
  lat,
  lng: 1,
  speedKmh: 30,
  headingDeg: 0,
  place: null,
  tripId: null,
  counted: true,
  ...fields,
});

test.each(['light', 'dark'] as const)('the %s style is valid and names no host but the server', (scheme) => {
  const style = builtInStyle(scheme, 'https://cabs.example', 'v1');
  expect(validateStyleMin(style)).toEqual([]);
  expect(new Set(JSON.stringify(style).match(/\w+:\/\/[^/"]+/g))).toEqual(new Set(['https://cabs.example']));
});

test('a view holds all of its points and never shrinks to one', async () => {
  const degrees = (most) => fc.double({ min: -most, max: most, noNaN: true });
  const points = fc.array(fc.record({ lat: degrees(85), lng: degrees(180) }), { minLength: 1 });
  await fc.assert(
    fc.property(points, (all) => {
      const frame = frameAround(all)!;
      expect(all.every((one) => contains(frame, one))).toBe(true);
      expect(Math.min(frame[2] - frame[0], frame[3] - frame[1])).toBeGreaterThan(0.008);
    }),
    { seed: 1 },
  );
});

test('a marker is stale once its fix is over 5 minutes old', () => {
  const seen = { lastFixAt: new Date(0).toISOString() };
  expect([300_000, 300_001].map((now) => isStale(seen, now))).toEqual([false, true]);
});

test.each([
  ['denied', [], ['Tracking off']],
  ['approximate', [], ['Tracking off']],
  ['while_open', [], ['Tracking off when the app is closed']],
  ['always', ['notifications_off', 'location_services_off'], ['Tracking off', 'Alerts off']],
  ['always', [], []],
])('with permission %s and %j the office reads %j', (permission, hindrances, titles) => {
  expect(troublesOf({ permission, hindrances }).map(({ title }) => title)).toEqual(titles);
});

test('a missing heading is shown as a dash', () => {
  expect([-1, null, 0, 48, 359.8].map(headingText)).toEqual(['—', '—', 'N 0°', 'NE 48°', 'N 0°']);
});

test('a replay moves evenly between fixes and stays within the route', () => {
  const steps = stepsOf([point(10, 50), point(30, 52)]);
  expect([0, 10_000, 15_000, 30_000, 99_000].map((at) => stepAt(steps, at).lat)).toEqual([
    50, 50, 50.5, 52, 52,
  ]);
});

test('a replay does not follow a jump', () => {
  const steps = stepsOf([
    point(0, 9, { counted: false }),
    point(10, 50),
    point(20, 70, { counted: false }),
    point(30, 51),
  ]);
  expect(steps.map(({ lat }) => lat)).toEqual([50, 50, 50, 51]);
});

test('a replay invents no route or place across a break', () => {
  const steps = stepsOf([point(0, 50, { place: 'High Street' }), point(60, 51), point(3600, 55)]);
  expect(stretchesOf(steps).map(({ length }) => length)).toEqual([2, 1]);
  expect(stepAt(steps, 1_000_000)).toMatchObject({ lat: 51, resumesAt: 3_600_000 });
  expect(steps.map(({ place }) => place)).toEqual(['High Street', 'High Street', null]);
});
