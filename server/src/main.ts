import './tune-v8.ts';
import { join } from 'node:path';
import closeWithGrace from 'close-with-grace';
import { smtpMailer } from './auth/mailer.ts';
import { ensureDatabase } from './db/create-database.ts';
import { openDatabase } from './db/database.ts';
import { migrate } from './db/migrate.ts';
import { probeWall } from './db/wall.ts';
import { createGazetteer } from './geo/gazetteer.ts';
import { startHousekeeping } from './housekeeping/housekeeping.ts';
import { createLog } from './http/log.ts';
import { serveMetrics } from './http/metrics.ts';
import { webApp } from './http/web-app.ts';
import { buildServer } from './server.ts';
import type { Services } from './services.ts';
import { readSettings } from './settings/settings.ts';
import { runCommand, SetupError } from './settings/setup-error.ts';

const DRAIN_MS = 20_000;

await runCommand(async () => {
  const settings = readSettings();
  const { DATABASE_URL, HOST: host, PORT: port, METRICS_PORT } = settings;
  await ensureDatabase(DATABASE_URL);
  await migrate(DATABASE_URL);
  const database = openDatabase(DATABASE_URL);
  await probeWall(database);

  const log = createLog(settings.LOG_LEVEL);
  const services: Services = {
    settings,
    database,
    mailer: smtpMailer(settings),
    geo: createGazetteer(database.geoPool),
    clock: Date.now,
    log,
    web: webApp(join(import.meta.dirname, '../../app/dist')),
  };
  const { app } = await buildServer(services);
  if (METRICS_PORT) await serveMetrics(app, METRICS_PORT);

  const stopHousekeeping = startHousekeeping(services);
  closeWithGrace({ delay: DRAIN_MS, logger: log }, async ({ err }) => {
    if (err) log.fatal({ err }, 'Stopping after an error');
    await Promise.all([app.close(), stopHousekeeping()]);
    await database.close();
  });
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw error.syscall
      ? new SetupError(`Can't listen on ${host}:${port} (${error.code}). Set HOST or PORT.`)
      : error;
  });
});
