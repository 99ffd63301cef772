import { Linking, StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { STATE_BADGES } from '../../components/ItemBadges';
import { RowMark } from '../../components/PlatformMarks';
import { Row } from '../../components/Row';
import { showFailure, showProblem } from '../../components/Toast';
import { useStore } from '../../context/RuntimeContext';
import { useCopy, useWorkspace } from '../../context/WorkspaceContext';
import { retryReply, withdrawReply } from '../../data/actions/replies';
import type { Connection } from '../../domain/records/connection';
import type { Reply } from '../../domain/records/reply';
import { usePlanGate } from '../../hooks/usePlan';
import { useTask } from '../../hooks/useTask';
import { layout } from '../../theme/measures';
import { clockTime } from '../../utils/formatTime';

/** How one account's post went, and what can be done about it. */
export function PostResult({
  post,
  connection,
}: {
  post: Reply;
  connection: Connection;
}) {
  const copy = useCopy();
  const { timeZone, isOwner } = useWorkspace();
  const gate = usePlanGate();
  const waiting = useStore(copy.user.outbox.actions).find(
    ({ id }) => id === post.id,
  );
  const problem = waiting?.problem ?? post.problem;
  const retry = useTask(() => retryReply(copy, post), showProblem);
  const withdraw = useTask(() => withdrawReply(copy, post), showProblem);
  const { state, url, resumesAt } = post;
  const hasFailed = state === 'failed';
  const canRetry =
    hasFailed &&
    problem?.code !== 'confirmAgain' &&
    problem?.code !== 'conflict';
  const canWithdraw = hasFailed || (waiting ? !waiting.hasLeft : !!resumesAt);
  const progress =
    state === 'sent'
      ? { ...STATE_BADGES.answered, label: 'Posted' }
      : {
          ...STATE_BADGES.sending,
          label: resumesAt
            ? `Sending at ${clockTime(resumesAt, timeZone)}`
            : 'Sending',
        };

  return (
    <View testID={`post-${connection.platformKey}`}>
      <Row
        leading={<RowMark platformKey={connection.platformKey} />}
        title={connection.name}
        detail={connection.handle}
        trailing={
          <Badge {...(hasFailed ? STATE_BADGES.failed : progress)} isBare />
        }
      />
      <View style={styles.outcome}>
        <FieldError message={hasFailed ? problem?.message : undefined} />
        <View style={layout.wrap}>
          {!!url && (
            <Button
              size="small"
              kind="quiet"
              icon="open-outline"
              label="View post"
              onPress={() => Linking.openURL(url).catch(showFailure)}
            />
          )}
          {isOwner && canRetry && (
            <Button
              size="small"
              icon="refresh"
              label="Retry"
              onPress={() => gate('send', retry.run)}
            />
          )}
          {isOwner && canWithdraw && (
            <Button
              size="small"
              kind="quiet"
              label={hasFailed ? 'Discard' : 'Cancel sending'}
              isBusy={withdraw.isBusy}
              onPress={withdraw.run}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { paddingStart: 50, paddingEnd: 14, paddingBottom: 4 },
});
