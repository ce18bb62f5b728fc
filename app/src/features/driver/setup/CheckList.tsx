import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useAppDispatch, useServices } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Row, Stack } from '../../../ui/layout';
import { Slip } from '../../../ui/Slip';
import { Text } from '../../../ui/Text';
import { useToast } from '../../../ui/toast';
import { useCondition } from '../tracking/hooks';
import { checkCondition } from '../tracking/run';
import { checksOf, type Check } from './checks';

export function useChecks(): Check[] {
  const condition = useCondition();
  const { setup } = useServices();
  return condition ? checksOf(condition, setup) : [];
}

export function CheckList(): ReactNode {
  return (
    <Slip ruled>
      {useChecks().map(({ name, title, remedy, note }) => (
        <Row key={name} gap={12} align="flex-start" style={{ paddingHorizontal: 16, paddingVertical: 12 }}>
          <Icon icon={remedy ? TriangleAlert : CircleCheck} tone={remedy ? 'amber' : 'green'} size={22} />
          <Stack gap={4} grow>
            <Text variant={remedy ? 'strong' : 'body'}>{title}</Text>
            {!!(remedy ?? note) && (
              <Text variant="small" tone="faint">
                {remedy ?? note}
              </Text>
            )}
            {!!remedy && <Remedies name={name} />}
          </Stack>
        </Row>
      ))}
    </Slip>
  );
}

function Remedies({ name }: Pick<Check, 'name'>): ReactNode {
  const { gps, notifications, setup } = useServices();
  const dispatch = useAppDispatch();
  const toast = useToast();

  const ask = async (): Promise<void> => {
    const before = await gps.permission();
    await gps.ask();
    await dispatch(checkCondition());
    if (before === (await gps.permission()))
      toast('Nothing changed. Allow location in the settings.', { tone: 'amber' });
  };
  const open = async (): Promise<void> => {
    // iOS lists an app's notifications in Settings only once it has asked for them.
    const mended = name === 'notifications_off' && (await notifications.ask());
    if (!mended) await setup.openSettings?.(name === 'permission' || name === 'precision' ? undefined : name);
    await dispatch(checkCondition());
  };

  return (
    <Row wrap style={{ marginTop: 4 }}>
      {name === 'permission' && <Button label="Ask me again" kind="outline" size="small" onPress={ask} />}
      {setup.openSettings && <Button label="Open settings" kind="outline" size="small" onPress={open} />}
    </Row>
  );
}
