import type { ReactNode } from 'react';
import { useParams } from '../../navigation/go';
import { TripDetail } from './detail/TripDetail';

export function TripScreen(): ReactNode {
  const [{ tripId }] = useParams<'Trip'>();
  return <TripDetail key={tripId} tripId={tripId} />;
}
