import { listAttention } from '@cab/core/attention/schema';
import { clockOff } from '@cab/core/fleet/drivers';
import { listTripPoints } from '@cab/core/tracking/endpoints';
import { progressOf } from '@cab/core/trips/progress';
import { endForDriver, settleConflict } from '@cab/core/trips/repairs';
import { startMorning, takeTitles } from '@cab/test/support/dispatch';
import { roadFrom, upload, verdictsOn } from '@cab/test/support/road';
import { startServer } from '@cab/test/support/server';
import { afterAll, expect, test } from 'vitest';

const server = await startServer();
afterAll(server.close);

async function assigned() {
  const firm = await startMorning(server);
  const driver = await firm.addDriver();
  return { firm, driver, trip: await firm.book({ driverId: driver.id }) };
}

test('Start and End set the status, alert the office, and happen once however often they are sent', async () => {
  const { firm, driver, trip } = await assigned();
  for (const [type, status] of [
    ['start', 'on_trip'],
    ['end', 'available'],
  ] as const) {
    const same = { clientId: crypto.randomUUID() };
    expect(await firm.tap(driver, type, trip, same)).toBe('applied');
    expect(await firm.tap(driver, type, trip, same)).toBe('duplicate');
    expect(await firm.statusOf(driver)).toBe(status);
  }
  expect(await firm.tap(driver, 'end', trip)).toBe('trip_final');
  expect(await firm.read(trip)).toMatchObject({ state: 'completed', version: 1 });
  expect(await takeTitles(firm.owner)).toEqual(['Trip started', 'Trip ended']);
});

test('a driver may Start while Not Available, and pick On Trip for a street hail', async () => {
  const { firm, driver, trip } = await assigned();
  expect(await firm.pick(driver, 'on_trip')).toBe('applied');
  expect(await firm.pick(driver, 'not_available')).toBe('applied');
  expect(await firm.tap(driver, 'start', trip)).toBe('applied');
  expect(await firm.statusOf(driver)).toBe('on_trip');
});

test('a started trip refuses other statuses, and a repeat is refused for the same reason after its End', async () => {
  const { firm, driver, trip } = await assigned();
  const same = { clientId: crypto.randomUUID() };
  await firm.tap(driver, 'start', trip);
  expect(await firm.pick(driver, 'available')).toBe('trip_started');
  expect(await firm.pick(driver, 'not_available', same)).toBe('trip_started');
  await firm.tap(driver, 'end', trip);
  expect(await firm.pick(driver, 'not_available', same)).toBe('trip_started');
  expect(await firm.statusOf(driver)).toBe('available');
});

test('of two Starts at once, one wins', async () => {
  const { firm, driver, trip } = await assigned();
  const trips = [trip, await firm.book({ driverId: driver.id })];
  const verdicts = await Promise.all(trips.map((each) => firm.tap(driver, 'start', each)));
  expect(verdicts.toSorted()).toEqual(['applied', 'trip_started']);
});

test("a trip that was never the driver's is not found, and its timeline stays clean", async () => {
  const { firm, driver, trip } = await assigned();
  expect(await firm.tap(await firm.addDriver(), 'start', trip)).toBe('not_found');
  expect(await firm.tap(driver, 'start', { id: crypto.randomUUID() })).toBe('not_found');
  expect(await firm.tap(driver, 'end', trip)).toBe('not_started');
  expect(await firm.timeline(trip)).toHaveLength(2);
});

test('a future Start comes back to now, and no End is before its Start', async () => {
  const { firm, driver, trip } = await assigned();
  await firm.tap(driver, 'start', trip, { at: firm.inMinutes(600) });
  await firm.tap(driver, 'end', trip, { at: firm.inMinutes(-600) });
  const { startedAt, endedAt } = await firm.read(trip);
  expect(Date.parse(startedAt!)).toBeLessThanOrEqual(server.clock.now());
  expect(endedAt).toBe(startedAt);
  expect(await firm.statusOf(driver)).toBe('available');
});

test('an old status leaves a newer one standing', async () => {
  const { firm, driver } = await assigned();
  firm.wait(10);
  await firm.pick(driver, 'not_available');
  expect(await firm.pick(driver, 'available', { at: firm.inMinutes(-5) })).toBe('applied');
  expect(await firm.statusOf(driver)).toBe('not_available');
});

test("a driver who went off duty offline is not put back on it by the office's later cancel", async () => {
  const { firm, driver, trip } = await assigned();
  const road = roadFrom(server.clock.now());
  await firm.tap(driver, 'start', trip);
  firm.wait(30);
  await firm.cancel(trip);
  expect(await firm.statusOf(driver)).toBe('available');
  const offline = [road.tap('end', trip.id, 600), road.status('not_available', 660), road.fix(0, 1810)];
  expect(await verdictsOn(driver, offline)).toEqual(['trip_cancelled', 'applied', 'off_duty']);
  expect(await firm.statusOf(driver)).toBe('not_available');
});

test('a whole shift that is dated before the driver joined ends as its last tap says', async () => {
  const { driver, trip } = await assigned();
  const road = roadFrom(server.clock.now());
  const shift = [
    road.tap('start', trip.id, -90),
    road.tap('end', trip.id, -60),
    road.status('not_available', -30),
  ];
  expect((await upload(driver, shift)).driver.status).toBe('not_available');
});

test.each([
  { endedMinutesAgo: 25, status: 'not_available' },
  { endedMinutesAgo: 5, status: 'available' },
])('an offline trip that crosses a clock-off leaves the driver $status, whichever came last', async (row) => {
  const { firm, driver, trip } = await assigned();
  firm.wait(30);
  await firm.owner.call(clockOff, { params: { id: driver.id } });
  firm.wait(20);
  await firm.tap(driver, 'start', trip, { at: firm.inMinutes(-40) });
  expect(await firm.statusOf(driver)).toBe('on_trip');
  const at = firm.inMinutes(-row.endedMinutesAgo);
  await firm.tap(driver, 'end', trip, { at });
  expect([await firm.statusOf(driver), (await firm.read(trip)).endedAt]).toEqual([row.status, at]);
});

test.each(['trip_cancelled', 'trip_moved'])(
  'offline taps after %s go on the timeline, and both sides are told once',
  async (code) => {
    const { firm, driver, trip } = await assigned();
    const road = roadFrom(server.clock.now());
    firm.wait(10);
    const changed = await (code === 'trip_moved'
      ? firm.edit(trip, { driverId: (await firm.addDriver()).id })
      : firm.cancel(trip));
    const fixes = [0, 1].map((step) => road.fix(300 * step, 30 * step, { tripId: trip.id }));
    const end = { ...road.tap('end', trip.id, 60), fare: 18 };
    expect(await verdictsOn(driver, [road.tap('start', trip.id, 0), ...fixes, end])).toEqual([
      code,
      'applied',
      'applied',
      code,
    ]);

    expect(await firm.read(trip)).toEqual(changed);
    expect((await firm.owner.call(listTripPoints, { params: trip })).items).toMatchObject([
      { counted: false },
      { counted: false },
    ]);
    expect((await firm.timeline(trip)).filter(({ type }) => type === 'offline_conflict')).toMatchObject([
      { note: 'start', at: road.at(0), driverId: driver.id },
      { note: 'end', at: road.at(60), changes: [{ field: 'fare', to: 18 }] },
    ]);
    expect(await takeTitles(firm.owner)).toEqual(['Offline conflict']);
    expect(await takeTitles(driver)).toEqual([
      'New trip',
      'Trip cancelled',
      'Trip changed while you were offline',
    ]);

    expect((await firm.owner.call(listAttention)).items).toMatchObject([
      { kind: 'offline_conflict', driver: { id: driver.id } },
    ]);
    await firm.owner.call(settleConflict, { params: trip, body: { reason: 'Paid in cash' } });
    expect((await firm.owner.call(listAttention)).items).toEqual([]);
    expect((await firm.timeline(trip)).at(-1)).toMatchObject({
      type: 'conflict_settled',
      note: 'Paid in cash',
    });
  },
);

test.each([
  { fare: undefined, rows: 0 },
  { fare: 18, rows: 1 },
])("an End after the office's own needs attention only for another fare ($fare)", async ({ fare, rows }) => {
  const { firm, driver, trip } = await assigned();
  await firm.tap(driver, 'start', trip);
  await firm.owner.call(endForDriver, { params: trip, body: { fare: 20 } });
  expect(await firm.tap(driver, 'end', trip, { fare })).toBe('trip_final');
  expect((await firm.owner.call(listAttention)).total).toBe(rows);
  expect((await firm.timeline(trip)).at(-1)!.type).toBe('offline_conflict');
});

test('an assignment goes from sent to delivered to accepted, and starts over when its time changes', async () => {
  const { firm, driver, trip } = await assigned();
  const progress = async () => progressOf(await firm.read(trip));
  const { alerts } = await upload(driver, []);
  expect(await progress()).toBe('sent');
  await upload(driver, [], { deliveredAlertIds: [alerts[0]!.id] });
  expect(await progress()).toBe('delivered');
  await firm.tap(driver, 'accept', trip);
  await firm.edit(trip, { notes: 'Ring twice' });
  expect(await progress()).toBe('accepted');
  await firm.edit(trip, { scheduledAt: firm.inMinutes(15) });
  expect(await progress()).toBe('sent');
});

test("Accept, Can't do it, Arrived and No-show alert the office, which decides", async () => {
  const { firm, driver, trip } = await assigned();
  await firm.tap(driver, 'decline', trip, { reason: 'Flat tyre' });
  for (const type of ['accept', 'accept', 'arrived', 'no_show']) await firm.tap(driver, type, trip);
  expect(await takeTitles(firm.owner)).toEqual([
    'Trip declined',
    'Trip accepted',
    'Driver arrived',
    'No-show',
  ]);
  expect((await firm.timeline(trip))[2]).toMatchObject({
    type: 'trip_declined',
    note: 'Flat tyre',
    byOffice: false,
  });
  expect(await firm.read(trip)).toMatchObject({ state: 'assigned', declinedAt: null, version: 1 });
});
