import { View, type ViewProps } from 'react-native';
import { themedStyles } from '../hooks/useStyles';
import { RADIUS } from '../theme/measures';
import { SHADOWS } from '../theme/shadows';

export function ComposerFrame({ style, ...props }: ViewProps) {
  return <View {...props} style={[useStyles().frame, style]} />;
}

const useStyles = themedStyles(palette => ({
  frame: {
    gap: 4,
    borderRadius: RADIUS.composer,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    boxShadow: SHADOWS.floating,
  },
}));
