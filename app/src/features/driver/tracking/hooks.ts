import type { Condition } from '@cab/client/tracker/device';
import type { Tap } from '@cab/client/tracker/taps';
import type { Tracker } from '@cab/client/tracker/tracker';
import type { DriverView } from '@cab/client/tracker/view';
import { problemOf } from '@cab/core/api/problem';
import { useRef } from 'react';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useMember } from '../../../store/member';
import { useOutcomeToast, type Outcome } from '../../../store/write';

const NO_ROOM = problemOf(
  507,
  'not_stored',
  'That was not saved. Free some storage on this device and try again.',
);

export function useTracker(): Tracker {
  return useAppDispatch()((_dispatch, _getState, { tracker }) => tracker);
}

/** Undefined while the disk is read, and null until this driver has passed the location step. */
export function useDriverView(): DriverView | null | undefined {
  const { id } = useMember();
  return useAppSelector(({ driver: { view } }) => (view && view.memberId !== id ? null : view));
}

export function useCondition(): Condition | undefined {
  return useAppSelector(({ driver }) => driver.condition);
}

/** Whether a tap on this trip is held up. One that is merely on its way isn't worth a flicker. */
export function useUnsent(tripId: string): boolean {
  return useAppSelector(
    ({ driver: { view } }) =>
      !!view?.failing && view.waitingTaps.some((tap) => 'tripId' in tap && tap.tripId === tripId),
  );
}

/** For a form, which shows a refusal itself. */
export function useSubmitTap(): (tap: Tap) => Promise<Outcome<null>> {
  const tracker = useTracker();
  return async (tap) => {
    const { problem } = await tracker.tap(tap).catch(() => ({ problem: NO_ROOM }));
    return problem ? { status: 'refused', problem } : { status: 'saved', data: null };
  };
}

/** For a button. A double tap counts once. */
export function useTap(): (tap: Tap) => Promise<void> {
  const submit = useSubmitTap();
  const tell = useOutcomeToast();
  const saving = useRef(false);
  return async (tap) => {
    if (saving.current) return;
    saving.current = true;
    tell(await submit(tap));
    saving.current = false;
  };
}
