import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { STATE_BADGES } from '../../components/ItemBadges';
import { Text } from '../../components/Text';
import { showProblem } from '../../components/Toast';
import { useStore } from '../../context/RuntimeContext';
import { useCopy, useWorkspace } from '../../context/WorkspaceContext';
import {
  retryReply,
  typedReply,
  withdrawReply,
} from '../../data/actions/replies';
import type { InboxItem } from '../../domain/records/inboxItem';
import type { Reply } from '../../domain/records/reply';
import { themedStyles } from '../../hooks/useStyles';
import { useTask } from '../../hooks/useTask';
import { layout, RADIUS } from '../../theme/measures';
import { clockTime } from '../../utils/formatTime';

export function ReplyBubble({
  reply,
  item,
}: {
  reply: Reply;
  item: InboxItem;
}) {
  const styles = useStyles();
  const copy = useCopy();
  const { timeZone } = useWorkspace();
  const { outbox, local } = copy.user;
  const waiting = useStore(outbox.actions).find(
    action => action.id === reply.id,
  );
  const problem = waiting?.problem ?? reply.problem;
  const canCancel = waiting ? !waiting.hasLeft : !!reply.resumesAt;

  const retry = useTask(() => retryReply(copy, reply), showProblem);
  const takeBack = useTask(async () => {
    await withdrawReply(copy, reply);
    const typed = typedReply(copy.workspaceId, item);
    await local.set(
      typed,
      [reply.body, local.get(typed)].filter(Boolean).join('\n\n'),
    );
  }, showProblem);

  return (
    <View testID="reply" style={styles.reply}>
      <View style={styles.bubble}>
        <Text variant="input" color="onBubble" selectable>
          {reply.body}
        </Text>
      </View>
      {reply.state === 'sent' && (
        <Badge
          {...STATE_BADGES.answered}
          isBare
          label={reply.authorUserId ? 'Sent' : 'Sent from another app'}
        />
      )}
      {reply.state === 'sending' && (
        <View style={layout.row}>
          <Badge
            {...STATE_BADGES.sending}
            isBare
            {...(reply.resumesAt && {
              label: `Sending at ${clockTime(reply.resumesAt, timeZone)}`,
            })}
          />
          {canCancel && (
            <Button
              kind="quiet"
              size="small"
              label="Cancel"
              spokenLabel="Cancel sending"
              isBusy={takeBack.isBusy}
              onPress={takeBack.run}
            />
          )}
        </View>
      )}
      {reply.state === 'failed' && (
        <View role="alert" style={styles.failure}>
          <Text variant="caption" weight="medium" color="error">
            {problem?.message}
          </Text>
          <View style={layout.row}>
            {problem?.code !== 'confirmAgain' && (
              <Button
                size="small"
                icon="refresh"
                label="Retry"
                onPress={retry.run}
              />
            )}
            <Button
              kind="outline"
              size="small"
              label="Edit"
              isBusy={takeBack.isBusy}
              onPress={takeBack.run}
            />
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  reply: { alignItems: 'flex-end', gap: 6 },
  bubble: {
    maxWidth: '85%',
    paddingVertical: 12,
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
    backgroundColor: palette.bubble,
  },
  failure: {
    alignSelf: 'stretch',
    paddingTop: 10,
    paddingBottom: 4,
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
    backgroundColor: palette.errorFill,
  },
}));
