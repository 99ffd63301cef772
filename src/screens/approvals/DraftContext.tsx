import { Pressable, StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { WorkspaceMark } from '../../components/workspaces/WorkspaceMark';
import { useUserData } from '../../context/UserContext';
import type { QueuedDraft } from '../../domain/contract/approvals';
import { TYPE_LABELS } from '../../domain/inboxFilter';
import type { Workspace } from '../../domain/records/account';
import { useNow } from '../../hooks/useNow';
import { usePlatform } from '../../hooks/usePlatforms';
import { openInWorkspace } from '../../navigation/openInWorkspace';
import { layout, TOUCH_TARGET } from '../../theme/measures';
import { dateAndTime } from '../../utils/formatTime';
import { MessageContent } from '../thread/MessageContent';

/** Whose draft this is and what it answers. A tap opens its thread or post. */
export function DraftContext({
  draft: { item, post, connection },
  workspace,
}: {
  draft: QueuedDraft;
  workspace: Workspace;
}) {
  const data = useUserData();
  const now = useNow();
  const platform = usePlatform(connection.platformKey);
  const title = item?.authorName ?? post?.title;
  const detail = item
    ? `${TYPE_LABELS[item.type]} on ${
        item.subject ? `“${item.subject.title}”` : platform.name
      }`
    : `Post as ${connection.handle}`;
  return (
    <>
      <View style={layout.tightRow}>
        <WorkspaceMark workspace={workspace} size={20} />
        <Text
          variant="caption"
          weight="semibold"
          color="supporting"
          numberOfLines={1}
          style={layout.shrink}
        >
          {workspace.name}
        </Text>
      </View>
      <Pressable
        role="button"
        aria-label={`Open ${title}, ${detail}`}
        onPress={() =>
          openInWorkspace(
            data,
            workspace.id,
            item ? `thread/${item.id}` : `editor/${post?.id}`,
          )
        }
        style={({ pressed }) => [styles.subject, pressed && layout.pressed]}
      >
        <Avatar
          name={item?.authorName ?? connection.name}
          picture={item ? item.authorAvatar : connection.avatar}
          platformKey={platform.key}
        />
        <View style={layout.fill}>
          <Text variant="row" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="quiet" numberOfLines={2}>
            {detail}
          </Text>
        </View>
        <Icon name="chevron-forward" size={17} color="quiet" />
      </Pressable>
      {item && !item.deletedAtSource && <MessageContent message={item} />}
      {!!post?.scheduledAt && (
        <Text color="supporting">{`Planned for ${dateAndTime(
          post.scheduledAt,
          now,
          workspace.timeZone,
        )}. Approving posts it at once.`}</Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  subject: { ...layout.row, gap: 14, minHeight: TOUCH_TARGET },
});
