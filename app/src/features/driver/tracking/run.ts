import type { Condition } from '@cab/client/tracker/device';
import type { LiveMessage } from '@cab/core/live/messages';
import { SECOND } from '@cab/core/time/calendar';
import { useEffect } from 'react';
import { refreshSession } from '../../../store/account';
import { alertArrived } from '../../../store/alerts';
import { useAwake } from '../../../platform/awake';
import type { Thunk } from '../../../store/context';
import { useAppDispatch, useOnAction } from '../../../store/hooks';
import { heard } from '../../../store/live';
import { conditionOf } from './device-tracker';
import { useTracker } from './hooks';
import { mirrored } from './mirror';

/** Location can be switched off from the system's shade, of which no event tells. */
const CHECK_EVERY_MS = 3 * SECOND;
const NEWS: LiveMessage['type'][] = ['ready', 'trip', 'driver', 'alert', 'changed'];

/** Reads the device's settings again. The office hears of a change at once. */
export function checkCondition(): Thunk<Promise<Condition>> {
  return async (dispatch, getState, { services, tracker }) => {
    const condition = await conditionOf(services);
    const before = getState().driver.condition;
    dispatch(mirrored({ condition }));
    const after = getState().driver.condition;
    if (before && (before.permission !== after?.permission || before.hindrances !== after.hindrances))
      void tracker.syncNow();
    return condition;
  };
}

function runTracker(): Thunk<() => void> {
  return (dispatch, getState, { services, tracker }) => {
    const stopTracker = tracker.run({
      onAlert: (alert) => dispatch(alertArrived(alert)),
      onView(view) {
        if (view?.shutOut && !getState().driver.view?.shutOut) void dispatch(refreshSession());
        dispatch(mirrored({ view }));
      },
    });
    const stopListening = services.onNetwork((online) => void (online && tracker.syncNow()));
    const timer = setInterval(() => void dispatch(checkCondition()), CHECK_EVERY_MS);
    void dispatch(checkCondition());
    return () => {
      stopTracker();
      stopListening();
      clearInterval(timer);
    };
  };
}

/** While the app is open, news and a regained network sync at once. In the background the task takes over. */
export function useRunningTracker(): void {
  const dispatch = useAppDispatch();
  const tracker = useTracker();
  const awake = useAwake();
  useEffect(() => (awake ? dispatch(runTracker()) : undefined), [dispatch, awake]);
  useOnAction(heard, (message) => {
    if (message.type === 'alert') void tracker.markShown(message.alert.id);
    if (NEWS.includes(message.type)) void tracker.syncNow();
  });
}
