import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings/settings.ts';

function contentSecurityPolicy({ MAPTILER_KEY }: Settings): string {
  const mapHost = MAPTILER_KEY ? ' https://api.maptiler.com' : '';
  return [
    "default-src 'self'",
    "script-src 'self'",
    "style-src 'self' 'unsafe-inline'",
    `connect-src 'self'${mapHost}`,
    `img-src 'self' data: blob:${mapHost}`,
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');
}

export function sendSecurityHeaders(app: FastifyInstance, settings: Settings): void {
  const headers = {
    'content-security-policy': contentSecurityPolicy(settings),
    'strict-transport-security': 'max-age=31536000; includeSubDomains',
    'x-content-type-options': 'nosniff',
    // MapTiler can tie a key to an origin. No path, with its trip or invite, is ever sent.
    'referrer-policy': 'strict-origin',
    'cross-origin-opener-policy': 'same-origin',
    'cross-origin-resource-policy': 'same-origin',
  };
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
}
