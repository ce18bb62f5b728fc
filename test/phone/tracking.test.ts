import { join, getMe } from '@cab/core/auth/schema';
import { clockOff, drivers } from '@cab/core/fleet/drivers';
import { METRES_PER_DEGREE } from '@cab/core/geo/earth';
import { DAY, HOUR, MINUTE, SECOND } from '@cab/core/time/calendar';
import { describe, expect, test } from 'vitest';
import { registerFirm } from '../support/firm.ts';
import { rowsOf, signIn } from '../support/site.ts';
import { gapsBetween, openDepot } from './depot.ts';
import { locationOf, SYSTEMS } from './doubles/hardware.ts';

const highStreet = {
  kind: 'street',
  name: 'High Street',
  street: 'High Street',
  city: 'Wrenford',
  label: 'High Street, Wrenford',
};
const geo = { search: async () => [], reverse: async (lat, lng) => ({ ...highStreet, lat, lng }) };
const { site, firm, hire, buyPhone } = await openDepot({ geo });

describe.each(SYSTEMS)('on %s', (system) => {
  test('Acceptance 7: with the app closed, 500 m of driving moves the marker, with speed, heading and place', async () => {
    const { phone, pass, marker } = await hire(system);
    await pass(SECOND);
    const before = await marker();
    expect(before).toMatchObject({ lastLat: 52.6, lastSpeedKmh: 0, lastHeadingDeg: -1 });
    phone.close();
    phone.kill();
    await pass(125 * SECOND, 4);

    const after = await marker();
    expect((after.lastLat! - before.lastLat!) * METRES_PER_DEGREE).toBeGreaterThan(500 - 200);
    expect(after).toMatchObject({
      lastSpeedKmh: 14.4,
      lastHeadingDeg: 2,
      lastPlace: expect.stringContaining('High Street'),
    });
  });

  test('Acceptance 8: a trip ended in airplane mode completes with its offline end time, and no point is doubled', async () => {
    const { phone, pass, startTrip, points } = await hire(system);
    const trip = await startTrip();
    await pass(MINUTE, 10);
    phone.network = 'lost replies';
    await pass(30 * SECOND, 10);
    phone.network = 'none';
    await pass(90 * SECOND, 10);
    const notBefore = site.clock.at();
    expect(await phone.tap({ type: 'end', tripId: trip.id })).toBeNull();
    const notAfter = site.clock.at();
    expect(await phone.view()).toMatchObject({ status: 'available', trips: [] });
    phone.close();
    phone.kill();
    await pass(5 * MINUTE);
    expect((await trip.read()).state).toBe('started');

    phone.network = 'fine';
    await pass(95 * SECOND);
    const { state, endedAt, distanceKm } = await trip.read();
    expect(state).toBe('completed');
    expect([notAfter, endedAt, notBefore].sort()).toEqual([notBefore, endedAt, notAfter]);
    expect(distanceKm).toBeCloseTo(1.8, 2);
    expect(Math.min(...gapsBetween((await points()).map((point) => point.recorded_at)))).toBeGreaterThan(0);
  });

  test('the app opens offline with its trips, and Start and End work', async () => {
    const { phone, pass, assign, points } = await hire(system);
    const trip = await assign();
    await phone.open();
    await phone.tap({ type: 'status', status: 'not_available' });
    phone.network = 'none';
    phone.kill();
    await phone.open();
    await phone.tap({ type: 'start', tripId: trip.id });
    expect(await phone.tap({ type: 'status', status: 'not_available' })).toMatch(/End your trip/);
    await pass(45 * SECOND, 1);
    await phone.tap({ type: 'end', tripId: trip.id, fare: 12.5, payment: 'cash' });
    phone.network = 'fine';
    await phone.open();

    const done = await trip.read();
    expect(done).toMatchObject({ state: 'completed', fare: 12.5, payment: 'cash' });
    const times = (await points()).map((point) => point.recorded_at);
    expect([times[0], times.at(-1)], 'Start and End each take a fix').toEqual([done.startedAt, done.endedAt]);
  });

  test('a closed, parked app raises a new trip within about a minute, once, and the office sees it delivered', async () => {
    const { phone, pass, assign } = await hire(system);
    await pass(SECOND);
    phone.close();
    const trip = await assign();
    await pass(65 * SECOND);
    expect(phone.notifications).toMatchObject([{ content: { title: 'New trip' } }]);
    expect((await trip.read()).deliveredAt).not.toBeNull();
    await pass(2 * MINUTE);
    expect(phone.notifications).toHaveLength(1);

    phone.kill();
    phone.lastResponse = { notification: { request: phone.notifications[0] } };
    const opened: unknown[] = [];
    const launch = () =>
      phone.inApp(({ services }) => services.notifications.onTap(({ data }) => opened.push(data.tripId)));
    await launch().then(launch);
    expect(opened, 'a tap that launches the app opens the trip once').toEqual([trip.id]);
  });

  test('fixes go up at most every 15 s on a trip and every minute otherwise', async () => {
    const { phone, pass, startTrip } = await hire(system);
    const gapsWhileDriving = async (ms: number) => {
      phone.requests.length = 0;
      await pass(ms, 15);
      expect(phone.requests.length).toBeGreaterThan(2);
      return gapsBetween(phone.requests.map(({ at }) => at));
    };
    expect(Math.min(...(await gapsWhileDriving(4 * MINUTE)))).toBeGreaterThan(59 * SECOND);
    await startTrip();
    expect(Math.min(...(await gapsWhileDriving(90 * SECOND)))).toBeGreaterThan(14 * SECOND);
  });

  test('off duty there is no GPS and no request', async () => {
    const { phone, pass, marker } = await hire(system);
    await phone.tap({ type: 'status', status: 'not_available' });
    expect((await marker()).status).toBe('not_available');
    phone.requests.length = 0;
    await pass(10 * MINUTE, 10);
    expect(phone).toMatchObject({ updates: null, requests: [] });
  });

  test.for([
    ['clocked off', clockOff],
    ['removed', drivers.remove],
  ] as const)(
    'a closed app stops tracking at its next contact once the driver is %s',
    async ([, endpoint]) => {
      const { driver, phone, pass } = await hire(system);
      await pass(SECOND);
      phone.close();
      await firm.owner.call(endpoint, { params: { id: driver.id } });
      await pass(65 * SECOND);
      expect(phone.updates).toBeNull();
    },
  );

  test('a removed driver’s GPS stays off when the app is opened with no network', async () => {
    const { driver, phone, pass } = await hire(system);
    await firm.owner.call(drivers.remove, { params: { id: driver.id } });
    await pass(SECOND);
    expect(phone.updates).toBeNull();
    phone.network = 'none';
    const stop = await phone.inApp(({ tracker }) => tracker.run({ onView() {}, onAlert() {} }));
    await phone.open();
    await phone.open();
    stop!();
    expect(phone.updates).toBeNull();
  });

  test('a pause ends as soon as the server takes the session again', async () => {
    const { driver, phone, pass } = await hire(system);
    phone.keychain.clear();
    await pass(SECOND);
    expect(phone.updates).toBeNull();
    await phone.inApp(({ services }) => services.token!.write(driver.token));
    await phone.open();
    expect(phone.updates).not.toBeNull();
  });

  test('a driver who was clocked off can go on duty again at once, on a clock that is a little slow', async () => {
    const { driver, phone, pass, marker } = await hire(system, { clockErrorMs: -90 * SECOND });
    await firm.owner.call(clockOff, { params: { id: driver.id } });
    await pass(10 * SECOND);
    await phone.open();
    await phone.tap({ type: 'status', status: 'available' });
    expect([(await marker()).status, phone.updates]).toEqual(['available', expect.anything()]);
  });

  test('a battery that cannot be read holds up no fix', async () => {
    const { phone, pass, points } = await hire(system);
    for (const setting of ['batteryLevel', 'batteryOptimised'])
      Object.defineProperty(phone, setting, { get: () => Promise.reject(new Error('Unavailable.')) });
    await pass(SECOND);
    expect(await points()).toHaveLength(1);
  });

  test('when a newer phone signs in, the old one empties its outbox and stops', async () => {
    const { driver, phone, pass, points } = await hire(system);
    phone.network = 'none';
    await pass(3 * MINUTE, 10);
    const { waitingFixes } = await phone.view();
    const newer = buyPhone(system);
    await newer.signIn({ ...driver, ...(await signIn(site, driver.email)) });
    phone.network = 'fine';
    await phone.open();
    expect(await points()).toHaveLength(waitingFixes);
    expect(await phone.view()).toMatchObject({ tracks: false, waitingFixes: 0 });
    expect([phone.updates, newer.updates]).toEqual([null, expect.anything()]);
  });

  test('a queue never follows a driver to another company', async () => {
    const { driver, phone, pass } = await hire(system);
    phone.network = 'none';
    await firm.owner.call(drivers.remove, { params: { id: driver.id } });
    const rival = await registerFirm(site);
    const { id, inviteCode } = await rival.inviteDriver();
    await driver.call(join, { body: { code: inviteCode! } });
    await pass(3 * MINUTE, 10);
    phone.network = 'fine';
    await phone.open();
    expect(await phone.view()).toMatchObject({ shutOut: true });

    await phone.signIn({ ...driver, id, memberId: (await driver.call(getMe)).member!.id });
    expect(await phone.view()).toMatchObject({ loaded: true, shutOut: false, waitingFixes: 0 });
    expect(await rowsOf(site, 'select from location_points where company_id = $1', rival.company.id)).toEqual(
      [],
    );
  });

  test('unsent items outlast a sign-out and go up at the next sign-in', async () => {
    const { driver, phone, startTrip } = await hire(system);
    const trip = await startTrip();
    phone.network = 'none';
    await phone.tap({ type: 'end', tripId: trip.id });
    await phone.signOut();
    phone.network = 'fine';
    await phone.open();
    expect((await trip.read()).state).toBe('started');
    await phone.signIn({ ...driver, ...(await signIn(site, driver.email)) });
    expect((await trip.read()).state).toBe('completed');
  });

  test.for([3 * HOUR, -2 * DAY])(
    'a clock that is off by %i ms is corrected, and a satellite’s time is not',
    async (clockErrorMs) => {
      const { phone, pass, startTrip, points } = await hire(system, { clockErrorMs });
      const began = site.clock.now();
      const trip = await startTrip();
      await pass(35 * SECOND);
      site.clock.advance(35 * SECOND);
      await phone.deliver([locationOf(phone, site.clock.now())]);
      const times = [
        (await trip.read()).startedAt,
        ...(await points()).map((point) => point.recorded_at),
      ].map(Date.parse);
      expect(times).toHaveLength(4);
      expect(Math.min(...times)).toBeGreaterThan(began - 10 * SECOND);
      expect(Math.max(...times)).toBeLessThanOrEqual(site.clock.now());
    },
  );
});
