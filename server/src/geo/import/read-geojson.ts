import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import type { Feature } from 'geojson';
import { SetupError } from '../../settings/setup-error.ts';

const RECORD_SEPARATOR = '\x1e';
const DEPTHS: Record<string, number> = {
  Point: 0,
  MultiPoint: 1,
  LineString: 1,
  MultiLineString: 2,
  Polygon: 2,
  MultiPolygon: 3,
};

function isOnEarth(coordinates: unknown, depth: number): boolean {
  if (!Array.isArray(coordinates) || coordinates.length === 0) return false;
  if (depth > 0) return coordinates.every((part) => isOnEarth(part, depth - 1));
  const [lng, lat] = coordinates as unknown[];
  return typeof lng === 'number' && typeof lat === 'number' && Math.abs(lng) <= 180 && Math.abs(lat) <= 90;
}

function parseFeature(record: string): Feature | null {
  try {
    const feature = JSON.parse(record) as Feature;
    return feature.type === 'Feature' ? feature : null;
  } catch {
    return null;
  }
}

/** Reads one feature a line, with or without the record separator that `osmium export` puts first. */
export async function* readGeoJsonSequence(input: Readable): AsyncGenerator<Feature> {
  let lineNumber = 0;
  try {
    for await (const line of createInterface({ input, crlfDelay: Infinity })) {
      lineNumber++;
      const record = line.replace(RECORD_SEPARATOR, '').trim();
      if (!record) continue;
      const feature = parseFeature(record);
      if (!feature) {
        throw new SetupError(
          `Line ${lineNumber} is not a whole GeoJSON feature. The file is cut off, or is not a sequence with one feature a line, as "osmium export -f geojsonseq" writes.`,
        );
      }
      const { geometry } = feature;
      if (!geometry || geometry.type === 'GeometryCollection') continue;
      if (!isOnEarth(geometry.coordinates, DEPTHS[geometry.type] ?? Infinity)) {
        throw new SetupError(`Line ${lineNumber} has no valid shape in degrees of longitude and latitude.`);
      }
      yield feature;
    }
  } finally {
    input.destroy();
  }
}
