import type { postRoutes } from '../../../src/domain/contract/posts';
import type { Handlers } from '../api/handler';
import { sendOnce } from '../sending/accept';
import { acceptPost } from './acceptPost';

export const postHandlers: Handlers<typeof postRoutes> = {
  async 'posts.send'(server, { user, input }) {
    const { workspaceId, replyId, ...confirmed } = input;
    await sendOnce(
      server,
      workspaceId,
      { ...confirmed, id: replyId, inboxItemId: null, authorUserId: user.uid },
      acceptPost,
    );
  },
};
