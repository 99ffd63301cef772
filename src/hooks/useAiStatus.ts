import { useEffect, useEffectEvent } from 'react';
import { useIsOnline, useRuntime } from '../context/RuntimeContext';
import { AI_STATUS } from '../data/copilot/askCopilot';
import { useLocalValue } from './useLocalValue';
import { useTask } from './useTask';

/** The AI provider and the user's consent: as stored at once, and then as the server has them. */
export function useAiStatus() {
  const { api } = useRuntime();
  const isOnline = useIsOnline();
  const [status, setStatus] = useLocalValue(AI_STATUS);
  const { run, problem } = useTask(async () =>
    setStatus(await api('ai.status', {})),
  );
  const refresh = useEffectEvent(run);
  useEffect(() => {
    if (isOnline) {
      void refresh();
    }
  }, [isOnline]);
  return { status, problem };
}
