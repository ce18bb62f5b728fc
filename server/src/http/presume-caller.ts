import type { Endpoint } from '@cab/core/api/endpoint';
import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { type Guard, objectionTo } from './access.ts';
import type { Caller } from './find-caller.ts';
import { keepingInStep } from './in-step.ts';

const CALLERS_KEPT = 25_000;

export interface Presumption {
  /** As last looked up, and the same object until the next lookup. */
  caller: Caller;
  /** Gives the caller as of this request, or refuses it. */
  confirm(): Promise<Caller>;
}

/** Spares a session's lookup where it can. It refuses nobody from memory. */
export function callerPresumer(
  guard: Guard,
  clock: () => number,
): (request: FastifyRequest, endpoint: Endpoint) => Promise<Presumption> {
  const known = new LRUCache<string, Caller>({ max: CALLERS_KEPT });

  async function lookUp(
    request: FastifyRequest,
    endpoint: Endpoint,
    key: string,
    counted: boolean,
  ): Promise<Caller> {
    known.delete(key);
    const caller = (await guard.admit(request, endpoint, counted)) as Caller;
    known.set(key, caller);
    return caller;
  }

  const inStep = keepingInStep();
  return async (request, endpoint) => {
    await inStep();
    const key = guard.tokenHashOf(request);
    const last = known.get(key);
    if (last && clock() <= last.extendAt && !objectionTo(last, request, endpoint)) {
      await guard.count(last);
      return { caller: last, confirm: () => lookUp(request, endpoint, key, true) };
    }
    const caller = await lookUp(request, endpoint, key, false);
    return { caller, confirm: async () => caller };
  };
}
