import type { Trip } from '@cab/core/trips/schema';
import { changesBetween, describeChange } from '@cab/core/trips/timeline';
import type { ReactNode } from 'react';
import { useFormat } from '../../store/member';
import { Banner } from '../../ui/Banner';
import { Text } from '../../ui/Text';

export function ChangedMeanwhile({ before, after }: { before: Trip; after: Trip }): ReactNode {
  const format = useFormat();
  const changes = after.version > before.version ? changesBetween(before, after) : [];
  if (changes.length === 0) return null;
  return (
    <Banner title="Changed since you opened it">
      {changes.map((change) => (
        <Text key={change.field} variant="small" numberOfLines={2}>
          {describeChange(change, format)}
        </Text>
      ))}
    </Banner>
  );
}
