import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Field } from '../../components/Field';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { rankKnowledge } from '../../domain/knowledge/rank';
import type { InboxItem } from '../../domain/records/inboxItem';
import type { KnowledgeEntry } from '../../domain/records/knowledgeEntry';
import {
  faqFrom,
  fillSavedReply,
  savedRepliesIn,
} from '../../domain/savedReplies';
import { excerpt } from '../../domain/text';
import { useRecords } from '../../hooks/useRecords';

const MAX_LISTED = 5;

type Props = { item: InboxItem; onChoose(entry: KnowledgeEntry): void };

function BestMatches({ item, onChoose }: Props) {
  const saved = savedRepliesIn(useRecords('knowledge'));
  const [search, setSearch] = useState('');
  return (
    <>
      {saved.length > MAX_LISTED && (
        <Field
          label="Search saved replies"
          value={search}
          onChangeText={setSearch}
          autoCorrect={false}
        />
      )}
      <RowGroup>
        {rankKnowledge(saved, search || item.text)
          .slice(0, MAX_LISTED)
          .map(entry => (
            <Row
              key={entry.id}
              title={entry.title}
              detail={excerpt(fillSavedReply(entry.body, item), 110)}
              trailing={null}
              onPress={() => onChoose(entry)}
            />
          ))}
      </RowGroup>
    </>
  );
}

export function SavedRepliesSheet({
  item,
  typed,
  onChoose,
  onClose,
}: Props & { typed: string; onClose(): void }) {
  const navigation = useNavigation();
  function saveNew() {
    onClose();
    navigation.navigate('KnowledgeEntry', { start: faqFrom(item, typed) });
  }
  return (
    <Sheet
      title="Saved replies"
      subtitle="Your FAQs, the best match first."
      onClose={onClose}
    >
      <BestMatches
        item={item}
        onChoose={entry => {
          onClose();
          onChoose(entry);
        }}
      />
      <Button
        kind="outline"
        icon="add"
        label={typed ? 'Save this reply' : 'New saved reply'}
        onPress={saveNew}
      />
    </Sheet>
  );
}
