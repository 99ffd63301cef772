import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { useWorkspace } from '../../context/WorkspaceContext';
import type { Message } from '../../domain/records/inboxItem';
import { useNow } from '../../hooks/useNow';
import { layout } from '../../theme/measures';
import { ageOf } from '../../utils/formatTime';
import { MessageContent } from './MessageContent';

export function NearbyMessage({
  message,
  isOwn,
}: {
  message: Message;
  isOwn: boolean;
}) {
  const age = ageOf(message.createdAt, useNow(), useWorkspace().timeZone);
  return (
    <View style={styles.message}>
      <Avatar
        name={message.authorName}
        picture={message.authorAvatar}
        size={32}
      />
      <View style={layout.fill}>
        <View style={layout.row}>
          <Text variant="section" numberOfLines={1} style={layout.shrink}>
            {isOwn ? 'You' : message.authorName}
          </Text>
          <Text variant="small" color="quiet">
            {age}
          </Text>
        </View>
        <MessageContent message={message} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: 16, paddingHorizontal: 20 },
});
