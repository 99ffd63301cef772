import { useFocusEffect } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../components/Banner';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { SkeletonRows } from '../components/SkeletonRows';
import { Text } from '../components/Text';
import { showFailure, showProblem } from '../components/Toast';
import { useIsOnline } from '../context/RuntimeContext';
import { useUserData } from '../context/UserContext';
import { useWorkspace } from '../context/WorkspaceContext';
import { decisionIdOf } from '../data/actions/approvals';
import { refreshQueue } from '../data/approvalQueue';
import { SECOND_MS } from '../domain/time';
import { useApprovalQueue } from '../hooks/useApprovalQueue';
import { useBottomSpace } from '../hooks/useBottomSpace';
import { useRefreshed } from '../hooks/useRefreshed';
import { useTask } from '../hooks/useTask';
import { useWorkspaces } from '../hooks/useWorkspaces';
import { GUTTER, layout } from '../theme/measures';
import { DecisionSheet, type Deciding } from './approvals/DecisionSheet';
import { DraftCard } from './approvals/DraftCard';
import { QueueHeader } from './approvals/QueueHeader';

/** Only the open workspace has listeners, so the others are asked about. */
const POLL_MS = 30 * SECOND_MS;

export function ApprovalsScreen() {
  const data = useUserData();
  const { isOwner } = useWorkspace();
  const workspaces = useWorkspaces();
  const isOnline = useIsOnline();
  const paddingBottom = useBottomSpace();
  const { drafts, failedDecisions, isKnown } = useApprovalQueue();
  const [chosenId, setChosenId] = useState<string>();
  const [deciding, setDeciding] = useState<Deciding>();
  const pull = useTask(() => refreshQueue(data), showProblem);

  useRefreshed(refreshQueue);
  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(
        () => refreshQueue(data).catch(() => {}),
        POLL_MS,
      );
      return () => clearInterval(timer);
    }, [data]),
  );

  const chosen = workspaces.find(({ id }) => id === chosenId);
  const cards = drafts.flatMap(draft => {
    const workspace = (chosen ? [chosen] : workspaces).find(
      ({ id }) => id === draft.workspaceId,
    );
    const failed = failedDecisions.find(
      ({ id }) => id === decisionIdOf(draft.reply),
    );
    return workspace ? { draft, workspace, failed } : [];
  });
  const withoutCard = failedDecisions.filter(
    decision => !cards.some(({ failed }) => failed === decision),
  );

  return (
    <Screen>
      <QueueHeader drafts={drafts} chosen={chosen} onChoose={setChosenId} />
      <FlashList
        data={cards}
        keyExtractor={({ draft }) => draft.reply.id}
        renderItem={({ item }) => (
          <View style={styles.entry}>
            <DraftCard
              key={item.draft.reply.id}
              {...item}
              onDecide={setDeciding}
            />
          </View>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={pull.isBusy}
        onRefresh={pull.run}
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={
          <>
            {!isOnline && (
              <View style={styles.entry}>
                <Banner
                  icon="cloud-offline-outline"
                  title="You’re offline"
                  message="Decisions go out, and new drafts come in, on reconnect."
                />
              </View>
            )}
            {withoutCard.map(({ id, label, problem }) => (
              <View key={id} style={styles.entry}>
                <Banner
                  tone="error"
                  title={label}
                  message={problem?.message ?? ''}
                  action={{
                    label: 'Dismiss',
                    onPress: () => data.outbox.remove(id).catch(showFailure),
                  }}
                />
              </View>
            ))}
          </>
        }
        ListEmptyComponent={
          isKnown ? (
            <EmptyState
              icon="checkmark-done-outline"
              title="Nothing is waiting"
              message={
                isOwner
                  ? 'Replies and posts that your members submit wait here for you.'
                  : 'Replies and posts that you submit wait here until they are approved.'
              }
            />
          ) : (
            <SkeletonRows count={3} />
          )
        }
        ListFooterComponent={
          cards.some(({ workspace }) => workspace.ownerId === data.userId) ? (
            <Text
              variant="caption"
              color="quiet"
              style={[layout.centeredText, styles.entry]}
            >
              You confirm each one before it is sent.
            </Text>
          ) : null
        }
      />
      {deciding && <DecisionSheet deciding={deciding} onChange={setDeciding} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: { paddingVertical: 5, paddingHorizontal: GUTTER },
});
