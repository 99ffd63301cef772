import { chunk } from '../domain/lists';

const LONGEST_BACKOFF_MS = 30_000;

export function pause(ms: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, ms));
}

/** Rejects if `work` takes longer. */
export function within<Result>(
  ms: number,
  work: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('Timed out.')), ms);
    void work.then(resolve, reject).then(() => clearTimeout(timer));
  });
}

/** One second, doubling to half a minute. */
export function backoffMs(failures: number): number {
  return Math.min(LONGEST_BACKOFF_MS, 1000 * 2 ** failures);
}

/** Repeats `work` until it succeeds. Undefined if it stops being wanted first. */
export async function keepTrying<Result>(
  work: () => Promise<Result>,
  isWanted: () => boolean,
): Promise<Result | undefined> {
  for (let failures = 0; isWanted(); failures++) {
    try {
      return await work();
    } catch {
      await pause(backoffMs(failures));
    }
  }
}

/** Works through a long list in small steps, so that the screen stays responsive. */
export async function inSpareTime<Entry>(
  entries: readonly Entry[],
  work: (entry: Entry) => unknown,
): Promise<void> {
  for (const step of chunk(entries, 500)) {
    await pause(0);
    step.forEach(entry => work(entry));
  }
}
