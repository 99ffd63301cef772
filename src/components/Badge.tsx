import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../hooks/useStyles';
import { layout, RADIUS } from '../theme/measures';
import { TONES, type Tone } from '../theme/palette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type BadgeProps = {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Without the tinted fill, as states are shown in lists. */
  isBare?: boolean;
};

export const Badge = memo(function Tag({
  label,
  tone = 'neutral',
  icon,
  isBare,
}: BadgeProps) {
  const { color, fill } = TONES[tone];
  const palette = usePalette();
  return (
    <View
      style={[
        styles.badge,
        !isBare && [styles.filled, { backgroundColor: palette[fill] }],
      ]}
    >
      {icon && <Icon name={icon} size={isBare ? 14 : 12} color={color} />}
      <Text
        variant={isBare ? 'small' : 'badge'}
        weight="semibold"
        color={color}
        style={layout.shrink}
      >
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
  },
  filled: {
    paddingVertical: 3,
    paddingHorizontal: 7,
    borderRadius: RADIUS.badge,
  },
});
