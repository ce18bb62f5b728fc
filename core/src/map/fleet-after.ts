import type { LiveMessage } from '../live/messages.ts';
import type { FleetDriver } from '../tracking/endpoints.ts';

/** The fleet as these messages leave it. Undefined if they change who is in it, or in what order: the server knows that. */
export function fleetAfter(
  fleet: readonly FleetDriver[],
  messages: readonly LiveMessage[],
): FleetDriver[] | undefined {
  const byId = new Map(fleet.map((driver) => [driver.id, driver]));
  for (const message of messages) {
    if (message.type === 'driver') {
      const { id, name, phone, status, statusAt, carId, carPlate, userId, archived } = message.driver;
      const known = byId.get(id);
      const belongs = userId !== null && !archived;
      if (!known && !belongs) continue;
      if (!belongs || known?.name !== name) return undefined;
      const startedTripId = status === 'available' ? null : known.startedTripId;
      byId.set(id, { ...known, phone, status, statusAt, carId, carPlate, startedTripId });
    } else if (message.type === 'trip') {
      const { id, state, driverId } = message.trip;
      const known = byId.get(driverId ?? '');
      if (known && (state === 'started') !== (known.startedTripId === id))
        byId.set(known.id, { ...known, startedTripId: state === 'started' ? id : null });
    }
  }
  return [...byId.values()];
}
