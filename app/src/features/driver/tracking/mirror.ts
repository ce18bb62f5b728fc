import type { Condition } from '@cab/client/tracker/device';
import type { DriverView } from '@cab/client/tracker/view';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';

/** Each is undefined until it has been read. The view is null until a driver has passed the location step. */
type Mirror = { view?: DriverView | null; condition?: Condition };

const initialState: Mirror = {};

/** The disk is the truth. This is its copy for the screens. */
export const driverSlice = createSlice({
  name: 'driver',
  initialState,
  reducers: {
    // What is unchanged keeps its identity, so a new fix renders no trip card again.
    mirrored: (state, { payload }: PayloadAction<Mirror>) =>
      copyWithStructuralSharing<Mirror>(original(state), { ...original(state), ...payload }),
  },
});

export const { mirrored } = driverSlice.actions;
