import type { InboxItem } from './records/inboxItem';
import type { Reply } from './records/reply';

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

export function whileSubmitted({ state }: Sendable): Partial<InboxItem> {
  return state === 'answered' || state === 'failed'
    ? {}
    : { state: 'pending_approval' };
}

/** For an item that was awaiting approval, given its other replies. */
export function afterSubmissionEnds(
  others: readonly Pick<Reply, 'state'>[],
): Partial<InboxItem> {
  const has = (state: Reply['state']) =>
    others.some(reply => reply.state === state);
  return has('pending_approval')
    ? {}
    : { state: has('draft') ? 'drafted' : 'read' };
}
