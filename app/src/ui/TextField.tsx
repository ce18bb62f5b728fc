import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useId, useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputInstance, type TextInputProps } from 'react-native';
import { IconButton } from './Button';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { useTheme } from './theme';
import { webProps } from './web-props';

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style'> & {
    /** Mono, for codes, plates, times and money. */
    figure?: boolean;
    leading?: ReactNode;
    trailing?: ReactNode;
    /** Hangs from the field's box: a list of suggestions. */
    below?: ReactNode;
    ref?: Ref<TextInputInstance>;
  };

export function TextField(props: TextFieldProps): ReactNode {
  const { label, hideLabel, hint, error, style, figure, leading, trailing, below, ...rest } = props;
  const { selectTextOnFocus, onFocus, onBlur, ...input } = rest;
  const styles = useFieldStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  return (
    <Field {...{ label, hideLabel, hint, error, style, noteId }}>
      <View>
        <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
          {!!leading && <View style={styles.leading}>{leading}</View>}
          <TextInput
            aria-label={label}
            accessibilityHint={error ?? hint}
            placeholderTextColor={colors.faint}
            cursorColor={colors.ink}
            maxFontSizeMultiplier={2}
            submitBehavior={input.multiline ? 'newline' : input.onSubmitEditing ? 'submit' : 'blurAndSubmit'}
            {...webProps({
              'aria-invalid': !!error,
              'aria-describedby': error || hint ? noteId : undefined,
              blurOnSubmit: false,
            })}
            {...input}
            selectTextOnFocus={selectTextOnFocus && Platform.OS !== 'web'}
            onFocus={(event) => {
              // react-native-web would select a moment later, and take a fast typist's first key with it.
              if (selectTextOnFocus && Platform.OS === 'web')
                (event.target as unknown as HTMLInputElement).select();
              setFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, figure && styles.figure, input.multiline && styles.multiline]}
          />
          {trailing}
        </View>
        {below}
      </View>
    </Field>
  );
}

type SearchProps = TextFieldProps & { value: string; onChangeText: (text: string) => void };

export function SearchField(props: SearchProps): ReactNode {
  return (
    <TextField
      hideLabel
      role="searchbox"
      placeholder={props.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      maxLength={100}
      leading={<Icon icon={Search} tone="faint" />}
      trailing={
        props.value !== '' && <IconButton icon={X} label="Clear" onPress={() => props.onChangeText('')} />
      }
      {...props}
    />
  );
}
