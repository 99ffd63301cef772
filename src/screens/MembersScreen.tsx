import { useState } from 'react';
import { Avatar } from '../components/Avatar';
import { Badge } from '../components/Badge';
import { Button } from '../components/Button';
import { RowGroup } from '../components/Card';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { Header } from '../components/Header';
import { Row } from '../components/Row';
import { Screen, ScreenBody } from '../components/Screen';
import { SkeletonRows } from '../components/SkeletonRows';
import { Text } from '../components/Text';
import { useRuntime } from '../context/RuntimeContext';
import { useWorkspace } from '../context/WorkspaceContext';
import type { Member } from '../domain/records/account';
import { useRecords } from '../hooks/useRecords';
import { SentInvitations } from './workspaces/SentInvitations';

const ROLE_NAMES = { owner: 'Owner', member: 'Member' };

export function MembersScreen() {
  const { api } = useRuntime();
  const { id: workspaceId, name, isOwner } = useWorkspace();
  const members = [...useRecords('members')].reverse();
  const [removing, setRemoving] = useState<Member>();
  return (
    <Screen>
      <Header title="Members" subtitle={name} />
      <ScreenBody>
        {members.length === 0 && <SkeletonRows count={2} />}
        <RowGroup>
          {members.map(member => (
            <Row
              key={member.id}
              leading={<Avatar name={member.name} />}
              title={member.name}
              detail={member.email}
              action={
                isOwner && member.role === 'member' ? (
                  <Button
                    kind="outline"
                    size="small"
                    label="Remove"
                    spokenLabel={`Remove ${member.name}`}
                    onPress={() => setRemoving(member)}
                  />
                ) : (
                  <Badge label={ROLE_NAMES[member.role]} />
                )
              }
            />
          ))}
        </RowGroup>
        <SentInvitations />
        <Text variant="caption" color="quiet">
          Members draft replies and posts and submit them for approval. Only the
          owner sends, moderates, connects accounts and invites.
        </Text>
      </ScreenBody>
      {removing && (
        <ConfirmSheet
          title={`Remove ${removing.name}?`}
          subtitle={`They lose access to ${name} at once. Their posts and knowledge entries pass to you.`}
          confirmLabel="Remove"
          isDanger
          onConfirm={() =>
            api('members.remove', { workspaceId, userId: removing.userId })
          }
          onClose={() => setRemoving(undefined)}
        />
      )}
    </Screen>
  );
}
