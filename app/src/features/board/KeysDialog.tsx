import type { ReactNode } from 'react';
import { Dialog } from '../../ui/Dialog';
import { Row } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { Key } from '../trips/Key';

const KEYS: Record<string, [keys: string[], does: string][]> = {
  Booking: [
    [['N', 'F2'], 'Start a booking. F2 works from inside any field'],
    [['Enter'], 'Take the highlighted suggestion, and go on to the next field'],
    [['1', '2', '3'], 'In Name: reuse one of the caller’s recent trips'],
    [['↓'], 'In Driver: go to the best driver'],
    [['Ctrl Enter'], 'Save from any field. In Notes, Enter alone saves'],
    [['Esc'], 'Leave the form, keeping what you typed'],
  ],
  Trips: [
    [['↓', '↑', 'J', 'K'], 'Select the next or the previous trip'],
    [['P'], 'Select the next problem'],
    [['/'], 'Search all trips'],
  ],
  'The selected trip': [
    [['A'], 'Assign or reassign'],
    [['E'], 'Edit'],
    [['X'], 'Cancel'],
    [['C'], 'Copy'],
    [['R'], 'Book its return'],
    [['O'], 'Open its timeline, route and repairs'],
  ],
};

export function KeysDialog({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Dialog title="Keyboard shortcuts" width={560} onClose={onClose}>
      {Object.entries(KEYS).map(([title, rows]) => (
        <Section key={title} title={title}>
          {rows.map(([keys, does]) => (
            <Row key={does}>
              <Row gap={4} style={{ minWidth: 100 }}>
                {keys.map((name) => (
                  <Key key={name} name={name} />
                ))}
              </Row>
              <Text grow>{does}</Text>
            </Row>
          ))}
        </Section>
      ))}
    </Dialog>
  );
}
