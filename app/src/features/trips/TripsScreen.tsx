import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function TripsScreen(): ReactNode {
  return <Screen title="Trips" />;
}
