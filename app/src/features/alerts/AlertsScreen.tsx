import { listAlerts, markAlertsRead } from '@cab/core/alerts/schema';
import { useEffect, type ReactNode } from 'react';
import { useServices } from '../../store/hooks';
import { useFormat } from '../../store/member';
import { usePages } from '../../store/read';
import { useAction } from '../../store/write';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Slip } from '../../ui/Slip';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useNow } from '../../ui/timing';
import { AllowNotifications } from './AllowNotifications';
import { useOpenAlert } from './open';

export function AlertsScreen(): ReactNode {
  const format = useFormat();
  const now = useNow();
  const open = useOpenAlert();
  const pressing = usePages(listAlerts, { routine: false });
  const routine = usePages(listAlerts, { routine: true });
  const pages =
    !pressing.items || pressing.hasMore
      ? pressing
      : { ...routine, items: routine.items && [...pressing.items, ...routine.items] };
  const [markRead, marking] = useAction(markAlertsRead);
  const { notifications } = useServices();
  // This list now says all that the system's tray did.
  useEffect(() => void notifications.dismissAll().catch(() => undefined), [notifications]);

  return (
    <Screen
      title="Alerts"
      width="form"
      scroll={false}
      actions={
        !!pages.items?.length && (
          <Button label="Mark all read" kind="quiet" busy={marking} onPress={() => markRead({ body: {} })} />
        )
      }
    >
      <List
        source={pages}
        keyOf={({ id }) => id}
        renderItem={(alert, index) => (
          <Stack gap={8}>
            {index === pressing.items?.length && (
              <Section title="Routine" style={index > 0 && { marginTop: 12 }} />
            )}
            <Slip ruled>
              <ListRow
                title={alert.title}
                detail={alert.body}
                trailing={<Text variant="label">{format.ago(alert.createdAt, now)}</Text>}
                chevron={false}
                onPress={() => open(alert)}
              />
            </Slip>
          </Stack>
        )}
        empty={
          <EmptyState
            drawing="bell"
            title="No unread alerts"
            body="News of your trips waits here until you have read it."
          >
            <AllowNotifications />
          </EmptyState>
        }
      />
    </Screen>
  );
}
