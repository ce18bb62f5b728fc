import type { GeoService } from '@cab/core/geo/schema';
import { createThrowawayDatabase, dropDatabase } from '@cab/dev/database/throwaway';
import { smtpMailer } from '@cab/server/auth/mailer';
import { connect } from '@cab/server/db/connection';
import { openDatabase } from '@cab/server/db/database';
import { migrate } from '@cab/server/db/migrate';
import { createGazetteer } from '@cab/server/geo/gazetteer';
import { createLog } from '@cab/server/http/log';
import { buildServer } from '@cab/server/server';
import type { Services } from '@cab/server/services';
import { readSettings } from '@cab/server/settings/settings';
import { startMailbox } from './mailbox.ts';
import { environmentFor } from './site.ts';

/** A clock that runs, and that a test can put forward or set. */
function movableClock() {
  let offset = 0;
  return {
    now: () => Date.now() + offset,
    /** The ISO instant this many milliseconds from now. */
    at: (fromNow = 0) => new Date(Date.now() + offset + fromNow).toISOString(),
    advance: (ms: number) => void (offset += ms),
    set: (instant: string) => void (offset = Date.parse(instant) - Date.now()),
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** The real server in this process, on a free port, with a database and an SMTP server of its own. */
export async function startServer(
  options: {
    geo?: GeoService;
    log?: Services['log'];
    environment?: Record<string, string>;
    /** SQL that fills the database before the migrations run. */
    restore?: string;
  } = {},
) {
  const [databaseUrl, mailbox] = await Promise.all([createThrowawayDatabase(), startMailbox()]);
  if (options.restore) {
    const client = await connect(databaseUrl);
    await client.query(options.restore).finally(() => client.end());
  }
  await migrate(databaseUrl);
  const settings = readSettings({ ...environmentFor(databaseUrl, mailbox), ...options.environment });
  const database = openDatabase(databaseUrl);
  const clock = movableClock();
  const api = await buildServer({
    settings,
    database,
    mailer: smtpMailer(settings),
    geo: options.geo ?? createGazetteer(database.geoPool),
    clock: clock.now,
    log: options.log ?? createLog('silent'),
  });
  api.app.addHook('onError', async (request, _reply, error) => {
    if (!('problem' in error) && !error.statusCode && !options.log)
      console.error(request.method, request.url, error);
  });
  const url = await api.app.listen({ host: '127.0.0.1', port: 0 });
  return {
    url,
    mailbox,
    database,
    clock,
    api,
    async close() {
      await api.app.close();
      await Promise.all([database.close(), mailbox.close()]);
      await dropDatabase(databaseUrl);
    },
  };
}
