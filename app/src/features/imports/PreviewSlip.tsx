import { STOPS } from '@cab/core/imports/addresses';
import type { ImportRecord, ImportRecords, PreviewRow } from '@cab/core/imports/schema';
import type { Format } from '@cab/core/text/format';
import { paymentNames } from '@cab/core/trips/schema';
import type { ReactNode } from 'react';
import { useFormat } from '../../store/member';
import { StopMark } from '../../ui/Docket';
import { Row, Stack } from '../../ui/layout';
import { Slip } from '../../ui/Slip';
import { Stamp } from '../../ui/Stamp';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

export const verdicts = {
  new: { label: 'New', tone: 'green' },
  noted: { label: 'To check', tone: 'amber' },
  rejected: { label: 'Rejected', tone: 'red' },
  duplicate: { label: 'Already there', tone: 'grey' },
  skipped: { label: 'Left out', tone: 'grey' },
} as const;
export type Verdict = keyof typeof verdicts;

export function verdictOf({ outcome, messages }: PreviewRow): Verdict {
  return outcome === 'new' && messages.length > 0 ? 'noted' : outcome;
}

type Wording = { title: string; details: unknown[]; figure?: boolean };

function wordingOf(record: ImportRecord, { names = {} }: PreviewRow, format: Format): Wording {
  if ('plate' in record) {
    return {
      title: record.plate,
      figure: true,
      details: [record.model, format.count(record.seats, 'seat'), names.driver],
    };
  }
  if ('name' in record) {
    return {
      title: record.name,
      details: [format.phone(record.phone), 'licenceNo' in record && record.licenceNo, names.car],
    };
  }
  const { customer, scheduledAt, fare, payment, passengers } = record;
  return {
    title: `${format.date(scheduledAt)} ${format.time(scheduledAt)}`,
    figure: true,
    details: [
      ...[customer.name, format.phone(customer.phone), names.driver, names.car],
      ...[
        typeof fare === 'number' && format.money(fare),
        payment && paymentNames[payment],
        names.billTo && `Bill to ${names.billTo}`,
      ],
      ...[passengers && format.count(passengers, 'passenger'), record.flightNumber, record.notes],
    ],
  };
}

function Stops({ trip, marked }: { trip: ImportRecords['trips']; marked: boolean }): ReactNode {
  return STOPS.map((stop) => (
    <Row key={stop}>
      <StopMark kind={stop} />
      <Text grow>{trip[`${stop}Text`]}</Text>
      {marked && trip[`${stop}Lat`] === null && <Text variant="label">As typed</Text>}
    </Row>
  ));
}

/** What a row of the sheet will become, or why not. */
export function PreviewSlip({ row }: { row: PreviewRow }): ReactNode {
  const { record, messages } = row;
  const format = useFormat();
  const { desk } = useTheme();
  const stamp = verdicts[verdictOf(row)];
  const number = `Row ${row.row}`;
  const { title, details, figure }: Wording = record
    ? wordingOf(record, row, format)
    : { title: number, details: [row.text] };

  const heading = (
    <Text variant={figure ? 'figure' : 'strong'} style={desk ? { width: 200 } : { flexShrink: 1 }}>
      {title}
    </Text>
  );
  const stops = record && 'pickupText' in record && (
    <Stack gap={0} grow={desk}>
      <Stops trip={record} marked={row.outcome === 'new'} />
    </Stack>
  );
  const remarks = (
    <Stack gap={2} grow={desk}>
      <Text variant="small" tone="faint" numberOfLines={4}>
        {[record && !desk && number, ...details].filter(Boolean).join(' · ')}
      </Text>
      {messages.map((message) => (
        <Text key={message} variant="small" tone={stamp.tone}>
          {message}
        </Text>
      ))}
    </Stack>
  );
  return desk ? (
    <Slip
      testID={`row-${row.row}`}
      style={{ flexDirection: 'row', alignItems: 'center', gap: 16, paddingVertical: 6 }}
    >
      <Text variant="label" style={{ width: 68 }}>
        {number}
      </Text>
      {record && heading}
      {stops}
      {remarks}
      <Stack align="flex-end" style={{ width: 112 }}>
        <Stamp {...stamp} />
      </Stack>
    </Slip>
  ) : (
    <Slip testID={`row-${row.row}`} style={{ padding: 12, gap: 4 }}>
      <Row wrap justify="space-between">
        {heading}
        <Stamp {...stamp} />
      </Row>
      {stops}
      {remarks}
    </Slip>
  );
}
