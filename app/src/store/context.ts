import type { Call } from '@cab/client/api/caller';
import type { Tracker } from '@cab/client/tracker/tracker';
import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../platform/types';
import type { LastData } from './last-data';
import type { RootState } from './state';

/** What thunks and listeners work with. */
export type Context = { services: Services; call: Call; tracker: Tracker; lastData: LastData };
export type AppDispatch = ThunkDispatch<RootState, Context, UnknownAction>;
export type Thunk<T = void> = ThunkAction<T, RootState, Context, UnknownAction>;
