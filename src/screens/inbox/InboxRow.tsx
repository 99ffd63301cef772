import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Icon, type IconName } from '../../components/Icon';
import { ItemBadges } from '../../components/ItemBadges';
import { Text } from '../../components/Text';
import { TYPE_LABELS } from '../../domain/inboxFilter';
import type { InboxItem } from '../../domain/records/inboxItem';
import { themedStyles } from '../../hooks/useStyles';
import { layout, RADIUS } from '../../theme/measures';

type Props = {
  item: InboxItem;
  age: string;
  sponsorKeywords: readonly string[];
  onOpen(itemId: string): void;
};

function placeOf({
  audience,
  subject,
}: InboxItem): { icon: IconName; label: string } | undefined {
  if (audience === 'private') {
    return { icon: 'lock-closed-outline', label: 'Private conversation' };
  }
  return (
    subject && {
      icon:
        subject.kind === 'video'
          ? 'play-circle-outline'
          : 'document-text-outline',
      label: subject.title,
    }
  );
}

function previewOf({ warning, text }: InboxItem): string {
  return warning
    ? `Content warning: ${warning}`
    : text.slice(0, 400).replace(/\s+/g, ' ') || 'Shared an attachment';
}

export const InboxRow = memo(function Row({
  item,
  age,
  sponsorKeywords,
  onOpen,
}: Props) {
  const styles = useStyles();
  const place = placeOf(item);
  return (
    <Pressable
      role="button"
      testID="inbox-row"
      onPress={() => onOpen(item.id)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {item.state === 'new' && !item.done && (
        <View role="img" aria-label="New" style={styles.unread} />
      )}
      <Avatar
        name={item.authorName}
        picture={item.authorAvatar}
        platformKey={item.platformKey}
      />
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text variant="row" numberOfLines={1} style={layout.shrink}>
            {item.authorName}
          </Text>
          <Text
            variant="caption"
            color="quiet"
            numberOfLines={1}
            style={styles.type}
          >
            {TYPE_LABELS[item.type]}
          </Text>
          <Text variant="small" color="quiet">
            {age}
          </Text>
        </View>
        <Text color="supporting" numberOfLines={2}>
          {previewOf(item)}
        </Text>
        <View style={[layout.tightRow, styles.footer]}>
          {place && <Icon name={place.icon} size={15} color="quiet" />}
          <Text
            variant="caption"
            color="quiet"
            numberOfLines={1}
            style={layout.fill}
          >
            {place?.label}
          </Text>
          <ItemBadges item={item} sponsorKeywords={sponsorKeywords} />
        </View>
      </View>
    </Pressable>
  );
});

const useStyles = themedStyles(palette => ({
  row: {
    flexDirection: 'row',
    gap: 14,
    paddingVertical: 12,
    paddingHorizontal: 18,
    borderTopWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.card,
  },
  pressed: { backgroundColor: palette.fill },
  unread: {
    position: 'absolute',
    top: 30,
    start: 6,
    width: 7,
    height: 7,
    borderRadius: RADIUS.capsule,
    backgroundColor: palette.link,
  },
  content: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  type: { flexGrow: 1, flexShrink: 4 },
  footer: { marginTop: 2 },
}));
