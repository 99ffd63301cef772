import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import * as v from 'valibot';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ChipStrip } from '../../components/ChipStrip';
import { GrowingInput } from '../../components/GrowingInput';
import { IconButton } from '../../components/IconButton';
import { LapseNotice } from '../../components/LapseNotice';
import { Text } from '../../components/Text';
import { useIsOnline, useStore } from '../../context/RuntimeContext';
import { useCopy } from '../../context/WorkspaceContext';
import { NEEDS_CONNECTION } from '../../data/copilot/askCopilot';
import { answeringIn } from '../../data/copilot/chats';
import { localValue } from '../../data/LocalValues';
import { MAX_QUESTION_LENGTH } from '../../domain/records/copilot';
import { useBottomSpace } from '../../hooks/useBottomSpace';
import { useLocalValue } from '../../hooks/useLocalValue';
import { themedStyles } from '../../hooks/useStyles';
import { GUTTER, layout, RADIUS } from '../../theme/measures';
import { SHADOWS } from '../../theme/shadows';

export function QuestionBox({
  chatId,
  onAsk,
}: {
  chatId: string;
  onAsk(question: string, onSaved: () => void): void;
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { user, workspaceId } = useCopy();
  const answering = useStore(answeringIn(user, chatId));
  const [typed, setTyped] = useLocalValue(
    localValue(`${workspaceId}/question`, v.string(), ''),
  );
  const isOnline = useIsOnline();
  const aboveTabs = useBottomSpace();
  const paddingBottom = useKeyboardState(keyboard => keyboard.isVisible)
    ? 8
    : aboveTabs;
  const isTooLong = typed.length > MAX_QUESTION_LENGTH;

  return (
    <View style={[styles.dock, { paddingBottom }]}>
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
      {isTooLong && (
        <Text role="alert" variant="caption" color="error">
          A question can have up to 8,000 characters.
        </Text>
      )}
      <View style={styles.capsule}>
        <GrowingInput
          label="Your question"
          placeholder="Ask about your content"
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
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  dock: { gap: 6, paddingHorizontal: GUTTER },
  shortcuts: { marginHorizontal: -GUTTER },
  capsule: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 4,
    padding: 4,
    paddingStart: 18,
    borderRadius: RADIUS.composer,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    boxShadow: SHADOWS.floating,
  },
}));
