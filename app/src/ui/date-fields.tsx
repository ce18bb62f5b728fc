import { MINUTE } from '@cab/core/time/calendar';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button, IconButton } from './Button';
import { Dialog } from './Dialog';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Press } from './Press';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';
import { useTheme } from './theme';

/** The value is a calendar day, `2027-01-31`, or empty. */
export type DateFieldProps = FieldProps & {
  value: string;
  onChange: (day: string) => void;
  onSubmitEditing?: () => void;
};

/** The value is the text as typed, such as `0630` or `+20`. The form's rules read it. */
export type TimeFieldProps = TextFieldProps & { value: string; onChangeText: (text: string) => void };

// The pickers run in UTC and carry only wall-clock readings, so the device's own zone never shifts one.
const dayFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  timeZone: 'UTC',
});

function wallClock(): Date {
  const now = new Date();
  return new Date(now.getTime() - now.getTimezoneOffset() * MINUTE);
}

export function DateField({ value, onChange, ...field }: DateFieldProps): ReactNode {
  const styles = useFieldStyles();
  const day = value ? new Date(`${value}T12:00:00Z`) : undefined;
  const text = day ? dayFormat.format(day) : 'Choose a day';
  const picker = usePicker('date', field.label, (picked) => onChange(picked.toISOString().slice(0, 10)));
  return (
    <Field {...field}>
      <Press
        aria-label={field.label}
        accessibilityValue={{ text }}
        onPress={() => picker.open(day ?? wallClock())}
        style={[styles.box, styles.padded, !!field.error && styles.invalid]}
      >
        <Text tone={day ? 'ink' : 'faint'} grow>
          {text}
        </Text>
        <Icon icon={Calendar} tone="faint" />
      </Press>
      {picker.sheet}
    </Field>
  );
}

export function TimeField(props: TimeFieldProps): ReactNode {
  const picker = usePicker('time', props.label, (picked) =>
    props.onChangeText(picked.toISOString().slice(11, 16)),
  );
  const open = (): void => {
    const typed = new Date(`2000-01-01T${props.value}:00Z`);
    picker.open(Number.isNaN(typed.getTime()) ? wallClock() : typed);
  };
  return (
    <TextField
      figure
      keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad'}
      selectTextOnFocus
      trailing={<IconButton icon={Clock} label="Pick a time" onPress={open} />}
      below={picker.sheet}
      {...props}
    />
  );
}

function usePicker(
  mode: 'date' | 'time',
  title: string,
  onPick: (picked: Date) => void,
): { open: (value: Date) => void; sheet: ReactNode } {
  const { colors, dark } = useTheme();
  const [draft, setDraft] = useState<Date>();
  const close = (): void => setDraft(undefined);
  const open = (value: Date): void => {
    if (Platform.OS === 'ios') setDraft(value);
    else
      DateTimePickerAndroid.open({
        mode,
        value,
        timeZoneName: 'UTC',
        onValueChange: (_, picked) => onPick(picked),
      });
  };
  const finish = (picked: Date): void => {
    close();
    onPick(picked);
  };
  const sheet = draft && (
    <Dialog title={title} onClose={close} actions={<Button label="Done" onPress={() => finish(draft)} />}>
      <DateTimePicker
        mode={mode}
        value={draft}
        timeZoneName="UTC"
        display={mode === 'date' ? 'inline' : 'spinner'}
        accentColor={colors.blue}
        themeVariant={dark ? 'dark' : 'light'}
        onValueChange={(_, picked) => setDraft(picked)}
      />
    </Dialog>
  );
  return { open, sheet };
}
