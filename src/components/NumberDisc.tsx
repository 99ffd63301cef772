import { View } from 'react-native';
import { themedStyles } from '../hooks/useStyles';
import { RADIUS } from '../theme/measures';
import { Text } from './Text';

export function NumberDisc({ number, size }: { number: number; size: number }) {
  return (
    <View style={[useStyles().disc, { minWidth: size, minHeight: size }]}>
      <Text variant={size < 24 ? 'badge' : 'section'}>{number}</Text>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
    backgroundColor: palette.fill,
  },
}));
