import type { Trip } from '@cab/core/trips/schema';
import { changesBetween, describeChange } from '@cab/core/trips/timeline';
import type { ReactNode } from 'react';
import { useFormat } from '../../store/member';
import { Banner } from '../../ui/Banner';
import { Text } from '../../ui/Text';

/** An old text this long would fill both lines, and hide the new one that is about to be overwritten. */
function crowdsOut({ from, to }: { from: unknown; to: unknown }): boolean {
  return from !== to && String(from).length > 40;
}

export function ChangedMeanwhile({ before, after }: { before: Trip; after: Trip }): ReactNode {
  const format = useFormat();
  const changes = after.version > before.version ? changesBetween(before, after) : [];
  if (changes.length === 0) return null;
  return (
    <Banner title="Changed since you opened it">
      {changes.map((change) => (
        <Text key={change.field} variant="small" numberOfLines={2}>
          {describeChange(crowdsOut(change) ? { ...change, from: null } : change, format)}
        </Text>
      ))}
    </Banner>
  );
}
