import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useAppDispatch, useServices } from '../../../store/hooks';
import { useCompany, useMember } from '../../../store/member';
import { Button } from '../../../ui/Button';
import { Drawing } from '../../../ui/Drawing';
import { Stack } from '../../../ui/layout';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { useCondition, useTracker } from '../tracking/hooks';
import { checkCondition } from '../tracking/run';
import { CheckList, useChecks } from './CheckList';
import { checksOf } from './checks';
import { Disclosure } from './Disclosure';

export function LocationStep(): ReactNode {
  const tracker = useTracker();
  const { id: memberId, driverId } = useMember();
  const [asked, setAsked] = useState(false);
  const finish = (): void => void (driverId && tracker.signIn({ memberId, driverId }));
  return (
    <View role="main" style={{ flex: 1 }}>
      {asked ? <Explainer onDone={finish} /> : <Request onDone={finish} onTrouble={() => setAsked(true)} />}
    </View>
  );
}

function Request({ onDone, onTrouble }: { onDone: () => void; onTrouble: () => void }): ReactNode {
  const { gps, notifications, setup } = useServices();
  const dispatch = useAppDispatch();
  const company = useCompany();
  const [busy, setBusy] = useState(false);
  // Apple wants one neutral button before its own prompt. Google wants a way to decline.
  const apple = Platform.OS === 'ios';
  const mayDecline = useCondition()?.permission === 'denied' && !apple;
  const when =
    Platform.OS === 'web' ? 'as long as this page is open' : 'even when the app is closed or not in use';

  const ask = async (): Promise<void> => {
    setBusy(true);
    try {
      await gps.ask();
      if (setup.checks.notifications_off) await notifications.ask();
    } finally {
      const trouble = checksOf(await dispatch(checkCondition()), setup).some(({ remedy }) => remedy);
      (trouble ? onTrouble : onDone)();
    }
  };

  return (
    <Screen
      title="Share your location"
      width="form"
      footer={
        <>
          <Button label={apple ? 'Continue' : 'Allow location'} size="large" busy={busy} onPress={ask} />
          {mayDecline && <Button label="Not now" kind="quiet" size="small" onPress={onDone} />}
        </>
      }
    >
      <Stack align="center" gap={8}>
        <Drawing name="map" width={128} />
        <Text variant="heading" align="center">
          This app shares your location with {company.name} while you are on duty, {when}.
        </Text>
        <Text tone="faint" align="center">
          The office uses it to send you nearby trips and to follow them.
        </Text>
      </Stack>
      <Disclosure />
    </Screen>
  );
}

function Explainer({ onDone }: { onDone: () => void }): ReactNode {
  const trouble = useChecks().some(({ remedy }) => remedy);
  return (
    <Screen
      title="Tracking check"
      width="form"
      footer={<Button label="Continue" size="large" onPress={onDone} />}
    >
      <Text>
        {trouble
          ? 'You can take trips as it is. Mend what is marked below now, or later under Status.'
          : 'All is set.'}
      </Text>
      <CheckList />
    </Screen>
  );
}
