import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { CheckRing } from '../../components/CheckRing';
import { marksOf } from '../../components/ItemBadges';
import { Text } from '../../components/Text';
import { useIsCramped } from '../../components/TextScale';
import { TYPE_LABELS } from '../../domain/inboxFilter';
import { ownWords } from '../../domain/priority';
import type { InboxItem } from '../../domain/records/inboxItem';
import { themedStyles } from '../../hooks/useStyles';
import { layout, RADIUS } from '../../theme/measures';
import { directionOf } from '../../utils/textDirection';
import { FailedSend } from './FailedSend';
import { originOf, RowFooter } from './RowFooter';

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

const UnreadDot = memo(function Dot() {
  return <View role="img" aria-label="New" style={useStyles().unread} />;
});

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
        {item.state === 'new' && !item.done && <UnreadDot />}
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
          <RowFooter
            origin={originOf(item)}
            marks={marksOf(item, sponsorKeywords)}
            isCramped={isCramped}
          />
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
}));
