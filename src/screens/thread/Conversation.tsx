import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useUser } from '../../context/UserContext';
import type { Connection } from '../../domain/records/connection';
import type { InboxItem, Message } from '../../domain/records/inboxItem';
import { useRecords } from '../../hooks/useRecords';
import { GUTTER, layout } from '../../theme/measures';
import { EarlierExchanges } from './EarlierExchanges';
import { ItemCard } from './ItemCard';
import { NearbyMessage } from './NearbyMessage';
import { ReplyBubble } from './ReplyBubble';
import { SubjectCard } from './SubjectCard';
import { TeammateNotice } from './TeammateNotice';
import { useKeptInView } from './useKeptInView';
import { useSurroundings } from './useSurroundings';

export function Conversation({
  item,
  connection,
}: {
  item: InboxItem;
  connection: Connection;
}) {
  const userId = useUser().id;
  const allReplies = useRecords('replies');
  const replies = useMemo(
    () =>
      allReplies
        .filter(
          reply => reply.inboxItemId === item.id && reply.state !== 'draft',
        )
        .reverse(),
    [allReplies, item.id],
  );
  const shownElsewhere = [
    item.subject?.id,
    ...replies.map(reply => reply.externalId),
  ];
  const others = useSurroundings(item, connection).filter(
    message => !shownElsewhere.includes(message.externalId),
  );
  const unsettled = replies.find(
    ({ state, authorUserId }) => state !== 'sent' && authorUserId === userId,
  );
  const inView = useKeptInView(unsettled?.id);
  const draw = (message: Message) => (
    <NearbyMessage
      key={message.externalId}
      message={message}
      isOwn={message.authorId === connection.accountId}
    />
  );

  return (
    <ScrollView
      {...inView.scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.conversation}
    >
      <View onLayout={inView.onLayoutThroughItem} style={layout.stack}>
        {item.subject && <SubjectCard subject={item.subject} />}
        <EarlierExchanges item={item} />
        {others
          .filter(message => message.createdAt <= item.createdAt)
          .map(draw)}
        <View onLayout={inView.onItemLayout}>
          <ItemCard item={item} />
        </View>
      </View>
      {others.filter(message => message.createdAt > item.createdAt).map(draw)}
      <TeammateNotice item={item} />
      {replies.map(reply => (
        <ReplyBubble key={reply.id} reply={reply} item={item} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  conversation: {
    gap: 12,
    paddingTop: 4,
    paddingBottom: 12,
    paddingHorizontal: GUTTER,
  },
});
