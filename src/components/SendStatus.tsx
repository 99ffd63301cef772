import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useStore } from '../context/RuntimeContext';
import { useCopy, useWorkspace } from '../context/WorkspaceContext';
import { decisionIdOf } from '../data/actions/approvals';
import { takeBackReply } from '../data/actions/replies';
import type { InboxItem } from '../domain/records/inboxItem';
import type { Reply } from '../domain/records/reply';
import { themedStyles } from '../hooks/useStyles';
import { useTask } from '../hooks/useTask';
import { layout, RADIUS } from '../theme/measures';
import { clockTime } from '../utils/formatTime';
import { Badge } from './Badge';
import { Button } from './Button';
import { STATE_BADGES } from './ItemBadges';
import { Text } from './Text';
import { showProblem } from './Toast';
import { useRetry } from './useRetry';

/** Why something did not go through. `children` are the ways on, besides Retry. */
export function Failure({
  message,
  onRetry,
  children,
}: PropsWithChildren<{ message?: string; onRetry?(): void }>) {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.failure}>
      <Text variant="caption" weight="medium" color="error">
        {message}
      </Text>
      <View style={[layout.wrap, styles.choices]}>
        {onRetry && (
          <Button size="small" icon="refresh" label="Retry" onPress={onRetry} />
        )}
        {children}
      </View>
    </View>
  );
}

type Props = { reply: Reply; item?: InboxItem; onTakenBack?(): void };

/** Where a reply or post stands, and what its owner can do about it. */
export function SendStatus({ reply, item, onTakenBack }: Props) {
  const copy = useCopy();
  const { timeZone, isOwner } = useWorkspace();
  const actions = useStore(copy.user.outbox.actions);
  const [sending, approving] = [reply.id, decisionIdOf(reply)].map(id =>
    actions.find(action => action.id === id),
  );
  const waiting = sending ?? approving;
  const canCancel = isOwner && (waiting ? !waiting.hasLeft : !!reply.resumesAt);
  const { problem, retry } = useRetry(reply, item);
  const takeBack = useTask(
    // Cancelling an approval that has not left puts the draft back in the queue.
    () =>
      approving?.hasLeft === false
        ? copy.user.outbox.remove(approving.id)
        : takeBackReply(copy, reply).then(onTakenBack),
    showProblem,
  );

  switch (reply.state) {
    case 'sent':
      return (
        <Badge
          {...STATE_BADGES.answered}
          isBare
          label={reply.authorUserId ? 'Sent' : 'Sent from another app'}
        />
      );
    case 'sending':
      return (
        <View style={layout.wrap}>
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
      );
    case 'failed':
      return (
        <Failure message={problem?.message} onRetry={retry}>
          {isOwner && (
            <Button
              kind="outline"
              size="small"
              label="Edit"
              isBusy={takeBack.isBusy}
              onPress={takeBack.run}
            />
          )}
        </Failure>
      );
    default:
      return null;
  }
}

const useStyles = themedStyles(palette => ({
  failure: {
    alignSelf: 'stretch',
    paddingTop: 10,
    paddingBottom: 4,
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
    backgroundColor: palette.errorFill,
  },
  choices: { minHeight: 6 },
}));
