import { signOut } from '@cab/core/auth/schema';
import { endForDriver, rebookTrip, recordAsDone, undoStart } from '@cab/core/trips/repairs';
import { startMorning, takeTitles } from '@cab/test/support/dispatch';
import { roadFrom, upload } from '@cab/test/support/road';
import { startServer } from '@cab/test/support/server';
import { refusalOf } from '@cab/test/support/site';
import { afterAll, expect, test } from 'vitest';

const server = await startServer();
afterAll(server.close);

/** A trip that started half an hour ago and has gone 600 m. */
async function underWay() {
  const firm = await startMorning(server);
  const driver = await firm.addDriver();
  await firm.addCar({ defaultDriverId: driver.id });
  const trip = await firm.book({ driverId: driver.id, fare: 30, scheduledAt: firm.inMinutes(0) });
  const road = roadFrom(server.clock.now());
  firm.wait(30);
  const fixes = [0, 1, 2].map((step) => road.fix(300 * step, 30 * step, { tripId: trip.id }));
  await upload(driver, [road.tap('start', trip.id, 0), ...fixes]);
  return { firm, driver, trip, params: { id: trip.id } };
}

test('cancelling a started trip frees its driver and keeps the distance so far', async () => {
  const { firm, driver, trip } = await underWay();
  expect(await firm.cancel(trip)).toMatchObject({ state: 'cancelled', distanceKm: expect.closeTo(0.6) });
  expect(await firm.statusOf(driver)).toBe('available');
});

test('a driver who signed out during a trip stays Not Available when the office stops it', async () => {
  const { firm, driver, trip } = await underWay();
  await driver.call(signOut);
  expect((await firm.read(trip)).state).toBe('started');
  await firm.cancel(trip);
  expect(await firm.statusOf(driver)).toBe('not_available');
});

test('the office ends a trip for a driver whose phone died, between its Start and now', async () => {
  const { firm, driver, trip, params } = await underWay();
  const end = (endedAt: string) => firm.owner.call(endForDriver, { params, body: { endedAt, fare: 25 } });
  for (const minutes of [-40, 10])
    expect((await refusalOf(end(firm.inMinutes(minutes)))).errors).toHaveProperty('endedAt');

  const endedAt = firm.inMinutes(-10);
  expect(await end(endedAt)).toMatchObject({
    state: 'completed',
    endedAt,
    fare: 25,
    distanceKm: expect.closeTo(0.6),
  });
  expect(await firm.statusOf(driver)).toBe('available');
  expect((await firm.timeline(trip)).at(-1)).toMatchObject({ type: 'trip_ended', byOffice: true });
  expect(await takeTitles(driver)).toContain('Trip ended by the office');
  expect((await refusalOf(end(endedAt))).code).toBe('trip_final');
});

test('an undone Start leaves the trip assigned, and its points out of the real trip', async () => {
  const { firm, driver, trip, params } = await underWay();
  expect(await firm.owner.call(undoStart, { params })).toMatchObject({ state: 'assigned', startedAt: null });
  expect(await firm.statusOf(driver)).toBe('available');
  expect((await refusalOf(firm.owner.call(undoStart, { params }))).code).toBe('not_started');
  await firm.tap(driver, 'start', trip);
  await firm.tap(driver, 'end', trip);
  expect(await firm.read(trip)).toMatchObject({ state: 'completed', distanceKm: 0 });
});

test('after a breakdown one step cancels the trip and books it again, due now, without the car', async () => {
  const { firm, driver, trip, params } = await underWay();
  const relief = await firm.addDriver();
  const body = { reason: 'Breakdown', pickupText: 'Lay-by on the ring road', driverId: relief.id };
  const copy = await firm.owner.call(rebookTrip, { params, body });
  expect(copy).toMatchObject({
    state: 'assigned',
    customerId: trip.customerId,
    dropText: 'Airport',
    fare: 30,
    carId: null,
  });
  expect(copy).toMatchObject({ pickupText: body.pickupText, scheduledAt: copy.createdAt });
  expect(await firm.read(trip)).toMatchObject({
    fare: null,
    cancelReason: `Breakdown · Rebooked as ${copy.reference}`,
  });
  expect(await firm.statusOf(driver)).toBe('available');
  expect(await takeTitles(relief)).toEqual(['New trip']);
  expect((await refusalOf(firm.owner.call(rebookTrip, { params, body }))).code).toBe('trip_final');
});

test('a trip that was never started is recorded as done, with its driver and times', async () => {
  const firm = await startMorning(server);
  const driver = await firm.addDriver();
  const params = await firm.book({ scheduledAt: firm.inMinutes(0) });
  firm.wait(90);
  const times = { startedAt: firm.inMinutes(-80), endedAt: firm.inMinutes(-60) };
  expect((await refusalOf(firm.owner.call(recordAsDone, { params, body: times }))).errors).toHaveProperty(
    'driverId',
  );

  const done = await firm.owner.call(recordAsDone, {
    params,
    body: { ...times, driverId: driver.id, fare: 9 },
  });
  expect(done).toMatchObject({ state: 'completed', ...times, driverName: driver.name, fare: 9 });
  expect(await takeTitles(driver)).toEqual(['Trip ended by the office']);
});
