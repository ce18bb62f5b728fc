import { createCaller } from '@cab/client/api/caller';
import {
  getMe,
  me as meSchema,
  signIn as signInCall,
  signOut as signOutCall,
  type Me,
} from '@cab/core/auth/schema';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import { api, EVERYTHING, type Stale } from './api';
import type { Thunk } from './context';
import { ME } from './last-data';
import { problemFrom } from './problems';
import { forgotten, identified, identityOf, offlineChanged } from './session';

/** Only the server can take a cookie away. After a sign-out with no network, that is the next thing asked of it. */
const COOKIE_LEFT = 'cookie-left';

/** Every change of user or membership passes here, and takes the last one's data with it. */
function become(me: Me | null): Thunk<Promise<void>> {
  return async (dispatch, getState, { lastData, services }) => {
    const before = getState().session.me;
    if (before && identityOf(before) !== identityOf(me)) {
      for (const running of dispatch(api.util.getRunningQueriesThunk())) running.abort();
      dispatch(forgotten());
      dispatch(api.util.resetApiState());
      void lastData.clear();
      services.notifications.dismissAll().catch(() => undefined);
    }
    dispatch(identified(copyWithStructuralSharing(before, me)));
    if (getState().session.me === before) return;
    if (me) lastData.put(ME, me);
    await lastData.save();
  };
}

/** Opens at once as whoever was last signed in, and then asks the server. */
export function openSession(): Thunk<Promise<void>> {
  return async (dispatch, _, { lastData, services }) => {
    await lastData.load();
    const known = meSchema.safeParse(lastData.get(ME)).data;
    if (known) dispatch(identified(known));
    else if ((await services.token?.read().catch(() => undefined)) === null) return dispatch(become(null));
    await dispatch(refreshSession());
  };
}

export function refreshSession(): Thunk<Promise<void>> {
  return async (dispatch, getState, { call, lastData }) => {
    if (lastData.get(COOKIE_LEFT)) {
      dispatch(identified(null));
      await dispatch(endSession());
      return;
    }
    const asked = identityOf(getState().session.me);
    const answer = await call(getMe, {}).catch((error: unknown) =>
      problemFrom(error).status === 401 ? null : (getState().session.me ?? null),
    );
    // An answer that was overtaken by a sign-in or sign-out is about somebody else.
    if (asked === identityOf(getState().session.me)) await dispatch(become(answer));
  };
}

/** Fetches again what is on screen of these topics. */
export function changed(topics: readonly Stale[]): Thunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(api.util.invalidateTags([...topics]));
    if (topics.includes('me') || topics.includes(EVERYTHING)) await dispatch(refreshSession());
  };
}

export function signIn(email: string, code: string): Thunk<Promise<void>> {
  return async (dispatch, _, { call, lastData, services }) => {
    if (lastData.get(COOKIE_LEFT)) await dispatch(endSession());
    await dispatch(finishSignOut());
    const { token } = await call(signInCall, { body: { email, code, cookie: services.token === null } });
    lastData.drop(COOKIE_LEFT);
    await services.token?.write(token ?? null);
    await dispatch(become(await call(getMe, {})));
  };
}

export function signOut(): Thunk<Promise<void>> {
  return async (dispatch, _, { lastData, services }) => {
    const ended = await dispatch(endSession());
    if (!ended && services.token)
      await services.tokenToEnd?.write(await services.token.read().catch(() => null));
    await services.token?.write(null);
    await dispatch(become(null));
    if (ended || services.token) return;
    lastData.put(COOKIE_LEFT, true);
    dispatch(offlineChanged(true));
    await lastData.save();
  };
}

function isEnded(signingOut: Promise<unknown>): Promise<boolean> {
  return signingOut.then(
    () => true,
    (error: unknown) => problemFrom(error).status === 401,
  );
}

/** Until the server hears of a phone's sign-out, the driver is on duty and that phone is the one that tracks. */
export function finishSignOut(): Thunk<Promise<void>> {
  return async (_dispatch, _getState, { services: { serverUrl, tokenToEnd } }) => {
    const token = await tokenToEnd?.read().catch(() => null);
    if (!token) return;
    const call = createCaller({ serverUrl, token: () => token });
    if (await isEnded(call(signOutCall, {}))) await tokenToEnd?.write(null);
  };
}

/** Says whether the server has let the session go. */
function endSession(): Thunk<Promise<boolean>> {
  return async (dispatch, _, { call, lastData }) => {
    const ended = await isEnded(call(signOutCall, {}));
    if (ended) lastData.drop(COOKIE_LEFT);
    dispatch(offlineChanged(!ended));
    return ended;
  };
}
