import type { ReactNode } from 'react';
import { Slip } from './Slip';

export type PopoverProps = { id: string; activeId?: string; children: ReactNode };

/** On a phone suggestions take their own room, so that they scroll with the form above the keyboard. */
export function Popover({ children }: PopoverProps): ReactNode {
  return (
    <Slip ruled style={{ marginTop: 4 }}>
      {children}
    </Slip>
  );
}
