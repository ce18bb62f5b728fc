import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import type { Services } from '../types';

/** The system keeps this name across updates of the app. */
const TASK = 'send-unsent';
/** Android 8 and later keep to this. Older ones take 15, and iOS picks its own time. */
const RETRY_MINUTES = 1;

type Unsent = { waits: () => Promise<boolean>; send: () => Promise<void> };

/** While something waits, the system wakes a closed app once it has a network. Call this while the bundle loads. */
export function defineNetworkTask({ outbox }: Services, { waits, send }: Unsent): void {
  const steer = (): Promise<void> =>
    outbox
      .alone(TASK, async () =>
        (await waits())
          ? registerTaskAsync(TASK, { minimumInterval: RETRY_MINUTES })
          : unregisterTaskAsync(TASK),
      )
      // The items stay on disk, and the next change asks again.
      .catch(() => undefined);

  AppState.addEventListener('change', () => void steer());
  // A flat battery gives no notice. In the background only the location task adds items, and it sends them itself.
  outbox.onChange(() => void (AppState.currentState === 'active' && steer()));

  defineTask(TASK, async () => {
    await send();
    // iOS never hears the end of a task that has unregistered itself, so there it stays until the app is opened.
    if (Platform.OS === 'android') await steer();
    return BackgroundTaskResult.Success;
  });
}
