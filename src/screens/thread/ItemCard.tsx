import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ItemBadges } from '../../components/ItemBadges';
import { Text } from '../../components/Text';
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
  const { authorName, authorHandle } = item;
  return (
    <Card testID="thread-item">
      <View style={styles.author}>
        <Avatar
          name={authorName}
          picture={item.authorAvatar}
          platformKey={item.platformKey}
        />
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
      <View style={layout.wrap}>
        <Text variant="caption" color="quiet" style={styles.when}>{`${
          TYPE_LABELS[item.type]
        } · ${age}`}</Text>
        <ItemBadges item={item} sponsorKeywords={sponsorKeywords} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  author: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  when: { flexGrow: 1 },
});
