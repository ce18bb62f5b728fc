import { toInstant } from '@cab/core/time/calendar';
import type { Trip, TripFields } from '@cab/core/trips/schema';
import { changesBetween } from '@cab/core/trips/timeline';
import type { NamedRecords } from './named-records.ts';
import type { NewEvent } from './save-trips.ts';

type Edit = Partial<TripFields>;

const UNSEEN = { deliveredAt: null, acceptedAt: null, arrivedAt: null, noShowAt: null };

function withDetails(trip: Trip, edit: Edit): Trip {
  const { pickupText = trip.pickupText, dropText = trip.dropText, notes = trip.notes } = edit;
  const { passengers = trip.passengers, fare = trip.fare, payment = trip.payment } = edit;
  const { scheduledAt = trip.scheduledAt, flightNumber = trip.flightNumber } = edit;
  // An old pin under a new address would send the driver to the wrong door.
  const pickupPin = pickupText === trip.pickupText ? trip : { pickupLat: null, pickupLng: null };
  const dropPin = dropText === trip.dropText ? trip : { dropLat: null, dropLng: null };
  const { pickupLat = null, pickupLng = null } = edit.pickupLat === undefined ? pickupPin : edit;
  const { dropLat = null, dropLng = null } = edit.dropLat === undefined ? dropPin : edit;
  return {
    ...trip,
    ...{ pickupText, pickupLat, pickupLng, dropText, dropLat, dropLng },
    ...{ notes, passengers, fare, payment },
    scheduledAt: toInstant(scheduledAt),
    flightNumber: flightNumber || null,
  };
}

function withCustomers(trip: Trip, { customerId, billToId }: Edit, records: NamedRecords): Trip {
  const customer = customerId && records.customer(customerId, trip.customerId);
  return {
    ...trip,
    ...(customer && { customerId, customerName: customer.name, customerPhone: customer.phone }),
    ...(billToId !== undefined &&
      billToId !== trip.billToId && { billToId, billToName: billToId && records.customer(billToId).name }),
  };
}

/** A car that came with the old driver leaves with them. One that was chosen for the trip stays. */
function carAfter(trip: Trip, driverId: string | null, records: NamedRecords): string | null {
  if (driverId === trip.driverId) return trip.carId;
  const cameWithDriver = trip.driverId && records.driver(trip.driverId, trip.driverId).carId === trip.carId;
  if (trip.carId && !cameWithDriver) return trip.carId;
  return driverId && records.driver(driverId).carId;
}

function withCrew(trip: Trip, edit: Edit, records: NamedRecords): Trip {
  const { driverId = trip.driverId, carId = carAfter(trip, driverId, records) } = edit;
  return {
    ...trip,
    ...(driverId !== trip.driverId && { driverId, driverName: driverId && records.driver(driverId).name }),
    ...(carId !== trip.carId && { carId, carPlate: carId && records.car(carId).plate }),
  };
}

/** A trip with the office's fields applied: for booking, editing and rebooking alike. */
export function revise(before: Trip, edit: Edit, records: NamedRecords, now: string): Trip {
  const after = withCrew(withCustomers(withDetails(before, edit), edit, records), edit, records);
  const askedAgain = edit.driverId && before.state === 'assigned' && before.declinedAt;
  if (after.driverId !== before.driverId || askedAgain) {
    const state = after.driverId ? 'assigned' : 'unassigned';
    return { ...after, ...UNSEEN, state, declinedAt: null, assignedAt: after.driverId && now };
  }
  // The driver accepted another time or place, so the office must hear from them again.
  const moved = after.scheduledAt !== before.scheduledAt || after.pickupText !== before.pickupText;
  return moved && after.state === 'assigned' ? { ...after, ...UNSEEN, assignedAt: now } : after;
}

/** The timeline's lines for an edit. */
export function eventsOfEdit(before: Trip, after: Trip): NewEvent[] {
  const { driverId, driverName } = before;
  const left = driverId && driverId !== after.driverId;
  const came = after.driverId && (after.driverId !== driverId || before.declinedAt !== after.declinedAt);
  const changes = changesBetween(before, after).filter(({ field }) => field !== 'driverName');
  const withDriver = changes.filter(({ field }) => came && field === 'carPlate');
  const others = changes.filter((change) => !withDriver.includes(change));

  const events: NewEvent[] = [];
  if (left) events.push({ type: 'trip_unassigned', driverId, driverName });
  if (others.length > 0) events.push({ type: 'trip_updated', changes: others });
  if (came) events.push({ type: 'trip_assigned', changes: withDriver });
  return events;
}
