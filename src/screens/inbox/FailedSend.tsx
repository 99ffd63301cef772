import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { showProblem } from '../../components/Toast';
import { useStore } from '../../context/RuntimeContext';
import { useCopy, useWorkspace } from '../../context/WorkspaceContext';
import { retryReply } from '../../data/actions/replies';
import { useRecords } from '../../hooks/useRecords';
import { themedStyles } from '../../hooks/useStyles';
import { useTask } from '../../hooks/useTask';
import { layout, RADIUS } from '../../theme/measures';

/** Under a row whose reply failed: why, and Retry. */
export function FailedSend({
  itemId,
  onReview,
}: {
  itemId: string;
  onReview(): void;
}) {
  const styles = useStyles();
  const copy = useCopy();
  const { isOwner } = useWorkspace();
  const reply = useRecords('replies').find(
    ({ inboxItemId, state }) => inboxItemId === itemId && state === 'failed',
  );
  const problem =
    useStore(copy.user.outbox.actions).find(action => action.id === reply?.id)
      ?.problem ?? reply?.problem;
  const retry = useTask(
    async () => reply && retryReply(copy, reply),
    showProblem,
  );
  const canRetry = isOwner && problem?.code !== 'confirmAgain';
  return (
    problem && (
      <View style={[layout.row, styles.strip]}>
        <Text
          variant="caption"
          weight="semibold"
          color="error"
          numberOfLines={2}
          style={layout.fill}
        >
          {problem.message}
        </Text>
        {canRetry ? (
          <Button
            size="small"
            icon="refresh"
            label="Retry"
            onPress={retry.run}
          />
        ) : (
          <Button size="small" label="Review" onPress={onReview} />
        )}
      </View>
    )
  );
}

const useStyles = themedStyles(palette => ({
  strip: {
    marginStart: 74,
    marginEnd: 18,
    marginBottom: 12,
    paddingStart: 14,
    paddingEnd: 6,
    borderRadius: RADIUS.composer,
    backgroundColor: palette.errorFill,
  },
}));
