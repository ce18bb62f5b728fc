import { progressNames, progressOf, type Progress } from '@cab/core/trips/progress';
import type { Trip } from '@cab/core/trips/schema';
import type { ComponentProps, ReactNode } from 'react';
import { useFormat } from '../../../store/member';
import { Docket } from '../../../ui/Docket';
import { Stamp, tripStamps, unsentStamp } from '../../../ui/Stamp';
import { Text } from '../../../ui/Text';
import type { Tone } from '../../../ui/theme';
import { useUnsent } from '../tracking/hooks';

/** "Sent" and "Delivered" are news to the office only. */
const answerTones: Partial<Record<Progress, Tone>> = {
  accepted: 'green',
  arrived: 'blue',
  declined: 'red',
  no_show: 'red',
};

type Props = {
  trip: Trip;
  /** Beside the stamp, where a long name can't push it out. */ figures?: string;
} & Pick<ComponentProps<typeof Docket>, 'large' | 'selected' | 'onPress' | 'children'>;

export function TripDocket({ trip, figures, ...props }: Props): ReactNode {
  const format = useFormat();
  const unsent = useUnsent(trip.id);
  const progress = progressOf(trip);
  const tone = progress && answerTones[progress];
  return (
    <Docket
      {...props}
      time={format.time(trip.scheduledAt)}
      day={format.day(trip.scheduledAt)}
      reference={trip.reference}
      pickup={trip.pickupText}
      drop={trip.dropText}
      customer={trip.customerName}
      stamp={
        <>
          {tone ? (
            <Stamp label={progressNames[progress]} tone={tone} />
          ) : (
            <Stamp {...tripStamps[trip.state]} />
          )}
          {unsent && <Stamp {...unsentStamp} />}
          {!!figures && <Text variant="figure">{figures}</Text>}
        </>
      }
    />
  );
}
