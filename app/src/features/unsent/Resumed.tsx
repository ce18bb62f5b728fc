import type { ReactNode } from 'react';
import { useParams } from '../../navigation/go';
import { useAppSelector } from '../../store/hooks';
import { ResumedContext } from '../../store/unsent';
import { Loading } from '../../ui/states';

/** Hands a form the refused write that its address names. A form reads its typing once, so it waits for the disk. */
export function Resumed({ children }: { children: ReactNode }): ReactNode {
  const [{ unsentId }] = useParams<'TripForm'>();
  const { loaded, writes } = useAppSelector(({ unsent }) => unsent);
  if (unsentId && !loaded) return <Loading />;
  return (
    <ResumedContext value={writes.find(({ clientId, problem }) => clientId === unsentId && problem)}>
      {children}
    </ResumedContext>
  );
}
