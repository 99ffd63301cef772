import { useCopy } from '../../context/WorkspaceContext';
import { typedReply } from '../../data/actions/replies';
import { narrow, nextToAnswer, sortIntoViews } from '../../domain/inboxFilter';
import { ownWords } from '../../domain/priority';
import type { InboxItem } from '../../domain/records/inboxItem';
import { fillSavedReply, generalizeReply } from '../../domain/savedReplies';
import { useInboxFilter } from '../../hooks/useInbox';
import { useSponsorKeywords } from '../../hooks/useSponsorKeywords';
import type { ScreenProps } from '../../navigation/routes';

/** Gives a function that opens the next item awaiting a reply, and says whether there was one. */
export function useMoveOn({
  navigation,
  route: {
    params: { search, groupIds },
  },
}: ScreenProps<'Thread'>) {
  const copy = useCopy();
  const [filter] = useInboxFilter();
  const keywords = useSponsorKeywords();

  return (from: InboxItem, justSent?: string): boolean => {
    const items = copy.collection('items');
    const candidates =
      groupIds?.flatMap(id => items.get(id) ?? []) ??
      sortIntoViews(narrow(items.list(), filter.chosen, search), keywords)[
        filter.view
      ];
    const next = nextToAnswer(candidates, from);
    if (!next) {
      return false;
    }
    const typed = typedReply(copy.workspaceId, next);
    if (groupIds && justSent && !copy.user.local.get(typed)) {
      void copy.user.local.set(
        typed,
        fillSavedReply(generalizeReply(ownWords(justSent), from), next),
      );
    }
    navigation.setParams({ itemId: next.id });
    return true;
  };
}
