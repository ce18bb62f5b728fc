import { defineNetworkTask } from './platform/phone/network-task';
import { finishSignOut, openSession } from './store/account';
import type { Thunk } from './store/context';
import { officeOutbox } from './store/outbox';
import type { AppStore } from './store/store';

/** Fixes that only wait for the next batch don't count, nor does what a request could not get rid of. */
function anythingUnsent(): Thunk<Promise<boolean>> {
  return async (dispatch, _, { tracker, services }) => {
    const view = await tracker.view();
    if (view && !view.shutOut && (view.waitingTaps.length > 0 || (view.failing && view.waitingFixes > 0)))
      return true;
    const writes = (await dispatch(officeOutbox())?.list()) ?? [];
    return writes.some(({ problem }) => !problem) || Boolean(await services.tokenToEnd?.read());
  };
}

function sendUnsent(): Thunk<Promise<void>> {
  return async (dispatch, getState, { tracker }) => {
    // With no screen, nothing has yet asked who is signed in.
    if (getState().session.me === undefined && !(await tracker.view())) await dispatch(openSession());
    if (!(await dispatch(anythingUnsent()))) return;
    await Promise.all([tracker.syncNow(), dispatch(officeOutbox())?.drainNow(), dispatch(finishSignOut())]);
  };
}

/** What a dead spot holds up is sent when the network returns, also if the app is closed and not tracking. */
export function prepareForOffline({ dispatch }: AppStore): void {
  dispatch((_dispatch, _getState, { services }) =>
    defineNetworkTask(services, {
      waits: () => dispatch(anythingUnsent()),
      send: () => dispatch(sendUnsent()),
    }),
  );
}
