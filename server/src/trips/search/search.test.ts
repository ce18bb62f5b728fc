import { hash } from 'node:crypto';
import { dayOf } from '@cab/core/time/calendar';
import { listTrips } from '@cab/core/trips/endpoints';
import { startMorning } from '@cab/test/support/dispatch';
import { startServer } from '@cab/test/support/server';
import { rowsOf } from '@cab/test/support/site';
import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { startHousekeeping } from '../../housekeeping/housekeeping.ts';
import { wordsOfTrip } from '../trip-words.ts';
import { indexLongQueues, indexQueuedTrips, LONGEST_QUEUE } from './blocks.ts';
import { sliceSignatures } from './signature.ts';

const server = await startServer();
afterAll(server.close);

const words = ['airport', 'air', 'road', 'roadside', 'street', '12', '120', 'вокзал', '𠮷田'];
const address = fc.subarray(words, { minLength: 1, maxLength: 3 }).map((some) => some.join(' '));
const day = fc.constantFrom('2031-07-15', '2031-07-16', '2031-08-01', '2031-08-20', '2031-09-10');
const booking = fc.record({
  pickupText: address,
  dropText: address,
  scheduledAt: fc.tuple(day, fc.constantFrom('T09:00:00Z', 'T23:30:00Z')).map((parts) => parts.join('')),
});
const search = fc.record(
  {
    terms: fc.subarray([...words, 'a', 'ro', 'roads', 'вок', '𠮷', 'zz'], { maxLength: 2 }),
    order: fc.constantFrom('asc', 'desc'),
    limit: fc.constantFrom(23, 200),
    state: fc.subarray(['unassigned', 'assigned', 'cancelled'], { minLength: 1 }),
    from: day,
    to: day,
  },
  { requiredKeys: ['terms', 'order', 'limit'] },
);

async function everyPage(firm, query) {
  const trips = [];
  let cursor;
  do {
    const page = await firm.owner.call(listTrips, { query: { ...query, cursor } });
    trips.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return trips;
}

async function expectSearchesToBeExact(firm, seed: number) {
  const all = await everyPage(firm, { limit: 500 });
  for (const { terms, ...query } of await fc.sample(search, { seed, numRuns: 20 })) {
    const expected = all.filter((trip) => {
      const [own, date] = [wordsOfTrip(trip).split(' '), dayOf(trip.scheduledAt, 'Europe/London')];
      const { state = [trip.state], from = date, to = date } = query;
      const has = (term) => own.some((word) => (Number(term) ? word === term : word.startsWith(term)));
      return terms.every(has) && state.includes(trip.state) && from <= date && date <= to;
    });
    if (query.order === 'desc') expected.reverse();
    const found = await everyPage(firm, { ...query, q: ['test', ...terms].join(' ') });
    expect(
      found.map(({ id }) => id),
      JSON.stringify([terms, query]),
    ).toEqual(expected.map(({ id }) => id));
  }
}

const queueOf = (firm) => rowsOf(server, 'select from search_queue where company_id = $1', firm.company.id);

test('a search gives every match once and in order, whether its trips are queued, indexed or changed since', async () => {
  const firm = await startMorning(server);
  const { id: driverId } = await firm.inviteDriver();
  const repeat = { weekdays: [1, 2, 3, 4, 5, 6, 7], until: '2031-09-12' };
  for (const fields of await fc.sample(booking, { seed: 1, numRuns: 12 }))
    await firm.book({ ...fields, repeat });
  await indexQueuedTrips(server.database, firm.company.id, { tripsPerBlock: 200 });
  await expectSearchesToBeExact(firm, 2);

  const trips = await firm.list({ limit: 500 });
  for (const [index, fields] of (await fc.sample(booking, { seed: 3, numRuns: 8 })).entries()) {
    await firm.edit(trips[40 * index], index % 2 ? fields : { scheduledAt: fields.scheduledAt });
    await firm.edit(trips[40 * index + 1], { driverId });
    await firm.cancel(trips[40 * index + 2]);
  }
  await firm.book({ pickupText: words.join(' '), scheduledAt: '2031-07-14T12:00:00Z' });
  await expectSearchesToBeExact(firm, 4);

  await indexQueuedTrips(server.database, firm.company.id, { tripsPerBlock: 140 });
  expect(await queueOf(firm)).toEqual([]);
  await expectSearchesToBeExact(firm, 4);
});

test('indexing that is stopped after any block keeps what it has done, and every trip is found meanwhile', async () => {
  const firm = await startMorning(server);
  const repeat = { weekdays: [1, 2, 3, 4, 5, 6, 7], until: '2031-08-30' };
  await firm.book({ scheduledAt: '2031-08-01T10:00:00Z', repeat });
  await indexQueuedTrips(server.database, firm.company.id);
  await firm.book({ scheduledAt: '2031-07-20T10:00:00Z' });
  const all = await firm.list({});

  const stop = new AbortController();
  const queued = [];
  const watched = {
    async inCompany(...job) {
      const place = await server.database.inCompany(...job);
      stop.abort();
      queued.push((await queueOf(firm)).length);
      expect(await everyPage(firm, { q: 'airport', limit: 7 })).toEqual(all);
      return place;
    },
  };
  await indexQueuedTrips(watched, firm.company.id, { tripsPerBlock: 10, stop: stop.signal });
  expect(queued.splice(0)).toEqual([21]);
  await indexQueuedTrips(watched, firm.company.id, { tripsPerBlock: 10 });
  expect(queued).toEqual([21, 11, 6, 0]);
});

test('two processes that index one company at once leave each trip in one block', async () => {
  const firm = await startMorning(server);
  await firm.book({ repeat: { weekdays: [1, 2, 3, 4, 5, 6, 7], until: '2031-08-30' } });
  await Promise.all(
    [1, 2].map(() => indexQueuedTrips(server.database, firm.company.id, { tripsPerBlock: 15 })),
  );
  const all = await firm.list({});
  expect(await queueOf(firm)).toEqual([]);
  expect(
    await rowsOf(server, 'select from search_slots where company_id = $1', firm.company.id),
  ).toHaveLength(all.length);
  expect(await everyPage(firm, { q: 'airport', limit: 7 })).toEqual(all);
});

test('a change that commits while its block is being written is still found', async () => {
  const firm = await startMorning(server);
  const { id } = await firm.book();
  await server.database.inCompany(firm.company.id, async (tx) => {
    await tx.updateTable('trips').set({ words: ' harbour' }).where('id', '=', id).execute();
    await indexQueuedTrips(server.database, firm.company.id);
  });
  expect(await firm.list({ q: 'harbour' })).toMatchObject([{ id }]);
});

test('a search by the day of finishing goes by that day and order', async () => {
  const firm = await startMorning(server);
  const [early, late] = [await firm.book(), await firm.book({ scheduledAt: '2031-08-01T10:00:00Z' })];
  await firm.cancel(late);
  await firm.cancel(await firm.book({ dropText: 'Station' }));
  firm.wait(1);
  await firm.cancel(early);
  const found = await firm.list({ q: 'airport', by: 'finished', to: '2031-07-14' });
  expect(found).toMatchObject([{ id: late.id }, { id: early.id }]);
  await firm.book();
  await indexQueuedTrips(server.database, firm.company.id);
  expect(await firm.list({ q: 'airport', by: 'finished', from: '2031-07-14', to: '2031-07-14' })).toEqual(
    found,
  );
  expect(await firm.list({ q: 'airport', by: 'finished', state: 'unassigned' })).toEqual([]);
});

test('housekeeping indexes a long queue unless the server is stopping, and leaves a short one', async () => {
  const [busy, quiet] = [await startMorning(server), await startMorning(server)];
  const [{ id }] = [await busy.book(), await quiet.book()];
  const again =
    'insert into search_queue select q.* from search_queue q, generate_series(1, $2) where trip_id = $1';
  await rowsOf(server, again, id, LONGEST_QUEUE);
  await startHousekeeping(server.api.services)();
  expect(await queueOf(busy)).toHaveLength(LONGEST_QUEUE + 1);
  await indexLongQueues(server.database);
  expect([(await queueOf(busy)).length, (await queueOf(quiet)).length]).toEqual([0, 1]);
  expect(await busy.list({ q: 'airport' })).toMatchObject([{ id }]);
});

test('signatures stay as earlier releases stored them', async () => {
  const slices = await sliceSignatures([{ words: ' 12 high street вокзал', state: 'assigned' }]);
  expect(hash('md5', slices)).toMatchInlineSnapshot(`"ace1d87adcfe435b50be0108e786ef37"`);
});
