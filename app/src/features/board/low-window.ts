import { useWindowDimensions } from 'react-native';

/** On a small laptop the other panes give up some height to the trips. Only a resize changes this. */
export function useLowWindow(): boolean {
  return useWindowDimensions().height < 820;
}
