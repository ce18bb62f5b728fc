import { customers } from '@cab/core/customers/schema';
import { listTrips } from '@cab/core/trips/endpoints';
import { OPEN_STATES } from '@cab/core/trips/schema';
import { startMorning } from '@cab/test/support/dispatch';
import { startServer } from '@cab/test/support/server';
import { refusalOf, rowsOf } from '@cab/test/support/site';
import { afterAll, expect, test } from 'vitest';

const server = await startServer();
afterAll(server.close);

const idsOf = (trips: { id: string }[]) => trips.map((trip) => trip.id);

test("dates are the company's days, a 25-hour one too", async () => {
  const firm = await startMorning(server);
  const times = [
    '2031-10-25T22:59:00.000Z',
    '2031-10-25T23:00:00.000Z',
    '2031-10-26T23:59:00.000Z',
    '2031-10-27T00:00:00.000Z',
  ];
  for (const scheduledAt of times) await firm.book({ scheduledAt });
  const found = await firm.list({ from: '2031-10-26', to: '2031-10-26' });
  expect(found.map((trip) => trip.scheduledAt)).toEqual(times.slice(1, 3));
});

test.each([{}, { state: OPEN_STATES }, { q: 'high' }, { q: 'gate' }, { order: 'desc' as const, q: 'air' }])(
  'pages of %o give each trip once, in order of time',
  async (filters) => {
    const firm = await startMorning(server);
    const booked = [];
    for (let index = 0; index < 12; index++) {
      const pickupText = `High Street, gate${index} or gateway${index}`;
      booked.push(await firm.book({ pickupText, scheduledAt: `2031-07-2${index % 3}T10:00:00Z` }));
    }
    const seen = [];
    let cursor: string | undefined;
    do {
      const page = await firm.owner.call(listTrips, { query: { ...filters, limit: 5, cursor } });
      seen.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    booked.sort((a, b) => (a.scheduledAt + a.id < b.scheduledAt + b.id ? -1 : 1));
    expect(idsOf(seen)).toEqual(idsOf('order' in filters ? booked.toReversed() : booked));
    expect((await refusalOf(firm.list({ cursor: 'nonsense' }))).status).toBe(400);
  },
);

test('search finds a trip by name, number, address, flight or reference, as people type them', async () => {
  const firm = await startMorning(server);
  await firm.book({
    pickupText: '120 Gerberstraße',
    customer: { name: 'Test Miller', phone: '020 7946 0123' },
  });
  const trip = await firm.book({
    customer: { name: 'Test Müller', phone: '0161 496 0456' },
    pickupText: 'Gerberstraße 12, 04105 Leipzig',
    flightNumber: 'BA 987',
  });
  const { reference } = trip;
  const spoken = `${reference.slice(0, 3)} ${reference.slice(3)}`;
  const numbers = ['0161 496 0456', '+44 161 496', '0456'];
  for (const q of [
    'muller',
    'TEST MÜ',
    ...numbers,
    '12 gerberstrasse',
    '04105',
    'leipzig 04105',
    'ba987',
    reference.toLowerCase(),
    spoken,
  ]) {
    expect(idsOf(await firm.list({ q })), q).toEqual([trip.id]);
  }
  expect(await firm.list({ q: 'muller station' })).toEqual([]);
  expect(await firm.list({ q: 'muller', state: 'cancelled' })).toEqual([]);
});

test("search follows an edit of a trip's words and time", async () => {
  const firm = await startMorning(server);
  const trip = await firm.book();
  await firm.edit(trip, { dropText: 'Station' });
  await firm.edit(trip, { scheduledAt: '2031-08-01T10:00:00Z' });
  expect(await firm.list({ q: 'airport' })).toEqual([]);
  expect(idsOf(await firm.list({ q: 'station', from: '2031-08-01' }))).toEqual([trip.id]);
  expect(await firm.list({ q: 'station', to: '2031-07-31' })).toEqual([]);
});

test('a driver lists and searches only their own trips', async () => {
  const firm = await startMorning(server);
  const [driver, other] = [await firm.addDriver(), await firm.inviteDriver()];
  const own = await firm.book({ driverId: driver.id });
  await firm.book({ driverId: other.id });
  await firm.book();
  expect(idsOf(await firm.list({}, driver))).toEqual([own.id]);
  expect(idsOf(await firm.list({ q: 'airport' }, driver))).toEqual([own.id]);
  expect(await firm.list({ driverId: other.id }, driver)).toEqual([]);
  expect(await firm.list({ driverId: 'none' }, driver)).toEqual([]);
});

test("a report's row opens the trips that finished in its days, by driver or by who pays", async () => {
  const firm = await startMorning(server);
  const hotel = await firm.owner.call(customers.create, {
    body: { name: 'Test Hotel', phone: '0161 496 0000' },
  });
  const nextWeek = await firm.book({ scheduledAt: '2031-07-21T10:00:00Z', billToId: hotel.id });
  const today = await firm.book();
  await firm.cancel(nextWeek);
  const finishedToday = { by: 'finished', from: '2031-07-14', to: '2031-07-14' };
  expect(idsOf(await firm.list({ ...finishedToday, driverId: 'none' }))).toEqual([nextWeek.id]);
  expect(idsOf(await firm.list({ payerId: hotel.id }))).toEqual([nextWeek.id]);
  expect(idsOf(await firm.list({ payerId: today.customerId }))).toEqual([today.id]);
  expect(await firm.list({ customerId: today.customerId })).toHaveLength(2);
});

test('a flooded timeline gives its latest 500 lines', async () => {
  const firm = await startMorning(server);
  const trip = await firm.book();
  await rowsOf(
    server,
    `insert into events (company_id, trip_id, at, type, actor_name, by_office)
     select company_id, trip_id, at, type, actor_name, by_office from events, generate_series(1, 600) where trip_id = $1`,
    trip.id,
  );
  await firm.cancel(trip);
  const lines = await firm.timeline(trip);
  expect([lines.length, lines.at(-1).type]).toEqual([500, 'trip_cancelled']);
});
