import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  clockTimeOf,
  dayOf,
  endOfDay,
  HOUR,
  instantsAt,
  MINUTE,
  periodOf,
  startOfDay,
  toInstant,
} from './calendar.ts';

const hoursIn = (day, zone) => (Date.parse(endOfDay(day, zone)) - Date.parse(startOfDay(day, zone))) / HOUR;

test('a day on which the clocks change has 23 or 25 hours', () => {
  expect(hoursIn('2031-03-30', 'Europe/Berlin')).toBe(23);
  expect(hoursIn('2031-10-26', 'Europe/Berlin')).toBe(25);
  expect(hoursIn('2024-09-08', 'America/Santiago')).toBe(23);
  expect(hoursIn('2024-11-03', 'America/Havana')).toBe(25);
});

test('a local time that is skipped has no instant, and one that is repeated has two', () => {
  expect(instantsAt('2031-03-30', '02:30', 'Europe/Berlin')).toEqual([]);
  expect(instantsAt('2031-10-26', '02:30', 'Europe/Berlin')).toEqual([
    '2031-10-26T00:30:00.000Z',
    '2031-10-26T01:30:00.000Z',
  ]);
});

test('a week runs from Monday, and a month to its last day', () => {
  expect(periodOf('2032-02-29', 'week')).toEqual({ from: '2032-02-23', to: '2032-02-29' });
  expect(periodOf('2032-02-10', 'month')).toEqual({ from: '2032-02-01', to: '2032-02-29' });
});

test('every instant lies within its own day, and is found again from its local time', async () => {
  const zones = fc.constantFrom(
    'Europe/London',
    'America/Havana',
    'America/Santiago',
    'Asia/Kolkata',
    'Australia/Lord_Howe',
  );
  const minutes = fc.integer({ min: Date.UTC(2020, 0) / MINUTE, max: Date.UTC(2040, 0) / MINUTE });
  await fc.assert(
    fc.property(minutes, zones, (minute, zone) => {
      const instant = toInstant(minute * MINUTE);
      const day = dayOf(instant, zone);
      expect(startOfDay(day, zone) <= instant && instant < endOfDay(day, zone)).toBe(true);
      expect(instantsAt(day, clockTimeOf(instant, zone), zone)).toContain(instant);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('an instant is spelled as JavaScript spells it', async () => {
  const dates = fc.date({ noInvalidDate: true });
  await fc.assert(
    fc.property(
      fc.oneof(dates, dates.map(Number), fc.double({ min: -2e12, max: 2e12, noNaN: true })),
      (moment) => {
        expect(toInstant(moment)).toBe(new Date(moment).toISOString());
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
  for (const impossible of ['soon', NaN, Infinity]) expect(() => toInstant(impossible)).toThrow(RangeError);
});
