import type { Preview, PreviewRow } from '@cab/core/imports/schema';
import { useState, type ReactNode } from 'react';
import { useFormat } from '../../store/member';
import { Chips } from '../../ui/choices';
import { Stack } from '../../ui/layout';
import { List } from '../../ui/List';
import { EmptyState } from '../../ui/states';
import { PreviewSlip, verdictOf, verdicts, type Verdict } from './PreviewSlip';
import { RejectedRows } from './RejectedRows';

export function PreviewStep({
  preview,
  rows,
  fileName,
}: {
  preview: Preview;
  rows: PreviewRow[];
  fileName: string;
}): ReactNode {
  const format = useFormat();
  const [only, setOnly] = useState<Verdict | 'all'>('all');
  const groups = [
    { value: 'all' as const, name: 'All', items: rows },
    ...(Object.keys(verdicts) as Verdict[]).map((value) => ({
      value,
      name: verdicts[value].label,
      items: rows.filter((row) => row.outcome === value || verdictOf(row) === value),
    })),
  ].filter(({ items }) => items.length > 0);
  const options = groups.map(({ value, name, items }) => ({
    value,
    label: `${name} ${format.number(items.length)}`,
  }));
  return (
    <List
      source={{ items: groups.find(({ value }) => value === only)?.items ?? rows }}
      keyOf={({ row }) => String(row)}
      typeOf={({ outcome }) => outcome}
      renderItem={(row) => <PreviewSlip row={row} />}
      empty={<EmptyState title="This sheet has no rows" />}
      header={
        <Stack style={{ paddingBottom: 12 }}>
          <RejectedRows preview={preview} fileName={fileName} />
          <Chips scroll label="Rows to show" options={options} value={only} onChange={setOnly} />
        </Stack>
      }
    />
  );
}
