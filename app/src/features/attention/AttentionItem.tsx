import { attentionNames, type AttentionRow, type Remedy } from '@cab/core/attention/schema';
import type { Trip } from '@cab/core/trips/schema';
import type { ReactNode } from 'react';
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
  const { trip, kind, sentence, remedies } = row;
  const tone = row.urgent ? 'red' : 'amber';
  const day = format.day(trip.scheduledAt);
  return (
    <View
      role="group"
      aria-label={`${attentionNames[kind]}: ${trip.customerName}`}
      style={[styles.row, { borderLeftColor: colors[tone] }]}
    >
      <Press selected={selected} onPress={() => onOpen(trip)} style={styles.face}>
        <Row>
          <Text variant="figure">{format.time(trip.scheduledAt)}</Text>
          <Text variant="strong" numberOfLines={1} grow>
            {day === 'Today' ? trip.pickupText : `${day} · ${trip.pickupText}`}
          </Text>
          <Stamp label={attentionNames[kind]} tone={tone} />
        </Row>
        <Text variant="small">{sentence}</Text>
      </Press>
      <Row wrap style={styles.remedies}>
        {remedies.map((remedy) => (
          <RemedyButton key={remedy} remedy={remedy} row={row} act={act} />
        ))}
      </Row>
    </View>
  );
}

function RemedyButton({ remedy, row, act }: { remedy: Remedy; row: AttentionRow; act: Act }): ReactNode {
  const format = useFormat();
  const { trip, driver, remedies } = row;
  if (remedy === 'call_driver' || remedy === 'call_customer') {
    const callee = remedy === 'call_driver' ? driver : { name: trip.customerName, phone: trip.customerPhone };
    // The number is spelled out, because a desk dials it on another phone.
    return (
      callee && (
        <Row gap={6}>
          <Text variant="label">{remedy === 'call_driver' ? 'Driver' : 'Customer'}</Text>
          <PhoneLink phone={callee.phone} text={format.phone(callee.phone)} name={callee.name} />
        </Row>
      )
    );
  }
  const action = remedy === 'reassign' ? 'assign' : remedy;
  return (
    <Button
      label={lookOf(action, trip).label}
      size="small"
      kind={remedy === remedies[0] ? 'primary' : 'outline'}
      onPress={() => act(action, trip)}
    />
  );
}

const useStyles = makeStyles(({ colors, desk }) => ({
  row: { backgroundColor: colors.paper, borderLeftWidth: 3 },
  face: { gap: 2, paddingLeft: desk ? 8 : 12, paddingRight: 12, paddingTop: 8, paddingBottom: 4 },
  remedies: { rowGap: 2, paddingLeft: desk ? 8 : 12, paddingRight: 12, paddingTop: 2, paddingBottom: 8 },
}));
