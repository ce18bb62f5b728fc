import { SECOND } from '@cab/core/time/calendar';
import type { Pace, Reading } from '@cab/core/tracking/cadence';
import type { Permission } from '@cab/core/tracking/schema';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { readingOf } from '../reading';
import type { Gps } from '../types';

/** The system keeps this name across updates of the app. */
const TASK = 'share-location';
const LOCATE_WITHIN_MS = 5 * SECOND;

function optionsFor(pace: Pace): Location.LocationTaskOptions {
  return {
    accuracy: Location.Accuracy.High,
    // Android wants both intervals to pass, and iOS suspends a parked app that has a distance filter.
    distanceInterval: 0,
    // A little over, so that a reading never comes just too early for the cadence and wastes a whole interval.
    timeInterval: pace === 'trip' ? 10_200 : 30_300,
    // iOS ignores `timeInterval`, and would wake the app every second.
    deferredUpdatesInterval: 5 * SECOND,
    pausesUpdatesAutomatically: false,
    activityType: Location.ActivityType.AutomotiveNavigation,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: 'On duty',
      notificationBody: 'Your location is shared with your company until you switch to Not Available.',
      killServiceOnDestroy: false,
    },
  };
}

async function permission(): Promise<Permission> {
  const { granted, android, ios } = await Location.getForegroundPermissionsAsync();
  if (!granted) return 'denied';
  if (android?.accuracy === 'coarse' || ios?.accuracy === 'reduced') return 'approximate';
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'always' : 'while_open';
}

async function locate(): Promise<Reading | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const position =
      (await Location.getLastKnownPositionAsync({ maxAge: 3 * SECOND })) ??
      (await Promise.race([
        Location.getCurrentPositionAsync({
          accuracy: Location.Accuracy.High,
          mayShowUserSettingsDialog: false,
        }),
        new Promise<null>((resolve) => (timer = setTimeout(() => resolve(null), LOCATE_WITHIN_MS))),
      ]));
    return position && readingOf(position);
  } catch {
    // No permission, or location is switched off. The tap counts without its fix.
    return null;
  } finally {
    clearTimeout(timer);
  }
}

export function createGps(): Gps {
  let started: Pace | null = null;
  // A reboot or a change in Settings can leave the task registered and silent, so each foreground starts it again.
  AppState.addEventListener('change', () => (started = null));

  return {
    permission,
    locate,

    async ask() {
      const { granted } = await Location.requestForegroundPermissionsAsync();
      if (granted) await Location.requestBackgroundPermissionsAsync();
    },

    async track(pace) {
      if (!pace) {
        started = null;
        if (await Location.hasStartedLocationUpdatesAsync(TASK))
          await Location.stopLocationUpdatesAsync(TASK);
        return;
      }
      // Android throws if its service is started or changed from the background. The last pace goes on.
      // An iPhone is only "inactive" behind a permission prompt, and may be locked before it is active again.
      if (AppState.currentState === 'background') return;
      // With location switched off Android would register the task, and never ask for a fix.
      if (!(await Location.hasServicesEnabledAsync())) started = null;
      else if (pace !== started) {
        // It is refused without the permission, which the Status screen and the office are told of.
        started = await Location.startLocationUpdatesAsync(TASK, optionsFor(pace)).then(
          () => pace,
          () => null,
        );
      }
    },

    onReadings(take) {
      // iOS also runs the task with an error and no data, which is still a chance to upload.
      defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, ({ data }) =>
        take(data?.locations?.map(readingOf) ?? []),
      );
    },
  };
}
