import { paymentNames, type Trip } from '@cab/core/trips/schema';
import type { Format } from '@cab/core/text/format';

/** `£24.00 · Cash`, or as much of it as is known. */
export function fareOf({ fare, payment }: Trip, format: Format): string {
  return [fare !== null && format.money(fare), payment && paymentNames[payment]].filter(Boolean).join(' · ');
}

/** Where the driver is headed, as a maps app takes it: the pickup, and once the trip has started the drop. */
export function destinationOf(trip: Trip): string {
  const [lat, lng, text] =
    trip.state === 'started'
      ? [trip.dropLat, trip.dropLng, trip.dropText]
      : [trip.pickupLat, trip.pickupLng, trip.pickupText];
  return lat === null || lng === null ? text : `${lat},${lng}`;
}
