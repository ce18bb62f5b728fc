import type { Alert } from '@cab/core/alerts/schema';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

const MOST_BANNERS = 3;
const MOST_REMEMBERED = 200;

/** By the socket or in a sync reply, and perhaps by both. */
export const alertArrived = createAction<Alert>('alerts/arrived');

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState: { banners: [] as Alert[], shownIds: [] as string[] },
  reducers: {
    alertShown: (state, { payload }: PayloadAction<Alert>) => ({
      banners: [payload, ...state.banners].slice(0, MOST_BANNERS),
      shownIds: [payload.id, ...state.shownIds].slice(0, MOST_REMEMBERED),
    }),
    bannerClosed: (state, { payload }: PayloadAction<string>) => {
      state.banners = state.banners.filter(({ id }) => id !== payload);
    },
  },
});

export const { alertShown, bannerClosed } = alertsSlice.actions;
