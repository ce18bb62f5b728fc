import type { LastSeen, Position } from '@cab/core/tracking/schema';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type Positions = Record<string, Position | undefined>;

const initialState: Positions = {};

/** Apart from the drivers, so that cars on the move render only what shows them. */
export const positionsSlice = createSlice({
  name: 'positions',
  initialState,
  reducers: {
    positionsMoved: (state, { payload }: PayloadAction<Position[]>) => {
      // Immer would otherwise walk through each position, to freeze it.
      for (const position of payload) state[position.driverId] = Object.freeze(position);
    },
  },
});

export const { positionsMoved } = positionsSlice.actions;

/** The driver as fetched, or with what the socket has told since. */
export function withPosition<D extends LastSeen>(driver: D, position: Position | undefined): D {
  const newer = position && (position.lastContactAt ?? '') >= (driver.lastContactAt ?? '');
  return newer ? { ...driver, ...position } : driver;
}
