import type { LatLng } from '@cab/core/geo/schema';
import { sync } from '@cab/core/sync/schema';
import { type Moment, SECOND, toInstant } from '@cab/core/time/calendar';
import { type Firm, newPhone } from './firm.ts';
import type { Session } from './site.ts';

const METRES_PER_DEGREE = 111_195.08;

/** The latitude this far north along a straight road. */
export function latitudeAt(metres: number) {
  return 52 + metres / METRES_PER_DEGREE;
}

/** A tap or fix as a sync item. Its own `clientId` and `at` stand, if it has them. */
export function stamped<Item extends object>(item: Item, at: Moment = Date.now()) {
  return { clientId: crypto.randomUUID(), at: toInstant(at), ...item };
}

/** An accurate fix on no trip, of a car that drives north unless told otherwise. */
export function fixAt(position: LatLng, fields = {}) {
  return { type: 'fix', tripId: null, ...position, speedKmh: 36, headingDeg: 0, accuracyM: 5, ...fields };
}

/** Sync items on the straight road, timed in seconds after an instant. */
export function roadFrom(zero: number) {
  const at = (seconds: number) => toInstant(zero + seconds * SECOND);
  return {
    at,
    fix: (metres: number, seconds: number, fields = {}) =>
      stamped(fixAt({ lat: latitudeAt(metres), lng: -1 }, fields), at(seconds)),
    status: (status: string, seconds: number) => stamped({ type: 'status', status }, at(seconds)),
    tap: (type: string, tripId: string, seconds: number) => stamped({ type, tripId }, at(seconds)),
  };
}

export function upload(driver: Session, items: unknown[], fields = {}) {
  return driver.call(sync, { body: { permission: 'always', items, ...fields } });
}

/** Each item's outcome or, if it is refused, the code of the reason. */
export async function verdictsOn(driver: Session, items: unknown[]) {
  const { results } = await upload(driver, items);
  return results.map(({ outcome, problem }) => problem?.code ?? outcome);
}

export function assignTrip(firm: Firm, driverId: string, scheduledAt: string) {
  const customer = { name: 'Test Customer A', phone: newPhone() };
  return firm.bookTrip({
    customer,
    driverId,
    scheduledAt,
    pickupText: '1 Test Road',
    dropText: '99 Test Road',
  });
}
