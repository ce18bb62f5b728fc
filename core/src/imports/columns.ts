import { z } from 'zod';

export const importKind = z.enum(['drivers', 'cars', 'customers', 'trips']);
export type ImportKind = z.infer<typeof importKind>;

/** All that a column of a sheet can hold. */
export const fieldNames = {
  name: 'Name',
  firstName: 'First name',
  middleName: 'Middle name',
  lastName: 'Last name',
  organisation: 'Organisation',
  phone: 'Phone',
  otherPhone: 'Other phone',
  licenceNo: 'Licence number',
  plate: 'Plate',
  make: 'Make',
  model: 'Model',
  seats: 'Seats',
  driver: 'Driver',
  archived: 'Archived',
  date: 'Date',
  time: 'Time',
  pickup: 'Pickup',
  pickupPostcode: 'Pickup postcode',
  pickupTown: 'Pickup town',
  pickupLat: 'Pickup latitude',
  pickupLng: 'Pickup longitude',
  drop: 'Drop',
  dropPostcode: 'Drop postcode',
  dropTown: 'Drop town',
  dropLat: 'Drop latitude',
  dropLng: 'Drop longitude',
  state: 'State',
  passengers: 'Passengers',
  flightNumber: 'Flight number',
  fare: 'Fare',
  payment: 'Payment',
  billTo: 'Bill to',
  notes: 'Notes',
} as const;
export type ImportField = keyof typeof fieldNames;
export const importField = z.enum(Object.keys(fieldNames) as ImportField[]);

/** Whether a field may be gathered from several columns, as the lines of an address are. */
export function mayRepeat(field: ImportField | null): boolean {
  return field === null || ['notes', 'otherPhone', 'pickup', 'drop'].includes(field);
}

const NAMES = ['name', 'firstName', 'middleName', 'lastName'] as const;
const PHONES = ['phone', 'otherPhone'] as const;
const CUSTOMER = [...NAMES, 'organisation', ...PHONES] as const;

export const fieldsOf: Record<ImportKind, ImportField[]> = {
  drivers: [...NAMES, ...PHONES, 'licenceNo', 'plate', 'archived'],
  cars: ['plate', 'make', 'model', 'seats', 'driver', 'archived'],
  customers: [...CUSTOMER, 'archived'],
  trips: [
    ...(['date', 'time', 'pickup', 'drop', ...CUSTOMER, 'driver', 'plate', 'state'] as const),
    ...(['passengers', 'flightNumber', 'fare', 'payment', 'billTo', 'notes'] as const),
    ...(['pickupPostcode', 'pickupTown', 'pickupLat', 'pickupLng'] as const),
    ...(['dropPostcode', 'dropTown', 'dropLat', 'dropLng'] as const),
  ],
};

const ANY_NAME = [...NAMES, 'organisation'] as const;

/** Any field of a group will do. The first gives the group its name. */
const needs: Record<ImportKind, (readonly [ImportField, ...ImportField[]])[]> = {
  drivers: [NAMES, PHONES],
  cars: [['plate'], ['model', 'make']],
  customers: [ANY_NAME, PHONES],
  trips: [['date'], ANY_NAME, PHONES, ['pickup'], ['drop']],
};

/** What a sheet of this kind must have, and no column gives. */
export function missingFields(kind: ImportKind, matched: (ImportField | null)[]): ImportField[] {
  return needs[kind]
    .filter((group) => !group.some((field) => matched.includes(field)))
    .map(([field]) => field);
}
