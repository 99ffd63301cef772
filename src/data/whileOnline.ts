import { MINUTE_MS } from '../domain/time';
import type { Readable } from '../utils/store';
import { backoffMs } from '../utils/waiting';

export type Run = {
  /** False once this run has been stopped or replaced. */
  isCurrent(): boolean;
  /** Ends this run and begins another after a pause. */
  restart(): void;
};

/** Keeps listeners open while the phone is online. `start` returns the functions that close them. */
export function whileOnline(
  online: Readable<boolean>,
  start: (run: Run) => (() => void)[],
): () => void {
  let current: Run | undefined;
  let closers: (() => void)[] = [];
  let failures = 0;

  function stop() {
    current = undefined;
    closers.splice(0).forEach(close => close());
  }

  function begin() {
    stop();
    if (!online.get()) {
      return;
    }
    const startedAt = Date.now();
    const run: Run = {
      isCurrent: () => current === run,
      restart() {
        if (current !== run) {
          return;
        }
        stop();
        if (Date.now() - startedAt > MINUTE_MS) {
          failures = 0;
        }
        const timer = setTimeout(begin, backoffMs(failures++));
        closers = [() => clearTimeout(timer)];
      },
    };
    current = run;
    closers = start(run);
  }

  const unsubscribe = online.subscribe(() => {
    failures = 0;
    begin();
  });
  begin();
  return () => {
    unsubscribe();
    stop();
  };
}
