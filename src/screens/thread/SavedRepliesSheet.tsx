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
import { searchEntries } from '../knowledge/searchEntries';

const PAGE = 5;

type Props = { item: InboxItem; onChoose(entry: KnowledgeEntry): void };

function BestMatches({
  saved,
  item,
  onChoose,
}: Props & { saved: KnowledgeEntry[] }) {
  const [search, setSearch] = useState('');
  const [shownCount, setShownCount] = useState(PAGE);
  const found = searchEntries(
    rankKnowledge(saved, search || item.text),
    search,
  );
  return (
    <>
      {saved.length > PAGE && (
        <Field
          label="Search saved replies"
          value={search}
          onChangeText={setSearch}
          autoCorrect={false}
          hint={
            found.length === 0 ? 'No saved reply has those words.' : undefined
          }
        />
      )}
      <RowGroup>
        {found.slice(0, shownCount).map(entry => (
          <Row
            key={entry.id}
            title={entry.title}
            detail={excerpt(fillSavedReply(entry.body, item), 110)}
            trailing={null}
            onPress={() => onChoose(entry)}
          />
        ))}
      </RowGroup>
      {found.length > shownCount && (
        <Button
          kind="plain"
          size="small"
          label="Show more"
          onPress={() => setShownCount(shownCount * 3)}
        />
      )}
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
  const saved = savedRepliesIn(useRecords('knowledge'));
  function saveNew() {
    onClose();
    navigation.navigate('KnowledgeEntry', { start: faqFrom(item, typed) });
  }
  return (
    <Sheet
      title="Saved replies"
      subtitle={
        saved.length > 0
          ? 'Your FAQs, the best match first.'
          : 'None yet. Save an answer that you often give, and it is offered when someone asks.'
      }
      onClose={onClose}
    >
      <BestMatches
        saved={saved}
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
