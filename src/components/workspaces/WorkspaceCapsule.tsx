import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { themedStyles } from '../../hooks/useStyles';
import { useIsInvited } from '../../hooks/useWorkspaces';
import { GUTTER, layout, RADIUS } from '../../theme/measures';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Invitations } from './Invitations';
import { WorkspaceList } from './WorkspaceList';
import { WorkspaceMark } from './WorkspaceMark';

/** Says whose name the user is speaking in, and opens the switcher. */
export function WorkspaceCapsule() {
  const styles = useStyles();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const isInvited = useIsInvited();
  const [isSwitching, setSwitching] = useState(false);
  const close = () => setSwitching(false);
  return (
    <>
      <Touchable
        label={`Switch workspace, now ${workspace.name}${
          isInvited ? ', invitation waiting' : ''
        }`}
        style={styles.target}
        shape={styles.capsule}
        onPress={() => setSwitching(true)}
      >
        <WorkspaceMark workspace={workspace} size={20} />
        <Text
          variant="caption"
          weight="semibold"
          numberOfLines={1}
          style={layout.shrink}
        >
          {workspace.name}
        </Text>
        {isInvited && <Badge label="Invitation" tone="accent" />}
        <Icon name="chevron-down" size={14} color="quiet" />
      </Touchable>
      {isSwitching && (
        <Sheet title="Switch workspace" onClose={close}>
          <Invitations />
          <WorkspaceList onStay={close} />
          <Button
            kind="outline"
            label="Manage workspaces"
            onPress={() => {
              close();
              navigation.navigate('Workspaces');
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles(palette => ({
  target: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: GUTTER,
  },
  capsule: {
    ...layout.row,
    gap: 6,
    paddingVertical: 4,
    paddingHorizontal: 9,
    borderRadius: RADIUS.capsule,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
}));
