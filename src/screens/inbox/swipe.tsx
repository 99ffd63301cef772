import { useMemo, useRef, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useCopy } from '../../context/WorkspaceContext';
import type { InboxItem } from '../../domain/records/inboxItem';
import { themedStyles } from '../../hooks/useStyles';
import { layout } from '../../theme/measures';
import { canBecome, markDone } from './markDone';

const COMMIT_DISTANCE = 96;

/** One gesture serves the whole list, so rows cost nothing extra to scroll. A row says when it is touched. */
export function useSwipeToDone() {
  const copy = useCopy();
  const offset = useSharedValue(0);
  const touched = useRef<InboxItem>(undefined);
  const [swipedId, setSwipedId] = useState<string>();

  const controls = useMemo(() => {
    const begin = () => setSwipedId(touched.current?.id);
    const forget = () => {
      touched.current = undefined;
    };
    const settle = () => setSwipedId(undefined);
    const commit = () =>
      touched.current &&
      markDone(copy, [touched.current], !touched.current.done);

    return {
      onTouch(item: InboxItem) {
        touched.current = canBecome(!item.done, item) ? item : undefined;
      },
      gesture: Gesture.Pan()
        .activeOffsetX(16)
        .failOffsetY([-12, 12])
        .onStart(() => scheduleOnRN(begin))
        .onUpdate(event => offset.set(Math.max(0, event.translationX)))
        .onEnd((event, isDeliberate) => {
          if (isDeliberate && event.translationX > COMMIT_DISTANCE) {
            scheduleOnRN(commit);
          }
          offset.set(
            withTiming(
              0,
              { duration: 160 },
              isFinished => isFinished && scheduleOnRN(settle),
            ),
          );
        })
        .onFinalize(() => scheduleOnRN(forget)),
    };
  }, [copy, offset]);

  return { ...controls, offset, swipedId };
}

export function SwipedRow({
  offset,
  isDone,
  children,
}: PropsWithChildren<{ offset: SharedValue<number>; isDone: boolean }>) {
  const styles = useStyles();
  const [reopens] = useState(isDone);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.value }],
  }));
  return (
    <View style={layout.grow}>
      <View style={[StyleSheet.absoluteFill, styles.behind]}>
        <View style={styles.action}>
          <Icon
            name={reopens ? 'arrow-undo-circle' : 'checkmark-circle'}
            size={44}
            color="positive"
          />
          <Text variant="section" color="positive">
            {reopens ? 'Reopen' : 'Done'}
          </Text>
        </View>
      </View>
      <Animated.View style={[layout.grow, slide]}>{children}</Animated.View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  behind: { justifyContent: 'center', backgroundColor: palette.positiveFill },
  action: { width: COMMIT_DISTANCE, alignItems: 'center' },
}));
