import { NavigationContext } from '@react-navigation/native';
import { use, useMemo } from 'react';
import { useStore } from '../context/RuntimeContext';
import type { Readable } from '../utils/store';

/** Like `useStore`, but a hidden screen keeps its last value and catches up when it is shown. */
export function useWhileShown<Value>({
  get,
  subscribe,
}: Readable<Value>): Value {
  // Sheets and watchers belong to no screen.
  const screen = use(NavigationContext);
  return useStore(
    useMemo(() => {
      let held = get();
      return {
        get: () => (screen?.isFocused() === false ? held : (held = get())),
        subscribe(listener: () => void) {
          const stops = [
            subscribe(listener),
            screen?.addListener('focus', listener),
          ];
          return () => stops.forEach(stop => stop?.());
        },
      };
    }, [get, subscribe, screen]),
  );
}
