import type { Access, Endpoint } from '@cab/core/api/endpoint';
import { limits } from '@cab/core/api/limits';
import { refusal, signedOut } from '@cab/core/api/problem';
import type { Role } from '@cab/core/staff/schema';
import type { FastifyInstance, FastifyRequest, RouteOptions } from 'fastify';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Services } from '../services.ts';
import { type Caller, callerFinder } from './find-caller.ts';
import { clientOf, spend } from './rate-limit.ts';
import { cookieToken, requireOwnOrigin } from './session-cookie.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
}

const roles: Record<Exclude<Access, 'public' | 'user'>, { allowed: Role[]; otherwise: string }> = {
  member: { allowed: ['owner', 'dispatcher', 'driver'], otherwise: 'Only a member can do this.' },
  driver: { allowed: ['driver'], otherwise: 'Only a driver can do this.' },
  office: { allowed: ['owner', 'dispatcher'], otherwise: 'Only the office can do this.' },
  owner: { allowed: ['owner'], otherwise: 'Only an owner can do this.' },
};

const TOO_MANY = 'Too many requests.';

/** The one place that decides who may call what. Gives the caller, or null on a public endpoint. */
export function accessGuard(
  services: Services,
): (request: FastifyRequest, endpoint: Endpoint) => Promise<Caller | null> {
  const findCaller = callerFinder(services);
  const perMinute = (points: number): RateLimiterMemory => new RateLimiterMemory({ points, duration: 60 });
  const bySession = perMinute(limits.requestsPerMinute.session);
  const uploads = perMinute(limits.requestsPerMinute.uploads);
  const byClient = perMinute(limits.requestsPerMinute.signedOutClient);

  async function identify(request: FastifyRequest): Promise<Caller> {
    const bearer = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    const token = bearer ?? cookieToken(request);
    const onlyReads = ['GET', 'HEAD'].includes(request.method) && !request.headers.upgrade;
    if (token && !bearer && !onlyReads) requireOwnOrigin(request, services.settings);
    const caller = token ? await findCaller(token) : undefined;
    if (caller) return caller;
    await spend(byClient, clientOf(request), TOO_MANY);
    throw signedOut();
  }

  return async (request, { access, upload }) => {
    if (access === 'public') {
      await spend(byClient, clientOf(request), TOO_MANY);
      return null;
    }
    const caller = await identify(request);
    await spend(bySession, caller.sessionId, TOO_MANY);
    // An outbox names the membership that it was filled under, so that it never follows a user to another company.
    const queuedBy = request.headers['member-id'];
    if (queuedBy && caller.member && queuedBy !== caller.member.id)
      throw refusal(401, 'other_membership', 'Sign in again to send this.');
    if (access === 'user') return caller;
    if (!caller.member) throw refusal(403, 'no_membership', 'You are not a member of a company.');
    if (!roles[access].allowed.includes(caller.member.role))
      throw refusal(403, 'wrong_role', roles[access].otherwise);
    if (upload) await spend(uploads, caller.member.companyId, 'Too many files.');
    return caller;
  };
}

/** Makes start-up fail if any route has not said who may call it. */
export function requireDeclaredAccess(app: FastifyInstance): void {
  const routes: RouteOptions[] = [];
  app.addHook('onRoute', (route) => void routes.push(route));
  app.addHook('onReady', async () => {
    const silent = routes.find((route) => !route.config?.access);
    if (silent) throw new Error(`${silent.method} ${silent.url} does not declare who may call it.`);
  });
}

/** Declares the routes of a scope public: for plugins that serve pages, and no company's data. */
export function declarePublic(scope: FastifyInstance): void {
  scope.addHook('onRoute', (route) => {
    route.config = { ...route.config, access: 'public' };
  });
}
