import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useStore } from '../context/RuntimeContext';
import { useCopy, useWorkspace } from '../context/WorkspaceContext';
import {
  retryReply,
  returnToBox,
  takeBackReply,
  withdrawReply,
} from '../data/actions/replies';
import type { Reply } from '../domain/records/reply';
import { useMemberName } from '../hooks/useMemberName';
import { useTask } from '../hooks/useTask';
import { layout } from '../theme/measures';
import { Badge } from './Badge';
import { Button } from './Button';
import { STATE_BADGES } from './ItemBadges';
import { Failure } from './SendStatus';
import { showProblem } from './Toast';

/** Where a submission stands, and what its writer or the owner can do about it. */
export function SubmissionStatus({ reply }: { reply: Reply }) {
  const navigation = useNavigation();
  const copy = useCopy();
  const { isOwner } = useWorkspace();
  const nameOf = useMemberName();
  const waiting = useStore(copy.user.outbox.actions).find(
    ({ id }) => id === reply.id,
  );
  const isMine = reply.authorUserId === copy.user.userId;
  const retry = useTask(() => retryReply(copy, reply), showProblem);
  const takeBack = useTask(() => takeBackReply(copy, reply), showProblem);
  const discard = useTask(() => withdrawReply(copy, reply), showProblem);
  const takeBackButton = (
    <Button
      kind="outline"
      size="small"
      label="Take back"
      isBusy={takeBack.isBusy}
      onPress={takeBack.run}
    />
  );

  if (waiting?.problem) {
    return (
      <Failure
        message={`Not submitted. ${waiting.problem.message}`}
        onRetry={retry.run}
      >
        {takeBackButton}
      </Failure>
    );
  }
  if (reply.state === 'rejected') {
    return (
      <Failure
        message={`Rejected by ${nameOf(reply.reviewerId)}: ${
          reply.reviewerComment
        }`}
      >
        {isMine && !!reply.inboxItemId && (
          <Button
            size="small"
            label="Edit and resubmit"
            onPress={() => returnToBox(copy, reply)}
          />
        )}
        {isMine && (
          <Button
            kind="outline"
            size="small"
            label="Discard"
            spokenLabel="Discard the rejected draft"
            isBusy={discard.isBusy}
            onPress={discard.run}
          />
        )}
      </Failure>
    );
  }
  return (
    <View style={[layout.wrap, styles.status]}>
      <Badge
        {...STATE_BADGES.pending_approval}
        isBare
        {...(waiting && { label: 'Submitting' })}
      />
      {isMine && takeBackButton}
      {isOwner && (
        <Button
          size="small"
          label="Review"
          onPress={() =>
            navigation.navigate('Approvals', undefined, { pop: true })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ status: { maxWidth: '100%' } });
