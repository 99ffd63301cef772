import type { InboxItem } from './records/inboxItem';
import { escapeForPattern } from './text';

export const NAME_PLACEHOLDER = '{name}';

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
  return name ? typed.replace(new RegExp(`(?<![\\p{L}\\p{N}@./])${escapeForPattern(name)}(?![\\p{L}\\p{N}])`, 'gu'), NAME_PLACEHOLDER) : typed;
}
