import type { Call } from '@cab/client/api/caller';
import type { OfficeOutbox } from '@cab/client/outbox/office';
import type { Tracker } from '@cab/client/tracker/tracker';
import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../platform/types';
import type { LastData } from './last-data';
import type { RootState } from './state';
import type { UnsentMeta } from './unsent';

/** What thunks and listeners work with. */
export type Context = {
  services: Services;
  call: Call;
  tracker: Tracker;
  lastData: LastData;
  outboxOf: (memberId: string) => OfficeOutbox<UnsentMeta>;
};
export type AppDispatch = ThunkDispatch<RootState, Context, UnknownAction>;
export type Thunk<T = void> = ThunkAction<T, RootState, Context, UnknownAction>;
