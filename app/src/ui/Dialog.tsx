import { createContext, use, type ReactNode } from 'react';
import { ConfirmOutlet } from './confirm';
import { Sheet, type SheetProps } from './Sheet';

/** True in a screen that Back or an alert has put out of view. */
export const LeftContext = createContext(false);

/** Open for as long as it is rendered. It goes out of view with its screen, and returns with it. */
export function Dialog({ children, ...sheet }: SheetProps): ReactNode {
  if (use(LeftContext)) return null;
  return (
    <Sheet {...sheet}>
      {children}
      <ConfirmOutlet />
    </Sheet>
  );
}
