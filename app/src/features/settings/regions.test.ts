import { regionOf, zoneAfterMove, zonesFor } from './regions';

test.each([
  [{ country: 'US', timeZone: 'Europe/Berlin' }, 'DE', 'Europe/Berlin'],
  [{ country: null, timeZone: 'Asia/Calcutta' }, 'IN', 'Asia/Kolkata'],
  [{ country: 'GB', timeZone: 'UTC' }, 'GB', 'Europe/London'],
  [{ country: 'US', timeZone: 'UTC' }, 'US', ''],
])('a device in %j registers in %s, "%s"', (device, country, timezone) => {
  expect(regionOf(device)).toEqual({ country, timezone });
});

test('a country with several time zones is never given one by guess', () => {
  expect(zoneAfterMove('AU', 'Europe/London')).toBe('');
});

test('a time zone saved under an older name is still offered', () => {
  expect(zonesFor('IN', 'Asia/Calcutta')[0]).toEqual({ value: 'Asia/Calcutta', label: 'Calcutta' });
});
