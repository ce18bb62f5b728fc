import { useState, type ReactNode } from 'react';
import { useGo } from '../../navigation/go';
import { Button, Count } from '../../ui/Button';
import { Section } from '../../ui/Section';
import { Slip } from '../../ui/Slip';
import { useTripActions } from '../trips/actions/trip-actions';
import { useAttention } from './attention';
import { AttentionItem } from './AttentionItem';

const AT_A_TIME = 5;

/** For the Dashboard. With nothing to solve it takes no room. */
export function AttentionList(): ReactNode {
  const go = useGo();
  const { items = [], total = 0 } = useAttention().data ?? {};
  const { act, dialog } = useTripActions();
  const [shown, setShown] = useState(AT_A_TIME);
  return (
    <>
      {items.length > 0 && (
        <Section title="Needs attention" action={<Count value={total} />}>
          <Slip ruled role="region" aria-label="Needs attention">
            {items.slice(0, shown).map((row) => (
              <AttentionItem
                key={row.key}
                row={row}
                act={act}
                onOpen={({ id }) => go.to('Trip', { tripId: id })}
              />
            ))}
            {items.length > shown && (
              <Button label="Show more" kind="quiet" onPress={() => setShown(shown + 2 * AT_A_TIME)} />
            )}
          </Slip>
        </Section>
      )}
      {dialog}
    </>
  );
}
