import { useStore } from '../context/RuntimeContext';
import { useUserData } from '../context/UserContext';
import { useWorkspace } from '../context/WorkspaceContext';
import { voiceKeyOf } from '../data/actions/knowledge';

/** The workspace's voice notes, or the edit of them that is waiting in the outbox. */
export function useVoiceNotes(): string {
  const { id, brandKit } = useWorkspace();
  const waiting = useStore(useUserData().outbox.actions).filter(
    action => action.recordKey === voiceKeyOf(id),
  );
  return waiting.at(-1)?.text ?? brandKit.voiceNotes;
}
