import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { notFound } from '@cab/core/api/problem';
import serveFiles from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';

const NAMED_BY_CONTENT = /[0-9a-f]{32}/;

/** Serves the built web app. Each screen has a URL, so any address that is no file gets the app's page. */
export function webApp(root: string): FastifyPluginAsync {
  return async (scope) => {
    if (!existsSync(join(root, 'index.html'))) {
      return scope.log.warn('The web app is not built, so only the API is served. Run `npm run build`.');
    }
    scope.addHook('onRequest', async (request, reply) => {
      const lasting = NAMED_BY_CONTENT.test(request.url.replace(/\?.*/, ''));
      reply.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    });
    await scope.register(serveFiles, { root, preCompressed: true, cacheControl: false });
    scope.setNotFoundHandler((request, reply) => {
      if (request.method !== 'GET' || /^[^?]*\./.test(request.url)) throw notFound('file');
      return reply.header('cache-control', 'no-cache').sendFile('index.html');
    });
  };
}
