import { useState } from 'react';
import { Button } from '../components/Button';
import { RowGroup } from '../components/Card';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { Header } from '../components/Header';
import { Row } from '../components/Row';
import { Screen, ScreenBody } from '../components/Screen';
import { Text } from '../components/Text';
import { Invitations } from '../components/workspaces/Invitations';
import { WorkspaceList } from '../components/workspaces/WorkspaceList';
import { useRuntime } from '../context/RuntimeContext';
import { useWorkspace } from '../context/WorkspaceContext';
import { isClientWorkspace } from '../domain/plans';
import { plural } from '../domain/text';
import { useOwnPlanGate } from '../hooks/usePlan';
import type { ScreenProps } from '../navigation/routes';
import { BrandKitRow } from './workspaces/BrandKitRow';
import { DeleteWorkspaceSheet } from './workspaces/DeleteWorkspaceSheet';
import { NewWorkspaceSheet } from './workspaces/NewWorkspaceSheet';

export function WorkspacesScreen({ navigation }: ScreenProps<'Workspaces'>) {
  const { api } = useRuntime();
  const workspace = useWorkspace();
  const { id: workspaceId, name, isOwner, memberIds } = workspace;
  const withOwnPlan = useOwnPlanGate();
  const [sheet, setSheet] = useState<'new' | 'leave' | 'delete'>();
  const close = () => setSheet(undefined);
  return (
    <Screen>
      <Header title="Workspaces" />
      <ScreenBody>
        <Invitations />
        <RowGroup title={name}>
          <BrandKitRow />
          <Row
            icon="people-outline"
            title="Members"
            detail={
              memberIds.length > 1
                ? plural(memberIds.length, 'person', 'people')
                : 'Only you. Invite a teammate.'
            }
            onPress={() => navigation.navigate('Members')}
          />
          {!isOwner && (
            <Row
              icon="exit-outline"
              title="Leave workspace"
              isDanger
              trailing={null}
              onPress={() => setSheet('leave')}
            />
          )}
          {isOwner && isClientWorkspace(workspace) && (
            <Row
              icon="trash-outline"
              title="Delete workspace"
              isDanger
              trailing={null}
              onPress={() => setSheet('delete')}
            />
          )}
        </RowGroup>
        <WorkspaceList title="All workspaces" onStay={navigation.popToTop} />
        <Button
          icon="add"
          label="New workspace"
          onPress={() => withOwnPlan('elite', () => setSheet('new'))}
        />
        <Text variant="caption" color="quiet">
          Give each client their own. Nothing in one workspace is seen or used
          in another.
        </Text>
      </ScreenBody>
      {sheet === 'new' && <NewWorkspaceSheet onClose={close} />}
      {sheet === 'delete' && <DeleteWorkspaceSheet onClose={close} />}
      {sheet === 'leave' && (
        <ConfirmSheet
          title={`Leave ${name}?`}
          subtitle="Your posts and knowledge entries pass to its owner. Your chats, unsent typing and changes still waiting on this phone are deleted."
          confirmLabel="Leave"
          isDanger
          onConfirm={() => api('members.leave', { workspaceId })}
          onClose={close}
        />
      )}
    </Screen>
  );
}
