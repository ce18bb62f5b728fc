import type { Booking } from '@cab/core/trips/booking';
import type { Values } from './form/values';

export type UnsentBooking = { id: string; fields: Booking; typing: Values; refused: boolean };

export function useUnsentTrips(): { bookings: UnsentBooking[]; changedIds: Set<string | undefined> } {
  return { bookings: [], changedIds: new Set() };
}
