import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { MAX_TILE_ZOOM, type Bounds } from '@cab/core/map/bounds';
import type { Coverage } from '@cab/core/map/endpoints';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature, Geometry, LineString } from 'geojson';
import GeoJSONVT from 'geojson-vt';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type pg from 'pg';
import { seaOf } from './sea.ts';

type Tile = Record<'z' | 'x' | 'y', number>;

const EXTENT = 4096;
const BUFFER = 64;
const CACHE_BYTES = 48 * 1024 * 1024;
const CACHE_ENTRIES = 20_000;
/** Address search shares the pool, and must not wait behind a crawl of tiles. */
const DRAWN_AT_ONCE = 3;

// One branch for each partial index.
const SHAPES_IN_TILE = [
  'min_zoom <= 9',
  'min_zoom BETWEEN 10 AND 13 AND $1 >= 10',
  'min_zoom >= 14 AND $1 >= 14',
]
  .map(
    (band) => `
      SELECT layer, kind, name, geometry::json FROM geo_shapes
      WHERE min_zoom <= $1::integer AND ${band} AND layer <> 'coast' AND bounds && box(point($2, $3), point($4, $5))`,
  )
  .join(' UNION ALL ');

function boundsOfTile({ z, x, y }: Tile): Bounds {
  const margin = BUFFER / EXTENT;
  const lng = (column: number): number => (column / 2 ** z) * 360 - 180;
  const lat = (row: number): number =>
    (Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))) * 180) / Math.PI;
  return [lng(x - margin), lat(y + 1 + margin), lng(x + 1 + margin), lat(y - margin)];
}

function cutter(features: Feature[]): GeoJSONVT {
  const options = { maxZoom: MAX_TILE_ZOOM, indexMaxZoom: 0, extent: EXTENT, buffer: BUFFER };
  return new GeoJSONVT({ type: 'FeatureCollection', features }, options);
}

async function readSeas(pool: pg.Pool): Promise<GeoJSONVT> {
  const { rows } = await pool.query<{ region: Bounds; coast: LineString[] }>(`
    SELECT ARRAY[west, south, east, north] AS region,
           ARRAY(SELECT geometry::json FROM geo_shapes WHERE region_id = id AND layer = 'coast') AS coast
    FROM geo_regions`);
  return cutter(
    rows.flatMap(({ region, coast }) => {
      const lines = coast.map((line) => line.coordinates);
      return seaOf(lines, region);
    }),
  );
}

async function drawTile(pool: pg.Pool, tile: Tile, seas: GeoJSONVT): Promise<Buffer> {
  const { rows } = await pool.query<{ layer: string; kind: string; name: string | null; geometry: Geometry }>(
    SHAPES_IN_TILE,
    [tile.z, ...boundsOfTile(tile)],
  );
  const cut = (from: GeoJSONVT) => from.getTile(tile.z, tile.x, tile.y) ?? { features: [] };
  const layers = [...Map.groupBy(rows, (row) => row.layer)].map(([layer, shapes]) => {
    const features = shapes.map(({ kind, name, geometry }): Feature => ({
      type: 'Feature',
      geometry,
      properties: name ? { kind, name } : { kind },
    }));
    return [layer, cut(cutter(features))] as const;
  });
  const encoded = fromGeojsonVt(
    { sea: cut(seas), ...Object.fromEntries(layers) },
    { version: 2, extent: EXTENT },
  );
  return promisify(gzip)(encoded);
}

/** Gives gzipped tiles. They are kept by the coverage's version, so an import by any process retires them. */
export function tileCache(pool: pg.Pool): (tile: Tile, coverage: Coverage) => Promise<Buffer> {
  const inTurn = pLimit(DRAWN_AT_ONCE);
  // Without this, evicting an entry that is still being made would fail the requests that wait for it.
  const patient = { ignoreFetchAbort: true };
  const seas = new LRUCache<string, GeoJSONVT>({ ...patient, max: 2, fetchMethod: () => readSeas(pool) });
  const tiles = new LRUCache<string, Buffer, { tile: Tile; version: string }>({
    ...patient,
    max: CACHE_ENTRIES,
    maxSize: CACHE_BYTES,
    sizeCalculation: (tile) => tile.length,
    fetchMethod: (_key, _stale, { context }) =>
      inTurn(async () => drawTile(pool, context.tile, await seas.forceFetch(context.version))),
  });
  return (tile, { version }) =>
    tiles.forceFetch(`${version}/${tile.z}/${tile.x}/${tile.y}`, { context: { tile, version } });
}
