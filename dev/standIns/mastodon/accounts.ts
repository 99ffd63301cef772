import {
  accountControls,
  mustFind,
  slug,
  type InboxControl,
  type Kit,
  type NewAccount,
  type SeenPost,
} from '../kit';

type Author = { id: string; acct: string; display_name: string };

export type Status = {
  id: string;
  author: Author;
  text: string;
  createdAt: number;
  visibility: string;
  warning?: string;
  parent?: Status;
  quoted?: Status;
  raw?: object;
};
export type Notification = {
  id: string;
  type: string;
  statusId: string;
  createdAt: number;
  isFiltered: boolean;
};

export type Account = {
  self: Author;
  /** What the handle ends in, and where the API is. They can differ. */
  domain: string;
  host: string;
  followers: number;
  maxCharacters: number;
  statuses: Map<string, Status>;
  /** Oldest first. */
  notifications: Notification[];
  posted: SeenPost[];
};

export function createAccounts(kit: Kit) {
  const accounts = kit.state('mastodon accounts', new Map<string, Account>());
  const counter = kit.state('mastodon counter', { last: 0 });

  /** Status ids grow with time and exceed 2^53. */
  function addStatus(account: Account, fields: Omit<Status, 'id'>): Status {
    const status = {
      ...fields,
      id: String(
        BigInt(Math.floor(fields.createdAt)) * 65536n +
          BigInt(++counter.last % 65536),
      ),
    };
    account.statuses.set(status.id, status);
    return status;
  }

  function ownStatus(
    handle: string,
    text: string,
    createdAt: number,
    parentId?: string,
  ) {
    const account = mustFind(accounts, handle);
    const parent = account.statuses.get(parentId ?? '');
    return addStatus(account, {
      author: account.self,
      text,
      createdAt,
      parent,
      visibility: parent?.visibility ?? 'public',
    }).id;
  }

  const shared = {
    ...accountControls(accounts),
    addAccount({
      handle,
      name,
      followers = 340,
      host,
      maxCharacters = 500,
    }: NewAccount & { host?: string; maxCharacters?: number }) {
      const [, acct = '', domain = ''] = handle.split('@');
      const self = {
        id: String(++counter.last),
        acct,
        display_name: name ?? acct,
      };
      accounts.set(handle, {
        self,
        domain,
        host: host ?? domain,
        followers,
        maxCharacters,
        statuses: new Map(),
        notifications: [],
        posted: [],
      });
    },
    publish: (handle, text, createdAt = kit.now()) =>
      ownStatus(handle, text, createdAt),
    replyElsewhere: (handle, toId, text, createdAt = kit.now()) =>
      ownStatus(handle, text, createdAt, toId),
    receive(handle, messages) {
      const account = mustFind(accounts, handle);
      return messages.map(
        ({
          text,
          from = 'Jonas Weber',
          type,
          under = '',
          createdAt = kit.now(),
          raw,
        }) => {
          const { id } = addStatus(account, {
            author: {
              id: `9${slug(from)}`,
              acct: `${slug(from)}@far.example`,
              display_name: from,
            },
            text,
            createdAt,
            raw,
            visibility: type === 'dm' ? 'direct' : 'public',
            [type === 'quote' ? 'quoted' : 'parent']:
              account.statuses.get(under),
          });
          account.notifications.push({
            id: String(++counter.last),
            type: type === 'quote' ? 'quote' : 'mention',
            statusId: id,
            createdAt,
            isFiltered: type === 'dm',
          });
          return id;
        },
      );
    },
    remove(handle, id) {
      const account = mustFind(accounts, handle);
      account.statuses.delete(id);
      account.notifications = account.notifications.filter(
        ({ statusId }) => statusId !== id,
      );
    },
  } satisfies Partial<InboxControl>;

  return {
    accounts,
    addStatus,
    control: {
      ...shared,
      edit(handle: string, id: string, text: string) {
        mustFind(mustFind(accounts, handle).statuses, id).text = text;
      },
      /** Leaves its notification behind with `status: null`. */
      loseStatus(handle: string, id: string) {
        mustFind(accounts, handle).statuses.delete(id);
      },
    },
  };
}
