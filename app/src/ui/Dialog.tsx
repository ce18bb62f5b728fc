import type { ReactNode } from 'react';
import { ConfirmOutlet } from './confirm';
import { Sheet, type SheetProps } from './Sheet';

/** Open for as long as it is rendered. */
export function Dialog({ children, ...sheet }: SheetProps): ReactNode {
  return (
    <Sheet {...sheet}>
      {children}
      <ConfirmOutlet />
    </Sheet>
  );
}
