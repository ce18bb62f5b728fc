import type { Endpoint, Input, Output } from '@cab/core/api/endpoint';
import { problemOf, type Problem } from '@cab/core/api/problem';
import { useState } from 'react';
import { useToast } from '../ui/toast';
import { changed } from './account';
import type { Thunk } from './context';
import { useAppDispatch } from './hooks';
import { officeOutbox } from './outbox';
import { problemFrom } from './problems';
import { useResumed, type UnsentMeta } from './unsent';

export type Accepted<T> = { status: 'saved'; data: T } | { status: 'queued' };
export type Outcome<T> = Accepted<T> | { status: 'refused'; problem: Problem };

type Options = {
  clientId?: string;
  timeoutMs?: number;
  /** Lets the write wait in the outbox when the server can't be reached. */
  unsent?: UnsentMeta;
};

const notKept = {
  status: 'refused',
  problem: problemOf(
    503,
    'unreachable',
    'This could be neither sent nor kept on this device. Try again when you are online.',
  ),
} as const;

export function outcomeOf<T>(reply: Promise<T>): Promise<Outcome<T>> {
  return reply.then(
    (data) => ({ status: 'saved', data }),
    (error: unknown) => ({ status: 'refused', problem: problemFrom(error) }),
  );
}

function write<E extends Endpoint>(
  endpoint: E,
  input: Input<E>,
  options: Options,
): Thunk<Promise<Outcome<Output<E>>>> {
  return async (dispatch, getState, { call, services }) => {
    const { clientId = services.newId(), timeoutMs, unsent: meta } = options;
    const { offline } = getState().session;
    const outbox = dispatch(officeOutbox());
    const outcome = await (meta && outbox
      ? outbox.send(endpoint, input, { clientId, meta, offline, timeoutMs }).catch(() => notKept)
      : outcomeOf(call(endpoint, input, { clientId, timeoutMs })));

    // A conflict means that the screen was behind, so it fetches again just as after a change.
    const behind = outcome.status === 'refused' && [404, 409].includes(outcome.problem.status);
    if (behind || (outcome.status === 'saved' && endpoint.method !== 'GET'))
      await dispatch(changed(endpoint.topics ?? []));
    return outcome;
  };
}

type Write<E extends Endpoint, O> = [(input: Input<E>, options?: O) => Promise<Outcome<Output<E>>>, boolean];

/** Sends a change, then fetches again all that it touched. The second value says that it is on its way. */
export function useWrite<E extends Endpoint>(endpoint: E): Write<E, Options> {
  const dispatch = useAppDispatch();
  const resumed = useResumed();
  const [busy, setBusy] = useState(false);
  return [
    async (input, options = {}) => {
      setBusy(true);
      const outcome = await dispatch(write(endpoint, input, options)).finally(() => setBusy(false));
      if (resumed && options.unsent?.form && outcome.status !== 'refused')
        await dispatch(officeOutbox())?.remove(resumed.clientId);
      return outcome;
    },
    busy,
  ];
}

/** `useWrite` for a button with no form: a toast tells what came of it. */
export function useAction<E extends Endpoint>(endpoint: E): Write<E, Options & { done?: string }> {
  const [send, busy] = useWrite(endpoint);
  const tell = useOutcomeToast();
  return [
    async (input, options) => {
      const outcome = await send(input, options);
      tell(outcome, options?.done);
      return outcome;
    },
    busy,
  ];
}

export function useOutcomeToast(): (outcome: Outcome<unknown>, done?: string) => void {
  const toast = useToast();
  return (outcome, done) => {
    if (outcome.status === 'refused') toast(outcome.problem.detail, { tone: 'red' });
    else if (outcome.status === 'queued')
      toast('Kept on this device. It goes as soon as you are back online.', { tone: 'amber' });
    else if (done) toast(done);
  };
}
