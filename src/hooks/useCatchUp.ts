import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useIsOnline } from '../context/RuntimeContext';
import { keepTrying } from '../utils/waiting';

/** Runs `work` until it succeeds: now, and whenever the app or the network comes back. Keep `work` stable. */
export function useCatchUp(
  work: (isWanted: () => boolean) => Promise<unknown>,
): void {
  const isOnline = useIsOnline();
  useEffect(() => {
    let latest = 0;
    function start() {
      const run = ++latest;
      const isWanted = () => isOnline && run === latest;
      void keepTrying(() => work(isWanted), isWanted);
    }
    start();
    const foreground = AppState.addEventListener(
      'change',
      state => state === 'active' && start(),
    );
    return () => {
      latest++;
      foreground.remove();
    };
  }, [isOnline, work]);
}
