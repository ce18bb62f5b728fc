import { metresBetween } from '@cab/core/tracking/haversine';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { importRegion } from '@cab/server/geo/import/import-region';
import { readFeatures } from '@cab/server/geo/import/read-features';
import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startGazetteer, type TestGazetteer } from '../support/gazetteer.ts';

const folder = join(process.env.REAL_DATA!, 'osm');
const extract = (name: string) => join(folder, `${name}.osm.pbf`);
const REGIONS = ['leipzig', 'helsinki', 'baltimore', 'monaco'];
const DRAWN_PER_REGION = 250;
/** A department store or a factory has one address, and doors this far from its middle. */
const SAME_ADDRESS_M = 100;

let geo: TestGazetteer;
const summaries = {};

beforeAll(async () => {
  geo = await startGazetteer();
  for (const name of REGIONS) summaries[name] = await importRegion(geo.pool, extract(name));
}, 300_000);

afterAll(() => geo.close());

const searches = parse(readFileSync(join(folder, 'searches.csv')), { columns: true });

test.each(searches)('$query is among the five, with four regions side by side', async (row) => {
  const wanted = { lat: Number(row.lat), lng: Number(row.lng) };
  const { rows } = await geo.pool.query('SELECT centre_lat AS lat, centre_lng AS lng FROM geo_regions');
  for (const near of [undefined, ...rows]) {
    const metres = (await geo.search(row.query, near)).map((place) => metresBetween(place, wanted));
    expect(Math.min(...metres)).toBeLessThanOrEqual(Number(row.metres));
  }
});

describe('of 1,000 addresses drawn at random', () => {
  const drawn = [];

  function withSlip(text: string, [place, kind, letter]: [number, number, string]) {
    const at = place % (text.length - 1);
    const [before, here, after] = [text.slice(0, at), text[at], text.slice(at + 1)];
    return before + [after, letter + after, letter + here + after, after[0] + here + after.slice(1)][kind];
  }

  beforeAll(async () => {
    for (const name of REGIONS) {
      const addresses = [];
      for await (const { properties, geometry } of await readFeatures(extract(name))) {
        const { 'addr:street': street, 'addr:housenumber': number } = properties;
        if (!street || !number || geometry.type === 'LineString') continue;
        const values = geometry.coordinates.flat(3);
        const mean = (axis) =>
          values.reduce((sum, value, index) => (index % 2 === axis ? sum + value : sum), 0) /
          (values.length / 2);
        addresses.push({ street, number, lng: mean(0), lat: mean(1) });
      }
      const slip = fc.tuple(fc.nat(1000), fc.nat(3), fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz'));
      const draws = await fc.sample(fc.tuple(fc.nat(addresses.length - 1), slip), {
        seed: 7,
        numRuns: DRAWN_PER_REGION,
        unbiased: true,
      });
      for (const [index, how] of draws) {
        const address = addresses[index];
        const write = (street) =>
          /baltimore|monaco/.test(name) ? `${address.number} ${street}` : `${street} ${address.number}`;
        drawn.push({
          ...address,
          written: write(address.street),
          mistyped: write(withSlip(address.street, how)),
        });
      }
    }
  });

  test.each([
    [980, 'written'],
    [950, 'mistyped'],
  ])('%i are among the five as %s, with no town and no position to go by', async (least, form) => {
    let found = 0;
    for (const address of drawn) {
      const places = await geo.search(address[form]);
      if (places.some((place) => place.kind === 'address' && metresBetween(place, address) <= SAME_ADDRESS_M))
        found++;
    }
    console.info(`${found} of ${drawn.length} addresses were found as ${form}`);
    expect(found).toBeGreaterThanOrEqual(least);
  });

  test('980 are named after a place within 50 m', async () => {
    const places = await Promise.all(drawn.map(({ lat, lng }) => geo.reverse(lat, lng)));
    const close = places.filter((place, index) => place && metresBetween(place, drawn[index]) <= 50);
    expect(close.length).toBeGreaterThanOrEqual(980);
  });
});

test("osmium's own export of an extract gives the same region as the extract", async () => {
  const file = join(geo.folder, 'monaco.geojsonseq');
  execFileSync('osmium', ['export', extract('monaco'), '-o', file]);
  expect(await importRegion(geo.pool, file)).toEqual({ ...summaries.monaco, replaced: true });
});

test.each([
  ['cut off', readFileSync(extract('monaco')).subarray(0, 300_000)],
  ['really a web page', '<html>Not found</html>'],
])('an extract that is %s is refused, and the old region stays', async (_, content) => {
  await expect(geo.load('monaco.osm.pbf', content)).rejects.toThrow(
    /cut off or is not an OpenStreetMap extract/,
  );
  expect((await geo.search('hotel de paris'))[0].name).toBe('Hôtel de Paris');
});
