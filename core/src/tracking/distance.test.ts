import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { toInstant } from '../time/calendar.ts';
import { measureRoute } from './distance.ts';
import { metresBetween } from './haversine.ts';

const METRES_PER_DEGREE = 111_195.08;

function point(metres, seconds, speedKmh = 36) {
  return {
    metres,
    lat: 50 + metres / METRES_PER_DEGREE,
    lng: 10,
    speedKmh,
    recordedAt: toInstant(seconds * 1000),
  };
}

/** Reads `metres@seconds`, with `p` after a parked fix. */
function line(text) {
  return text.split(' ').map((one) => point(...one.split('@').map(parseFloat), one.endsWith('p') ? 0 : 36));
}

test.each([
  ['steps add up', '0@0 300@30 600@60', 0.6, [0, 300, 600]],
  ['a spike is left out', '0@0 300@30 9000@60 900@90', 0.9, [0, 300, 900]],
  ['a tie goes to the shorter route', '0@0 900@2.5 300@30', 0.3, [0, 300]],
  ['a stale first fix is left out', '16000@0 0@30 300@60 600@90', 0.6, [0, 300, 600]],
  ['a run at the start that stays put is left out', '16000@0 16010@5 16020@10 0@30 300@60', 0.3, [0, 300]],
  ['a run at the end that stays put is left out', '0@0 300@30 600@60 16000@90 16010@95', 0.6, [0, 300, 600]],
  ['five stray points are left out', '0@0 300@30 90000@31 90001@32 90002@33 90003@34 90004@35 600@60', 0.6],
  [
    'six stray points stay, and their jumps add nothing',
    '0@0 300@30 9e4@31 9e4@32 9e4@33 9e4@34 9e4@35 9e4@36 600@60 900@90',
    0.6,
  ],
  ['a lasting jump adds nothing', '0@0 300@30 600@60 900@90 50900@120 51200@150 51500@180 51800@210', 1.8],
  ['two places at one instant count as one', '0@0 300@30 700@30 600@60', 0.6, [0, 300, 600]],
  ['just under 200 km/h is plausible', '0@0 1660@30', 1.66],
  ['a wait at the lights adds nothing', '0@0 300@30 320@60p 290@90p 600@120', 0.6, [0, 300, 600]],
  ['the last metres of a trip that moved count', '0@0 300@30 330@60p', 0.33],
  ['creeping in a jam counts', '0@0p 20@30p 40@60p 60@90p 80@120p 100@150p 120@180p', 0.12, [0, 60, 120]],
  ['one point is no distance', '0@0', 0, [0]],
])('%s', (_rule, points, km, trace = undefined) => {
  const route = measureRoute(line(points));
  expect(route.km).toBe(km);
  if (trace) expect(route.counted.map(({ metres }) => metres)).toEqual(trace);
});

test('a parked car gains no distance', () => {
  const parked = Array.from({ length: 40 }, (_, index) => point((index % 2) * 15, index * 30, 0));
  expect(measureRoute(parked)).toEqual({ km: 0, counted: [parked[0]] });
  expect(measureRoute([])).toEqual({ km: 0, counted: [] });
});

test('distance is measured over the globe, across the date line too', () => {
  expect(metresBetween({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(METRES_PER_DEGREE, 1);
  expect(metresBetween({ lat: 60, lng: 0 }, { lat: 60, lng: 0.002 })).toBeCloseTo(
    METRES_PER_DEGREE / 1000,
    2,
  );
});

const drive = fc.array(fc.integer({ min: 60, max: 1200 }), { minLength: 4, maxLength: 60 }).map((steps) => {
  let metres = 0;
  return [0, ...steps].map((step, index) => point((metres += step), index * 30));
});

test('up to five stray points anywhere change neither trace nor distance', async () => {
  const strays = fc.property(drive, fc.nat(), fc.integer({ min: 1, max: 5 }), (clean, where, count) => {
    const before = where % (clean.length + 1);
    const stray = Array.from({ length: count }, (_, index) =>
      point(900_000 + index, before * 30 - 20 + index),
    );
    expect(measureRoute(clean.toSpliced(before, 0, ...stray))).toEqual({
      counted: clean,
      km: clean.at(-1).metres / 1000,
    });
  });
  await fc.assert(strays, { seed: 1, numRuns: 300 });
});

test('whatever the points, the trace keeps their order and no car exceeds 200 km/h', async () => {
  const anywhere = fc.tuple(fc.oneof(fc.nat(200), fc.nat(40_000)), fc.nat(600), fc.nat(8));
  const bounded = fc.property(fc.array(anywhere, { minLength: 1, maxLength: 80, size: 'max' }), (drawn) => {
    const inOrder = drawn.toSorted((a, b) => a[1] - b[1]);
    const points = inOrder.map((one) => point(...one));
    const { counted, km } = measureRoute(points);
    expect(counted).toEqual(points.filter((one) => counted.includes(one)));
    expect(counted.length).toBeGreaterThan(0);
    expect(km).toBeLessThanOrEqual((200 * (inOrder.at(-1)[1] - inOrder[0][1])) / 3600 + 0.001);
  });
  await fc.assert(bounded, { seed: 2, numRuns: 500 });
});

test('the work grows in step with the points, even when every step is a jump', () => {
  function readsPerPoint(length) {
    let reads = 0;
    const watch = { get: (one, key) => ((reads += 1), one[key]) };
    measureRoute(Array.from({ length }, (_, index) => new Proxy(point(index * 500, index), watch)));
    return reads / length;
  }
  expect(readsPerPoint(2000)).toBeLessThan(readsPerPoint(200) * 1.1);
});
