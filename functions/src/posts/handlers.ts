import type { postRoutes } from '../../../src/domain/contract/posts';
import type { Handlers } from '../api/handler';
import { queueSend } from '../sending/accept';
import { collectionRef } from '../store/documents';
import { acceptPost } from './acceptPost';

export const postHandlers: Handlers<typeof postRoutes> = {
  async 'posts.send'(server, { user, input }) {
    const { workspaceId, replyId, ...confirmed } = input;
    const ref = collectionRef(server, workspaceId, 'replies').doc(replyId);
    await server.db.runTransaction(async transaction => {
      if (!(await transaction.get(ref)).exists) {
        await acceptPost(server, transaction, workspaceId, {
          ...confirmed,
          id: replyId,
          inboxItemId: null,
          authorUserId: user.uid,
        });
      }
    });
    await queueSend(server, workspaceId, replyId);
  },
};
