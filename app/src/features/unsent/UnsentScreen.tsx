import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function UnsentScreen(): ReactNode {
  return <Screen title="Not sent yet" />;
}
