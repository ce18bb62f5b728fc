import { listTrips, type TripFilters } from '@cab/core/trips/endpoints';
import { FINAL_STATES, OPEN_STATES, type Trip, type TripState } from '@cab/core/trips/schema';
import { useMemo } from 'react';
import { usePages, type Pages } from '../../../store/read';

const GROUPS: Record<string, TripState[]> = { open: OPEN_STATES, waiting: ['unassigned', 'assigned'] };

export type Filters = Partial<Omit<TripFilters, 'state' | 'order' | 'foldSeries'>> & {
  state?: TripState | 'open' | 'waiting';
};

/** Open trips, soonest first, and after them finished ones, latest first: what is nearest to now comes first in both. */
export function useTripList(filters: Filters | null): Pages<Trip> {
  const { state, ...rest } = filters ?? {};
  const among = (states: TripState[]): TripState[] | undefined => {
    const wanted = states.filter((each) => !state || each === state || GROUPS[state]?.includes(each));
    return filters && wanted.length > 0 ? wanted : undefined;
  };
  const openStates = rest.by === 'finished' ? undefined : among(OPEN_STATES);
  const finalStates = among(FINAL_STATES);
  const open = usePages(
    listTrips,
    openStates ? { ...rest, state: openStates, foldSeries: !rest.to && !rest.from && !rest.seriesId } : null,
  );
  const final = usePages(listTrips, finalStates ? { ...rest, state: finalStates, order: 'desc' } : null);

  const moreOpen = !!openStates && open.hasMore;
  const ready = !!filters && (!openStates || !!open.items) && (!finalStates || !!final.items);
  const items = useMemo(() => {
    if (!ready) return undefined;
    // The two lists are fetched apart, so for a moment a trip that has just ended can be in both.
    const finished = new Set(final.items?.map(({ id }) => id));
    const stillOpen = open.items?.filter(({ id }) => !finished.has(id)) ?? [];
    return moreOpen ? stillOpen : [...stillOpen, ...(final.items ?? [])];
  }, [ready, open.items, final.items, moreOpen]);

  return {
    ...(moreOpen || !finalStates ? open : final),
    items,
    error: open.error ?? final.error,
    refetch: () => Promise.all([open.refetch(), final.refetch()]),
  };
}
