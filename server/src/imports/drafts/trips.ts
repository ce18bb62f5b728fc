import type { Company } from '@cab/core/companies/schema';
import type { Corrections, Preview } from '@cab/core/imports/schema';
import { amountReader, decimalMarkOf, isAmbiguousAmount } from '../values/amounts.ts';
import { Fault, quoted, settledBy } from '../values/fault.ts';
import { readPayment, readState } from '../values/keywords.ts';
import { dateOrderOf, isAmbiguousDate, readMoment } from '../values/moments.ts';
import type { Draft, Row } from './row.ts';
import { bareAddress, tripIdentity } from './trip-identity.ts';

function addressOf(row: Row, stop: 'pickup' | 'drop'): string {
  const street = row.text(stop, '\n').split('\n').map(bareAddress).filter(Boolean).join(', ');
  const parts = [row.text(`${stop}Postcode`), row.text(`${stop}Town`)];
  const town = parts.filter((part) => !street.endsWith(part)).join(' ');
  return row.required(bareAddress(`${street}, ${town}`), `${stop} address`);
}

function positionOf(row: Row, stop: 'pickup' | 'drop'): Record<string, number | null> {
  const typed = [row.text(`${stop}Lat`), row.text(`${stop}Lng`)];
  const [lat = NaN, lng = NaN] = typed.map((text) =>
    text ? Number(text.normalize('NFKC').replace(',', '.').replace('−', '-')) : NaN,
  );
  // Other systems write 0, 0 for an address that they could not find.
  const absent = typed.every((text) => /^[0.,]*$/.test(text));
  if (!absent && !(Math.abs(lat) <= 90 && Math.abs(lng) <= 180)) {
    row.take(new Fault(`${quoted(typed.join(' '))} is not the latitude and longitude of a ${stop}.`));
  }
  return { [`${stop}Lat`]: absent ? null : lat, [`${stop}Lng`]: absent ? null : lng };
}

/** How a sheet writes dates and amounts is settled by all of its rows, before any one is read. */
export function tripDrafter(
  rows: Row[],
  { country, timezone, currency }: Company,
  corrections: Corrections,
): { draft(row: Row): Draft; ambiguous: Preview['ambiguous'] } {
  const dates = rows.map((row) => row.text('date'));
  const fares = rows.map((row) => row.text('fare'));
  const provenOrder = settledBy(dates, dateOrderOf);
  const provenMark = settledBy(fares, decimalMarkOf);
  const readAmount = amountReader(currency, provenMark ?? corrections.decimalMark);

  function draft(row: Row): Draft {
    const typed = { date: row.text('date'), time: row.text('time') };
    const scheduledAt = row.take(readMoment(typed, provenOrder ?? corrections.dateOrder, timezone)) ?? '';
    const { name, phone = '' } = row.person(country);
    const journey = { scheduledAt, pickupText: addressOf(row, 'pickup'), dropText: addressOf(row, 'drop') };
    const [state, fare, payment] = [row.text('state'), row.text('fare'), row.text('payment')];
    if (state && !readState(state))
      row.notes.push(`The state ${quoted(state)} is not known. Check that this trip is still wanted.`);
    if (payment && !readPayment(payment))
      row.notes.push(`${quoted(payment)} is not cash, card or account, so the payment is left open.`);
    return {
      identity: tripIdentity({ ...journey, customerName: name, customerPhone: phone }),
      fields: {
        customer: { name, phone },
        ...journey,
        ...positionOf(row, 'pickup'),
        ...positionOf(row, 'drop'),
        passengers: row.count('passengers') || null,
        flightNumber: row.text('flightNumber') || null,
        fare: fare ? row.take(readAmount(fare)) : null,
        payment: readPayment(payment) ?? null,
        notes: row.text('notes', '\n'),
      },
      links: { driver: row.text('driver'), car: row.text('plate'), billTo: row.text('billTo') },
    };
  }

  return {
    draft,
    ambiguous: {
      dateOrder: provenOrder ? undefined : dates.find(isAmbiguousDate),
      decimalMark: provenMark ? undefined : fares.find(isAmbiguousAmount),
    },
  };
}
