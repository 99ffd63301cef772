import Clipboard from '@react-native-clipboard/clipboard';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ReportButton } from '../../components/copilot/ReportButton';
import {
  AiByline,
  RulesOverflowNotice,
} from '../../components/copilot/Sources';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Markdown } from '../../components/Markdown';
import { NumberDisc } from '../../components/NumberDisc';
import { Text } from '../../components/Text';
import { useIsCramped } from '../../components/TextScale';
import { showToast } from '../../components/Toast';
import { Touchable } from '../../components/Touchable';
import { CATEGORY_NAMES } from '../../domain/knowledge/entryForm';
import type { ChatMessage, Citation } from '../../domain/records/copilot';
import { useLoadState, useRecord } from '../../hooks/useRecords';
import { layout } from '../../theme/measures';

function SourceRow({
  citation: { id, title },
  number,
}: {
  citation: Citation;
  number: number;
}) {
  const navigation = useNavigation();
  const entry = useRecord('knowledge', id);
  const isLoaded = useLoadState('knowledge') === 'ready';
  const isCramped = useIsCramped();
  return (
    <Touchable
      label={`Source: ${title}`}
      shape={layout.row}
      onPress={() => navigation.navigate('KnowledgeEntry', { entryId: id })}
    >
      <NumberDisc number={number} size={20} />
      <Text variant="section" style={layout.fill}>
        {title}
      </Text>
      {isLoaded && !isCramped && (
        <Text variant="small" color="quiet">
          {entry ? CATEGORY_NAMES[entry.category] : 'Deleted'}
        </Text>
      )}
      <Icon name="chevron-forward" size={16} color="quiet" />
    </Touchable>
  );
}

export const Answer = memo(function FinishedAnswer({
  message,
  onRegenerate,
}: {
  message: ChatMessage;
  onRegenerate?(): void;
}) {
  const { text, citations } = message;
  function copy() {
    Clipboard.setString(text);
    showToast('Copied');
  }
  return (
    <View testID="answer" style={styles.answer}>
      <AiByline label="Copilot" />
      <Markdown>{text}</Markdown>
      {message.wasStopped && (
        <Text variant="caption" color="quiet">
          Stopped before it finished.
        </Text>
      )}
      {message.rulesOverflow && <RulesOverflowNotice />}
      {citations.length > 0 && (
        <Card style={styles.sources}>
          <Text variant="small" color="quiet">
            From your knowledge base
          </Text>
          {citations.map((citation, place) => (
            <SourceRow
              key={citation.id}
              citation={citation}
              number={place + 1}
            />
          ))}
        </Card>
      )}
      <View style={styles.tools}>
        <IconButton
          kind="plain"
          size={36}
          icon="copy-outline"
          label="Copy"
          onPress={copy}
        />
        {onRegenerate && (
          <IconButton
            kind="plain"
            size={36}
            icon="refresh"
            label="Regenerate"
            onPress={onRegenerate}
          />
        )}
        <ReportButton text={text} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  answer: { gap: 6 },
  sources: { gap: 0, paddingBottom: 4 },
  tools: { flexDirection: 'row', marginStart: -10 },
});
