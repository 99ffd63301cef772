import { useNavigation } from '@react-navigation/native';
import { Badge } from '../../components/Badge';
import { RowGroup } from '../../components/Card';
import { Row } from '../../components/Row';
import { refreshReceivedInvitations } from '../../data/workspaces/invitations';
import { useOwnPlan, useOwnPlanGate } from '../../hooks/usePlan';
import { useRefreshed } from '../../hooks/useRefreshed';
import { useIsInvited, useWorkspaces } from '../../hooks/useWorkspaces';
import { BrandKitRow } from '../workspaces/BrandKitRow';

export function TeamSection() {
  const navigation = useNavigation();
  const workspaces = useWorkspaces();
  const isInvited = useIsInvited();
  const withOwnPlan = useOwnPlanGate();
  const { isElite } = useOwnPlan();
  useRefreshed(refreshReceivedInvitations);
  // After a downgrade, the owner must still be able to read clients' workspaces and remove people.
  const isInTeam =
    isInvited ||
    workspaces.length > 1 ||
    workspaces.some(({ memberIds }) => memberIds.length > 1);

  function leadingTo(screen: 'Workspaces' | 'Approvals') {
    const open = () => navigation.navigate(screen);
    return isInTeam || isElite
      ? { onPress: open }
      : {
          onPress: () => withOwnPlan('elite', open),
          action: <Badge label="Elite" />,
        };
  }

  return (
    <RowGroup title="Clients and team">
      <Row
        icon="people-outline"
        title="Workspaces"
        detail={isInvited ? 'An invitation is waiting' : 'Clients and members'}
        detailColor={isInvited ? 'accent' : 'quiet'}
        {...leadingTo('Workspaces')}
      />
      <BrandKitRow />
      <Row
        icon="checkmark-done-outline"
        title="Approvals"
        detail="Drafts submitted for review"
        {...leadingTo('Approvals')}
      />
    </RowGroup>
  );
}
