import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../components/Chip';
import { TabHeader } from '../components/Header';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { showProblem } from '../components/Toast';
import { useRuntime } from '../context/RuntimeContext';
import { useWorkspace } from '../context/WorkspaceContext';
import {
  INBOX_VIEWS,
  NO_FILTER,
  VIEW_LABELS,
  type InboxView,
} from '../domain/inboxFilter';
import type { InboxItem } from '../domain/records/inboxItem';
import { useBottomSpace } from '../hooks/useBottomSpace';
import { useInboxFilter, useInboxViews } from '../hooks/useInbox';
import { useNow } from '../hooks/useNow';
import { useLoadState } from '../hooks/useRecords';
import { useSponsorKeywords } from '../hooks/useSponsorKeywords';
import { useTask } from '../hooks/useTask';
import type { TabProps } from '../navigation/routes';
import { GUTTER, layout } from '../theme/measures';
import { ageOf } from '../utils/formatTime';
import { EmptyInbox } from './inbox/EmptyInbox';
import { FilterSheet } from './inbox/FilterSheet';
import { InboxNotices } from './inbox/InboxNotices';
import { InboxRow } from './inbox/InboxRow';
import { SyncLine } from './inbox/SyncLine';

const idOf = (item: InboxItem) => item.id;

export function InboxScreen({ route: { params } }: TabProps<'Inbox'>) {
  const navigation = useNavigation();
  const { api } = useRuntime();
  const { id: workspaceId, timeZone } = useWorkspace();
  const [filter, setFilter] = useInboxFilter();
  const views = useInboxViews(filter);
  const isCounted = useLoadState('items') === 'ready';
  const sponsorKeywords = useSponsorKeywords();
  const now = useNow();
  const paddingBottom = useBottomSpace();
  const [isFiltering, setFiltering] = useState(false);
  const refresh = useTask(
    () => api('sync.refresh', { workspaceId }),
    showProblem,
  );
  const isNarrowed = filter.platformKeys.length + filter.types.length > 0;

  const showOnly = useEffectEvent((view: InboxView) =>
    setFilter({ ...NO_FILTER, view }),
  );
  useEffect(() => {
    if (params?.view) {
      void showOnly(params.view);
    }
  }, [params]);

  const open = useCallback(
    (itemId: string) => navigation.navigate('Thread', { itemId }),
    [navigation],
  );
  const drawRow = useCallback(
    ({ item }: { item: InboxItem }) => (
      <InboxRow
        item={item}
        age={ageOf(item.createdAt, now, timeZone, 'brief')}
        sponsorKeywords={sponsorKeywords}
        onOpen={open}
      />
    ),
    [now, timeZone, sponsorKeywords, open],
  );

  return (
    <Screen>
      <TabHeader
        title="Inbox"
        subtitle={
          <SyncLine isRefreshing={refresh.isBusy} onRefresh={refresh.run} />
        }
        actions={
          <IconButton
            label="Filters"
            icon="options-outline"
            kind={isNarrowed ? 'main' : 'floating'}
            onPress={() => setFiltering(true)}
          />
        }
      />
      <InboxNotices />
      <View>
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label="View"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={[layout.row, styles.views]}
        >
          {INBOX_VIEWS.map(view => (
            <Chip
              key={view}
              label={VIEW_LABELS[view]}
              count={isCounted ? views[view].length : undefined}
              isSelected={filter.view === view}
              onPress={() => setFilter({ ...filter, view })}
            />
          ))}
        </ScrollView>
      </View>
      <FlashList
        data={views[filter.view]}
        keyExtractor={idOf}
        renderItem={drawRow}
        refreshing={refresh.isBusy}
        onRefresh={refresh.run}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom }}
        ListEmptyComponent={EmptyInbox}
      />
      {isFiltering && <FilterSheet onClose={() => setFiltering(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: GUTTER, paddingBottom: 8 },
});
