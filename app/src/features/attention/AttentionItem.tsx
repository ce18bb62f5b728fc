import { attentionNames, type AttentionRow } from '@cab/core/attention/schema';
import type { Trip } from '@cab/core/trips/schema';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../store/member';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { PhoneLink } from '../../ui/PhoneLink';
import { Press } from '../../ui/Press';
import { Stamp } from '../../ui/Stamp';
import { Text } from '../../ui/Text';
import { makeStyles, useTheme } from '../../ui/theme';
import { lookOf, type Act } from '../trips/actions/trip-actions';

type Props = { row: AttentionRow; act: Act; selected?: boolean; onOpen: (trip: Trip) => void };

export function AttentionItem({ row, act, selected, onOpen }: Props): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const { colors } = useTheme();
  const [calling, setCalling] = useState(false);
  const { trip, kind, sentence, remedies } = row;
  const tone = row.urgent ? 'red' : 'amber';
  const day = format.day(trip.scheduledAt);

  const people = {
    call_driver: row.driver,
    call_customer: { name: trip.customerName, phone: trip.customerPhone },
  };
  const callees = remedies.flatMap(
    (remedy) => (remedy in people && people[remedy as keyof typeof people]) || [],
  );
  const actions = remedies
    .filter((remedy) => remedy !== 'call_driver' && remedy !== 'call_customer')
    .map((remedy) => (remedy === 'reassign' ? 'assign' : remedy));

  return (
    <View
      role="group"
      aria-label={`${attentionNames[kind]}: ${trip.customerName}`}
      style={[styles.row, { borderLeftColor: colors[tone] }]}
    >
      <Press selected={selected} onPress={() => onOpen(trip)} style={styles.face}>
        <Text variant="figure">{format.time(trip.scheduledAt)}</Text>
        <Text variant="strong" numberOfLines={1} grow>
          {day === 'Today' ? trip.pickupText : `${day} · ${trip.pickupText}`}
        </Text>
        <Stamp label={attentionNames[kind]} tone={tone} />
      </Press>
      <Row wrap style={styles.line}>
        <Text variant="small" style={styles.sentence}>
          {sentence}
        </Text>
        <Row wrap gap={6} style={styles.buttons}>
          {callees.length > 0 && (
            <Button
              label="Call"
              icon={Phone}
              size="small"
              kind="outline"
              onPress={() => setCalling(!calling)}
            />
          )}
          {actions.map((action, index) => (
            <Button
              key={action}
              label={lookOf(action, trip).label}
              size="small"
              kind={index === 0 ? 'primary' : 'outline'}
              onPress={() => act(action, trip)}
            />
          ))}
        </Row>
      </Row>
      {/* The number is spelled out, because a desk dials it on another phone. */}
      {calling &&
        callees.map(({ name, phone }) => (
          <Row key={name + phone} style={styles.callee}>
            <Text numberOfLines={1} grow>
              {name}
            </Text>
            <PhoneLink phone={phone} text={format.phone(phone)} name={name} />
          </Row>
        ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, desk, target }) => {
  const inset = { paddingLeft: desk ? 8 : 12, paddingRight: 12 };
  return {
    row: { backgroundColor: colors.paper, borderLeftWidth: 3 },
    face: { ...inset, flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: desk ? 30 : target },
    line: { ...inset, rowGap: 6, paddingBottom: desk ? 6 : 10 },
    sentence: { flexBasis: 190, flexGrow: 1, flexShrink: 1 },
    buttons: { maxWidth: '100%', marginLeft: 'auto' },
    callee: { ...inset, borderTopWidth: 1, borderTopColor: colors.rule },
  };
});
