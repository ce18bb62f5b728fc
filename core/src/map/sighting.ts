import { compassPoint } from '../text/format.ts';
import { MINUTE } from '../time/calendar.ts';
import type { LastSeen } from '../tracking/schema.ts';

const STALE_AFTER_MS = 5 * MINUTE;

export function isStale({ lastFixAt }: Pick<LastSeen, 'lastFixAt'>, now: number): boolean {
  return lastFixAt === null || now - Date.parse(lastFixAt) > STALE_AFTER_MS;
}

interface PhoneTrouble {
  title: string;
  cause: string;
  stopsTracking?: boolean;
}

const OFF = { title: 'Tracking off', stopsTracking: true };

const TROUBLES = Object.entries<PhoneTrouble>({
  denied: { ...OFF, cause: 'The phone doesn’t let the app use its location.' },
  approximate: { ...OFF, cause: 'The phone gives the app only its approximate location.' },
  location_services_off: { ...OFF, cause: 'Location is switched off on the phone.' },
  while_open: {
    title: 'Tracking off when the app is closed',
    cause: 'The app may use the location only while it is open.',
  },
  battery_optimised: { title: 'Tracking may stop', cause: 'The phone may close the app to save battery.' },
  notifications_off: { title: 'Alerts off', cause: 'The phone doesn’t show the app’s notifications.' },
});

/** What on a driver's phone keeps the office from seeing or alerting them, worst first. */
export function troublesOf({
  permission,
  hindrances,
}: Pick<LastSeen, 'permission' | 'hindrances'>): PhoneTrouble[] {
  const reported: (string | null)[] = [permission, ...hindrances];
  return TROUBLES.filter(([name]) => reported.includes(name)).map(([, trouble]) => trouble);
}

/** `NE 48°`, or a dash when the phone gave no heading. */
export function headingText(degrees: number | null): string {
  const point = compassPoint(degrees);
  return degrees === null || degrees < 0 ? point : `${point} ${Math.round(degrees) % 360}°`;
}
