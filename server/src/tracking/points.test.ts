import { limits } from '@cab/core/api/limits';
import { drivers } from '@cab/core/fleet/drivers';
import { addDays, dayOf, HOUR, startOfDay } from '@cab/core/time/calendar';
import { getFleet, listDriverPoints, listTripPoints } from '@cab/core/tracking/endpoints';
import { cancelTrip, getTrip, updateTrip } from '@cab/core/trips/endpoints';
import { endForDriver, undoStart } from '@cab/core/trips/repairs';
import { registerFirm } from '@cab/test/support/firm';
import { assignTrip, latitudeAt, roadFrom, upload, verdictsOn } from '@cab/test/support/road';
import { startServer } from '@cab/test/support/server';
import { refusalOf, rowsOf } from '@cab/test/support/site';
import { openSocket } from '@cab/test/support/socket';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { purgeOffTripPoints } from './purge.ts';

const reverse = vi.fn(async () => null);
const server = await startServer({ geo: { search: async () => [], reverse } });
afterAll(server.close);
const firm = await registerFirm(server);
const { owner } = firm;

// Each test's driver was given a trip an hour ago, at second 0.
let driver, trip, params, road;
beforeEach(async () => {
  driver = await firm.addDriver();
  road = roadFrom(server.clock.now());
  trip = await assignTrip(firm, driver.id, road.at(0));
  params = { id: trip.id };
  server.clock.advance(HOUR);
});

const fix = (metres, seconds) => road.fix(metres, seconds, { tripId: trip.id });
const tap = (type, seconds) => road.tap(type, trip.id, seconds);
const km = async () => (await owner.call(getTrip, { params })).distanceKm;
const counted = async (reader = owner) =>
  (await reader.call(listTripPoints, { params })).items.map((one) => one.counted);

test('a trip lists every point in time order, and counts the plausible ones that the phone took for it', async () => {
  const route = [fix(0, 100), fix(300, 130), fix(9000, 160), fix(900, 190)];
  await upload(driver, [
    fix(-300, 70),
    tap('start', 100),
    ...route,
    tap('end', 220),
    fix(1200, 220),
    fix(1500, 400),
  ]);
  expect(await km()).toBe(1.5);
  expect(await counted()).toEqual([true, true, true, false, true, true, false]);
  expect(await counted(driver)).toEqual(await counted());
});

test('late points are stored, and the office hears the new distance', async () => {
  await upload(driver, [tap('start', 100), fix(0, 100), fix(300, 130), tap('end', 200)]);
  const office = await openSocket(server, owner);
  expect(await verdictsOn(driver, [fix(900, 190), fix(600, 160)])).toEqual(['applied', 'applied']);
  expect((await office.next('trip')).trip.distanceKm).toBe(0.9);
  expect(await km()).toBe(0.9);
});

test.each([
  ['an End', () => upload(driver, [tap('end', 300)])],
  ['a cancel', () => owner.call(cancelTrip, { params })],
])('points count though %s overtakes them after they were judged', async (_closing, close) => {
  await upload(driver, [tap('start', 100), fix(0, 100)]);
  let closed;
  reverse.mockImplementationOnce(() => (closed = close().then(() => null)));
  await upload(driver, [fix(900, 190)]);
  await closed;
  expect(await km()).toBe(0.9);
});

test('points that race an End all count', async () => {
  await upload(driver, [tap('start', 100), fix(0, 100)]);
  const zigzag = Array.from({ length: 12 }, (_, index) => fix(index % 2 ? 0 : 100, 110 + index * 10));
  await Promise.all(zigzag.toSpliced(6, 0, tap('end', 300)).map((item) => upload(driver, [item])));
  expect(await km()).toBe(1.2);
});

test('a phone whose clock is a little fast loses no distance when its End is brought back to now', async () => {
  await upload(driver, [tap('start', 3590), fix(0, 3590), fix(900, 3680)]);
  await upload(driver, [tap('end', 3710), fix(1200, 3700)]);
  expect(await km()).toBe(1.2);
  await upload(driver, [fix(1300, 3710)]);
  expect(await km()).toBe(1.3);
});

test('the time at which the office ends a trip bounds its route, for late points too', async () => {
  await upload(driver, [tap('start', 100), fix(0, 100), fix(300, 130), fix(900, 190)]);
  await owner.call(endForDriver, { params, body: { endedAt: road.at(165) } });
  expect(await km()).toBe(0.3);
  await upload(driver, [fix(600, 160), fix(1200, 220)]);
  expect(await km()).toBe(0.6);
  expect(await counted()).toEqual([true, true, true, false, false]);
});

test('what was driven after a Start that the office undid is not counted', async () => {
  await upload(driver, [tap('start', 100), fix(0, 100), fix(300, 130)]);
  await owner.call(undoStart, { params });
  expect(await counted()).toEqual([false, false]);
  server.clock.advance(HOUR);
  await upload(driver, [tap('start', 4000), fix(900, 4000), fix(1500, 4060), tap('end', 4060)]);
  expect(await km()).toBe(0.6);
});

test('a cancel keeps the route so far; what is driven after it stays with the trip, uncounted', async () => {
  await upload(driver, [tap('start', 100), fix(0, 100), fix(300, 130)]);
  await owner.call(cancelTrip, { params });
  server.clock.advance(HOUR);
  await upload(driver, [fix(600, 160), fix(5000, 5000), tap('end', 5000)]);
  expect(await km()).toBe(0.6);
  expect(await counted()).toEqual([true, true, true, false]);
});

test("after a reassignment the old driver's points are kept uncounted, and only the office reads them", async () => {
  const next = await firm.addDriver();
  await owner.call(updateTrip, { params, body: { version: trip.version, driverId: next.id } });
  server.clock.advance(HOUR);
  await upload(driver, [tap('start', 4000), fix(5000, 4010), fix(5900, 4070)]);
  await upload(next, [tap('start', 4000), fix(0, 4000), fix(300, 4090), tap('end', 4100)]);
  expect(await km()).toBe(0.3);
  expect(await counted()).toEqual([true, false, false, true]);
  expect(await counted(next)).toEqual([true, true]);
  expect(await refusalOf(counted(driver))).toMatchObject({ status: 404 });
});

test('the fleet is the drivers who have joined, each with position and started trip', async () => {
  const invited = await firm.inviteDriver();
  await upload(driver, [tap('start', 100), fix(300, 130)]);
  const { items } = await owner.call(getFleet);
  expect(items.filter(({ id }) => [driver.id, invited.id].includes(id))).toMatchObject([
    { name: driver.name, status: 'on_trip', startedTripId: trip.id, lastLat: latitudeAt(300) },
  ]);
});

test("a driver's day is the company's, on a trip and off", async () => {
  const { timezone } = firm.company;
  const date = addDays(dayOf(server.clock.now(), timezone), 2);
  const midnight = startOfDay(date, timezone);
  server.clock.set(midnight);
  server.clock.advance(HOUR);
  road = roadFrom(Date.parse(midnight));
  await upload(driver, [road.fix(0, -1), road.fix(0, 0), tap('start', 30), fix(300, 30), road.fix(600, 60)]);
  const { items } = await owner.call(listDriverPoints, { params: { id: driver.id }, query: { date } });
  expect(items.map((one) => [one.recordedAt, one.tripId])).toEqual([
    [road.at(0), null],
    [road.at(30), trip.id],
    [road.at(60), null],
  ]);
});

test("purging takes old off-trip points and deleted drivers' points, and keeps those of trips", async () => {
  const [leaver, idle] = [await firm.addDriver(), await firm.addDriver()];
  server.clock.advance(HOUR);
  await upload(driver, [road.fix(0, 10), tap('start', 100), fix(0, 100), tap('end', 200), road.fix(0, 6000)]);
  await upload(idle, [road.fix(0, 4000)]);
  await upload(leaver, [road.fix(0, 6000)]);
  await owner.call(drivers.remove, { params: { id: leaver.id } });

  await purgeOffTripPoints(server.database.acrossCompanies, road.at(5000));
  const left =
    'select driver_id, recorded_at from location_points where driver_id = any($1) order by recorded_at';
  expect(await rowsOf(server, left, [driver.id, leaver.id, idle.id])).toEqual(
    [100, 6000].map((seconds) => ({ driver_id: driver.id, recorded_at: road.at(seconds) })),
  );
  expect((await owner.call(drivers.get, { params: { id: idle.id } })).lastLat).toBeNull();
});

test('a route past the limit of points is refused with the reason, and its trip can still end', async () => {
  await upload(driver, [tap('start', 100), fix(0, 100)]);
  const multiply = `
    insert into location_points (company_id, driver_id, client_id, trip_id, recorded_at, lat, lng, speed_kmh, heading_deg, accuracy_m)
    select company_id, driver_id, md5(n::text)::uuid, trip_id, recorded_at, lat, lng, 0, 0, 0
    from location_points, generate_series(1, $2) n where trip_id = $1`;
  await rowsOf(server, multiply, trip.id, limits.pointsPerRoute);
  expect(await refusalOf(counted())).toMatchObject({ code: 'too_many_points' });
  expect(await verdictsOn(driver, [tap('end', 200)])).toEqual(['applied']);
});
