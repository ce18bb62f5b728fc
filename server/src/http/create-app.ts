import { readFileSync } from 'node:fs';
import { limits } from '@cab/core/api/limits';
import { notFound } from '@cab/core/api/problem';
import cookie from '@fastify/cookie';
import websocket from '@fastify/websocket';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import type { Services } from '../services.ts';
import { declarePublic, requireDeclaredAccess } from './access.ts';
import { readBodies } from './bodies.ts';
import { serveApiReference } from './openapi.ts';
import { sendProblem, validateWithZod } from './problems.ts';
import { sendSecurityHeaders } from './security-headers.ts';

/** Fastify, with all that every route shares and none of the API's routes. */
export async function createApp({ settings, log, web }: Services): Promise<FastifyInstance> {
  const { TLS_CERT, TLS_KEY, TRUST_PROXY } = settings;
  const app = Fastify({
    loggerInstance: log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: TRUST_PROXY,
    bodyLimit: limits.bodyBytes,
    requestTimeout: 120_000,
    frameworkErrors: sendProblem,
    ...(TLS_CERT && TLS_KEY && { https: { cert: readFileSync(TLS_CERT), key: readFileSync(TLS_KEY) } }),
  });
  app.setValidatorCompiler(validateWithZod);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendProblem);
  requireDeclaredAccess(app);
  sendSecurityHeaders(app, settings);
  readBodies(app);
  await app.register(cookie);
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
