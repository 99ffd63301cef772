import { useSyncExternalStore } from 'react';
import { SECOND_MS } from '../domain/time';

const TICK_MS = 30 * SECOND_MS;

function subscribe(onTick: () => void) {
  const timer = setInterval(onTick, TICK_MS / 3);
  return () => clearInterval(timer);
}

/** The time, rounded up to a tick so that it is stable between renders and nothing just done lies ahead. */
export function useNow(): number {
  return useSyncExternalStore(
    subscribe,
    () => Math.ceil(Date.now() / TICK_MS) * TICK_MS,
  );
}
