import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useAttention } from '../features/attention/attention';
import { Count } from '../ui/Button';

/** A badge for a tab. A screen reader hears of each new row as it comes. */
export function AttentionCount({ style }: Pick<ViewProps, 'style'>): ReactNode {
  return (
    <View aria-hidden style={style}>
      <Count value={useAttention().data?.total ?? 0} />
    </View>
  );
}
