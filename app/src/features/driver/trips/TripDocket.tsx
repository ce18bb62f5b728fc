import type { Trip } from '@cab/core/trips/schema';
import type { ComponentProps, ReactNode } from 'react';
import { useFormat } from '../../../store/member';
import { Docket } from '../../../ui/Docket';
import { Stamp, tripStamps, unsentStamp } from '../../../ui/Stamp';
import { useUnsent } from '../tracking/hooks';
import { progressNames, progressOf, type Progress } from '@cab/core/trips/progress';
import type { Tone } from '../../../ui/theme';

/** "Sent" and "Delivered" are news to the office only. */
const answerTones: Partial<Record<Progress, Tone>> = {
  accepted: 'green',
  arrived: 'blue',
  declined: 'red',
  no_show: 'red',
};

type Props = { trip: Trip } & Pick<
  ComponentProps<typeof Docket>,
  'large' | 'detail' | 'onPress' | 'children'
>;

export function TripDocket({ trip, ...props }: Props): ReactNode {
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
        </>
      }
    />
  );
}
