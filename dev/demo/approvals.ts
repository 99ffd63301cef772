import { recordsOf } from '../../functions/src/store/documents';
import type { InboxItem } from '../../src/domain/records/inboxItem';
import { composeReply } from '../../src/domain/replyText';
import { newId } from '../../src/utils/newId';
import type { Actor, Backend } from '../actors';

/** Words from a demo message, and the member's answer to it. */
const ANSWERS = {
  'over USB-C':
    'It does, Dana. Plug the receiver straight in, with no app or adapter needed.',
  'clip snapped':
    'Sorry about that, Omar. A spare clip is $4. Write to support and we’ll ship it today.',
  'roast ship': 'Tuesday! We roast on Mondays, so it leaves us a day old.',
};

/** Has the member submit replies, so that the lead's queue is not empty. */
export async function seedApprovals(
  { db }: Backend,
  {
    lead,
    member,
    workspaceIds,
  }: { lead: Actor; member: Actor; workspaceIds: string[] },
): Promise<void> {
  await Promise.all(
    workspaceIds.map(async workspaceId => {
      await lead.api('sync.refresh', { workspaceId });
      const { docs } = await db
        .collection(`workspaces/${workspaceId}/items`)
        .get();
      for (const [asked, answer] of Object.entries(ANSWERS)) {
        const item = recordsOf<InboxItem>(docs).find(({ text }) =>
          text.includes(asked),
        );
        if (item) {
          const place = { workspaceId, itemId: item.id };
          await member.api('inbox.assign', { ...place, assigneeId: member.id });
          await member.api('approvals.submitReply', {
            ...place,
            replyId: newId(),
            connectionId: item.connectionId,
            body: composeReply(item, answer),
          });
        }
      }
    }),
  );
}
