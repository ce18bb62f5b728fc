import { isRoutine, type Alert } from '@cab/core/alerts/schema';
import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { bannerClosed } from '../../store/alerts';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout';
import { Press } from '../../ui/Press';
import { HEADER_HEIGHT } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { CORNER, makeStyles, useTheme } from '../../ui/theme';
import { useAnnouncements } from './announce';
import { useOpenAlert } from './open';

/** Floats over every screen, so that an alert moves nothing and takes no focus. It leaves the header free. */
export function AlertBanners(): ReactNode {
  const styles = useStyles();
  const { desk } = useTheme();
  const { top } = useSafeAreaInsets();
  const banners = useAppSelector(({ alerts }) => alerts.banners);
  useAnnouncements();
  return (
    <View role="log" aria-label="New alerts" style={[styles.place, { marginTop: top }]}>
      {banners.slice(0, desk ? undefined : 1).map((alert) => (
        <AlertBanner key={alert.id} alert={alert} />
      ))}
    </View>
  );
}

function AlertBanner({ alert }: { alert: Alert }): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const open = useOpenAlert();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${alert.title}. ${alert.body}`);
    const timer = setTimeout(() => dispatch(bannerClosed(alert.id)), isRoutine(alert) ? 5000 : 8000);
    return () => clearTimeout(timer);
  }, [alert, dispatch]);
  return (
    <Row gap={0} align="stretch" style={styles.banner}>
      <Press filled onPress={() => open(alert)} style={styles.message}>
        <Icon icon={Bell} tone="onInk" size={20} />
        <Stack gap={0} grow>
          <Text variant="heading" tone="onInk" numberOfLines={1}>
            {alert.title}
          </Text>
          <Text variant="small" tone="onInk" numberOfLines={2}>
            {alert.body}
          </Text>
        </Stack>
      </Press>
      <Press
        filled
        aria-label="Dismiss"
        onPress={() => dispatch(bannerClosed(alert.id))}
        style={styles.dismiss}
      >
        <Icon icon={X} tone="onInk" />
      </Press>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, desk }) => ({
  place: {
    position: 'absolute',
    gap: 8,
    ...(desk ? { right: 16, bottom: 32, width: 360 } : { top: HEADER_HEIGHT + 4, left: 8, right: 8 }),
  },
  banner: { backgroundColor: colors.ink, borderRadius: CORNER },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 12,
    paddingVertical: 8,
  },
  dismiss: { width: 44, alignItems: 'center', justifyContent: 'center' },
}));
