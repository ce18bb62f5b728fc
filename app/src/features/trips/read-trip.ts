import { getTrip } from '@cab/core/trips/endpoints';
import type { Trip } from '@cab/core/trips/schema';
import { useState } from 'react';
import { useOffline } from '../../store/hooks';
import { useRead, type Read } from '../../store/read';
import { useTripList } from './list/trip-list';

/** One trip, live. Offline, one that was never opened comes from the lists as they were last loaded. */
export function useTrip(id: string | undefined): Read<Trip> {
  const read = useRead(getTrip, id ? { params: { id } } : null);
  const missing = useOffline() && !!id && !read.data;
  const open = useTripList(missing ? { state: 'open' } : null).items ?? [];
  const all = useTripList(missing ? {} : null).items ?? [];

  // Held, so that a form which started from it is not taken away when the network returns.
  const [listed, setListed] = useState<Trip>();
  const found = [...open, ...all].find((trip) => trip.id === id);
  if (found && found.id !== listed?.id) setListed(found);
  return { ...read, data: read.data ?? (listed?.id === id ? listed : undefined) };
}
