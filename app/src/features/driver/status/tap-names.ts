import type { DriverCommand, TripCommand } from '@cab/core/duty/commands';
import { statusNames } from '@cab/core/fleet/drivers';

export const tapNames: Record<TripCommand['type'], string> = {
  start: 'Start trip',
  end: 'End trip',
  accept: 'Accept',
  decline: 'Can’t do it',
  arrived: 'Arrived',
  no_show: 'No-show',
};

/** The words on the button that was tapped. */
export function nameOfTap(tap: DriverCommand): string {
  return tap.type === 'status' ? statusNames[tap.status] : tapNames[tap.type];
}
