import { cars } from '@cab/core/fleet/cars';
import type { Trip } from '@cab/core/trips/schema';
import {
  checkAssignment,
  suggestDrivers,
  type PlannedTrip,
  type Suggestion,
} from '@cab/core/trips/suggestions';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useRef, type ReactNode } from 'react';
import { useCompany } from '../../../store/member';
import { useRead } from '../../../store/read';
import { Banner } from '../../../ui/Banner';
import { Combobox } from '../../../ui/Combobox';
import { driverStamps, Stamp } from '../../../ui/Stamp';
import { useTheme } from '../../../ui/theme';
import { plannedTrip, useSuggestions } from '../suggestions';
import { ClearButton, RecordField } from './RecordField';
import { bookingOf } from './rules';
import { useSearchField } from './search-field';
import type { TripForm } from './trip-form';
import { BLANK, type Values } from './values';

const NOBODY = { driver: '', driverId: null, car: '', carId: null };

const BRIEFLY = {
  driver_clash: 'Has a trip then',
  car_clash: 'Car in use then',
  off_duty: 'Off duty',
  too_few_seats: 'Too few seats',
};

function driverValues({ driverId, name, carId, carPlate }: Suggestion): Partial<Values> {
  return { driver: name, driverId, car: carPlate ?? '', carId };
}

/** A driver is taken unseen only if nothing speaks against them. */
function ifClear(suggestion: Suggestion | undefined): Partial<Values> | null {
  return suggestion?.warnings.length === 0 ? driverValues(suggestion) : null;
}

export function DriverFields({
  form,
  trip,
  onNext,
}: {
  form: TripForm;
  trip?: Trip;
  onNext: () => void;
}): ReactNode {
  const company = useCompany();
  const { desk } = useTheme();
  const { driverId, carId, time, day, pass, pickupAt, dropAt, passengers } = form.values;
  const tripId = trip?.id;
  const planOf = (values: Values): PlannedTrip => plannedTrip(bookingOf(values, company), tripId);
  // "Now" is read once, or each new minute would ask again and reorder an open list.
  const plan = useMemo(
    () =>
      plannedTrip(bookingOf({ ...BLANK, time, day, pass, pickupAt, dropAt, passengers }, company), tripId),
    [time, day, pass, pickupAt, dropAt, passengers, company, tripId],
  );

  const { focused, sought, props } = useSearchField(form, 'driver', async (find, values) => {
    const found = await find(suggestDrivers, { query: { ...planOf(values), q: values.driver } });
    return found?.length === 1 ? ifClear(found[0]) : null;
  });
  const suggested = useSuggestions(focused && !form.completing ? plan : null, sought);
  const loading = suggested.loading || form.completing;

  // Down and Enter mean "the best driver" even when they are pressed before the list has come.
  const wantsBest = useRef(false);
  const next = (): void => {
    if (wantsBest.current) {
      form.complete(['driver'], async (find, values) => {
        const [best] = (await find(suggestDrivers, { query: planOf(values) })) ?? [];
        return best && (ifClear(best) ?? { ...NOBODY, driver: best.name });
      });
    }
    onNext();
  };

  const assignment = { ...plan, driverId: driverId ?? undefined, carId: carId ?? undefined };
  const warnings = useRead(
    checkAssignment,
    (driverId || carId) && plan.scheduledAt ? { query: assignment } : null,
  ).data?.items;

  return (
    <>
      <Combobox
        label="Driver"
        {...props}
        placeholder={desk ? 'Unassigned. ↓ picks a driver' : 'Unassigned'}
        selectTextOnFocus
        options={suggested.items.map((suggestion) => ({
          key: suggestion.driverId,
          title: suggestion.name,
          detail: [...suggestion.warnings.map(({ kind }) => BRIEFLY[kind]), suggestion.reason].join(' · '),
          icon: suggestion.warnings.length > 0 ? TriangleAlert : undefined,
          trailing: <Stamp {...driverStamps[suggestion.status]} />,
          suggestion,
        }))}
        loading={loading}
        emptyText={suggested.emptyText}
        autoHighlight={!!sought || wantsBest.current}
        trailing={!!props.value && <ClearButton field="driver" onPress={() => form.set(NOBODY)} />}
        onFocus={() => {
          wantsBest.current = false;
          props.onFocus();
        }}
        onKeyPress={({ nativeEvent: { key } }) => {
          if (key !== 'Enter') wantsBest.current = key === 'ArrowDown' && loading && !sought;
        }}
        onChangeText={(driver) => form.set({ ...(driverId && NOBODY), driver })}
        onPick={({ suggestion }) => {
          form.set(driverValues(suggestion));
          onNext();
        }}
        onSubmitEditing={next}
      />
      {warnings?.map(({ message }) => (
        <Banner key={message} title={message} />
      ))}
      <RecordField
        form={form}
        field="car"
        label="Car"
        placeholder="The driver’s own"
        list={cars.list}
        describe={(car) => ({ title: car.plate, detail: `${car.model} · ${car.seats} seats` })}
      />
    </>
  );
}
