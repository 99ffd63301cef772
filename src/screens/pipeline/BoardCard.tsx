import { memo, useRef } from 'react';
import { Pressable, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { PlatformMarks } from '../../components/PlatformMarks';
import { Text } from '../../components/Text';
import { useWorkspace } from '../../context/WorkspaceContext';
import { unsavedContent } from '../../data/actions/content';
import { standingOf } from '../../domain/pipeline';
import type { ContentItem } from '../../domain/records/contentItem';
import { useCanEdit } from '../../hooks/useContent';
import { useLocalValue } from '../../hooks/useLocalValue';
import { themedStyles } from '../../hooks/useStyles';
import { layout, RADIUS, TOUCH_TARGET } from '../../theme/measures';
import {
  ageOf,
  dateAndTime,
  nearDate,
  shortDate,
} from '../../utils/formatTime';
import { STANDING_BADGES } from './standings';
import type { Grip } from './useCardDrag';
import type { ContentActions } from './useContentActions';

type Props = {
  item: ContentItem;
  now: number;
  actions: ContentActions;
  grip: Grip;
  isLifted?: boolean;
};

function captionOf(item: ContentItem, now: number, timeZone: string): string {
  const time = item.publishedAt ?? item.scheduledAt ?? now;
  switch (standingOf(item, now)) {
    case 'due':
      return STANDING_BADGES.due.label;
    case 'overdue':
      return `Overdue · ${shortDate(time, timeZone)}`;
    case 'scheduled':
      return dateAndTime(time, now, timeZone);
    case 'published':
      return nearDate(time, now, timeZone);
    default:
      return `Edited ${ageOf(item.updatedAt || item.createdAt, now, timeZone)}`;
  }
}

/** Dozens are drawn at once, so it uses plain pressables and shares the board's one gesture. */
export const BoardCard = memo(function Card({
  item,
  now,
  actions,
  grip,
  isLifted,
}: Props) {
  const styles = useStyles();
  const { id: workspaceId, timeZone } = useWorkspace();
  const canEdit = useCanEdit(item);
  const [unsaved] = useLocalValue(unsavedContent(workspaceId, item.id));
  const face = useRef<View>(null);
  const standing = standingOf(item, now);
  const caption = captionOf(item, now, timeZone);

  return (
    <View style={[styles.slot, isLifted && styles.lifted]}>
      <Pressable
        ref={face}
        role="button"
        aria-label={`${item.title}, ${caption}`}
        onPress={() => grip.endsDrag() || actions.open(item)}
        onPressIn={() => canEdit && grip.take(item.id, face.current)}
        onPressOut={grip.release}
        style={({ pressed }) => [styles.card, pressed && layout.pressed]}
      >
        <Text weight="semibold" numberOfLines={3} style={styles.title}>
          {item.title}
        </Text>
        <View style={[layout.wrap, styles.facts]}>
          {standing === 'due' || standing === 'overdue' ? (
            <Badge {...STANDING_BADGES[standing]} label={caption} />
          ) : (
            <Text variant="small" color="quiet">
              {caption}
            </Text>
          )}
          <PlatformMarks platformKeys={item.platforms} />
        </View>
        {unsaved && (
          <Badge
            isBare
            tone="accent"
            icon="create-outline"
            label="Unsaved changes"
          />
        )}
      </Pressable>
      {canEdit && (
        <Pressable
          role="button"
          aria-label={`Move stage of ${item.title}`}
          onPress={() => actions.chooseStage(item)}
          style={({ pressed }) => [styles.control, pressed && layout.pressed]}
        >
          <Icon name="swap-horizontal" size={17} color="quiet" />
        </Pressable>
      )}
    </View>
  );
});

const useStyles = themedStyles(palette => ({
  slot: { paddingBottom: 8 },
  lifted: { opacity: 0.3 },
  card: {
    gap: 8,
    padding: 12,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.card,
  },
  title: { marginEnd: 26 },
  facts: { justifyContent: 'space-between' },
  control: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
