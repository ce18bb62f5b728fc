import { plateKey } from '@cab/core/fleet/cars';
import { fold, sortKeyOf } from '@cab/core/text/words';
import type { Draft, Row } from './row.ts';

const USUAL_SEATS = 4;

export function draftCustomer(row: Row, country: string): Draft {
  const { name, phone } = row.person(country);
  return { identity: [phone, sortKeyOf(name)], fields: { name, phone } };
}

export function draftDriver(row: Row, country: string): Draft {
  const { identity, fields } = draftCustomer(row, country);
  return {
    identity,
    fields: { ...fields, licenceNo: row.text('licenceNo') },
    links: { car: row.text('plate') },
  };
}

export function draftCar(row: Row): Draft {
  const plate = row.required(row.text('plate'), 'plate');
  const [make, type] = [row.text('make'), row.text('model')];
  const model = row.required(fold(type).startsWith(fold(make)) ? type : `${make} ${type}`.trim(), 'model');
  if (row.text('seats') === '') row.notes.push(`No seats are given, so it gets ${USUAL_SEATS}.`);
  return {
    identity: [plateKey(plate)],
    fields: { plate, model, seats: row.count('seats') ?? USUAL_SEATS },
    links: { driver: row.text('driver') },
  };
}
