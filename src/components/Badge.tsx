import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { themedStyles } from '../hooks/useStyles';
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
  const { color } = TONES[tone];
  const fills = useFills();
  const frame = [styles.badge, !isBare && [styles.filled, fills[tone]]];
  const words = (
    <Text
      variant={isBare ? 'small' : 'badge'}
      weight="semibold"
      color={color}
      style={icon ? layout.shrink : frame}
    >
      {label}
    </Text>
  );
  return icon ? (
    <View style={[frame, styles.withIcon]}>
      <Icon name={icon} size={isBare ? 14 : 12} color={color} />
      {words}
    </View>
  ) : (
    words
  );
});

const styles = StyleSheet.create({
  badge: { flexShrink: 0, maxWidth: '100%' },
  withIcon: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  filled: {
    paddingVertical: 3,
    paddingHorizontal: 7,
    borderRadius: RADIUS.badge,
  },
});

const useFills = themedStyles(palette =>
  Object.fromEntries(
    Object.entries(TONES).map(([tone, { fill }]) => [
      tone,
      { backgroundColor: palette[fill] },
    ]),
  ),
);
