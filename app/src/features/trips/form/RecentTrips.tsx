import type { Input } from '@cab/core/api/endpoint';
import { listTrips } from '@cab/core/trips/endpoints';
import { OPEN_STATES, type Trip } from '@cab/core/trips/schema';
import type { ReactNode } from 'react';
import { useFormat } from '../../../store/member';
import { StopMark } from '../../../ui/Docket';
import { Row, Stack } from '../../../ui/layout';
import { Press } from '../../../ui/Press';
import { Slip } from '../../../ui/Slip';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { Key } from '../Key';
import { useLookup } from './lookup';
import type { TripForm } from './trip-form';
import { routeOf, type Values } from './values';

export const REUSE_KEYS = ['1', '2', '3'];

function latestOf(customerId: string): Input<typeof listTrips> {
  return { query: { customerId, order: 'desc', foldSeries: true, limit: 30 } };
}

/** The latest trip along each route. */
function distinctRoutes(trips: Trip[]): Trip[] {
  const sameRoute = (a: Trip, b: Trip): boolean => a.pickupText === b.pickupText && a.dropText === b.dropText;
  return trips
    .filter((trip) => trips.find((other) => sameRoute(trip, other)) === trip)
    .slice(0, REUSE_KEYS.length);
}

/** The route and who pays. The flight, notes and fare were that day's. */
function reused(trip: Trip): Partial<Values> {
  return { ...routeOf(trip), payment: trip.payment, billTo: trip.billToName ?? '', billToId: trip.billToId };
}

/** Works before the caller or the list has come, for a dispatcher who knows that 1 is "the same as last time". */
export function reuseRecent(form: TripForm, index: number): void {
  form.complete(['phone', 'pickup', 'drop'], async (find, { customerId }) => {
    const trip = customerId && distinctRoutes((await find(listTrips, latestOf(customerId))) ?? [])[index];
    return trip ? reused(trip) : null;
  });
  form.focus('time');
}

export function RecentTrips({
  form,
  customerId,
  keyed,
}: {
  form: TripForm;
  customerId: string;
  keyed: boolean;
}): ReactNode {
  const format = useFormat();
  const { desk } = useTheme();
  const trips = distinctRoutes(useLookup(listTrips, latestOf(customerId), 0).items);
  if (trips.length === 0) return null;
  return (
    <Stack gap={4} role="group" aria-label="Recent trips">
      <Text variant="label">{desk && keyed ? 'Recent trips · a number key reuses one' : 'Recent trips'}</Text>
      <Slip ruled>
        {trips.map((trip, index) => (
          <Press
            key={trip.id}

            onPress={() => {
              form.set(reused(trip));
              form.focus('time');
            }}
          >
            <Row style={{ paddingHorizontal: 8, paddingVertical: 6 }}>
              {desk && <Key name={REUSE_KEYS[index] ?? ''} />}
              <Stack gap={0} grow>
                {(['pickup', 'drop'] as const).map((kind) => (
                  <Row key={kind} gap={6}>
                    <StopMark kind={kind} />
                    <Text variant="small" numberOfLines={1} grow>
                      {trip[`${kind}Text`]}
                    </Text>
                  </Row>
                ))}
                {OPEN_STATES.includes(trip.state) && (
                  <Text variant="small" tone="amber">
                    Already booked: {format.dateTime(trip.scheduledAt)}
                  </Text>
                )}
              </Stack>
              {!OPEN_STATES.includes(trip.state) && (
                <Text variant="label">{format.day(trip.scheduledAt)}</Text>
              )}
            </Row>
          </Press>
        ))}
      </Slip>
    </Stack>
  );
}
