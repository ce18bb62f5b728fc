import { expect, test } from 'vitest';
import { fleetAfter } from './fleet-after.ts';

const idle = (id) => ({ id, name: `Test Driver ${id}`, status: 'available', startedTripId: null });
const FLEET = [idle('A'), idle('B')];
const driver = (id, fields) => ({
  type: 'driver',
  driver: { ...idle(id), userId: id, archived: false, ...fields },
});
const trip = (id, state) => ({ type: 'trip', trip: { id, state, driverId: 'A' } });
const START = [trip('first', 'started'), driver('A', { status: 'on_trip' })];

test('a Start reaches the fleet with no fetch, whichever message comes first', () => {
  for (const messages of [START, START.toReversed()])
    expect(fleetAfter(FLEET, messages)).toEqual([
      { ...idle('A'), status: 'on_trip', startedTripId: 'first' },
      idle('B'),
    ]);
});

test('a driver’s current trip goes when it stops, and not when another of theirs changes', () => {
  const startedAfter = (message) => fleetAfter(FLEET, [...START, message])[0].startedTripId;
  expect(startedAfter(trip('second', 'cancelled'))).toBe('first');
  expect(startedAfter(driver('A', { status: 'not_available' }))).toBe('first');
  expect(startedAfter(trip('first', 'cancelled'))).toBeNull();
  expect(startedAfter(driver('A', { status: 'available' }))).toBeNull();
});

test('the fleet is fetched again when a driver joins, leaves or is renamed, but not when one is invited', () => {
  const changes = [
    driver('C'),
    driver('A', { archived: true }),
    driver('A', { userId: null }),
    driver('A', { name: 'Test Driver Z' }),
  ];
  for (const message of changes) expect(fleetAfter(FLEET, [message])).toBeUndefined();
  expect(fleetAfter(FLEET, [driver('C', { userId: null })])).toEqual(FLEET);
});
