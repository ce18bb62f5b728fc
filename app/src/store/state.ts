import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';
import { driverSlice } from '../features/driver/tracking/mirror';
import { alertsSlice } from './alerts';
import { api } from './api';
import { positionsSlice } from './positions';
import { forgotten, sessionSlice } from './session';
import { unsentSlice } from './unsent';

const combined = combineSlices(api, sessionSlice, positionsSlice, alertsSlice, unsentSlice, driverSlice);

export type RootState = ReturnType<typeof combined>;

/** Every slice starts again when a membership ends, so that none can keep one user's data for the next. */
export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  return combined(forgotten.match(action) ? undefined : state, action);
}
