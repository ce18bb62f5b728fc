import type { customers } from '@cab/core/customers/schema';
import type { cars } from '@cab/core/fleet/cars';
import type { drivers } from '@cab/core/fleet/drivers';
import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/go';
import type { Read } from '../../store/read';
import { useAction } from '../../store/write';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/confirm';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Loaded } from '../../ui/states';
import { useToast } from '../../ui/toast';

/** With `onClose`, the record is a pane beside its list. */
export type PageProps = { id: string; onClose?: () => void };

type Props<R> = PageProps & {
  kind: 'Driver' | 'Car' | 'Customer';
  calls: typeof drivers | typeof cars | typeof customers;
  read: Read<R>;
  name: string | undefined;
  /** What deleting would do, or null if it can't be done now. */
  consequences?: () => Promise<string | null>;
  children: (record: R) => ReactNode;
};

/** What a driver, a car and a customer have in common: edit, delete or archive, and restore. */
export function RecordPage<R extends { archived: boolean }>(props: Props<R>): ReactNode {
  const { id, onClose, kind, calls, read, name = kind, consequences, children } = props;
  const go = useGo();
  const confirm = useConfirm();
  const toast = useToast();
  const [remove, removing] = useAction(calls.remove);
  const [sendRestore, restoring] = useAction(calls.restore);
  const noun = kind.toLowerCase();

  const restore = (): unknown =>
    sendRestore(
      { params: { id } },
      { done: `${name} is back in the list.`, unsent: { title: `Restore ${name}` } },
    );
  const askToDelete = async (): Promise<void> => {
    const body = consequences
      ? await consequences()
      : `A ${noun} with trips is archived, and those trips stay as they are. One without is deleted for good.`;
    if (body === null || !(await confirm({ title: `Delete ${name}?`, body, action: 'Delete', danger: true })))
      return;
    const outcome = await remove({ params: { id } }, { unsent: { title: `Delete ${name}` } });
    if (outcome.status === 'refused') return;
    (onClose ?? go.back)();
    if (outcome.status === 'queued') return;
    if (outcome.data.archived)
      toast(`The ${noun} has trips, and is archived.`, { action: { label: 'Restore', onPress: restore } });
    else toast(`${kind} deleted.`);
  };

  return (
    <Screen
      title={name}
      subtitle={read.data && kind}
      width="form"
      onClose={onClose}
      actions={
        read.data?.archived === false && (
          <Button
            label="Edit"
            kind="quiet"
            size="small"
            icon={Pencil}
            onPress={() => go.to(`${kind}Form`, { id })}
          />
        )
      }
    >
      <Loaded read={read}>
        {(record) => (
          <>
            {record.archived && (
              <Banner
                tone="ink"
                icon={Archive}
                title="Archived"
                body="Kept for past trips, and offered for no new one."
                action={<Button label="Restore" busy={restoring} onPress={restore} />}
              />
            )}
            {children(record)}
            {!record.archived && (
              <Row>
                <Button
                  label={`Delete ${noun}`}
                  kind="outline"
                  tone="red"
                  icon={Trash}
                  busy={removing}
                  onPress={askToDelete}
                />
              </Row>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
