import type { Company } from '../companies/schema.ts';
import { paymentNames } from '../trips/schema.ts';
import type { TripFigures } from './schema.ts';

export const NO_DRIVER = 'No driver';

export const takingsNames = { ...paymentNames, unspecified: 'Not stated' };
export const TAKINGS_KINDS = ['cash', 'card', 'account', 'unspecified'] as const;

/** From 0 to 100, or null with no completed trip. Rounded down, so that 100 means that none was late. */
export function percentPunctual({ punctualTrips, completedTrips }: TripFigures): number | null {
  return completedTrips === 0 ? null : Math.floor((100 * punctualTrips) / completedTrips);
}

export function inUnit(km: number, unit: Company['distanceUnit']): number {
  return unit === 'mi' ? km / 1.609344 : km;
}
