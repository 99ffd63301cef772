import * as v from 'valibot';
import { highItems } from './figures/inbox';
import { fold, matcherFor } from './folding';
import { perObject } from './memoize';
import {
  isUnanswered,
  type InboxItem,
  type ItemType,
} from './records/inboxItem';

export const INBOX_VIEWS = ['all', 'high', 'unanswered', 'done'] as const;
export type InboxView = (typeof INBOX_VIEWS)[number];

export const VIEW_LABELS: Record<InboxView, string> = {
  all: 'All',
  high: 'High priority',
  unanswered: 'Unanswered',
  done: 'Done',
};
export const TYPE_LABELS: Record<ItemType, string> = {
  comment: 'Comment',
  mention: 'Mention',
  reply: 'Reply',
  quote: 'Quote',
  dm: 'Direct message',
};

/** What each part of the filter looks at. */
const FACETS = {
  platform: (item: InboxItem) => item.platformKey,
  type: (item: InboxItem) => item.type,
  account: (item: InboxItem) => item.connectionId,
  subject: (item: InboxItem) => item.subject?.id,
  assignee: (item: InboxItem) => item.assigneeId ?? undefined,
};
export type Facet = keyof typeof FACETS;
const FACET_NAMES = Object.keys(FACETS) as Facet[];

export const InboxFilterSchema = v.object({
  view: v.picklist(INBOX_VIEWS),
  /** An item must match one choice of every facet that has any. */
  chosen: v.record(v.picklist(FACET_NAMES), v.array(v.string())),
});
export type InboxFilter = v.InferOutput<typeof InboxFilterSchema>;
type Chosen = InboxFilter['chosen'];

export const NO_FILTER: InboxFilter = { view: 'all', chosen: {} };

export function isNarrowed({ chosen }: InboxFilter): boolean {
  return FACET_NAMES.some(facet => chosen[facet]?.length);
}

export const searchTextOf = perObject(
  ({ text, authorName, authorHandle, warning = '' }: InboxItem) =>
    fold(`${text}\n${authorName}\n${authorHandle}\n${warning}`),
);

export function narrow(
  items: readonly InboxItem[],
  chosen: Chosen,
  search = '',
): readonly InboxItem[] {
  const matching = FACET_NAMES.reduce((rest, facet) => {
    const choices: (string | undefined)[] = chosen[facet] ?? [];
    return choices.length > 0
      ? rest.filter(item => choices.includes(FACETS[facet](item)))
      : rest;
  }, items);
  const matches = matcherFor(search);
  return search.trim()
    ? matching.filter(item => matches(searchTextOf(item)))
    : matching;
}

export function sortIntoViews(
  all: readonly InboxItem[],
  sponsorKeywords: readonly string[],
): Record<InboxView, readonly InboxItem[]> {
  const unanswered = all.filter(isUnanswered);
  return {
    all,
    unanswered,
    high: highItems(all, sponsorKeywords),
    done: all.filter(item => item.done),
  };
}

/** How many items each choice of a facet would show, given the rest of the filter. */
export function countChoices(
  items: readonly InboxItem[],
  { view, chosen }: InboxFilter,
  facet: Facet,
  sponsorKeywords: readonly string[],
): Map<string, number> {
  const counts = new Map<string, number>();
  for (const item of sortIntoViews(
    narrow(items, { ...chosen, [facet]: [] }),
    sponsorKeywords,
  )[view]) {
    const choice = FACETS[facet](item);
    if (choice) {
      counts.set(choice, (counts.get(choice) ?? 0) + 1);
    }
  }
  return counts;
}

export function awaitsReply(item: InboxItem): boolean {
  return (
    isUnanswered(item) &&
    !item.sending &&
    !item.repliesClosed &&
    item.state !== 'pending_approval'
  );
}

/** The next item down a newest-first list that awaits a reply, or failing that the first. */
export function nextToAnswer(
  items: readonly InboxItem[],
  current: InboxItem,
): InboxItem | undefined {
  const waiting = items.filter(
    item => item.id !== current.id && awaitsReply(item),
  );
  return (
    waiting.find(item => item.createdAt <= current.createdAt) ?? waiting[0]
  );
}
