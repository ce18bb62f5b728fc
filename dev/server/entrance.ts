import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getMe } from '@cab/core/auth/schema';
import { setSessionCookie } from '@cab/server/http/session-cookie';
import type { Settings } from '@cab/server/settings/settings';
import serveFiles from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';
import { OWNER, setStatus, VISITING_DRIVER } from '../demo/company.ts';
import type { Sessions } from '../demo/sessions.ts';
import type { Simulation } from '../demo/simulation.ts';
import { simulatedGps } from './gps.ts';
import type { Inbox } from './inbox.ts';

/** A browser keeps a cookie per host name, so these three can be open side by side. */
const HOSTS = { owner: 'localhost', driver: '127.0.0.1', newcomer: 'new.localhost' };

const FONTS = {
  regular: '@fontsource/ibm-plex-sans/files/ibm-plex-sans-latin-400-normal.woff2',
  bold: '@fontsource/ibm-plex-sans/files/ibm-plex-sans-latin-600-normal.woff2',
  mono: '@fontsource/ibm-plex-mono/files/ibm-plex-mono-latin-600-normal.woff2',
};

/** The demo's page under /demo: its three ways in, the inbox and the simulated GPS. */
export function entrance(
  settings: Settings,
  sessions: Sessions,
  inbox: Inbox,
  simulation: Promise<Simulation>,
): FastifyPluginAsync {
  async function driverOnDuty(): Promise<string> {
    const { token, call } = await sessions.inBrowser(VISITING_DRIVER.email);
    const { driver } = await call(getMe, {});
    if (driver?.status === 'not_available') await setStatus(call, 'available');
    if (driver) await (await simulation).office.keepBusy(driver.id);
    return token;
  }
  const tokens: Record<string, () => Promise<string | null>> = {
    owner: async () => (await sessions.inBrowser(OWNER.email)).token,
    driver: driverOnDuty,
    newcomer: async () => null,
  };

  return async (scope) => {
    await scope.register(serveFiles, {
      root: join(import.meta.dirname, 'page'),
      prefix: '/demo',
      redirect: true,
    });
    await scope.register(simulatedGps(simulation));
    scope.get('/demo/inbox', async () => inbox.mails());
    for (const [name, file] of Object.entries(FONTS)) {
      scope.get(`/demo/fonts/${name}`, () => readFile(new URL(import.meta.resolve(file))));
    }
    for (const [role, host] of Object.entries(HOSTS)) {
      scope.get(`/demo/enter/${role}`, async (request, reply) => {
        if (request.hostname !== host) return reply.redirect(`http://${host}:${request.port}${request.url}`);
        await simulation;
        const token = await tokens[role]!();
        if (token) setSessionCookie(reply, token, settings);
        return reply.redirect('/');
      });
    }
  };
}
