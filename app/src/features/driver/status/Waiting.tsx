import type { DriverView } from '@cab/client/tracker/view';
import { useState, type ReactNode } from 'react';
import { useFormat } from '../../../store/member';
import { Button } from '../../../ui/Button';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { Slip } from '../../../ui/Slip';
import { Text } from '../../../ui/Text';
import { useToast } from '../../../ui/toast';
import { useTracker } from '../tracking/hooks';
import { nameOfTap } from './tap-names';

/** The queue, while it is held up. */
export function Waiting({ view }: { view: DriverView }): ReactNode {
  const format = useFormat();
  const tracker = useTracker();
  const toast = useToast();
  const [busy, setBusy] = useState(false);
  const { waitingTaps, waitingFixes, failing, trips, ended } = view;
  if (!failing || waitingTaps.length + waitingFixes === 0) return null;

  const send = async (): Promise<void> => {
    setBusy(true);
    await tracker.syncNow().finally(() => setBusy(false));
    if ((await tracker.view())?.failing)
      toast('Still no connection. The app keeps trying.', { tone: 'amber' });
  };

  return (
    <Section
      title="Not sent yet"
      action={<Button label="Send now" kind="outline" size="small" busy={busy} onPress={send} />}
    >
      <Slip ruled>
        {waitingTaps.map((tap) => (
          <ListRow
            key={tap.clientId}
            title={nameOfTap(tap)}
            detail={[...trips, ...ended].find(({ id }) => 'tripId' in tap && id === tap.tripId)?.pickupText}
            trailing={<Text variant="figure">{format.time(tap.at)}</Text>}
          />
        ))}
        {waitingFixes > 0 && (
          <ListRow title="Your route" detail={format.count(waitingFixes, 'fix', 'fixes')} />
        )}
      </Slip>
    </Section>
  );
}
