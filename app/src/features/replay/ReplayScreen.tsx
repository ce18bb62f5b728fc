import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function ReplayScreen(): ReactNode {
  return <Screen title="Replay" />;
}
