import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { eastScaleAt, METRES_PER_DEGREE } from '@cab/core/geo/earth';
import type { LatLng } from '@cab/core/geo/schema';
import { databaseUrlWith, dropDatabase } from '@cab/dev/database/throwaway';
import { administer } from '@cab/server/db/create-database';
import { openDatabase } from '@cab/server/db/database';
import { migrate } from '@cab/server/db/migrate';
import { createGazetteer } from '@cab/server/geo/gazetteer';
import { importRegion } from '@cab/server/geo/import/import-region';

type Metres = [east: number, north: number];
type Tags = Record<string, string>;

/** Makes OpenStreetMap features from metres east and north of an origin. */
export function sketch(origin: LatLng) {
  const at = (east: number, north: number) => ({
    lat: origin.lat + north / METRES_PER_DEGREE,
    lng: origin.lng + east / METRES_PER_DEGREE / eastScaleAt(origin.lat),
  });
  const position = (metres: Metres) => [at(...metres).lng, at(...metres).lat];
  const feature = (type: string, coordinates: unknown, properties: Tags) => ({
    type: 'Feature',
    geometry: { type, coordinates },
    properties,
  });
  const point = (metres: Metres, tags: Tags) => feature('Point', position(metres), tags);
  return {
    at,
    point,
    street: (name: string, line: Metres[], tags = {}) =>
      feature('LineString', line.map(position), { highway: 'residential', name, ...tags }),
    house: (street: string, number: string, metres: Metres, tags = {}) =>
      point(metres, { 'addr:street': street, 'addr:housenumber': number, ...tags }),
    /** A closed way as `osmium export` writes it: once as a line and once as an area. */
    area([west, south]: Metres, [east, north]: Metres, tags: Tags) {
      const corners: Metres[] = [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
      ];
      const ring = corners.map(position);
      return [feature('LineString', ring, tags), feature('MultiPolygon', [[ring]], tags)];
    },
  };
}

export const toSequence = (features: object[]) =>
  features.map((feature) => `\x1e${JSON.stringify(feature)}\n`).join('');

export type TestGazetteer = Awaited<ReturnType<typeof startGazetteer>>;

/** An empty gazetteer in a database of the C locale, where PostgreSQL knows no letter beyond ASCII. */
export async function startGazetteer() {
  const url = databaseUrlWith(`test_${crypto.randomUUID().slice(0, 8)}`);
  await administer(url, (name) => `create database ${name} template template0 encoding 'UTF8' locale 'C'`);
  await migrate(url);
  const database = openDatabase(url);
  const pool = database.geoPool;
  const folder = await mkdtemp(join(tmpdir(), 'cab-test-'));
  const geo = createGazetteer(pool);

  async function save(fileName: string, content: string | Buffer | object[]) {
    await writeFile(join(folder, fileName), Array.isArray(content) ? toSequence(content) : content);
    return join(folder, fileName);
  }

  return {
    ...geo,
    url,
    pool,
    folder,
    save,
    load: async (...file: Parameters<typeof save>) => importRegion(pool, await save(...file)),
    labels: async (text: string, near?: LatLng) => (await geo.search(text, near)).map(({ label }) => label),
    async close() {
      await database.close();
      await Promise.all([dropDatabase(url), rm(folder, { recursive: true })]);
    },
  };
}
