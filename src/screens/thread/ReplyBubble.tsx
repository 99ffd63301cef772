import { View } from 'react-native';
import { ReplyStatus } from '../../components/ReplyStatus';
import { Text } from '../../components/Text';
import { isSubmission } from '../../domain/approvals';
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
      <View style={[styles.bubble, isSubmission(reply) && styles.unsent]}>
        <Text
          variant="input"
          color={isSubmission(reply) ? 'text' : 'onBubble'}
          selectable
        >
          {reply.body}
        </Text>
      </View>
      <ReplyStatus reply={reply} item={item} />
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
  unsent: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.fieldOutline,
    backgroundColor: palette.card,
  },
}));
