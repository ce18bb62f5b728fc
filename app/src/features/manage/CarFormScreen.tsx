import { carFields, cars, type Car } from '@cab/core/fleet/cars';
import { drivers } from '@cab/core/fleet/drivers';
import type { ReactNode } from 'react';
import { useForm } from '../../forms/form';
import { FormScreen } from '../../forms/FormScreen';
import { typedInteger } from '../../forms/numbers';
import { picked, RecordPicker } from '../../forms/RecordPicker';
import { useGo } from '../../navigation/go';
import { useRead } from '../../store/read';
import { useAction } from '../../store/write';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';
import { Edited, useSaving } from './editing';

export function CarFormScreen(): ReactNode {
  return <Edited get={cars.get}>{(car) => <CarForm car={car} />}</Edited>;
}

function CarForm({ car }: { car: Car | undefined }): ReactNode {
  const go = useGo();
  const before = {
    plate: car?.plate ?? '',
    model: car?.model ?? '',
    seats: String(car?.seats ?? 4),
    defaultDriverId: picked(car?.defaultDriverId, car?.defaultDriverName),
  };

  const form = useForm({
    schema: carFields,
    ...useSaving('Car', cars, before, (values) => ({
      ...values,
      seats: typedInteger(values.seats),
      defaultDriverId: values.defaultDriverId?.id ?? null,
    })),
  });
  const leave = (): void => {
    form.release();
    go.back();
  };
  return (
    <FormScreen form={form} title={car ? 'Edit car' : 'New car'}>
      <TextField
        label="Plate"
        {...form.text('plate')}
        figure
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={!car}
      />
      {!!form.problem?.recordId && <RestoreOffer id={form.problem.recordId} onRestored={leave} />}
      <TextField label="Model" {...form.text('model')} autoCapitalize="words" autoComplete="off" />
      <TextField
        label="Seats"
        hint="For passengers"
        {...form.text('seats')}
        figure
        inputMode="numeric"
        selectTextOnFocus
      />
      <RecordPicker
        label="Default driver"
        hint="Optional. This becomes that driver’s usual car."
        {...form.choice('defaultDriverId')}
        onSubmitEditing={form.submit}
        list={drivers.list}
        describe={(driver) => ({ title: driver.name, detail: driver.carPlate ?? undefined })}
      />
    </FormScreen>
  );
}

function RestoreOffer({ id, onRestored }: { id: string; onRestored: () => void }): ReactNode {
  const { data: car } = useRead(cars.get, { params: { id } });
  const [send, busy] = useAction(cars.restore);
  const restore = async (): Promise<void> => {
    if ((await send({ params: { id } }, { done: 'The car is back in the list.' })).status === 'saved')
      onRestored();
  };
  return (
    car?.archived && (
      <Button label={`Restore ${car.plate} (${car.model})`} kind="outline" busy={busy} onPress={restore} />
    )
  );
}
