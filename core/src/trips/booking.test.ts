import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, clockTimeOf, dayOf, instantsAt, weekdayOf } from '../time/calendar.ts';
import { seriesClock, seriesInstant, seriesTimes } from './booking.ts';

test('a series has one trip on each chosen day, at the same local time, in any zone and season', async () => {
  const zones = fc.constantFrom('Europe/Berlin', 'America/New_York', 'Australia/Lord_Howe', 'Asia/Kolkata');
  const chosen = fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 });
  const property = fc.property(zones, chosen, fc.nat(365), (zone, weekdays, offset) => {
    const first = addDays('2031-01-01', offset);
    const times = seriesTimes(
      instantsAt(first, '23:45', zone)[0]!,
      { weekdays, until: addDays(first, 69) },
      zone,
    );
    expect(new Set(times).size).toBe(10 * weekdays.length);
    for (const time of times) {
      expect(clockTimeOf(time, zone)).toBe('23:45');
      expect(weekdays).toContain(weekdayOf(dayOf(time, zone)));
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 30 });
});

test('a time that the clocks skip moves forward with them, and one that occurs twice is the first', () => {
  expect(clockTimeOf(seriesInstant('2031-03-30', '02:30', 'Europe/Berlin'), 'Europe/Berlin')).toBe('03:30');
  expect(seriesInstant('2031-10-26', '02:30', 'Europe/Berlin')).toBe('2031-10-26T00:30:00.000Z');
});

test.each([
  [2031, 'Europe/Berlin'],
  [2031, 'America/Santiago'],
  [2031, 'Australia/Lord_Howe'],
  [2031, 'Africa/Casablanca'],
  // Each has a summer time of one week.
  [2040, 'Asia/Gaza'],
  [2072, 'Asia/Gaza'],
])("a series' clock agrees with the zone on every day of %i in %s", (year, zone) => {
  const dates = Array.from({ length: 365 }, (_, index) => addDays(`${year}-01-01`, index));
  for (const time of ['00:00', '01:45', '02:15', '23:30']) {
    expect(dates.map(seriesClock(time, zone))).toEqual(dates.map((date) => seriesInstant(date, time, zone)));
  }
});
