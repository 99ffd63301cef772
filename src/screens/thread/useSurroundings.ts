import { useEffect, useMemo, useState } from 'react';
import { useIsOnline, useRuntime } from '../../context/RuntimeContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import type { Connection } from '../../domain/records/connection';
import type { InboxItem, Message } from '../../domain/records/inboxItem';
import { usePlan } from '../../hooks/usePlan';
import { useRecords } from '../../hooks/useRecords';

/** The rest of the conversation, oldest first: what the copy holds at once, then what the platform adds. */
export function useSurroundings(
  { id: itemId, externalId, parentUri, subject }: InboxItem,
  connection: Connection,
): Message[] {
  const { api } = useRuntime();
  const workspaceId = useWorkspace().id;
  const items = useRecords('items');
  const { isActive } = usePlan();
  const [fetched, setFetched] = useState<Message[]>([]);
  const threadId = parentUri === subject?.id ? undefined : parentUri;
  // Answers to a conversation's first message are items themselves, so asking about it would only spend quota.
  const shouldAsk =
    useIsOnline() && isActive && connection.status === 'active' && !!threadId;

  useEffect(() => {
    if (shouldAsk) {
      // The thread can be read and answered without it.
      api('inbox.context', { workspaceId, itemId }).then(
        context => setFetched(context.messages),
        () => {},
      );
    }
  }, [api, workspaceId, itemId, shouldAsk]);

  return useMemo(() => {
    const isNear = (other: InboxItem) =>
      other.parentUri === externalId ||
      (!!threadId &&
        (other.externalId === threadId || other.parentUri === threadId));
    const stored = items.filter(
      other =>
        isNear(other) &&
        other.id !== itemId &&
        other.connectionId === connection.id &&
        !other.deletedAtSource,
    );
    return [
      ...new Map(
        [...stored, ...fetched].map(message => [message.externalId, message]),
      ).values(),
    ].sort((a, b) => a.createdAt - b.createdAt);
  }, [items, fetched, itemId, externalId, threadId, connection.id]);
}
