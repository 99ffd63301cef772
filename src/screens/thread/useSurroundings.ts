import { useEffect, useState } from 'react';
import { useIsOnline, useRuntime } from '../../context/RuntimeContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { isSubscribed } from '../../domain/plans';
import type { Connection } from '../../domain/records/connection';
import type { InboxItem, Message } from '../../domain/records/inboxItem';

/** The rest of the conversation, fetched behind the item, which is drawn from the copy at once. */
export function useSurroundings(
  { id: itemId, parentUri, subject }: InboxItem,
  connection: Connection,
): Message[] {
  const { api } = useRuntime();
  const { id: workspaceId, plan } = useWorkspace();
  const [messages, setMessages] = useState<Message[]>([]);
  const continuesConversation = !!parentUri && parentUri !== subject?.id;
  const canAsk =
    useIsOnline() &&
    connection.status === 'active' &&
    isSubscribed(plan, Date.now());

  useEffect(() => {
    if (continuesConversation && canAsk) {
      // The thread can be read and answered without it.
      api('inbox.context', { workspaceId, itemId }).then(
        context => setMessages(context.messages),
        () => {},
      );
    }
  }, [api, workspaceId, itemId, continuesConversation, canAsk]);

  return messages;
}
