import type { Company } from '@cab/core/companies/schema';
import type { LatLng } from '@cab/core/geo/schema';
import { pointAt } from '@cab/core/map/frame';
import { formatPhone } from '@cab/core/text/phone';
import { clockTimeOf, dayOf } from '@cab/core/time/calendar';
import { passOf, type TypedTime } from '@cab/core/time/typed-time';
import type { SeriesScope } from '@cab/core/trips/endpoints';
import type { Payment, Trip } from '@cab/core/trips/schema';

export type StopKind = 'pickup' | 'drop';

/** Where a stop is. Null while its text is only a search, and `typed` once it is to be used with no position. */
type StopAt = LatLng | 'typed' | null;

/** What is typed. A search field's text stands beside the id or position that was picked for it. */
export type Values = TypedTime & {
  phone: string;
  name: string;
  customerId: string | null;
  pickup: string;
  pickupAt: StopAt;
  drop: string;
  dropAt: StopAt;
  driver: string;
  driverId: string | null;
  car: string;
  carId: string | null;
  passengers: string;
  flightNumber: string;
  notes: string;
  fare: string;
  payment: Payment | null;
  billTo: string;
  billToId: string | null;
  repeats: boolean;
  weekdays: number[];
  until: string;
  scope: SeriesScope;
};

export const BLANK: Values = {
  phone: '',
  name: '',
  customerId: null,
  pickup: '',
  pickupAt: null,
  drop: '',
  dropAt: null,
  time: '',
  day: '',
  pass: null,
  driver: '',
  driverId: null,
  car: '',
  carId: null,
  passengers: '',
  flightNumber: '',
  notes: '',
  fare: '',
  payment: null,
  billTo: '',
  billToId: null,
  repeats: false,
  weekdays: [],
  until: '',
  scope: 'this',
};

export function pointOf(at: StopAt): LatLng | null {
  return at === 'typed' ? null : at;
}

export function stopValues(kind: StopKind, text: string, at: StopAt): Partial<Values> {
  const point = pointOf(at);
  return { [kind]: text, [`${kind}At`]: point ? { lat: point.lat, lng: point.lng } : at };
}

/** A trip's stops, or with `from: 'drop'` those of its return. */
export function routeOf(trip: Trip, from: StopKind = 'pickup'): Partial<Values> {
  const stop = (kind: StopKind, source: StopKind): Partial<Values> =>
    stopValues(kind, trip[`${source}Text`], pointAt(trip[`${source}Lat`], trip[`${source}Lng`]) ?? 'typed');
  return { ...stop('pickup', from), ...stop('drop', from === 'pickup' ? 'drop' : 'pickup') };
}

export function callerValues(
  caller: { id: string; name: string; phone: string },
  { country }: Company,
): Partial<Values> {
  return { customerId: caller.id, name: caller.name, phone: formatPhone(caller.phone, country) };
}

/** 18.5 as "18.50". */
export function fareText({ fare }: Trip): string {
  return String(fare ?? '').replace(/\.\d$/, '$&0');
}

/** The same job again. Its time and driver are asked afresh. */
export function copyOf(trip: Trip, company: Company): Values {
  return {
    ...BLANK,
    ...callerValues({ id: trip.customerId, name: trip.customerName, phone: trip.customerPhone }, company),
    ...routeOf(trip),
    passengers: String(trip.passengers ?? ''),
    flightNumber: trip.flightNumber ?? '',
    notes: trip.notes,
    fare: trip.state === 'cancelled' ? '' : fareText(trip),
    payment: trip.payment,
    billTo: trip.billToName ?? '',
    billToId: trip.billToId,
  };
}

/** The flight and the notes were about the way out. */
export function returnOf(trip: Trip, company: Company): Values {
  return { ...copyOf(trip, company), ...routeOf(trip, 'drop'), flightNumber: '', notes: '' };
}

export function typedTimeOf(instant: string, zone: string): TypedTime {
  const local = { time: clockTimeOf(instant, zone), day: dayOf(instant, zone) };
  return { ...local, pass: passOf(instant, local, zone) };
}

export function valuesOf(trip: Trip, company: Company): Values {
  return {
    ...copyOf(trip, company),
    ...typedTimeOf(trip.scheduledAt, company.timezone),
    driver: trip.driverName ?? '',
    driverId: trip.driverId,
    car: trip.carPlate ?? '',
    carId: trip.carId,
  };
}

const TOGETHER: (keyof Values)[][] = [
  ['phone', 'name', 'customerId'],
  ['pickup', 'pickupAt'],
  ['drop', 'dropAt'],
  ['time', 'day', 'pass'],
  ['driver', 'driverId'],
  ['car', 'carId'],
  ['billTo', 'billToId'],
  ['passengers'],
  ['flightNumber'],
  ['notes'],
  ['fare'],
  ['payment'],
];

/** A colleague's values, for each field that this form has left as it was opened. */
export function untouchedFrom(theirs: Values, opened: Values, typed: Values): Partial<Values> {
  const untouched = TOGETHER.filter((fields) =>
    fields.every((field) => JSON.stringify(typed[field]) === JSON.stringify(opened[field])),
  );
  return Object.fromEntries(untouched.flat().map((field) => [field, theirs[field]]));
}
