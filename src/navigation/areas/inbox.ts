import type { InboxView } from '../../domain/inboxFilter';
import { InboxScreen } from '../../screens/InboxScreen';
import { ThreadScreen } from '../../screens/ThreadScreen';
import { TopQuestionsScreen } from '../../screens/TopQuestionsScreen';
import type { Area } from '../routes';

export type InboxTabParams = { Inbox: { view?: InboxView } | undefined };
export type InboxParams = {
  Thread: {
    itemId: string;
    /** The next item is taken from this search's results, or from this group of questions. */
    search?: string;
    groupIds?: string[];
  };
  TopQuestions: undefined;
};

export const inbox: Area = {
  tabs: { Inbox: InboxScreen },
  screens: { Thread: ThreadScreen, TopQuestions: TopQuestionsScreen },
};
