import { expect, test } from 'vitest';
import { formatFor } from '../text/format.ts';
import { eventType, type TripEvent } from './events.ts';
import type { Trip } from './schema.ts';
import { changesBetween, describeChange, describeEvent } from './timeline.ts';

const format = formatFor({ country: 'GB', timezone: 'Europe/London', distanceUnit: 'mi', currency: 'GBP' });

test('a change reads in words, with no codes or coordinates', () => {
  const before = {
    pickupText: 'Depot',
    pickupLat: 52,
    notes: '',
    fare: 10,
    payment: 'cash',
    carPlate: 'AB12 CDE',
  } as Trip;
  const after = {
    ...before,
    pickupLat: 53,
    notes: 'Ring twice',
    fare: 12.5,
    payment: 'card',
    carPlate: null,
  } as Trip;
  expect(changesBetween(before, after).map((change) => describeChange(change, format))).toEqual([
    'Pickup: moved on the map',
    'Car: AB12 CDE → none',
    'Notes: Ring twice',
    'Fare: £10.00 → £12.50',
    'Payment: Cash → Card',
  ]);
});

test.each(eventType.options)('the line for %s says who did it', (type) => {
  const event = {
    type,
    actorName: 'Test Person',
    driverName: null,
    note: null,
    changes: [],
  } as unknown as TripEvent;
  expect(describeEvent(event, format).title).toMatch(/^Test Person (?!.*(_|null|undefined))/);
});
