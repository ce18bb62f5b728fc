import type { Tracker } from '@cab/client/tracker/tracker';
import type { Store } from '@reduxjs/toolkit';
import type { RootState } from '../../../store/state';

/** Stops tracking however the membership ends: by sign-out, removal, or a session that has run out. */
export function followSession(store: Store<RootState>, tracker: Tracker): void {
  let last: RootState['session']['me'];
  store.subscribe(() => {
    const { me } = store.getState().session;
    if (me === undefined || me === last) return;
    last = me;
    void tracker.view().then(async (view) => {
      if (view && view.memberId !== last?.member?.id) await tracker.signOut();
    });
  });
}
