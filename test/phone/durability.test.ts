import { readdirSync } from 'node:fs';
import { HOUR, SECOND } from '@cab/core/time/calendar';
import { expect, test } from 'vitest';
import { drive, openDepot } from './depot.ts';
import { locationOf, SYSTEMS } from './doubles/hardware.ts';
import { phoneWith } from './phone.ts';

const { site, hire } = await openDepot();

test('killed at any step of an End, the phone has either never taken the tap or gets it to the server once', async () => {
  // Several drivers take turns, because one would pass the rate limit.
  const crew = await Promise.all([...SYSTEMS, ...SYSTEMS].map((system) => hire(system)));
  const kills = () => crew.reduce((sum, { phone }) => sum + phone.kills, 0);
  for (let steps = 0; kills() === steps; steps++) {
    const { phone, startTrip } = crew[steps % crew.length]!;
    const trip = await startTrip();
    phone.stepsUntilKill = steps;
    const saidDone = (await phone.tap({ type: 'end', tripId: trip.id })) === null;
    phone.stepsUntilKill = Infinity;
    const stillOffered = (await phone.view()).trips.length > 0;
    expect(saidDone && stillOffered).toBe(false);
    if (stillOffered) await phone.tap({ type: 'end', tripId: trip.id });
    await phone.open();
    expect((await trip.events()).filter((type) => type === 'trip_ended')).toHaveLength(1);
    expect(await phone.view()).toMatchObject({
      trips: [],
      waitingTaps: [],
      waitingFixes: 0,
      refusedTaps: [],
    });
  }
  expect(kills()).toBeGreaterThan(30);
});

test('two runtimes at once, each with overlapping runs of the task, lose and double nothing', async () => {
  const { phone, startTrip, points } = await hire('android');
  const trip = await startTrip();
  const headless = phoneWith({ ...phone });
  const runs = [];
  for (let fix = 0; fix < 20; fix++) {
    site.clock.advance(20 * SECOND);
    drive(phone, 20 * SECOND, 10);
    runs.push(phone.deliver([locationOf(phone)]), headless.deliver([locationOf(phone)]));
    await new Promise(setImmediate);
  }
  site.clock.advance(SECOND);
  await Promise.all([...runs, phone.tap({ type: 'end', tripId: trip.id })]);
  headless.kill();
  expect(await trip.read()).toMatchObject({ state: 'completed', distanceKm: expect.closeTo(4, 2) });
  expect(await points()).toHaveLength(22);
  expect(await phone.view()).toMatchObject({ status: 'available', trips: [], waitingFixes: 0 });
});

test('an iPhone keeps its database, where it has always been, out of its backups', async () => {
  const { phone } = await hire('ios');
  expect(readdirSync(phone.folder)).toContain('cab-fleet.db');
  expect([...phone.outOfBackups]).toEqual([phone.folder]);
});

test('a 10-hour offline backlog drains in a handful of requests', async () => {
  const { phone, startTrip, points } = await hire('android');
  const trip = await startTrip();
  phone.network = 'none';
  // The most that Android can queue: on a trip and moving throughout.
  for (let hour = 0; hour < 10; hour++) {
    const locations = Array.from({ length: HOUR / (10 * SECOND) }, () => {
      site.clock.advance(10 * SECOND);
      drive(phone, 10 * SECOND, 10);
      return locationOf(phone);
    });
    await phone.deliver(locations);
  }
  await phone.tap({ type: 'end', tripId: trip.id });
  phone.network = 'fine';
  phone.requests.length = 0;
  await phone.open();
  expect(phone.requests).toHaveLength(9);
  expect(await points()).toHaveLength(3602);
  expect(await trip.read()).toMatchObject({ state: 'completed', distanceKm: expect.closeTo(360, 0) });
});
