import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import type { Feature } from 'geojson';
import { SetupError } from '../../settings/setup-error.ts';
import { readGeoJsonSequence } from './read-geojson.ts';

const NO_OSMIUM =
  'Reading an OpenStreetMap extract needs osmium-tool: "apt install osmium-tool", "brew install osmium-tool", or see https://osmcode.org/osmium-tool/.';

interface Run {
  output: Readable;
  /** Settles when osmium ends, with what went wrong if anything did. */
  failure: Promise<SetupError | null>;
}

function osmium(...args: string[]): Run {
  const child = spawn('osmium', args, { stdio: ['ignore', 'pipe', 'pipe'] });
  const failure = Promise.all([once(child, 'close'), text(child.stderr)]).then(
    ([[code, signal], complaint]) => {
      if (code === 0) return null;
      return new SetupError(
        signal
          ? `osmium was stopped by ${signal}. If memory ran out, import a smaller extract.`
          : `The file is cut off or is not an OpenStreetMap extract. osmium says: ${complaint.trim()}`,
      );
    },
    () => new SetupError(NO_OSMIUM),
  );
  return { output: child.stdout, failure };
}

async function outputOf(run: Run): Promise<string> {
  const [output, failure] = await Promise.all([text(run.output), run.failure]);
  if (failure) throw failure;
  return output.trim();
}

export async function* readOsmExtract(file: string): AsyncGenerator<Feature> {
  const extract = resolve(file);
  // This reads the whole file, so a damaged one fails here. Its header can claim an order that it lacks.
  const ordered = await outputOf(osmium('fileinfo', '--extended', '--get=data.objects_ordered', extract));
  const folder = await mkdtemp(join(tmpdir(), 'cab-geo-'));
  try {
    const sorted = ordered === 'yes' ? extract : join(folder, 'sorted.osm.pbf');
    if (sorted !== extract) await outputOf(osmium('sort', '--strategy=multipass', '-o', sorted, extract));
    const run = osmium('export', '--output-format=geojsonseq', sorted);
    yield* readGeoJsonSequence(run.output);
    const failure = await run.failure;
    if (failure) throw failure;
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
