import { customers } from '@cab/core/customers/schema';
import { drivers } from '@cab/core/fleet/drivers';
import { addDays } from '@cab/core/time/calendar';
import { stateNames, tripState } from '@cab/core/trips/schema';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useParams } from '../../../navigation/go';
import { useFormat } from '../../../store/member';
import { useRead } from '../../../store/read';
import { Button } from '../../../ui/Button';
import { Chips } from '../../../ui/choices';
import { DateField } from '../../../ui/date-fields';
import { Row } from '../../../ui/layout';
import { Select } from '../../../ui/Select';
import { FieldRow, share } from '../form/FieldRow';

const states = [
  { value: undefined, label: 'All' },
  ...tripState.options.map((value) => ({ value, label: stateNames[value] })),
];

const DAYS_AWAY = { Today: 0, Tomorrow: 1, Yesterday: -1 };

/** The filters live in the URL, so that Back, reload and links from other screens all work. */
export function TripFilterBar({ search }: { search: ReactNode }): ReactNode {
  const [params, setParams] = useParams<'Trips'>();
  const { from, to } = params;
  const today = useFormat().today();
  const [choosing, setChoosing] = useState(false);

  const days = Object.entries(DAYS_AWAY).map(([label, away]) => ({ label, value: addDays(today, away) }));
  const named = !from && !to ? 'any' : days.find(({ value }) => value === from && value === to)?.value;
  const period = (!(choosing && from) && named) || 'dates';
  const choose = (value: string): void => {
    setChoosing(value === 'dates');
    if (value === 'dates') setParams({ from: from ?? today, to: to ?? today });
    else setParams(value === 'any' ? { from: undefined, to: undefined } : { from: value, to: value });
  };

  return (
    <>
      <Row>
        {search}
        <Select
          label="Day"
          hideLabel
          value={period}
          options={[{ value: 'any', label: 'Any day' }, ...days, { value: 'dates', label: 'Dates…' }]}
          onChange={choose}
          style={{ width: 132 }}
        />
      </Row>
      {period === 'dates' && (
        <FieldRow>
          <DateField
            label="From"
            value={from ?? ''}
            style={share(140)}
            onChange={(day) => setParams({ from: day, to: to && to < day ? day : to })}
          />
          <DateField
            label="To"
            value={to ?? ''}
            style={share(140)}
            error={from && to && to < from ? 'This is before From.' : undefined}
            onChange={(day) => setParams({ to: day })}
          />
        </FieldRow>
      )}
      <Chips
        label="State"
        scroll
        options={states}
        value={params.state}
        onChange={(state) => setParams({ state })}
      />
      <Narrowings />
    </>
  );
}

/** Filters that another screen set, each with a way to lift it. */
function Narrowings(): ReactNode {
  const [params, setParams] = useParams<'Trips'>();
  const { driverId } = params;
  const customerId = params.customerId ?? params.payerId;
  const driver = useRead(
    drivers.get,
    driverId && driverId !== 'none' ? { params: { id: driverId } } : null,
  ).data;
  const customer = useRead(customers.get, customerId ? { params: { id: customerId } } : null).data;
  const labels = {
    driverId: driverId === 'none' ? 'No driver' : (driver?.name ?? 'One driver'),
    customerId: customer?.name ?? 'One customer',
    payerId: `Paid by ${customer?.name ?? 'one customer'}`,
    seriesId: 'One series',
    fare: 'No fare',
    by: 'By the day they finished',
  };
  const active = Object.entries(labels).filter(([name]) => params[name as keyof typeof labels]);
  if (active.length === 0) return null;
  return (
    <Row wrap>
      {active.map(([name, label]) => (
        <Button
          key={name}
          label={label}
          aria-label={`Remove filter: ${label}`}
          icon={X}
          size="small"
          onPress={() => setParams({ [name]: undefined })}
        />
      ))}
    </Row>
  );
}
