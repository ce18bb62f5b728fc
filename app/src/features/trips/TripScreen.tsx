import type { ReactNode } from 'react';
import { useParams } from '../../navigation/go';
import { useOffline } from '../../store/hooks';
import { TripDetail } from './detail/TripDetail';
import { useTripList } from './list/trip-list';

export function TripScreen(): ReactNode {
  const [{ tripId }] = useParams<'Trip'>();
  const lastLoaded = useTripList(useOffline() ? {} : null).items;
  return <TripDetail key={tripId} tripId={tripId} listed={lastLoaded?.find(({ id }) => id === tripId)} />;
}
