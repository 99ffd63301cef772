import * as v from 'valibot';
import { highReasons } from './priority';
import {
  isUnanswered,
  ITEM_TYPES,
  type InboxItem,
  type ItemType,
} from './records/inboxItem';

export const INBOX_VIEWS = ['all', 'high', 'unanswered'] as const;
export type InboxView = (typeof INBOX_VIEWS)[number];

export const VIEW_LABELS: Record<InboxView, string> = {
  all: 'All',
  high: 'High priority',
  unanswered: 'Unanswered',
};
export const TYPE_LABELS: Record<ItemType, string> = {
  comment: 'Comment',
  mention: 'Mention',
  reply: 'Reply',
  quote: 'Quote',
  dm: 'Direct message',
};

/** An empty list lets everything through. */
export const InboxFilterSchema = v.object({
  view: v.picklist(INBOX_VIEWS),
  platformKeys: v.array(v.string()),
  types: v.array(v.picklist(ITEM_TYPES)),
});
export type InboxFilter = v.InferOutput<typeof InboxFilterSchema>;

export const NO_FILTER: InboxFilter = {
  view: 'all',
  platformKeys: [],
  types: [],
};

/** The items under each view, given the rest of the filter. */
export function sortIntoViews(
  items: readonly InboxItem[],
  { platformKeys, types }: Omit<InboxFilter, 'view'>,
  sponsorKeywords: readonly string[],
): Record<InboxView, InboxItem[]> {
  const all = items.filter(
    item =>
      (platformKeys.length === 0 || platformKeys.includes(item.platformKey)) &&
      (types.length === 0 || types.includes(item.type)),
  );
  const unanswered = all.filter(isUnanswered);
  return {
    all,
    unanswered,
    high: unanswered.filter(
      item => highReasons(item, sponsorKeywords).length > 0,
    ),
  };
}
