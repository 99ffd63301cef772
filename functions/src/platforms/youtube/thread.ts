import type {
  Message,
  Subject,
} from '../../../../src/domain/records/inboxItem';
import { mentionsIn } from '../../../../src/domain/text';
import type { SyncPage } from '../contract';
import { watchUrl } from './comments';

/** Whom an own reply speaks to: the viewer it names, else the thread's author, else the last to write. */
function answeredBy(
  reply: Message,
  top: Message,
  earlier: Message[],
): string[] {
  const named = mentionsIn(reply.text)[0]?.toLowerCase();
  const addressee =
    earlier.find(comment => comment.authorHandle.toLowerCase() === named) ??
    (earlier[0] === top ? top : earlier.at(-1));
  return earlier
    .filter(comment => comment.authorId === addressee?.authorId)
    .map(comment => comment.externalId)
    .reverse();
}

/** Sorts a thread into viewers' items and the channel's own replies. */
export function addThread(
  page: Omit<SyncPage, 'cursor'>,
  channelId: string,
  thread: {
    top: Message;
    replies: Message[];
    canReply: boolean;
  },
  subject?: Subject,
): void {
  const { top } = thread;
  const fromViewers: Message[] = [];
  for (const comment of [
    top,
    ...thread.replies.toSorted((a, b) => a.createdAt - b.createdAt),
  ]) {
    const { externalId, text, createdAt, authorHandle } = comment;
    const url = subject && watchUrl(subject.id, externalId);
    const isReply = comment !== top;
    if (comment.authorId !== channelId) {
      fromViewers.push(comment);
      page.items.push({
        url,
        subject,
        type: isReply ? 'reply' : 'comment',
        audience: 'public',
        parentUri: isReply ? top.externalId : undefined,
        replyMentions:
          isReply && authorHandle.startsWith('@') ? [authorHandle] : undefined,
        repliesClosed: thread.canReply ? undefined : true,
        // Last, or V8 makes new hidden classes for every item.
        ...comment,
      });
    } else if (isReply) {
      page.ownReplies.push({
        externalId,
        text,
        createdAt,
        url,
        answers: answeredBy(comment, top, fromViewers),
      });
    }
  }
}
