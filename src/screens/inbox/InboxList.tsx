import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  type Dispatch,
  type SetStateAction,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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
import { InboxRow } from './InboxRow';
import { SwipedRow, useSwipeToDone } from './swipe';
import { useRowKeys } from './useRowKeys';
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

/** The phone's default. A browser's is twice as far. */
const DRAW_DISTANCE = 250;
const NO_ANCHORING = { disabled: true };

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
  const list = useRef<FlashListRef<InboxItem>>(null);
  const { shown, heldCount, release, noteScroll, noteTouch } = useSteadyList(
    items,
    isRefreshing,
  );
  const keyOf = useRowKeys(shown, JSON.stringify([filter, search]));
  const { gesture, onTouch, offset, swipedId } = useSwipeToDone();
  const older = useTask(() => loadOlderItems(copy), showProblem);

  const showNewest = useCallback(() => {
    release();
    noteScroll(0);
    list.current?.scrollToOffset({ offset: 0, animated: false });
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
    ({ item }: { item: InboxItem }) => {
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
        <FlashList
          ref={list}
          testID="inbox-list"
          data={shown}
          keyExtractor={keyOf}
          drawDistance={DRAW_DISTANCE}
          renderItem={drawRow}
          refreshing={isRefreshing}
          onRefresh={onRefresh}
          onEndReached={older.run}
          onScroll={event => noteScroll(event.nativeEvent.contentOffset.y)}
          maintainVisibleContentPosition={NO_ANCHORING}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingBottom }}
          ListHeaderComponent={BacklogOffer}
          ListEmptyComponent={<EmptyInbox isSearching={!!search} />}
        />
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
