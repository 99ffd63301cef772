import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { useWorkspace } from '../../context/WorkspaceContext';
import type { PlatformDef } from '../../domain/records/platform';
import { layout } from '../../theme/measures';
import { PlatformDisc } from './PlatformDisc';
import { STATUS_BADGES } from './standing';

type Props = {
  platform: PlatformDef;
  hasAccount: boolean;
  isBusy: boolean;
  onConnect(): void;
};

function labelsOf({ name, status }: PlatformDef, hasAccount: boolean) {
  if (status === 'coming_soon') {
    return { label: 'Coming soon', spokenLabel: `${name}, Coming soon` };
  }
  if (hasAccount) {
    return { label: 'Add another', spokenLabel: `Add another ${name} account` };
  }
  return {
    label: status === 'live' ? 'Connect' : 'Connect now',
    spokenLabel: `Connect ${name}`,
  };
}

export function PlatformRow({
  platform,
  hasAccount,
  isBusy,
  onConnect,
}: Props) {
  const { isOwner } = useWorkspace();
  const { key, name, status } = platform;
  return (
    <Row
      leading={<PlatformDisc platformKey={key} />}
      title={name}
      trailing={
        <View style={layout.row}>
          {(!isOwner || (status === 'live' && !hasAccount)) && (
            <Badge {...STATUS_BADGES[status]} />
          )}
          {isOwner && (
            <Button
              {...labelsOf(platform, hasAccount)}
              kind={status === 'coming_soon' ? 'quiet' : 'outline'}
              size="small"
              disabled={status === 'coming_soon'}
              isBusy={isBusy}
              onPress={onConnect}
            />
          )}
        </View>
      }
    />
  );
}
