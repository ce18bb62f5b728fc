import { limits } from '@cab/core/api/limits';
import { importKind, type ImportKind } from '@cab/core/imports/columns';
import type { ReactNode } from 'react';
import { useFormat } from '../../store/member';
import { Segmented } from '../../ui/choices';
import { Fact } from '../../ui/Fact';
import { Section } from '../../ui/Section';
import { Slip } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { kinds } from './kinds';

const options = importKind.options.map((value) => ({ value, label: kinds[value].label }));

export function FileStep({
  kind,
  onKind,
}: {
  kind: ImportKind;
  onKind: (kind: ImportKind) => void;
}): ReactNode {
  const { needs, takes } = kinds[kind];
  return (
    <>
      <Section title="What is in the sheet?" style={{ maxWidth: 480 }}>
        <Segmented label="What is in the sheet?" options={options} value={kind} onChange={onKind} />
      </Section>
      <Slip>
        <Fact label="Needs">{needs}</Fact>
        <Fact label="Also takes">{takes}</Fact>
        <Fact label="File">{`CSV or Excel (.xlsx), up to ${useFormat().number(limits.importRows[kind])} rows`}</Fact>
      </Slip>
      <Text tone="faint">
        Bring the sheet as it is. You see what each row will become before anything is saved, and importing a
        row twice adds nothing.
        {kind === 'trips' && ' Import drivers, cars and customers first, so that bookings can name them.'}
      </Text>
    </>
  );
}
