import { useCopy, useWorkspace } from '../context/WorkspaceContext';
import type { Facts } from '../domain/contract/copilot';
import { factsOf } from '../domain/copilot/facts';
import { useContent } from './useContent';
import { useSponsorKeywords } from './useSponsorKeywords';

/** Gives a function, so that the facts are worked out only when a model is about to be asked. */
export function useFacts(): () => Facts {
  const copy = useCopy();
  const { timeZone } = useWorkspace();
  const content = useContent();
  const sponsorKeywords = useSponsorKeywords();
  return () =>
    factsOf({
      now: Date.now(),
      timeZone,
      content,
      sponsorKeywords,
      items: copy.collection('items').list(),
      connections: copy.collection('connections').list(),
      snapshots: copy.collection('snapshots').list(),
    });
}
