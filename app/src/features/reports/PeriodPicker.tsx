import { chartPeriod, type Period } from '@cab/core/reports/schema';
import { useState, type ReactNode } from 'react';
import { useFormat } from '../../store/member';
import { Button } from '../../ui/Button';
import { Chips } from '../../ui/choices';
import { DateField } from '../../ui/date-fields';
import { Dialog } from '../../ui/Dialog';
import { presetsFor } from './periods';

type Props = { period: Period; onChange: (period: Period) => void };

const OTHER = 'Other dates';

export function PeriodPicker({ period, onChange }: Props): ReactNode {
  const [asking, setAsking] = useState(false);
  const presets = presetsFor(useFormat().today());
  const current = presets.find(({ from, to }) => from === period.from && to === period.to);
  const choose = (label: string): void => {
    const preset = presets.find((one) => one.label === label);
    if (preset) onChange({ from: preset.from, to: preset.to });
    else setAsking(true);
  };
  return (
    <>
      <Chips
        scroll
        label="Period"
        options={[...presets, { label: OTHER }].map(({ label }) => ({ label, value: label }))}
        value={current?.label ?? OTHER}
        onChange={choose}
      />
      {asking && <DatesDialog period={period} onChange={onChange} onClose={() => setAsking(false)} />}
    </>
  );
}

function DatesDialog({ period, onChange, onClose }: Props & { onClose: () => void }): ReactNode {
  const [typed, setTyped] = useState(period);
  const [tried, setTried] = useState(false);
  const error = chartPeriod.safeParse(typed).error?.issues[0]?.message;
  const show = (): void => {
    setTried(true);
    if (error) return;
    onChange(typed);
    onClose();
  };
  return (
    <Dialog title={OTHER} onClose={onClose} actions={<Button label="Show" onPress={show} />}>
      <DateField
        label="First day"
        value={typed.from}
        onChange={(from) => setTyped({ ...typed, from })}
        onSubmitEditing={show}
      />
      <DateField
        label="Last day"
        value={typed.to}
        onChange={(to) => setTyped({ ...typed, to })}
        onSubmitEditing={show}
        error={tried ? error : undefined}
      />
    </Dialog>
  );
}
