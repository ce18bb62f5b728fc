import type { Company } from '@cab/core/companies/schema';
import { phoneIn } from '@cab/core/text/phone';
import { typedAmount } from '@cab/core/text/typed-amount';
import { readTypedTime } from '@cab/core/time/typed-time';
import { booking, bookingErrors, type Booking } from '@cab/core/trips/booking';
import { typedInteger } from '../../../forms/numbers';
import { pointOf, type Values } from './values';

/** The field that shows the errors of each part of a booking. */
export const fieldOf = {
  customerId: 'phone',
  'customer.phone': 'phone',
  'customer.name': 'name',
  pickupText: 'pickup',
  dropText: 'drop',
  scheduledAt: 'time',
  driverId: 'driver',
  carId: 'car',
  billToId: 'billTo',
  'repeat.weekdays': 'weekdays',
  'repeat.until': 'until',
} as const;

export function bookingOf(values: Values, { timezone, currency }: Company): Booking {
  const { customerId, name, phone, driverId, carId, notes, payment, billToId, weekdays, until } = values;
  const [pickup, drop] = [pointOf(values.pickupAt), pointOf(values.dropAt)];
  return {
    ...(customerId ? { customerId } : { customer: { name, phone } }),
    pickupText: values.pickup,
    pickupLat: pickup?.lat ?? null,
    pickupLng: pickup?.lng ?? null,
    dropText: values.drop,
    dropLat: drop?.lat ?? null,
    dropLng: drop?.lng ?? null,
    scheduledAt: readTypedTime(values, timezone, Date.now()).instant ?? '',
    passengers: values.passengers.trim() ? typedInteger(values.passengers) : null,
    flightNumber: values.flightNumber.trim().toUpperCase() || null,
    fare: typedAmount(values.fare, currency),
    ...{ driverId, carId, notes, payment, billToId },
    ...(values.repeats && { repeat: { weekdays, until } }),
  };
}

const UNPLACED = 'Pick an address from the list, drop a pin, or use it as typed.';

/** A search with nothing picked is an error: the form neither guesses a match nor drops the text. */
export function errorsIn(values: Values, company: Company): Record<string, string | undefined> {
  const unpicked = (text: string, picked: unknown, message: string): string | undefined =>
    text.trim() && !picked ? message : undefined;
  const parsed = booking.safeParse(bookingOf(values, company)).data;
  return {
    ...(parsed && bookingErrors(parsed, company.timezone)),
    phone: values.customerId
      ? undefined
      : phoneIn(company.country).safeParse(values.phone).error?.issues[0]?.message,
    pickup: unpicked(values.pickup, values.pickupAt, UNPLACED),
    drop: unpicked(values.drop, values.dropAt, UNPLACED),
    time: readTypedTime(values, company.timezone, Date.now()).error,
    driver: unpicked(values.driver, values.driverId, 'Pick a driver from the list, or clear this.'),
    car: unpicked(values.car, values.carId, 'Pick a car from the list, or clear this.'),
    billTo: unpicked(values.billTo, values.billToId, 'Pick a customer from the list, or clear this.'),
  };
}

/** What the server would reset if only the field on the left were sent. */
const SENT_WITH: Partial<Record<keyof Booking, (keyof Booking)[]>> = {
  pickupText: ['pickupLat', 'pickupLng'],
  pickupLat: ['pickupLng'],
  pickupLng: ['pickupLat'],
  dropText: ['dropLat', 'dropLng'],
  dropLat: ['dropLng'],
  dropLng: ['dropLat'],
  driverId: ['carId'],
};

/** Only what was edited is sent, so that the rest of each trip in a series stays its own. */
export function editsBetween(before: Booking, after: Booking): Partial<Booking> {
  const edited = (Object.keys(after) as (keyof Booking)[]).filter((field) => after[field] !== before[field]);
  const sent = edited.flatMap((field) => [field, ...(SENT_WITH[field] ?? [])]);
  return Object.fromEntries(sent.map((field) => [field, after[field]]));
}
