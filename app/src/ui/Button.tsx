import type { ReactNode, Ref } from 'react';
import { ActivityIndicator, View, type PressableInstance, type ViewProps } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Press } from './Press';
import { Text } from './Text';
import { CORNER, makeStyles, useTheme, type Tone } from './theme';

type ButtonProps = {
  label: string;
  onPress: () => unknown;
  kind?: 'primary' | 'outline' | 'quiet';
  /** Red for what destroys. */
  tone?: Tone;
  /** `large` is a driver's main action. `small` is tighter on a desk, and still a full target on a phone. */
  size?: 'small' | 'regular' | 'large';
  icon?: Glyph;
  /** A key that does the same, shown on a desk. */
  shortcut?: string;
  busy?: boolean;
  disabled?: boolean;
  grow?: boolean;
  'aria-label'?: string;
  style?: ViewProps['style'];
  ref?: Ref<PressableInstance>;
};

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, kind = 'primary', tone = 'ink', size = 'regular', icon, shortcut, busy } = props;
  const styles = useStyles();
  const { colors, desk } = useTheme();
  const filled = kind === 'primary';
  const writing = filled ? 'onInk' : tone;
  return (
    <Press
      ref={props.ref}
      aria-label={props['aria-label']}
      aria-busy={busy}
      disabled={props.disabled}
      // A busy button stays enabled, because a disabled one would drop the keyboard's focus.
      onPress={() => void (busy || onPress())}
      filled={filled}
      style={[
        styles.button,
        styles[size],
        filled && { backgroundColor: colors[tone] },
        kind === 'outline' && {
          backgroundColor: colors.paper,
          borderColor: tone === 'ink' ? colors.edge : colors[tone],
        },
        props.grow && styles.grow,
        props.style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[writing]} />}
      {!busy && icon && <Icon icon={icon} tone={writing} size={size === 'large' ? 24 : undefined} />}
      <Text
        variant="strong"
        tone={writing}
        align="center"
        size={size === 'large' ? 20 : undefined}
        style={styles.label}
      >
        {label}
      </Text>
      {desk && shortcut !== undefined && (
        <Text aria-hidden variant="label" tone={writing} style={styles.key}>
          {shortcut}
        </Text>
      )}
    </Press>
  );
}

type IconButtonProps = {
  icon: Glyph;
  label: string;
  onPress: () => unknown;
  kind?: 'outline' | 'quiet';
  tone?: Tone;
  count?: number;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  kind,
  tone,
  count = 0,
  disabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Press
      aria-label={label}
      disabled={disabled}
      onPress={() => void onPress()}
      style={[styles.square, kind === 'outline' && styles.framed]}
    >
      <Icon icon={icon} tone={tone} size={useTheme().desk ? 18 : 22} />
      <View style={styles.corner}>
        <Count value={count} />
      </View>
    </Press>
  );
}

export function Count({ value }: { value: number }): ReactNode {
  const styles = useStyles();
  if (value === 0) return null;
  return (
    <Text variant="label" tone="onInk" align="center" maxFontSizeMultiplier={1.2} style={styles.count}>
      {value > 99 ? '99+' : value}
    </Text>
  );
}

const useStyles = makeStyles(({ colors, desk, target }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    maxWidth: '100%',
    borderRadius: CORNER,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  small: { minHeight: desk ? 28 : target, paddingHorizontal: desk ? 8 : 12, gap: 6 },
  regular: { minHeight: desk ? target : 48, paddingHorizontal: desk ? 12 : 16, paddingVertical: 4 },
  large: { minHeight: 64, paddingHorizontal: 20, paddingVertical: 8, gap: 12 },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1 },
  key: { borderWidth: 1, borderColor: colors.edge, borderRadius: CORNER, paddingHorizontal: 4 },
  square: {
    width: target,
    height: target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER,
  },
  framed: { borderWidth: 1, borderColor: colors.edge, backgroundColor: colors.paper },
  corner: { position: 'absolute', top: desk ? -3 : 2, right: desk ? -5 : 0 },
  count: {
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 2,
    letterSpacing: 0,
    borderRadius: 9,
    overflow: 'hidden',
    backgroundColor: colors.red,
  },
}));
