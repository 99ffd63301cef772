import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { CheckRing } from '../../components/CheckRing';
import { marksOf } from '../../components/ItemBadges';
import { Text } from '../../components/Text';
import { useIsCramped, useTextScale } from '../../components/TextScale';
import { TYPE_LABELS } from '../../domain/inboxFilter';
import { ownWords } from '../../domain/priority';
import type { InboxItem } from '../../domain/records/inboxItem';
import { themedStyles } from '../../hooks/useStyles';
import { layout, RADIUS } from '../../theme/measures';
import { TYPE } from '../../theme/typography';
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

const previewLinesOf = (isCramped: boolean) => (isCramped ? 3 : 2);
/** The rule, the padding, the gaps and a badge's padding, which large text leaves as they are. */
const FRAME_HEIGHT = 37;

/** Room for a name, a full preview and one line of badges. */
export function useRowHeight(): number {
  const textHeight =
    TYPE.row.lineHeight +
    TYPE.text.lineHeight * previewLinesOf(useIsCramped()) +
    TYPE.badge.lineHeight;
  return FRAME_HEIGHT + Math.ceil(textHeight * useTextScale());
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
  const touches = { onTouchStart: touch, onPointerDown: touch };
  return (
    <>
      <Pressable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        testID="inbox-row"
        onPress={isSelecting ? select : open}
        onLongPress={select}
        {...touches}
        style={({ pressed }) => [
          styles.row,
          (pressed || isSelected) && styles.pressed,
        ]}
      >
        {item.state === 'new' && !item.done && <UnreadDot />}
        {isSelecting ? (
          <View style={[styles.leading, styles.tick]}>
            <CheckRing isChecked={isSelected} />
          </View>
        ) : (
          <Avatar
            name={item.authorName}
            picture={item.authorAvatar}
            platformKey={item.platformKey}
            style={styles.leading}
          />
        )}
        <View style={styles.heading}>
          <Text variant="row" numberOfLines={1} style={layout.shrink}>
            {item.authorName}
          </Text>
          {!isCramped && (
            <Text variant="caption" color="quiet" style={styles.type}>
              {TYPE_LABELS[item.type]}
            </Text>
          )}
          <Text variant="small" color="quiet" style={styles.age}>
            {age}
          </Text>
        </View>
        <Text
          color="supporting"
          numberOfLines={previewLinesOf(isCramped)}
          style={directionOf(preview)}
        >
          {preview}
        </Text>
        <RowFooter
          origin={originOf(item)}
          marks={marksOf(item, sponsorKeywords)}
          isCramped={isCramped}
        />
      </Pressable>
      {item.state === 'failed' && (
        <View style={styles.ground} {...touches}>
          <FailedSend item={item} onReview={open} />
        </View>
      )}
    </>
  );
});

const useStyles = themedStyles(palette => ({
  row: {
    flexGrow: 1,
    gap: 2,
    paddingVertical: 12,
    paddingStart: 74,
    paddingEnd: 18,
    borderTopWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.card,
  },
  ground: { backgroundColor: palette.card },
  leading: { position: 'absolute', top: 12, start: 18 },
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
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  type: { flexShrink: 0 },
  age: { flexShrink: 0, marginStart: 'auto' },
}));
