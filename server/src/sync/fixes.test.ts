import { drivers } from '@cab/core/fleet/drivers';
import { HOUR } from '@cab/core/time/calendar';
import { registerFirm } from '@cab/test/support/firm';
import { assignTrip, latitudeAt, roadFrom, upload, verdictsOn } from '@cab/test/support/road';
import { startServer } from '@cab/test/support/server';
import { refusalOf, rowsOf, signIn } from '@cab/test/support/site';
import { openSocket } from '@cab/test/support/socket';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';

const reverse = vi.fn(async () => null);
const server = await startServer({ geo: { search: async () => [], reverse } });
afterAll(server.close);
const firm = await registerFirm(server);

// Each test's driver joined an hour ago, at second 0.
let driver, at, fix, status, tap;
beforeEach(async () => {
  reverse.mockReset();
  driver = await firm.addDriver();
  ({ at, fix, status, tap } = roadFrom(server.clock.now()));
  server.clock.advance(HOUR);
});

const marker = () => firm.owner.call(drivers.get, { params: { id: driver.id } });
const stored = () =>
  rowsOf(server, 'select * from location_points where driver_id = $1 order by recorded_at', driver.id);

test('a fix is stored, moves the marker and reaches the office with its place', async () => {
  reverse.mockResolvedValue({ label: 'The "Swan" \\ {Straße}, 東京' });
  const office = await openSocket(server, firm.owner);
  const sent = fix(300, 30, { speedKmh: 41.5, headingDeg: 90 });
  const reply = await upload(driver, [sent], { batteryPct: 80 });
  expect(reply.results).toEqual([{ clientId: sent.clientId, outcome: 'applied' }]);
  expect(reply.driver).toMatchObject({ status: 'available', tracks: true, trips: [] });
  expect(reply.serverTime >= at(3600)).toBe(true);

  const { driverId, ...heard } = (await office.next('positions')).positions[0];
  expect(driverId).toBe(driver.id);
  expect(heard).toMatchObject({
    lastLat: latitudeAt(300),
    lastSpeedKmh: 41.5,
    lastHeadingDeg: 90,
    lastPlace: 'The "Swan" \\ {Straße}, 東京',
    lastFixAt: at(30),
    batteryPct: 80,
  });
  expect(await marker()).toMatchObject(heard);
});

test('the same fix is one row: repeated later, within a batch, or in requests at once', async () => {
  const [first, second, third] = [fix(0, 10), fix(300, 40), fix(600, 70)];
  expect(await verdictsOn(driver, [first])).toEqual(['applied']);
  expect(await verdictsOn(driver, [first, second, second])).toEqual(['duplicate', 'applied', 'duplicate']);
  const atOnce = await Promise.all(Array.from({ length: 8 }, () => verdictsOn(driver, [third])));
  expect(atOnce.flat().sort()).toEqual(['applied', ...Array(7).fill('duplicate')]);
  expect(await stored()).toHaveLength(3);
});

test('a malformed or refused item blocks none behind it, and verdicts keep the order', async () => {
  const bad = [
    null,
    7,
    { type: 'wave', clientId: 'x' },
    fix(0, 5, { lat: 91 }),
    fix(0, 6, { at: '2031-02-30T00:00:00Z' }),
  ];
  const { results } = await upload(driver, [
    ...bad,
    fix(0, 10, { accuracyM: 101 }),
    fix(0, 20, { accuracyM: 100 }),
  ]);
  expect(results.map(({ problem }) => problem?.code)).toEqual([
    ...bad.map(() => 'invalid'),
    'inaccurate',
    undefined,
  ]);
  expect(results.slice(0, 4).map(({ clientId }) => clientId)).toEqual([null, null, 'x', bad[3].clientId]);
  expect(await verdictsOn(driver, [bad[3], status('on_trip', 30)])).toEqual(['invalid', 'applied']);
});

test('a fix without trip, speed, heading or accuracy is stored, and a sync may have no items', async () => {
  const bare = [null, undefined].map((none, index) =>
    fix(0, 10 + index, { tripId: none, speedKmh: none, headingDeg: none, accuracyM: none }),
  );
  expect(await verdictsOn(driver, [...bare, fix(0, 20, { lat: null })])).toEqual([
    'applied',
    'applied',
    'invalid',
  ]);
  expect(await stored()).toMatchObject(Array(2).fill({ trip_id: null, speed_kmh: 0, heading_deg: -1 }));
  expect((await upload(driver, undefined)).results).toEqual([]);
});

test('numbers too large or small for their columns are brought into range', async () => {
  const extreme = fix(0, 10, { lat: 5e-324, speedKmh: 1e308, headingDeg: -1e308, accuracyM: 1e-300 });
  expect(await verdictsOn(driver, [extreme])).toEqual(['applied']);
  expect(await stored()).toMatchObject([{ speed_kmh: 2000, heading_deg: -1, accuracy_m: 0 }]);
});

test('a fix is judged by the status at its own time, not at its arrival', async () => {
  await upload(driver, [
    status('not_available', 100),
    status('available', 200),
    status('not_available', 300),
  ]);
  const late = [50, 100, 150, 200, 250, 350].map((seconds) => fix(0, seconds));
  expect(await verdictsOn(driver, late)).toEqual([
    'applied',
    'off_duty',
    'off_duty',
    'applied',
    'applied',
    'off_duty',
  ]);
  expect((await marker()).lastFixAt).toBe(at(250));
});

test('an old status joins the history, and the newer one stands', async () => {
  await upload(driver, [status('on_trip', 500)]);
  expect((await upload(driver, [status('not_available', 100)])).driver.status).toBe('on_trip');
  expect(await verdictsOn(driver, [fix(0, 200), fix(0, 600)])).toEqual(['off_duty', 'applied']);
});

test('a refused Start counts as duty until its End, and is refused again for the same reason', async () => {
  const gone = crypto.randomUUID();
  const start = tap('start', gone, 100);
  const [, reason, during] = await verdictsOn(driver, [status('not_available', 10), start, fix(0, 110)]);
  expect([reason, during]).toEqual([expect.not.stringMatching(/applied|duplicate/), 'applied']);
  expect((await verdictsOn(driver, [tap('end', gone, 200), start]))[1]).toBe(reason);
  const around = [90, 150, 200, 210].map((seconds) => fix(0, seconds));
  expect(await verdictsOn(driver, around)).toEqual(['off_duty', 'applied', 'applied', 'off_duty']);
});

test('a fix dated in the future is refused, and the marker keeps moving', async () => {
  const items = [fix(0, 365 * 86_400), fix(0, 3600 + 180), fix(300, 30)];
  expect(await verdictsOn(driver, items)).toEqual(['in_the_future', 'in_the_future', 'applied']);
  expect(await verdictsOn(driver, [fix(600, 3600 + 110)])).toEqual(['applied']);
  expect((await marker()).lastLat).toBe(latitudeAt(600));
});

test('only a newer fix moves the marker', async () => {
  await upload(driver, [fix(900, 90), fix(600, 60)]);
  await upload(driver, [fix(300, 30)]);
  expect(await marker()).toMatchObject({ lastLat: latitudeAt(900), lastFixAt: at(90) });
  expect(await stored()).toHaveLength(3);
});

test("a fix that names a trip that was never its driver's is stored with no trip", async () => {
  const colleagues = await assignTrip(firm, (await firm.addDriver()).id, at(0));
  const items = [colleagues.id, crypto.randomUUID()].map((tripId, index) => fix(0, 10 + index, { tripId }));
  expect(await verdictsOn(driver, items)).toEqual(['applied', 'applied']);
  expect(await stored()).toMatchObject([{ trip_id: null }, { trip_id: null }]);
});

test('the newest phone tracks; the old one may empty its outbox, and is told to stop', async () => {
  const newPhone = await signIn(server, driver.email);
  server.clock.advance(HOUR);
  expect((await upload(newPhone, [fix(900, 5000)], { batteryPct: 90 })).driver.tracks).toBe(true);
  const reply = await upload(driver, [fix(0, 100), fix(300, 6000)], { permission: 'denied', batteryPct: 3 });
  expect(reply.results).toMatchObject([{ outcome: 'applied' }, { problem: { code: 'not_tracking' } }]);
  expect(reply.driver.tracks).toBe(false);
  expect(await marker()).toMatchObject({ lastLat: latitudeAt(900), permission: 'always', batteryPct: 90 });
});

test('a place is looked up once per minute of fix time, across requests', async () => {
  reverse.mockResolvedValue({ label: 'High Street' });
  await upload(
    driver,
    [10, 40, 70].map((seconds) => fix(0, seconds)),
  );
  await upload(driver, [fix(0, 100), status('on_trip', 110), fix(0, 130), fix(0, 160)]);
  expect((await stored()).map(({ place }) => place !== null)).toEqual([
    true,
    false,
    true,
    false,
    true,
    false,
  ]);
  expect(reverse).toHaveBeenCalledTimes(3);
});

test('when lookups fail, fixes are stored and the marker keeps its last place for five minutes', async () => {
  reverse.mockResolvedValueOnce({ label: 'High Street' }).mockRejectedValue(new Error('down'));
  await upload(driver, [fix(0, 10)]);
  expect(await verdictsOn(driver, [fix(300, 310)])).toEqual(['applied']);
  expect((await marker()).lastPlace).toBe('High Street');
  await upload(driver, [fix(600, 311)]);
  expect((await marker()).lastPlace).toBeNull();
});

test('a lookup that never answers costs a batch its places and nothing else', async () => {
  reverse.mockReturnValue(new Promise(() => {}));
  expect(await verdictsOn(driver, [fix(0, 10), status('on_trip', 20), fix(0, 100)])).toEqual(
    Array(3).fill('applied'),
  );
  expect(reverse).toHaveBeenCalledTimes(1);
});

test('an empty sync tells the office of the permission and the battery, and keeps the position', async () => {
  await upload(driver, [fix(300, 30)]);
  const office = await openSocket(server, firm.owner);
  const phone = {
    permission: 'denied',
    hindrances: ['battery_optimised', 'notifications_off'],
    batteryPct: 9,
  };
  await upload(driver, [], phone);
  expect((await office.next('positions')).positions).toMatchObject([{ ...phone, lastLat: latitudeAt(300) }]);
  expect(await marker()).toMatchObject({ ...phone, lastFixAt: at(30) });
});

test('each reply carries the pending alerts until the phone confirms them, and trips only when they changed', async () => {
  const trip = await assignTrip(firm, driver.id, at(0));
  const first = await upload(driver, []);
  expect(first).toMatchObject({ driver: { trips: [trip] }, alerts: [{ data: { tripId: trip.id } }] });
  const { revision } = first.driver;
  const again = await upload(driver, [fix(0, 10)], { revision });
  expect([again.alerts, again.driver.trips]).toEqual([first.alerts, undefined]);

  const deliveredAlertIds = [first.alerts[0].id];
  await upload(await firm.addDriver(), [], { deliveredAlertIds });
  expect((await upload(driver, [])).alerts).toHaveLength(1);
  expect(await upload(driver, [], { deliveredAlertIds })).toMatchObject({
    driver: { trips: [{ deliveredAt: expect.any(String) }] },
    alerts: [],
  });
});

test('a batch holds 500 items at most, and a removed driver none', async () => {
  const backlog = Array.from({ length: 501 }, (_, index) => fix(index * 50, index * 5));
  expect(await refusalOf(upload(driver, backlog))).toMatchObject({ status: 400 });
  expect(await verdictsOn(driver, backlog.slice(1))).toEqual(Array(500).fill('applied'));
  await firm.owner.call(drivers.remove, { params: { id: driver.id } });
  expect(await refusalOf(upload(driver, [backlog[0]]))).toMatchObject({ status: 403, code: 'no_membership' });
});
