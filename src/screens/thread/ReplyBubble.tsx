import { StyleSheet, View } from 'react-native';
import { Bubble } from '../../components/Bubble';
import { ReplyStatus } from '../../components/ReplyStatus';
import { isSubmission } from '../../domain/approvals';
import type { InboxItem } from '../../domain/records/inboxItem';
import type { Reply } from '../../domain/records/reply';

export function ReplyBubble({
  reply,
  item,
}: {
  reply: Reply;
  item: InboxItem;
}) {
  return (
    <View testID="reply" style={styles.reply}>
      <Bubble text={reply.body} isUnsent={isSubmission(reply)} />
      <ReplyStatus reply={reply} item={item} />
    </View>
  );
}

const styles = StyleSheet.create({ reply: { alignItems: 'flex-end', gap: 6 } });
