import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { CheckRing } from '../../components/CheckRing';
import { Icon, type IconName } from '../../components/Icon';
import { ItemBadges } from '../../components/ItemBadges';
import { Text } from '../../components/Text';
import { useIsCramped } from '../../components/TextScale';
import { TYPE_LABELS } from '../../domain/inboxFilter';
import { ownWords } from '../../domain/priority';
import type { InboxItem } from '../../domain/records/inboxItem';
import { themedStyles } from '../../hooks/useStyles';
import { layout, RADIUS } from '../../theme/measures';
import { directionOf } from '../../utils/textDirection';
import { FailedSend } from './FailedSend';

type Props = {
  item: InboxItem;
  age: string;
  sponsorKeywords: readonly string[];
  /** Undefined unless the user is selecting. */
  isSelected?: boolean;
  onOpen(itemId: string): void;
  onSelect(itemId: string): void;
  onTouch(item: InboxItem): void;
};

function placeOf({
  audience,
  subject,
}: InboxItem): { icon: IconName; label: string } | undefined {
  if (audience === 'private') {
    return { icon: 'lock-closed-outline', label: 'Private' };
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

export function previewOf({
  deletedAtSource,
  warning,
  text,
  media,
}: InboxItem): string {
  if (deletedAtSource) {
    return 'This message was deleted.';
  }
  if (warning) {
    return `Content warning: ${warning}`;
  }
  return (
    ownWords(text.slice(0, 400)).replace(/\s+/g, ' ') ||
    (media || !text ? 'Shared an attachment' : text)
  );
}

export const InboxRow = memo(function Row({
  item,
  age,
  sponsorKeywords,
  isSelected,
  onOpen,
  onSelect,
  onTouch,
}: Props) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const place = placeOf(item);
  const preview = previewOf(item);
  const isSelecting = isSelected !== undefined;
  const [open, select, touch] = [
    () => onOpen(item.id),
    () => onSelect(item.id),
    () => onTouch(item),
  ];
  return (
    <View style={styles.frame} onTouchStart={touch} onPointerDown={touch}>
      <Pressable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        testID="inbox-row"
        onPress={isSelecting ? select : open}
        onLongPress={select}
        style={({ pressed }) => [
          styles.row,
          (pressed || isSelected) && styles.pressed,
        ]}
      >
        {item.state === 'new' && !item.done && (
          <View role="img" aria-label="New" style={styles.unread} />
        )}
        {isSelecting ? (
          <View style={styles.tick}>
            <CheckRing isChecked={isSelected} />
          </View>
        ) : (
          <Avatar
            name={item.authorName}
            picture={item.authorAvatar}
            platformKey={item.platformKey}
          />
        )}
        <View style={styles.content}>
          <View style={styles.heading}>
            <Text variant="row" numberOfLines={1} style={layout.shrink}>
              {item.authorName}
            </Text>
            <Text
              variant="caption"
              color="quiet"
              numberOfLines={1}
              style={layout.fill}
            >
              {!isCramped && TYPE_LABELS[item.type]}
            </Text>
            <Text variant="small" color="quiet">
              {age}
            </Text>
          </View>
          <Text
            color="supporting"
            numberOfLines={isCramped ? 3 : 2}
            style={directionOf(preview)}
          >
            {preview}
          </Text>
          <View style={[layout.tightRow, styles.footer]}>
            {place && <Icon name={place.icon} size={15} color="quiet" />}
            <Text
              variant="caption"
              color="quiet"
              numberOfLines={1}
              style={[
                layout.fill,
                place && (isCramped ? styles.widePlace : styles.place),
              ]}
            >
              {place?.label}
            </Text>
            <View style={[layout.tightRow, styles.badges]}>
              <ItemBadges item={item} sponsorKeywords={sponsorKeywords} />
            </View>
          </View>
        </View>
      </Pressable>
      {item.state === 'failed' && <FailedSend item={item} onReview={open} />}
    </View>
  );
});

const useStyles = themedStyles(palette => ({
  frame: {
    borderTopWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.card,
  },
  row: {
    flexDirection: 'row',
    gap: 14,
    paddingVertical: 12,
    paddingHorizontal: 18,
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
  tick: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  // Badges drop to the next line before they squeeze it away.
  place: { minWidth: 48 },
  widePlace: { minWidth: 96 },
  badges: { flexShrink: 1, flexWrap: 'wrap' },
  footer: { flexWrap: 'wrap', marginTop: 2 },
}));
