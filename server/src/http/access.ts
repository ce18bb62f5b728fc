import type { Access, Endpoint } from '@cab/core/api/endpoint';
import { limits } from '@cab/core/api/limits';
import { type Refusal, refusal, signedOut } from '@cab/core/api/problem';
import type { Role } from '@cab/core/staff/schema';
import type { FastifyInstance, FastifyRequest, RouteOptions } from 'fastify';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Services } from '../services.ts';
import { type Caller, callerFinder, hashToken } from './find-caller.ts';
import type { Gate } from './overload.ts';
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

/** The one place that decides who may call what. */
export function objectionTo(
  { member }: Caller,
  request: FastifyRequest,
  { access }: Endpoint,
): Refusal | undefined {
  // An outbox names the membership that it was filled under, so that it never follows a user to another company.
  const queuedBy = request.headers['member-id'];
  if (queuedBy && member && queuedBy !== member.id)
    return refusal(401, 'other_membership', 'Sign in again to send this.');
  if (access === 'public' || access === 'user') return undefined;
  if (!member) return refusal(403, 'no_membership', 'You are not a member of a company.');
  return roles[access].allowed.includes(member.role)
    ? undefined
    : refusal(403, 'wrong_role', roles[access].otherwise);
}

export interface Guard {
  /** Empty for a request that has no token. */
  tokenHashOf(request: FastifyRequest): string;
  /** Counts a request against its session's limit. */
  count(caller: Caller): Promise<void>;
  /** Refuses the request or gives its caller, who is null on a public endpoint. */
  admit(request: FastifyRequest, endpoint: Endpoint, counted?: boolean): Promise<Caller | null>;
}

export function accessGuard(services: Services, gate: Gate): Guard {
  const findCaller = callerFinder(services);
  const perMinute = (points: number): RateLimiterMemory =>
    new RateLimiterMemory({ points, duration: 60, keyPrefix: '' });
  const bySession = perMinute(limits.requestsPerMinute.session);
  const uploads = perMinute(limits.requestsPerMinute.uploads);
  const byClient = perMinute(limits.requestsPerMinute.signedOutClient);
  const count: Guard['count'] = ({ sessionId }) => spend(bySession, sessionId, TOO_MANY);

  function tokenHashOf(request: FastifyRequest): string {
    const bearer = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    if (bearer) return hashToken(bearer);
    const token = cookieToken(request);
    if (!token) return '';
    const onlyReads = ['GET', 'HEAD'].includes(request.method) && !request.headers.upgrade;
    if (!onlyReads) requireOwnOrigin(request, services.settings);
    return hashToken(token);
  }

  async function identify(request: FastifyRequest): Promise<Caller> {
    const tokenHash = tokenHashOf(request);
    const caller = tokenHash && (await gate(() => findCaller(tokenHash)));
    if (caller) return caller;
    await spend(byClient, clientOf(request), TOO_MANY);
    throw signedOut();
  }

  return {
    tokenHashOf,
    count,
    async admit(request, endpoint, counted) {
      if (endpoint.access === 'public') {
        await spend(byClient, clientOf(request), TOO_MANY);
        return null;
      }
      const caller = await identify(request);
      if (!counted) await count(caller);
      const objection = objectionTo(caller, request, endpoint);
      if (objection) throw objection;
      if (endpoint.upload && caller.member) await spend(uploads, caller.member.companyId, 'Too many files.');
      return caller;
    },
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
