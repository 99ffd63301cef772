import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ItemBadges, marksOf } from '../../components/ItemBadges';
import { Text } from '../../components/Text';
import { useIsCramped } from '../../components/TextScale';
import { useWorkspace } from '../../context/WorkspaceContext';
import { TYPE_LABELS } from '../../domain/inboxFilter';
import type { InboxItem } from '../../domain/records/inboxItem';
import { useNow } from '../../hooks/useNow';
import { useSponsorKeywords } from '../../hooks/useSponsorKeywords';
import { layout } from '../../theme/measures';
import { ageOf } from '../../utils/formatTime';
import { MessageContent } from './MessageContent';

export function ItemCard({ item }: { item: InboxItem }) {
  const age = ageOf(item.createdAt, useNow(), useWorkspace().timeZone);
  const sponsorKeywords = useSponsorKeywords();
  const isCramped = useIsCramped();
  const { authorName, authorHandle } = item;
  return (
    <Card testID="thread-item">
      <View style={styles.author}>
        {!isCramped && (
          <Avatar
            name={authorName}
            picture={item.authorAvatar}
            platformKey={item.platformKey}
          />
        )}
        <View style={layout.fill}>
          <Text variant="row" numberOfLines={2}>
            {authorName}
          </Text>
          {!!authorHandle && authorHandle !== authorName && (
            <Text variant="caption" color="quiet">
              {authorHandle}
            </Text>
          )}
        </View>
      </View>
      {item.deletedAtSource ? (
        <Text color="quiet">This message was deleted.</Text>
      ) : (
        <MessageContent message={item} isMain />
      )}
      <View style={[layout.wrap, styles.lines]}>
        <Text variant="caption" color="quiet" style={layout.grow}>{`${
          TYPE_LABELS[item.type]
        } · ${age}`}</Text>
        <View style={[layout.wrap, layout.shrink, styles.lines]}>
          <ItemBadges {...marksOf(item, sponsorKeywords)} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  author: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  lines: { rowGap: 4 },
});
