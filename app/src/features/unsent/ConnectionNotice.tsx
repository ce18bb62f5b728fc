import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useOffline } from '../../store/hooks';
import { Banner } from '../../ui/Banner';

export function ConnectionNotice(_: { linked: boolean }): ReactNode {
  return useOffline() && <Banner flush icon={WifiOff} title="Offline — data may be stale" />;
}
