import type {Subscription} from './subscription';

export interface ListenerSet<Value> {
  subscribe(listener: (value: Value) => void): Subscription;
  emit(value: Value): void;
  getListenerCount(): number;
}

export const createListenerSet = <Value>(): ListenerSet<Value> => {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe: listener => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    },
    emit: value => listeners.forEach(listener => listener(value)),
    getListenerCount: () => listeners.size,
  };
};
