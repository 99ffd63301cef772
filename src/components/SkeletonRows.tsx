import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useIsOnline } from '../context/RuntimeContext';
import { themedStyles } from '../hooks/useStyles';
import { RADIUS } from '../theme/measures';
import { EmptyState } from './EmptyState';

const SHIMMER_MS = 1150;
/** What is stored on the phone has been read by then. */
const STORAGE_WAIT_MS = 3000;
const LINE_WIDTHS = ['45%', '92%', '70%'] as const;

function ShimmeringRows({ count }: { count: number }) {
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
      // A keyboard can then scroll the list around it.
      tabIndex={0}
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

function OfflineRows({ count }: { count: number }) {
  const [hasWaited, setWaited] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setWaited(true), STORAGE_WAIT_MS);
    return () => clearTimeout(timer);
  }, []);
  return hasWaited ? (
    <EmptyState
      icon="cloud-offline-outline"
      title="Not on this phone yet"
      message="This loads as soon as you’re back online."
    />
  ) : (
    <ShimmeringRows count={count} />
  );
}

/** Stands in for what is loading. Offline, it soon says why nothing comes. */
export function SkeletonRows({ count = 6 }: { count?: number }) {
  const Rows = useIsOnline() ? ShimmeringRows : OfflineRows;
  return <Rows count={count} />;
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
