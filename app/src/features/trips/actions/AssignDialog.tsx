import { getTrip, updateTrip, type SeriesScope } from '@cab/core/trips/endpoints';
import type { Trip } from '@cab/core/trips/schema';
import type { Suggestion } from '@cab/core/trips/suggestions';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useFormat } from '../../../store/member';
import { useRead } from '../../../store/read';
import { useOutcomeToast, useWrite } from '../../../store/write';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { Row, Stack } from '../../../ui/layout';
import { Press } from '../../../ui/Press';
import { Slip } from '../../../ui/Slip';
import { driverStamps, Stamp } from '../../../ui/Stamp';
import { Loading } from '../../../ui/states';
import { Text } from '../../../ui/Text';
import { SearchField } from '../../../ui/TextField';
import { useTheme } from '../../../ui/theme';
import { ChangedMeanwhile } from '../ChangedMeanwhile';
import { ScopeField } from '../form/SeriesFields';
import { Key } from '../Key';
import { plannedTrip, useSuggestions } from '../suggestions';
import type { ActionProps } from './props';

/** One press, or Enter, gives the trip to a driver. */
export function AssignDialog({ trip: opened, onClose }: ActionProps): ReactNode {
  const format = useFormat();
  const { desk } = useTheme();
  const tell = useOutcomeToast();
  const [send, busy] = useWrite(updateTrip);
  const params = { id: opened.id };
  const trip: Trip = useRead(getTrip, { params }).data ?? opened;
  const [typed, setTyped] = useState('');
  const [index, setIndex] = useState(0);
  const [entered, setEntered] = useState(false);
  const [scope, setScope] = useState<SeriesScope>('this');
  const [refusal, setRefusal] = useState<string>();
  const { items, loading, emptyText } = useSuggestions(plannedTrip(opened, opened.id), typed.trim());
  const offered = items.filter(({ driverId }) => typed || driverId !== opened.driverId);

  const assign = async (driver: Suggestion | null): Promise<void> => {
    if (busy) return;
    // After a refusal the dispatcher has seen what changed, and a second choice is meant to stand.
    const { version } = refusal ? trip : opened;
    const body = { version, scope, driverId: driver?.driverId ?? null };
    const title = driver
      ? `Assign trip ${trip.reference} to ${driver.name}`
      : `Unassign trip ${trip.reference}`;
    const outcome = await send({ params, body }, { unsent: { title } });
    if (outcome.status === 'refused') return setRefusal(outcome.problem.detail);
    tell(outcome, driver ? `Assigned to ${driver.name}.` : 'The trip has no driver now.');
    onClose();
  };

  // Enter before the list has come takes a driver only if there can be no doubt.
  const assignUnseen = useEffectEvent(() => {
    setEntered(false);
    const [best, another] = offered;
    if (best?.warnings.length === 0 && typed && !another) void assign(best);
  });
  useEffect(() => {
    if (entered && !loading) assignUnseen();
  }, [entered, loading]);

  return (
    <Dialog
      title={`${opened.driverId ? 'Reassign' : 'Assign'} trip ${trip.reference}`}
      width={520}
      tall
      onClose={onClose}
      actions={
        !!opened.driverId && (
          <Button label="Leave with no driver" kind="outline" onPress={() => assign(null)} />
        )
      }
    >
      <Text tone="faint" numberOfLines={2}>
        {format.dateTime(trip.scheduledAt)} · {trip.pickupText} → {trip.dropText}
      </Text>
      <SearchField
        label="Find a driver"
        autoFocus={desk}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setIndex(0);
          setEntered(false);
        }}
        onKeyPress={(event) => {
          const step = { ArrowDown: 1, ArrowUp: -1 }[event.nativeEvent.key];
          if (!step) return;
          event.preventDefault();
          setIndex(Math.max(0, Math.min(offered.length - 1, index + step)));
        }}
        onSubmitEditing={() => (offered[index] ? void assign(offered[index]) : setEntered(true))}
      />
      {!!trip.seriesId && <ScopeField value={scope} onChange={setScope} />}
      {!!refusal && <Banner tone="red" title={refusal} />}
      {!!refusal && <ChangedMeanwhile before={opened} after={trip} />}
      {offered.length > 0 && (
        <Slip ruled>
          {offered.map((driver, at) => (
            <DriverChoice
              key={driver.driverId}
              driver={driver}
              reached={desk && at === index}
              onPress={() => void assign(driver)}
            />
          ))}
        </Slip>
      )}
      {offered.length === 0 &&
        (loading ? (
          <Loading />
        ) : (
          <Text tone="faint">{items.length > 0 ? 'There is no other driver.' : emptyText}</Text>
        ))}
    </Dialog>
  );
}

function DriverChoice({
  driver,
  reached,
  onPress,
}: {
  driver: Suggestion;
  reached: boolean;
  onPress: () => void;
}): ReactNode {
  return (
    <Press selected={reached} onPress={onPress}>
      <Row style={{ paddingHorizontal: 12, paddingVertical: 8 }}>
        <Stack gap={0} grow>
          <Text variant="strong" numberOfLines={2}>
            {driver.name}
          </Text>
          <Text variant="small" tone="faint">
            {[driver.carPlate, driver.reason].filter(Boolean).join(' · ')}
          </Text>
          {driver.warnings.map(({ message }) => (
            <Text key={message} variant="small" tone="amber">
              {message}
            </Text>
          ))}
        </Stack>
        {reached && <Key name="Enter" />}
        <Stamp {...driverStamps[driver.status]} />
      </Row>
    </Press>
  );
}
