import { useId, useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Stack } from './layout';
import { Popover } from './Popover';
import { Press } from './Press';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';
import { makeStyles, useTheme } from './theme';
import { webProps, type KeyEvent } from './web-props';

export type Suggestion = { key: string; title: string; detail?: string; icon?: Glyph; trailing?: ReactNode };

type Props<T> = Omit<TextFieldProps, 'below'> & {
  value: string;
  onChangeText: (text: string) => void;
  /** The caller finds these for `value`, at once or from the server. */
  options: readonly T[];
  onPick: (option: T) => void;
  loading?: boolean;
  /** Shown in place of an empty list. */
  emptyText?: string;
  /** Whether Enter takes the first option before any arrow key was pressed. */
  autoHighlight?: boolean;
};

/** Arrows move, Enter picks, Tab picks what the arrows reached, Escape closes. */
export function Combobox<T extends Suggestion>(props: Props<T>): ReactNode {
  const { options, onPick, loading, emptyText, autoHighlight = true, ...field } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const id = useId();
  const [open, setOpen] = useState(false);
  // Held by key, so that options which arrive or change order don't move the choice.
  const [reached, setReached] = useState<string>();
  const escaped = useRef(false);

  const reachedIndex = options.findIndex((option) => option.key === reached);
  const index = reachedIndex < 0 && autoHighlight ? 0 : reachedIndex;
  const note = options.length === 0 && !loading ? emptyText : undefined;
  const shown = open && (options.length > 0 || !!note);
  const active = shown ? options[index] : undefined;
  const activeId = active && `${id}-${index}`;

  const close = (): void => {
    setOpen(false);
    setReached(undefined);
  };
  const pick = (option: T): void => {
    close();
    onPick(option);
  };
  const onKey = (event: KeyEvent): void => {
    if (event.key === 'ArrowDown' || event.key === 'ArrowUp') {
      event.preventDefault();
      const next = event.key === 'ArrowDown' ? (index + 1) % options.length : Math.max(index, 0) - 1;
      setReached(options.at(shown ? next : 0)?.key);
      setOpen(true);
    } else if (event.key === 'Enter' && active && !event.ctrlKey && !event.metaKey) {
      event.preventDefault();
      pick(active);
    } else if (event.key === 'Tab' && active && reachedIndex >= 0) {
      pick(active);
    } else if (event.key === 'Escape') {
      escaped.current = shown;
      close();
    }
  };
  // A dialog closes when Escape comes up, and must stay if that press only closed this list.
  const onKeyUp = (event: KeyEvent): void => {
    if (event.key === 'Escape' && escaped.current) event.stopPropagation();
  };

  const list = (
    <Popover id={id} activeId={activeId}>
      {options.map((option, at) => (
        <Press
          key={option.key}
          id={`${id}-${at}`}
          role="option"
          aria-selected={option === active}
          selected={option === active}
          {...webProps({ tabIndex: -1 })}
          onPress={() => pick(option)}
          style={styles.option}
        >
          {option.icon && <Icon icon={option.icon} tone="faint" />}
          <Stack gap={0} grow>
            <Text numberOfLines={2}>{option.title}</Text>
            {!!option.detail && (
              <Text variant="small" tone="faint" numberOfLines={2}>
                {option.detail}
              </Text>
            )}
          </Stack>
          {option.trailing}
        </Press>
      ))}
      {!!note && (
        <Text role="option" aria-disabled tone="faint" style={styles.note}>
          {note}
        </Text>
      )}
    </Popover>
  );

  return (
    <TextField
      role="combobox"
      aria-expanded={shown}
      autoComplete="off"
      autoCorrect={false}
      {...field}
      {...webProps({
        'aria-autocomplete': 'list',
        'aria-controls': shown ? id : undefined,
        'aria-activedescendant': activeId,
        onClick: () => setOpen(true),
        onKeyUp,
      })}
      trailing={
        <>
          {open && loading && (
            <ActivityIndicator aria-label="Searching" color={colors.faint} style={styles.spinner} />
          )}
          {field.trailing}
        </>
      }
      below={shown && list}
      onChangeText={(text) => {
        setOpen(true);
        setReached(undefined);
        field.onChangeText(text);
      }}
      onKeyPress={(event) => {
        field.onKeyPress?.(event);
        if (!event.defaultPrevented) onKey(event as unknown as KeyEvent);
      }}
      onFocus={(event) => {
        setOpen(true);
        field.onFocus?.(event);
      }}
      onBlur={(event) => {
        close();
        field.onBlur?.(event);
      }}
    />
  );
}

const useStyles = makeStyles(({ target }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: target,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
  note: { padding: 12 },
  spinner: { marginHorizontal: 8 },
}));
