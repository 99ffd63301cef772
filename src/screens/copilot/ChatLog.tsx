import { useEffect, useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
} from 'react-native';
import { Banner } from '../../components/Banner';
import { Bubble } from '../../components/Bubble';
import { RowGroup } from '../../components/Card';
import { AiByline } from '../../components/copilot/Sources';
import { EmptyState } from '../../components/EmptyState';
import { Markdown } from '../../components/Markdown';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useStore } from '../../context/RuntimeContext';
import { useUserData } from '../../context/UserContext';
import { answeringIn, upToLastQuestion } from '../../data/copilot/chats';
import type { ChatMessage } from '../../domain/records/copilot';
import { GUTTER } from '../../theme/measures';
import { Answer } from './Answer';

const FIRST_QUESTIONS = [
  'What should I post next?',
  'What is my audience asking about?',
  'How is my growth this month?',
];
const NEAR_END = 40;

type Props = {
  chatId: string;
  messages: ChatMessage[];
  onAsk(question: string): void;
  onAnswerAgain(): void;
};

/** Keeps the newest words in view until the reader scrolls up. */
function useFollowing(questionCount: number) {
  const ref = useRef<ScrollView>(null);
  const place = useRef({ isFollowing: true, offset: 0 });
  useEffect(() => {
    place.current.isFollowing = true;
  }, [questionCount]);
  return {
    ref,
    scrollEventThrottle: 50,
    onContentSizeChange: () =>
      place.current.isFollowing &&
      questionCount > 0 &&
      ref.current?.scrollToEnd({ animated: false }),
    onScroll({
      nativeEvent: {
        contentOffset: { y },
        contentSize,
        layoutMeasurement,
      },
    }: {
      nativeEvent: NativeScrollEvent;
    }) {
      const isAtEnd =
        y + layoutMeasurement.height >= contentSize.height - NEAR_END;
      place.current = {
        offset: y,
        isFollowing:
          isAtEnd || (place.current.isFollowing && y >= place.current.offset),
      };
    },
  };
}

export function ChatLog({ chatId, messages, onAsk, onAnswerAgain }: Props) {
  const answering = useStore(answeringIn(useUserData(), chatId));
  const following = useFollowing(
    messages.filter(message => message.role === 'user').length,
  );
  const shown =
    answering.state === 'writing' ? upToLastQuestion(messages) : messages;
  const tryAgain = { label: 'Try again', onPress: onAnswerAgain };

  return (
    <ScrollView
      {...following}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.log}
    >
      {messages.length === 0 && (
        <View>
          <EmptyState
            icon="sparkles-outline"
            title="Ask about your content"
            message="Copilot answers from your figures, pipeline and knowledge base, and names its sources."
          />
          <RowGroup>
            {FIRST_QUESTIONS.map(question => (
              <Row
                key={question}
                icon="chatbubble-outline"
                title={question}
                onPress={() => onAsk(question)}
              />
            ))}
          </RowGroup>
        </View>
      )}
      {shown.map((message, place) =>
        message.role === 'user' ? (
          <Bubble key={place} text={message.text} />
        ) : (
          <Answer
            key={place}
            message={message}
            onRegenerate={
              place === messages.length - 1 ? onAnswerAgain : undefined
            }
          />
        ),
      )}
      {answering.state === 'writing' && (
        <View testID="answer-in-progress" aria-busy style={styles.writing}>
          <AiByline label="Copilot" />
          {answering.text ? (
            <Markdown>{answering.text}</Markdown>
          ) : (
            <Text color="quiet">Thinking…</Text>
          )}
        </View>
      )}
      {answering.state === 'failed' && messages.length > 0 && (
        <Banner
          tone="error"
          message={answering.problem.message}
          action={tryAgain}
        />
      )}
      {answering.state === 'idle' && messages.at(-1)?.role === 'user' && (
        <Banner message="This question has no answer yet." action={tryAgain} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  log: { gap: 16, paddingVertical: 8, paddingHorizontal: GUTTER },
  writing: { gap: 6 },
});
