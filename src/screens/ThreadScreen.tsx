import { useEffect } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { EmptyState } from '../components/EmptyState';
import { Header, HeaderNote } from '../components/Header';
import { PlatformMark } from '../components/PlatformMark';
import { Screen } from '../components/Screen';
import { SkeletonRows } from '../components/SkeletonRows';
import { showToast } from '../components/Toast';
import { useCopy, useWorkspace } from '../context/WorkspaceContext';
import { markRead } from '../data/actions/inbox';
import type { Connection } from '../domain/records/connection';
import type { InboxItem } from '../domain/records/inboxItem';
import { usePlatform } from '../hooks/usePlatforms';
import { useLoadState, useRecord } from '../hooks/useRecords';
import type { ScreenProps } from '../navigation/routes';
import { layout } from '../theme/measures';
import { Conversation } from './thread/Conversation';
import { ReplyBox } from './thread/ReplyBox';
import { ThreadMenu } from './thread/ThreadMenu';
import { useMoveOn } from './thread/useMoveOn';

function Thread({
  item,
  connection,
  moveOn,
}: {
  item: InboxItem;
  connection: Connection;
  moveOn: ReturnType<typeof useMoveOn>;
}) {
  const copy = useCopy();
  const { isOwner } = useWorkspace();
  const platform = usePlatform(item.platformKey);

  useEffect(() => {
    // If this cannot be stored, the item only stays marked as new.
    markRead(copy, item.id).catch(() => {});
  }, [copy, item.id]);

  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <Screen>
        <Header
          title="Thread"
          actions={<ThreadMenu item={item} onSettled={() => moveOn(item)} />}
          subtitle={
            <View style={layout.tightRow}>
              <PlatformMark platformKey={platform.key} size={12} />
              <HeaderNote>{`${platform.name} · ${connection.name}`}</HeaderNote>
            </View>
          }
        />
        <Conversation item={item} connection={connection} />
        <ReplyBox
          item={item}
          connection={connection}
          onSent={text =>
            moveOn(item, text) &&
            showToast(
              `Your reply to ${item.authorName} ${
                isOwner ? 'is on its way' : 'awaits approval'
              }`,
            )
          }
        />
      </Screen>
    </KeyboardAvoidingView>
  );
}

export function ThreadScreen(props: ScreenProps<'Thread'>) {
  const moveOn = useMoveOn(props);
  const item = useRecord('items', props.route.params.itemId);
  const connection = useRecord('connections', item?.connectionId);
  const isLoaded = useLoadState('items') === 'ready';
  if (item && connection) {
    return (
      <Thread
        key={item.id}
        item={item}
        connection={connection}
        moveOn={moveOn}
      />
    );
  }
  return (
    <Screen>
      <Header title="Thread" />
      {isLoaded && !item ? (
        <EmptyState
          icon="chatbubble-outline"
          title="This message is no longer here"
          message="Its account may have been disconnected."
        />
      ) : (
        <SkeletonRows count={2} />
      )}
    </Screen>
  );
}
