import { listAlerts } from '@cab/core/alerts/schema';
import { customers } from '@cab/core/customers/schema';
import { exportCompany } from '@cab/core/exports/schema';
import { cars } from '@cab/core/fleet/cars';
import { drivers } from '@cab/core/fleet/drivers';
import { getDriverStatement } from '@cab/core/reports/schema';
import { createTrip, listTrips } from '@cab/core/trips/endpoints';
import { registerFirm } from '@cab/test/support/firm';
import { startServer } from '@cab/test/support/server';
import { download, importSheet } from '@cab/test/support/sheets';
import { rowsOf } from '@cab/test/support/site';
import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import { unzipSync } from 'fflate';
import { afterAll, expect, test, vi } from 'vitest';
import { snapshotTaker } from './snapshots.ts';
import { markAsText, unmark } from './spreadsheet-text.ts';

const server = await startServer();
afterAll(server.close);

const table = (csv: Uint8Array | ArrayBuffer) =>
  parse<Record<string, string>>(Buffer.from(csv as Uint8Array), { bom: true, columns: true });
const tableOf = async (reply: Promise<Response>) => table(await (await reply).arrayBuffer());

const firm = await registerFirm(server);
const { owner } = firm;
const driver = await firm.addDriver({ name: '@Test Driver', licenceNo: '0012345' });
const invited = await firm.inviteDriver();
await firm.addCar({ plate: 'MAR 1', defaultDriverId: driver.id });
const hotel = await owner.call(customers.create, {
  body: { name: 'Test Hôtel; "Nord"', phone: '+33 1 99 00 12 34' },
});
const booking = {
  customer: { name: '=1+1 Test', phone: '020 7946 0123' },
  pickupText: "'s-Gravenweg 1, Test Town",
  dropText: '-',
  scheduledAt: '2031-10-26T01:30:00Z',
};
const details = {
  pickupLat: 52.6,
  pickupLng: -0.9,
  fare: 1012.5,
  payment: 'account',
  passengers: 3,
  flightNumber: '3E 123',
} as const;
await owner.call(createTrip, {
  body: {
    ...booking,
    ...details,
    dropText: 'Airport',
    driverId: driver.id,
    billToId: hotel.id,
    notes: '+1 child seat\nRing twice',
  },
});
await owner.call(createTrip, { body: { ...booking, scheduledAt: '2031-11-01T09:00:00Z' } });

test.each(['=1+1', '+442079460123', '-2', '@x', ' =1', '007', '1E5', '12/3', 'MAR 1', '5 pm', 'true'])(
  '%j is marked as text',
  (text) => {
    expect(markAsText(text)).toBe(`'${text}`);
  },
);

test.each(['12 High Street', 'AB12 CDE', "'s-Hertogenbosch", 'May', '43e09167-20a1-5776-a689-9590a82e46a9'])(
  '%j needs no mark',
  (text) => expect(markAsText(text)).toBe(text),
);

test('marked text never starts a formula, and reads back as it was', async () => {
  const property = fc.property(fc.string({ unit: fc.constantFrom(..."'=+-@ 1ax\t") }), (text) => {
    expect(markAsText(text)).not.toMatch(/^\s*[=+@-]/);
    expect(unmark(markAsText(text))).toBe(text);
  });
  await fc.assert(property, { seed: 1, numRuns: 2000 });
});

test("a list opens rightly in a spreadsheet: UTF-8, text as text, numbers as numbers, the company's time", async () => {
  const reply = await download(server, owner, listTrips);
  expect(reply.headers.get('content-disposition')).toMatch(/^attachment; filename="trips-[\d-]+\.csv"$/);
  const file = Buffer.from(await reply.arrayBuffer());
  expect(file.toString('hex', 0, 3)).toBe('efbbbf');
  expect(table(file)[0]).toMatchObject({
    Customer: "'=1+1 Test",
    Phone: "'+442079460123",
    'Bill to': hotel.name,
    Date: '2031-10-26',
    Time: '01:30 UTC+00:00',
    'Fare (GBP)': '1012.5',
    'Pickup longitude': '-0.9',
  });
  expect(await (await download(server, owner, listTrips, {}, 'text/csv; decimal=comma')).text()).toContain(
    ';1012,5;Account;',
  );
});

test('an export holds what its list would: filtered, and for a driver only their own', async () => {
  expect(await tableOf(download(server, owner, listTrips, { query: { state: 'unassigned' } }))).toMatchObject(
    [{ Date: '2031-11-01' }],
  );
  expect(await tableOf(download(server, driver, listTrips))).toMatchObject([{ Date: '2031-10-26' }]);
  expect(await tableOf(download(server, driver, listAlerts))).toMatchObject([{ title: 'New trip' }]);
  expect((await download(server, driver, customers.list)).status).toBe(403);
  const unknown = { params: { id: crypto.randomUUID() }, query: { from: '2031-01-01', to: '2031-01-07' } };
  expect(await (await download(server, owner, getDriverStatement, unknown)).json()).toMatchObject({
    status: 404,
  });
});

test.each(['text/csv', 'text/csv; decimal=comma'])(
  'our own exports (%s) import again unchanged, and add nothing where they came from',
  async (accept) => {
    const { owner: newcomer } = await registerFirm(server);
    const lists = { drivers: drivers.list, cars: cars.list, customers: customers.list, trips: listTrips };
    for (const kind of ['drivers', 'cars', 'customers', 'trips'] as const) {
      const file = await (await download(server, owner, lists[kind], {}, accept)).bytes();
      expect(await importSheet(owner, kind, file)).toBe(0);
      await importSheet(newcomer, kind, file);
    }
    for (const list of Object.values(lists)) {
      const [before, after] = await Promise.all(
        [owner, newcomer].map((user) => tableOf(download(server, user, list))),
      );
      const content = (rows = before!) => rows.map((row) => ({ ...row, Reference: '', Status: '' }));
      expect(content(after)).toEqual(content(before));
    }
  },
);

test("the owner's one download has every row of the company, past any page, and no secret or stranger", async () => {
  const large = await registerFirm(server);
  const { inviteCode } = await large.inviteDriver();
  const sheet = [
    'Name,Phone',
    ...Array.from({ length: 2100 }, (_, n) => `Test Guest ${n},020 7946 0123`),
  ].join('\n');
  await importSheet(large.owner, 'customers', sheet);

  const files = unzipSync(await (await download(server, large.owner, exportCompany, {}, '*/*')).bytes());
  expect(new Set(table(files['customers.csv']!).map((row) => row.Name)).size).toBe(2100);
  const stored = await rowsOf(
    server,
    'select id from customers where company_id = $1 order by id',
    large.company.id,
  );
  expect(table(files['tables/customers.csv']!).map(({ id }) => ({ id }))).toEqual(stored);
  expect(table(files['tables/companies.csv']!)).toMatchObject([{ id: large.company.id }]);
  const tables = ['trips', 'events', 'location_points', 'driver_statuses', 'saved_places', 'members'];
  expect(Object.keys(files)).toEqual(expect.arrayContaining(tables.map((name) => `tables/${name}.csv`)));
  const everything = Buffer.concat(Object.values(files)).toString();
  for (const secret of [inviteCode!, invited.id, hotel.id]) expect(everything).not.toContain(secret);
  expect((await download(server, await large.addStaff(), exportCompany)).status).toBe(403);
});

test("the files of the owner's download agree, though trips are booked while it is read", async () => {
  const busy = await registerFirm(server);
  await busy.bookTrip();
  const { inCompany } = server.database;
  vi.spyOn(server.database, 'inCompany').mockImplementationOnce((id, work, isolation) =>
    inCompany(id, (tx) => busy.bookTrip().then(() => work(tx)), isolation),
  );
  const files = unzipSync(await (await download(server, busy.owner, exportCompany, {}, '*/*')).bytes());
  vi.restoreAllMocks();
  expect((await busy.owner.call(listTrips)).items).toHaveLength(2);
  for (const path of ['trips.csv', 'tables/trips.csv', 'tables/events.csv'])
    expect(table(files[path]!), path).toHaveLength(1);
  expect(Buffer.from(files['about.txt']!).toString()).toMatch(/^These files show .* at \S+Z\.\s*$/);
  const held =
    "select from pg_locks where relation = 'location_points'::regclass and database = (select oid from pg_database where datname = current_database())";
  await expect.poll(() => rowsOf(server, held)).toEqual([]);
});

test('a download that is broken off frees its connection, and its place for the next', async () => {
  const transactions = vi.spyOn(server.database, 'inCompany');
  await (await download(server, owner, exportCompany, {}, '*/*')).body!.cancel();
  await expect.poll(() => transactions.mock.settledResults[0]?.type).toBe('fulfilled');
  vi.restoreAllMocks();
  const files = unzipSync(await (await download(server, owner, exportCompany, {}, '*/*')).bytes());
  expect(Buffer.from(files['about.txt']!).toString()).not.toContain('exceptions');
});

const isLate = async (snapshot) =>
  (await snapshot.read((tx) => tx.selectFrom('cars').select('id').execute())).late;

test('downloads hold two connections at most, one for a company, and the rest read without a snapshot', async () => {
  const take = snapshotTaker(server.database);
  const [a, b, c] = [1, 2, 3].map(() => crypto.randomUUID());
  const snapshots = await Promise.all([a, a, b, c].map((id) => take(id)));
  expect(await Promise.all(snapshots.map(isLate))).toEqual([false, true, false, true]);
  for (const snapshot of snapshots) snapshot.giveUp();
});

test.each([
  { minutes: 0, stallSeconds: 30 },
  { minutes: 5, stallSeconds: 0 },
])('a download goes on after its snapshot has run out of time (%o)', async (limits) => {
  const snapshot = await snapshotTaker(server.database, { atOnce: 1, ...limits })(firm.company.id);
  await expect.poll(() => isLate(snapshot)).toBe(true);
});
