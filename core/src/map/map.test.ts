import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { contains } from './bounds.ts';
import { frameAround, muchTheSame } from './frame.ts';
import { overlap, tagPlacer } from './name-tags.ts';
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

test('the map stays still for a car just past its frame, and moves for one well outside', () => {
  expect(muchTheSame([0, 50, 1, 50.5], [-0.03, 50, 1, 50.51])).toBe(true);
  expect(muchTheSame([0, 50, 1, 50.5], [0, 50, 1, 50.53])).toBe(false);
  expect(muchTheSame([0, 50, 1, 50.5], [0, 50, 0.5, 50.5])).toBe(false);
});

const VIEW = { width: 400, height: 300 };
const TAG = { width: 90, height: 30 };
const markerAt = (x, y) => ({ x, y, width: 22, height: 22 });

test('a name tag is in view, and hides no car and no other tag', async () => {
  const markers = fc.array(
    fc.tuple(fc.nat(378), fc.nat(278)).map(([x, y]) => markerAt(x, y)),
    { maxLength: 40 },
  );
  const rule = fc.property(markers, (cars) => {
    const place = tagPlacer(VIEW, cars);
    const tags = cars.flatMap((car) => place(car, TAG) ?? []);
    for (const tag of tags) {
      expect([...cars, ...tags].filter((box) => overlap(box, tag))).toEqual([tag]);
      expect(Math.min(tag.x, tag.y, 310 - tag.x, 270 - tag.y)).toBeGreaterThanOrEqual(0);
    }
  });
  await fc.assert(rule, { seed: 1 });
});

test('a tag changes sides at the edge, and only the selected car’s shows where there is no room', () => {
  expect(tagPlacer(VIEW, [])(markerAt(100, 100), TAG)).toMatchObject({ x: 124, y: 96 });
  expect(tagPlacer(VIEW, [])(markerAt(370, 100), TAG)).toMatchObject({ x: 278, y: 96 });
  const crowded = tagPlacer(VIEW, [{ x: 0, y: 0, ...VIEW }]);
  expect(crowded(markerAt(100, 100), TAG)).toBeUndefined();
  expect(crowded(markerAt(100, 100), TAG, true)).toMatchObject({ x: 124, y: 96 });
});
