import {
  startTransition,
  useCallback,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useReducedMotion } from 'react-native-reanimated';
import { Segments } from '../../components/Segments';
import { MaxTextScaleContext } from '../../components/TextScale';
import { useCopy } from '../../context/WorkspaceContext';
import { byStage } from '../../domain/pipeline';
import {
  STAGE_LABELS,
  STAGES,
  type ContentItem,
  type Stage,
} from '../../domain/records/contentItem';
import { useNow } from '../../hooks/useNow';
import { GUTTER, layout, RADIUS } from '../../theme/measures';
import { SHADOWS } from '../../theme/shadows';
import { BoardCard } from './BoardCard';
import { BoardColumn } from './BoardColumn';
import {
  BOARD_WIDTH,
  COLUMN_GAP,
  COLUMN_PADDING,
  COLUMN_STRIDE,
  COLUMN_WIDTH,
  useCardDrag,
} from './useCardDrag';
import type { ContentActions } from './useContentActions';

/** The stage switch repeats the column headings, so it keeps to one line. */
const SWITCH_TEXT_SCALE = 1.15;

type Props = {
  items: readonly ContentItem[];
  actions: ContentActions;
  isFiltered: boolean;
  /** Each new object scrolls to its stage. */
  wanted?: { stage?: Stage };
  bottomSpace: number;
};

/** How many columns either side of the first one shown have cards. It grows frame by frame, so the board opens at once. */
function useReach(): number {
  const [reach, setReach] = useState(0);
  useEffect(() => {
    if (reach < STAGES.length - 1) {
      const frame = requestAnimationFrame(() =>
        startTransition(() => setReach(reach + 1)),
      );
      return () => cancelAnimationFrame(frame);
    }
  }, [reach]);
  return reach;
}

export function Board({
  items,
  actions,
  isFiltered,
  wanted,
  bottomSpace,
}: Props) {
  const copy = useCopy();
  const now = useNow();
  const stages = byStage(items);
  const width = Math.min(useWindowDimensions().width, BOARD_WIDTH);
  const animated = !useReducedMotion();
  const [shownStage, setShownStage] = useState(wanted?.stage ?? 'idea');
  const [firstColumn] = useState(STAGES.indexOf(shownStage));
  const [landing, setLanding] = useState<{ stage?: Stage }>();
  const reach = useReach();

  const drag = useCardDrag(
    useCallback(
      (id, column) => {
        const item = copy.collection('content').get(id);
        const stage = STAGES[column];
        setLanding({ stage: stage ?? item?.stage });
        if (item && stage && stage !== item.stage) {
          actions.move(item, stage);
        }
      },
      [copy, actions],
    ),
  );
  const lifted = drag.liftedId
    ? items.find(item => item.id === drag.liftedId)
    : undefined;

  const stops = STAGES.map((_, column) =>
    clamp(
      GUTTER + column * COLUMN_STRIDE - (width - COLUMN_WIDTH) / 2,
      0,
      BOARD_WIDTH - width,
    ),
  );
  // A wide tablet shows most of the board at once, and has no stage to jump to.
  const isPaged = new Set(stops).size === STAGES.length;
  function show(stage: Stage) {
    drag.scroller.current?.scrollTo({
      x: stops[STAGES.indexOf(stage)],
      animated,
    });
  }
  function followScroll(offset: number) {
    const distances = stops.map(stop => Math.abs(stop - offset));
    setShownStage(STAGES[distances.indexOf(Math.min(...distances))] ?? 'idea');
  }

  const [isLaidOut, setLaidOut] = useState(false);
  const reveal = useEffectEvent((stage?: Stage) => stage && show(stage));
  const revealMatches = useEffectEvent(
    () =>
      stages[shownStage].length === 0 &&
      show(STAGES.find(stage => stages[stage].length > 0) ?? shownStage),
  );
  useEffect(() => {
    if (isLaidOut) {
      reveal(wanted?.stage);
    }
  }, [wanted, isLaidOut]);
  useEffect(() => {
    reveal(landing?.stage);
  }, [landing]);
  useEffect(() => {
    if (isLaidOut && isFiltered) {
      revealMatches();
    }
  }, [items, isFiltered, isLaidOut]);

  return (
    <View style={[layout.fill, { paddingBottom: bottomSpace }]}>
      {isPaged && (
        <View style={styles.stages}>
          <MaxTextScaleContext value={SWITCH_TEXT_SCALE}>
            <Segments
              label="Stage"
              options={STAGES.map(value => ({
                value,
                label: STAGE_LABELS[value],
                count: stages[value].length,
              }))}
              value={shownStage}
              onChange={show}
            />
          </MaxTextScaleContext>
        </View>
      )}
      <GestureDetector gesture={drag.gesture} touchAction="pan-y">
        <Animated.View ref={drag.frame} collapsable={false} style={layout.fill}>
          <Animated.ScrollView
            ref={drag.scroller}
            horizontal
            snapToOffsets={stops}
            decelerationRate="fast"
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={16}
            onScroll={event => followScroll(event.nativeEvent.contentOffset.x)}
            onContentSizeChange={() => setLaidOut(true)}
            contentContainerStyle={styles.columns}
          >
            {STAGES.map((stage, column) => (
              <BoardColumn
                key={stage}
                stage={stage}
                items={stages[stage]}
                now={now}
                actions={actions}
                grip={drag.grip}
                liftedId={drag.liftedId}
                isFiltered={isFiltered}
                hasCards={Math.abs(column - firstColumn) <= reach}
                isTarget={
                  !!lifted &&
                  lifted.stage !== stage &&
                  drag.targetColumn === column
                }
              />
            ))}
          </Animated.ScrollView>
          {lifted && (
            <Animated.View
              testID="carried-card"
              aria-hidden
              style={[styles.carried, drag.carriedStyle]}
            >
              <View style={styles.shadow} />
              <BoardCard
                item={lifted}
                now={now}
                actions={actions}
                grip={drag.grip}
              />
            </Animated.View>
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  stages: { paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: 12 },
  columns: { gap: COLUMN_GAP, paddingHorizontal: GUTTER },
  carried: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: COLUMN_WIDTH - 2 * COLUMN_PADDING,
    pointerEvents: 'none',
  },
  shadow: {
    position: 'absolute',
    top: 0,
    bottom: 8,
    start: 0,
    end: 0,
    borderRadius: RADIUS.button,
    boxShadow: SHADOWS.raised,
  },
});
