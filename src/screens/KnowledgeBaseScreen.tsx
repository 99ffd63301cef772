import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { Chip } from '../components/Chip';
import { EmptyState } from '../components/EmptyState';
import { Header } from '../components/Header';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { SearchBar } from '../components/SearchBar';
import { SkeletonRows } from '../components/SkeletonRows';
import { Pinned } from '../components/TextScale';
import { useRuntime } from '../context/RuntimeContext';
import { readPickedFile } from '../data/actions/knowledge';
import { CATEGORY_NAMES } from '../domain/knowledge/entryForm';
import {
  KNOWLEDGE_CATEGORIES,
  type KnowledgeCategory,
} from '../domain/records/knowledgeEntry';
import { useBackButton } from '../hooks/useBackButton';
import { useBottomInset } from '../hooks/useBottomSpace';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { useLoadState, useRecords } from '../hooks/useRecords';
import { useTask } from '../hooks/useTask';
import type { ScreenProps } from '../navigation/routes';
import { GUTTER, layout } from '../theme/measures';
import { EntryRow } from './knowledge/EntryRow';
import { searchEntries } from './knowledge/searchEntries';
import { VoiceNotesRow } from './knowledge/VoiceNotesRow';

export function KnowledgeBaseScreen({
  navigation,
}: ScreenProps<'KnowledgeBase'>) {
  const runtime = useRuntime();
  const entries = useRecords('knowledge');
  const isLoaded = useLoadState('knowledge') === 'ready';
  const isNarrow = useIsNarrow();
  const paddingBottom = useBottomInset();
  const [category, setCategory] = useState<KnowledgeCategory>();
  const [search, setSearch] = useState<string>();
  useBackButton(search !== undefined, () => setSearch(undefined));

  const found = useMemo(
    () => searchEntries(entries, search),
    [entries, search],
  );
  const under = (chosen?: KnowledgeCategory) =>
    chosen ? found.filter(entry => entry.category === chosen) : found;
  const shown = under(category);

  const importFile = useTask(async () => {
    const parts = await readPickedFile(runtime);
    if (parts) {
      navigation.navigate('ImportPreview', { parts, category });
    }
  });

  const empty =
    entries.length > 0 ? (
      <EmptyState icon="search-outline" title="No entries match" />
    ) : (
      <EmptyState
        icon="book-outline"
        title="Teach Copilot about you"
        message="Add brand rules, FAQs, sponsor notes and product facts. Drafts cite them, and FAQs double as saved replies."
      />
    );

  return (
    <Screen>
      {search === undefined ? (
        <Header
          title="Knowledge Base"
          subtitle="Copilot drafts from these"
          actions={
            <IconButton
              label="Search"
              icon="search"
              onPress={() => setSearch('')}
            />
          }
        />
      ) : (
        <SearchBar
          label="Search entries"
          onChange={setSearch}
          onClose={() => setSearch(undefined)}
        />
      )}
      <FlashList
        data={shown}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <EntryRow
            entry={item}
            isFirst={index === 0}
            isLast={index === shown.length - 1}
          />
        )}
        ListHeaderComponent={
          <View style={styles.top}>
            {(entries.length > 0 || !isLoaded) && (
              <View role="radiogroup" aria-label="Category" style={layout.wrap}>
                {[undefined, ...KNOWLEDGE_CATEGORIES].map(choice => (
                  <Chip
                    key={choice ?? 'all'}
                    label={choice ? `${CATEGORY_NAMES[choice]}s` : 'All'}
                    count={isLoaded ? under(choice).length : undefined}
                    isSelected={choice === category}
                    onPress={() => setCategory(choice)}
                  />
                ))}
              </View>
            )}
            {search === undefined && <VoiceNotesRow />}
          </View>
        }
        ListEmptyComponent={isLoaded ? empty : <SkeletonRows />}
      />
      <View style={[styles.dock, { paddingBottom }]}>
        <Pinned>
          {importFile.problem && (
            <Banner tone="error" message={importFile.problem.message} />
          )}
          <View style={layout.row}>
            <Button
              kind="outline"
              size="capsule"
              icon="download-outline"
              label={isNarrow ? 'Import' : 'Import text or PDF'}
              isBusy={importFile.isBusy}
              onPress={importFile.run}
              style={styles.action}
            />
            <Button
              size="capsule"
              icon="add"
              label="Add entry"
              onPress={() =>
                navigation.navigate('KnowledgeEntry', { start: { category } })
              }
              style={styles.action}
            />
          </View>
        </Pinned>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  top: { gap: 6, paddingBottom: 12 },
  dock: { gap: 8, paddingTop: 8, paddingHorizontal: GUTTER },
  action: { flexGrow: 1, flexShrink: 1 },
});
