import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { themedStyles } from '../hooks/useStyles';
import { RADIUS } from '../theme/measures';

const SHIMMER_MS = 1150;
const LINE_WIDTHS = ['45%', '92%', '70%'] as const;

export function SkeletonRows({ count = 6 }: { count?: number }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  // Reanimated holds this still when the phone asks for reduced motion.
  useEffect(
    () =>
      opacity.set(
        withRepeat(withTiming(0.5, { duration: SHIMMER_MS / 2 }), -1, true),
      ),
    [opacity],
  );
  const shimmer = useAnimatedStyle(() => ({ opacity: opacity.value }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={shimmer}
    >
      {Array.from({ length: count }, (_, row) => (
        <View key={row} style={styles.row}>
          <View style={styles.circle} />
          <View style={styles.lines}>
            {LINE_WIDTHS.map(width => (
              <View key={width} style={[styles.line, { width }]} />
            ))}
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles(palette => ({
  row: {
    flexDirection: 'row',
    gap: 14,
    paddingVertical: 18,
    paddingHorizontal: 18,
  },
  circle: {
    width: 42,
    height: 42,
    borderRadius: RADIUS.capsule,
    backgroundColor: palette.skeleton,
  },
  lines: { flex: 1, gap: 10 },
  line: {
    height: 12,
    borderRadius: RADIUS.capsule,
    backgroundColor: palette.skeleton,
  },
}));
