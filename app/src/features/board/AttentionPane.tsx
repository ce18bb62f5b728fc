import type { Trip } from '@cab/core/trips/schema';
import type { ReactNode } from 'react';
import { Count } from '../../ui/Button';
import { List } from '../../ui/List';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useAttention } from '../attention/attention';
import { AttentionItem } from '../attention/AttentionItem';
import type { Act } from '../trips/actions/trip-actions';
import { useShortcuts } from '../trips/shortcuts';
import { useLowWindow } from './low-window';
import { Pane } from './Pane';

const TWO_ROWS = 170;
const ALL_CLEAR = 'Nothing needs attention';

type Props = { selectedId?: string; act: Act; onSelect: (trip: Trip) => void };

export function AttentionPane({ selectedId, act, onSelect }: Props): ReactNode {
  const low = useLowWindow();
  const read = useAttention();
  const { items, total = 0 } = read.data ?? {};
  useShortcuts({
    p() {
      const next = items?.[items.findLastIndex(({ trip }) => trip.id === selectedId) + 1] ?? items?.[0];
      if (next) onSelect(next.trip);
    },
  });
  return (
    <Pane title="Needs attention" action={<Count value={total} />} style={{ height: low ? TWO_ROWS : '34%' }}>
      <List
        look="rows"
        source={{ ...read, items }}
        keyOf={({ key }) => key}
        renderItem={(row) => (
          <AttentionItem
            key={row.key}
            row={row}
            act={act}
            selected={row.trip.id === selectedId}
            onOpen={onSelect}
          />
        )}
        empty={
          low ? (
            <Text tone="faint" align="center" style={{ paddingTop: 52 }}>
              {ALL_CLEAR}
            </Text>
          ) : (
            <EmptyState drawing="done" title={ALL_CLEAR} />
          )
        }
      />
    </Pane>
  );
}
