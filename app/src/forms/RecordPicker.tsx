import type { Endpoint, Input, Output } from '@cab/core/api/endpoint';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useRead } from '../store/read';
import { IconButton } from '../ui/Button';
import { Combobox } from '../ui/Combobox';
import type { FieldProps } from '../ui/Field';
import { useDebounced } from '../ui/timing';

export type Picked = { id: string; title: string } | null;

type Props<E extends Endpoint, R> = FieldProps & {
  /** A list that takes `q`, such as `drivers.list`. */
  list: E;
  describe: (record: R) => { title: string; detail?: string };
  value: Picked;
  onChange: (picked: Picked) => void;
  placeholder?: string;
  onSubmitEditing?: () => void;
};

type RecordOf<E extends Endpoint> = Output<E> extends { items: (infer R)[] } ? R & { id: string } : never;

export function picked(id: string | null | undefined, title: string | null | undefined): Picked {
  return id && title ? { id, title } : null;
}

/** One driver, car or customer, or none. The server searches, so it suits a list of any length. */
export function RecordPicker<E extends Endpoint>({
  list,
  describe,
  value,
  onChange,
  ...field
}: Props<E, RecordOf<E>>): ReactNode {
  const [typed, setTyped] = useState<string>();
  const q = useDebounced(typed ?? '');
  const read = useRead(list, { query: { q: q || undefined, limit: 6 } } as unknown as Input<E>);
  const records =
    q === (typed ?? '') ? (read.data as { items: RecordOf<E>[] } | undefined)?.items : undefined;
  return (
    <Combobox
      {...field}
      selectTextOnFocus
      value={typed ?? value?.title ?? ''}
      onChangeText={(text) => {
        setTyped(text);
        if (text === '') onChange(null);
      }}
      onBlur={() => setTyped(undefined)}
      options={records?.map((record) => ({ key: record.id, ...describe(record) })) ?? []}
      onPick={({ key, title }) => {
        setTyped(undefined);
        onChange({ id: key, title });
      }}
      autoHighlight={!!typed}
      loading={!records && !read.error}
      emptyText={read.error?.message ?? (typed ? 'Nothing matches.' : undefined)}
      trailing={value && <IconButton icon={X} label="Clear" onPress={() => onChange(null)} />}
    />
  );
}
