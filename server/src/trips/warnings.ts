import type { DriverStatus } from '@cab/core/fleet/drivers';
import { HOUR, toInstant } from '@cab/core/time/calendar';
import { clash } from '@cab/core/trips/clashes';
import type { Trip } from '@cab/core/trips/schema';
import type { PlannedTrip, Warning } from '@cab/core/trips/suggestions';
import { anyOf } from '../db/any-of.ts';
import { getCar } from '../fleet/cars.ts';
import { getDriver } from '../fleet/driver-queries.ts';
import type { Work } from '../live/work.ts';
import { formatOf } from './company-format.ts';
import { IS_HELD } from './trip-queries.ts';

/** A driver, a car, or both. */
export interface Crew {
  driverId?: string;
  name?: string;
  status?: DriverStatus;
  carId?: string | null;
  carPlate?: string | null;
  seats?: number | null;
}

const COLUMNS = [
  ...(['id', 'driverId', 'carId', 'scheduledAt', 'startedAt'] as const),
  ...(['pickupText', 'pickupLat', 'pickupLng', 'dropText', 'dropLat', 'dropLng'] as const),
];
type Clashing = Pick<Trip, (typeof COLUMNS)[number]>;

const LONGEST_TRIP = 12 * HOUR;

/** The open trips of these drivers and cars that would overlap a planned one. */
export async function clashingTrips(
  { tx, companyId, now }: Work,
  planned: PlannedTrip,
  crews: Crew[],
): Promise<Clashing[]> {
  const { scheduledAt = now, tripId } = planned;
  const [driverIds, carIds] = [
    crews.flatMap((crew) => crew.driverId ?? []),
    crews.flatMap((crew) => crew.carId ?? []),
  ];
  const horizon = toInstant(Date.parse(scheduledAt) + LONGEST_TRIP);
  const held = tx.selectFrom('trips').select(COLUMNS).where('companyId', '=', companyId).where(IS_HELD);
  const ofDrivers = held.where('driverId', '=', anyOf(driverIds));
  const ofCars = held.where('carId', '=', anyOf(carIds));
  // Asked apart from the started ones, a driver's later trips are not even read.
  const trips = await ofDrivers
    .where('scheduledAt', '<', horizon)
    .unionAll(ofDrivers.where('state', '=', 'started').where('scheduledAt', '>=', horizon))
    .unionAll(ofCars.where((is) => is('state', '=', 'started').or('scheduledAt', '<', horizon)))
    .orderBy('scheduledAt')
    .execute();
  return trips.filter((trip) => trip.id !== tripId && clash(trip, { ...planned, scheduledAt }, now));
}

export function warningsFor(
  work: Work,
  { passengers }: PlannedTrip,
  crew: Crew,
  clashing: Clashing[],
): Warning[] {
  const format = formatOf(work.company);
  const busy = (trip: Clashing): string =>
    trip.startedAt
      ? `is on a trip to ${trip.dropText}`
      : `has a trip at ${format.time(trip.scheduledAt)} from ${trip.pickupText}`;
  const ofDriver = clashing.find((trip) => trip.driverId === crew.driverId);
  const ofCar = clashing.find(
    (trip) => trip.carId && trip.carId === crew.carId && trip.driverId !== crew.driverId,
  );

  const warnings: Warning[] = [];
  const warn = (kind: Warning['kind'], message: string, trip?: Clashing): void =>
    void warnings.push({ kind, message, tripId: trip?.id ?? null });
  if (crew.status === 'not_available') warn('off_duty', `${crew.name} is off duty and won't be alerted.`);
  if (ofDriver) warn('driver_clash', `${crew.name} ${busy(ofDriver)}.`, ofDriver);
  if (ofCar) warn('car_clash', `${crew.carPlate} ${busy(ofCar)}.`, ofCar);
  if (passengers && crew.seats && passengers > crew.seats) {
    warn(
      'too_few_seats',
      `${crew.carPlate} has ${format.count(crew.seats, 'seat')} for ${passengers} passengers.`,
    );
  }
  return warnings;
}

export async function checkCrew(
  work: Work,
  query: PlannedTrip & { driverId?: string; carId?: string },
): Promise<Warning[]> {
  const driver = query.driverId ? await getDriver(work, query.driverId) : undefined;
  const car = query.carId ? await getCar(work, query.carId) : undefined;
  const crew: Crew = {
    ...(driver && { driverId: driver.id, name: driver.name, status: driver.status }),
    ...(car && { carId: car.id, carPlate: car.plate, seats: car.seats }),
  };
  return warningsFor(work, query, crew, await clashingTrips(work, query, [crew]));
}
