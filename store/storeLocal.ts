import type {AppThunk} from './types';

/** Returns a thunk that gives each store its own value, for what Redux state cannot hold, such as a queue. */
export const defineStoreLocal = <Value>(
  createValue: () => Value,
): (() => AppThunk<Value>) => {
  const valuesByStore = new WeakMap<object, Value>();
  return () => (_dispatch, getState) => {
    const value = valuesByStore.get(getState) ?? createValue();
    valuesByStore.set(getState, value);
    return value;
  };
};
