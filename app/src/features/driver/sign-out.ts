import { startedTrip } from '@cab/core/duty/duty';
import { useState } from 'react';
import { useServices } from '../../store/hooks';
import { useFormat } from '../../store/member';
import { useConfirm } from '../../ui/confirm';
import { useSignOut } from '../settings/account';
import { useTracker } from './tracking/hooks';

/** Sends what waits, warns of whatever would be left behind, and signs out. The second value says that it is busy. */
export function useDriverSignOut(): [() => Promise<void>, boolean] {
  const tracker = useTracker();
  const confirm = useConfirm();
  const format = useFormat();
  const leave = useSignOut();
  const onPhone = useServices().token !== null;
  const [busy, setBusy] = useState(false);

  const signOut = async (): Promise<void> => {
    await tracker.syncNow();
    const view = await tracker.view();
    if (!view) return leave();
    const unsent = view.waitingTaps.length + view.waitingFixes;
    const unheard = onPhone && view.failing && view.tracks && view.status !== 'not_available';
    const warnings = [
      view.tracks &&
        startedTrip(view) &&
        'You have a started trip. It stays started, and its route is no longer recorded.',
      unsent > 0 &&
        `Not sent yet: ${format.count(unsent, 'item')}. This device keeps what is unsent until you next sign in on it.`,
      unheard && 'You are offline, so the office won’t see that you have gone off duty.',
    ].filter(Boolean);
    const question = {
      title: 'Sign out?',
      body: warnings.join('\n\n'),
      action: 'Sign out',
      cancel: 'Stay signed in',
      danger: true,
    };
    if (warnings.length > 0 && !(await confirm(question))) return;
    // The server does this itself, if it hears of the sign-out.
    if (unheard) await tracker.tap({ type: 'status', status: 'not_available' });
    await leave();
  };

  return [
    () => {
      setBusy(true);
      return signOut().finally(() => setBusy(false));
    },
    busy,
  ];
}
