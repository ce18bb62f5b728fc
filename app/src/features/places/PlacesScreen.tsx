import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function PlacesScreen(): ReactNode {
  return <Screen title="Saved places" />;
}
