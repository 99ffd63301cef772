import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import * as v from 'valibot';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ChipStrip } from '../../components/ChipStrip';
import { ComposerFrame } from '../../components/ComposerFrame';
import { FieldError } from '../../components/FieldError';
import { GrowingInput } from '../../components/GrowingInput';
import { IconButton } from '../../components/IconButton';
import { LapseNotice } from '../../components/LapseNotice';
import { Pinned, useIsCramped } from '../../components/TextScale';
import { useIsOnline, useStore } from '../../context/RuntimeContext';
import { useCopy } from '../../context/WorkspaceContext';
import { NEEDS_CONNECTION } from '../../data/copilot/askCopilot';
import { answeringIn } from '../../data/copilot/chats';
import { localValue } from '../../data/LocalValues';
import { MAX_QUESTION_LENGTH } from '../../domain/records/copilot';
import { plural } from '../../domain/text';
import { useBottomSpace } from '../../hooks/useBottomSpace';
import { useLocalValue } from '../../hooks/useLocalValue';
import { GUTTER, layout } from '../../theme/measures';

/** The other things that Copilot does, under anything that is stopping it. */
const Shortcuts = memo(function OtherTasks() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <Pinned>
      {isOnline ? (
        <LapseNotice />
      ) : (
        <Banner
          icon="cloud-offline-outline"
          title={NEEDS_CONNECTION}
          message="Your chats and knowledge base still open."
        />
      )}
      <ChipStrip style={styles.shortcuts}>
        <Button
          kind="outline"
          size="small"
          icon="reader-outline"
          label="Generate operating brief"
          onPress={() => navigation.navigate('Brief')}
        />
        <Button
          kind="outline"
          size="small"
          label="Top questions"
          onPress={() => navigation.navigate('TopQuestions')}
        />
      </ChipStrip>
    </Pinned>
  );
});

export function QuestionBox({
  chatId,
  onAsk,
}: {
  chatId: string;
  onAsk(question: string, onSaved: () => void): void;
}) {
  const { user, workspaceId } = useCopy();
  const answering = useStore(answeringIn(user, chatId));
  const [typed, setTyped] = useLocalValue(
    localValue(`${workspaceId}/question`, v.string(), ''),
  );
  const isOnline = useIsOnline();
  const aboveTabs = useBottomSpace();
  // With the keyboard up, a small phone has room for the question and little else.
  const isTyping = useKeyboardState(keyboard => keyboard.isVisible);
  const paddingBottom = isTyping ? 8 : aboveTabs;
  const isCramped = useIsCramped();
  const isTooLong = typed.length > MAX_QUESTION_LENGTH;

  return (
    <View style={[styles.dock, { paddingBottom }]}>
      {!isTyping && <Shortcuts />}
      {isTooLong && (
        <FieldError
          message={`A question can have up to ${plural(
            MAX_QUESTION_LENGTH,
            'character',
          )}.`}
        />
      )}
      <ComposerFrame style={styles.capsule}>
        <GrowingInput
          label="Your question"
          placeholder={isCramped ? 'Ask Copilot' : 'Ask about your content'}
          value={typed}
          onChangeText={setTyped}
          minHeight={44}
          maxHeight={140}
          style={layout.fill}
        />
        {answering.state === 'writing' ? (
          <IconButton
            kind="main"
            size={38}
            icon="stop"
            label="Stop"
            onPress={answering.stop}
          />
        ) : (
          <IconButton
            kind="main"
            size={38}
            icon="arrow-up"
            label="Ask"
            disabled={!typed.trim() || isTooLong || !isOnline}
            onPress={() => onAsk(typed.trim(), () => setTyped(''))}
          />
        )}
      </ComposerFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { gap: 6, paddingTop: 6, paddingHorizontal: GUTTER },
  shortcuts: { marginHorizontal: -GUTTER },
  capsule: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: 4,
    paddingStart: 18,
  },
});
