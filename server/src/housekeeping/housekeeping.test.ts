import { listAlerts } from '@cab/core/alerts/schema';
import { DAY, HOUR } from '@cab/core/time/calendar';
import { busyFirm } from '@cab/test/support/busy-firm';
import { registerFirm } from '@cab/test/support/firm';
import { roadFrom, upload } from '@cab/test/support/road';
import { startServer } from '@cab/test/support/server';
import { rowsOf } from '@cab/test/support/site';
import { afterAll, expect, test } from 'vitest';
import { keepHouse } from './housekeeping.ts';

const server = await startServer();
afterAll(server.close);
const firm = await busyFirm(server, 'Test');

function after(ms) {
  server.clock.advance(ms);
  return keepHouse(server.api.services);
}

test('of many processes, one does the housekeeping of a period', async () => {
  const now = server.clock.now();
  const services = { ...server.api.services, clock: () => now };
  const did = [...(await Promise.all([1, 2, 3].map(() => keepHouse(services)))), await keepHouse(services)];
  expect(did.filter(Boolean)).toHaveLength(1);
});

test('a driver is reminded once, after 12 hours on duty', async () => {
  const reminders = [];
  for (const hours of [11, 1.1, 1]) {
    await after(hours * HOUR);
    reminders.push(
      (await firm.otherDriver.call(listAlerts)).items.filter(({ data }) => data.type === 'long_shift').length,
    );
  }
  expect(reminders).toEqual([0, 1, 1]);
});

test("points on no trip go after 30 days, and a trip's stay", async () => {
  await firm.send(firm.fix(null));
  const points = () => rowsOf(server, 'select trip_id from location_points order by recorded_at');
  await after(29 * DAY);
  expect(await points()).toHaveLength(2);
  await after(DAY);
  expect(await points()).toEqual([{ trip_id: firm.done.id }]);
});

test('expired sessions and codes are forgotten', async () => {
  await after(91 * DAY);
  expect(await rowsOf(server, 'select from sessions union all select from sign_in_codes')).toEqual([]);
});

test.each([
  ['an old position', 31],
  ['an expired session', 91],
])('forgetting %s holds no position while it waits for another', async (_what, days) => {
  const { addDriver, company } = await registerFirm(server);
  const drivers = [await addDriver(), await addDriver(), await addDriver()];
  const { fix, status } = roadFrom(server.clock.now());
  for (const driver of drivers) await upload(driver, [fix(0, 1), status('not_available', 2)]);
  const rival = await server.database.crossingPool.connect();
  const lock = (column, id) =>
    rival.query(`select from driver_positions where ${column} = $1 for no key update skip locked`, [id]);
  await rival.query('begin');
  await lock('driver_id', drivers[1].id);

  let done = false;
  const housekeeping = after(days * DAY).finally(() => (done = true));
  const WAITING = 'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))';
  await expect.poll(async () => done || (await rival.query(WAITING)).rows.length > 0).toBe(true);
  const { rowCount } = await lock('company_id', company.id);
  await rival.query('rollback');
  rival.release();
  await housekeeping;
  expect(rowCount).toBe(3);
});
