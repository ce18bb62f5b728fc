import type { Condition } from '@cab/client/tracker/device';
import { hindrance, type Hindrance, type Permission } from '@cab/core/tracking/schema';
import type { Setup } from '../../../platform/types';

/** One thing that can stop tracking or alerts. It has a `remedy` while it does. */
export type Check = {
  name: 'permission' | 'precision' | Hindrance;
  title: string;
  remedy?: string;
  note?: string;
};

type Wording = Omit<Check, 'name'>;

const ALWAYS = 'In Settings, set this app’s location to “Always” or “Allow all the time”.';

const onPhone: Record<Permission, Wording> = {
  always: { title: 'Location is allowed all the time' },
  approximate: { title: 'Location is allowed' },
  while_open: {
    title: 'Location is allowed only while the app is open',
    remedy: `The office can lose sight of you when the app is closed. ${ALWAYS}`,
  },
  denied: {
    title: 'Location is not allowed',
    remedy: `To send you nearby trips, the office needs your location while you are on duty, even when the app is closed. ${ALWAYS}`,
  },
};

const inBrowser: Record<'allowed' | 'denied', Wording> = {
  allowed: {
    title: 'Location is allowed',
    note: 'A browser shares it only while this page is on screen. The phone app goes on when it is closed.',
  },
  denied: {
    title: 'Location is not allowed',
    remedy:
      'The office can’t see where you are. Open the site’s settings beside the address bar, and allow Location.',
  },
};

const hindrances: Record<Hindrance, { fine: string; wrong: Wording }> = {
  location_services_off: {
    fine: 'Location services are on',
    wrong: { title: 'Location services are off', remedy: 'Switch Location on in the phone’s settings.' },
  },
  battery_optimised: {
    fine: 'Battery optimisation is off',
    wrong: {
      title: 'Battery optimisation is on',
      remedy:
        'The phone may stop tracking to save power. Find this app in the list, and choose “Don’t optimise” or “Unrestricted”.',
    },
  },
  notifications_off: {
    fine: 'Notifications are on',
    wrong: {
      title: 'Notifications are off',
      remedy: 'You won’t hear of a new trip while the app is closed. Allow notifications for this app.',
    },
  },
};

const APPROXIMATE: Wording = {
  title: 'Precise location is off',
  remedy:
    'An approximate position is too rough for the map. In Settings, switch on precise location for this app.',
};

export function checksOf({ permission, hindrances: found }: Condition, setup: Setup): Check[] {
  if (!setup.openSettings)
    return [{ name: 'permission', ...inBrowser[permission === 'denied' ? 'denied' : 'allowed'] }];
  const checks: Check[] = [{ name: 'permission', ...onPhone[permission] }];
  if (permission !== 'denied') {
    checks.push({
      name: 'precision',
      ...(permission === 'approximate' ? APPROXIMATE : { title: 'Precise location is on' }),
    });
  }
  for (const name of hindrance.options.filter((each) => setup.checks[each])) {
    const { fine, wrong } = hindrances[name];
    checks.push({ name, ...(found.includes(name) ? wrong : { title: fine }) });
  }
  return checks;
}

/** No fix can be taken at all. */
export function isBlind({ permission, hindrances: found }: Condition): boolean {
  return permission === 'denied' || permission === 'approximate' || found.includes('location_services_off');
}
