import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { ConnectButton } from '../components/ConnectButton';
import { EmptyState } from '../components/EmptyState';
import { Header } from '../components/Header';
import { Screen, ScreenBody } from '../components/Screen';
import { SkeletonRows } from '../components/SkeletonRows';
import { Text } from '../components/Text';
import { useWorkspace } from '../context/WorkspaceContext';
import { plural } from '../domain/text';
import { QUESTION_WINDOW_MS, topQuestions } from '../domain/topQuestions';
import { useBottomSpace } from '../hooks/useBottomSpace';
import { useNow } from '../hooks/useNow';
import { useLoadState, useRecords } from '../hooks/useRecords';
import { GUTTER, layout } from '../theme/measures';
import { shortDate } from '../utils/formatTime';
import { QuestionCard } from './questions/QuestionCard';

export function TopQuestionsScreen() {
  const { timeZone } = useWorkspace();
  const items = useRecords('items');
  const isLoaded = useLoadState('items') === 'ready';
  const hasConnections = useRecords('connections').length > 0;
  const now = useNow();
  const paddingBottom = useBottomSpace();
  const groups = useMemo(() => topQuestions(items, now), [items, now]);
  const asked = groups.reduce((sum, group) => sum + group.items.length, 0);

  return (
    <Screen>
      <Header
        title="Top questions"
        subtitle={`${shortDate(
          now - QUESTION_WINDOW_MS,
          timeZone,
        )} to ${shortDate(now, timeZone)}`}
      />
      {groups.length === 0 && (
        <ScreenBody>
          {isLoaded ? (
            <EmptyState
              icon="help-circle-outline"
              title="No questions this week"
              message="Public questions from your audience are grouped here by topic."
            >
              {!hasConnections && <ConnectButton />}
            </EmptyState>
          ) : (
            <SkeletonRows />
          )}
        </ScreenBody>
      )}
      {groups.length > 0 && (
        <FlashList
          data={groups}
          keyExtractor={group => group.id}
          renderItem={({ item }) => <QuestionCard group={item} />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
          ListHeaderComponent={
            <Text variant="input" color="supporting" style={styles.summary}>
              <Text variant="row">{plural(asked, 'question')}</Text>
              {` came down to ${plural(groups.length, 'topic')}.`}
            </Text>
          }
          ListFooterComponent={
            <Text variant="caption" color="quiet" style={layout.centeredText}>
              Grouped on this phone. You confirm every reply.
            </Text>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { marginTop: 6, marginBottom: 12, marginHorizontal: 2 },
});
