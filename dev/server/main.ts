import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { openDatabase } from '@cab/server/db/database';
import { migrate } from '@cab/server/db/migrate';
import { createGazetteer } from '@cab/server/geo/gazetteer';
import { startHousekeeping } from '@cab/server/housekeeping/housekeeping';
import { createLog } from '@cab/server/http/log';
import { buildServer } from '@cab/server/server';
import type { Services } from '@cab/server/services';
import { readSettings } from '@cab/server/settings/settings';
import { runCommand, SetupError } from '@cab/server/settings/setup-error';
import closeWithGrace from 'close-with-grace';
import getPort, { portNumbers } from 'get-port';
import { databaseUrlWith } from '../database/throwaway.ts';
import { surveyArea } from '../demo/area.ts';
import { foundCompany } from '../demo/company.ts';
import { writeHistory } from '../demo/history.ts';
import { demoSessions } from '../demo/sessions.ts';
import { startSimulation, type Simulation } from '../demo/simulation.ts';
import { emptyDatabase, importStreets, isSeeded, markSeeded } from './database.ts';
import { entrance } from './entrance.ts';
import { createInbox } from './inbox.ts';
import { startMetro } from './metro.ts';
import { refuseOtherHosts } from './own-hosts.ts';

const HOST = '127.0.0.1';
const USAGE = 'Usage: npm run dev [-- --reset] [-- --region FILE]';

function readOptions(): { reset: boolean; extract?: string } {
  try {
    const { reset, region } = parseArgs({
      options: { reset: { type: 'boolean' }, region: { type: 'string' } },
    }).values;
    // npm runs scripts from the project's root, and says here where it was called.
    const extract = region && resolve(process.env.INIT_CWD ?? '.', region);
    if (extract && !existsSync(extract)) throw new Error(`There is no file ${extract}.`);
    return { reset: Boolean(reset || extract), extract };
  } catch (error) {
    throw new SetupError(`${(error as Error).message}\n${USAGE}`);
  }
}

await runCommand(async () => {
  const { reset, extract } = readOptions();
  const url = databaseUrlWith('demo');
  const seeding = !(await isSeeded(url)) || reset;
  const closers: (() => unknown)[] = [];
  closeWithGrace({ delay: 3000, logger: false }, async ({ err }) => {
    if (err) console.error(err);
    for (const close of closers.toReversed()) await close();
  });

  const metro = await startMetro();
  if (seeding) {
    console.log('Making the demo company…');
    await emptyDatabase(url);
  }
  await migrate(url);
  if (seeding) await importStreets(url, extract);

  const port = await getPort({
    host: HOST,
    port: process.env.PORT ? Number(process.env.PORT) : portNumbers(3000, 3020),
  });
  // Nothing else is taken from the environment, which may hold production's settings.
  const settings = readSettings({
    DATABASE_URL: url,
    SECRET_KEY: randomBytes(32).toString('hex'),
    SMTP_HOST: HOST,
    MAIL_FROM: 'dispatch@demo.example',
  });
  const database = openDatabase(url);
  const sessions = demoSessions(database, `http://${HOST}:${port}`);
  const inbox = createInbox();
  const running = Promise.withResolvers<Simulation>();
  const services: Services = {
    settings,
    database,
    mailer: inbox,
    geo: createGazetteer(database.geoPool),
    clock: Date.now,
    log: createLog('error'),
    async web(scope) {
      await scope.register(entrance(settings, sessions, inbox, running.promise));
      await scope.register(metro.proxy);
    },
  };
  const { app } = await buildServer(services);
  app.addHook('onRequest', refuseOtherHosts);
  await app.listen({ host: HOST, port });
  closers.push(
    () => database.close(),
    () => app.close(),
    startHousekeeping(services),
  );

  const area = await surveyArea(database.geoPool, services.geo);
  if (seeding) {
    const { company, owner } = await foundCompany(sessions, area.region.country ?? 'GB');
    await writeHistory(database, company, owner, area);
    await markSeeded(url);
  }
  const simulation = await startSimulation(sessions, area);
  closers.push(() => simulation.stop());
  running.resolve(simulation);

  await metro.ready();
  console.log(`\nThe demo is at http://localhost:${port}/demo/\nCtrl-C stops it.`);
});
