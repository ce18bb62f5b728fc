import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function DriverTripScreen(): ReactNode {
  return <Screen title="Trip" />;
}
