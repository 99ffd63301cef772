import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { showProblem, showToast } from '../../components/Toast';
import { useCopy, useWorkspace } from '../../context/WorkspaceContext';
import { deleteDocument, restoreDocument } from '../../data/actions/documents';
import type { Chat } from '../../domain/records/copilot';
import { useNow } from '../../hooks/useNow';
import { useRecords } from '../../hooks/useRecords';
import { useTask } from '../../hooks/useTask';
import { layout } from '../../theme/measures';
import { ageOf } from '../../utils/formatTime';

const PAGE = 20;

export function ChatHistorySheet({
  onOpen,
  onClose,
}: {
  onOpen(chatId: string): void;
  onClose(): void;
}) {
  const copy = useCopy();
  const { timeZone } = useWorkspace();
  const now = useNow();
  const chats = useRecords('chats');
  const [shownCount, setShownCount] = useState(PAGE);
  const remove = useTask(async (chat: Chat) => {
    await deleteDocument(copy, 'chats', chat);
    showToast('Chat deleted', {
      label: 'Undo',
      onPress: () => restoreDocument(copy, 'chats', chat),
    });
  }, showProblem);

  function open(chatId: string) {
    onOpen(chatId);
    onClose();
  }

  return (
    <Sheet
      title="Chats"
      subtitle={
        chats.length > 0
          ? 'Only you can see these.'
          : 'Questions you ask are kept here.'
      }
      onClose={onClose}
    >
      <Button icon="add" label="New chat" onPress={() => open('')} />
      <RowGroup>
        {chats.slice(0, shownCount).map(chat => (
          <View key={chat.id} style={layout.row}>
            <View style={layout.fill}>
              <Row
                icon="chatbubble-outline"
                title={chat.title}
                detail={ageOf(chat.createdAt, now, timeZone)}
                trailing={null}
                onPress={() => open(chat.id)}
              />
            </View>
            <IconButton
              kind="plain"
              size={44}
              icon="trash-outline"
              label={`Delete ${chat.title}`}
              onPress={() => remove.run(chat)}
            />
          </View>
        ))}
      </RowGroup>
      {chats.length > shownCount && (
        <Button
          kind="outline"
          label="Show older chats"
          onPress={() => setShownCount(shownCount + PAGE)}
        />
      )}
    </Sheet>
  );
}
