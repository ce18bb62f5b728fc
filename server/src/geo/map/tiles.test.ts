import { mkdtempDisposable, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getCoverage, mapFonts } from '@cab/core/map/endpoints';
import { sketch, toSequence } from '@cab/test/support/gazetteer';
import { startServer } from '@cab/test/support/server';
import { sessionWith } from '@cab/test/support/site';
import { afterAll, expect, test } from 'vitest';
import { importRegion } from '../import/import-region.ts';

const site = await startServer();
const folder = await mkdtempDisposable(join(tmpdir(), 'cab-map-'));
afterAll(() => Promise.all([site.close(), folder.remove()]));

const { street, area, house } = sketch({ lat: 52.6, lng: -0.9 });
const ACROSS = [
  [-20, 0],
  [20, 0],
];
const TILES = { 8: '8/127/83', 12: '12/2037/1341', 15: '15/16302/10734' };

const get = (path: string) => fetch(`${site.url}/api/v1/map/${path}`);
// A tile spells out its layers, kinds and names as UTF-8.
const textOf = async (tile: string) => (await get(`tiles/${tile}`)).text();
const coverage = () => sessionWith(site, null).call(getCoverage);

async function load(fileName: string, content: string) {
  await writeFile(join(folder.path, fileName), content);
  await importRegion(site.database.geoPool, join(folder.path, fileName));
}

test('a list of places is no map', async () => {
  await load('depots.csv', 'name,lat,lng\nDepot,52.6,-0.9\n');
  expect((await coverage()).regions).toEqual([]);
});

test('main roads show from afar, and side streets, buildings and numbers closer up', async () => {
  await load(
    'town.geojsonseq',
    toSequence([
      street(
        'Great Road',
        [
          [-3000, 0],
          [3000, 0],
        ],
        { highway: 'primary' },
      ),
      street('Töpfergasse', ACROSS),
      house('Töpfergasse', '221b', [0, 10]),
      ...area([-10, 5], [10, 25], { building: 'yes' }),
    ]),
  );
  const shown = async (zoom) => {
    const tile = await textOf(TILES[zoom]);
    return ['Great Road', 'Töpfergasse', 'building', '221b'].filter((name) => tile.includes(name));
  };
  expect(await shown(8)).toEqual(['Great Road']);
  expect(await shown(12)).toEqual(['Great Road', 'Töpfergasse']);
  expect(await shown(15)).toEqual(['Great Road', 'Töpfergasse', 'building', '221b']);
  expect(await textOf('12/0/0')).not.toContain('Great Road');
});

test('importing a region again retires its cached tiles at once', async () => {
  await load('town.geojsonseq', toSequence([street('Old Street', ACROSS)]));
  const address = `${TILES[15]}?version=${(await coverage()).version}`;
  expect((await get(`tiles/${address}`)).headers.get('cache-control')).toContain('max-age');
  expect(await textOf(address)).toContain('Old Street');

  await load('town.geojsonseq', toSequence([street('New Street', ACROSS)]));
  expect((await get(`tiles/${address}`)).headers.get('cache-control')).toBe('no-store');
  expect((await textOf(address)).match(/(Old|New) Street/g)).toEqual(['New Street']);
});

test('the server draws the glyphs of both fonts, Cyrillic included', async () => {
  for (const path of [`${mapFonts.regular}/0-255`, `${mapFonts.bold}/1024-1279`]) {
    expect((await (await get(`fonts/${path}`)).bytes()).length).toBeGreaterThan(30_000);
  }
});

test.each([
  'tiles/16/0/0',
  'tiles/2/4/0',
  'tiles/2/-1/0',
  'tiles/a/b/c',
  'fonts/Comic/0-255',
  `fonts/${mapFonts.bold}/1-256`,
])('%s is refused', async (path) => expect([400, 404, 422]).toContain((await get(path)).status));
