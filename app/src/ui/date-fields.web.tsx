import { useId, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { DateFieldProps, TimeFieldProps } from './date-fields';
import { Field, useFieldStyles } from './Field';
import { faces } from './fonts';
import { TextField } from './TextField';
import { useTheme } from './theme';

/** The browser's own field: typed in the order that the user's country writes dates, or picked from its calendar. */
export function DateField({ value, onChange, onSubmitEditing, ...field }: DateFieldProps): ReactNode {
  const styles = useFieldStyles();
  const { colors, desk } = useTheme();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  // A year passes through 0002, 0020 and 0202 as it is typed. Only whole dates are handed on.
  const [partial, setPartial] = useState<string>();
  return (
    <Field {...field} noteId={noteId}>
      <View style={[styles.box, focused && styles.focused, !!field.error && styles.invalid]}>
        <input
          type="date"
          min="2000-01-01"
          max="2099-12-31"
          aria-label={field.label}
          aria-invalid={!!field.error}
          aria-describedby={field.error || field.hint ? noteId : undefined}
          value={partial ?? value}
          onChange={({ target }) => {
            const whole = target.validity.valid && target.value !== '';
            setPartial(whole ? undefined : target.value);
            if (whole) onChange(target.value);
          }}
          onKeyDown={({ key }) => key === 'Enter' && onSubmitEditing?.()}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            setPartial(undefined);
          }}
          style={{
            flex: 1,
            minWidth: 0,
            alignSelf: 'stretch',
            padding: '0 8px',
            border: 0,
            background: 'none',
            color: colors.ink,
            font: `600 ${desk ? 14 : 16}px ${faces.mono.fontFamily}`,
          }}
        />
      </View>
    </Field>
  );
}

export function TimeField(props: TimeFieldProps): ReactNode {
  return <TextField figure selectTextOnFocus autoComplete="off" autoCorrect={false} {...props} />;
}
