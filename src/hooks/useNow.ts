import { SECOND_MS } from '../domain/time';
import type { Readable } from '../utils/store';
import { useWhileShown } from './useWhileShown';

const TICK_MS = 30 * SECOND_MS;

const CLOCK: Readable<number> = {
  get: () => Math.ceil(Date.now() / TICK_MS) * TICK_MS,
  subscribe(onTick) {
    const timer = setInterval(onTick, TICK_MS / 3);
    return () => clearInterval(timer);
  },
};

/** The time, rounded up to a tick so that it is stable between renders and nothing just done lies ahead. */
export function useNow(): number {
  return useWhileShown(CLOCK);
}
