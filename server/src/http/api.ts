import type { Readable } from 'node:stream';
import { API_ROOT, type Endpoint, type Output, type Parsed } from '@cab/core/api/endpoint';
import { id } from '@cab/core/api/fields';
import { limits } from '@cab/core/api/limits';
import { Refusal } from '@cab/core/api/problem';
import { toInstant } from '@cab/core/time/calendar';
import type { WebSocket } from '@fastify/websocket';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import { CONNECT_WITHIN_MS } from '../db/connection.ts';
import type { Tx } from '../db/database.ts';
import { takingTurns } from '../db/turns.ts';
import { publishing, type Work } from '../live/work.ts';
import type { Services } from '../services.ts';
import { accessGuard } from './access.ts';
import type { Caller, MemberCaller } from './find-caller.ts';
import { idempotencyKey, type Outcome, writeOnce } from './idempotency.ts';
import { routeSchema } from './openapi.ts';
import { overloadGate } from './overload.ts';
import { callerPresumer, type Presumption } from './presume-caller.ts';

type CompanyEndpoint = Endpoint & { access: 'member' | 'driver' | 'office' | 'owner' };
type CallerOf<E extends Endpoint> = E['access'] extends 'public'
  ? null
  : E['access'] extends 'user'
    ? Caller
    : MemberCaller;

/** A request that has passed the access check and validation. */
export type Asked<E extends Endpoint> = Parsed<E> & {
  caller: CallerOf<E>;
  now: string;
  /** The id for a record that this request creates: its `clientId`, if it sent one. */
  newId(): string;
  request: FastifyRequest;
  reply: FastifyReply;
};

/** Looks a presumed caller up. It refuses the request, or gives it with the caller as of now. */
export type Confirm<E extends Endpoint> = () => Promise<Asked<E>>;

type CsvHandler<E extends Endpoint> = (asked: Asked<E>) => Promise<Readable | string>;

/** How a feature registers its endpoints. */
export interface Api {
  app: FastifyInstance;
  services: Services;
  endpoints: Endpoint[];
  /** Runs in one transaction, confined to the caller's company. */
  route<E extends CompanyEndpoint>(
    endpoint: E,
    handler: (work: Work, asked: Asked<E>) => Promise<Output<E>>,
  ): void;
  /** Runs in one transaction across companies, for a user who may belong to none. `before` runs outside it. */
  userRoute<E extends Endpoint & { access: 'user' }>(
    endpoint: E,
    handler: (tx: Tx, asked: Asked<E>) => Promise<Output<E>>,
    before?: (asked: Asked<E>) => Promise<void>,
  ): void;
  /** Opens no transaction. The handler may send the reply itself, and return it. */
  bareRoute<E extends Endpoint>(
    endpoint: E,
    handler: (asked: Asked<E>) => Promise<Output<E> | FastifyReply>,
  ): void;
  /**
   * Opens no transaction, and may give the handler a caller from memory, whose access has since ended. The handler
   * answers and changes nothing unless it has called `confirm`, or its own statement proves session and membership unchanged.
   */
  presumingRoute<E extends CompanyEndpoint>(
    endpoint: E,
    handler: (asked: Asked<E>, confirm: Confirm<E>) => Promise<Output<E>>,
  ): void;
  socketRoute(endpoint: CompanyEndpoint, handler: (socket: WebSocket, caller: MemberCaller) => void): void;
  /** Answers a list or report in place of its route when the caller accepts CSV. Opens no transaction. */
  csv<E extends CompanyEndpoint>(endpoint: E, handler: CsvHandler<E>): void;
  /** What an endpoint's own route would answer, so that an export reads by the same rules. */
  answer<E extends Endpoint>(endpoint: E, asked: Asked<E>): Promise<Output<E>>;
}

function settle(outcome: Outcome): never {
  if (outcome.refused) throw new Refusal(outcome.reply);
  return outcome.reply as never;
}

export function createApi(app: FastifyInstance, services: Services): Api {
  const { database, clock } = services;
  const gate = overloadGate(limits.requestsInFlight);
  const guard = accessGuard(services, gate);
  const presume = callerPresumer(guard, clock);
  // Every session lookup needs a crossing connection, so no company may hold them all waiting for its own locks.
  const inTurn = takingTurns(2, CONNECT_WITHIN_MS);
  const endpoints: Endpoint[] = [];
  const handlers = new Map<Endpoint, unknown>();
  const csvHandlers = new Map<Endpoint, unknown>();
  app.decorateRequest('caller', null).decorateRequest('presumption', null);

  function register(
    endpoint: Endpoint,
    handling: Pick<RouteOptions, 'handler'> & Partial<RouteOptions>,
  ): void {
    endpoints.push(endpoint);
    app.route({
      method: endpoint.method,
      url: API_ROOT + endpoint.path,
      config: { access: endpoint.access },
      schema: routeSchema(endpoint),
      bodyLimit: endpoint.upload ? limits.uploadBytes : limits.bodyBytes,
      onRequest: async (request) => request.setDecorator('caller', await guard.admit(request, endpoint)),
      ...handling,
    });
  }

  function begin<E extends Endpoint>(endpoint: E, reply: FastifyReply, caller: Caller | null): Asked<E> {
    const { request } = reply;
    const { params, query, body } = request;
    const newId = (): string => id.safeParse(idempotencyKey(request)).data ?? crypto.randomUUID();
    reply
      .code(endpoint.status ?? (endpoint.response || endpoint.download ? 200 : 204))
      .header('cache-control', 'no-store');
    return { params, query, body, caller, now: toInstant(clock()), newId, request, reply } as Asked<E>;
  }

  const bareRoute: Api['bareRoute'] = (endpoint, handler) => {
    handlers.set(endpoint, handler);
    register(endpoint, {
      handler: (request, reply) => {
        const asked = begin(endpoint, reply, request.getDecorator('caller'));
        const csv = request.headers.accept?.includes('text/csv') && csvHandlers.get(endpoint);
        if (!csv) return gate(() => handler(asked));
        reply.type('text/csv; charset=utf-8');
        return gate(() => (csv as CsvHandler<typeof endpoint>)(asked));
      },
    });
  };

  return {
    app,
    services,
    endpoints,
    bareRoute,
    route: (endpoint, handler) =>
      bareRoute(endpoint, (asked) => {
        const caller = asked.caller as MemberCaller;
        const scope = {
          companyId: caller.company.id,
          company: caller.company,
          actor: caller.member,
          now: asked.now,
        };
        return database
          .inCompany(scope.companyId, (tx) =>
            writeOnce(tx, { ...asked, caller }, () =>
              publishing({ ...scope, tx }, (work) => handler(work, asked)),
            ),
          )
          .then(settle);
      }),
    userRoute: (endpoint, handler, before) =>
      bareRoute(endpoint, async (asked) => {
        await before?.(asked);
        const caller = asked.caller as Caller;
        return inTurn(caller.company?.id ?? caller.userId, () =>
          database.acrossCompanies
            .transaction()
            .execute((tx) => writeOnce(tx, { ...asked, caller }, () => handler(tx, asked))),
        ).then(settle);
      }),
    presumingRoute: (endpoint, handler) =>
      register(endpoint, {
        onRequest: async (request) => request.setDecorator('presumption', await presume(request, endpoint)),
        handler(request, reply) {
          const { caller, confirm } = request.getDecorator<Presumption>('presumption');
          return gate(() =>
            handler(begin(endpoint, reply, caller), async () => begin(endpoint, reply, await confirm())),
          );
        },
        async errorHandler(error, request) {
          // Whoever has lost access is told so, whatever else is wrong with the request.
          if (error.statusCode && error.statusCode < 500)
            await request.getDecorator<Presumption | null>('presumption')?.confirm();
          throw error;
        },
      }),
    socketRoute: (endpoint, handler) =>
      register(endpoint, {
        wsHandler: (socket, request) => handler(socket, request.getDecorator('caller')),
        handler: (_request, reply) => reply.code(426).header('upgrade', 'websocket').send(),
      }),
    answer: (endpoint, asked) => (handlers.get(endpoint) as (asked: unknown) => never)(asked),
    csv: (endpoint, handler) => void csvHandlers.set(endpoint, handler),
  };
}
