import type { EventType, FieldChange, TripEvent } from './events.ts';
import { type Payment, paymentNames, type Trip } from './schema.ts';

const fieldNames = {
  customerName: 'Customer',
  customerPhone: 'Phone',
  scheduledAt: 'Time',
  pickupText: 'Pickup',
  dropText: 'Drop',
  driverName: 'Driver',
  carPlate: 'Car',
  passengers: 'Passengers',
  flightNumber: 'Flight',
  notes: 'Notes',
  fare: 'Fare',
  payment: 'Payment',
  billToName: 'Bill to',
} satisfies Partial<Record<keyof Trip, string>>;
type ShownField = keyof typeof fieldNames;

/** What can change behind a field while its words stay: a pin that moved, or another person of the same name. */
const behind: Partial<Record<ShownField, (keyof Trip)[]>> = {
  customerName: ['customerId'],
  pickupText: ['pickupLat', 'pickupLng'],
  dropText: ['dropLat', 'dropLng'],
  driverName: ['driverId'],
  carPlate: ['carId'],
  billToName: ['billToId'],
};

/** What the office changed between two readings of a trip: for the timeline, and for a form that went stale. */
export function changesBetween(before: Trip, after: Trip): FieldChange[] {
  return (Object.keys(fieldNames) as ShownField[])
    .filter((field) => [field, ...(behind[field] ?? [])].some((key) => before[key] !== after[key]))
    .map((field) => ({ field, from: before[field], to: after[field] }));
}

/** How the reader writes these. */
export interface ValueFormat {
  dateTime(instant: string): string;
  money(amount: number): string;
  phone(number: string): string;
}

function describeValue(field: string, value: FieldChange['to'], format: ValueFormat): string {
  if (value === null || value === '') return 'none';
  if (field === 'scheduledAt') return format.dateTime(String(value));
  if (field === 'fare') return format.money(Number(value));
  if (field === 'customerPhone') return format.phone(String(value));
  return field === 'payment' ? paymentNames[value as Payment] : String(value);
}

/** Such as "Pickup: 12 High Street → Wrenford Station". */
export function describeChange({ field, from, to }: FieldChange, format: ValueFormat): string {
  const name = fieldNames[field as ShownField];
  const [old, current] = [from, to].map((value) => describeValue(field, value, format));
  if (from === to && field.endsWith('Text')) return `${name}: moved on the map`;
  return from === null || from === '' ? `${name}: ${current}` : `${name}: ${old} → ${current}`;
}

function titleOf({ type, actorName: actor, driverName, byOffice, note }: TripEvent): string {
  const driver = driverName ?? 'the driver';
  const titles: Record<EventType, string> = {
    trip_booked: `${actor} booked the trip`,
    trip_assigned: `${actor} assigned it to ${driver}`,
    trip_unassigned: `${actor} took it from ${driver}`,
    trip_updated: `${actor} changed the trip`,
    trip_cancelled: `${actor} cancelled the trip`,
    trip_started: byOffice ? `${actor} recorded the start for ${driver}` : `${actor} started the trip`,
    trip_ended: byOffice ? `${actor} ended the trip for ${driver}` : `${actor} ended the trip`,
    trip_accepted: `${actor} accepted`,
    trip_declined: `${actor} can't do it`,
    driver_arrived: `${actor} arrived at the pickup`,
    no_show: `${actor} reported a no-show`,
    start_undone: `${actor} undid the Start`,
    offline_conflict: `${actor} tapped ${note === 'end' ? 'End' : 'Start'}, but the office's change stands`,
    conflict_settled: `${actor} settled the conflict`,
  };
  return titles[type];
}

/** A line of the timeline: who did what, and beneath it the reason and what changed. */
export function describeEvent(event: TripEvent, format: ValueFormat): { title: string; details: string[] } {
  const reason = event.note && event.type !== 'offline_conflict' ? [event.note] : [];
  const changes = event.changes.map((change) => describeChange(change, format));
  return { title: titleOf(event), details: [...reason, ...changes] };
}
