import { pathOf } from '@cab/client/api/caller';
import { ping } from '@cab/core/api/service';
import NetInfo from '@react-native-community/netinfo';
import type { Services } from '../types';

export function networkOf(serverUrl: string): Services['onNetwork'] {
  NetInfo.configure({
    // The default is an address of Google's.
    reachabilityUrl: serverUrl + pathOf(ping, {}),
    reachabilityMethod: ping.method,
    // Once begun, its polling goes on in the background all shift. The app probes the server itself.
    reachabilityShouldRun: () => false,
  });
  return (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
