import type { OfficeOutbox } from '@cab/client/outbox/office';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import type { Thunk } from './context';
import { useAppSelector } from './hooks';
import { unsentListed, type Unsent, type UnsentMeta } from './unsent';

/** Only owners and dispatchers have one. A driver's queue belongs to the tracker. */
export function officeOutbox(): Thunk<OfficeOutbox<UnsentMeta> | undefined> {
  return (_, getState, { outboxOf }) => {
    const member = getState().session.me?.member;
    return member && member.role !== 'driver' ? outboxOf(member.id) : undefined;
  };
}

/** Sends and mirrors the outbox, until the function that it returns is called. */
export function runOutbox(): Thunk<(() => void) | undefined> {
  return (dispatch, getState) =>
    dispatch(officeOutbox())?.run((writes) =>
      dispatch(unsentListed(copyWithStructuralSharing(getState().unsent.writes, writes))),
    );
}

/** Refused writes, which have a `problem`, and then the waiting ones in order. */
export function useUnsent(): Unsent[] {
  return useAppSelector(({ unsent }) => unsent.writes);
}
