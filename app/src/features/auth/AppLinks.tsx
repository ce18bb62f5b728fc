import { getServerInfo } from '@cab/core/api/service';
import Download from 'lucide-react-native/icons/download';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { APP_SCHEME } from '../../navigation/routes';
import { useRead } from '../../store/read';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Slip } from '../../ui/Slip';
import { Text } from '../../ui/Text';

export function inviteCodeIn(url: string | null): string | undefined {
  return /\/join\/([\w-]+)/.exec(url ?? '')?.[1];
}

/** On an invite's web page, the way to the firm's own build of the app, if the server names one. */
export function AppLinks({ code }: { code: string }): ReactNode {
  const { data } = useRead(getServerInfo, Platform.OS === 'web' ? {} : null);
  const { androidAppUrl, iosAppUrl } = data ?? {};
  if (!androidAppUrl && !iosAppUrl) return null;
  return (
    <Section title="Driving? Use the app">
      <Text variant="small" tone="faint">
        A browser shares your location only while this page is open. The app keeps going with the screen off.
      </Text>
      <Slip ruled>
        {!!androidAppUrl && (
          <ListRow
            icon={Download}
            title="Get the Android app"
            onPress={() => Linking.openURL(androidAppUrl)}
          />
        )}
        {!!iosAppUrl && (
          <ListRow icon={Download} title="Get the iPhone app" onPress={() => Linking.openURL(iosAppUrl)} />
        )}
        <ListRow
          icon={Smartphone}
          title="Open this invite in the app"
          onPress={() => Linking.openURL(`${APP_SCHEME}join/${code}`)}
        />
      </Slip>
    </Section>
  );
}
