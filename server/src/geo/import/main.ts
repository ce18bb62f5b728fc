import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import pg from 'pg';
import { connectionOptions } from '../../db/connection.ts';
import { ensureDatabase } from '../../db/create-database.ts';
import { migrate } from '../../db/migrate.ts';
import { readDatabaseUrl } from '../../settings/settings.ts';
import { runCommand, SetupError } from '../../settings/setup-error.ts';
import { importRegion } from './import-region.ts';
import { changeGazetteer, deleteRegion } from './regions.ts';

type Command = (pool: pg.Pool) => Promise<void>;

const USAGE = `Usage:
  npm run geo:import -- FILE [--name NAME]   load a region, or replace the one of that name
  npm run geo:import -- --list
  npm run geo:import -- --remove NAME

FILE is an OpenStreetMap extract (.osm.pbf, from https://download.geofabrik.de/; needs osmium-tool),
a GeoJSON sequence from "osmium export" (.geojsonseq), or a list of places (.csv).`;

const OPTIONS = {
  name: { type: 'string' },
  remove: { type: 'string' },
  list: { type: 'boolean' },
  help: { type: 'boolean' },
} as const;

async function load(pool: pg.Pool, file: string, name?: string): Promise<void> {
  // npm runs scripts from the project's root, and says here where it was called.
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  const summary = await importRegion(pool, path, { name, onProgress: console.log }).catch((error: Error) => {
    throw error instanceof SetupError ? new SetupError(`${error.message}\nNothing was changed.`) : error;
  });
  const counts = (['streets', 'addresses', 'localities', 'places'] as const).map(
    (kind) => `${summary[kind].toLocaleString('en')} ${kind}`,
  );
  const verb = summary.replaced ? 'Replaced' : 'Imported';
  console.log(
    `${verb} the region "${summary.name}" in ${process.uptime().toFixed(1)} s: ${counts.join(', ')}.`,
  );
}

async function list(pool: pg.Pool): Promise<void> {
  const { rows } = await pool.query(
    'SELECT name, country, imported_at::date AS imported FROM geo_regions ORDER BY name',
  );
  if (rows.length > 0) console.table(rows);
  else console.log('No region has been imported.');
}

async function remove(pool: pg.Pool, name: string): Promise<void> {
  const existed = await changeGazetteer(pool, (client) => deleteRegion(client, name));
  if (!existed) throw new SetupError(`There is no region "${name}". --list shows their names.`);
  console.log(`Removed the region "${name}".`);
}

function readCommand(): Command {
  try {
    const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
    const { name, remove: unwanted } = values;
    const [file, ...more] = positionals;
    if (values.list && !file) return list;
    if (unwanted && !file) return (pool) => remove(pool, unwanted);
    if (file && !unwanted && more.length === 0) return (pool) => load(pool, file, name?.trim() || undefined);
  } catch (error) {
    throw new SetupError(`${(error as Error).message}\n${USAGE}`);
  }
  throw new SetupError(USAGE);
}

await runCommand(async () => {
  const command = readCommand();
  const url = readDatabaseUrl();
  await ensureDatabase(url);
  await migrate(url);
  const pool = new pg.Pool(connectionOptions(url));
  // A broken connection fails its next query, which reports it.
  pool.on('connect', (client) => client.on('error', () => {}));
  await command(pool).finally(() => pool.end());
});
