import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useUserData } from '../../context/UserContext';
import { refreshQueue } from '../../data/approvalQueue';
import { problemOf, type Problem } from '../../domain/errors';
import { SECOND_MS } from '../../domain/time';
import { useCatchUp } from '../../hooks/useCatchUp';

/** Only the open workspace has listeners, so the others are asked about. */
const POLL_MS = 30 * SECOND_MS;

/** Keeps the queue current while it is shown. `problem` is why the last try failed. */
export function usePolling() {
  const data = useUserData();
  const [problem, setProblem] = useState<Problem>();
  const refresh = useCallback(async () => {
    try {
      await refreshQueue(data);
      setProblem(undefined);
    } catch (error) {
      setProblem(problemOf(error));
      throw error;
    }
  }, [data]);

  useCatchUp(refresh);
  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(() => refresh().catch(() => {}), POLL_MS);
      return () => clearInterval(timer);
    }, [refresh]),
  );
  return { refresh, problem };
}
