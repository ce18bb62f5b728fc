import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function BoardScreen(): ReactNode {
  return <Screen title="Board" />;
}
