import { cars } from '@cab/core/fleet/cars';
import { driverFields, drivers, type Driver } from '@cab/core/fleet/drivers';
import { phoneIn } from '@cab/core/text/phone';
import type { ReactNode } from 'react';
import { useForm } from '../../forms/form';
import { FormScreen } from '../../forms/FormScreen';
import { picked, RecordPicker } from '../../forms/RecordPicker';
import { useCompany, useFormat } from '../../store/member';
import { TextField } from '../../ui/TextField';
import { Edited, useSaving } from './editing';

export function DriverFormScreen(): ReactNode {
  return <Edited get={drivers.get}>{(driver) => <DriverForm driver={driver} />}</Edited>;
}

function DriverForm({ driver }: { driver: Driver | undefined }): ReactNode {
  const { country } = useCompany();
  const format = useFormat();
  const before = {
    name: driver?.name ?? '',
    phone: driver ? format.phone(driver.phone) : '',
    licenceNo: driver?.licenceNo ?? '',
    carId: picked(driver?.carId, driver?.carPlate),
  };

  const form = useForm({
    schema: driverFields.extend({ phone: phoneIn(country) }),
    ...useSaving('Driver', drivers, before, (values) => ({ ...values, carId: values.carId?.id ?? null })),
  });
  return (
    <FormScreen form={form} title={driver ? 'Edit driver' : 'New driver'}>
      <TextField
        label="Name"
        {...form.text('name')}
        autoCapitalize="words"
        autoComplete="off"
        autoFocus={!driver}
      />
      <TextField label="Phone" {...form.text('phone')} inputMode="tel" autoComplete="off" />
      <TextField
        label="Licence number"
        hint="Optional"
        {...form.text('licenceNo')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <RecordPicker
        label="Usual car"
        hint="Optional. It is filled in when you give this driver a trip."
        {...form.choice('carId')}
        onSubmitEditing={form.submit}
        list={cars.list}
        describe={(car) => ({ title: car.plate, detail: car.model })}
      />
    </FormScreen>
  );
}
