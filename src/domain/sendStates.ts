import type { InboxItem } from './records/inboxItem';

type Sendable = Pick<InboxItem, 'state'>;

/** How an item changes as its reply moves. The server writes these, and the phone shows them early. */
export function whileSending(
  { state }: Sendable,
  replyId: string,
): Partial<InboxItem> {
  return {
    sending: true,
    lastReplyId: replyId,
    ...(state !== 'answered' && { state: 'read' }),
  };
}

export function afterFailure({ state }: Sendable): Partial<InboxItem> {
  return { sending: false, ...(state !== 'answered' && { state: 'failed' }) };
}

export function afterVoiding(
  { state }: Sendable,
  previousReplyId: string | null | undefined,
): Partial<InboxItem> {
  return {
    sending: false,
    lastReplyId: previousReplyId ?? null,
    ...(state === 'failed' && { state: 'read' }),
  };
}
