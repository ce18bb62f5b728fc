import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { measureRoute } from '@cab/core/tracking/distance';
import { metresBetween } from '@cab/core/tracking/haversine';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';

function recording(name) {
  return parse(readFileSync(join(process.env.REAL_DATA, 'gps', `${name}.csv`)), { columns: true }).map(
    (row) => ({
      recordedAt: row.time,
      lat: Number(row.lat),
      lng: Number(row.lng),
      speedKmh: Number(row.speed_ms) * 3.6,
    }),
  );
}

function fastestStepKmh(points) {
  const speeds = points.slice(1).map((to, index) => {
    const from = points[index];
    return (metresBetween(from, to) * 3600) / (Date.parse(to.recordedAt) - Date.parse(from.recordedAt));
  });
  return Math.max(...speeds);
}

test.each([
  ['envirocar-verden-1', 42.4],
  ['envirocar-dresden', 227.2],
  ['hongkong-tst-reference', 3.646],
])('%s measures within 2%% of its true %d km', (name, trueKm) => {
  expect(Math.abs(measureRoute(recording(name)).km / trueKm - 1)).toBeLessThan(0.02);
});

test('a parked phone measures nothing', () => {
  expect(measureRoute(recording('stationary-phone-2')).km).toBe(0);
});

test('a jump of 470 m in a second is not driven', () => {
  const points = recording('munich-barefoot');
  const everyStepKm =
    points.slice(1).reduce((sum, to, index) => sum + metresBetween(points[index], to), 0) / 1000;
  expect(fastestStepKmh(points)).toBeGreaterThan(1600);
  expect(everyStepKm - measureRoute(points).km).toBeGreaterThan(0.47);
  expect(measureRoute(points).km).toBeGreaterThan(0.9 * everyStepKm);
});
