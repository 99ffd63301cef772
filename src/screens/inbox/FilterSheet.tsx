import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { PlatformMark } from '../../components/PlatformMark';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import {
  countChoices,
  isNarrowed,
  NO_FILTER,
  TYPE_LABELS,
  type Facet,
} from '../../domain/inboxFilter';
import { toggled } from '../../domain/lists';
import { platformOf } from '../../domain/platforms';
import type { ItemType } from '../../domain/records/inboxItem';
import { plural } from '../../domain/text';
import { useInboxFilter, useInboxViews } from '../../hooks/useInbox';
import { usePlatforms } from '../../hooks/usePlatforms';
import { useRecords } from '../../hooks/useRecords';
import { useSponsorKeywords } from '../../hooks/useSponsorKeywords';
import { layout } from '../../theme/measures';

const CHOICES_AT_FIRST = 6;

type ChoicesProps = {
  title: string;
  facet: Facet;
  describe(choice: string): { label?: string; platformKey?: string };
};

/** The choices that would show something, busiest first, and any that are chosen already. */
function Choices({ title, facet, describe }: ChoicesProps) {
  const [filter, setFilter] = useInboxFilter();
  const counts = countChoices(
    useRecords('items'),
    filter,
    facet,
    useSponsorKeywords(),
  );
  const [shownCount, setShownCount] = useState(CHOICES_AT_FIRST);
  const chosen = filter.chosen[facet] ?? [];
  const busiest = [...counts]
    .sort((a, b) => b[1] - a[1])
    .map(([choice]) => choice);
  const shown = [...new Set([...busiest.slice(0, shownCount), ...chosen])];

  return (
    shown.length > 0 && (
      <View role="group" aria-label={title}>
        <Text variant="section">{title}</Text>
        <View style={layout.wrap}>
          {shown.map(choice => {
            const { label = 'No longer here', platformKey } = describe(choice);
            return (
              <Chip
                key={choice}
                role="checkbox"
                label={label}
                count={counts.get(choice) ?? 0}
                isSelected={chosen.includes(choice)}
                leading={
                  platformKey && (
                    <PlatformMark platformKey={platformKey} size={14} />
                  )
                }
                onPress={() =>
                  setFilter({
                    ...filter,
                    chosen: {
                      ...filter.chosen,
                      [facet]: toggled(chosen, choice),
                    },
                  })
                }
              />
            );
          })}
          {busiest.length > shownCount && (
            <Button
              kind="plain"
              size="small"
              label="More"
              spokenLabel={`More: ${title}`}
              onPress={() => setShownCount(shownCount * 3)}
            />
          )}
        </View>
      </View>
    )
  );
}

export function FilterSheet({ onClose }: { onClose(): void }) {
  const [filter, setFilter] = useInboxFilter();
  const matching = useInboxViews(filter)[filter.view].length;
  const items = useRecords('items');
  const connections = useRecords('connections');
  const members = useRecords('members');
  const platforms = usePlatforms();

  function describeAccount(id: string) {
    const connection = connections.find(candidate => candidate.id === id);
    return { label: connection?.handle, platformKey: connection?.platformKey };
  }

  function describeSubject(id: string) {
    const item = items.find(({ subject }) => subject?.id === id);
    return { label: item?.subject?.title, platformKey: item?.platformKey };
  }

  if (items.length === 0 && !isNarrowed(filter)) {
    return (
      <Sheet
        title="Filters"
        subtitle="Once messages arrive, you can narrow them by platform, type, account, and video or post."
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title="Filters" onClose={onClose}>
      <Choices
        title="Platform"
        facet="platform"
        describe={platformKey => ({
          platformKey,
          label: platformOf(platformKey, platforms).name,
        })}
      />
      <Choices
        title="Type"
        facet="type"
        describe={type => ({ label: TYPE_LABELS[type as ItemType] })}
      />
      <Choices
        title="Assigned to"
        facet="assignee"
        describe={id => ({
          label: members.find(({ userId }) => userId === id)?.name,
        })}
      />
      <Choices title="Account" facet="account" describe={describeAccount} />
      <Choices
        title="Video or post"
        facet="subject"
        describe={describeSubject}
      />
      <View style={layout.tiles}>
        <Button
          kind="outline"
          label="Clear"
          spokenLabel="Clear filters"
          onPress={() => setFilter({ ...NO_FILTER, view: filter.view })}
        />
        <Button
          label={`Show ${plural(matching, 'message')}`}
          onPress={onClose}
          style={layout.grow}
        />
      </View>
    </Sheet>
  );
}
