import { exec } from 'node:child_process';
import { mkdtempDisposable, readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { listTrips } from '@cab/core/trips/endpoints';
import { createThrowawayDatabase, dropDatabase } from '@cab/dev/database/throwaway';
import { openDatabase } from '@cab/server/db/database';
import { expect, onTestFinished, test } from 'vitest';
import { busyFirm } from '../support/busy-firm.ts';
import { importTown, ROOT, startProduction, startServerProcess } from '../support/production.ts';
import { rowsOf, sessionWith } from '../support/site.ts';

async function everyRow(url) {
  const site = { database: openDatabase(url) };
  const rows = {};
  for (const { tablename } of await rowsOf(
    site,
    "select tablename from pg_tables where schemaname = 'public'",
  )) {
    rows[tablename] = await rowsOf(site, `select t::text from ${tablename} t order by 1`);
  }
  await site.database.close();
  return rows;
}

test("the manual's backup and restore commands give back every row, and a server that works", async () => {
  const site = await startProduction();
  const restoredUrl = await createThrowawayDatabase();
  onTestFinished(() => Promise.all([site.close(), dropDatabase(restoredUrl)]));
  const [{ owner }] = await Promise.all([
    busyFirm(site, 'First'),
    busyFirm(site, 'Second'),
    importTown(site),
  ]);
  const trips = await owner.call(listTrips);
  await site.stop();

  const [backUp, restore] = (await readFile(join(ROOT, 'docs/operations.md'), 'utf8')).match(
    /^PGOPTIONS=.*/gm,
  );
  await using folder = await mkdtempDisposable(join(tmpdir(), 'backup-'));
  const run = (command, DATABASE_URL) =>
    promisify(exec)(command, { cwd: folder.path, env: { ...process.env, DATABASE_URL } });
  await run(backUp, site.database.url);
  await run(restore, restoredUrl);

  const restored = await everyRow(restoredUrl);
  expect(restored.trips).toHaveLength(4);
  expect(restored).toEqual(await everyRow(site.database.url));
  const server = await startServerProcess({ ...site.environment, DATABASE_URL: restoredUrl });
  expect(await sessionWith(server, owner.token).call(listTrips).finally(server.stop)).toEqual(trips);
});
