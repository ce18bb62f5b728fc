import { setTimeout as pause } from 'node:timers/promises';
import { cars } from '@cab/core/fleet/cars';
import { createTrip, getTrip, updateTrip } from '@cab/core/trips/endpoints';
import { expect } from '@playwright/test';
import getPort from 'get-port';
import { test } from '../support/browser.ts';
import { newPhone, registerFirm } from '../support/firm.ts';
import { startMailbox } from '../support/mailbox.ts';
import { startServerProcess } from '../support/production.ts';
import { newEmail, rowsOf, sessionWith } from '../support/site.ts';
import { startDatabaseRelay } from './database-relay.ts';

import { startLoad } from './load.ts';

const LONGER_THAN_A_REQUEST_WAITS_MS = 11_000;

test('two servers under load get through a bad night with every acknowledged write stored once', async ({
  site,
  signedIn,
}) => {
  test.setTimeout(300_000);
  await using cleanUp = new AsyncDisposableStack();
  const relay = cleanUp.adopt(await startDatabaseRelay(site.database.url), (it) => it.close());
  let smtp = await startMailbox();
  cleanUp.defer(() => smtp.close());
  const start = async (PORT: string) =>
    cleanUp.adopt(
      await startServerProcess({
        ...site.environment,
        DATABASE_URL: relay.url,
        SMTP_PORT: String(smtp.port),
        PORT,
      }),
      (it) => void it.stop('SIGKILL'),
    );

  const firm = await registerFirm(site);
  const forgetful = await firm.addDriver();
  await rowsOf(
    site,
    "update drivers set on_duty_since = now() - interval '13 hours' where id = $1",
    forgetful.id,
  );
  await rowsOf(site, 'delete from housekeeping_runs');
  const ports = await Promise.all([getPort().then(String), getPort().then(String)]);
  const servers = await Promise.all(ports.map(start));
  const load = await startLoad(
    firm,
    servers.map(({ url }) => url),
    8,
  );

  // The desk watches through the first server. Its trip is edited through the fixture's own, which no fault reaches.
  const booking = {
    customer: { name: 'Test Customer', phone: newPhone() },
    pickupText: 'Here',
    dropText: 'There',
  };
  const params = await firm.owner.call(createTrip, {
    body: { ...booking, scheduledAt: '2031-07-01T10:00:00Z', notes: 'All calm' },
  });
  const desk = await signedIn(firm.owner, { baseURL: servers[0].url });
  await desk.goto(`/trips/${params.id}`);
  await expect(desk.getByText('All calm', { exact: true })).toBeVisible();

  const survive = (fault: string, begin: () => unknown, end: () => unknown) =>
    test.step(fault, async () => {
      await begin();
      const { version } = await firm.owner.call(getTrip, { params });
      await firm.owner.call(updateTrip, { params, body: { version, notes: fault } });
      await end();
      await expect(desk.getByText(fault, { exact: true })).toBeVisible({ timeout: 60_000 });
      const { writes } = load.tally;
      await expect.poll(() => load.tally.writes).toBeGreaterThan(writes + 50);
    });

  await survive(
    'A server is killed',
    () => servers[0].stop('SIGKILL'),
    async () => (servers[0] = await start(ports[0])),
  );
  await survive('The database connections are cut', relay.stall, () => {
    relay.cut();
    relay.resume();
  });
  await survive('The database stalls', relay.stall, () =>
    pause(LONGER_THAN_A_REQUEST_WAITS_MS).then(relay.resume),
  );

  const data = { email: newEmail() };
  const askForCode = async ({ url }) =>
    (await desk.request.post(`${url}/api/v1/auth/code`, { data })).status();
  await survive('Mail is down', smtp.close, async () => {
    expect(await askForCode(servers[0])).toBe(503);
    smtp = await startMailbox({}, smtp.port);
    expect(
      [await askForCode(servers[0]), await askForCode(servers[1])],
      'one code a minute, across processes',
    ).toEqual([204, 429]);
  });

  await test.step('SIGTERM lets a request finish', async () => {
    const lock = cleanUp.adopt(await site.database.crossingPool.connect(), (it) => it.release(true));
    await lock.query('begin; lock table cars in share mode');
    const write = sessionWith(servers[1], firm.owner.token).call(cars.create, {
      body: { plate: 'LATE 1', model: 'Test', seats: 4 },
    });
    await expect
      .poll(() => rowsOf(site, "select from pg_locks where relation = 'cars'::regclass and not granted"))
      .toHaveLength(1);
    const exitCode = servers[1].stop('SIGTERM');
    await expect
      .poll(() =>
        fetch(`${servers[1].url}/api/v1/ping`).then(
          ({ ok }) => ok,
          () => false,
        ),
      )
      .toBe(false);
    await lock.query('commit');
    expect([(await write).plate, await exitCode]).toEqual(['LATE 1', 0]);
  });

  const { trips, fixes } = await load.stop();
  const stored = async (query: string) =>
    (await rowsOf(site, `${query} and company_id = $1`, firm.company.id)).map(({ id }) => id).sort();
  expect(load.tally.unanswered).toBeGreaterThan(0);
  expect(await stored('select id from trips where driver_id is not null')).toEqual(trips.sort());
  expect(await stored("select trip_id as id from events where type = 'trip_started'")).toEqual(trips);
  expect(await stored("select trip_id as id from events where type = 'trip_ended'")).toEqual(trips);
  expect(await stored('select client_id as id from location_points where trip_id is not null')).toEqual(
    fixes.sort(),
  );
  expect(await stored("select recipient_id as id from alerts where type = 'long_shift'")).toEqual([
    forgetful.id,
  ]);
});
