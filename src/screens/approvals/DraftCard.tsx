import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { STATE_BADGES } from '../../components/ItemBadges';
import { Text } from '../../components/Text';
import { WrapCell } from '../../components/TextScale';
import { useUserData } from '../../context/UserContext';
import type { Action } from '../../data/outbox/action';
import type { QueuedDraft } from '../../domain/contract/approvals';
import type { Workspace } from '../../domain/records/account';
import { needsReconnect } from '../../domain/records/connection';
import { useNow } from '../../hooks/useNow';
import { useOwnPlanGate } from '../../hooks/usePlan';
import { usePlatform } from '../../hooks/usePlatforms';
import { themedStyles } from '../../hooks/useStyles';
import { openInWorkspace } from '../../navigation/openInWorkspace';
import { layout, RADIUS } from '../../theme/measures';
import { ageOf } from '../../utils/formatTime';
import { DraftCheck } from '../thread/AiDraft';
import { obstacleTo } from '../thread/obstacle';
import type { Deciding } from './DecisionSheet';
import { DraftContext } from './DraftContext';
import { useExactText, useTyped } from './useReview';

type Props = {
  draft: QueuedDraft;
  workspace: Workspace;
  /** An earlier decision that did not go through. */
  failed?: Action;
  onDecide(deciding: Deciding): void;
};

export function DraftCard({ draft, workspace, failed, onDecide }: Props) {
  const { reply, item, connection, writerName } = draft;
  const styles = useStyles();
  const data = useUserData();
  const isOwner = data.userId === workspace.ownerId;
  const age = ageOf(reply.createdAt, useNow(), workspace.timeZone);
  const platform = usePlatform(connection.platformKey);
  const withPlan = useOwnPlanGate();
  const [edit] = useTyped(draft, 'edit');
  const { body, problem } = useExactText(
    draft,
    edit ?? (failed?.isSend ? failed.text : undefined) ?? reply.body,
  );
  const obstacle = needsReconnect(connection)
    ? `Reconnect ${connection.handle} to send this.`
    : (item && obstacleTo(item, platform)) ?? problem;
  const reconnect = {
    label: 'Reconnect',
    onPress: () => openInWorkspace(data, workspace.id, 'connections'),
  };
  const ask = (step: Deciding['step']) => () => onDecide({ step, draft, body });

  return (
    <Card testID="approval">
      <DraftContext draft={draft} workspace={workspace} />
      <View style={styles.draft}>
        <View style={layout.wrap}>
          <Icon name="return-down-forward" size={14} color="quiet" />
          <WrapCell width={100}>
            <Text variant="caption" color="supporting">
              <Text variant="caption" weight="semibold">
                {isOwner ? writerName : 'You'}
              </Text>
              {isOwner && body !== reply.body
                ? ' drafted, you edited'
                : ' drafted'}
            </Text>
          </WrapCell>
          <Text variant="caption" color="supporting">
            {age}
          </Text>
        </View>
        <Text variant="input" selectable>
          {body}
        </Text>
      </View>
      <DraftCheck claims={reply.unsupported} text={body} />
      {(item?.state === 'answered' || !!item?.sending) && (
        <Banner
          tone="warning"
          icon="chatbubbles-outline"
          message="This message already has an answer."
        />
      )}
      {isOwner && obstacle && (
        <Banner
          icon="lock-closed-outline"
          message={obstacle}
          action={needsReconnect(connection) ? reconnect : undefined}
        />
      )}
      {failed?.problem && (
        <Banner tone="error" message={failed.problem.message} />
      )}
      {reply.state === 'rejected' && (
        <Banner
          tone="error"
          title="Rejected"
          message={reply.reviewerComment ?? ''}
        />
      )}
      {!isOwner && reply.state === 'pending_approval' && (
        <Badge {...STATE_BADGES.pending_approval} isBare />
      )}
      {isOwner && (
        <View style={styles.choices}>
          <Button
            kind="outline"
            style={styles.choice}
            size="capsule"
            label="Reject…"
            onPress={ask('reject')}
          />
          <Button
            kind="outline"
            style={styles.choice}
            size="capsule"
            label="Edit"
            onPress={() => withPlan('elite', ask('edit'))}
          />
          <Button
            size="capsule"
            label={item ? 'Approve and send' : 'Approve and post'}
            disabled={!!obstacle}
            style={styles.choice}
            onPress={() => withPlan('elite', ask('confirm'))}
          />
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles(palette => ({
  draft: {
    gap: 4,
    paddingVertical: 10,
    paddingHorizontal: 12,
    borderRadius: RADIUS.button,
    backgroundColor: palette.fill,
  },
  choices: { ...layout.wrap, columnGap: 6, rowGap: 8 },
  choice: { flexGrow: 1 },
}));
