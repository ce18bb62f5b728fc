import type { ReactNode } from 'react';
import { useGo } from '../../navigation/go';
import { useAppDispatch } from '../../store/hooks';
import { useFormat } from '../../store/member';
import { officeOutbox, useUnsent } from '../../store/outbox';
import type { Unsent } from '../../store/unsent';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/confirm';
import { Row } from '../../ui/layout';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Slip } from '../../ui/Slip';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { UnsentStamp } from './UnsentStamp';

export function UnsentScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const writes = useUnsent();
  return (
    <Screen
      title="Not sent yet"
      width="form"
      scroll={false}
      actions={
        writes.some(({ problem }) => !problem) && (
          <Button label="Try now" kind="quiet" onPress={() => dispatch(officeOutbox())?.drainNow()} />
        )
      }
    >
      <List
        source={{ items: writes }}
        keyOf={({ clientId }) => clientId}
        renderItem={(write) => <UnsentSlip write={write} />}
        empty={
          <EmptyState
            drawing="done"
            title="Everything is sent"
            body="What you change while offline waits here, and goes by itself."
          />
        }
      />
    </Screen>
  );
}

function UnsentSlip({ write }: { write: Unsent }): ReactNode {
  const { clientId, meta, problem, queuedAt } = write;
  const { form } = meta;
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const format = useFormat();
  const go = useGo();

  const discard = async (): Promise<void> => {
    const question = {
      title: 'Discard this change?',
      body: meta.title,
      action: 'Discard',
      cancel: 'Keep',
      danger: true,
    };
    if (await confirm(question)) await dispatch(officeOutbox())?.remove(clientId);
  };

  return (
    <Slip>
      <Row wrap justify="space-between">
        <UnsentStamp write={write} />
        <Text variant="label">{format.dateTime(queuedAt)}</Text>
      </Row>
      <Text variant="heading">{meta.title}</Text>
      {problem && <Text tone="red">{problem.detail}</Text>}
      <Row wrap>
        {problem && form && (
          <Button
            label="Edit and resend"
            onPress={() => go.to(form, { ...meta.params, unsentId: clientId })}
          />
        )}
        <Button label="Discard" kind="outline" onPress={discard} />
      </Row>
    </Slip>
  );
}
