import {useCallback, useSyncExternalStore} from 'react';
import {createListenerSet} from '../../services/listenerSet';
import type {Subscription} from '../../services/subscription';

export interface Observable<State> {
  get(): State;
  update(changes: Partial<State>): void;
  subscribe(listener: (state: State) => void): Subscription;
}

export const createObservable = <State extends object>(
  initialState: State,
): Observable<State> => {
  const listeners = createListenerSet<State>();
  let state = initialState;
  return {
    get: () => state,
    update: changes => {
      state = {...state, ...changes};
      listeners.emit(state);
    },
    subscribe: listeners.subscribe,
  };
};

export const useObservable = <State>(observable: Observable<State>): State => {
  const subscribe = useCallback(
    (onChange: () => void) => observable.subscribe(onChange).remove,
    [observable],
  );
  return useSyncExternalStore(subscribe, observable.get);
};
