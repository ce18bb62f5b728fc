import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/go';
import { useOffline } from '../../store/hooks';
import { useFormat } from '../../store/member';
import { useUnsent } from '../../store/outbox';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';

/** Under every header. `linked` adds the way to what is not sent yet. */
export function ConnectionNotice({ linked }: { linked: boolean }): ReactNode {
  const go = useGo();
  const format = useFormat();
  const offline = useOffline();
  const writes = useUnsent();
  const refused = writes.filter(({ problem }) => problem).length;
  const waiting = writes.length - refused;
  const link = (label: string): ReactNode => (
    <Button label={label} kind="outline" size="small" onPress={() => go.to('Unsent')} />
  );
  const toWaiting = linked && waiting > 0 && link(`${waiting} not sent yet`);
  return (
    <>
      {offline && <Banner flush icon={WifiOff} title="Offline — data may be stale" action={toWaiting} />}
      {!offline && !!toWaiting && <Banner flush title="Sending your changes" action={toWaiting} />}
      {linked && refused > 0 && (
        <Banner
          flush
          tone="red"
          title={`${format.count(refused, 'change was', 'changes were')} refused`}
          action={link('Review')}
        />
      )}
    </>
  );
}
