import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function DriverTripsScreen(): ReactNode {
  return <Screen title="Trips" />;
}
