import { sync } from '@cab/core/sync/schema';
import { createTrip } from '@cab/core/trips/endpoints';
import { type Firm, newPhone } from './firm.ts';
import type { Session } from './site.ts';

const METRES_PER_DEGREE = 111_195.08;

/** The latitude this far north along a straight road. */
export function latitudeAt(metres: number) {
  return 52 + metres / METRES_PER_DEGREE;
}

/** Sync items on that road, timed in seconds after an instant. */
export function roadFrom(zero: number) {
  const at = (seconds: number) => new Date(zero + seconds * 1000).toISOString();
  const item = (type: string, seconds: number, fields: object) => ({
    clientId: crypto.randomUUID(),
    at: at(seconds),
    type,
    ...fields,
  });
  const moving = { tripId: null, lng: -1, speedKmh: 36, headingDeg: 0, accuracyM: 5 };
  return {
    at,
    fix: (metres: number, seconds: number, fields = {}) =>
      item('fix', seconds, { ...moving, lat: latitudeAt(metres), ...fields }),
    status: (status: string, seconds: number) => item('status', seconds, { status }),
    tap: (type: string, tripId: string, seconds: number) => item(type, seconds, { tripId }),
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

export function assignTrip({ owner }: Firm, driverId: string, scheduledAt: string) {
  const customer = { name: 'Test Customer A', phone: newPhone() };
  return owner.call(createTrip, {
    body: { customer, driverId, scheduledAt, pickupText: '1 Test Road', dropText: '99 Test Road' },
  });
}
