import type { Booking } from '@cab/core/trips/booking';
import { createTrip } from '@cab/core/trips/endpoints';
import { useUnsent } from '../../store/outbox';
import type { Values } from './form/values';

export type UnsentBooking = { id: string; fields: Booking; typing: Values; refused: boolean };

/** What waits in the outbox: new bookings, and the ids of trips with a change. */
export function useUnsentTrips(): { bookings: UnsentBooking[]; changedIds: Set<string | undefined> } {
  const writes = useUnsent();
  return {
    bookings: writes
      .filter(({ path }) => path === createTrip.path)
      .map(({ clientId, input, meta, problem }) => ({
        id: clientId,
        fields: input.body as Booking,
        typing: meta.typing as Values,
        refused: !!problem,
      })),
    changedIds: new Set(writes.filter(({ problem }) => !problem).map(({ input }) => input.params?.id)),
  };
}
