import type { Customer } from '@cab/core/customers/schema';
import { toInstant } from '@cab/core/time/calendar';
import { metresBetween } from '@cab/core/tracking/haversine';
import type { TripFields } from '@cab/core/trips/schema';
import type { Chance } from '../town/chance.ts';
import type { Stop } from './area.ts';

export interface Booking {
  from: Stop;
  to: Stop;
  customer: Customer;
  fields: Omit<TripFields, 'customer'> & { customerId: string };
}

const NOTES = [
  'Two large cases',
  'Ring on arrival',
  'Folding wheelchair',
  'Side entrance',
  'Child seat needed',
  'Small dog',
];
const FLAG_FALL = 3.6;
const PER_KM = 2.7;

export function imagineBooking(
  chance: Chance,
  stops: Stop[],
  customers: Customer[],
  at: number,
  from = chance.pick(stops),
): Booking {
  const to = chance.pick(
    stops.toSorted((a, b) => metresBetween(from, a) - metresBetween(from, b)).slice(stops.length / 4),
  );
  const customer = chance.pick(customers);
  const onAccount = customer.name.includes('Account');
  return {
    from,
    to,
    customer,
    fields: {
      customerId: customer.id,
      pickupText: from.text,
      pickupLat: from.lat,
      pickupLng: from.lng,
      dropText: to.text,
      dropLat: to.lat,
      dropLng: to.lng,
      scheduledAt: toInstant(at),
      passengers: chance.pick([1, 1, 1, 2, 2, 3, 4]),
      notes: chance.odds(0.2) ? chance.pick(NOTES) : '',
      flightNumber: from.kind === 'airport' ? `ZZ${Math.floor(chance.between(100, 999))}` : null,
      fare: Math.round((FLAG_FALL + (PER_KM * metresBetween(from, to)) / 1000) * 5) / 5,
      payment: onAccount ? 'account' : chance.pick(['cash', 'card', 'card'] as const),
    },
  };
}
