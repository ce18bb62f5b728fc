import { readFileSync } from 'node:fs';
import { limits } from '@cab/core/api/limits';
import { notFound } from '@cab/core/api/problem';
import cookie from '@fastify/cookie';
import websocket from '@fastify/websocket';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import { z } from 'zod';
import type { Services } from '../services.ts';
import { declarePublic, requireDeclaredAccess } from './access.ts';
import { readBodies } from './bodies.ts';
import { serveApiReference } from './openapi.ts';
import { sendProblem, validateWithZod } from './problems.ts';
import { sendSecurityHeaders } from './security-headers.ts';

/** A reply holds the fields that its endpoint declares, and no others. */
function serializeWithZod({ schema }: { schema: z.ZodType }): (reply: unknown) => string {
  const compiled = z.compile(schema);
  return (reply) => JSON.stringify(compiled.parse(reply));
}

/** Fastify, with all that every route shares and none of the API's routes. */
export async function createApp({ settings, log, web }: Services): Promise<FastifyInstance> {
  const { TLS_CERT, TLS_KEY, TRUST_PROXY } = settings;
  const app = Fastify({
    loggerInstance: log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    // Requests are not logged, so none needs a logger of its own.
    childLoggerFactory: (logger) => logger,
    trustProxy: TRUST_PROXY,
    bodyLimit: limits.bodyBytes,
    requestTimeout: 120_000,
    frameworkErrors: sendProblem,
    ...(TLS_CERT && TLS_KEY && { https: { cert: readFileSync(TLS_CERT), key: readFileSync(TLS_KEY) } }),
  });
  app.setValidatorCompiler(validateWithZod);
  app.setSerializerCompiler(serializeWithZod);
  app.setErrorHandler(sendProblem);
  requireDeclaredAccess(app);
  sendSecurityHeaders(app, settings);
  readBodies(app);
  await app.register(cookie, { hook: false });
  await app.register(websocket, { options: { maxPayload: 1024 } });
  await serveApiReference(app);
  await app.register(
    async (scope) =>
      scope.setNotFoundHandler((request, reply) => sendProblem(notFound('address'), request, reply)),
    { prefix: '/api' },
  );
  if (web) {
    await app.register(async (scope, options) => {
      declarePublic(scope);
      await web(scope, options);
    });
  }
  return app;
}
