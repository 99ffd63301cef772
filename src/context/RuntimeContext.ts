import { createContext, useSyncExternalStore } from 'react';
import type { Runtime } from '../data/runtime';
import type { Readable } from '../utils/store';
import { useRequired } from './useRequired';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  return useRequired(RuntimeContext);
}

export function useStore<Value>(store: Readable<Value>): Value {
  return useSyncExternalStore(store.subscribe, store.get);
}

export function useIsOnline(): boolean {
  return useStore(useRuntime().online);
}
