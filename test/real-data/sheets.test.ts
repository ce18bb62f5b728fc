import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { customers } from '@cab/core/customers/schema';
import { listTrips } from '@cab/core/trips/endpoints';
import { importRegion } from '@cab/server/geo/import/import-region';
import { afterAll, expect, test } from 'vitest';
import { registerFirm } from '../support/firm.ts';
import { startServer } from '../support/server.ts';
import { confirm, download, importSheet, preview } from '../support/sheets.ts';
import { refusalOf } from '../support/site.ts';

const DATA = process.env.REAL_DATA!;
const sheet = (name: string) => readFileSync(join(DATA, 'sheets', name));

const server = await startServer();
afterAll(server.close);

test("an American booking system's export books two trips, and shows the cancelled one", async () => {
  await importRegion(server.database.geoPool, join(DATA, 'osm/baltimore.osm.pbf'), {});
  const { owner } = await registerFirm(server, { country: 'US', timezone: 'America/New_York' });
  const seen = await preview(owner, 'trips', sheet('bookings-us.csv'));
  expect(seen.rows.map(({ outcome }) => outcome)).toEqual(['new', 'new', 'skipped']);
  await confirm(owner, 'trips', seen);
  expect((await owner.call(listTrips)).items).toMatchObject([
    {
      scheduledAt: '2031-07-01T11:15:00.000Z',
      customerPhone: '+14105550142',
      dropLat: expect.closeTo(39.283, 2),
    },
    {
      scheduledAt: '2031-07-14T04:05:00.000Z',
      customerPhone: '+14105550177',
      dropText: 'Gate behind the old mill',
      dropLat: null,
      dropLng: null,
    },
  ]);
  expect(await importSheet(owner, 'trips', sheet('bookings-us.csv'))).toBe(0);
});

test('a German sheet books two trips with their fares, also when saved as Windows-1252', async () => {
  const { owner } = await registerFirm(server, { country: 'DE', timezone: 'Europe/Berlin' });
  const seen = await preview(owner, 'trips', sheet('bookings-de.csv'));
  const byExcel = Buffer.from(new TextDecoder().decode(sheet('bookings-de.csv')), 'latin1');
  expect((await refusalOf(preview(owner, 'trips', byExcel))).detail).toContain('Windows-1252');
  expect(await preview(owner, 'trips', byExcel, { encoding: 'windows-1252' })).toEqual(seen);
  await confirm(owner, 'trips', seen);
  expect((await owner.call(listTrips)).items).toMatchObject([
    {
      scheduledAt: '2031-07-01T05:15:00.000Z',
      customerName: 'Testkundin Ä',
      customerPhone: '+493419876543',
      fare: 48.5,
    },
    {
      scheduledAt: '2031-07-14T21:40:00.000Z',
      customerName: 'Testkunde Ö',
      customerPhone: '+442079460123',
      fare: 1012,
    },
  ]);
});

test("Google's contacts give three customers, and say what is wrong with the other two", async () => {
  const { owner } = await registerFirm(server);
  const seen = await preview(owner, 'customers', sheet('contacts-google.csv'));
  expect(seen.rows.map(({ record, messages }) => record ?? messages[0])).toMatchObject([
    { name: 'Test Contact A', phone: '+442079460123' },
    { name: 'Test Hotel', phone: '+441614960000' },
    'There is no phone number.',
    { name: '=1+1 Contact D', phone: '+442079460789' },
    expect.stringContaining('A spreadsheet has shortened'),
  ]);
  expect(await confirm(owner, 'customers', seen)).toBe(3);
  expect(await (await download(server, owner, customers.list)).text()).toContain(
    "\n'=1+1 Contact D,'+442079460789",
  );
});
