import { addListener, type ActionCreatorWithPayload } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { Services } from '../platform/types';
import type { AppDispatch } from './context';
import type { RootState } from './state';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useServices(): Services {
  return useAppDispatch()((_dispatch, _getState, { services }) => services);
}

export function useOffline(): boolean {
  return useAppSelector(({ session }) => session.offline);
}

/** Runs the handler for each such action, while the component is mounted. */
export function useOnAction<P>(
  actionCreator: ActionCreatorWithPayload<P>,
  handler: (payload: P) => void,
): void {
  const dispatch = useAppDispatch();
  const handle = useEffectEvent(handler);
  useEffect(
    // The listener middleware answers this action with the function that removes the listener.
    () =>
      dispatch(
        addListener({ actionCreator, effect: ({ payload }) => handle(payload) }),
      ) as unknown as () => void,
    [dispatch, actionCreator],
  );
}
