import { progressNames, progressOf, type Progress } from '@cab/core/trips/progress';
import type { Trip } from '@cab/core/trips/schema';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import Send from 'lucide-react-native/icons/send';
import UserX from 'lucide-react-native/icons/user-x';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useFormat } from '../../store/member';
import { Docket, DocketRow } from '../../ui/Docket';
import { Icon, type Glyph } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Stamp, tripStamps, unsentStamp } from '../../ui/Stamp';
import { Text } from '../../ui/Text';
import { useTheme, type Tone } from '../../ui/theme';

const progressLooks: Record<Progress, { icon: Glyph; tone: Tone }> = {
  sent: { icon: Send, tone: 'amber' },
  delivered: { icon: Check, tone: 'faint' },
  accepted: { icon: CheckCheck, tone: 'green' },
  arrived: { icon: MapPin, tone: 'blue' },
  declined: { icon: X, tone: 'red' },
  no_show: { icon: UserX, tone: 'red' },
};

export function crewOf({ driverName, carPlate }: Trip): string {
  return [driverName, carPlate].filter(Boolean).join(' · ');
}

/** A trip's state, and how far its assignment has got with the driver. */
export function TripStamps({ trip, unsent }: { trip: Trip; unsent?: boolean }): ReactNode {
  const progress = progressOf(trip);
  return (
    <>
      {!!trip.seriesId && (
        <View role="img" aria-label="Repeats">
          <Icon icon={Repeat} tone="faint" size={14} />
        </View>
      )}
      {unsent && <Stamp {...unsentStamp} />}
      {progress && !unsent && (
        <Row gap={3}>
          <Icon {...progressLooks[progress]} size={13} />
          <Text variant="small" tone={progressLooks[progress].tone}>
            {progressNames[progress]}
          </Text>
        </Row>
      )}
      <Stamp {...tripStamps[trip.state]} />
    </>
  );
}

type Props = { trip: Trip; unsent?: boolean; selected?: boolean; onOpen: (trip: Trip) => void };

/** When a trip leaves a list, those below it come back as new objects, though nothing about them has changed. */
function sameProps({ trip, ...rest }: Props, { trip: next, ...nextRest }: Props): boolean {
  return shallowEqual(trip, next) && shallowEqual(rest, nextRest);
}

export const TripItem = memo(function TripItem({ trip, unsent, selected, onOpen }: Props): ReactNode {
  const format = useFormat();
  const { desk } = useTheme();
  const Shape = desk ? DocketRow : Docket;
  const day = format.day(trip.scheduledAt);
  return (
    <Shape
      time={format.time(trip.scheduledAt)}
      day={desk && day === 'Today' ? undefined : day}
      reference={trip.reference}
      pickup={trip.pickupText}
      drop={trip.dropText}
      // A desk's row cuts this line short, and who drives matters more there than who rides.
      customer={(desk ? [trip.driverName, trip.customerName] : [trip.customerName, crewOf(trip)])
        .filter(Boolean)
        .join(' · ')}
      stamp={<TripStamps trip={trip} unsent={unsent} />}
      selected={selected}
      onPress={() => onOpen(trip)}
    />
  );
}, sameProps);
