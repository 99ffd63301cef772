import { View } from 'react-native';
import { useUser, useUserData } from '../../context/UserContext';
import { ACTIVE_WORKSPACE } from '../../data/account';
import {
  answerInvitation,
  RECEIVED_INVITATIONS,
  refreshReceivedInvitations,
} from '../../data/workspaces/invitations';
import type { OutputOf } from '../../domain/contract';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useRefreshed } from '../../hooks/useRefreshed';
import { useTask } from '../../hooks/useTask';
import { layout } from '../../theme/measures';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';
import { showProblem, showToast } from '../Toast';

function InvitationCard({
  workspaceId,
  workspaceName,
  inviterName,
}: OutputOf<'invitations.received'>['invitations'][number]) {
  const data = useUserData();
  const join = useTask(async () => {
    await answerInvitation(data, workspaceId, 'accept');
    await data.local.set(ACTIVE_WORKSPACE, workspaceId);
  });
  const decline = useTask(
    () => answerInvitation(data, workspaceId, 'decline'),
    showProblem,
  );
  return (
    <Card>
      <View style={layout.tightStack}>
        <Text variant="row">{`${inviterName} invited you to ${workspaceName}`}</Text>
        <Text variant="caption" color="quiet">
          Draft replies and posts for their approval. Their plan covers you.
        </Text>
      </View>
      {join.problem && <Banner tone="error" message={join.problem.message} />}
      <View style={layout.row}>
        <Button
          size="capsule"
          kind="outline"
          label="Decline"
          spokenLabel={`Decline ${workspaceName}`}
          isBusy={decline.isBusy}
          onPress={decline.run}
        />
        <Button
          size="capsule"
          label="Join"
          spokenLabel={`Join ${workspaceName}`}
          style={layout.fill}
          isBusy={join.isBusy}
          onPress={join.run}
        />
      </View>
    </Card>
  );
}

function VerifyFirst() {
  const data = useUserData();
  const { email } = useUser();
  const verify = useTask(async () => {
    await refreshReceivedInvitations(data);
    if (data.local.get(RECEIVED_INVITATIONS).awaitsVerification) {
      await data.runtime.session.sendVerification();
      showToast(`Not verified yet. We sent a new link to ${email}.`);
    }
  }, showProblem);
  return (
    <Banner
      tone="warning"
      icon="mail-unread-outline"
      title="An invitation is waiting"
      message={`To see it, verify ${email} with the link we sent.`}
      action={{ label: 'Check', onPress: verify.run }}
    />
  );
}

/** Draws nothing unless the user has been invited. */
export function Invitations() {
  const [{ invitations, awaitsVerification }] =
    useLocalValue(RECEIVED_INVITATIONS);
  useRefreshed(refreshReceivedInvitations);
  return awaitsVerification ? (
    <VerifyFirst />
  ) : (
    invitations.map(invitation => (
      <InvitationCard key={invitation.workspaceId} {...invitation} />
    ))
  );
}
