import type { postRoutes } from '../../../src/domain/contract/posts';
import type { Handlers } from '../api/handler';
import { sendOnce } from '../sending/accept';

export const postHandlers: Handlers<typeof postRoutes> = {
  'posts.send': (
    server,
    { user, input: { workspaceId, replyId, ...confirmed } },
  ) =>
    sendOnce(server, workspaceId, {
      ...confirmed,
      id: replyId,
      inboxItemId: null,
      authorUserId: user.uid,
    }),
};
