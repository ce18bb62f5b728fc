import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { reversePlace, searchPlaces } from '@cab/core/geo/schema';
import { savedPlaces } from '@cab/core/places/schema';
import { createTrip } from '@cab/core/trips/endpoints';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { newPhone, registerFirm } from '../../../test/support/firm.ts';
import { startServer, type TestServer } from '../../../test/support/server.ts';
import { importRegion } from '../geo/import/import-region.ts';

const NORTH = { lat: 55, lng: -2 };
const SOUTH = { lat: 51, lng: -1 };
const REGIONS = {
  'ireland.csv': 'School Lane,15,Westbay,IE,53,-8',
  'north.csv': 'School Lane,15,Northam,GB,55,-2',
  'south.csv': 'School Lane,15,Southam,GB,51,-1\nSchool Lane,1,Southam,GB,51.001,-1',
};
const gate = { name: 'School, rear gate', address: 'Mill Road', ...SOUTH };
let server: TestServer;

beforeAll(async () => {
  server = await startServer();
  const folder = await mkdtemp(join(tmpdir(), 'cab-test-'));
  for (const [name, rows] of Object.entries(REGIONS)) {
    await writeFile(join(folder, name), `street,number,city,country,lat,lng\n${rows}`);
    await importRegion(server.database.geoPool, join(folder, name));
  }
  await rm(folder, { recursive: true });
});

afterAll(() => server.close());

const search = async (session, query) => (await session.call(searchPlaces, { query })).items;
const labels = async (session, query) => (await search(session, query)).map(({ label }) => label);

function book(owner, pickupText, { lat, lng }) {
  const customer = { name: 'Test Customer A', phone: newPhone() };
  const body = {
    customer,
    pickupText,
    pickupLat: lat,
    pickupLng: lng,
    dropText: 'As directed',
    scheduledAt: server.clock.at(),
  };
  return owner.call(createTrip, { body });
}

test('a saved place can be listed, changed and deleted', async () => {
  const { owner } = await registerFirm(server);
  const { id } = await owner.call(savedPlaces.create, { body: gate });
  await owner.call(savedPlaces.create, { body: { name: 'Depot', ...SOUTH } });
  const first = await owner.call(savedPlaces.list, { query: { limit: 1 } });
  const second = await owner.call(savedPlaces.list, { query: { cursor: first.nextCursor } });
  expect([...first.items, ...second.items].map(({ name }) => name)).toEqual(['Depot', 'School, rear gate']);

  await owner.call(savedPlaces.update, { params: { id }, body: { name: 'Académie' } });
  expect((await owner.call(savedPlaces.list, { query: { q: 'acade' } })).items).toMatchObject([
    { ...gate, name: 'Académie' },
  ]);

  await owner.call(savedPlaces.remove, { params: { id } });
  expect(await labels(owner, { q: 'academie' })).toEqual([]);
});

test.each(['school', 'sch', 'rear gate school', 'shcool', 'mill rd'])(
  'a saved place comes first for "%s"',
  async (q) => {
    const { owner } = await registerFirm(server);
    await owner.call(savedPlaces.create, { body: gate });
    expect((await search(owner, { q }))[0]).toMatchObject({
      kind: 'saved',
      label: 'School, rear gate, Mill Road',
      exact: false,
    });
  },
);

test("a saved place's whole name is a sure match", async () => {
  const { owner } = await registerFirm(server);
  await owner.call(savedPlaces.create, { body: { name: 'Depot annexe', ...NORTH } });
  await owner.call(savedPlaces.create, { body: { name: 'Depot', ...SOUTH } });
  expect(await search(owner, { q: 'DEPOT' })).toMatchObject([
    { ...SOUTH, exact: true },
    { ...NORTH, exact: false },
  ]);
});

test("a customer's earlier addresses come first for that customer alone", async () => {
  const { owner } = await registerFirm(server);
  const { customerId } = await book(owner, 'Flat 2, 15 School Lane', SOUTH);
  const other = await book(owner, 'The pier', SOUTH);
  expect((await labels(owner, { q: 'school', customerId }))[0]).toBe('Flat 2, 15 School Lane');
  expect(await labels(owner, { q: '', customerId })).toEqual(['Flat 2, 15 School Lane']);
  expect((await labels(owner, { q: '1 school lane', customerId }))[0]).toBe('1 School Lane, Southam');
  expect(await labels(owner, { q: 'school', customerId: other.customerId })).not.toContain(
    'Flat 2, 15 School Lane',
  );
});

test("neither another company nor a driver sees a company's own places", async () => {
  const firm = await registerFirm(server);
  const { id } = await firm.owner.call(savedPlaces.create, { body: gate });
  const { customerId } = await book(firm.owner, 'Rear cottage', SOUTH);
  const stranger = (await registerFirm(server)).owner;

  expect(await labels(firm.owner, { q: 'rear', customerId })).toHaveLength(2);
  expect(await labels(stranger, { q: 'rear', customerId })).toEqual([]);
  expect(await labels(await firm.addDriver(), { q: 'rear', customerId })).toEqual([]);
  await expect(stranger.call(savedPlaces.get, { params: { id } })).rejects.toMatchObject({
    problem: { status: 404 },
  });
});

test('results are ranked from a given position, else from where the company works, else from its country', async () => {
  const { owner } = await registerFirm(server);
  const town = async (near = {}) => (await search(owner, { q: '15 school lane', ...near }))[0].city;
  expect(await town()).toBe('Northam');
  await book(owner, 'The pier', SOUTH);
  expect(await town()).toBe('Southam');
  expect(await town({ lat: 53, lng: -8 })).toBe('Westbay');
});

test('a position is named, or is null outside every region', async () => {
  const { owner } = await registerFirm(server);
  expect(await owner.call(reversePlace, { query: NORTH })).toMatchObject({
    name: '15 School Lane',
    country: 'United Kingdom',
  });
  expect(await owner.call(reversePlace, { query: { lat: 0, lng: 0 } })).toBeNull();
});
