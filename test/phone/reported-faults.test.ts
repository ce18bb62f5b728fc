// Each of these went wrong in another tracker. The reference is to the report.
import { DAY, HOUR, MINUTE, SECOND } from '@cab/core/time/calendar';
import { cancelTrip, updateTrip } from '@cab/core/trips/endpoints';
import { describe, expect, test } from 'vitest';
import { gapsBetween, openDepot } from './depot.ts';
import { locationOf, SYSTEMS } from './doubles/hardware.ts';

const { site, firm, hire, buyPhone } = await openDepot();

describe.each(SYSTEMS)('on %s', (system) => {
  // traccar/traccar-client-ios#87
  test('parked on duty for 20 minutes, there is a point every 2 and the marker never turns grey', async () => {
    const { phone, pass, marker, points } = await hire(system);
    phone.close();
    for (let minute = 0; minute < 20; minute++) {
      await pass(MINUTE);
      expect(site.clock.now() - Date.parse((await marker()).lastFixAt!)).toBeLessThan(5 * MINUTE);
    }
    const gaps = gapsBetween((await points()).map((point) => point.recorded_at));
    expect(gaps.length).toBeGreaterThanOrEqual(8);
    expect(new Set(gaps.map((gap) => Math.floor(gap / MINUTE)))).toEqual(new Set([2]));
  });

  // expo/expo#32545
  test('a trip cancelled while the app is in the background starts no service, and tracking goes on', async () => {
    const { phone, pass, startTrip, points } = await hire(system);
    const trip = await startTrip();
    phone.close();
    await firm.owner.call(cancelTrip, { params: trip.params, body: { reason: 'Plans changed' } });
    await pass(3 * MINUTE, 10);
    expect(await phone.view()).toMatchObject({ status: 'available', trips: [] });
    expect(phone.starts).not.toContain('background');
    expect((await points()).at(-1)).toMatchObject({ trip_id: null });
  });

  // expo/expo#48999
  test('when the runtime is made anew with items queued, all upload once', async () => {
    const { phone, pass, points } = await hire(system);
    phone.network = 'none';
    await pass(5 * MINUTE, 10);
    const { waitingFixes } = await phone.view();
    expect(waitingFixes).toBeGreaterThan(5);
    phone.kill();
    phone.network = 'fine';
    await phone.open();
    expect(await points()).toHaveLength(waitingFixes);
    expect(await phone.view()).toMatchObject({ waitingFixes: 0 });
  });

  // expo/expo#23924
  test('when reading the token throws in the task, the fix is queued and the session stays', async () => {
    const { phone, pass, points } = await hire(system);
    phone.close();
    phone.keychainBroken = true;
    await pass(SECOND);
    expect(await phone.view()).toMatchObject({ waitingFixes: 1, shutOut: false });
    phone.keychainBroken = false;
    await pass(35 * SECOND);
    expect(await points()).toHaveLength(1);
  });

  // expo/expo#21004
  test('a fix delivered after sign-out is not stored, and updates are stopped', async () => {
    const { driver, phone, points } = await hire(system);
    const { updates } = phone;
    await phone.signOut();
    expect(phone.updates).toBeNull();
    phone.close();
    phone.updates = updates;
    await phone.deliver();
    expect(phone.updates).toBeNull();
    await phone.signIn(driver);
    expect(await points()).toEqual([]);
  });

  // owntracks/android#936
  test('an invalid item ahead of End does not hold it up', async () => {
    const { phone, pass, startTrip } = await hire(system);
    const trip = await startTrip();
    phone.network = 'none';
    phone.position = { lat: 123, lng: 456 };
    await pass(MINUTE);
    await phone.tap({ type: 'end', tripId: trip.id });
    phone.network = 'fine';
    await phone.open();
    expect(phone.requests.at(-1)!.items[0]).toMatchObject({ lat: 123 });
    expect((await trip.read()).state).toBe('completed');
    expect(await phone.view()).toMatchObject({ waitingFixes: 0, waitingTaps: [] });
  });

  // owntracks/android#656
  test('an End on Wi-Fi with no internet completes once, at its own time, when the network returns 20 minutes later', async () => {
    const { phone, pass, startTrip } = await hire(system);
    const trip = await startTrip();
    phone.network = 'captive portal';
    await phone.tap({ type: 'end', tripId: trip.id });
    const tapped = site.clock.now();
    phone.close();
    await pass(20 * MINUTE);
    phone.network = 'fine';
    await pass(95 * SECOND);
    expect(Math.abs(Date.parse((await trip.read()).endedAt!) - tapped)).toBeLessThan(10 * SECOND);
    expect((await trip.events()).filter((type) => type === 'trip_ended')).toHaveLength(1);
  });

  // vitalidze/traccar-web#716
  test('after a fix dated next year the marker keeps moving, with the app closed', async () => {
    const { phone, pass, marker } = await hire(system);
    phone.close();
    phone.network = 'none';
    await phone.deliver([locationOf(phone, phone.now() + 365 * DAY)]);
    await pass(2 * MINUTE, 10);
    phone.network = 'fine';
    await pass(95 * SECOND);
    const { lastLat, lastFixAt } = await marker();
    expect(lastLat).toBeGreaterThan(52.607);
    expect(Date.parse(lastFixAt!)).toBeLessThanOrEqual(site.clock.now());
  });

  test.for([
    ['to the right time', HOUR, 0],
    ['to a wrong time', 0, -HOUR],
  ] as const)(
    'after a closed app’s clock is put back %s, the marker keeps moving',
    async ([, before, after]) => {
      const { phone, pass, marker } = await hire(system, { clockErrorMs: before });
      phone.close();
      await pass(MINUTE);
      phone.clockErrorMs = after;
      await pass(3 * MINUTE, 10);
      const { lastLat, lastFixAt } = await marker();
      expect(lastLat).toBeGreaterThan(52.607);
      expect(Math.abs(site.clock.now() - Date.parse(lastFixAt!))).toBeLessThan(2 * MINUTE);
    },
  );

  // transistorsoft/flutter_background_geolocation#1228
  test('the same fix before and after a restart is one row, even with the app’s storage wiped', async () => {
    const { driver, phone, points } = await hire(system);
    const fix = locationOf(phone);
    await phone.deliver([fix]);
    phone.kill();
    await phone.deliver([fix]);
    const wiped = buyPhone(system);
    await wiped.signIn(driver);
    await wiped.deliver([fix]);
    expect(wiped.requests.at(-1)!.items).toEqual(phone.requests.flatMap(({ items }) => items));
    expect(await points()).toHaveLength(1);
  });

  // fleetbase/navigator-app#96
  test('a Start on a trip that has moved is refused with the reason, and its card goes', async () => {
    const { phone, assign } = await hire(system);
    const trip = await assign();
    await phone.open();
    const body = { version: trip.version, driverId: (await firm.addDriver()).id };
    await firm.owner.call(updateTrip, { params: trip.params, body });
    await phone.tap({ type: 'start', tripId: trip.id });
    expect(await phone.view()).toMatchObject({
      status: 'available',
      trips: [],
      refusedTaps: [
        { pickupText: '12 High Street', reason: expect.stringMatching(/no longer assigned|another driver/) },
      ],
    });
    expect((await trip.read()).state).toBe('assigned');
  });
});
