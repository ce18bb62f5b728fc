import { customers } from '@cab/core/customers/schema';
import { drivers } from '@cab/core/fleet/drivers';
import { useState, type ReactNode } from 'react';
import { FormScreen } from '../../forms/FormScreen';
import { useGo, useParams } from '../../navigation/go';
import { useCompany } from '../../store/member';
import { useRead } from '../../store/read';
import { useResumed } from '../../store/unsent';
import { Screen } from '../../ui/Screen';
import { Loaded } from '../../ui/states';
import { EditTripForm } from './form/EditTripForm';
import { useNewTripForm } from './form/new-trip';
import { RebookForm } from './form/RebookForm';
import { RepeatFields } from './form/SeriesFields';
import { TripFields } from './form/TripFields';
import { BLANK, callerValues, copyOf, returnOf, type Values } from './form/values';
import { useTrip } from './read-trip';

function byId(id: string | undefined): { params: { id: string } } | null {
  return id ? { params: { id } } : null;
}

export function TripFormScreen(): ReactNode {
  const [params] = useParams<'TripForm'>();
  const company = useCompany();
  const go = useGo();
  const tripId = params.tripId ?? params.rebookOf ?? params.copyOf ?? params.returnOf;
  const trip = useTrip(tripId);
  const customer = useRead(customers.get, byId(params.customerId));
  const driver = useRead(drivers.get, byId(params.driverId));
  const typing = useResumed()?.meta.typing as Partial<Values> | undefined;
  const onDone = go.back;

  // Once the form is up it stays, even if a record that it started from is deleted.
  const awaited = [tripId && trip, params.customerId && customer, params.driverId && driver].find(
    (read) => read && !read.data,
  );
  const [started, setStarted] = useState(false);
  if (!started && !awaited) setStarted(true);
  if (!started && awaited) {
    return (
      <Screen title="Trip">
        <Loaded<unknown> read={awaited}>{() => null}</Loaded>
      </Screen>
    );
  }

  if (trip.data && params.tripId)
    return <EditTripForm key={tripId} trip={trip.data} typing={typing} onDone={onDone} />;
  if (trip.data && params.rebookOf)
    return <RebookForm key={tripId} trip={trip.data} typing={typing} onDone={onDone} />;
  const initial = {
    ...(trip.data ? (params.returnOf ? returnOf : copyOf)(trip.data, company) : BLANK),
    ...(customer.data && callerValues(customer.data, company)),
    ...(driver.data && {
      driver: driver.data.name,
      driverId: driver.data.id,
      car: driver.data.carPlate ?? '',
      carId: driver.data.carId,
    }),
    ...typing,
  };
  return (
    <NewTripForm title={params.returnOf ? 'Return trip' : 'New trip'} initial={initial} onDone={onDone} />
  );
}

function NewTripForm({
  title,
  initial,
  onDone,
}: {
  title: string;
  initial: Values;
  onDone: () => void;
}): ReactNode {
  const form = useNewTripForm(initial, onDone);
  return (
    <FormScreen form={form} title={title}>
      <TripFields form={form} startAt={initial.pickup ? 'time' : 'phone'}>
        <RepeatFields form={form} />
      </TripFields>
    </FormScreen>
  );
}
