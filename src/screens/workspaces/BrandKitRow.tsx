import { useNavigation } from '@react-navigation/native';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';
import { useWorkspace } from '../../context/WorkspaceContext';
import { usePlan, usePlanGate } from '../../hooks/usePlan';

export function BrandKitRow() {
  const navigation = useNavigation();
  const withPlan = usePlanGate();
  const { isElite } = usePlan();
  const isLocked = useWorkspace().isOwner && !isElite;
  const open = () => navigation.navigate('BrandKit');
  return (
    <Row
      icon="color-palette-outline"
      title="Brand kit"
      detail="Name, logo, colors and voice"
      action={isLocked && <Badge label="Elite" />}
      onPress={isLocked ? () => withPlan('elite', open) : open}
    />
  );
}
