import { randomBytes } from 'node:crypto';
import type { Request, RequestHandler } from 'express';
import type { ItemType } from '../../src/domain/records/inboxItem';

/** What every stand-in is built with. */
export type Kit = {
  now(): number;
  /** Where an outside address is really served. */
  locate(url: string): string;
  /** State that is kept across restarts of `npm run dev`. */
  state<State>(name: string, initial: State): State;
  /** Counts requests and applies injected faults. `accountOf` names whose request it is. */
  watch(accountOf: (request: Request) => string | undefined): RequestHandler;
};

export type NewAccount = { handle: string; name?: string; followers?: number };

export type Incoming = {
  text: string;
  /** The author's display name. Their handle is made from it. */
  from?: string;
  type?: ItemType;
  /** The video, post or comment that it answers or quotes. */
  under?: string;
  createdAt?: number;
  /** Fields laid over the platform's JSON for it. */
  raw?: object;
};

export type SeenPost = {
  id: string;
  text: string;
  parentId?: string;
  request: Record<string, unknown>;
};

/** The controls that all three inbox platforms share. Accounts are named by handle. */
export type InboxControl = {
  accounts(): string[];
  addAccount(account: NewAccount): void;
  setFollowers(handle: string, followers: number): void;
  /** Adds the account's own video or post, and gives its id. */
  publish(handle: string, text: string, createdAt?: number): string;
  /** Writes as the audience, and gives the ids. */
  receive(handle: string, messages: Incoming[]): string[];
  /** Answers in the platform's own app. */
  replyElsewhere(
    handle: string,
    toId: string,
    text: string,
    createdAt?: number,
  ): string;
  remove(handle: string, id: string): void;
  /** What arrived through the API. */
  posted(handle: string): SeenPost[];
  revokeAccess(handle: string): void;
  hasAccess(handle: string): boolean;
};

export function secret(): string {
  return randomBytes(18).toString('base64url');
}

export function slug(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, '') || 'viewer';
}

export function tokenOf(request: Request): string {
  return request.get('authorization')?.split(' ')[1] ?? '';
}

export function queryOf(request: Request): URLSearchParams {
  return new URL(request.originalUrl, 'http://stand-in.invalid').searchParams;
}

export function mustFind<Value>(
  values: Map<string, Value>,
  key: string,
): Value {
  const value = values.get(key);
  if (value === undefined) {
    throw new Error(`The stand-in has no ${key}.`);
  }
  return value;
}

/** The controls that are the same on every inbox platform. */
export function accountControls(
  accounts: Map<string, { followers: number; posted: SeenPost[] }>,
): Pick<InboxControl, 'accounts' | 'setFollowers' | 'posted'> {
  return {
    accounts: () => [...accounts.keys()],
    setFollowers(handle, followers) {
      mustFind(accounts, handle).followers = followers;
    },
    posted: handle => mustFind(accounts, handle).posted,
  };
}

export const isoTime = (time: number) => new Date(time).toISOString();

/** Makes a costly value on first use, so that tests which never need it do not pay for it. */
export function lazily<Value>(make: () => Value): () => Value {
  let made: Value | undefined;
  return () => (made ??= make());
}
