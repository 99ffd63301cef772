import { Router, type Request, type Response } from 'express';
import { mustFind, queryOf } from '../kit';
import type { Authority } from '../oauth';
import { addPost, uriOf, type Post, type Repo } from './repos';

const TID_PATTERN = /^[2-7a-j][2-7a-z]{12}$/;

export function refuse(
  response: Response,
  status: number,
  error: string,
  message = error,
) {
  response.status(status).json({ error, message });
}

function threadOf(repo: Repo, post: Post, direction?: 'up' | 'down'): object {
  const parent = repo.posts.get(post.record.reply?.parent.uri ?? '');
  const replies =
    direction === 'up'
      ? []
      : [...repo.posts.values()].filter(
          other => other.record.reply?.parent.uri === post.uri,
        );
  return {
    post,
    parent:
      parent && direction !== 'down' ? threadOf(repo, parent, 'up') : undefined,
    replies: replies.map(reply => threadOf(repo, reply, 'down')),
  };
}

export function blueskyApi(
  authority: Authority,
  repos: Map<string, Repo>,
): Router {
  const api = Router();
  const ownPosts = (repo: Repo) =>
    [...repo.posts.values()].filter(post => post.author === repo.self);
  const asRecord = ({ uri, cid, record }: Post) => ({
    uri,
    cid,
    value: record,
  });

  function method(
    name: string,
    handle: (
      repo: Repo,
      query: URLSearchParams,
      response: Response,
      request: Request,
    ) => unknown,
  ) {
    const scope = name.startsWith('app.bsky')
      ? `rpc:${name}?aud=*`
      : name.endsWith('createRecord')
      ? 'repo:app.bsky.feed.post?action=create'
      : 'atproto';
    api.all(`/${name}`, (request, response) => {
      const grant = authority.authorize(request);
      if (!grant || grant.asked.proofKey !== response.locals.proofKey) {
        return refuse(
          response.set('www-authenticate', 'DPoP error="invalid_token"'),
          401,
          'invalid_token',
        );
      }
      if (!grant.scope.split(' ').includes(scope)) {
        return refuse(response, 403, 'ScopeMissingError');
      }
      handle(
        mustFind(repos, grant.account),
        queryOf(request),
        response,
        request,
      );
    });
  }

  method('app.bsky.actor.getProfile', (repo, _, response) =>
    response.json({
      ...repo.self,
      followersCount: repo.followers,
      postsCount: ownPosts(repo).length,
    }),
  );

  // The cursor is a time, so entries that tie across a page's edge are lost, as on the real server.
  method('app.bsky.notification.listNotifications', (repo, query, response) => {
    const limit = Number(query.get('limit') ?? 50);
    if (limit > 100) {
      return refuse(response, 400, 'InvalidRequest');
    }
    const before = query.get('cursor') ?? '~';
    const older = repo.notifications
      .flatMap(notification => {
        const post = repo.posts.get(notification.uri);
        return post && post.indexedAt < before ? { notification, post } : [];
      })
      .sort(
        (a, b) =>
          Number(a.post.indexedAt < b.post.indexedAt) -
          Number(a.post.indexedAt > b.post.indexedAt),
      );
    const page = older.slice(0, limit).map(({ notification, post }) => ({
      ...post,
      ...notification,
      isRead: true,
    }));
    response.json({
      notifications: page,
      cursor: older.length > limit ? page.at(-1)?.indexedAt : undefined,
    });
  });

  method('app.bsky.feed.getPosts', (repo, query, response) => {
    const uris = query.getAll('uris');
    return uris.length > 25
      ? refuse(response, 400, 'InvalidRequest')
      : response.json({
          posts: uris.flatMap(uri => repo.posts.get(uri) ?? []),
        });
  });

  method('app.bsky.feed.getPostThread', (repo, query, response) => {
    const post = repo.posts.get(query.get('uri') ?? '');
    return post
      ? response.json({ thread: threadOf(repo, post) })
      : refuse(response, 400, 'NotFound');
  });

  method('com.atproto.repo.listRecords', (repo, query, response) => {
    const before = uriOf(repo.self.did, query.get('cursor') ?? '~');
    const page = ownPosts(repo)
      .filter(post => post.uri < before)
      .sort((a, b) => (a.uri < b.uri ? 1 : -1))
      .slice(0, Number(query.get('limit') ?? 50));
    response.json({
      records: page.map(asRecord),
      cursor: page.at(-1)?.uri.split('/').at(-1),
    });
  });

  method('com.atproto.repo.getRecord', (repo, query, response) => {
    const post = repo.posts.get(uriOf(repo.self.did, query.get('rkey') ?? ''));
    return post
      ? response.json(asRecord(post))
      : refuse(response, 400, 'RecordNotFound');
  });

  // A reply to a deleted or closed post is accepted, and a repeated key answers 500.
  method('com.atproto.repo.createRecord', (repo, _, response, { body }) => {
    const { rkey, record } = body;
    if (
      !TID_PATTERN.test(rkey) ||
      [...new Intl.Segmenter().segment(record.text)].length > 300 ||
      Buffer.byteLength(record.text) > 3000
    ) {
      return refuse(response, 400, 'InvalidRequest');
    }
    if (repo.posts.has(uriOf(repo.self.did, rkey))) {
      return refuse(response, 500, 'InternalServerError');
    }
    const { uri, cid } = addPost(repo, repo.self, rkey, record);
    repo.posted.push({
      id: uri,
      text: record.text,
      parentId: record.reply?.parent.uri,
      request: body,
    });
    response.json({ uri, cid });
  });

  return api;
}
