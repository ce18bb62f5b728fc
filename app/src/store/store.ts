import { createCaller, Unreachable, type Call } from '@cab/client/api/caller';
import { openOfficeOutbox } from '@cab/client/outbox/office';
import { Refusal } from '@cab/core/api/problem';
import { configureStore, createListenerMiddleware, lruMemoize, type Store } from '@reduxjs/toolkit';
import { startDeviceTracker } from '../features/driver/tracking/device-tracker';
import { followSession } from '../features/driver/tracking/follow-session';
import type { Services } from '../platform/types';
import { changed, refreshSession } from './account';
import { api } from './api';
import type { AppDispatch, Context } from './context';
import { createLastData } from './last-data';
import { offlineChanged } from './session';
import { rootReducer, type RootState } from './state';
import type { UnsentMeta } from './unsent';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(services: Services): AppStore {
  const send = createCaller({ serverUrl: services.serverUrl, token: () => services.token?.read() ?? null });

  // Every call tells whether the server can be reached, and whether the session still stands.
  const call: Call = async (endpoint, input, options) => {
    // Tabs share one cookie, so each call says for whom it is meant, in case another tab has changed user.
    const memberId = ['public', 'user'].includes(endpoint.access)
      ? undefined
      : store.getState().session.me?.member?.id;
    try {
      const reply = await send(endpoint, input, { memberId, ...options });
      store.dispatch(offlineChanged(false));
      return reply;
    } catch (error) {
      const probe = endpoint.method === 'GET' && endpoint.path === '/me';
      const shutOut = error instanceof Refusal && [401, 403].includes(error.problem.status);
      // One call that fails may be that call's fault, so the probe decides whether we are offline.
      if (probe) store.dispatch(offlineChanged(error instanceof Unreachable));
      else if (
        shutOut
          ? endpoint.access !== 'public'
          : error instanceof Unreachable && !store.getState().session.offline
      ) {
        void store.dispatch(refreshSession());
      }
      throw error;
    }
  };

  const tracker = startDeviceTracker(services);
  const outboxOf: Context['outboxOf'] = lruMemoize((memberId: string) =>
    openOfficeOutbox<UnsentMeta>(
      { ...services, storage: services.outbox, memberId, call },
      ({ topics }) => void store.dispatch(changed(topics)),
    ),
  );
  const extraArgument: Context = {
    services,
    call,
    tracker,
    outboxOf,
    lastData: createLastData(services.lastData),
  };
  const store: AppStore = configureStore({
    reducer: rootReducer,
    // The development checks walk the whole state at each action, which a moving fleet makes too slow.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false })
        .prepend(createListenerMiddleware().middleware)
        .concat(api.middleware),
  });
  followSession(store, tracker);
  return store;
}
