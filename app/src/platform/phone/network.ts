import { pathOf } from '@cab/client/api/caller';
import { ping } from '@cab/core/api/service';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Services } from '../types';

export function networkOf(serverUrl: string): Services['onNetwork'] {
  // Left alone, NetInfo polls a Google address, in the background too.
  NetInfo.configure({
    reachabilityUrl: serverUrl + pathOf(ping, {}),
    reachabilityMethod: ping.method,
    reachabilityShouldRun: () => AppState.currentState === 'active',
  });
  return (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
