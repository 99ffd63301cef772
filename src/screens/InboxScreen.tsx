import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { Chip } from '../components/Chip';
import { ChipStrip } from '../components/ChipStrip';
import { TabHeader } from '../components/Header';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { SearchBar } from '../components/SearchBar';
import { showProblem } from '../components/Toast';
import { useCopy } from '../context/WorkspaceContext';
import {
  INBOX_VIEWS,
  isNarrowed,
  NO_FILTER,
  searchTextOf,
  VIEW_LABELS,
  type InboxView,
} from '../domain/inboxFilter';
import { useBackButton } from '../hooks/useBackButton';
import { useInboxFilter, useInboxViews } from '../hooks/useInbox';
import { usePlanGate } from '../hooks/usePlan';
import { useLoadState } from '../hooks/useRecords';
import { useTask } from '../hooks/useTask';
import type { TabProps } from '../navigation/routes';
import { layout } from '../theme/measures';
import { inSpareTime } from '../utils/waiting';
import { FilterSheet } from './inbox/FilterSheet';
import { InboxList } from './inbox/InboxList';
import { InboxNotices } from './inbox/InboxNotices';
import { InboxTools } from './inbox/InboxTools';
import { MineChip } from './inbox/MineChip';
import { SelectionBar } from './inbox/SelectionBar';
import { SyncLine } from './inbox/SyncLine';

export function InboxScreen({ route: { params } }: TabProps<'Inbox'>) {
  const copy = useCopy();
  const withPlan = usePlanGate();
  const [filter, setFilter] = useInboxFilter();
  const [search, setSearch] = useState<string>();
  const [selected, setSelected] = useState<ReadonlySet<string>>();
  const [isFiltering, setFiltering] = useState(false);
  const views = useInboxViews(filter, search);
  const isCounted = useLoadState('items') === 'ready';
  const sync = useTask(
    () =>
      copy.user.runtime.api('sync.refresh', { workspaceId: copy.workspaceId }),
    showProblem,
  );
  const refresh = () => withPlan('sync', sync.run);
  const startSelecting = useCallback(() => setSelected(new Set()), []);

  const showOnly = useEffectEvent((view: InboxView) => {
    setSearch(undefined);
    void setFilter({ ...NO_FILTER, view });
  });
  useEffect(() => {
    if (params?.view) {
      showOnly(params.view);
    }
  }, [params]);

  useBackButton(!!selected || search !== undefined, () =>
    selected ? setSelected(undefined) : setSearch(undefined),
  );

  function startSearching() {
    setSearch('');
    // Folds every text while the keyboard rises, so the first keystroke is as quick as the rest.
    void inSpareTime(copy.collection('items').list(), searchTextOf);
  }

  return (
    <Screen>
      {search === undefined ? (
        <TabHeader
          title="Inbox"
          subtitle={<SyncLine isRefreshing={sync.isBusy} onRefresh={refresh} />}
          actions={
            <>
              <IconButton
                label="Search"
                icon="search"
                onPress={startSearching}
              />
              <IconButton
                label="Filters"
                icon="options-outline"
                kind={isNarrowed(filter) ? 'main' : 'floating'}
                onPress={() => setFiltering(true)}
              />
            </>
          }
        />
      ) : (
        <SearchBar
          label="Search messages and people"
          onChange={setSearch}
          onClose={() => setSearch(undefined)}
        />
      )}
      <InboxNotices />
      <ChipStrip
        showsEnd={INBOX_VIEWS.indexOf(filter.view) >= INBOX_VIEWS.length / 2}
      >
        <MineChip />
        <View role="radiogroup" aria-label="View" style={layout.row}>
          {INBOX_VIEWS.map(view => (
            <Chip
              key={view}
              label={VIEW_LABELS[view]}
              count={isCounted ? views[view].length : undefined}
              isSelected={filter.view === view}
              onPress={() => setFilter({ ...filter, view })}
            />
          ))}
        </View>
      </ChipStrip>
      {selected ? (
        <SelectionBar
          listed={views[filter.view]}
          selected={selected}
          onChange={setSelected}
        />
      ) : (
        views.all.length > 0 && <InboxTools onSelect={startSelecting} />
      )}
      <InboxList
        items={views[filter.view]}
        filter={filter}
        search={search}
        selected={selected}
        onSelect={setSelected}
        isRefreshing={sync.isBusy}
        onRefresh={refresh}
      />
      {isFiltering && <FilterSheet onClose={() => setFiltering(false)} />}
    </Screen>
  );
}
