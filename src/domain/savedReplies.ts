import { rankKnowledge } from './knowledge/rank';
import { topicStemsOf } from './knowledge/words';
import { MAX_TITLE_LENGTH } from './limits';
import { perObject } from './memoize';
import { ownWords } from './priority';
import type { InboxItem } from './records/inboxItem';
import type { KnowledgeEntry } from './records/knowledgeEntry';
import { escapeForPattern, excerpt } from './text';

export const NAME_PLACEHOLDER = '{name}';
const MAX_SUGGESTIONS = 2;

type Authored = Pick<InboxItem, 'authorName'>;

/** Letters only, so that a display name cannot bring a mention or a link into a reply. */
function firstNameOf({ authorName }: Authored): string | undefined {
  return authorName.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}'’_-]+/u)?.[0];
}

export function fillSavedReply(saved: string, item: Authored): string {
  return saved.replace(/\{name\}/gi, () => firstNameOf(item) ?? 'there');
}

/** A reply to one person, made fit for the next. */
export function generalizeReply(typed: string, item: Authored): string {
  const name = firstNameOf(item);
  return name
    ? typed.replace(
        new RegExp(
          `(?<![\\p{L}\\p{N}@./])${escapeForPattern(name)}(?![\\p{L}\\p{N}])`,
          'gu',
        ),
        NAME_PLACEHOLDER,
      )
    : typed;
}

/** Saved replies are the knowledge base's FAQs. */
export const savedRepliesIn = perObject((entries: readonly KnowledgeEntry[]) =>
  entries.filter(entry => entry.category === 'faq' && entry.body),
);

const titleStemsOf = perObject(({ title }: KnowledgeEntry) =>
  topicStemsOf(title),
);

/** The best matches, but only those whose title shares a topic with the message. */
export function suggestedReplies(
  entries: readonly KnowledgeEntry[],
  message: string,
): KnowledgeEntry[] {
  const said = ownWords(message).slice(0, 500);
  const topics = topicStemsOf(said);
  const isOnTopic = (entry: KnowledgeEntry) =>
    titleStemsOf(entry).some(stem => topics.includes(stem));
  const saved = savedRepliesIn(entries);
  return saved.some(isOnTopic)
    ? rankKnowledge(saved, said).slice(0, MAX_SUGGESTIONS).filter(isOnTopic)
    : [];
}

/** What someone wrote in private is never offered as a title. */
export function faqFrom(item: InboxItem, answer: string) {
  return {
    category: 'faq' as const,
    title:
      item.audience === 'public'
        ? excerpt(ownWords(item.text), MAX_TITLE_LENGTH)
        : '',
    body: generalizeReply(ownWords(answer), item),
  };
}
