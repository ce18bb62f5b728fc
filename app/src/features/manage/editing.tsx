import type { Endpoint, Input, Output } from '@cab/core/api/endpoint';
import { useState, type ReactNode } from 'react';
import { useGo, useParams } from '../../navigation/go';
import { useRead } from '../../store/read';
import { useResumed } from '../../store/unsent';
import { useOutcomeToast, useWrite, type Accepted, type Outcome } from '../../store/write';
import { Screen } from '../../ui/Screen';
import { Loaded } from '../../ui/states';
import { useTheme } from '../../ui/theme';

type Kind = 'Driver' | 'Car' | 'Customer' | 'Place';
type FormName = `${Kind}Form`;
type Fields = Record<string, unknown>;

type EditedProps<E extends Endpoint> = { get: E; children: (record: Output<E> | undefined) => ReactNode };

/** Gives the record that the route names as it first loaded, so that its form outlives any change to it. */
export function Edited<E extends Endpoint>({ get, children }: EditedProps<E>): ReactNode {
  const [{ id }] = useParams<FormName>();
  const [record, setRecord] = useState<Output<E>>();
  const read = useRead(get, id && !record ? ({ params: { id } } as unknown as Input<E>) : null);
  if (read.data) setRecord(read.data);
  if (!id || record) return children(record);
  return (
    <Screen title="Edit">
      <Loaded read={read}>{() => null}</Loaded>
    </Screen>
  );
}

function changesFrom(before: Fields, after: Fields): Fields {
  return Object.fromEntries(
    Object.entries(after).filter(([field, value]) => JSON.stringify(value) !== JSON.stringify(before[field])),
  );
}

type Saved = { id: string };
type Saving<V> = {
  initial: V;
  toInput: (values: V) => Fields;
  submit: (fields: Fields, attempt: { clientId: string; values: V }) => Promise<Outcome<Saved>>;
  onDone: (outcome: Accepted<Saved>) => void;
};

/** Creates a record, or sends what differs from `before`, so that a colleague's change to another field stays. */
export function useSaving<V extends Fields>(
  kind: Kind,
  calls: { create: Endpoint; update: Endpoint },
  before: V,
  toInput: (values: V) => Fields = (values) => values,
): Saving<V> {
  const [{ id }] = useParams<FormName>();
  const resumed = useResumed();
  const go = useGo();
  const tell = useOutcomeToast();
  const { desk } = useTheme();
  const [send] = useWrite(id ? calls.update : calls.create);
  return {
    initial: { ...before, ...resumed?.meta.typing },
    toInput,
    submit: async (fields, { clientId, values }) => {
      const title = `${id ? 'Edit' : 'Add'} ${kind.toLowerCase()} ${String(fields.name ?? fields.plate)}`;
      const unsent = {
        title,
        form: `${kind}Form`,
        params: { id },
        typing: changesFrom(before, values),
      } as const;
      const input = id ? { params: { id }, body: changesFrom(toInput(before), fields) } : { body: fields };
      return (await send(input, { clientId, unsent })) as Outcome<Saved>;
    },
    onDone: (outcome) => {
      // A new driver opens at once, because the next thing to do is to pass on the invite.
      if (kind === 'Driver' && !id && outcome.status === 'saved') {
        return desk
          ? go.replace('Manage', { list: 'drivers', id: outcome.data.id })
          : go.replace('Driver', { id: outcome.data.id });
      }
      tell(outcome, `${kind} saved.`);
      go.back();
    },
  };
}
