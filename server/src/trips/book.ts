import { limits } from '@cab/core/api/limits';
import { invalid } from '@cab/core/api/problem';
import { type Booking, bookingErrors, seriesTimes } from '@cab/core/trips/booking';
import type { Trip, TripFields } from '@cab/core/trips/schema';
import type { Work } from '../live/work.ts';
import { giveWay } from './give-way.ts';
import { loadNamedRecords, withCustomerId } from './named-records.ts';
import { newReferences } from './references.ts';
import { revise } from './revise.ts';
import { saveTrips, type TripChange } from './save-trips.ts';
import { lockDrivers } from './trip-locks.ts';
import { TRIP_COLUMNS } from './trip-queries.ts';

type NewTrip = TripFields & { id: string; seriesId?: string };

const NOTHING = Object.fromEntries(TRIP_COLUMNS.map((column) => [column, null]));

export function refuseErrors(errors: Record<string, string>): void {
  if (Object.keys(errors).length > 0) throw invalid(errors);
}

/** What a booking's fields are applied to. */
export function blankTrip({ companyId, now }: Work, known: Partial<Trip>): Trip {
  return {
    ...NOTHING,
    companyId,
    state: 'unassigned',
    distanceKm: 0,
    notes: '',
    createdAt: now,
    ...known,
  } as Trip;
}

export function asBooked(after: Trip, note: string | null = null): TripChange {
  const booked = { type: 'trip_booked', driverId: null, driverName: null, note } as const;
  return { before: null, after, events: after.driverId ? [booked, { type: 'trip_assigned' }] : [booked] };
}

/** Books any number of trips, with one alert for each driver. Gives them in the order asked. */
export async function bookTrips(work: Work, bookings: NewTrip[]): Promise<Trip[]> {
  const wanted: NewTrip[] = [];
  for (const fields of bookings) {
    refuseErrors(bookingErrors(fields, work.company.timezone));
    wanted.push(await withCustomerId(work, fields));
  }
  await lockDrivers(
    work,
    wanted.map((fields) => fields.driverId),
  );
  const records = await loadNamedRecords(work, wanted);
  const references = await newReferences(work, wanted.length);
  await giveWay(wanted.length);
  const trips = wanted.map(({ id, seriesId = null, ...fields }, index) =>
    revise(blankTrip(work, { id, seriesId, reference: references[index] }), fields, records, work.now),
  );
  return saveTrips(
    work,
    trips.map((trip) => asBooked(trip)),
  );
}

/** Books one trip or a series, and gives the first, which has this id. */
export async function book(work: Work, id: string, booking: Booking): Promise<Trip> {
  const { timezone } = work.company;
  refuseErrors(bookingErrors(booking, timezone));
  const { repeat, ...fields } = await withCustomerId(work, booking);
  if (repeat) await giveWay(limits.seriesDays);
  const times = repeat ? seriesTimes(fields.scheduledAt, repeat, timezone) : [fields.scheduledAt];
  const trips = times.map((scheduledAt, index) => ({
    ...fields,
    ...(repeat && { seriesId: id }),
    scheduledAt,
    id: index === 0 ? id : crypto.randomUUID(),
  }));
  const [first] = await bookTrips(work, trips);
  return first as Trip;
}
