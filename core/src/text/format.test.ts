import { afterEach, expect, test, vi } from 'vitest';
import { compassPoint, formatFor } from './format.ts';

const berlin = formatFor({ country: 'DE', timezone: 'Europe/Berlin', distanceUnit: 'km', currency: 'EUR' });
const newYork = formatFor({
  country: 'US',
  timezone: 'America/New_York',
  distanceUnit: 'mi',
  currency: 'USD',
});

afterEach(() => void vi.useRealTimers());

test('an instant is shown by the company’s clock and calendar', () => {
  vi.setSystemTime('2031-07-14T12:00:00Z');
  expect(berlin.dateTime('2031-07-14T22:30:00Z')).toBe('Tomorrow 00:30');
  expect(newYork.dateTime('2031-07-14T22:30:00Z')).toMatch(/^Today 6:30\sPM$/);
});

test('a calendar day is the same day west of Greenwich, and names its year unless it is this one', () => {
  vi.setSystemTime('2031-07-14T12:00:00Z');
  expect([newYork.day('2031-08-01'), newYork.day('2030-08-01')]).toEqual(['Fri Aug 1', 'Aug 1, 2030']);
});

test('distances and speeds are in the company’s unit', () => {
  expect([berlin.distance(42.44), berlin.speed(50)]).toEqual(['42.4 km', '50 km/h']);
  expect([newYork.distance(42.44), newYork.speed(50)]).toEqual(['26.4 mi', '31 mph']);
});

test('a missing heading is a dash, and nearly north is north', () => {
  expect([-1, null, 0, 350, 100].map(compassPoint)).toEqual(['—', '—', 'N', 'N', 'E']);
});

test('a duration never shows 60 minutes', () => {
  expect([59.4, 59.6, 119.7].map(berlin.duration)).toEqual(['59 min', '1 h 00 min', '2 h 00 min']);
});
