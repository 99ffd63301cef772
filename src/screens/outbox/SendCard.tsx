import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { SendStatus } from '../../components/SendStatus';
import { Text } from '../../components/Text';
import type { Reply } from '../../domain/records/reply';
import { usePlatform } from '../../hooks/usePlatforms';
import { useRecord } from '../../hooks/useRecords';

export function SendCard({ reply }: { reply: Reply }) {
  const navigation = useNavigation();
  const { inboxItemId: itemId, contentId } = reply;
  const item = useRecord('items', itemId);
  const connection = useRecord('connections', reply.connectionId);
  const platform = usePlatform(connection?.platformKey ?? '');
  return (
    <Card testID="outbox-entry">
      <View>
        <Text variant="row" numberOfLines={2}>
          {itemId ? `Reply to ${item?.authorName ?? 'a message'}` : 'Post'}
        </Text>
        {connection && (
          <Text variant="caption" color="quiet">
            {connection.handle} on {platform.name}
          </Text>
        )}
      </View>
      <Text selectable>{reply.body}</Text>
      <SendStatus
        reply={reply}
        item={item}
        onTakenBack={() =>
          itemId
            ? navigation.navigate('Thread', { itemId })
            : navigation.navigate('Editor', { contentId })
        }
      />
    </Card>
  );
}
