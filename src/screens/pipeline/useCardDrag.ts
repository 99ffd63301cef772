import { useEffect, useMemo, useState } from 'react';
import type { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import type Animated from 'react-native-reanimated';
import {
  clamp,
  measure,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedStyle,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { STAGES } from '../../domain/records/contentItem';
import { GUTTER } from '../../theme/measures';

const HOLD_MS = 250;
export const COLUMN_WIDTH = 264;
export const COLUMN_PADDING = 10;
export const COLUMN_GAP = 12;
export const COLUMN_STRIDE = COLUMN_WIDTH + COLUMN_GAP;
export const BOARD_WIDTH =
  STAGES.length * COLUMN_STRIDE - COLUMN_GAP + 2 * GUTTER;

const LAST_COLUMN = STAGES.length - 1;
const NO_COLUMN = -1;
const EDGE_WIDTH = 64;
/** Points a millisecond, with the finger at the very edge. */
const EDGE_SPEED = 0.7;
const LONGEST_FRAME_MS = 50;

/** How a pressed card offers itself to the board's gesture. */
export type Grip = {
  take(id: string, card: View | null): void;
  release(): void;
  /** True once after a drag, whose end a browser reports as a click on the card. */
  endsDrag(): boolean;
};

/** Letting go above the board cancels the move. */
function columnAt({ x, y }: { x: number; y: number }, scrolled: number) {
  'worklet';
  const along = x + scrolled - GUTTER + COLUMN_GAP / 2;
  return y < 0
    ? NO_COLUMN
    : clamp(Math.floor(along / COLUMN_STRIDE), 0, LAST_COLUMN);
}

/** Hold a card to lift it, and carry it to an edge to scroll. Keep `onDrop` stable. */
export function useCardDrag(onDrop: (id: string, column: number) => void) {
  const frame = useAnimatedRef<Animated.View>();
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scroller);
  const pressedId = useSharedValue<string | null>(null);
  const hasLifted = useSharedValue(false);
  const pressedCorner = useSharedValue({ x: 0, y: 0 });
  const carried = useSharedValue<{
    id: string;
    gripX: number;
    gripY: number;
  } | null>(null);
  const bounds = useSharedValue({ pageX: 0, pageY: 0, width: 0 });
  const finger = useSharedValue({ x: 0, y: 0, travel: 0 });
  const carriedOffset = useSharedValue(0);
  const [liftedId, setLiftedId] = useState<string | null>(null);
  const [targetColumn, setTargetColumn] = useState(NO_COLUMN);

  const { gesture, grip } = useMemo(() => {
    const follow = (touch: {
      absoluteX: number;
      absoluteY: number;
      translationX: number;
    }) => {
      'worklet';
      const { pageX, pageY } = bounds.get();
      finger.set({
        x: touch.absoluteX - pageX,
        y: touch.absoluteY - pageY,
        travel: touch.translationX,
      });
    };
    return {
      grip: {
        take(id, card) {
          pressedId.set(id);
          hasLifted.set(false);
          card?.measure((_x, _y, _width, _height, x, y) =>
            pressedCorner.set({ x, y }),
          );
        },
        release: () => pressedId.set(null),
        endsDrag() {
          const wasDrag = hasLifted.get();
          hasLifted.set(false);
          return wasDrag;
        },
      } satisfies Grip,
      gesture: Gesture.Pan()
        .activateAfterLongPress(HOLD_MS)
        .onStart(touch => {
          const id = pressedId.get();
          const measured = measure(frame);
          if (id && measured) {
            const { x, y } = pressedCorner.get();
            bounds.set(measured);
            carriedOffset.set(scrollOffset.get());
            follow(touch);
            carried.set({
              id,
              gripX: touch.absoluteX - x,
              gripY: touch.absoluteY - y,
            });
            hasLifted.set(true);
            scheduleOnRN(setLiftedId, id);
          }
        })
        .onUpdate(follow)
        .onFinalize((_, wasReleased) => {
          const card = carried.get();
          if (card) {
            carried.set(null);
            scheduleOnRN(setLiftedId, null);
            scheduleOnRN(
              onDrop,
              card.id,
              wasReleased
                ? columnAt(finger.get(), carriedOffset.get())
                : NO_COLUMN,
            );
          }
        }),
    };
  }, [
    bounds,
    carried,
    carriedOffset,
    finger,
    frame,
    hasLifted,
    onDrop,
    pressedCorner,
    pressedId,
    scrollOffset,
  ]);

  useAnimatedReaction(
    () =>
      carried.get() ? columnAt(finger.get(), carriedOffset.get()) : NO_COLUMN,
    (column, previous) => {
      if (column !== previous) {
        scheduleOnRN(setTargetColumn, column);
      }
    },
  );

  const edgeScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const { x, travel } = finger.get();
    const { width } = bounds.get();
    const depth =
      Math.max(0, x - width + EDGE_WIDTH) - Math.max(0, EDGE_WIDTH - x);
    // A card that is lifted at an edge stays put until it is moved.
    if (depth !== 0 && Math.abs(travel) > COLUMN_GAP) {
      const step =
        clamp(depth / EDGE_WIDTH, -1, 1) *
        EDGE_SPEED *
        Math.min(timeSincePreviousFrame ?? 0, LONGEST_FRAME_MS);
      carriedOffset.set(
        clamp(carriedOffset.get() + step, 0, BOARD_WIDTH - width),
      );
      scrollTo(scroller, carriedOffset.get(), 0, false);
    }
  }, false);
  useEffect(
    () => edgeScroll.setActive(liftedId !== null),
    [edgeScroll, liftedId],
  );

  const carriedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: finger.get().x - (carried.get()?.gripX ?? 0) },
      { translateY: finger.get().y - (carried.get()?.gripY ?? 0) },
      { rotate: '-3deg' },
    ],
    opacity: carried.get() ? 1 : 0,
  }));

  return {
    frame,
    scroller,
    gesture,
    grip,
    liftedId,
    targetColumn,
    carriedStyle,
  };
}
