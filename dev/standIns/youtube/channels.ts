import {
  accountControls,
  mustFind,
  secret,
  slug,
  type InboxControl,
  type Kit,
  type NewAccount,
  type SeenPost,
} from '../kit';

export type Comment = {
  id: string;
  authorId: string;
  authorName: string;
  text: string;
  createdAt: number;
  raw?: object;
};
export type Thread = {
  top: Comment;
  videoId: string;
  replies: Comment[];
  isClosed?: boolean;
};
export type Channel = {
  id: string;
  handle: string;
  name: string;
  followers: number;
  /** A Google account that never made a channel. */
  isMissing?: boolean;
  hidesFollowers?: boolean;
  videos: Map<string, string>;
  threads: Map<string, Thread>;
  posted: SeenPost[];
  moderated: { id: string; isBanned: boolean }[];
};

/** A reply's id is its thread's, a dot and its own. */
export const threadIdOf = (commentId: string) => commentId.split('.')[0] ?? '';

export function addReply(thread: Thread, fields: Omit<Comment, 'id'>): Comment {
  const reply = { ...fields, id: `${thread.top.id}.${secret()}` };
  thread.replies.push(reply);
  return reply;
}

export function removeComment({ threads }: Channel, id: string): void {
  const thread = mustFind(threads, threadIdOf(id));
  thread.replies = thread.replies.filter(reply => reply.id !== id);
  threads.delete(id);
}

export function createChannels(kit: Kit) {
  const channels = kit.state('youtube channels', new Map<string, Channel>());
  const threadOf = (handle: string, id: string) =>
    mustFind(mustFind(channels, handle).threads, threadIdOf(id));

  function publish(handle: string, title: string) {
    const id = secret().slice(0, 11);
    mustFind(channels, handle).videos.set(id, title);
    return id;
  }

  const shared = {
    publish,
    ...accountControls(channels),
    addAccount({
      handle,
      name = handle,
      followers = 1200,
      ...traits
    }: NewAccount & Pick<Channel, 'isMissing' | 'hidesFollowers'>) {
      channels.set(handle, {
        ...traits,
        id: `UC${secret()}`,
        handle,
        name,
        followers,
        videos: new Map(),
        threads: new Map(),
        posted: [],
        moderated: [],
      });
    },
    receive(handle, messages) {
      const { videos, threads } = mustFind(channels, handle);
      const firstVideo =
        [...videos.keys()][0] ?? publish(handle, 'First video');
      return messages.map(
        ({
          text,
          from = 'Priya Nair',
          under = firstVideo,
          createdAt = kit.now(),
          raw,
        }) => {
          const comment = {
            authorId: `UC${slug(from)}`,
            authorName: `@${slug(from)}`,
            text,
            createdAt,
            raw,
          };
          if (!videos.has(under)) {
            return addReply(threadOf(handle, under), comment).id;
          }
          const id = `Ug${secret()}`;
          threads.set(id, {
            top: { ...comment, id },
            videoId: under,
            replies: [],
          });
          return id;
        },
      );
    },
    replyElsewhere(handle, toId, text, createdAt = kit.now()) {
      return addReply(threadOf(handle, toId), {
        authorId: mustFind(channels, handle).id,
        authorName: handle,
        text,
        createdAt,
      }).id;
    },
    remove: (handle, id) => removeComment(mustFind(channels, handle), id),
  } satisfies Partial<InboxControl>;

  return {
    channels,
    control: {
      ...shared,
      moderated: (handle: string) => mustFind(channels, handle).moderated,
      edit(handle: string, id: string, text: string) {
        const { top, replies } = threadOf(handle, id);
        Object.assign(replies.find(reply => reply.id === id) ?? top, { text });
      },
      closeReplies(handle: string, id: string) {
        threadOf(handle, id).isClosed = true;
      },
    },
  };
}
