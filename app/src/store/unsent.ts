import type { UnsentWrite } from '@cab/client/outbox/office';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { createContext, use } from 'react';

/** How a write is listed under "Not sent yet", and what it comes back with if it is refused. */
export type UnsentMeta = {
  title: string;
  form?: 'TripForm' | 'DriverForm' | 'CarForm' | 'CustomerForm' | 'PlaceForm';
  params?: Record<string, string | undefined>;
  typing?: object;
};

export type Unsent = UnsentWrite<UnsentMeta>;

/** The mirror of the office's outbox, whose truth is on disk. */
export const unsentSlice = createSlice({
  name: 'unsent',
  initialState: { loaded: false, writes: [] as Unsent[] },
  reducers: {
    unsentListed: (_, { payload }: PayloadAction<Unsent[]>) => ({ loaded: true, writes: payload }),
  },
});

export const { unsentListed } = unsentSlice.actions;

export const ResumedContext = createContext<Unsent | undefined>(undefined);

/** The refused write that this screen's form was opened to mend. It goes once the form is saved. */
export function useResumed(): Unsent | undefined {
  return use(ResumedContext);
}
