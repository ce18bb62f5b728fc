import type { Endpoint, Input, Output } from '@cab/core/api/endpoint';
import type { Problem } from '@cab/core/api/problem';
import { useState } from 'react';
import { useToast } from '../ui/toast';
import { changed } from './account';
import type { Thunk } from './context';
import { useAppDispatch } from './hooks';
import { problemFrom } from './problems';

export type Accepted<T> = { status: 'saved'; data: T } | { status: 'queued' };
export type Outcome<T> = Accepted<T> | { status: 'refused'; problem: Problem };

/** How a write is listed under "Not sent yet", and what it comes back with if it is refused. */
type Unsent = {
  title: string;
  form?: 'TripForm' | 'DriverForm' | 'CarForm' | 'CustomerForm' | 'Places';
  params?: Record<string, string | undefined>;
  typing?: object;
};

type Options = {
  clientId?: string;
  timeoutMs?: number;
  /** Lets the write wait in the outbox when the server can't be reached. */
  unsent?: Unsent;
};

function write<E extends Endpoint>(
  endpoint: E,
  input: Input<E>,
  options: Options,
): Thunk<Promise<Outcome<Output<E>>>> {
  return async (dispatch, _, { call, services }) => {
    const { clientId = services.newId(), timeoutMs } = options;
    try {
      const data = await call(endpoint, input, { clientId, timeoutMs });
      if (endpoint.method !== 'GET') await dispatch(changed(endpoint.topics ?? []));
      return { status: 'saved', data };
    } catch (error) {
      const problem = problemFrom(error);
      if (problem.status === 409 || problem.status === 404) void dispatch(changed(endpoint.topics ?? []));
      return { status: 'refused', problem };
    }
  };
}

type Write<E extends Endpoint, O> = [(input: Input<E>, options?: O) => Promise<Outcome<Output<E>>>, boolean];

/** Sends a change, then fetches again all that it touched. The second value says that it is on its way. */
export function useWrite<E extends Endpoint>(endpoint: E): Write<E, Options> {
  const dispatch = useAppDispatch();
  const [busy, setBusy] = useState(false);
  return [
    (input, options = {}) => {
      setBusy(true);
      return dispatch(write(endpoint, input, options)).finally(() => setBusy(false));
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
      toast('Not sent yet. It goes as soon as you are back online.', { tone: 'amber' });
    else if (done) toast(done);
  };
}
