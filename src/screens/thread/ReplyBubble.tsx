import { View } from 'react-native';
import { SendStatus } from '../../components/SendStatus';
import { Text } from '../../components/Text';
import type { InboxItem } from '../../domain/records/inboxItem';
import type { Reply } from '../../domain/records/reply';
import { themedStyles } from '../../hooks/useStyles';
import { RADIUS } from '../../theme/measures';

export function ReplyBubble({
  reply,
  item,
}: {
  reply: Reply;
  item: InboxItem;
}) {
  const styles = useStyles();
  return (
    <View testID="reply" style={styles.reply}>
      <View style={styles.bubble}>
        <Text variant="input" color="onBubble" selectable>
          {reply.body}
        </Text>
      </View>
      <SendStatus reply={reply} item={item} />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  reply: { alignItems: 'flex-end', gap: 6 },
  bubble: {
    maxWidth: '85%',
    paddingVertical: 12,
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
    backgroundColor: palette.bubble,
  },
}));
