import type {
  Connection,
  MetricSnapshot,
} from '../../../src/domain/records/connection';
import type {
  Audience,
  IncomingItem,
  Message,
  Moderation,
} from '../../../src/domain/records/inboxItem';
import type { Reply } from '../../../src/domain/records/reply';
import type { Server } from '../server';

export type Profile = Pick<
  Connection,
  'accountId' | 'handle' | 'name' | 'avatar' | 'lengthRule'
>;
export type Counts = Pick<MetricSnapshot, 'followers' | 'posts'>;

export type Posted = { externalId: string; url?: string };

/** Something the account itself said, here or in the platform's own app. */
export type OwnReply = Posted & {
  text: string;
  createdAt: number;
  /** Set where it can differ from its parent's. */
  audience?: Audience;
  /** External ids of the items it answers, the nearest first. */
  answers: string[];
};

export type FetchedItem = IncomingItem & {
  /** Said to someone else under the creator's post, so it starts as Done. */
  isAside?: boolean;
};

export type SyncPage = {
  items: FetchedItem[];
  ownReplies: OwnReply[];
  /** Where to resume once this page is stored. */
  cursor: string;
  /** Nothing has moved, so the cursor that was passed in serves as well. */
  isUnchanged?: boolean;
};

/** A confirmed reply, or with no `parent` a new post. It is the same on every try. */
export type Outgoing = Pick<
  Reply,
  'id' | 'body' | 'audience' | 'warning' | 'createdAt'
> & { parent?: IncomingItem };

/** A post that still exists. One that could not be read has only its id. */
export type StillThere = Message | Pick<Message, 'externalId'>;

export type PlatformInbox = {
  fetchSince(cursor: string | null): AsyncIterable<SyncPage>;
  context(item: IncomingItem): Promise<Message[]>;
  moderate?(item: IncomingItem, moderation: Moderation): Promise<void>;
  post(outgoing: Outgoing): Promise<Posted>;
  /** Posts that an earlier try of `outgoing` may have made. */
  findPosted(outgoing: Outgoing): Promise<Posted[]>;
  /** How many empty searches prove that nothing was posted; a listing may lag. */
  searchesToBeSure: number;
  /** These posts as they are now, without the deleted ones. */
  lookUp?(externalIds: string[]): Promise<StillThere[]>;
  /** How often the newest items are looked up, if not hourly. */
  recheckEveryMs?: number;
  /** Set where the platform forbids keeping a deleted post's text. */
  keepDeletedMs?: number;
  /** The least time between syncs that a shared quota affords just now. */
  shortestGap?(): Promise<number>;
  /** Whether the calls so far have had to write to that quota's ledger. */
  hasDrawnQuota?(): boolean;
};

/** One signed-in account. It refreshes its own token, and fails only with `PlatformError`. */
export type PlatformAccount = {
  profile(): Promise<Profile & Counts>;
  revoke(): Promise<void>;
  /** Set where the platform wants the tokens that an app holds checked every hour. */
  checkToken?(): Promise<unknown>;
  /** Absent on platforms that can only be connected. */
  inbox?: PlatformInbox;
};

/** Units drawn from a shared daily quota and not spent yet. */
export type Allowance = { day: string; units: number };

export type Keeper<Credentials> = {
  credentials: Credentials;
  /** Changed in place, and stored with the connection's next write. */
  allowance?: Allowance;
  /** Stores refreshed credentials before they are used. */
  save(credentials: Credentials): Promise<void>;
  /** Stores them with the connection's next write. Only for what can be had again if it is lost. */
  saveLater?(credentials: Credentials): void;
};

export type PlatformAdapter<Credentials = unknown, Pending = unknown> = {
  /** `pending` is kept, encrypted, until the sign-in with this `state` comes back. */
  beginSignIn(
    handle: string,
  ): Promise<{ url: URL; state: string; pending: Pending }>;
  finishSignIn(
    pending: Pending,
    returned: URLSearchParams,
  ): Promise<{ credentials: Credentials; scopes: string[] }>;
  open(keeper: Keeper<Credentials>): PlatformAccount;
  /** Revoking one token ends every connection to the same account. */
  sharesGrant?: boolean;
};

export type AdapterLoader = (server: Server) => Promise<PlatformAdapter>;
