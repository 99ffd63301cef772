import { Button } from '../components/Button';
import { RowGroup } from '../components/Card';
import { Header } from '../components/Header';
import { FinePrintLinks } from '../components/LegalLinks';
import { Banner } from '../components/Banner';
import { Row } from '../components/Row';
import { Screen, ScreenBody } from '../components/Screen';
import { Text } from '../components/Text';
import { plural } from '../domain/text';
import { usePlatforms } from '../hooks/usePlatforms';
import { useRecords } from '../hooks/useRecords';
import { layout } from '../theme/measures';
import { ConnectionRow } from './connections/ConnectionRow';
import { ConsentSheet } from './connections/ConsentSheet';
import { HandleSheet } from './connections/HandleSheet';
import { PlatformDisc } from './connections/PlatformDisc';
import { useConnectFlow } from './connections/useConnectFlow';

const YOUTUBE_LINKS = {
  'YouTube Terms of Service': 'https://www.youtube.com/t/terms',
  'Google permissions':
    'https://security.google.com/settings/security/permissions',
};

export function ConnectionsScreen() {
  const platforms = usePlatforms();
  const connections = useRecords('connections');
  const flow = useConnectFlow();
  const { step } = flow;

  return (
    <Screen>
      <Header
        title="Connections"
        subtitle={plural(platforms.length, 'platform')}
      />
      <ScreenBody>
        {flow.problem && (
          <Banner
            tone={flow.problem.code === 'cancelled' ? 'neutral' : 'error'}
            message={flow.problem.message}
          />
        )}
        <RowGroup title="Connected">
          {connections.map(connection => (
            <ConnectionRow
              key={connection.id}
              connection={connection}
              onReconnect={platform => flow.start(platform, connection)}
            />
          ))}
        </RowGroup>
        <RowGroup title="Add an account">
          {platforms.map(platform => (
            <Row
              key={platform.key}
              leading={<PlatformDisc platformKey={platform.key} />}
              title={platform.name}
              trailing={
                <Button
                  kind="outline"
                  size="small"
                  label="Connect"
                  spokenLabel={`Connect ${platform.name}`}
                  isBusy={
                    step?.name === 'waiting' &&
                    step.platform.key === platform.key
                  }
                  onPress={() => flow.start(platform)}
                />
              }
            />
          ))}
        </RowGroup>
        <Text variant="caption" color="quiet" style={layout.centeredText}>
          Official sign-in only. No passwords are stored.
        </Text>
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
