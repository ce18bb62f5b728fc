import { officeMay } from '@cab/core/trips/office-actions';
import { undoStart } from '@cab/core/trips/repairs';
import type { Trip } from '@cab/core/trips/schema';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Handshake from 'lucide-react-native/icons/handshake';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo from 'lucide-react-native/icons/undo-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactNode } from 'react';
import { useGo } from '../../../navigation/go';
import { useAction } from '../../../store/write';
import { useConfirm } from '../../../ui/confirm';
import type { Glyph } from '../../../ui/Icon';
import { AssignDialog } from './AssignDialog';
import { CancelDialog } from './CancelDialog';
import { EndDialog, FareDialog, RecordDoneDialog, SettleDialog } from './repair-dialogs';

const looks = {
  assign: { label: 'Assign', icon: UserCheck },
  edit: { label: 'Edit', icon: Pencil },
  cancel: { label: 'Cancel trip', icon: Ban },
  copy: { label: 'Copy', icon: Copy },
  return: { label: 'Book return', icon: ArrowUpDown },
  end: { label: 'End trip', icon: Flag, when: 'The driver’s phone died, or they forgot' },
  record_done: { label: 'Record as done', icon: ClipboardCheck, when: 'It was driven, but never started' },
  undo_start: { label: 'Undo Start', icon: Undo, when: 'The driver tapped Start by mistake' },
  rebook: { label: 'Cancel and rebook', icon: Wrench, when: 'After a breakdown, another car takes over' },
  correct_fare: { label: 'Correct fare', icon: Banknote },
  settle: { label: 'Settle', icon: Handshake },
};

export type TripAction = keyof typeof looks;

const dialogs = {
  assign: AssignDialog,
  cancel: CancelDialog,
  end: EndDialog,
  record_done: RecordDoneDialog,
  correct_fare: FareDialog,
  settle: SettleDialog,
};

const formParams = { edit: 'tripId', copy: 'copyOf', return: 'returnOf', rebook: 'rebookOf' };

export function isOffered(action: TripAction, trip: Trip): boolean {
  // Only the attention list knows of a conflict.
  if (action === 'settle') return false;
  return action === 'copy' || action === 'return' || officeMay(action, trip.state);
}

export function lookOf(action: TripAction, trip: Trip): { label: string; icon: Glyph; when?: string } {
  if (action === 'assign' && trip.driverId) return { ...looks.assign, label: 'Reassign' };
  if (action === 'correct_fare' && trip.state === 'cancelled')
    return { ...looks.correct_fare, label: 'Correct fee' };
  return looks[action];
}

export type Act = (action: TripAction, trip: Trip) => void;

/** All that the office can do to a trip. Render `dialog` above the rows, so that it outlives the row that opened it. */
export function useTripActions(): { act: Act; dialog: ReactNode } {
  const go = useGo();
  const confirm = useConfirm();
  const [sendUndo] = useAction(undoStart);
  const [open, setOpen] = useState<{ action: keyof typeof dialogs; trip: Trip }>();

  const undo = async ({ id, reference, driverName }: Trip): Promise<void> => {
    const body = `The trip goes back to Assigned, and ${driverName} can start it again.`;
    if (!(await confirm({ title: 'Undo the Start?', body, action: 'Undo Start' }))) return;
    await sendUndo(
      { params: { id } },
      { done: 'Start undone.', unsent: { title: `Undo the Start of trip ${reference}` } },
    );
  };

  const Open = open && dialogs[open.action];
  return {
    dialog: Open && <Open trip={open.trip} onClose={() => setOpen(undefined)} />,
    act(action, trip) {
      if (action === 'undo_start') void undo(trip);
      else if (action in dialogs) setOpen({ action: action as keyof typeof dialogs, trip });
      else go.to('TripForm', { [formParams[action as keyof typeof formParams]]: trip.id });
    },
  };
}
