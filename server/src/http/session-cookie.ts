import { API_ROOT } from '@cab/core/api/endpoint';
import { refusal } from '@cab/core/api/problem';
import { SECOND } from '@cab/core/time/calendar';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Settings } from '../settings/settings.ts';
import { SESSION_LIFE_MS } from './find-caller.ts';

const NAME = 'session';

export function cookieToken(request: FastifyRequest): string | undefined {
  return request.server.parseCookie(request.headers.cookie ?? '')[NAME];
}

/** Sets the cookie for a session's whole life or, given null, clears it. */
export function setSessionCookie(reply: FastifyReply, token: string | null, { PUBLIC_URL }: Settings): void {
  reply.setCookie(NAME, token ?? '', {
    httpOnly: true,
    sameSite: 'strict',
    secure: reply.request.protocol === 'https' || PUBLIC_URL?.startsWith('https:'),
    path: API_ROOT,
    maxAge: token ? SESSION_LIFE_MS / SECOND : 0,
  });
}

/** A browser sends the cookie for other sites' pages too, but names the page's origin. */
export function requireOwnOrigin(request: FastifyRequest, { PUBLIC_URL }: Settings): void {
  const { origin } = request.headers;
  if (
    origin === `${request.protocol}://${request.host}` ||
    (PUBLIC_URL && origin === new URL(PUBLIC_URL).origin)
  )
    return;
  throw refusal(403, 'foreign_origin', "This request did not come from the app's own page.");
}
