import { sortKeyOf } from '@cab/core/text/words';
import type { Trip } from '@cab/core/trips/schema';

export type Journey = Pick<
  Trip,
  'customerName' | 'customerPhone' | 'scheduledAt' | 'pickupText' | 'dropText'
>;

export function bareAddress(text: string): string {
  return text.replace(/^[ ,;]+|(?<![ ,;])[ ,;]+$/g, '');
}

/** The same customer, in the same minute, between the same addresses. */
export function tripIdentity(trip: Journey): string[] {
  const texts = [trip.customerName, bareAddress(trip.pickupText), bareAddress(trip.dropText)];
  return [trip.customerPhone, trip.scheduledAt.slice(0, 16), ...texts.map(sortKeyOf)];
}
