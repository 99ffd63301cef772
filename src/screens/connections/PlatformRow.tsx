import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { useWorkspace } from '../../context/WorkspaceContext';
import type { PlatformDef } from '../../domain/records/platform';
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
  const { status } = platform;
  const isInReview = status === 'coming_soon';
  return (
    <Row
      leading={<PlatformDisc platformKey={platform.key} />}
      title={platform.name}
      action={
        isOwner ? (
          <Button
            {...labelsOf(platform, hasAccount)}
            kind={isInReview ? 'quiet' : 'outline'}
            size="small"
            disabled={isInReview}
            isBusy={isBusy}
            onPress={onConnect}
          />
        ) : (
          <Badge {...STATUS_BADGES[status]} />
        )
      }
    >
      {isOwner && status === 'live' && <Badge {...STATUS_BADGES.live} isBare />}
    </Row>
  );
}
