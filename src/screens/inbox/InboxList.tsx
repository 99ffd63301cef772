import { useNavigation } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  type Dispatch,
  type SetStateAction,
} from 'react';
import {
  RefreshControl,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Button } from '../../components/Button';
import { showProblem } from '../../components/Toast';
import { useCopy, useWorkspace } from '../../context/WorkspaceContext';
import { loadOlderItems } from '../../data/copy/olderItems';
import type { InboxFilter } from '../../domain/inboxFilter';
import { toggled } from '../../domain/lists';
import type { InboxItem } from '../../domain/records/inboxItem';
import { formatCount } from '../../domain/text';
import { useBottomSpace } from '../../hooks/useBottomSpace';
import { useNow } from '../../hooks/useNow';
import { useSponsorKeywords } from '../../hooks/useSponsorKeywords';
import { useTask } from '../../hooks/useTask';
import { GUTTER, layout, RADIUS, READING_WIDTH } from '../../theme/measures';
import { ageOf } from '../../utils/formatTime';
import { BacklogOffer } from './BacklogOffer';
import { EmptyInbox } from './EmptyInbox';
import { EvenRows, type EvenRowsRef } from './evenRows/EvenRows';
import { InboxRow, useRowHeight } from './InboxRow';
import { SwipedRow, useSwipeToDone } from './swipe';
import { useSteadyList } from './useSteadyList';

type Props = {
  items: readonly InboxItem[];
  filter: InboxFilter;
  search?: string;
  /** Undefined unless the user is selecting. */
  selected?: ReadonlySet<string>;
  onSelect: Dispatch<SetStateAction<ReadonlySet<string> | undefined>>;
  isRefreshing: boolean;
  onRefresh(): void;
};

export function InboxList({
  items,
  filter,
  search,
  selected,
  onSelect,
  isRefreshing,
  onRefresh,
}: Props) {
  const navigation = useNavigation();
  const copy = useCopy();
  const { timeZone } = useWorkspace();
  const now = useNow();
  const sponsorKeywords = useSponsorKeywords();
  const paddingBottom = useBottomSpace();
  const isWide = useWindowDimensions().width > READING_WIDTH;
  const rowHeight = useRowHeight();
  const scroller = useRef<ScrollView>(null);
  const rows = useRef<EvenRowsRef>(null);
  const offerHeight = useRef(0);
  const { shown, heldCount, release, noteScroll, noteTouch } = useSteadyList(
    items,
    isRefreshing,
  );
  const { gesture, onTouch, offset, swipedId } = useSwipeToDone();
  const older = useTask(() => loadOlderItems(copy), showProblem);

  function follow({
    contentOffset: { y },
    layoutMeasurement: { height },
  }: NativeScrollEvent) {
    noteScroll(y);
    rows.current?.follow({ offset: y - offerHeight.current, height });
  }
  const showNewest = useCallback(() => {
    release();
    noteScroll(0);
    rows.current?.follow({ offset: 0, height: 0 });
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [release, noteScroll]);
  useEffect(showNewest, [showNewest, filter, search]);

  const handlers = useMemo(
    () => ({
      onTouch,
      onSelect: (itemId: string) =>
        onSelect(ids => new Set(toggled([...(ids ?? [])], itemId))),
      onOpen: (itemId: string) =>
        navigation.navigate('Thread', { itemId, search }),
    }),
    [onTouch, onSelect, navigation, search],
  );

  const drawRow = useCallback(
    (item: InboxItem) => {
      const row = (
        <InboxRow
          item={item}
          age={ageOf(item.createdAt, now, timeZone, 'brief')}
          sponsorKeywords={sponsorKeywords}
          isSelected={selected?.has(item.id)}
          {...handlers}
        />
      );
      return item.id === swipedId ? (
        <SwipedRow offset={offset} isDone={item.done}>
          {row}
        </SwipedRow>
      ) : (
        row
      );
    },
    [now, timeZone, sponsorKeywords, selected, handlers, swipedId, offset],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        style={[layout.fill, isWide && styles.asCard]}
        onTouchStart={() => noteTouch(true)}
        onTouchEnd={() => noteTouch(false)}
        onTouchCancel={() => noteTouch(false)}
      >
        <ScrollView
          ref={scroller}
          testID="inbox-list"
          refreshControl={
            <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />
          }
          onScroll={event => follow(event.nativeEvent)}
          scrollEventThrottle={1}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingBottom }}
        >
          <View
            onLayout={event => {
              offerHeight.current = event.nativeEvent.layout.height;
            }}
          >
            <BacklogOffer />
          </View>
          <EvenRows
            ref={rows}
            items={shown}
            rowHeight={rowHeight}
            drawRow={drawRow}
            onEndReached={older.run}
          />
          {shown.length === 0 && <EmptyInbox isSearching={!!search} />}
        </ScrollView>
        {heldCount > 0 && (
          <Button
            size="small"
            icon="arrow-up"
            label={`${formatCount(heldCount)} new`}
            onPress={showNewest}
            style={styles.arrivals}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  asCard: {
    marginHorizontal: GUTTER,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  arrivals: { position: 'absolute', top: 4, alignSelf: 'center' },
});
