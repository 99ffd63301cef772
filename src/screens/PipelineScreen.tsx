import { useNavigation } from '@react-navigation/native';
import {
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { TabHeader } from '../components/Header';
import { IconButton } from '../components/IconButton';
import { Screen, ScreenBody } from '../components/Screen';
import { SearchBar } from '../components/SearchBar';
import { Segments } from '../components/Segments';
import { SkeletonRows } from '../components/SkeletonRows';
import { useIsOnline } from '../context/RuntimeContext';
import { useWorkspace } from '../context/WorkspaceContext';
import { localValue } from '../data/LocalValues';
import { byStage, filterContent, standingOf } from '../domain/pipeline';
import type { ContentItem } from '../domain/records/contentItem';
import { formatCount, plural } from '../domain/text';
import { dayOf } from '../domain/time';
import { useBackButton } from '../hooks/useBackButton';
import { useBottomSpace } from '../hooks/useBottomSpace';
import { useContent } from '../hooks/useContent';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { useLocalValue } from '../hooks/useLocalValue';
import { useNow } from '../hooks/useNow';
import { useLoadState } from '../hooks/useRecords';
import type { TabProps } from '../navigation/routes';
import { GUTTER, layout } from '../theme/measures';
import { Board } from './pipeline/Board';
import { Calendar } from './pipeline/Calendar';
import { PlatformSheet } from './pipeline/PlatformSheet';
import { BOARD_WIDTH } from './pipeline/useCardDrag';
import { useContentActions } from './pipeline/useContentActions';

const VIEW = localValue(
  'pipelineView',
  v.picklist(['board', 'calendar']),
  'board',
);
const ADD_BUTTON = 52;

function summaryOf(
  items: readonly ContentItem[],
  now: number,
  isBrief: boolean,
): string {
  const overdue = byStage(items).scheduled.filter(
    item => standingOf(item, now) === 'overdue',
  ).length;
  const all = plural(items.length, 'post');
  if (overdue === 0) {
    return all;
  }
  return `${isBrief ? '' : `${all} · `}${formatCount(overdue)} overdue`;
}

export function PipelineScreen({ route: { params } }: TabProps<'Pipeline'>) {
  const navigation = useNavigation();
  const now = useNow();
  const today = dayOf(now, useWorkspace().timeZone);
  const content = useContent();
  const hasPosts = content.length > 0;
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrow();
  const isLoaded = useLoadState('content') === 'ready';
  const { actions, sheet } = useContentActions();
  const bottom = useBottomSpace();
  const [view, setView] = useLocalValue(VIEW);
  const [day = today, setDay] = useState<string>();
  const [search, setSearch] = useState<string>();
  const [platformKeys, setPlatformKeys] = useState<string[]>([]);
  const [isFiltering, setFiltering] = useState(false);
  const typed = useDeferredValue(search ?? '');
  const items = useMemo(
    () => filterContent(content, typed, platformKeys),
    [content, typed, platformKeys],
  );

  useBackButton(search !== undefined, () => setSearch(undefined));

  function showEverything() {
    setSearch(undefined);
    setPlatformKeys([]);
  }
  const followLink = useEffectEvent(() => {
    if (params?.view) {
      showEverything();
      setDay(
        v.is(v.pipe(v.string(), v.isoDate()), params.day)
          ? params.day
          : undefined,
      );
      void setView(params.view);
    }
  });
  useEffect(() => followLink(), [params]);

  const add = () =>
    navigation.navigate(
      'Editor',
      view === 'calendar' && day >= today ? { day } : {},
    );

  function drawContent() {
    const shared = { items, actions, bottomSpace: bottom + ADD_BUTTON + 10 };
    // What is added offline shows even before the rest has ever loaded.
    if (!isLoaded && (isOnline || !hasPosts)) {
      return <SkeletonRows />;
    }
    if (view === 'calendar') {
      return (
        <Calendar
          {...shared}
          day={day}
          today={today}
          onSelect={setDay}
          onAdd={add}
        />
      );
    }
    if (items.length > 0) {
      return (
        <Board {...shared} isFiltered={items !== content} wanted={params} />
      );
    }
    return (
      <ScreenBody style={[styles.empty, { paddingBottom: shared.bottomSpace }]}>
        {hasPosts ? (
          <EmptyState icon="search-outline" title="No posts match">
            <Button
              size="capsule"
              kind="outline"
              label="Show all posts"
              onPress={showEverything}
            />
          </EmptyState>
        ) : (
          <EmptyState
            icon="albums-outline"
            title="Nothing planned yet"
            message="Note an idea, then move it through Draft and Scheduled to Published."
          >
            <Button
              size="capsule"
              icon="add"
              label="Add an idea"
              onPress={add}
            />
          </EmptyState>
        )}
      </ScreenBody>
    );
  }

  return (
    <Screen maxWidth={BOARD_WIDTH}>
      {search === undefined ? (
        <TabHeader
          title="Pipeline"
          subtitle={
            hasPosts &&
            (isLoaded
              ? summaryOf(items, now, isNarrow)
              : !isOnline && 'Partly loaded')
          }
          actions={
            <Segments
              label="View"
              options={[
                { value: 'board', label: 'Board', icon: 'albums-outline' },
                {
                  value: 'calendar',
                  label: 'Calendar',
                  icon: 'calendar-clear-outline',
                },
              ]}
              value={view}
              onChange={setView}
            />
          }
        />
      ) : (
        <SearchBar
          label="Search posts"
          onChange={setSearch}
          onClose={() => setSearch(undefined)}
        />
      )}
      {drawContent()}
      <View style={[layout.row, styles.tools, { bottom }]}>
        {hasPosts && (
          <>
            <IconButton
              label="Search"
              icon="search"
              onPress={() => setSearch(search ?? '')}
            />
            <IconButton
              label="Filter by platform"
              icon="options-outline"
              kind={platformKeys.length > 0 ? 'main' : 'floating'}
              onPress={() => setFiltering(true)}
            />
          </>
        )}
        <IconButton
          label="New post"
          icon="add"
          kind="main"
          size={ADD_BUTTON}
          onPress={add}
        />
      </View>
      {isFiltering && (
        <PlatformSheet
          title="Filter by platform"
          chosen={platformKeys}
          onChange={setPlatformKeys}
          onClose={() => setFiltering(false)}
        />
      )}
      {sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  empty: { paddingHorizontal: 0 },
  tools: { position: 'absolute', end: GUTTER },
});
