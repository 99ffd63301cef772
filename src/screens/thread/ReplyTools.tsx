import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ChipStrip } from '../../components/ChipStrip';
import { useCopilotGate } from '../../components/copilot/useCopilotGate';
import type { InboxItem } from '../../domain/records/inboxItem';
import type { KnowledgeEntry } from '../../domain/records/knowledgeEntry';
import { fillSavedReply, suggestedReplies } from '../../domain/savedReplies';
import { excerpt } from '../../domain/text';
import { useRecords } from '../../hooks/useRecords';
import { GUTTER } from '../../theme/measures';
import { SavedRepliesSheet } from './SavedRepliesSheet';
import type { ReplyText } from './useReplyText';

const REVISIONS = [
  ['shorter', 'Shorter'],
  ['warmer', 'Warmer'],
  ['different', 'Regenerate'],
] as const;
const TOOL = { kind: 'outline', size: 'small' } as const;

export function ReplyTools({
  item,
  reply: { text, setText, write, draftInBox, draftBeside },
}: {
  item: InboxItem;
  reply: ReplyText;
}) {
  const { withCopilot, consentSheet } = useCopilotGate();
  const knowledge = useRecords('knowledge');
  const [showsSaved, setShowsSaved] = useState(false);
  const suggested = useMemo(
    () => suggestedReplies(knowledge, item.text),
    [knowledge, item.text],
  );
  const insert = ({ body }: KnowledgeEntry) =>
    setText(
      [text.trimEnd(), fillSavedReply(body, item)].filter(Boolean).join(' '),
    );

  return (
    <View style={styles.strip}>
      <ChipStrip>
        {(draftInBox || draftBeside) && !write.isBusy ? (
          REVISIONS.map(([change, label]) => (
            <Button
              key={change}
              {...TOOL}
              label={label}
              onPress={() => withCopilot(() => write.run(change))}
            />
          ))
        ) : (
          <Button
            {...TOOL}
            icon="sparkles"
            label="Draft with AI"
            isBusy={write.isBusy}
            onPress={() => withCopilot(write.run)}
          />
        )}
        <Button
          {...TOOL}
          icon="bookmark-outline"
          label="Saved replies"
          onPress={() => setShowsSaved(true)}
        />
      </ChipStrip>
      {!text && item.state !== 'answered' && suggested.length > 0 && (
        <ChipStrip>
          {suggested.map(entry => (
            <Button
              key={entry.id}
              kind="quiet"
              size="small"
              icon="return-down-forward"
              label={excerpt(entry.title, 32)}
              spokenLabel={`Use saved reply: ${entry.title}`}
              onPress={() => insert(entry)}
            />
          ))}
        </ChipStrip>
      )}
      {showsSaved && (
        <SavedRepliesSheet
          item={item}
          typed={text}
          onChoose={insert}
          onClose={() => setShowsSaved(false)}
        />
      )}
      {consentSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -GUTTER, marginBottom: -4 },
});
