import { metresBetween } from '@cab/core/tracking/haversine';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { sketch, startGazetteer, type TestGazetteer } from '../../../test/support/gazetteer.ts';

// So far north, a degree of longitude is a third of a degree of latitude.
const { at, point, street, house } = sketch({ lat: 70, lng: 20 });
let geo: TestGazetteer;

beforeAll(async () => {
  geo = await startGazetteer();
  await geo.load('north.geojsonseq', [
    point([0, 0], { place: 'town', name: 'Nordby' }),
    street('Storgata', [
      [0, 0],
      [3000, 0],
    ]),
    street('Tverrveien', [
      [1000, 0],
      [1000, 500],
    ]),
    house('Storgata', '7', [200, 20]),
    house('Tverrveien', '1', [1015, 20]),
  ]);
});

afterAll(() => geo.close());

const reverse = (east: number, north: number) => geo.reverse(at(east, north).lat, at(east, north).lng);

test.each([
  ['at a door is that address', 200, 25, 'Storgata 7, Nordby'],
  ['at the kerb is the address beside it', 205, 1, 'Storgata 7, Nordby'],
  ["passing another street's corner house is its own street", 1020, 1, 'Storgata, Nordby'],
  ['between two streets is the nearer in metres, not in degrees', 940, 90, 'Tverrveien, Nordby'],
  ['far from any street is the locality', 0, 2000, 'Nordby'],
  ['far from any locality has no name', 3000, 5000, undefined],
])('a position %s', async (_, east, north, label) => {
  expect((await reverse(east, north))?.label).toBe(label);
});

test('a street answers with its nearest point, even halfway along a long straight', async () => {
  expect(metresBetween((await reverse(2000, 30))!, at(2000, 0))).toBeLessThan(1);
});

test('positions asked together share a query, and those outside every region need none', async () => {
  const query = vi.spyOn(geo.pool, 'query');
  const lookups = () => query.mock.calls.filter(([config]) => JSON.stringify(config).includes('geo_spots'));
  expect(await geo.reverse(48, 2)).toBeNull();
  expect(lookups()).toHaveLength(0);

  const places = await Promise.all([reverse(200, 25), reverse(3000, 5000), reverse(1000, 400)]);
  expect(places.map((place) => place?.name)).toEqual(['Storgata 7', undefined, 'Tverrveien']);
  expect(lookups()).toHaveLength(1);
});
