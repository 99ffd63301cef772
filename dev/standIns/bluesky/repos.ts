import { createHash } from 'node:crypto';
import { TID } from '@atproto/common-web';
import {
  accountControls,
  isoTime,
  mustFind,
  secret,
  slug,
  type InboxControl,
  type Kit,
  type SeenPost,
} from '../kit';

type Author = { did: string; handle: string; displayName?: string };
type StrongRef = { uri: string; cid: string };
export type PostRecord = {
  text: string;
  createdAt: string;
  reply?: { root: StrongRef; parent: StrongRef };
};
export type Post = StrongRef & {
  author: Author;
  record: PostRecord;
  indexedAt: string;
  viewer?: { replyDisabled: boolean };
};
type Notification = { uri: string; reason: string; reasonSubject?: string };

export type Repo = {
  self: Author;
  followers: number;
  posts: Map<string, Post>;
  notifications: Notification[];
  posted: SeenPost[];
};

export const uriOf = (did: string, key: string) =>
  `at://${did}/app.bsky.feed.post/${key}`;

function authorNamed(handle: string, displayName?: string): Author {
  const letters = Array.from(
    createHash('sha256').update(handle).digest().subarray(0, 24),
    byte => String.fromCharCode(97 + (byte % 26)),
  );
  return { did: `did:plc:${letters.join('')}`, handle, displayName };
}

export function addPost(
  repo: Repo,
  author: Author,
  key: string,
  record: PostRecord,
): Post {
  const post = {
    uri: uriOf(author.did, key),
    cid: `bafyrei${slug(secret())}`,
    author,
    record,
    indexedAt: record.createdAt,
  };
  repo.posts.set(post.uri, post);
  return post;
}

function replyTo(post?: Post): PostRecord['reply'] {
  const parent = post && { uri: post.uri, cid: post.cid };
  return parent && { parent, root: post.record.reply?.root ?? parent };
}

/** Accounts are named with their `@`, as the app shows them. */
export function createRepos(kit: Kit) {
  const repos = kit.state('bluesky repos', new Map<string, Repo>());
  let written = 0;

  function write(
    repo: Repo,
    author: Author,
    createdAt: number,
    fields: Omit<PostRecord, 'createdAt'>,
  ): string {
    written++;
    const key = TID.fromTime(
      Math.floor(createdAt) * 1000 + (written % 1000),
      Math.floor(written / 1000) % 1024,
    ).toString();
    return addPost(repo, author, key, {
      createdAt: isoTime(createdAt),
      ...fields,
    }).uri;
  }

  function writeOwn(
    handle: string,
    text: string,
    createdAt: number,
    parentUri = '',
  ) {
    const repo = mustFind(repos, handle);
    return write(repo, repo.self, createdAt, {
      text,
      reply: replyTo(repo.posts.get(parentUri)),
    });
  }

  const shared = {
    ...accountControls(repos),
    addAccount({ handle, name, followers = 890 }) {
      repos.set(handle, {
        self: authorNamed(handle.slice(1), name),
        followers,
        posts: new Map(),
        notifications: [],
        posted: [],
      });
    },
    publish: (handle, text, createdAt = kit.now()) =>
      writeOwn(handle, text, createdAt),
    replyElsewhere: (handle, toId, text, createdAt = kit.now()) =>
      writeOwn(handle, text, createdAt, toId),
    receive(handle, messages) {
      const repo = mustFind(repos, handle);
      return messages.map(
        ({
          text,
          from = 'Sam Idowu',
          under,
          type = under ? 'reply' : 'mention',
          createdAt = kit.now(),
          raw,
        }) => {
          const reply =
            type === 'quote' ? undefined : replyTo(repo.posts.get(under ?? ''));
          const uri = write(
            repo,
            authorNamed(`${slug(from)}.test`, from),
            createdAt,
            { text, reply, ...raw },
          );
          repo.notifications.push({
            uri,
            reason: type,
            reasonSubject:
              type === 'mention' ? undefined : reply?.root.uri ?? under,
          });
          return uri;
        },
      );
    },
    remove(handle, id) {
      mustFind(repos, handle).posts.delete(id);
    },
  } satisfies Partial<InboxControl>;

  return {
    repos,
    control: {
      ...shared,
      closeReplies(handle: string, id: string) {
        mustFind(mustFind(repos, handle).posts, id).viewer = {
          replyDisabled: true,
        };
      },
    },
  };
}
