import type { Output } from '@cab/core/api/endpoint';
import type { LiveMessage } from '@cab/core/live/messages';
import { fleetAfter } from '@cab/core/map/fleet-after';
import { getFleet } from '@cab/core/tracking/endpoints';
import { changed } from './account';
import { api, requestOf } from './api';
import type { Thunk } from './context';

/** A large fleet is a megabyte, and somebody's status changes every second. So it is mended, not fetched again. */
export function mendFleet(messages: LiveMessage[]): Thunk {
  return (dispatch, getState, { lastData }) => {
    const request = requestOf(getFleet, {});
    const { data, isSuccess, isUninitialized } = api.endpoints.read.select(request)(getState());
    if (isUninitialized) return;
    // A reply that is on its way, or a copy from the disk, may lack more than these messages.
    const items =
      isSuccess && !data.kept && fleetAfter((data.value as Output<typeof getFleet>).items, messages);
    if (!items) return void dispatch(changed(['drivers']));
    dispatch(api.util.updateQueryData('read', request, () => ({ ...data, value: { items } }), false));
    lastData.put(data.path, { items });
  };
}
