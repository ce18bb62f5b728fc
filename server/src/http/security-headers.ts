import { API_ROOT } from '@cab/core/api/endpoint';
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
  // Data needs no page's allowances, and a phone would pay for them with every sync.
  const forData = {
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'strict-transport-security': 'max-age=31536000; includeSubDomains',
    'x-content-type-options': 'nosniff',
    'cross-origin-resource-policy': 'same-origin',
  };
  const forPages = {
    ...forData,
    'content-security-policy': contentSecurityPolicy(settings),
    // MapTiler can tie a key to an origin. No path, with its trip or invite, is ever sent.
    'referrer-policy': 'strict-origin',
    'cross-origin-opener-policy': 'same-origin',
  };
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(request.url.startsWith(API_ROOT) ? forData : forPages);
    done();
  });
}
