import { View } from 'react-native';
import { PlatformMark } from '../../components/PlatformMark';
import { themedStyles } from '../../hooks/useStyles';
import { RADIUS } from '../../theme/measures';

export function PlatformDisc({ platformKey }: { platformKey: string }) {
  return (
    <View style={useStyles().disc}>
      <PlatformMark platformKey={platformKey} size={18} />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  disc: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
    backgroundColor: palette.fill,
  },
}));
