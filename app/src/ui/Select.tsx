import { fold } from '@cab/core/text/words';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useId, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Combobox } from './Combobox';
import { Dialog } from './Dialog';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Press } from './Press';
import { Slip } from './Slip';
import { Text } from './Text';
import { SearchField } from './TextField';
import { useTheme } from './theme';
import { webProps } from './web-props';

export type SelectOption<V extends string = string> = {
  value: V;
  label: string;
  detail?: string;
  keywords?: string;
};

export type SelectProps<V extends string> = FieldProps & {
  value: V | null | undefined;
  options: readonly SelectOption<V>[];
  onChange: (value: V) => void;
  placeholder?: string;
};

const MOST_SHOWN = 50;
const NO_MATCH = 'Nothing matches. Try fewer letters.';

/** Labels that begin with the search come first. A long list starts with the current choice. */
function matching<V extends string>({ options, value }: SelectProps<V>, search: string): SelectOption<V>[] {
  const wanted = fold(search.trim());
  const leads = (option: SelectOption<V>): boolean =>
    wanted ? fold(option.label).startsWith(wanted) : options.length > MOST_SHOWN && option.value === value;
  return options
    .filter(
      ({ label, detail = '', keywords = '' }) =>
        !wanted || fold(`${label} ${detail} ${keywords}`).includes(wanted),
    )
    .sort((a, b) => Number(leads(b)) - Number(leads(a)))
    .slice(0, MOST_SHOWN);
}

/** One of a known list: typed for on a desk, picked from a sheet on a phone. */
export function Select<V extends string>(props: SelectProps<V>): ReactNode {
  return useTheme().desk ? <TypedSelect {...props} /> : <SheetSelect {...props} />;
}

function TypedSelect<V extends string>(props: SelectProps<V>): ReactNode {
  const { value, options, onChange, ...field } = props;
  const [search, setSearch] = useState<string>();
  return (
    <Combobox
      {...field}
      selectTextOnFocus
      value={search ?? options.find((option) => option.value === value)?.label ?? ''}
      onChangeText={setSearch}
      onBlur={() => setSearch(undefined)}
      autoHighlight={!!search}
      emptyText={NO_MATCH}
      options={matching(props, search ?? '').map((option) => ({
        key: option.value,
        title: option.label,
        detail: option.detail,
        trailing: option.value === value && <Icon icon={Check} />,
      }))}
      onPick={({ key }) => {
        setSearch(undefined);
        onChange(key);
      }}
      trailing={
        <View style={{ position: 'absolute', right: 8, pointerEvents: 'none' }}>
          <Icon icon={ChevronDown} tone="faint" />
        </View>
      }
    />
  );
}

function SheetSelect<V extends string>(props: SelectProps<V>): ReactNode {
  const { value, options, onChange, placeholder = 'Choose', ...field } = props;
  const styles = useFieldStyles();
  const listId = useId();
  const [search, setSearch] = useState<string>();
  const chosen = options.find((option) => option.value === value);
  const close = (): void => setSearch(undefined);
  const found = search === undefined ? [] : matching(props, search);
  return (
    <Field {...field}>
      <Press
        role="combobox"
        aria-label={field.label}
        aria-expanded={search !== undefined}
        {...webProps({
          'aria-haspopup': 'dialog',
          'aria-controls': search === undefined ? undefined : listId,
        })}
        accessibilityValue={{ text: chosen?.label }}
        onPress={() => setSearch('')}
        style={[styles.box, styles.padded, !!field.error && styles.invalid]}
      >
        <Text tone={chosen ? 'ink' : 'faint'} numberOfLines={1} grow>
          {chosen?.label ?? placeholder}
        </Text>
        <Icon icon={ChevronDown} tone="faint" />
      </Press>
      {search !== undefined && (
        <Dialog title={field.label} onClose={close} tall={options.length > 8}>
          {options.length > 8 && (
            <SearchField
              label="Search"
              autoFocus={options.length > MOST_SHOWN}
              value={search}
              onChangeText={setSearch}
            />
          )}
          <Slip ruled id={listId}>
            {found.map((option) => (
              <ListRow
                key={option.value}
                title={option.label}
                detail={option.detail}
                chevron={false}
                trailing={option === chosen && <Icon icon={Check} />}
                onPress={() => {
                  close();
                  onChange(option.value);
                }}
              />
            ))}
          </Slip>
          {found.length === 0 && <Text tone="faint">{NO_MATCH}</Text>}
          {found.length === MOST_SHOWN && <Text tone="faint">Search to see the rest.</Text>}
        </Dialog>
      )}
    </Field>
  );
}
