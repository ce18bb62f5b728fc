import { SECOND } from '@cab/core/time/calendar';
import { describe, expect, test } from 'vitest';
import { openDepot } from './depot.ts';
import { SYSTEMS } from './doubles/hardware.ts';

const { site, hire } = await openDepot();

describe.each(SYSTEMS)('on %s', (system) => {
  test('the office sees each thing that would stop tracking, and the battery', async () => {
    const { phone, marker } = await hire(system);
    expect(await marker()).toMatchObject({ permission: 'always', hindrances: [], batteryPct: 80 });
    Object.assign(phone, {
      locationOn: false,
      notificationsAllowed: false,
      batteryOptimised: true,
      batteryLevel: -1,
    });
    const hindrances = [
      'location_services_off',
      system === 'android' && 'battery_optimised',
      'notifications_off',
    ].filter(Boolean);
    for (const permission of ['while_open', 'approximate', 'denied'] as const) {
      phone.permission = permission;
      await phone.open();
      expect(await marker()).toMatchObject({ permission, hindrances, batteryPct: null });
    }
  });

  test.for([{ permission: 'denied' }, { locationOn: false }] as const)(
    'tracking begins once %o is mended',
    async (fault) => {
      const { phone, pass, points } = await hire(system, fault);
      expect(await phone.tap({ type: 'status', status: 'on_trip' })).toBeNull();
      Object.assign(phone, { permission: 'always', locationOn: true });
      await phone.inApp(({ tracker }) => tracker.syncNow());
      await pass(SECOND);
      expect(await points()).toHaveLength(1);
    },
  );

  test('after a reboot, opening the app starts tracking again', async () => {
    const { phone, pass, points } = await hire(system);
    phone.close();
    phone.kill();
    phone.updates!.alive = false;
    await phone.open();
    await pass(SECOND);
    expect(await points()).toHaveLength(1);
  });

  test('NetInfo knows only our own server, and does not poll it', async () => {
    const { phone } = await hire(system);
    expect((await fetch(phone.netInfo!.reachabilityUrl)).status).toBe(204);
    expect(new URL(phone.netInfo!.reachabilityUrl).origin).toBe(site.url);
    expect(phone.netInfo!.reachabilityShouldRun()).toBe(false);
  });
});

test('an iPhone tracks though it is locked as its permission prompt closes', async () => {
  const { phone, pass, points } = await hire('ios', { permission: 'denied' });
  Object.assign(phone, { permission: 'always', appState: 'inactive' });
  await phone.inApp(({ tracker }) => tracker.syncNow());
  phone.close();
  await pass(SECOND);
  expect(await points()).toHaveLength(1);
});
