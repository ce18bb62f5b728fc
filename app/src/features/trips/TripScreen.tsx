import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function TripScreen(): ReactNode {
  return <Screen title="Trip" />;
}
