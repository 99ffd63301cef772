import type { StyleProp, ViewStyle } from 'react-native';
import { useWorkspace } from '../context/WorkspaceContext';
import { openLink } from '../navigation/openLink';
import { Button } from './Button';

/** Draws nothing for a member, who cannot connect accounts. */
export function ConnectButton({ style }: { style?: StyleProp<ViewStyle> }) {
  return (
    useWorkspace().isOwner && (
      <Button
        size="capsule"
        label="Connect an account"
        onPress={() => openLink('connections')}
        style={style}
      />
    )
  );
}
