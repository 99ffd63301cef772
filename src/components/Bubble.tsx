import { memo } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../hooks/useStyles';
import { RADIUS } from '../theme/measures';
import { Text } from './Text';

/** The user's own words in a conversation. */
export const Bubble = memo(function OwnWords({
  text,
  isUnsent,
}: {
  text: string;
  isUnsent?: boolean;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, isUnsent && styles.unsent]}>
      <Text variant="input" color={isUnsent ? 'text' : 'onBubble'} selectable>
        {text}
      </Text>
    </View>
  );
});

const useStyles = themedStyles(palette => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingVertical: 12,
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
    backgroundColor: palette.bubble,
  },
  unsent: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.fieldOutline,
    backgroundColor: palette.card,
  },
}));
