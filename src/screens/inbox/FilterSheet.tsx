import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { PlatformMark } from '../../components/PlatformMark';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { NO_FILTER, TYPE_LABELS } from '../../domain/inboxFilter';
import { toggled } from '../../domain/lists';
import { ITEM_TYPES } from '../../domain/records/inboxItem';
import { plural } from '../../domain/text';
import { useInboxFilter, useInboxViews } from '../../hooks/useInbox';
import { usePlatforms } from '../../hooks/usePlatforms';
import { layout } from '../../theme/measures';

export function FilterSheet({ onClose }: { onClose(): void }) {
  const [filter, setFilter] = useInboxFilter();
  const matching = useInboxViews(filter)[filter.view].length;
  const platforms = usePlatforms().filter(
    platform => platform.status === 'live',
  );
  return (
    <Sheet title="Filters" onClose={onClose}>
      <Text variant="section">Platform</Text>
      <View style={layout.wrap}>
        {platforms.map(({ key, name }) => (
          <Chip
            key={key}
            role="checkbox"
            label={name}
            leading={<PlatformMark platformKey={key} size={14} />}
            isSelected={filter.platformKeys.includes(key)}
            onPress={() =>
              setFilter({
                ...filter,
                platformKeys: toggled(filter.platformKeys, key),
              })
            }
          />
        ))}
      </View>
      <Text variant="section">Type</Text>
      <View style={layout.wrap}>
        {ITEM_TYPES.map(type => (
          <Chip
            key={type}
            role="checkbox"
            label={TYPE_LABELS[type]}
            isSelected={filter.types.includes(type)}
            onPress={() =>
              setFilter({ ...filter, types: toggled(filter.types, type) })
            }
          />
        ))}
      </View>
      <Button label={`Show ${plural(matching, 'message')}`} onPress={onClose} />
      <Button
        kind="outline"
        label="Clear filters"
        onPress={() => setFilter(NO_FILTER)}
      />
    </Sheet>
  );
}
