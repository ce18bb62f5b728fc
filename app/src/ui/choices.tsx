import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Row, Stack } from './layout';
import { Press } from './Press';
import { Text } from './Text';
import { CORNER, makeStyles, useTheme } from './theme';

type Choice<V> = { value: V; label: string; icon?: Glyph };

type Props<V> = {
  /** Read out, not shown. Wrap in a Field to print it. */
  label: string;
  options: readonly Choice<V>[];
  onChange: (value: V) => void;
};

/** One of two to four, side by side. */
export function Segmented<V>({
  label,
  options,
  value,
  onChange,
}: Props<V> & { value: V | null | undefined }): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Option
          key={option.label}
          {...option}
          role="radio"
          look="segment"
          on={option.value === value}
          onChange={onChange}
        />
      ))}
    </View>
  );
}

type ChipsProps<V> = Props<V> & {
  /** With a list, several may be on, and `onChange` names the one that was pressed. */
  value: V | readonly V[] | null | undefined;
  /** One line that scrolls sideways on a phone, instead of wrapping. */
  scroll?: boolean;
};

export function Chips<V>({ label, options, value, onChange, scroll }: ChipsProps<V>): ReactNode {
  const { desk, gutter } = useTheme();
  const several = Array.isArray(value);
  const sideways = scroll && !desk;
  const chips = (
    <Row role={several ? 'group' : 'radiogroup'} aria-label={label} wrap={!sideways} gap={desk ? 4 : 8}>
      {options.map((option) => (
        <Option
          key={String(option.value)}
          {...option}
          role={several ? 'checkbox' : 'radio'}
          look="chip"
          on={several ? value.includes(option.value) : option.value === value}
          onChange={onChange}
        />
      ))}
    </Row>
  );
  if (!sideways) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, marginHorizontal: -gutter }}
      contentContainerStyle={{ paddingHorizontal: gutter }}
    >
      {chips}
    </ScrollView>
  );
}

type OptionProps<V> = Choice<V> & {
  role: 'radio' | 'checkbox';
  look: 'segment' | 'chip';
  on: boolean;
  onChange: (value: V) => void;
};

function Option<V>({ value, label, icon, role, look, on, onChange }: OptionProps<V>): ReactNode {
  const styles = useStyles();
  const tone = on ? 'onInk' : 'ink';
  return (
    <Press
      role={role}
      aria-checked={on}
      filled={on}
      onPress={() => onChange(value)}
      style={[styles.option, styles[look], on && styles.on]}
    >
      {icon && <Icon icon={icon} tone={tone} size={16} />}
      <Text variant="strong" size={useTheme().desk ? 13 : 15} tone={tone} align="center">
        {label}
      </Text>
    </Press>
  );
}

type ToggleProps = {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

export function Toggle({ label, hint, value, onChange, disabled }: ToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <Press
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      filled
      style={styles.toggle}
    >
      <Stack gap={0} style={styles.toggleText}>
        <Text>{label}</Text>
        {!!hint && (
          <Text variant="small" tone="faint">
            {hint}
          </Text>
        )}
      </Stack>
      <View style={[styles.slot, value && styles.slotOn]}>
        <View style={[styles.knob, value && styles.knobOn]} />
      </View>
    </Press>
  );
}

const useStyles = makeStyles(({ colors, desk, target }) => {
  const framed = {
    backgroundColor: colors.paper,
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: CORNER,
  };
  const inked = { backgroundColor: colors.ink, borderColor: colors.ink };
  return {
    // The track shows through the gaps, so that segments read as buttons even while none is on.
    track: { ...framed, flexDirection: 'row', flexWrap: 'wrap', gap: 1, backgroundColor: colors.rule },
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: 12,
    },
    segment: { flexGrow: 1, minHeight: desk ? target : 46, backgroundColor: colors.paper },
    chip: { ...framed, minHeight: desk ? 30 : target, minWidth: target },
    on: inked,
    toggle: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: target },
    toggleText: { flexGrow: 1, flexShrink: 1 },
    slot: { ...framed, width: 44, padding: 3 },
    slotOn: { ...inked, alignItems: 'flex-end' },
    knob: { width: 18, height: 18, borderRadius: 2, backgroundColor: colors.edge },
    knobOn: { backgroundColor: colors.onInk },
  };
});
