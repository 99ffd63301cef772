import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import * as v from 'valibot';
import { useCopilotGate } from '../components/copilot/useCopilotGate';
import { TabHeader } from '../components/Header';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { showProblem, showToast } from '../components/Toast';
import { useCopy } from '../context/WorkspaceContext';
import { answerLastQuestion, askQuestion } from '../data/copilot/chats';
import { localValue } from '../data/LocalValues';
import { MAX_CHAT_MESSAGES } from '../domain/records/copilot';
import { plural } from '../domain/text';
import { useFacts } from '../hooks/useFacts';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { useLocalValue } from '../hooks/useLocalValue';
import { useLoadState, useRecord, useRecords } from '../hooks/useRecords';
import { useTask } from '../hooks/useTask';
import { layout } from '../theme/measures';
import { ChatHistorySheet } from './copilot/ChatHistorySheet';
import { ChatLog } from './copilot/ChatLog';
import { QuestionBox } from './copilot/QuestionBox';

export function CopilotScreen() {
  const navigation = useNavigation();
  const copy = useCopy();
  const currentFacts = useFacts();
  const { withCopilot, consentSheet } = useCopilotGate();
  const [chatId, openChat] = useLocalValue(
    localValue(`${copy.workspaceId}/openChat`, v.string(), ''),
  );
  const chat = useRecord('chats', chatId);
  const entryCount = useRecords('knowledge').length;
  const isCounted = useLoadState('knowledge') === 'ready';
  const kind = useIsNarrow() ? '' : 'knowledge ';
  const [showsHistory, setShowsHistory] = useState(false);

  const submit = useTask(async (question: string, onSaved?: () => void) => {
    const isFull = !!chat && chat.messages.length + 2 > MAX_CHAT_MESSAGES;
    const askedIn = await askQuestion(
      copy,
      isFull ? undefined : chat,
      question,
      currentFacts(),
    );
    if (isFull) {
      showToast('That chat was full, so this starts a new one.');
    }
    onSaved?.();
    await openChat(askedIn);
  }, showProblem);
  const ask = (question: string, onSaved?: () => void) =>
    withCopilot(() => submit.run(question, onSaved));

  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <Screen>
        <TabHeader
          title="Copilot"
          subtitle={
            isCounted
              ? plural(entryCount, `${kind}entry`, `${kind}entries`)
              : 'Loading…'
          }
          actions={
            <>
              <IconButton
                label="Chats"
                icon="chatbubbles-outline"
                onPress={() => setShowsHistory(true)}
              />
              <IconButton
                label="Knowledge Base"
                icon="book-outline"
                onPress={() => navigation.navigate('KnowledgeBase')}
              />
            </>
          }
        />
        <ChatLog
          key={chatId}
          chatId={chatId}
          messages={chat?.messages ?? []}
          onAsk={ask}
          onAnswerAgain={() =>
            withCopilot(() => answerLastQuestion(copy, chatId, currentFacts()))
          }
        />
        <QuestionBox chatId={chatId} onAsk={ask} />
      </Screen>
      {showsHistory && (
        <ChatHistorySheet
          onOpen={openChat}
          onClose={() => setShowsHistory(false)}
        />
      )}
      {consentSheet}
    </KeyboardAvoidingView>
  );
}
