import type { ImportKind } from '@cab/core/imports/columns';
import { expect, test } from 'vitest';
import { matchColumns } from './match.ts';

/** Each column is its header, a value, and the field that it should get. */
function expectMatched(kind: ImportKind, ...columns: [string, string, string?][]) {
  const fields = matchColumns(
    kind,
    columns.map(([header, sample]) => ({ header, samples: [sample] })),
  );
  expect(fields).toEqual(columns.map(([, , field]) => field ?? null));
}

const PHONE = '020 7946 0123';

test('a column that only sounds like a field is left alone', () => {
  expectMatched(
    'trips',
    ['Booking date', '01/06/2031'],
    ['Drop-off time', '08:00'],
    ['Driver phone', PHONE],
    ['Driver', 'Test Driver', 'driver'],
    ['Customer No', '17'],
    ['Pickup', '07:15', 'time'],
    ['Pickup date', '14/07/2031', 'date'],
    ['From', 'Station', 'pickup'],
    ['To', 'Airport', 'drop'],
    ['Pax name', 'Test A', 'name'],
    ['Pax', '2', 'passengers'],
    ['Mobile', PHONE, 'phone'],
  );
});

test('a date that has its time takes none from an unknown column', () => {
  expectMatched('trips', ['When', '2031-07-14 07:15', 'date'], ['Duration', '0:45']);
});

test('a header with an unknown word still gives a field that is needed', () => {
  expectMatched(
    'cars',
    ['Amtl. Kennzeichen', 'L-AB 123', 'plate'],
    ['Fahrzeug', 'Test 200', 'model'],
    ['Child seats', '1'],
  );
});

test("an address's numbered lines are gathered, and its copy is not", () => {
  expectMatched(
    'trips',
    ['Pick Up Address 1', 'Flat 2', 'pickup'],
    ['Pick Up Address 2', '12 High Street', 'pickup'],
    ['Pick Up Post Code', 'WX1 1AA', 'pickupPostcode'],
    ['DO_Address', '3 Mill Road'],
    ['DO_Address', 'Test Café, 3 Mill Road', 'drop'],
  );
});

test("of an address book's numbers the mobile comes first, any other will do, and a fax won't", () => {
  expectMatched(
    'customers',
    ['Business Fax', PHONE],
    ['Business Phone', PHONE, 'otherPhone'],
    ['Home Phone', PHONE, 'otherPhone'],
    ['Mobile Phone', PHONE, 'phone'],
  );
});
