import type { Me } from '@cab/core/auth/schema';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

type Session = {
  /** Null when signed out, and undefined until that is known. */
  me?: Me | null;
  /** The last attempt to reach the server failed. */
  offline: boolean;
};

const initialState: Session = { offline: false };

/** Differs whenever the user does, or their membership. */
export function identityOf(me: Session['me']): string | undefined {
  return me ? `${me.user.id} ${me.member?.id}` : undefined;
}

export const forgotten = createAction('session/forgotten');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    identified: (state, { payload }: PayloadAction<Me | null>) => void (state.me = payload),
    offlineChanged: (state, { payload }: PayloadAction<boolean>) => void (state.offline = payload),
  },
});

export const { identified, offlineChanged } = sessionSlice.actions;
