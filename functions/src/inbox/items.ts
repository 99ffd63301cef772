import { priorityOf } from '../../../src/domain/priority';
import type { InboxItem } from '../../../src/domain/records/inboxItem';
import type { Server } from '../server';
import {
  collectionRef,
  hashId,
  requireRecord,
  type Written,
} from '../store/documents';

export type StoredItem = InboxItem & {
  /** External ids of the posts known to answer it, so a sync records each only once. */
  answerIds?: string[];
  /** When it arrived as high priority. Never set by an account's first sync. */
  alertAt?: number;
  /** When it was found deleted, and what to restore if it was only hidden. */
  gone?: { at: number; wasDone: boolean };
};

export function itemIdOf(connectionId: string, externalId: string): string {
  return hashId(connectionId, externalId);
}

export async function readItem(
  server: Server,
  workspaceId: string,
  itemId: string,
): Promise<StoredItem> {
  return requireRecord(
    await collectionRef(server, workspaceId, 'items').doc(itemId).get(),
    'message',
  );
}

export function answeredFields(
  item: Written<StoredItem>,
  answerId: string,
  at: number,
): Partial<StoredItem> {
  return {
    state: 'answered',
    priority: priorityOf({ ...item, answered: true }, []),
    answeredAt: Math.min(item.answeredAt ?? at, at),
    answerIds: [...new Set([...(item.answerIds ?? []), answerId])],
  };
}
