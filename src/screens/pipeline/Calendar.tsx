import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { RowGroup } from '../../components/Card';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { MaxTextScaleContext } from '../../components/TextScale';
import { useRuntime } from '../../context/RuntimeContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import {
  entriesByDay,
  monthStart,
  weeksAround,
  type CalendarEntry,
} from '../../domain/calendar';
import type { ContentItem } from '../../domain/records/contentItem';
import { plural } from '../../domain/text';
import { useNow } from '../../hooks/useNow';
import { GUTTER, layout } from '../../theme/measures';
import { formatDay } from '../../utils/formatTime';
import { DayRow } from './DayRow';
import { MonthGrid } from './MonthGrid';
import type { ContentActions } from './useContentActions';

type Props = {
  items: readonly ContentItem[];
  actions: ContentActions;
  day: string;
  today: string;
  onSelect(day: string): void;
  onAdd(): void;
  bottomSpace: number;
};

/** Seven columns leave text little room to grow. */
const GRID_TEXT_SCALE = 1.3;
const FIRST_ROW_HEIGHT = 80;
const idOf = (entry: CalendarEntry) => entry.item.id;

export function Calendar({
  items,
  actions,
  day,
  today,
  onSelect,
  onAdd,
  bottomSpace,
}: Props) {
  const { dateTimePicker } = useRuntime().device;
  const { timeZone } = useWorkspace();
  const now = useNow();
  const month = monthStart(day);
  const weeks = useMemo(
    () => weeksAround(month, dateTimePicker.firstWeekday()),
    [month, dateTimePicker],
  );
  const entries = useMemo(
    () => entriesByDay(items, weeks.flat(), timeZone),
    [items, weeks, timeZone],
  );
  const ofDay = entries.get(day) ?? [];
  const drawRow = useCallback(
    ({ item }: { item: CalendarEntry }) => (
      <DayRow {...item} now={now} actions={actions} />
    ),
    [now, actions],
  );

  const list = useRef<FlashListRef<CalendarEntry>>(null);
  const animated = !useReducedMotion();
  /** Where the month fills the screen, a tap on a day would otherwise seem to do nothing. */
  function revealPosts() {
    if (list.current) {
      const offset =
        list.current.getFirstItemOffset() +
        FIRST_ROW_HEIGHT +
        bottomSpace -
        list.current.getWindowSize().height;
      if (offset > list.current.getAbsoluteLastScrollOffset()) {
        list.current.scrollToOffset({ offset, animated });
      }
    }
  }

  return (
    <FlashList
      ref={list}
      data={ofDay}
      keyExtractor={idOf}
      renderItem={drawRow}
      drawDistance={80}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: GUTTER,
        paddingBottom: bottomSpace,
      }}
      ListHeaderComponent={
        <>
          <MaxTextScaleContext value={GRID_TEXT_SCALE}>
            <MonthGrid
              weeks={weeks}
              entries={entries}
              selected={day}
              today={today}
              now={now}
              onSelect={onSelect}
              onDayPress={revealPosts}
            />
          </MaxTextScaleContext>
          <View style={[layout.wrap, styles.day]}>
            <Text
              role="heading"
              variant="section"
              style={[layout.grow, layout.shrink]}
            >
              {formatDay(day, 'long')}
            </Text>
            <Text variant="caption" color="quiet">
              {plural(ofDay.length, 'post')}
            </Text>
          </View>
        </>
      }
      ListEmptyComponent={
        <RowGroup>
          {day < today ? (
            <Row icon="calendar-clear-outline" title="Nothing on this day" />
          ) : (
            <Row icon="add" title="Plan a post for this day" onPress={onAdd} />
          )}
        </RowGroup>
      }
    />
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: 14, paddingBottom: 8, paddingHorizontal: 2 },
});
