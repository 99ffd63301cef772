import { useRef, useState } from 'react';
import { AppError, problemOf, type Problem } from '../domain/errors';

/** Runs something the user waits for, one run at a time, and keeps its failure as a sentence. */
export function useTask<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  onProblem?: (problem: Problem) => void,
) {
  const isRunning = useRef(false);
  const [state, setState] = useState<{ isBusy: boolean; problem?: Problem }>({
    isBusy: false,
  });

  async function run(...args: Args): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setState({ isBusy: true });
    let problem: Problem | undefined;
    try {
      await work(...args);
    } catch (error) {
      if (!(error instanceof AppError)) {
        console.error(error);
      }
      problem = problemOf(error);
      onProblem?.(problem);
    }
    isRunning.current = false;
    setState({ isBusy: false, problem });
  }

  return { ...state, run };
}
