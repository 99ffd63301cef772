import { Router, type Request, type Response } from 'express';
import { HOUR_MS } from '../../../src/domain/time';
import { isoTime, mustFind, queryOf, type Kit } from '../kit';
import type { Authority } from '../oauth';
import { type Account, type createAccounts, type Status } from './accounts';
import { statusJson } from './statusJson';

const NOT_FOUND = { error: 'Record not found' };

/** Pages are newest first. `min_id` gives the page just above an id, and `max_id` the one just below. */
function pageOf<Entry extends { id: string }>(
  request: Request,
  entries: Entry[],
  maxLimit: number,
): Entry[] {
  const query = queryOf(request);
  const limit = Math.min(maxLimit, Number(query.get('limit') ?? maxLimit / 2));
  const [above, below] = [
    query.get('min_id') ?? query.get('since_id'),
    query.get('max_id'),
  ];
  const compare = (a: string, b: string) =>
    a.length - b.length || Number(a > b) - Number(a < b);
  const inRange = entries
    .filter(
      ({ id }) =>
        (!above || compare(id, above) > 0) &&
        (!below || compare(id, below) < 0),
    )
    .sort((a, b) => compare(b.id, a.id));
  return query.has('min_id') ? inRange.slice(-limit) : inRange.slice(0, limit);
}

function countedLength(text: string): number {
  const counted = text
    .replace(/https?:\/\/\S*[^\s.,!?]/g, 'x'.repeat(23))
    .replace(/(@\w+)@[\w.-]*\w/g, '$1');
  return [...new Intl.Segmenter().segment(counted)].length;
}

function ancestorsOf({ parent }: Status): Status[] {
  return parent ? [...ancestorsOf(parent), parent] : [];
}

export function mastodonApi(
  kit: Kit,
  authority: Authority,
  { accounts, addStatus }: ReturnType<typeof createAccounts>,
): Router {
  const api = Router();
  const idempotent = new Map<string, Status>();

  function route(
    method: 'get' | 'post',
    path: string,
    scope: string,
    handle: (account: Account, request: Request, response: Response) => unknown,
  ) {
    api[method](path, (request, response) => {
      const grant = authority.authorize(request);
      const account = grant && mustFind(accounts, grant.account);
      if (!grant || !account || account.host !== response.locals.host) {
        return response
          .status(401)
          .json({ error: 'The access token is invalid' });
      }
      if (!grant.scope.split(' ').includes(scope)) {
        return response
          .status(403)
          .json({ error: 'This action is outside the authorized scopes' });
      }
      handle(account, request, response);
    });
  }

  route(
    'get',
    '/accounts/verify_credentials',
    'read:accounts',
    ({ self, followers, statuses }, _, response) =>
      response.json({
        ...self,
        followers_count: followers,
        statuses_count: [...statuses.values()].filter(
          status => status.author === self,
        ).length,
      }),
  );

  route(
    'get',
    '/accounts/:id/statuses',
    'read:statuses',
    (account, request, response) => {
      const own = [...account.statuses.values()].filter(
        status => status.author.id === request.params.id,
      );
      response.json(
        pageOf(request, own, 40).map(status => statusJson(account, status)),
      );
    },
  );

  route(
    'get',
    '/notifications',
    'read:notifications',
    (account, request, response) => {
      const query = queryOf(request);
      const types = query.getAll('types[]');
      const showsFiltered = query.get('include_filtered') === 'true';
      const listed = account.notifications.filter(
        ({ type, isFiltered }) =>
          (types.length === 0 || types.includes(type)) &&
          (showsFiltered || !isFiltered),
      );
      response.json(
        pageOf(request, listed, 80).map(({ id, type, createdAt, statusId }) => {
          const status = account.statuses.get(statusId);
          return {
            id,
            type,
            created_at: isoTime(createdAt),
            account: status?.author,
            status: status ? statusJson(account, status) : null,
          };
        }),
      );
    },
  );

  route('get', '/statuses', 'read:statuses', (account, request, response) => {
    const ids = queryOf(request).getAll('id[]');
    return ids.length > 20
      ? response.status(422).json({ error: 'Validation failed' })
      : response.json(
          ids
            .flatMap(id => account.statuses.get(id) ?? [])
            .map(status => statusJson(account, status)),
        );
  });

  route(
    'get',
    '/statuses/:id',
    'read:statuses',
    (account, request, response) => {
      const status = account.statuses.get(String(request.params.id));
      response
        .status(status ? 200 : 404)
        .json(status ? statusJson(account, status) : NOT_FOUND);
    },
  );

  route(
    'get',
    '/statuses/:id/context',
    'read:statuses',
    (account, request, response) => {
      const status = account.statuses.get(String(request.params.id));
      if (!status) {
        return response.status(404).json(NOT_FOUND);
      }
      const draw = (statuses: Status[]) =>
        statuses.map(other => statusJson(account, other));
      response.json({
        ancestors: draw(ancestorsOf(status)),
        descendants: draw(
          [...account.statuses.values()].filter(other =>
            ancestorsOf(other).includes(status),
          ),
        ),
      });
    },
  );

  route('post', '/statuses', 'write:statuses', (account, request, response) => {
    const {
      status: text,
      in_reply_to_id: parentId,
      visibility = 'public',
      spoiler_text: warning = '',
    } = request.body;
    const key =
      request.get('idempotency-key') &&
      `${account.self.id}/${request.get('idempotency-key')}`;
    const earlier = key && idempotent.get(key);
    if (earlier && kit.now() - earlier.createdAt < HOUR_MS) {
      return response.json(statusJson(account, earlier));
    }
    const parent = account.statuses.get(parentId);
    if (parentId && !parent) {
      return response.status(404).json(NOT_FOUND);
    }
    if (!text || countedLength(text) + warning.length > account.maxCharacters) {
      return response.status(422).json({
        error: `Validation failed: Text character limit of ${account.maxCharacters} exceeded`,
      });
    }
    const status = addStatus(account, {
      author: account.self,
      text,
      visibility,
      warning,
      parent,
      createdAt: kit.now(),
    });
    if (key) {
      idempotent.set(key, status);
    }
    account.posted.push({
      id: status.id,
      text,
      parentId,
      request: request.body,
    });
    response.json(statusJson(account, status));
  });

  return api;
}
