import { View } from 'react-native';
import { themedStyles } from '../hooks/useStyles';
import { RADIUS } from '../theme/measures';
import { Text } from './Text';
import { useTextScale } from './TextScale';

export function NumberDisc({ number, size }: { number: number; size: number }) {
  const side = size * useTextScale();
  return (
    <View style={[useStyles().disc, { minWidth: side, minHeight: side }]}>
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
