import { useId, useState, type ReactNode, type Ref } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableInstance,
  type PressableProps,
  type ViewProps,
} from 'react-native';
import { useTheme } from './theme';
import { webProps, type KeyEvent } from './web-props';

type Props = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  onPress?: () => void;
  style?: ViewProps['style'];
  children?: ReactNode;
  selected?: boolean;
  /** Filled with ink or a colour, so it dims where paper would sink. */
  filled?: boolean;
  ref?: Ref<PressableInstance>;
};

let lastPressed: string | undefined;

/** The second tap of a double tap can land on whatever the first one uncovered. Browsers count taps in `detail`. */
function isStray(id: string, event?: GestureResponderEvent): boolean {
  const second = !!event?.nativeEvent && 'detail' in event.nativeEvent && event.nativeEvent.detail === 2;
  const stray = second && lastPressed !== id;
  lastPressed = id;
  return stray;
}

/** Anything that can be pressed, and shows it. */
export function Press({ style, selected, filled, role = 'button', onPress, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  const id = useId();
  const [hovered, setHovered] = useState(false);

  // react-native-web takes Space for buttons alone, but it is also the key of radios, check boxes and switches.
  const onKeyDown = (event: KeyEvent): void => {
    if (event.key !== ' ' || role === 'button' || props.disabled) return;
    event.preventDefault();
    onPress?.();
  };

  return (
    <Pressable
      role={role}
      onPress={(event) => isStray(id, event) || onPress?.()}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      {...webProps({ onKeyDown })}
      {...props}
      style={({ pressed }) => [
        style,
        (pressed || hovered || selected) && (filled ? { opacity: 0.88 } : { backgroundColor: colors.sunken }),
        pressed && { opacity: 0.75 },
        props.disabled && { opacity: 0.45 },
      ]}
    />
  );
}
