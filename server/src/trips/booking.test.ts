import { customers } from '@cab/core/customers/schema';
import { cars } from '@cab/core/fleet/cars';
import { drivers, previewDriverRemoval } from '@cab/core/fleet/drivers';
import { getTrip, updateTrip } from '@cab/core/trips/endpoints';
import { startMorning, takeAlerts, takeTitles } from '@cab/test/support/dispatch';
import { startServer } from '@cab/test/support/server';
import { refusalOf } from '@cab/test/support/site';
import { openSocket } from '@cab/test/support/socket';
import { afterAll, expect, test } from 'vitest';

const server = await startServer();
afterAll(server.close);

test("a trip is unassigned without a driver, and with one is assigned, has the driver's car and alerts them", async () => {
  const firm = await startMorning(server);
  const driver = await firm.addDriver();
  const car = await firm.addCar({ defaultDriverId: driver.id });
  expect(await firm.book()).toMatchObject({
    state: 'unassigned',
    version: 1,
    customerPhone: '+442079460999',
  });

  const trip = await firm.book({ driverId: driver.id, scheduledAt: '2031-07-15T06:30:00+01:00' });
  expect(trip).toMatchObject({
    state: 'assigned',
    carPlate: car.plate,
    scheduledAt: '2031-07-15T05:30:00.000Z',
  });
  expect(await firm.read(trip)).toEqual(trip);
  expect(await takeAlerts(driver)).toMatchObject([
    {
      title: 'New trip',
      body: '15 Jul 2031 06:30 · 12 High Street → Airport',
      data: { tripId: trip.id, type: 'trip_assigned' },
    },
  ]);
  expect((await firm.owner.call(customers.list)).items).toHaveLength(1);
});

test('a double tap on Save makes one trip, whose id is the clientId', async () => {
  const firm = await startMorning(server);
  const [clientId, fields] = [crypto.randomUUID(), { scheduledAt: firm.inMinutes(5) }];
  await Promise.all([firm.book(fields, clientId), firm.book(fields, clientId)]);
  expect(await firm.list()).toMatchObject([{ id: clientId }]);
});

test.each([
  ['customer', { customer: undefined }],
  ['customer.phone', { customer: { name: 'Test Customer B', phone: '12' } }],
  ['pickupLng', { pickupLat: 52 }],
  ['notes', { notes: 'x'.repeat(501) }],
  ['fare', { fare: -1 }],
])('a booking with a bad %s is refused by that field, and leaves nothing behind', async (field, fields) => {
  const firm = await startMorning(server);
  expect(Object.keys((await refusalOf(firm.book(fields))).errors!)).toEqual([field]);
  expect((await firm.owner.call(customers.list)).items).toEqual([]);
});

test("another company's driver, car or customer is not found", async () => {
  const other = await startMorning(server);
  const { customerId } = await other.book();
  const foreign = {
    driverId: (await other.inviteDriver()).id,
    carId: (await other.addCar()).id,
    customerId,
    billToId: customerId,
  };
  const firm = await startMorning(server);
  const trip = await firm.book();
  for (const [field, id] of Object.entries(foreign)) {
    expect((await refusalOf(firm.book({ [field]: id }))).status).toBe(404);
    expect((await refusalOf(firm.edit(trip, { [field]: id }))).status).toBe(404);
  }
});

test('a reassigned trip is cancelled for the old driver, who can no longer read or hear of it', async () => {
  const firm = await startMorning(server);
  const [first, second] = [await firm.addDriver(), await firm.addDriver()];
  const trip = await firm.book({ driverId: first.id });
  await takeAlerts(first);
  const [office, socket] = [await openSocket(server, firm.owner), await openSocket(server, first)];

  await firm.edit(trip, { driverId: second.id, notes: 'Side door' });
  expect(await takeAlerts(first)).toMatchObject([
    { title: 'Trip cancelled', data: { type: 'trip_cancelled' } },
  ]);
  expect(await takeTitles(second)).toEqual(['New trip']);
  expect((await refusalOf(first.call(getTrip, { params: trip }))).status).toBe(404);
  expect((await firm.timeline(trip, second)).map((event) => event.driverId)).not.toContain(first.id);

  expect((await office.next('trip')).trip.driverName).toBe(second.name);
  await office.next('event', ({ event }) => event.type === 'trip_assigned');
  await socket.next('changed', ({ topics }) => topics.includes('alerts'));
  expect(socket.messages).toContainEqual({ type: 'changed', topics: ['trips'] });
  expect(socket.messages.filter(({ type }) => type === 'trip' || type === 'event')).toEqual([]);
});

test("the old driver's alert tells of the trip as they knew it", async () => {
  const firm = await startMorning(server);
  const driver = await firm.addDriver();
  const trip = await firm.book({ driverId: driver.id });
  const after = await firm.edit(trip, { driverId: null, pickupText: '3 Mill Road' });
  expect(after).toMatchObject({ state: 'unassigned', driverName: null, assignedAt: null });
  expect((await takeAlerts(driver))[1]).toMatchObject({
    title: 'Trip cancelled',
    body: '11:00 · 12 High Street → Airport',
  });
});

test("a driver's own car leaves with them, and a car chosen for the trip stays", async () => {
  const firm = await startMorning(server);
  const [first, second] = [await firm.inviteDriver(), await firm.inviteDriver()];
  await firm.addCar({ defaultDriverId: first.id });
  const [own, minibus] = [await firm.addCar({ defaultDriverId: second.id }), await firm.addCar()];
  const usual = await firm.book({ driverId: first.id });
  const special = await firm.book({ driverId: first.id, carId: minibus.id });
  expect((await firm.edit(usual, { driverId: second.id })).carId).toBe(own.id);
  expect((await firm.edit(special, { driverId: second.id })).carId).toBe(minibus.id);
});

test('an edit alerts the driver, and the timeline says who changed what', async () => {
  const firm = await startMorning(server);
  const [driver, dispatcher] = [await firm.addDriver(), await firm.addStaff()];
  const trip = await firm.book({ driverId: driver.id, dropLat: 52, dropLng: -1 });
  const after = await dispatcher.call(updateTrip, {
    params: trip,
    body: { version: 1, dropText: 'Station' },
  });
  expect(after).toMatchObject({ version: 2, dropLat: null, dropLng: null });
  expect((await takeAlerts(driver))[1]).toMatchObject({
    title: 'Trip updated',
    body: expect.stringContaining('Drop: Airport → Station'),
  });
  expect((await firm.timeline(trip)).at(-1)).toMatchObject({
    actorName: dispatcher.name,
    changes: [{ field: 'dropText', from: 'Airport', to: 'Station' }],
  });
});

test('saving a trip unchanged alerts nobody and makes no edit stale', async () => {
  const firm = await startMorning(server);
  const driver = await firm.addDriver();
  const trip = await firm.book({ driverId: driver.id, fare: 0.1 + 0.2 });
  expect(await firm.edit(trip, { driverId: driver.id, scheduledAt: trip.scheduledAt, fare: 0.3 })).toEqual(
    trip,
  );
  expect(await takeTitles(driver)).toEqual(['New trip']);
});

test('of two edits of one version, one wins and the other is stale', async () => {
  const firm = await startMorning(server);
  const trip = await firm.book();
  const edits = ['One', 'Two'].map((notes) =>
    firm.edit(trip, { version: 1, notes }).catch((error) => error.problem),
  );
  const outcomes = await Promise.all(edits);
  expect(outcomes).toContainEqual(await firm.read(trip));
  expect(outcomes).toContainEqual(expect.objectContaining({ status: 409, code: 'stale_version' }));
});

test("a Start makes no edit stale, but fixes the trip's driver and car", async () => {
  const firm = await startMorning(server);
  const driver = await firm.addDriver();
  const trip = await firm.book({ driverId: driver.id });
  await firm.tap(driver, 'start', trip);
  for (const crew of [
    { driverId: (await firm.inviteDriver()).id },
    { driverId: null },
    { carId: (await firm.addCar()).id },
  ]) {
    expect(await refusalOf(firm.edit(trip, crew))).toMatchObject({ status: 409, code: 'trip_started' });
  }
  const edited = await firm.edit(trip, { version: 1, driverId: driver.id, dropText: 'Station' });
  expect(edited).toMatchObject({ state: 'started', dropText: 'Station' });
});

test('cancelling keeps the reason, tells the driver, and charges only a fee', async () => {
  const firm = await startMorning(server);
  const driver = await firm.addDriver();
  const [quoted, noShow] = [
    await firm.book({ fare: 40 }),
    await firm.book({ fare: 40, driverId: driver.id }),
  ];
  expect(await firm.cancel(quoted)).toMatchObject({ state: 'cancelled', fare: null });
  const charged = await firm.cancel(noShow, { reason: 'No-show', fee: 10, payment: 'account' });
  expect(charged).toMatchObject({ cancelReason: 'No-show', fare: 10, payment: 'account' });
  expect(await takeTitles(driver)).toEqual(['New trip', 'Trip cancelled']);
});

test('a final trip takes no change but to its fare, which goes on the timeline', async () => {
  const firm = await startMorning(server);
  const driver = await firm.addDriver();
  const hotel = await firm.owner.call(customers.create, {
    body: { name: 'Test Hotel', phone: '0161 496 0000' },
  });
  const trip = await firm.book({ driverId: driver.id });
  await firm.tap(driver, 'start', trip);
  await firm.tap(driver, 'end', trip, { fare: 21, payment: 'cash' });
  expect((await refusalOf(firm.cancel(trip))).code).toBe('trip_final');
  expect((await refusalOf(firm.edit(trip, { notes: 'Late' }))).code).toBe('trip_final');
  expect((await refusalOf(firm.edit(trip, { driverId: null }))).code).toBe('trip_final');

  const corrected = await firm.edit(trip, { fare: 12, billToId: hotel.id });
  expect(corrected).toMatchObject({
    state: 'completed',
    fare: 12,
    payment: 'cash',
    billToName: 'Test Hotel',
  });
  expect((await firm.timeline(trip)).at(-1)!.changes).toContainEqual({ field: 'fare', from: 21, to: 12 });
});

test('a trip goes on, with its plate and customer, after they are deleted', async () => {
  const firm = await startMorning(server);
  const car = await firm.addCar();
  const trip = await firm.book({ carId: car.id });
  expect(await firm.owner.call(cars.remove, { params: car })).toEqual({ archived: true });
  expect(await firm.owner.call(customers.remove, { params: { id: trip.customerId } })).toEqual({
    archived: true,
  });
  const edited = await firm.edit(trip, { notes: 'Still on', carId: car.id, customerId: trip.customerId });
  expect(edited).toMatchObject({ carPlate: car.plate, customerName: 'Test Customer A' });
  expect((await refusalOf(firm.book({ carId: car.id }))).code).toBe('archived');
});

test('deleting a driver hands back their assigned trips, and waits for a started one', async () => {
  const firm = await startMorning(server);
  const driver = await firm.addDriver();
  const params = { id: driver.id };
  const [running, later] = [
    await firm.book({ driverId: driver.id }),
    await firm.book({ driverId: driver.id }),
  ];
  await firm.tap(driver, 'start', running);
  expect(await firm.owner.call(previewDriverRemoval, { params })).toEqual({
    archived: true,
    assignedTrips: 1,
    startedTripId: running.id,
  });
  expect((await refusalOf(firm.owner.call(drivers.remove, { params }))).code).toBe('trip_started');

  await firm.tap(driver, 'end', running);
  expect(await firm.owner.call(drivers.remove, { params })).toEqual({ archived: true });
  expect(await firm.read(later)).toMatchObject({ state: 'unassigned', driverId: null });
  expect((await firm.read(running)).driverName).toBe(driver.name);
  expect((await refusalOf(firm.edit(later, { driverId: driver.id }))).code).toBe('archived');
});

test('a driver on any timeline is archived, and one on none is deleted', async () => {
  const firm = await startMorning(server);
  const [former, unused] = [await firm.inviteDriver(), await firm.inviteDriver()];
  await firm.edit(await firm.book({ driverId: former.id }), { driverId: null });
  for (const [params, archived] of [
    [former, true],
    [unused, false],
  ] as const) {
    expect((await firm.owner.call(previewDriverRemoval, { params })).archived).toBe(archived);
    expect(await firm.owner.call(drivers.remove, { params })).toEqual({ archived });
  }
});
