import { importKind, type ImportKind } from '@cab/core/imports/columns';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/go';
import { useFormat } from '../../store/member';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/states';
import { kinds } from './kinds';

type Props = { kind: ImportKind; added: number; onStart: (kind: ImportKind) => void };

export function Imported({ kind, added, onStart }: Props): ReactNode {
  const go = useGo();
  const { noun } = kinds[kind];
  const next = importKind.options[importKind.options.indexOf(kind) + 1];
  return (
    <EmptyState
      drawing="done"
      title={`${useFormat().count(added, noun)} ${kind === 'trips' ? 'booked' : 'added'}`}
      body={kind === 'drivers' ? 'Each has an invite code. Open a driver to share theirs.' : undefined}
    >
      {next && (
        <Button label={`Import ${kinds[next].label.toLowerCase()} next`} onPress={() => onStart(next)} />
      )}
      <Button
        label={`See ${noun}s`}
        kind={next ? 'outline' : 'primary'}
        onPress={() => (kind === 'trips' ? go.to('Trips') : go.to('Manage', { list: kind }))}
      />
      {!next && <Button label="Import another sheet" kind="outline" onPress={() => onStart(kind)} />}
    </EmptyState>
  );
}
