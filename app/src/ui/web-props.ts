import { Platform } from 'react-native';

export type KeyEvent = {
  key: string;
  shiftKey: boolean;
  ctrlKey: boolean;
  metaKey: boolean;
  preventDefault: () => void;
  stopPropagation: () => void;
};

/** ARIA attributes and DOM handlers that react-native-web passes on, and that a phone doesn't know. */
export function webProps(props: Record<string, unknown>): object {
  return Platform.OS === 'web' ? props : {};
}
