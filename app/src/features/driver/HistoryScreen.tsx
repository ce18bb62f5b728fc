import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function HistoryScreen(): ReactNode {
  return <Screen title="History" />;
}
