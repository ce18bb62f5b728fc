import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  sketch,
  startGazetteer,
  toSequence,
  type TestGazetteer,
} from '../../../../test/support/gazetteer.ts';
import { SetupError } from '../../settings/setup-error.ts';

const { point, street, house, area } = sketch({ lat: 52, lng: -1 });
const lane = (name: string) => [
  street(name, [
    [0, 0],
    [300, 0],
  ]),
  house(name, '1', [10, 10]),
];
let geo: TestGazetteer;

beforeAll(async () => {
  geo = await startGazetteer();
});

afterAll(() => geo.close());

test('what is mapped several times is counted once', async () => {
  const hotel = { tourism: 'hotel', name: 'Crown', 'addr:street': 'Abbey Lane', 'addr:housenumber': '1' };
  const features = [
    ...lane('Abbey Lane'),
    ...area([5, 5], [25, 25], hotel),
    point([0, 50], { place: 'village', name: 'Abbeyton' }),
  ];
  expect(await geo.load('abbey-latest.geojsonseq', features)).toEqual({
    name: 'abbey',
    replaced: false,
    streets: 1,
    addresses: 1,
    localities: 1,
    places: 1,
  });
});

test('importing again replaces that region alone, and the old one answers until then', async () => {
  await geo.load('east.geojsonseq', lane('Orchard Lane'));
  await geo.load('west.geojsonseq', lane('Quarry Lane'));

  // Holds the import at its last step, when the old rows are deleted and the new ones written.
  const blocker = await geo.pool.connect();
  await blocker.query('BEGIN; LOCK geo_words IN SHARE UPDATE EXCLUSIVE MODE');
  const replacing = geo.load('west.geojsonseq', lane('Windmill Lane'));
  const waiting = "SELECT FROM pg_locks WHERE NOT granted AND relation = 'geo_words'::regclass";
  await expect.poll(async () => (await geo.pool.query(waiting)).rowCount, { timeout: 20_000 }).toBe(1);
  expect([await geo.labels('quarry'), await geo.labels('windmill')]).toEqual([['Quarry Lane'], []]);
  blocker.release(true);

  expect(await replacing).toMatchObject({ replaced: true });
  expect([await geo.labels('quarry'), await geo.labels('windmill')]).toEqual([[], ['Windmill Lane']]);
  expect(await geo.labels('orchard')).toEqual(['Orchard Lane']);
  expect((await geo.pool.query("SELECT FROM geo_shapes WHERE name = 'Quarry Lane'")).rowCount).toBe(0);
});

describe('a bad file is refused, and the old region stays', () => {
  beforeAll(() => geo.load('kept.geojsonseq', lane('Keepers Lane')));
  const projected = {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [450_000, 5_700_000] },
    properties: {},
  };

  test.each([
    ['cut off', 'kept.geojsonseq', toSequence(lane('Newcomer Lane')).slice(0, -20), /Line 2 .* cut off/],
    ['empty', 'kept.geojsonseq', '', /empty/],
    ['a web page', 'kept.geojsonseq', '<html>Not found</html>', /Line 1 is not a whole GeoJSON feature/],
    [
      'one GeoJSON document',
      'kept.geojson',
      '{"type":"FeatureCollection","features":[]}',
      /one feature a line/,
    ],
    ['not in degrees', 'kept.geojsonseq', toSequence([projected]), /degrees/],
    ['without names', 'kept.geojsonseq', toSequence([point([0, 0], { natural: 'tree' })]), /no named street/],
    ['of another type', 'kept.zip', 'PK', /\.osm\.pbf/],
    ['a CSV without positions', 'kept.csv', 'name,city\nDepot,Leeds\n', /"lat" and "lng"/],
    [
      'a CSV with a bad position',
      'kept.csv',
      'name,lat,lng\nDepot,52,-1\nYard,152,-1\n',
      /Line 3: lat is "152"/,
    ],
    ['a CSV cut off', 'kept.csv', 'name,lat,lng\nDepot,52,-1\n"Ya', /cut off/],
    ['a CSV with a stray comma', 'kept.csv', 'name,lat,lng\nGate,2,52,-1\n', /Line 2 has more cells/],
    ['a CSV in Windows-1252', 'kept.csv', Buffer.from('name,lat,lng\nCafé,52,-1\n', 'latin1'), /UTF-8/],
  ])('%s', async (_, fileName, content, message) => {
    const error = await geo.load(fileName, content).catch((error) => error);
    expect(error).toBeInstanceOf(SetupError);
    expect(error.message).toMatch(message);
    expect(await geo.labels('keepers')).toEqual(['Keepers Lane']);
  });
});

test.each([
  [
    'clean',
    'name,street,house_number,city,country,kind,lat,lng\nSeeblick,Uferweg,3,Bad Au,DE,hotel,47.5,11.25\n',
  ],
  [
    'as a German Excel saves it',
    '\uFEFFOur places;;\r\n;;\r\nLatitude;Longitude;Name;Street;House No.;Town;Country;Type\r\n47,5;11,25; Seeblick ;Uferweg;3;Bad Au;de;Hotel\r\n;;\r\n',
  ],
])('a list of places gives each place and its address: %s', async (_, content) => {
  await geo.load('list.csv', content);
  expect(await geo.search('seeblick')).toMatchObject([
    { label: 'Seeblick, Uferweg 3, Bad Au', kind: 'hotel', country: 'Germany', lat: 47.5, lng: 11.25 },
  ]);
  expect(await geo.labels('uferweg 3')).toEqual(['Uferweg 3, Bad Au']);
});

describe('the command', () => {
  const run = (...args: string[]) =>
    promisify(execFile)(process.execPath, [join(import.meta.dirname, 'main.ts'), ...args], {
      env: { ...process.env, DATABASE_URL: geo.url, INIT_CWD: geo.folder, PATH: '' },
    });

  test('loads a file from the folder that npm was called in, and removes the region by name', async () => {
    await geo.save('here.geojsonseq', lane('Tanners Lane'));
    expect((await run('here.geojsonseq', '--name', 'Home')).stdout).toMatch(/Imported the region "Home"/);
    expect(await geo.labels('tanners')).toEqual(['Tanners Lane']);
    await run('--remove', 'home');
    expect(await geo.labels('tanners')).toEqual([]);
  });

  test('says how to get osmium when an extract needs it', async () => {
    await geo.save('city.osm.pbf', 'bytes');
    await expect(run('city.osm.pbf')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^Reading .* needs osmium-tool.*\nNothing was changed.\n$/),
    });
  });
});
