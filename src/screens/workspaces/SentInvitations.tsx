import { useCallback, useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { MenuSheet } from '../../components/MenuSheet';
import { OneFieldForm } from '../../components/OneFieldForm';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { showFailure, showToast } from '../../components/Toast';
import { useUserData } from '../../context/UserContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import {
  cancelInvitation,
  refreshSentInvitations,
  sendInvitation,
  sentInvitationsOf,
} from '../../data/workspaces/invitations';
import { EmailSchema } from '../../domain/signInForms';
import { INVITATION_DAYS } from '../../domain/team';
import { useCatchUp } from '../../hooks/useCatchUp';
import { useLocalValue } from '../../hooks/useLocalValue';
import { usePlanGate } from '../../hooks/usePlan';
import { shortDate } from '../../utils/formatTime';

export function SentInvitations() {
  const data = useUserData();
  const {
    id: workspaceId,
    name,
    isOwner,
    timeZone,
    memberIds,
  } = useWorkspace();
  const withPlan = usePlanGate();
  const [invitations] = useLocalValue(sentInvitationsOf(workspaceId));
  const [isInviting, setInviting] = useState(false);
  const [chosen, setChosen] = useState<string>();
  const [unmailed, setUnmailed] = useState<string>();
  // Asked again when the count changes, because whoever joins uses up an invitation.
  const memberCount = memberIds.length;
  useCatchUp(
    useCallback(
      async () => memberCount > 0 && refreshSentInvitations(data, workspaceId),
      [data, workspaceId, memberCount],
    ),
  );

  async function invite(email: string) {
    const wasMailed = await sendInvitation(data, workspaceId, email);
    setInviting(false);
    setUnmailed(wasMailed ? undefined : email);
    if (wasMailed) {
      showToast(`Invitation sent to ${email}.`);
    }
  }

  return (
    <>
      <RowGroup title="Invited">
        {invitations.map(({ email, expiresAt }) => (
          <Row
            key={email}
            icon="mail-outline"
            title={email}
            detail={`Expires ${shortDate(expiresAt, timeZone)}`}
            onPress={isOwner ? () => setChosen(email) : undefined}
          />
        ))}
      </RowGroup>
      {invitations.some(({ email }) => email === unmailed) && (
        <Banner
          tone="warning"
          title="The email could not be sent"
          message={`The invitation still works. Check the address, and ask them to sign in to Creator Inbox as ${unmailed}.`}
        />
      )}
      {isOwner && (
        <Button
          icon="person-add-outline"
          label="Invite a member"
          onPress={() => withPlan('elite', () => setInviting(true))}
        />
      )}
      {isInviting && (
        <Sheet
          title="Invite a member"
          subtitle={`They can read everything in ${name}, direct messages included, and need no plan of their own.`}
          onClose={() => setInviting(false)}
        >
          <OneFieldForm
            label="Their email"
            hint={`Only this address can accept, within ${INVITATION_DAYS} days.`}
            schema={EmailSchema}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            submitLabel="Send invitation"
            onSubmit={invite}
          />
        </Sheet>
      )}
      {chosen && (
        <MenuSheet
          title="Invitation"
          subtitle={chosen}
          onClose={() => setChosen(undefined)}
          choices={[
            {
              title: 'Send again',
              icon: 'paper-plane-outline',
              onPress: () => invite(chosen).catch(showFailure),
            },
            {
              title: 'Cancel invitation',
              icon: 'close-circle-outline',
              isDanger: true,
              onPress: () =>
                cancelInvitation(data, workspaceId, chosen).catch(showFailure),
            },
          ]}
        />
      )}
    </>
  );
}
