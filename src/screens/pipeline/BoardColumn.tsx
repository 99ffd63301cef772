import { FlashList } from '@shopify/flash-list';
import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Pinned } from '../../components/TextScale';
import {
  STAGE_LABELS,
  type ContentItem,
  type Stage,
} from '../../domain/records/contentItem';
import { formatCount } from '../../domain/text';
import { themedStyles } from '../../hooks/useStyles';
import { layout, RADIUS } from '../../theme/measures';
import { BoardCard } from './BoardCard';
import { COLUMN_PADDING, COLUMN_WIDTH, type Grip } from './useCardDrag';
import { STAGE_ICONS, type ContentActions } from './useContentActions';

const HINTS: Record<Stage, { empty: string; drop: string }> = {
  idea: { empty: 'Tap + to note an idea.', drop: 'Drop to make it an idea' },
  draft: {
    empty: 'Hold an idea and drag it here when you start writing.',
    drop: 'Drop to make it a draft',
  },
  scheduled: {
    empty: 'Drag a post here to get a reminder when it is due.',
    drop: 'Drop to pick a date',
  },
  published: {
    empty: 'What you publish collects here.',
    drop: 'Drop to mark published',
  },
};
const FREE_POSITION = { disabled: true };
const idOf = (item: ContentItem) => item.id;

type Props = {
  stage: Stage;
  items: ContentItem[];
  now: number;
  actions: ContentActions;
  grip: Grip;
  liftedId: string | null;
  isTarget: boolean;
  isFiltered: boolean;
  hasCards: boolean;
};

export const BoardColumn = memo(function Column({
  stage,
  items,
  now,
  actions,
  grip,
  liftedId,
  isTarget,
  isFiltered,
  hasCards,
}: Props) {
  const styles = useStyles();
  const drawCard = useCallback(
    ({ item }: { item: ContentItem }) => (
      <BoardCard
        item={item}
        now={now}
        actions={actions}
        grip={grip}
        isLifted={item.id === liftedId}
      />
    ),
    [now, actions, grip, liftedId],
  );
  return (
    <View testID={`column-${stage}`} style={styles.column}>
      <View style={[layout.row, styles.heading]}>
        <Text role="heading" variant="section" style={layout.fill}>
          {STAGE_LABELS[stage]}
        </Text>
        <Text variant="caption" color="quiet">
          {formatCount(items.length)}
        </Text>
      </View>
      {items.length > 0 ? (
        hasCards && (
          <FlashList
            data={items}
            keyExtractor={idOf}
            renderItem={drawCard}
            drawDistance={80}
            scrollEnabled={!liftedId}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            showsVerticalScrollIndicator={false}
            maintainVisibleContentPosition={FREE_POSITION}
          />
        )
      ) : (
        <Pinned>
          <View style={styles.empty}>
            <Icon name={STAGE_ICONS[stage]} size={28} color="quiet" />
            <Text variant="caption" color="quiet" style={layout.centeredText}>
              {isFiltered ? 'No matches in this stage.' : HINTS[stage].empty}
            </Text>
          </View>
        </Pinned>
      )}
      {isTarget && (
        <View style={[StyleSheet.absoluteFill, styles.target]}>
          <View style={[layout.row, styles.hint]}>
            <Icon name={STAGE_ICONS[stage]} size={16} color="onAction" />
            <Text variant="section" color="onAction" style={layout.shrink}>
              {HINTS[stage].drop}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
});

const useStyles = themedStyles(palette => ({
  column: {
    width: COLUMN_WIDTH,
    paddingHorizontal: COLUMN_PADDING,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: palette.well,
  },
  heading: { paddingVertical: 12, paddingHorizontal: 6 },
  empty: { alignItems: 'center', gap: 8, padding: 24 },
  target: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.fieldOutline,
    pointerEvents: 'none',
  },
  hint: {
    paddingVertical: 8,
    paddingHorizontal: 14,
    borderRadius: RADIUS.capsule,
    backgroundColor: palette.action,
  },
}));
