import { useSyncExternalStore } from 'react';
import { useUserData } from '../context/UserContext';
import { useWorkspace } from '../context/WorkspaceContext';
import { voiceKeyOf } from '../data/actions/knowledge';

/** The workspace's voice notes, or the edit of them that is waiting in the outbox. */
export function useVoiceNotes(): string {
  const { id, brandKit } = useWorkspace();
  const { subscribe, get } = useUserData().outbox.actions;
  const waiting = useSyncExternalStore(
    subscribe,
    () =>
      get()
        .filter(action => action.recordKey === voiceKeyOf(id))
        .at(-1)?.text,
  );
  return waiting ?? brandKit.voiceNotes;
}
