import { deleteAccount, getMe, join, signOut } from '@cab/core/auth/schema';
import { clockOff, drivers, renewInvite } from '@cab/core/fleet/drivers';
import { DAY, HOUR } from '@cab/core/time/calendar';
import { cancelTrip } from '@cab/core/trips/endpoints';
import { registerFirm } from '@cab/test/support/firm';
import { assignTrip, latitudeAt, roadFrom, upload, verdictsOn } from '@cab/test/support/road';
import { startServer } from '@cab/test/support/server';
import { refusalOf, rowsOf, signIn } from '@cab/test/support/site';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { buildServer } from '../server.ts';

const server = await startServer();
const twin = await buildServer(server.api.services);
afterAll(() => twin.app.close().then(server.close));
const firm = await registerFirm(server);

// Each test's driver has just sent a fix, so the server remembers them.
let driver, params, at, fix, tap;
beforeEach(async () => {
  driver = await firm.addDriver();
  params = { id: driver.id };
  ({ at, fix, tap } = roadFrom(server.clock.now()));
  server.clock.advance(HOUR / 2);
  await upload(driver, [fix(0, 10)]);
});

const post = ({ app }, body, headers = {}) =>
  app.inject({ method: 'POST', url: '/api/v1/sync', headers: { ...driver.headers, ...headers }, body });
const pointsOf = (id) => rowsOf(server, 'select from location_points where driver_id = $1', id);

test('a driver who was here lately needs no lookup', async () => {
  using query = vi.spyOn(server.database.crossingPool, 'query');
  expect(await verdictsOn(driver, [fix(0, 20)])).toEqual(['applied']);
  expect(await verdictsOn(driver, [fix(0, 30)])).toEqual(['applied']);
  expect(new Set(query.mock.calls.map(([{ name }]) => name))).toEqual(new Set(['store-reports', 'notify']));
});

test.each([
  ['signs out', 401, () => driver.call(signOut)],
  [
    'loses their session to a statement that sees no company',
    401,
    () =>
      server.database.geoPool.query(
        'delete from sessions using users where users.id = user_id and email = $1',
        [driver.email],
      ),
  ],
  ['deletes their account', 401, () => driver.call(deleteAccount)],
  ['gets a new invite', 401, () => firm.owner.call(renewInvite, { params })],
  ['is deleted', 403, () => firm.owner.call(drivers.remove, { params })],
  [
    'only loses their membership',
    403,
    () => rowsOf(server, 'delete from members where driver_id = $1', driver.id),
  ],
])('a driver who %s is refused at the next sync', async (_how, status, endAccess) => {
  await endAccess();
  expect(await refusalOf(upload(driver, [fix(0, 20)]))).toMatchObject({ status });
  expect(await rowsOf(server, 'select from location_points where recorded_at = $1', at(20))).toEqual([]);
});

test('a sign-out between the two lookups of a sync is not forgotten', async () => {
  server.clock.advance(2 * HOUR);
  const { crossingPool } = server.database;
  const query = crossingPool.query.bind(crossingPool);
  using spy = vi.spyOn(crossingPool, 'query');
  spy.mockImplementation(async (statement) => {
    if (statement.name === 'read-standings') await driver.call(signOut);
    return query(statement);
  });
  await upload(driver, []);
  expect(await refusalOf(upload(driver, []))).toMatchObject({ status: 401 });
});

test('a phone that becomes the tracker between the two lookups learns of it at its next sync', async () => {
  const newer = await signIn(server, driver.email);
  const { crossingPool } = server.database;
  const query = crossingPool.query.bind(crossingPool);
  using spy = vi.spyOn(crossingPool, 'query');
  spy.mockImplementation(async (statement) => {
    if (statement.name === 'read-standings') await newer.call(signOut);
    return query(statement);
  });
  await upload(driver, []);
  spy.mockRestore();
  expect((await upload(driver, [])).driver.tracks).toBe(true);
});

test.each([{ permission: 'maybe' }, '{'])('a malformed sync %j is told first of a sign-out', async (body) => {
  const send = () => post(server.api, body, { 'content-type': 'application/json' });
  expect([400, 422]).toContain((await send()).json().status);
  await driver.call(signOut);
  expect((await send()).json()).toMatchObject({ status: 401 });
});

test("the fixes of a driver who has moved to another company are that company's", async () => {
  await firm.owner.call(drivers.remove, { params });
  const { id, inviteCode } = await (await registerFirm(server)).inviteDriver();
  await driver.call(join, { body: { code: inviteCode } });
  const { member } = await driver.call(getMe);
  const reply = await post(
    server.api,
    { permission: 'always', items: [fix(0, 1860)] },
    { 'member-id': member.id },
  );
  expect(reply.json().results).toMatchObject([{ outcome: 'applied' }]);
  expect(await pointsOf(id)).toHaveLength(1);
});

test('a status that the office sets judges the next fix', async () => {
  await firm.owner.call(clockOff, { params });
  await rowsOf(server, 'delete from alerts');
  expect(await verdictsOn(driver, [fix(0, 20), fix(0, 1860)])).toEqual(['applied', 'off_duty']);
});

test('a trip that the office cancels is gone from the next reply', async () => {
  const { id } = await assignTrip(firm, driver.id, at(0));
  await upload(driver, [tap('start', id, 20)]);
  await rowsOf(server, 'delete from alerts');
  const { revision } = (await upload(driver, [fix(0, 30, { tripId: id })])).driver;
  await firm.owner.call(cancelTrip, { params: { id }, body: {} });
  expect((await upload(driver, [], { revision })).driver).toMatchObject({ startedTripId: null, trips: [] });
});

test('an alert that changes nothing else is in the next reply', async () => {
  await rowsOf(
    server,
    `insert into alerts (company_id, recipient_id, for_driver, type, title, body, created_at)
     values ($1, $2, true, 'clocked_off', 'Test alert', '', now())`,
    firm.company.id,
    driver.id,
  );
  expect((await upload(driver, [])).alerts).toMatchObject([{ title: 'Test alert' }]);
});

test('a phone learns at its next sync that a newer one tracks', async () => {
  await signIn(server, driver.email);
  expect(await upload(driver, [fix(0, 1860)])).toMatchObject({
    results: [{ problem: { code: 'not_tracking' } }],
    driver: { tracks: false },
  });
});

test('a late fix does not move back a marker that another process moved', async () => {
  await post(twin, { permission: 'always', items: [fix(900, 90)] });
  expect(await verdictsOn(driver, [fix(300, 30)])).toEqual(['applied']);
  expect((await firm.owner.call(drivers.get, { params })).lastLat).toBe(latitudeAt(900));
  expect(await pointsOf(driver.id)).toHaveLength(3);
});

test('syncs alone keep a session alive, and it ends 90 days after the last', async () => {
  for (const days of [60, 60]) {
    server.clock.advance(days * DAY);
    expect((await upload(driver, [])).driver.tracks).toBe(true);
  }
  server.clock.advance(90 * DAY);
  expect(await refusalOf(upload(driver, []))).toMatchObject({ status: 401 });
});
