import { customers } from '@cab/core/customers/schema';
import { drivers } from '@cab/core/fleet/drivers';
import {
  getCustomerStatement,
  getDriverStatement,
  reportCustomers,
  reportDays,
  reportDrivers,
} from '@cab/core/reports/schema';
import { cancelTrip, createTrip, listTrips, updateTrip } from '@cab/core/trips/endpoints';
import { recordAsDone } from '@cab/core/trips/repairs';
import { type Firm, registerFirm } from '@cab/test/support/firm';
import { startServer } from '@cab/test/support/server';
import { download } from '@cab/test/support/sheets';
import { refusalOf, rowsOf } from '@cab/test/support/site';
import * as fc from 'fast-check';
import { afterAll, beforeEach, expect, test } from 'vitest';

const server = await startServer();
afterAll(server.close);

// London's clocks go back on Sunday 26 October 2031, a day of 25 hours.
const NOW = '2031-10-27T12:00:00Z';
const WEEK = { from: '2031-10-20', to: '2031-10-26' };
beforeEach(() => server.clock.set(NOW));

const after = (instant: string, minutes: number) =>
  new Date(Date.parse(instant) + minutes * 60_000).toISOString();

function book({ owner }: Firm, scheduledAt: string, fields: object) {
  const customer = { name: 'Test Guest', phone: '020 7946 0123' };
  return owner.call(createTrip, {
    body: { customer, pickupText: 'Station', dropText: 'Airport', scheduledAt, ...fields },
  });
}

async function complete(firm: Firm, at: string, fields: object, { late = 0, minutes = 20, km = 0 } = {}) {
  const { id } = await book(firm, at, fields);
  const trip = await firm.owner.call(recordAsDone, {
    params: { id },
    body: { startedAt: after(at, late), endedAt: after(at, late + minutes) },
  });
  await rowsOf(server, 'update trips set distance_km = $1 where id = $2', km, id);
  return trip;
}

async function cancel(firm: Firm, at: string, fields: object, body = {}) {
  const { id } = await book(firm, at, fields);
  server.clock.set(at);
  await firm.owner.call(cancelTrip, { params: { id }, body });
  server.clock.set(NOW);
  await rowsOf(server, 'update trips set distance_km = 99 where id = $1', id);
}

test('distance and minutes count completed trips; archived drivers and trips with no driver have their rows', async () => {
  const firm = await registerFirm(server);
  const { id: driverId, name } = await firm.inviteDriver();
  await firm.inviteDriver();
  await complete(
    firm,
    '2031-10-20T08:00:00Z',
    { driverId, fare: 0.1, payment: 'cash' },
    { late: 5, minutes: 10, km: 4.2 },
  );
  await complete(
    firm,
    '2031-10-21T08:00:00Z',
    { driverId, fare: 0.2, payment: 'cash' },
    { late: 6, minutes: 25, km: 10.1 },
  );
  await complete(firm, '2031-10-21T10:00:00Z', { driverId }, { minutes: 10 });
  await cancel(firm, '2031-10-22T08:00:00Z', { driverId, fare: 50 }, { fee: 5, payment: 'card' });
  await cancel(firm, '2031-10-22T09:00:00Z', { fare: 70 });
  await book(firm, '2031-10-23T08:00:00Z', { fare: 90 });
  await firm.owner.call(drivers.remove, { params: { id: driverId } });

  const { items, totals } = await firm.owner.call(reportDrivers, { query: WEEK });
  const work = {
    completedTrips: 3,
    distanceKm: 14.3,
    onTripMinutes: 45,
    averageTripMinutes: 15,
    punctualTrips: 2,
    unpricedTrips: 1,
  };
  const takings = { cash: 0.3, card: 5, account: 0, unspecified: 0, total: 5.3 };
  expect(items).toMatchObject([
    { driverId, archived: true, cancelledTrips: 1, ...work, takings },
    { driverId: null, completedTrips: 0, cancelledTrips: 1, distanceKm: 0, takings: { total: 0 } },
  ]);
  expect(totals).toEqual({ ...work, cancelledTrips: 2, takings, onDutyMinutes: 0 });
  expect(
    (await (await download(server, firm.owner, reportDrivers, { query: WEEK })).text())
      .split('\r\n')
      .slice(1),
  ).toEqual([`${name},3,1,8.89,45,15,66,0.3,5,0,0,5.3,1,0`, 'No driver,0,1,0,0,0,,0,0,0,0,0,0,0', '']);
  expect(
    (await firm.owner.call(reportDrivers, { query: { from: '2031-10-13', to: '2031-10-19' } })).items,
  ).toEqual([]);
});

test("a trip counts on the company's day on which it ended, a 25-hour day included", async () => {
  const firm = await registerFirm(server);
  const { id: driverId } = await firm.inviteDriver();
  for (const end of [
    '2031-10-25T22:59:00Z',
    '2031-10-25T23:00:00Z',
    '2031-10-26T23:59:00Z',
    '2031-10-27T00:00:00Z',
  ]) {
    await complete(firm, after(end, -20), { driverId });
  }
  const { items } = await firm.owner.call(reportDays, { query: { from: '2031-10-24', to: '2031-10-27' } });
  expect(items.map((day) => `${day.date} ${day.completedTrips}`)).toEqual([
    '2031-10-24 0',
    '2031-10-25 1',
    '2031-10-26 2',
    '2031-10-27 1',
  ]);
  const sunday = { from: '2031-10-26', to: '2031-10-26' };
  expect((await firm.owner.call(reportDrivers, { query: sunday })).totals.completedTrips).toBe(2);
  expect(
    (await firm.owner.call(listTrips, { query: { ...sunday, by: 'finished', driverId } })).items,
  ).toHaveLength(2);
});

test('hours on duty are cut at the edges of the period, and at now', async () => {
  const { owner, company, inviteDriver } = await registerFirm(server);
  const { id } = await inviteDriver();
  const history = {
    '19T21:00': 'available',
    '20T01:00': 'on_trip',
    '20T02:00': 'not_available',
    '25T12:00': 'available',
  };
  for (const [at, status] of Object.entries(history)) {
    await rowsOf(
      server,
      'insert into driver_statuses (company_id, driver_id, at, status) values ($1, $2, $3, $4)',
      company.id,
      id,
      `2031-10-${at}Z`,
      status,
    );
  }
  const hours = async (day: number) => {
    const query = { from: `2031-10-${day}`, to: `2031-10-${day}` };
    return (await owner.call(reportDrivers, { query })).totals.onDutyMinutes / 60;
  };
  expect(await Promise.all([18, 19, 20, 21, 25, 26, 28].map(hours))).toEqual([0, 2, 3, 0, 11, 25, 0]);
  expect(await hours(27)).toBeCloseTo(12, 1);
  expect((await owner.call(getDriverStatement, { params: { id }, query: WEEK })).totals.onDutyMinutes).toBe(
    39 * 60,
  );
});

test("a statement goes to whoever pays, has no-show fees, and follows the office's corrections", async () => {
  const firm = await registerFirm(server);
  const { owner } = firm;
  const { id: driverId } = await firm.inviteDriver();
  const hotel = await owner.call(customers.create, { body: { name: 'Test Hotel', phone: '020 7946 0456' } });
  const onAccount = { driverId, billToId: hotel.id, payment: 'account' };
  const billed = await complete(firm, '2031-10-20T08:00:00Z', { ...onAccount, fare: 40 });
  await complete(firm, '2031-10-21T08:00:00Z', { driverId, fare: 120 });
  await cancel(firm, '2031-10-22T08:00:00Z', onAccount, { reason: 'No-show', fee: 7.5, payment: 'account' });
  await cancel(firm, '2031-10-23T08:00:00Z', { ...onAccount, fare: 60 });
  await owner.call(updateTrip, { params: { id: billed.id }, body: { version: billed.version, fare: 42 } });

  const statementOf = (id: string) => owner.call(getCustomerStatement, { params: { id }, query: WEEK });
  expect(await statementOf(hotel.id)).toMatchObject({
    name: 'Test Hotel',
    items: [
      { customerName: 'Test Guest', fare: 42 },
      { cancelReason: 'No-show', fare: 7.5 },
    ],
    totals: { takings: { account: 49.5, total: 49.5 } },
  });
  expect(await statementOf(billed.customerId)).toMatchObject({
    items: [{ fare: 120 }],
    totals: { takings: { unspecified: 120 } },
  });

  const first = await owner.call(reportCustomers, { query: { ...WEEK, limit: 1 } });
  const second = await owner.call(reportCustomers, { query: { ...WEEK, cursor: first.nextCursor! } });
  expect([...first.items, ...second.items]).toMatchObject([
    { customerName: 'Test Hotel', trips: 2 },
    { customerName: 'Test Guest', trips: 1 },
  ]);

  const stranger = (await registerFirm(server)).owner;
  expect(
    await refusalOf(stranger.call(getCustomerStatement, { params: { id: hotel.id }, query: WEEK })),
  ).toMatchObject({ status: 404 });
  expect((await stranger.call(reportCustomers, { query: WEEK })).items).toEqual([]);
});

test('by driver, by day, by customer and on statements, the takings are the sum of the fares to the penny', async () => {
  const job = fc.record({
    minute: fc.integer({ min: -2000, max: 10_600 }),
    driver: fc.nat(1),
    guest: fc.nat(2),
    pence: fc.nat(99_999),
    payment: fc.constantFrom('cash', 'card', 'account', null),
    noShow: fc.boolean(),
  });
  const property = fc.asyncProperty(fc.array(job, { minLength: 8, maxLength: 12 }), async (jobs) => {
    const firm = await registerFirm(server);
    const ids = [(await firm.inviteDriver()).id, (await firm.inviteDriver()).id];
    for (const { minute, driver, guest, pence, payment, noShow } of jobs) {
      const at = after('2031-10-19T23:00:00Z', minute);
      const fields = {
        driverId: ids[driver],
        customer: { name: `Test Guest ${guest}`, phone: '020 7946 0123' },
      };
      await (noShow
        ? cancel(firm, at, fields, { fee: pence / 100, payment })
        : complete(firm, after(at, -20), { ...fields, fare: pence / 100, payment }));
    }
    const expected = jobs
      .filter(({ minute }) => minute >= 0 && minute < 169 * 60)
      .reduce((sum, { pence }) => sum + pence, 0);
    const { call } = firm.owner;
    const statements = await Promise.all(
      ids.map((id) => call(getDriverStatement, { params: { id }, query: WEEK })),
    );
    const reports = await Promise.all(
      [reportDrivers, reportDays, reportCustomers].map((report) => call(report, { query: WEEK })),
    );
    for (const rows of [statements.map(({ totals }) => totals), ...reports.map(({ items }) => items)]) {
      expect(
        rows.map((row) => Math.round(row.takings.total * 100)).reduce((sum, pence) => sum + pence, 0),
      ).toBe(expected);
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 4 });
});

test('a period that runs backwards is refused beside its field', async () => {
  const { owner } = await registerFirm(server);
  const { errors } = await refusalOf(owner.call(reportDrivers, { query: { from: WEEK.to, to: WEEK.from } }));
  expect(errors).toEqual({ to: "The last day can't be before the first." });
});
