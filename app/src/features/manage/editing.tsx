import type { Endpoint, Input, Output } from '@cab/core/api/endpoint';
import { useState, type ReactNode } from 'react';
import { useGo, useParams } from '../../navigation/go';
import { useRead } from '../../store/read';
import { useOutcomeToast, useWrite, type Accepted, type Outcome } from '../../store/write';
import { Screen } from '../../ui/Screen';
import { Loaded } from '../../ui/states';
import { useTheme } from '../../ui/theme';

type Kind = 'Driver' | 'Car' | 'Customer';
type FormName = `${Kind}Form`;

type EditedProps<E extends Endpoint> = { get: E; children: (record: Output<E> | undefined) => ReactNode };

/** Waits for the record that the route names, so that its form starts from it. A new one needs no wait. */
export function Edited<E extends Endpoint>({ get, children }: EditedProps<E>): ReactNode {
  const [{ id }] = useParams<FormName>();
  const read = useRead(get, id ? ({ params: { id } } as unknown as Input<E>) : null);
  if (!id || read.data) return children(read.data);
  return (
    <Screen title="Edit">
      <Loaded read={read}>{() => null}</Loaded>
    </Screen>
  );
}

type Saved = { id: string };
type Saving = {
  submit: (
    fields: Record<string, unknown>,
    attempt: { clientId: string; values: object },
  ) => Promise<Outcome<Saved>>;
  onDone: (outcome: Accepted<Saved>) => void;
};

/** Creates a record, or sends what differs from `before`, so that a colleague's change to another field stays. */
export function useSaving(
  kind: Kind,
  calls: { create: Endpoint; update: Endpoint },
  before: Record<string, unknown>,
): Saving {
  const [{ id }] = useParams<FormName>();
  const [opened] = useState(before);
  const go = useGo();
  const tell = useOutcomeToast();
  const { desk } = useTheme();
  const [send] = useWrite(id ? calls.update : calls.create);
  return {
    submit: async (fields, { clientId, values }) => {
      const changes = Object.fromEntries(
        Object.entries(fields).filter(([field, value]) => value !== opened[field]),
      );
      const title = `${id ? 'Edit' : 'Add'} ${kind.toLowerCase()} ${String(fields.name ?? fields.plate)}`;
      const unsent = { title, form: `${kind}Form`, params: { id }, typing: values } as const;
      return (await send(id ? { params: { id }, body: changes } : { body: fields }, {
        clientId,
        unsent,
      })) as Outcome<Saved>;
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
