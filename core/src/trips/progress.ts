import type { Trip } from './schema.ts';

export const progressNames = {
  sent: 'Sent',
  delivered: 'Delivered',
  accepted: 'Accepted',
  declined: "Can't do it",
  arrived: 'Arrived',
  no_show: 'No-show',
};
export type Progress = keyof typeof progressNames;

/** How far an assignment has got with its driver. Null unless the trip is assigned. */
export function progressOf(trip: Trip): Progress | null {
  if (trip.state !== 'assigned') return null;
  if (trip.declinedAt) return 'declined';
  if (trip.noShowAt) return 'no_show';
  if (trip.arrivedAt) return 'arrived';
  if (trip.acceptedAt) return 'accepted';
  return trip.deliveredAt ? 'delivered' : 'sent';
}
