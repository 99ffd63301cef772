import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ItemBadges } from '../../components/ItemBadges';
import { Text } from '../../components/Text';
import { useWorkspace } from '../../context/WorkspaceContext';
import type { InboxItem } from '../../domain/records/inboxItem';
import { useNow } from '../../hooks/useNow';
import { useSponsorKeywords } from '../../hooks/useSponsorKeywords';
import { layout } from '../../theme/measures';
import { ageOf } from '../../utils/formatTime';

export function ItemCard({ item }: { item: InboxItem }) {
  const age = ageOf(item.createdAt, useNow(), useWorkspace().timeZone);
  const sponsorKeywords = useSponsorKeywords();
  const { authorName, authorHandle } = item;
  return (
    <Card>
      <View style={styles.author}>
        <Avatar
          name={authorName}
          picture={item.authorAvatar}
          platformKey={item.platformKey}
        />
        <View style={styles.name}>
          <Text variant="row" numberOfLines={1}>
            {authorName}
          </Text>
          <Text variant="caption" color="quiet">
            {authorHandle && authorHandle !== authorName
              ? `${authorHandle} · ${age}`
              : age}
          </Text>
        </View>
        <View style={layout.tightRow}>
          <ItemBadges item={item} sponsorKeywords={sponsorKeywords} />
        </View>
      </View>
      {!!item.warning && (
        <Text
          variant="section"
          color="warning"
        >{`Content warning: ${item.warning}`}</Text>
      )}
      <Text variant="body" selectable>
        {item.text}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  author: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 12,
  },
  name: { flex: 1, minWidth: 130 },
});
