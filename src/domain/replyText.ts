import { AUDIENCES, type Audience, type InboxItem } from './records/inboxItem';
import { mentionsIn } from './text';

type Addressed = Pick<InboxItem, 'replyMentions'>;

function without(handles: string[], others: string[]): string[] {
  const known = new Set(others.map(handle => handle.toLowerCase()));
  return handles.filter(handle => !known.has(handle.toLowerCase()));
}

/** The exact text to post: what was typed, led by any handle it must carry and lacks. */
export function composeReply(item: Addressed, typed: string): string {
  return [
    ...without(item.replyMentions ?? [], mentionsIn(typed)),
    typed.trim(),
  ].join(' ');
}

/** People whom a reply brings into the conversation. */
export function addedHandles(item: Addressed, text: string): string[] {
  return [...new Set(without(mentionsIn(text), item.replyMentions ?? []))];
}

export function isMorePublic(audience: Audience, than: Audience): boolean {
  return AUDIENCES.indexOf(audience) < AUDIENCES.indexOf(than);
}

export const AUDIENCE_LABELS: Record<Audience, string> = {
  public: 'Public: anyone can see it',
  unlisted: 'Unlisted: public, but off timelines',
  followers: 'Followers and people mentioned',
  private: 'Private: only people mentioned',
};
