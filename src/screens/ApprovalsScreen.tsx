import { FlashList } from '@shopify/flash-list';
import { useState, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../components/Badge';
import { Banner } from '../components/Banner';
import { Screen } from '../components/Screen';
import { SkeletonRows } from '../components/SkeletonRows';
import { Text } from '../components/Text';
import { showFailure } from '../components/Toast';
import { useIsOnline } from '../context/RuntimeContext';
import { useUserData } from '../context/UserContext';
import { decisionIdOf } from '../data/actions/approvals';
import type { Workspace } from '../domain/records/account';
import { formatCount } from '../domain/text';
import { useApprovalQueue } from '../hooks/useApprovalQueue';
import { useBottomSpace } from '../hooks/useBottomSpace';
import { useTask } from '../hooks/useTask';
import { useWorkspaces } from '../hooks/useWorkspaces';
import { GUTTER, layout } from '../theme/measures';
import { DecisionSheet, type Deciding } from './approvals/DecisionSheet';
import { DraftCard } from './approvals/DraftCard';
import { EmptyQueue } from './approvals/EmptyQueue';
import { QueueHeader } from './approvals/QueueHeader';
import { usePolling } from './approvals/usePolling';

function Notice(props: ComponentProps<typeof Banner>) {
  return (
    <View style={styles.entry}>
      <Banner {...props} />
    </View>
  );
}

export function ApprovalsScreen() {
  const data = useUserData();
  const workspaces = useWorkspaces();
  const isOnline = useIsOnline();
  const paddingBottom = useBottomSpace();
  const { drafts, failedDecisions, isKnown, hasMore } = useApprovalQueue();
  const [chosenId, setChosenId] = useState<string>();
  const [deciding, setDeciding] = useState<Deciding>();
  const polling = usePolling();
  const pull = useTask(polling.refresh);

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

  function countIn(workspace?: Workspace) {
    const count = drafts.filter(
      ({ workspaceId, reply }) =>
        reply.state === 'pending_approval' &&
        (!workspace || workspace.id === workspaceId),
    ).length;
    if (hasMore(workspace?.id)) {
      return `${formatCount(count)}+`;
    }
    return count > 0 ? formatCount(count) : undefined;
  }
  const waiting = countIn(chosen);
  const failure = isOnline && polling.problem;
  const isAwaited = cards.length === 0 && (!isKnown || hasMore(chosen?.id));

  return (
    <Screen>
      <QueueHeader countIn={countIn} chosen={chosen} onChoose={setChosenId} />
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
            <View style={[layout.wrap, styles.title]}>
              <Text role="heading" variant="title" color="heading">
                Approvals
              </Text>
              {waiting && (
                <Badge tone="warning" label={`${waiting} waiting, none sent`} />
              )}
            </View>
            {!isOnline && !isAwaited && (
              <Notice
                icon="cloud-offline-outline"
                title="You’re offline"
                message="Decisions go out, and new drafts come in, on reconnect."
              />
            )}
            {failure && (
              <Notice
                tone="error"
                title="Drafts could not be loaded"
                message={failure.message}
                action={{ label: 'Retry', onPress: pull.run }}
              />
            )}
            {withoutCard.map(({ id, label, problem }) => (
              <Notice
                key={id}
                tone="error"
                title={label}
                message={problem?.message ?? ''}
                action={{
                  label: 'Dismiss',
                  onPress: () => data.outbox.remove(id).catch(showFailure),
                }}
              />
            ))}
          </>
        }
        ListEmptyComponent={
          isAwaited ? (
            <>{!failure && <SkeletonRows count={3} />}</>
          ) : (
            <EmptyQueue />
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
  title: {
    justifyContent: 'space-between',
    rowGap: 4,
    paddingVertical: 6,
    paddingHorizontal: GUTTER + 2,
  },
  entry: { paddingVertical: 5, paddingHorizontal: GUTTER },
});
