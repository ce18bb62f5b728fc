import { basename } from 'node:path';
import type { Feature } from 'geojson';
import type pg from 'pg';
import { shapeCopy } from '../map/shapes.ts';
import { createCopyWriter, type CopyWriter } from './copy-writer.ts';
import { gatherPlaces } from './gather.ts';
import { SetupError } from '../../settings/setup-error.ts';
import { piecesOf, tagsOf } from './pieces.ts';
import { readFeatures } from './read-features.ts';
import {
  changeGazetteer,
  createRegion,
  deleteRegion,
  indexWords,
  recordExtent,
  REGION_TABLES,
} from './regions.ts';
import { piecesByName, stagePiece, startStaging } from './staging.ts';
import { createAtlas } from './surroundings.ts';
import {
  samplePostcode,
  startSurvey,
  surveyBoundary,
  surveyPiece,
  townsWithoutPoint,
  type Survey,
} from './survey.ts';
import { writePlace } from './write-place.ts';

interface ImportOptions {
  /** The region to create or replace. By default, the file's name without its endings. */
  name?: string;
  onProgress?: (message: string) => void;
}

type Counts = Record<'streets' | 'addresses' | 'localities' | 'places', number>;

export interface ImportSummary extends Counts {
  name: string;
  replaced: boolean;
}

interface Job {
  client: pg.ClientBase;
  writer: CopyWriter;
  regionId: number;
  report: (message: string) => void;
}

const SHAPES = { table: shapeCopy.table, columns: ['region_id', ...shapeCopy.columns] };
const REPORT_EVERY = 50_000;

function regionNameOf(file: string): string {
  return basename(file).replace(/(-latest|-\d{6})?(\.osm|\.opl)?\.\w+$/i, '');
}

async function readRegion(
  { writer, regionId, report }: Job,
  features: AsyncIterable<Feature>,
): Promise<Survey> {
  const survey = startSurvey();
  let read = 0;
  for await (const feature of features) {
    const tags = tagsOf(feature);
    for (const row of shapeCopy.rows({ ...feature, properties: tags }))
      writer.add(SHAPES, [regionId, ...row]);
    surveyBoundary(survey, tags, feature.geometry);
    for (const piece of piecesOf(tags, feature.geometry)) {
      surveyPiece(survey, piece, tags);
      for (const staged of [piece, ...samplePostcode(survey, piece)]) stagePiece(writer, staged);
    }
    if (writer.isFull()) await writer.send();
    if (++read % REPORT_EVERY === 0) report(`Read ${read.toLocaleString('en')} features`);
  }
  for (const town of townsWithoutPoint(survey)) stagePiece(writer, town);
  return survey;
}

async function writePlaces({ client, writer, regionId, report }: Job, survey: Survey): Promise<Counts> {
  const atlas = createAtlas(survey);
  const counts = { streets: 0, addresses: 0, localities: 0, places: 0 };
  let written = 0;
  for await (const sameName of piecesByName(client, writer)) {
    for (const pieces of gatherPlaces(sameName, atlas)) {
      const { kind, houses } = writePlace(writer, [regionId, ++written], pieces, atlas);
      counts[kind === 'street' ? 'streets' : kind === 'locality' ? 'localities' : 'places']++;
      counts.addresses += houses;
      if (writer.isFull()) await writer.send();
      if (written % REPORT_EVERY === 0) report(`Stored ${written.toLocaleString('en')} names`);
    }
  }
  await writer.finish();
  if (written === 0) throw new SetupError('The file holds no named street, address or place.');
  return counts;
}

/** Loads a file as one region of the gazetteer and the map, in place of any region of that name. */
export async function importRegion(
  pool: pg.Pool,
  file: string,
  options: ImportOptions = {},
): Promise<ImportSummary> {
  const { name = regionNameOf(file), onProgress: report = () => {} } = options;
  const summary = await changeGazetteer(pool, async (client) => {
    report(`Reading ${basename(file)}`);
    const replaced = await deleteRegion(client, name);
    const regionId = await createRegion(client, name);
    const job = { client, writer: createCopyWriter(client), regionId, report };
    await startStaging(client);
    const survey = await readRegion(job, await readFeatures(file));
    report('Joining streets and finding their towns');
    const counts = await writePlaces(job, survey);
    report('Indexing words');
    await recordExtent(client, regionId, survey);
    await indexWords(client, regionId);
    await client.query(`ANALYZE ${REGION_TABLES.join(', ')}`);
    return { name, replaced, ...counts };
  });
  // Lets look-ups of words be answered from the index alone.
  await pool.query('VACUUM (SKIP_LOCKED, TRUNCATE false) geo_words');
  return summary;
}
