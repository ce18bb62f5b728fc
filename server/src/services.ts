import type { GeoService } from '@cab/core/geo/schema';
import type { FastifyPluginAsync } from 'fastify';
import type { Logger } from 'pino';
import type { Mailer } from './auth/mailer.ts';
import type { Database } from './db/database.ts';
import type { Settings } from './settings/settings.ts';

/** All that touches the world. An entry point hands these in. */
export interface Services {
  settings: Settings;
  database: Database;
  mailer: Mailer;
  geo: GeoService;
  /** Milliseconds since 1970. */
  clock(): number;
  log: Logger;
  /** Serves the web app: everything outside `/api`, to anyone. */
  web?: FastifyPluginAsync;
}
