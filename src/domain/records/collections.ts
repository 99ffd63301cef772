import type * as v from 'valibot';
import { MemberSchema } from './account';
import type { Owned } from './common';
import { ConnectionSchema, MetricSnapshotSchema } from './connection';
import { ContentItemSchema } from './contentItem';
import { ChatSchema, InsightSchema } from './copilot';
import { KnowledgeEntrySchema } from './knowledgeEntry';
import { InboxItemSchema } from './inboxItem';
import { MissionSchema } from './mission';
import { ReplySchema } from './reply';

export type CollectionTraits = {
  schema: v.GenericSchema;
  /** The phone stores only this many of the newest. */
  keep?: number;
  /** Worth a read at each connection to look for a backlog. */
  comesInBulk?: boolean;
  /** No screen shows `updatedAt`, so the server's echo of an action needs no redraw. */
  hidesUpdateTime?: boolean;
  /** Only a document's owner may read it. Pages do not ask by owner, so it goes with neither `keep` nor `comesInBulk`. */
  personal?: boolean;
  /** When two phones write one field, the first stands and no copy is saved. */
  firstWriteWins?: boolean;
  /** Fields of an owner's document that only the server sets. */
  serverFields?: string[];
};

/** Everything under `workspaces/{id}/` that the phone keeps a copy of. */
export const COLLECTIONS = {
  members: { schema: MemberSchema },
  connections: { schema: ConnectionSchema },
  items: {
    schema: InboxItemSchema,
    keep: 10_000,
    comesInBulk: true,
    hidesUpdateTime: true,
  },
  replies: { schema: ReplySchema, keep: 10_000, comesInBulk: true },
  snapshots: { schema: MetricSnapshotSchema, keep: 5_000, comesInBulk: true },
  content: { schema: ContentItemSchema, comesInBulk: true },
  knowledge: {
    schema: KnowledgeEntrySchema,
    comesInBulk: true,
    hidesUpdateTime: true,
  },
  missions: { schema: MissionSchema, personal: true, firstWriteWins: true },
  insights: { schema: InsightSchema },
  chats: { schema: ChatSchema, personal: true },
} satisfies Record<string, CollectionTraits>;

export type CollectionName = keyof typeof COLLECTIONS;
export type RecordOf<Name extends CollectionName> = v.InferOutput<
  (typeof COLLECTIONS)[Name]['schema']
>;
export type OwnedCollectionName = {
  [Name in CollectionName]: RecordOf<Name> extends Owned ? Name : never;
}[CollectionName];

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

export function traitsOf(name: CollectionName): CollectionTraits {
  return COLLECTIONS[name];
}
