import { useState } from 'react';
import { Card } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { Header } from '../components/Header';
import { Screen, ScreenBody } from '../components/Screen';
import { SkeletonRows } from '../components/SkeletonRows';
import { TakeOverButton } from '../components/TakeOverButton';
import { Text } from '../components/Text';
import { useUser } from '../context/UserContext';
import { CATEGORY_NAMES } from '../domain/knowledge/entryForm';
import type { KnowledgeEntry } from '../domain/records/knowledgeEntry';
import { useLoadState, useRecord } from '../hooks/useRecords';
import type { ScreenProps } from '../navigation/routes';
import { EntryEditor } from './knowledge/EntryEditor';

function TeammatesEntry({ entry }: { entry: KnowledgeEntry }) {
  const author = useRecord('members', entry.ownerId);
  return (
    <>
      <Header title={CATEGORY_NAMES[entry.category]} />
      <ScreenBody>
        <Card>
          <Text variant="title" color="heading">
            {entry.title}
          </Text>
          <Text variant="input" selectable>
            {entry.body}
          </Text>
          {entry.keywords.length > 0 && (
            <Text color="quiet">{`Keywords: ${entry.keywords.join(
              ', ',
            )}`}</Text>
          )}
        </Card>
        <Text variant="caption" color="quiet">{`Only ${
          author?.name ?? 'its author'
        } can edit this entry.`}</Text>
        <TakeOverButton collection="knowledge" record={entry} />
      </ScreenBody>
    </>
  );
}

export function KnowledgeEntryScreen({
  route: { params },
}: ScreenProps<'KnowledgeEntry'>) {
  const entry = useRecord('knowledge', params.entryId);
  const isLoaded = useLoadState('knowledge') === 'ready';
  const isOwn = entry?.ownerId === useUser().id;
  // An entry deleted on another phone must not take the open editor with it.
  const [openedToEdit] = useState(isOwn || !params.entryId);

  if (isOwn || (openedToEdit && !entry)) {
    return (
      <Screen>
        <EntryEditor entry={entry} start={params.start} />
      </Screen>
    );
  }
  return (
    <Screen>
      {entry ? (
        <TeammatesEntry entry={entry} />
      ) : (
        <>
          <Header title="Knowledge Base" />
          {isLoaded ? (
            <EmptyState
              icon="book-outline"
              title="This entry has been deleted"
            />
          ) : (
            <SkeletonRows count={2} />
          )}
        </>
      )}
    </Screen>
  );
}
