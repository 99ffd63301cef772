import { StyleSheet, View } from 'react-native';
import { Banner } from '../components/Banner';
import { RowGroup } from '../components/Card';
import { Header } from '../components/Header';
import { Icon } from '../components/Icon';
import { LapseNotice } from '../components/LapseNotice';
import { FinePrintLinks } from '../components/LegalLinks';
import { PinnedBanner } from '../components/PinnedBanner';
import { Screen, ScreenBody } from '../components/Screen';
import { SkeletonRows } from '../components/SkeletonRows';
import { Text } from '../components/Text';
import { useWorkspace } from '../context/WorkspaceContext';
import { needsReconnect, type Connection } from '../domain/records/connection';
import type { PlatformDef } from '../domain/records/platform';
import { plural } from '../domain/text';
import { usePlatformRefresh, usePlatforms } from '../hooks/usePlatforms';
import { useLoadState, useRecords } from '../hooks/useRecords';
import { layout } from '../theme/measures';
import { ConnectionRow } from './connections/ConnectionRow';
import { ConsentSheet } from './connections/ConsentSheet';
import { HandleSheet } from './connections/HandleSheet';
import { PlatformRow } from './connections/PlatformRow';
import { UsageCard } from './connections/UsageCard';
import { useConnectFlow } from './connections/useConnectFlow';

const GROUP_TITLES: Record<PlatformDef['status'], string> = {
  live: 'Full inbox',
  connect_only: 'Connect now, sync later',
  coming_soon: 'In review',
};

const YOUTUBE_LINKS = {
  'YouTube Terms of Service': 'https://www.youtube.com/t/terms',
  'Google permissions':
    'https://security.google.com/settings/security/permissions',
};

export function ConnectionsScreen() {
  const { isOwner } = useWorkspace();
  const platforms = usePlatforms();
  const oldestFirst = [...useRecords('connections')].reverse();
  const isLoaded = useLoadState('connections') === 'ready';
  const flow = useConnectFlow();
  const { step } = flow;
  usePlatformRefresh();

  const drawConnection = (connection: Connection) => (
    <ConnectionRow
      key={connection.id}
      connection={connection}
      onReconnect={platform => flow.start(platform, connection)}
    />
  );

  return (
    <Screen>
      <Header
        title="Connections"
        subtitle={plural(platforms.length, 'platform')}
      />
      {flow.problem && (
        <PinnedBanner
          tone={flow.problem.code === 'cancelled' ? 'neutral' : 'error'}
          message={flow.problem.message}
        />
      )}
      <ScreenBody>
        <LapseNotice />
        {isOwner ? (
          isLoaded && <UsageCard />
        ) : (
          <Banner
            icon="people-outline"
            message="Only the workspace’s owner can connect or disconnect accounts."
          />
        )}
        {!isLoaded && <SkeletonRows count={1} />}
        <RowGroup>
          {oldestFirst.filter(needsReconnect).map(drawConnection)}
        </RowGroup>
        <RowGroup title="Connected">
          {oldestFirst
            .filter(connection => !needsReconnect(connection))
            .map(drawConnection)}
        </RowGroup>
        {Object.entries(GROUP_TITLES).map(([status, title]) => (
          <RowGroup key={status} title={title}>
            {platforms
              .filter(platform => platform.status === status)
              .map(platform => (
                <PlatformRow
                  key={platform.key}
                  platform={platform}
                  hasAccount={oldestFirst.some(
                    ({ platformKey }) => platformKey === platform.key,
                  )}
                  isBusy={
                    step?.name === 'waiting' &&
                    step.platform.key === platform.key
                  }
                  onConnect={() => flow.start(platform)}
                />
              ))}
          </RowGroup>
        ))}
        <View style={[layout.tightRow, styles.promise]}>
          <Icon name="lock-closed-outline" size={14} color="quiet" />
          <Text variant="caption" color="quiet" style={layout.shrink}>
            Official sign-in only. No passwords are stored.
          </Text>
        </View>
        <FinePrintLinks links={YOUTUBE_LINKS} />
      </ScreenBody>
      {step?.name === 'handle' && (
        <HandleSheet
          platform={step.platform}
          initialHandle={step.resumed?.handle}
          onSubmit={handle => flow.begin(step.platform, step.resumed, handle)}
          onClose={flow.abandon}
        />
      )}
      {step?.name === 'consent' && (
        <ConsentSheet
          url={step.url}
          renewUrl={step.renewUrl}
          onReturn={returned => flow.finish(step.platform, returned)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  promise: { justifyContent: 'center' },
});
