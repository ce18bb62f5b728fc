import { isRoutine, type Alert } from '@cab/core/alerts/schema';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { alertArrived, alertShown } from '../../store/alerts';
import type { Thunk } from '../../store/context';
import { useAppDispatch, useOnAction, useServices } from '../../store/hooks';
import { useOpenAlert } from './open';

function announce(alert: Alert): Thunk {
  return (dispatch, getState, { services }) => {
    const { alerts, session } = getState();
    const muted = session.me?.member?.muteRoutineAlerts && isRoutine(alert);
    if (muted || alerts.shownIds.includes(alert.id)) return;
    dispatch(alertShown(alert));
    services.playSound();
    // A phone files it quietly for whoever looked away. The banner has told them, so a refusal changes nothing.
    if (Platform.OS !== 'web' || !document.hasFocus())
      services.notifications.show(alert).catch(() => undefined);
  };
}

/** Gives each alert its banner, sound and notification once, and opens the one whose notification is tapped. */
export function useAnnouncements(): void {
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  const open = useEffectEvent(useOpenAlert());
  useOnAction(alertArrived, (alert) => dispatch(announce(alert)));
  useEffect(() => notifications.onTap((alert) => open(alert)), [notifications]);
}
