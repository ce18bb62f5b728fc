import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { get } from 'node:http';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { getMe, requestCode, signIn } from '@cab/core/auth/schema';
import { DAY } from '@cab/core/time/calendar';
import { getFleet, listTripPoints } from '@cab/core/tracking/endpoints';
import { listTrips } from '@cab/core/trips/endpoints';
import { connect } from '@cab/server/db/connection';
import { databaseName, siblingUrl } from '@cab/server/db/create-database';
import { sessionWith } from '@cab/test/support/site';
import { expect, onTestFinished, test } from 'vitest';
import { databaseUrlWith, dropDatabase } from '../database/throwaway.ts';

const PATIENT = { timeout: 120_000, interval: 250 };

function runDev(databaseUrl: string, ...options: string[]) {
  const child = spawn(process.execPath, [join(import.meta.dirname, 'main.ts'), ...options], {
    env: { ...process.env, NODE_ENV: undefined, DATABASE_URL: databaseUrl, PORT: '0' },
  });
  const run = { child, output: '', ended: once(child, 'close') };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (run.output += text));
  return run;
}

async function enter(page: string, role: string) {
  let reply = await fetch(`${page}enter/${role}`, { redirect: 'manual' });
  if (!reply.headers.has('set-cookie'))
    reply = await fetch(reply.headers.get('location')!, { redirect: 'manual' });
  const { origin } = new URL(reply.url);
  return { origin, ...sessionWith({ url: origin }, /=([^;]+)/.exec(reply.headers.get('set-cookie')!)![1]) };
}

async function statusAs(host: string, url: string) {
  const [reply] = await once(get(url, { headers: { host }, agent: false }), 'response');
  return reply.resume().statusCode;
}

test(
  'npm run dev shows a company at work, from a database of its own, until Ctrl-C',
  { timeout: 240_000 },
  async () => {
    const production = databaseUrlWith(`test_${crypto.randomUUID().slice(0, 8)}`);
    const dev = runDev(production);
    onTestFinished(async () => {
      dev.child.kill();
      await dev.ended;
      await dropDatabase(siblingUrl(production, `${databaseName(production)}_demo`));
    });
    await expect.poll(() => dev.output.includes('Ctrl-C') || dev.child.exitCode !== null, PATIENT).toBe(true);
    expect(dev.output).toContain('The demo is at');
    const [page, ...otherUrls] = dev.output.match(/http:\S+/g)!;
    expect(otherUrls).toEqual([]);
    expect(await (await fetch(page)).text()).toContain('Enter as the owner');

    const [owner, driver] = [await enter(page, 'owner'), await enter(page, 'driver')];
    expect(driver.origin).not.toBe(owner.origin);
    expect(await (await fetch(owner.origin)).text()).toContain('.bundle?platform=web');
    expect((await driver.call(getMe)).driver).toMatchObject({ name: 'Demo Driver 13', status: 'available' });
    expect((await driver.call(listTrips, { query: { state: 'assigned' } })).items).toHaveLength(2);

    for (const path of ['/demo/enter/owner', '/demo/inbox', '/api/v1/map/coverage', '/'])
      expect(await statusAs('localhost.example.com:3000', driver.origin + path)).toBe(403);
    for (const host of ['new.localhost:3000', 'Test-Mac.local:3001', '192.168.1.20:3001'])
      expect(await statusAs(host, `${driver.origin}/demo/inbox`)).toBe(200);

    const [oldest] = (await owner.call(listTrips, { query: { state: 'completed' } })).items;
    expect(Date.now() - Date.parse(oldest.scheduledAt)).toBeGreaterThan(30 * DAY);
    expect(Math.min(oldest.fare!, oldest.distanceKm)).toBeGreaterThan(0);
    expect((await owner.call(listTripPoints, { params: { id: oldest.id } })).items.length).toBeGreaterThan(5);

    const fleet = async () => (await owner.call(getFleet)).items;
    expect((await fleet()).filter(({ lastFixAt }) => lastFixAt)).toHaveLength(12);
    await expect
      .poll(
        async () => (await fleet()).some((car) => car.startedTripId && car.lastSpeedKmh && car.lastPlace),
        PATIENT,
      )
      .toBe(true);

    const newcomer = sessionWith({ url: owner.origin }, null);
    await newcomer.call(requestCode, { body: { email: 'new@example.com' } });
    const [mail] = await (await fetch(`${page}inbox`)).json();
    expect(
      await newcomer.call(signIn, { body: { email: mail.to, code: /\d{8}/.exec(mail.text)![0] } }),
    ).toHaveProperty('token');

    await expect(connect(production)).rejects.toThrow('does not exist');
    dev.child.kill('SIGINT');
    // Metro shares the pipe of errors, which therefore closes only when it has ended too.
    expect(await dev.ended).toEqual([0, null]);
  },
);

test('a missing extract gets one short message, before any database is touched', async () => {
  const dev = runDev(databaseUrlWith('unused'), '--region', 'nowhere.osm.pbf');
  expect(await dev.ended).toEqual([1, null]);
  expect(dev.output).toMatch(/^There is no file .*nowhere\.osm\.pbf\.\nUsage: .*\n$/);
});

test('a database that does not answer gets one short message', async () => {
  const hangsUp = createServer((socket) => socket.destroy());
  onTestFinished(() => void hangsUp.close());
  await once(hangsUp.listen(0, '127.0.0.1'), 'listening');
  const dev = runDev(`postgres://cab:cab@127.0.0.1:${hangsUp.address().port}/cab`);
  expect(await dev.ended).toEqual([1, null]);
  expect(dev.output).toMatch(/^PostgreSQL at .*\n.*DATABASE_URL.*\n$/);
});
