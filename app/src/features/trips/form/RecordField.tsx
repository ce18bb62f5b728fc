import type { Output } from '@cab/core/api/endpoint';
import type { customers } from '@cab/core/customers/schema';
import type { cars } from '@cab/core/fleet/cars';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconButton } from '../../../ui/Button';
import { Combobox } from '../../../ui/Combobox';
import type { FieldProps } from '../../../ui/Field';
import { useLookup } from './lookup';
import { useSearchField } from './search-field';
import type { TripForm } from './trip-form';
import type { Values } from './values';

type Directory = typeof cars.list | typeof customers.list;
type RecordOf<E extends Directory> = Output<E>['items'][number];

type Props<E extends Directory> = FieldProps & {
  form: TripForm;
  field: 'car' | 'billTo';
  list: E;
  describe: (record: RecordOf<E>) => { title: string; detail: string };
  placeholder: string;
};

/** An optional car or customer. Text that was typed and not picked stays, so Save can't go on without it. */
export function RecordField<E extends Directory>({
  form,
  field,
  list,
  describe,
  ...looks
}: Props<E>): ReactNode {
  const directory: Directory = list;
  const chosen = (record: RecordOf<E>): Partial<Values> => ({
    [field]: describe(record).title,
    [`${field}Id`]: record.id,
  });
  const { focused, sought, props } = useSearchField(form, field, async (find, values) => {
    const [only, another] = (await find(directory, { query: { q: values[field], limit: 2 } })) ?? [];
    return only && !another ? chosen(only) : null;
  });
  const found = useLookup(directory, focused ? { query: { q: sought || undefined, limit: 6 } } : null, 100);
  return (
    <Combobox
      {...looks}
      {...props}
      selectTextOnFocus
      options={found.items.map((record) => ({ key: record.id, ...describe(record), record }))}
      loading={found.loading}
      emptyText={found.failed ? 'This can’t be searched now.' : sought && 'Nothing matches.'}
      autoHighlight={!!sought}
      trailing={!!props.value && <ClearButton field={looks.label} onPress={() => props.onChangeText('')} />}
      onPick={({ record }) => form.set(chosen(record))}
    />
  );
}

export function ClearButton({ field, onPress }: { field: string; onPress: () => void }): ReactNode {
  return <IconButton icon={X} label={`Clear ${field.toLowerCase()}`} onPress={onPress} />;
}
