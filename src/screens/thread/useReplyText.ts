import * as v from 'valibot';
import { showProblem } from '../../components/Toast';
import { useCopy } from '../../context/WorkspaceContext';
import { discardDraft } from '../../data/actions/copilot';
import { typedReply } from '../../data/actions/replies';
import { askCopilot } from '../../data/copilot/askCopilot';
import { localValue } from '../../data/LocalValues';
import type { DraftChange } from '../../domain/contract/copilot';
import { draftIdOf } from '../../domain/records/copilot';
import type { InboxItem } from '../../domain/records/inboxItem';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useRecord } from '../../hooks/useRecords';
import { useTask } from '../../hooks/useTask';

/**
 * The reply box's text. Typing is kept on the phone and an AI draft on the server, so a draft
 * can never overwrite typing: it fills an empty box, and otherwise waits beside it.
 */
export function useReplyText(item: InboxItem) {
  const copy = useCopy();
  const { user, workspaceId } = copy;
  const typedValue = typedReply(workspaceId, item);
  const [typed, setTyped] = useLocalValue(typedValue);
  // The time of the draft that the typing began from.
  const [editedDraftAt, setEditedDraftAt] = useLocalValue(
    localValue(`${typedValue.key}/fromDraft`, v.number(), 0),
  );
  const draft = useRecord('replies', draftIdOf(user.userId, item.id));
  const isInBox = !typed || editedDraftAt === draft?.createdAt;
  const text = typed || (draft?.body ?? '');

  const dropDraft = async () => draft && discardDraft(copy, item.id, draft);
  const clearTyping = () => Promise.all([setTyped(''), setEditedDraftAt(0)]);
  const clear = () => dropDraft().finally(clearTyping);
  const discard = useTask(isInBox ? clear : dropDraft, showProblem);

  const write = useTask((change?: DraftChange) =>
    askCopilot(user, 'draft', {
      workspaceId,
      itemId: item.id,
      revise: change && { change, text: isInBox ? text : draft?.body ?? '' },
    }),
  );

  function setText(next: string) {
    if (draft && !typed) {
      void setEditedDraftAt(draft.createdAt);
    }
    if (draft && isInBox && !next) {
      void discard.run();
    } else {
      void setTyped(next);
    }
  }

  return {
    text,
    setText,
    clear,
    write,
    discard: discard.run,
    draftInBox: isInBox ? draft : undefined,
    draftBeside: isInBox ? undefined : draft,
    takeDraft: clearTyping,
  };
}

export type ReplyText = ReturnType<typeof useReplyText>;
