import escapeHtml from 'escape-html';
import { Router, type Request, type Response } from 'express';
import { isoTime, mustFind, queryOf, type Kit } from '../kit';
import type { Authority } from '../oauth';
import {
  addReply,
  removeComment,
  threadIdOf,
  type Channel,
  type Comment,
} from './channels';

const INLINE_REPLIES = 5;

function refuse(response: Response, code: number, reason: string) {
  response.status(code).json({
    error: {
      code,
      message: reason,
      errors: [{ domain: 'youtube.api', reason }],
    },
  });
}

function commentJson(
  request: Request,
  channel: Channel,
  { id, authorId, authorName, text, createdAt, raw }: Comment,
) {
  // YouTube's times have whole seconds.
  const publishedAt = isoTime(createdAt).replace(/\.\d+/, '');
  return {
    kind: 'youtube#comment',
    id,
    snippet: {
      authorDisplayName: authorName,
      authorChannelId: { value: authorId },
      textDisplay:
        request.query.textFormat === 'plainText' ? text : escapeHtml(text),
      textOriginal: authorId === channel.id ? text : undefined,
      parentId: id.includes('.') ? threadIdOf(id) : undefined,
      publishedAt,
      updatedAt: publishedAt,
      ...raw,
    },
  };
}

/** Newest first. A page token names the entry that the next page starts at. */
function pageOf<Entry>(
  request: Request,
  entries: Entry[],
  commentOf: (entry: Entry) => Comment,
) {
  const [time = 'Infinity', id = ''] =
    request.query.pageToken?.toString().split('|') ?? [];
  const from = { createdAt: Number(time), id };
  const newestFirst = (a: typeof from, b: typeof from) =>
    b.createdAt - a.createdAt || Number(a.id < b.id) - Number(a.id > b.id);
  const size = Math.min(100, Number(request.query.maxResults ?? 20));
  const rest = entries
    .filter(entry => newestFirst(from, commentOf(entry)) <= 0)
    .sort((a, b) => newestFirst(commentOf(a), commentOf(b)));
  const next = rest[size] && commentOf(rest[size]);
  return {
    entries: rest.slice(0, size),
    nextPageToken: next && `${next.createdAt}|${next.id}`,
  };
}

/** Subscribers are rounded down to three significant figures, even for the owner. */
function rounded(count: number): string {
  return String(count - (count % 10 ** Math.max(0, String(count).length - 3)));
}

export function youtubeApi(
  kit: Kit,
  authority: Authority,
  channels: Map<string, Channel>,
): Router {
  const api = Router();
  const idsIn = (request: Request) =>
    queryOf(request)
      .getAll('id')
      .flatMap(ids => ids.split(','));

  function route(
    method: 'get' | 'post',
    path: string,
    handle: (channel: Channel, request: Request, response: Response) => unknown,
  ) {
    api[method](path, (request, response) => {
      const grant = authority.authorize(request);
      if (!grant) {
        return refuse(response, 401, 'authError');
      }
      if (!grant.scope.includes('youtube.force-ssl')) {
        return refuse(response, 403, 'insufficientPermissions');
      }
      handle(mustFind(channels, grant.account), request, response);
    });
  }

  route(
    'get',
    '/channels',
    (
      {
        id,
        name,
        handle,
        followers,
        videos,
        isMissing,
        hidesFollowers = false,
      },
      _,
      response,
    ) => {
      const statistics = {
        subscriberCount: hidesFollowers ? '0' : rounded(followers),
        hiddenSubscriberCount: hidesFollowers,
        videoCount: String(videos.size),
      };
      response.json({
        pageInfo: { totalResults: isMissing ? 0 : 1 },
        items: isMissing
          ? undefined
          : [{ id, snippet: { title: name, customUrl: handle }, statistics }],
      });
    },
  );

  route('get', '/videos', ({ videos }, request, response) => {
    const items = idsIn(request)
      .filter(id => videos.has(id))
      .map(id => ({
        id,
        snippet: {
          title: videos.get(id),
          thumbnails: {
            medium: {
              url: kit.locate(`https://i.ytimg.com/vi/${id}/mqdefault.jpg`),
            },
          },
        },
      }));
    response.json({ items });
  });

  route('get', '/commentThreads', (channel, request, response) => {
    if (request.query.allThreadsRelatedToChannelId !== channel.id) {
      return refuse(response, 404, 'channelNotFound');
    }
    const { entries, nextPageToken } = pageOf(
      request,
      [...channel.threads.values()],
      thread => thread.top,
    );
    const items = entries.map(({ top, videoId, replies, isClosed }) => ({
      id: top.id,
      snippet: {
        videoId,
        canReply: !isClosed,
        isPublic: true,
        totalReplyCount: replies.length,
        topLevelComment: commentJson(request, channel, top),
      },
      replies:
        replies.length > 0
          ? {
              comments: replies
                .slice(0, INLINE_REPLIES)
                .map(reply => commentJson(request, channel, reply)),
            }
          : undefined,
    }));
    response.json({ items, nextPageToken });
  });

  route('get', '/comments', (channel, request, response) => {
    const named = idsIn(request).flatMap(id => {
      const thread = channel.threads.get(threadIdOf(id));
      return thread
        ? [thread.top, ...thread.replies].filter(comment => comment.id === id)
        : [];
    });
    const replies =
      channel.threads.get(String(request.query.parentId))?.replies ?? [];
    const { entries, nextPageToken } = request.query.id
      ? { entries: named, nextPageToken: undefined }
      : pageOf(request, replies, reply => reply);
    response.json({
      items: entries.map(comment => commentJson(request, channel, comment)),
      nextPageToken,
    });
  });

  route('post', '/comments', (channel, request, response) => {
    const { parentId, textOriginal: text } = request.body.snippet;
    const thread = channel.threads.get(parentId);
    if (!thread) {
      return refuse(response, 404, 'parentCommentNotFound');
    }
    if (thread.isClosed) {
      return refuse(response, 400, 'operationNotSupported');
    }
    if (!text || text.length > 10_000) {
      return refuse(
        response,
        400,
        text ? 'commentTextTooLong' : 'commentTextRequired',
      );
    }
    const reply = addReply(thread, {
      authorId: channel.id,
      authorName: channel.handle,
      text,
      createdAt: kit.now(),
    });
    channel.posted.push({
      id: reply.id,
      text,
      parentId,
      request: request.body,
    });
    response.json(commentJson(request, channel, reply));
  });

  route(
    'post',
    '/comments/setModerationStatus',
    (channel, request, response) => {
      const [id = ''] = idsIn(request);
      if (request.query.moderationStatus !== 'rejected') {
        return refuse(response, 400, 'banWithoutReject');
      }
      if (!channel.threads.has(threadIdOf(id))) {
        return refuse(response, 404, 'commentNotFound');
      }
      removeComment(channel, id);
      channel.moderated.push({
        id,
        isBanned: request.query.banAuthor === 'true',
      });
      response.status(204).send();
    },
  );

  return api;
}
