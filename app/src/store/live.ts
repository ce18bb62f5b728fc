import { pathOf } from '@cab/client/api/caller';
import { HEARTBEAT_MS, live, type LiveMessage } from '@cab/core/live/messages';
import { SECOND } from '@cab/core/time/calendar';
import type { Position } from '@cab/core/tracking/schema';
import { createAction } from '@reduxjs/toolkit';
import ReconnectingWebSocket from 'partysocket/ws';
import { changed, refreshSession } from './account';
import { alertArrived } from './alerts';
import { EVERYTHING, SOME_DRIVERS, type Stale } from './api';
import type { Thunk } from './context';
import { mendFleet } from './mend-fleet';
import { gently } from './pace';
import { positionsMoved } from './positions';

/** For listeners. Positions are left out. */
export const heard = createAction<LiveMessage>('live/heard');

const staleAfter: Partial<Record<LiveMessage['type'], Stale[]>> = {
  ready: [EVERYTHING],
  trip: ['trips'],
  event: ['trips'],
  driver: [SOME_DRIVERS],
  alert: ['alerts'],
  access_ended: ['me'],
};

/** Keeps the store in step with the server, until the function that it returns is called. */
export function listen(): Thunk<() => void> {
  return (dispatch, _, { services }) => {
    const refetch = gently<Stale>((topics) => void dispatch(changed(topics)));
    const mends = gently<LiveMessage>((messages) => dispatch(mendFleet(messages)));
    const moves = gently<Position>((positions) => dispatch(positionsMoved(positions)), {
      keyOf: ({ driverId }) => driverId,
      longestWaitMs: SECOND,
    });

    let token: string | null = null;
    const address = async (): Promise<string> => {
      token = (await services.token?.read()) ?? null;
      return services.serverUrl.replace(/^http/, 'ws') + pathOf(live, {});
    };
    const socket = new ReconnectingWebSocket(address, undefined, {
      WebSocket: services.socketClass(() => token),
      // Spread out, so that a restarted server doesn't meet all of its clients at once.
      minReconnectionDelay: 500 + Math.random() * 1500,
    });

    // A connection can die without either end being told.
    let silence: ReturnType<typeof setTimeout> | undefined;

    socket.onmessage = ({ data }) => {
      clearTimeout(silence);
      silence = setTimeout(() => socket.reconnect(), 2 * HEARTBEAT_MS);
      const message = JSON.parse(data as string) as LiveMessage;
      if (message.type === 'positions') return moves.add(message.positions);
      if (message.type === 'driver' || message.type === 'trip') mends.add([message]);
      // What was heard before a gap would undo what is fetched after it.
      if (message.type === 'ready') mends.clear();
      refetch.add(message.type === 'changed' ? message.topics : (staleAfter[message.type] ?? []));
      dispatch(heard(message));
      if (message.type === 'alert') dispatch(alertArrived(message.alert));
    };
    // A socket doesn't say why it failed. A request does: no network, or no session.
    socket.onclose = () => void dispatch(refreshSession());

    return () => {
      clearTimeout(silence);
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
      for (const batcher of [refetch, mends, moves]) batcher.clear();
    };
  };
}
