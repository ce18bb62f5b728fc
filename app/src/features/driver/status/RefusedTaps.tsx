import type { RefusedTap } from '@cab/client/tracker/state';
import type { ReactNode } from 'react';
import { useFormat } from '../../../store/member';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { useTracker } from '../tracking/hooks';
import { nameOfTap } from './tap-names';

/** Stays until it is dismissed, since the verdict may come while the phone is in a pocket. */
export function RefusedTaps({ refused }: { refused: RefusedTap[] }): ReactNode {
  const format = useFormat();
  const tracker = useTracker();
  if (refused.length === 0) return null;
  return (
    <Banner
      tone="red"
      title="That didn’t go through"
      action={<Button label="OK" kind="outline" size="small" onPress={tracker.dismissRefusals} />}
    >
      {refused.map(({ tap, reason, pickupText }) => (
        <Text key={tap.clientId} variant="small">
          {nameOfTap(tap)} at {format.time(tap.at)}
          {pickupText ? ` (${pickupText})` : ''}: {reason}
        </Text>
      ))}
    </Banner>
  );
}
