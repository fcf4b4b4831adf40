import {createContext} from 'react';
import type {PersistedStore} from '../store/createStore';

export const FlushSliceContext = createContext<PersistedStore['flushSlice']>(
  async () => {},
);
