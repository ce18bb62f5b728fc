import { drivers } from '@cab/core/fleet/drivers';
import { join } from '@cab/core/auth/schema';
import { HOUR } from '@cab/core/time/calendar';
import { getFleet } from '@cab/core/tracking/endpoints';
import { newPhone, registerFirm } from '@cab/test/support/firm';
import { assignTrip, latitudeAt, roadFrom, upload, verdictsOn } from '@cab/test/support/road';
import { startServer } from '@cab/test/support/server';
import { rowsOf, signIn } from '@cab/test/support/site';
import { afterAll, expect, test } from 'vitest';
import { lockDriver } from '../fleet/driver-queries.ts';
import { lockPosition } from '../tracking/positions.ts';

const server = await startServer();
afterAll(server.close);
const firms = [await registerFirm(server), await registerFirm(server)];
const fleet = await Promise.all(firms.flatMap((firm) => [1, 2, 3].map(() => firm.addDriver())));
const { at, fix, status } = roadFrom(server.clock.now());
server.clock.advance(HOUR);

test('requests of several companies that arrive together share a commit', async () => {
  const items = fleet.map(() => fix(0, 10));
  await Promise.all(
    fleet.map(({ headers }, index) => {
      const body = { permission: 'always', items: [items[index]] };
      return server.api.app.inject({ method: 'POST', url: '/api/v1/sync', headers, body });
    }),
  );
  const rows = await rowsOf(
    server,
    'select xmin, driver_id, client_id from location_points where recorded_at = $1',
    at(10),
  );
  expect(new Set(rows.map((row) => row.xmin)).size).toBeLessThan(fleet.length);
  expect(new Set(rows.map((row) => row.driver_id + row.client_id))).toEqual(
    new Set(fleet.map(({ id }, index) => id + items[index].clientId)),
  );
});

test('two companies that use the same ids see nothing of each other', async () => {
  const id = crypto.randomUUID();
  const twins = [];
  for (const { owner } of firms) {
    const { inviteCode } = await owner.call(
      drivers.create,
      { body: { name: 'Test Twin', phone: newPhone() } },
      id,
    );
    twins.push(await signIn(server));
    await twins.at(-1).call(join, { body: { code: inviteCode } });
  }
  await assignTrip(firms[0], id, at(0));
  const replies = await Promise.all(
    twins.map((twin, index) => upload(twin, [fix(index, 3660, { clientId: id })])),
  );
  expect(replies).toMatchObject([
    { results: [{ outcome: 'applied' }], driver: { trips: [{}] }, alerts: [{}] },
    { results: [{ outcome: 'applied' }], driver: { trips: [] }, alerts: [] },
  ]);
  for (const [index, { owner }] of firms.entries()) {
    expect((await owner.call(getFleet)).items.find((one) => one.id === id).lastLat).toBe(latitudeAt(index));
  }
});

test('a driver whose lock is held makes no other wait, and loses nothing', async () => {
  const [held, ...others] = fleet;
  const companyId = firms[0].company.id;
  let waiting;
  await server.database.inCompany(companyId, async (tx) => {
    await lockDriver({ tx, companyId }, held.id);
    await lockPosition({ tx, companyId }, held.id);
    waiting = verdictsOn(held, [fix(0, 20)]);
    const verdicts = await Promise.all(others.map((other) => verdictsOn(other, [fix(0, 20)])));
    expect(verdicts.flat()).toEqual(others.map(() => 'applied'));
  });
  expect(await waiting).toEqual(['applied']);
});

test("values that the database refuses fail no other driver's request", async () => {
  await rowsOf(server, 'alter table location_points add constraint not_13 check (speed_kmh <> 13) not valid');
  const verdicts = await Promise.all(
    fleet.map((driver, index) => verdictsOn(driver, [fix(0, 30, { speedKmh: 13 + index }), fix(0, 35)])),
  );
  expect(verdicts).toEqual(fleet.map((_, index) => [index === 0 ? 'unstorable' : 'applied', 'applied']));
});

test('a tap that the database refuses blocks none behind it', async () => {
  await rowsOf(
    server,
    "alter table driver_statuses add constraint no_hail check (status <> 'on_trip') not valid",
  );
  const { results, driver } = await upload(fleet[0], [status('on_trip', 40), fix(0, 50)]);
  expect(results).toMatchObject([{ problem: { code: 'unstorable' } }, { outcome: 'applied' }]);
  expect(driver.status).toBe('available');
});
