import { useCopy } from '../context/WorkspaceContext';
import type { Facts } from '../domain/contract/copilot';
import { isUnanswered } from '../domain/records/inboxItem';
import { excerpt } from '../domain/text';
import { topQuestions } from '../domain/topQuestions';

/** Gives a function that describes the workspace as it is now, for a prompt. */
export function useFacts(): () => Facts {
  const copy = useCopy();
  return () => {
    const items = copy.collection('items').list();
    return {
      figures: [
        `Inbox: ${items.filter(isUnanswered).length} messages are unanswered.`,
      ],
      pipeline: copy
        .collection('content')
        .list()
        .slice(0, 20)
        .map(({ stage, title }) => `${stage}: ${title}`),
      audienceQuestions: topQuestions(items, Date.now())
        .slice(0, 5)
        .map(group => ({
          text: excerpt(group.title, 200),
          timesAsked: group.items.length,
        })),
    };
  };
}
