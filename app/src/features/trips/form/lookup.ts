import { pathOf } from '@cab/client/api/caller';
import type { Endpoint, Input, ItemOf } from '@cab/core/api/endpoint';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAppDispatch } from '../../../store/hooks';

/** With a caller on the line, going on without suggestions beats waiting for them. */
const PATIENCE_MS = 6000;

/** Gives null when the server did not answer. */
export type Find = <E extends Endpoint>(endpoint: E, input: Input<E>) => Promise<ItemOf<E>[] | null>;

export function useFind(): Find {
  const call = useAppDispatch()((_dispatch, _getState, context) => context.call);
  return (endpoint, input) =>
    call(endpoint, input, { timeoutMs: PATIENCE_MS }).then(
      (reply) => (reply as { items: ItemOf<typeof endpoint>[] }).items,
      () => null,
    );
}

type Lookup<T> = { items: T[]; loading: boolean; failed: boolean };

/**
 * The options for what is typed now, and never those for an earlier text. Unlike a read, it ignores live updates,
 * so that no option moves while the dispatcher is choosing.
 */
export function useLookup<E extends Endpoint>(
  endpoint: E,
  input: Input<E> | null,
  delayMs: number,
): Lookup<ItemOf<E>> {
  const find = useFind();
  const path = input && pathOf(endpoint, input);
  const [answer, setAnswer] = useState<{ path: string; items: ItemOf<E>[] | null }>();

  const ask = useEffectEvent((asked: string) => {
    let wanted = true;
    const timer = setTimeout(async () => {
      const items = await find(endpoint, input as Input<E>);
      if (wanted) setAnswer({ path: asked, items });
    }, delayMs);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  });
  useEffect(() => (path ? ask(path) : undefined), [path]);
  if (answer && answer.path !== path) setAnswer(undefined);

  const items = answer?.path === path ? answer.items : undefined;
  return { items: items ?? [], loading: !!path && items === undefined, failed: items === null };
}
