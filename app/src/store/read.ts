import { pathOf } from '@cab/client/api/caller';
import type { Endpoint, Input, ItemOf, Output } from '@cab/core/api/endpoint';
import type { Page } from '@cab/core/api/fields';
import type { Problem } from '@cab/core/api/problem';
import type { SerializedError } from '@reduxjs/toolkit';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { createContext, use, useMemo, useState } from 'react';
import type { z } from 'zod';
import { api, isGone, requestOf } from './api';

/** A screen that is out of view stays mounted. */
export const InViewContext = createContext(true);

/** A screen that has been left keeps what it shows, and catches up when it returns. */
function useLeft(): boolean {
  const inView = use(InViewContext);
  const [seen, setSeen] = useState(inView);
  if (inView && !seen) setSeen(true);
  return seen && !inView;
}

type Options = {
  /** Goes on showing the last reply while a changed input is fetched, as under a search box. */
  keepPrevious?: boolean;
  /** For what changes with the clock alone. */
  pollMs?: number;
};

type Status = {
  error: (Problem & { message: string }) | undefined;
  fetching: boolean;
  refetch: () => unknown;
};
export type Read<T> = Status & { data: T | undefined };
export type Pages<T> = Status & {
  items: T[] | undefined;
  /** Changes when the items are those of another filter. */
  listKey: string | undefined;
  hasMore: boolean;
  loadMore: () => void;
  loadingMore: boolean;
};

function statusOf(query: {
  error?: Problem | SerializedError;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch: () => unknown;
}): Status {
  const problem = query.error && 'detail' in query.error ? query.error : undefined;
  return {
    error: problem && { ...problem, message: problem.detail },
    fetching: query.isFetching,
    refetch: () => query.isUninitialized || query.refetch(),
  };
}

/** Reads an endpoint and keeps the reply fresh. With a null input it reads nothing. */
export function useRead<E extends Endpoint>(
  endpoint: E,
  input: Input<E> | null,
  options: Options = {},
): Read<Output<E>> {
  const left = useLeft();
  const query = api.useReadQuery(input && !left ? requestOf(endpoint, input) : skipToken, {
    pollingInterval: options.pollMs,
    refetchOnMountOrArgChange: options.pollMs !== undefined,
  });
  const status = statusOf(query);
  const answers =
    input &&
    !isGone(status.error) &&
    (query.data?.path === pathOf(endpoint, input) || (options.keepPrevious && !status.error));
  return { ...status, data: answers ? (query.data?.value as Output<E>) : undefined };
}

/** Reads a list page by page. While another filter loads, the last list stays. */
export function usePages<E extends Endpoint & { query: z.ZodObject }>(
  endpoint: E,
  filter: z.input<E['query']> | null,
): Pages<ItemOf<E>> {
  const left = useLeft();
  const input = { query: filter } as unknown as Input<E>;
  // A list that paused would come back as its first page alone, and lose the reader's place.
  const [scrolled, setScrolled] = useState(false);
  const query = api.usePagesInfiniteQuery(
    filter && (!left || scrolled) ? requestOf(endpoint, input) : skipToken,
  );
  if (scrolled !== (query.data?.pages[1] !== undefined)) setScrolled(!scrolled);
  const status = statusOf(query);
  const answers = filter && (!status.error || query.data?.pages[0]?.path === pathOf(endpoint, input));
  const pages = answers ? query.data?.pages : undefined;
  return {
    ...status,
    items: useMemo(() => pages?.flatMap(({ value }) => (value as Page<ItemOf<E>>).items), [pages]),
    listKey: pages?.[0]?.path,
    hasMore: query.hasNextPage,
    loadingMore: query.isFetchingNextPage,
    loadMore: () => void (query.hasNextPage && query.fetchNextPage()),
  };
}
