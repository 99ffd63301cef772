import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../components/Text';
import { usePalette } from '../../hooks/useStyles';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const SIZE = 124;
const STROKE = 10;
const RADIUS = (SIZE - STROKE) / 2;
/** The arc leaves the bottom quarter open, so its ends lie on the diagonals. */
const REACH = RADIUS * Math.SQRT1_2;
const HEIGHT = Math.ceil(SIZE / 2 + REACH + STROKE / 2);
const LENGTH = 1.5 * Math.PI * RADIUS;
const ARC = {
  d: `M${SIZE / 2 - REACH} ${SIZE / 2 + REACH}a${RADIUS} ${RADIUS} 0 1 1 ${
    2 * REACH
  } 0`,
  fill: 'none',
  strokeWidth: STROKE,
  strokeLinecap: 'round',
} as const;
const SWEEP = { duration: 700, easing: Easing.out(Easing.cubic) };

export function Gauge({ score }: { score: number | null }) {
  const palette = usePalette();
  const drawn = useSharedValue(0);
  useEffect(
    () => drawn.set(withTiming((score ?? 0) / 100, SWEEP)),
    [drawn, score],
  );
  const sweep = useAnimatedProps(() => ({
    strokeDashoffset: LENGTH * (1 - drawn.get()),
  }));

  return (
    <View>
      <Svg width={SIZE} height={HEIGHT}>
        <Path {...ARC} stroke={palette.outline} />
        <AnimatedPath
          {...ARC}
          stroke={score ? palette.action : 'none'}
          strokeDasharray={[LENGTH, 2 * LENGTH]}
          animatedProps={sweep}
        />
      </Svg>
      <View style={styles.reading}>
        <Text
          variant="metric"
          color={score === null ? 'quiet' : 'heading'}
          maxFontSizeMultiplier={1.2}
        >
          {score ?? '–'}
        </Text>
        <Text variant="small" color="quiet" maxFontSizeMultiplier={1.2}>
          {score === null ? 'No score' : 'of 100'}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  reading: {
    position: 'absolute',
    top: 4,
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
