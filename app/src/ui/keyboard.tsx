import type { ReactNode } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// Room under the field in use for the screen's footer, and for an error or the first suggestions.
const ROOM_BELOW_FIELD = 180;

export function KeyboardRoot({ children }: { children: ReactNode }): ReactNode {
  return <KeyboardProvider>{children}</KeyboardProvider>;
}

export function KeyboardScroll(props: ScrollViewProps): ReactNode {
  return (
    <KeyboardAwareScrollView bottomOffset={ROOM_BELOW_FIELD} keyboardShouldPersistTaps="handled" {...props} />
  );
}

export function AboveKeyboard(props: ViewProps): ReactNode {
  return <KeyboardStickyView offset={{ opened: useSafeAreaInsets().bottom }} {...props} />;
}

export function AvoidKeyboard(props: ViewProps): ReactNode {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
