import { useState } from 'react';
import { RowGroup } from '../components/Card';
import { Header } from '../components/Header';
import { LegalLinks } from '../components/LegalLinks';
import { Row } from '../components/Row';
import { Screen, ScreenBody } from '../components/Screen';
import { useWorkspace } from '../context/WorkspaceContext';
import { plural } from '../domain/text';
import { useLoadState, useRecords } from '../hooks/useRecords';
import { useWorkspaces } from '../hooks/useWorkspaces';
import type { ScreenProps } from '../navigation/routes';
import { AccountSection } from './settings/AccountSection';
import { AppearanceSection } from './settings/AppearanceSection';
import { CopilotSection } from './settings/CopilotSection';
import { ExportRow } from './settings/ExportRow';
import { PlanSection } from './settings/PlanSection';
import { RefreshSection } from './settings/RefreshSection';
import { SignOutSheet } from './settings/SignOutSheet';
import { TeamSection } from './settings/TeamSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { name, timeZone, isOwner } = useWorkspace();
  const hasSeveral = useWorkspaces().length > 1;
  const connections = useRecords('connections');
  const areLoaded = useLoadState('connections') === 'ready';
  const [isSigningOut, setSigningOut] = useState(false);
  return (
    <Screen>
      <Header title="Settings" />
      <ScreenBody>
        <AccountSection />
        <RowGroup title={hasSeveral ? name : 'Workspace'}>
          <Row
            icon="link-outline"
            title="Connections"
            detail={
              areLoaded ? plural(connections.length, 'account') : undefined
            }
            onPress={() => navigation.navigate('Connections')}
          />
          <Row
            icon="globe-outline"
            title="Time zone"
            detail={timeZone.replace(/_/g, ' ')}
            onPress={
              isOwner ? () => navigation.navigate('TimeZone') : undefined
            }
          />
        </RowGroup>
        <TeamSection />
        <PlanSection />
        <RefreshSection />
        <CopilotSection />
        <AppearanceSection />
        <RowGroup title="Your data">
          <ExportRow />
          <Row
            icon="trash-outline"
            title="Delete my account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
        <RowGroup>
          <Row
            icon="log-out-outline"
            title="Sign out"
            isDanger
            trailing={null}
            onPress={() => setSigningOut(true)}
          />
        </RowGroup>
        <LegalLinks />
      </ScreenBody>
      {isSigningOut && <SignOutSheet onClose={() => setSigningOut(false)} />}
    </Screen>
  );
}
