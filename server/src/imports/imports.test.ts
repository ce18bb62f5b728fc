import { listAlerts } from '@cab/core/alerts/schema';
import { customers } from '@cab/core/customers/schema';
import { drivers } from '@cab/core/fleet/drivers';
import type { Place } from '@cab/core/geo/schema';
import { placeRows } from '@cab/core/imports/addresses';
import { confirmImport, lookUpAddresses } from '@cab/core/imports/schema';
import { savedPlaces } from '@cab/core/places/schema';
import { cancelTrip, createTrip, listTrips, updateTrip } from '@cab/core/trips/endpoints';
import { registerFirm } from '@cab/test/support/firm';
import { startServer } from '@cab/test/support/server';
import { confirm, importSheet, preview } from '@cab/test/support/sheets';
import { refusalOf } from '@cab/test/support/site';
import { unzipSync, zipSync } from 'fflate';
import { afterAll, expect, test, vi } from 'vitest';
import writeWorkbook from 'write-excel-file/node';

const place = (label: string, lat: number, exact = false): Place => ({
  label,
  name: label,
  lat,
  lng: 1,
  exact,
  kind: 'place',
  street: null,
  city: null,
  country: null,
});
const map: Record<string, Place[]> = {
  Airport: [place('Test Airport', 51, true)],
  'High Street': [place('High Street, Northtown', 52), place('High Street, Southtown', 53)],
};
const server = await startServer({
  geo: { search: async (text) => map[text] ?? [], reverse: async () => null },
});
afterAll(server.close);
server.clock.set('2031-07-01T00:00:00Z');

const HEADER = 'Date,Time,Customer,Phone,From,To,Driver,Bill to,Status\n';
const JOURNEY = '2031-07-14,07:15,Test Customer,020 7946 0123,High Street,Airport';

test('a preview writes nothing, and confirming twice, even at once, adds each row once', async () => {
  const { owner, addStaff } = await registerFirm(server);
  const sheets = {
    drivers: 'Name,Phone\nTest Driver,020 7946 0001',
    cars: 'Plate,Model,Seats,Driver\nAB12 CDE,Test Saloon,4,test driver\nab-12cde,Test Saloon,4,',
    customers: 'Name,Phone\nTest Hotel,020 7946 0002\nTEST HOTEL,+442079460002',
    trips: `${HEADER}${JOURNEY},Test Driver,Test Hotel,\n${JOURNEY},Test Driver,Test Hotel,`,
  };
  const desks = [owner, await addStaff()];
  for (const kind of ['drivers', 'cars', 'customers', 'trips'] as const) {
    const seen = await preview(owner, kind, sheets[kind]);
    expect(await preview(owner, kind, sheets[kind])).toEqual(seen);
    expect((await Promise.all(desks.map((desk) => confirm(desk, kind, seen)))).sort()).toEqual([0, 1]);
    expect((await preview(owner, kind, sheets[kind])).counts).toMatchObject({ new: 0, rejected: 0 });
  }
  expect((await owner.call(listTrips)).items).toMatchObject([
    {
      state: 'assigned',
      customerName: 'Test Customer',
      driverName: 'Test Driver',
      carPlate: 'AB12 CDE',
      billToName: 'Test Hotel',
    },
  ]);
  expect((await owner.call(customers.list)).items).toHaveLength(2);
  expect((await owner.call(drivers.list)).items).toMatchObject([{ inviteCode: expect.any(String) }]);
});

test('a trip is not imported again after it was moved or cancelled, nor if it was booked by hand', async () => {
  const { owner } = await registerFirm(server);
  await importSheet(owner, 'trips', HEADER + JOURNEY);
  const { id, version } = (await owner.call(listTrips)).items[0]!;
  await owner.call(updateTrip, { params: { id }, body: { version, scheduledAt: '2031-07-15T09:00:00Z' } });
  await owner.call(cancelTrip, { params: { id } });
  const customer = { name: 'Test Customer', phone: '020 7946 0123' };
  const byHand = await owner.call(createTrip, {
    body: { customer, pickupText: 'high street', dropText: 'Airport', scheduledAt: '2031-07-16T06:15:42Z' },
  });

  const { rows } = await preview(owner, 'trips', `${HEADER}${JOURNEY}\n${JOURNEY.replace('07-14', '07-16')}`);
  expect(rows.map(({ messages }) => messages)).toEqual([
    ['Imported before.'],
    [`Already booked as ${byHand.reference}.`],
  ]);
});

test('two cars for one party are two trips, and a driver hears once of all theirs', async () => {
  const { owner, addDriver } = await registerFirm(server);
  const [first, second] = [await addDriver(), await addDriver()];
  const rows = [
    `${JOURNEY},${first.name}`,
    `${JOURNEY},${second.name}`,
    `${JOURNEY.replace('07:15', '19:00')},${first.name}`,
  ];
  expect(await importSheet(owner, 'trips', HEADER + rows.join('\n'))).toBe(3);
  expect(await importSheet(owner, 'trips', HEADER + rows.toReversed().join('\n'))).toBe(0);
  expect((await first.call(listAlerts)).items).toHaveLength(1);
});

test('a doubtful address is shown and never guessed', async () => {
  const { owner } = await registerFirm(server);
  await owner.call(savedPlaces.create, { body: { name: 'Depot', lat: 50, lng: 1 } });
  const file = `${HEADER}${JOURNEY}\n${JOURNEY.replace('High Street,Airport', 'Depot,Behind the mill')}`;
  const { rows, addresses } = await preview(owner, 'trips', file);
  expect(rows.map(({ record }) => record)).toMatchObject([
    { pickupText: 'High Street', pickupLat: null, dropText: 'Airport', dropLat: 51 },
    { pickupLat: 50, dropText: 'Behind the mill', dropLat: null },
  ]);
  expect(addresses[0]).toEqual({ text: 'High Street', places: map['High Street'] });

  const inSteps = await preview(owner, 'trips', file, { lookUp: false });
  const { items } = await owner.call(lookUpAddresses, {
    body: { texts: inSteps.addresses.map(({ text }) => text) },
  });
  expect(placeRows(inSteps.rows, items)).toEqual(rows);
  await confirm(owner, 'trips', {
    rows: placeRows(inSteps.rows, items, new Map([['High Street', map['High Street']![1]!]])),
  });
  expect((await owner.call(listTrips, { query: { q: 'Southtown' } })).items).toMatchObject([
    { pickupLat: 53 },
  ]);
});

test("an unknown driver leaves a trip unassigned, an unknown payer rejects it, and a cancelled row isn't booked", async () => {
  const [{ owner }, other] = [await registerFirm(server), await registerFirm(server)];
  const stranger = await other.inviteDriver();
  const { rows } = await preview(
    owner,
    'trips',
    `${HEADER}${JOURNEY},${stranger.name}\n${JOURNEY},,Test Hotel\n${JOURNEY},,,Cancelled`,
  );
  expect(rows).toMatchObject([
    { outcome: 'new', messages: [expect.stringContaining('No driver is named')] },
    {
      outcome: 'rejected',
      record: null,
      messages: [expect.stringContaining('No customer is named "Test Hotel"')],
    },
    { outcome: 'skipped', record: null, text: expect.stringContaining('Test Customer') },
  ]);
  const records = [{ ...rows[0]!.record, driverId: stranger.id }] as never;
  expect(await refusalOf(owner.call(confirmImport, { body: { kind: 'trips', records } }))).toMatchObject({
    status: 404,
  });
  expect((await owner.call(customers.list)).items).toEqual([]);
});

test('rejected rows download with their reasons, and import once mended', async () => {
  const { owner } = await registerFirm(server);
  const { rejectedCsv } = await preview(
    owner,
    'customers',
    'Name;Phone\nTest A;020 7946 0123\n=1+1 Test;12345',
  );
  expect(rejectedCsv).toMatch(
    /^\ufeffName;Phone;Why it was rejected\r\n'=1\+1 Test;'12345;.*not a valid phone number.*\r\n$/,
  );
  await importSheet(owner, 'customers', rejectedCsv!.replace('12345', '020 7946 0124'));
  expect((await owner.call(customers.list)).items).toMatchObject([
    { name: '=1+1 Test', phone: '+442079460124' },
  ]);
});

test('2,000 bookings import, and one more is refused clearly', async () => {
  const { owner } = await registerFirm(server);
  const sheet = (count: number) =>
    HEADER + Array.from({ length: count }, (_, n) => JOURNEY.replace('Customer', `Customer ${n}`)).join('\n');
  expect(await refusalOf(preview(owner, 'trips', sheet(2001)))).toMatchObject({
    detail: expect.stringContaining('more than 2,000 rows'),
  });
  expect(await importSheet(owner, 'trips', sheet(2000))).toBe(2000);
});

test('a small workbook that would fill the memory is refused, and the server goes on', async () => {
  const { owner } = await registerFirm(server);
  const workbook = await writeWorkbook([
    ['Name', 'Phone'],
    ['Test A', '020 7946 0123'],
  ]).toBuffer();
  const farOff =
    '<worksheet><sheetData><row r="1"><c r="ZZZZZZZ1"><v>1</v></c></row></sheetData></worksheet>';
  const vast = zipSync({ ...unzipSync(workbook), 'xl/worksheets/sheet1.xml': Buffer.from(farOff) });
  // The reader's dying words would look like a failure of the tests.
  const errorOutput = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  expect(await refusalOf(preview(owner, 'customers', vast))).toMatchObject({
    status: 422,
    code: 'too_large',
  });
  expect(await importSheet(owner, 'customers', workbook)).toBe(1);
  errorOutput.mockRestore();
});
