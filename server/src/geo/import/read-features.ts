import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Feature } from 'geojson';
import { SetupError } from '../../settings/setup-error.ts';
import { readPlacesCsv } from './read-csv.ts';
import { readGeoJsonSequence } from './read-geojson.ts';
import { readOsmExtract } from './read-osm.ts';

/** Every kind of input, as features whose properties are OpenStreetMap tags. */
export async function readFeatures(file: string): Promise<AsyncIterable<Feature>> {
  const found = await stat(file).catch(() => null);
  if (!found?.isFile()) throw new SetupError(`There is no file at ${file}.`);
  if (found.size === 0) throw new SetupError('The file is empty.');
  if (/\.(pbf|o5m|(osm|opl)(\.gz|\.bz2)?)$/i.test(file)) return readOsmExtract(file);
  if (/\.(geo|nd)?json(seq|l|s)?$/i.test(file)) return readGeoJsonSequence(createReadStream(file));
  if (/\.(csv|tsv|txt)$/i.test(file)) return readPlacesCsv(file);
  throw new SetupError(
    'The file must be an OpenStreetMap extract (.osm.pbf, .osm), a GeoJSON sequence (.geojsonseq) or a list of places (.csv).',
  );
}
