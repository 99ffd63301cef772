import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { IconName } from '../../components/Icon';
import { MenuSheet } from '../../components/MenuSheet';
import { showFailure, showToast } from '../../components/Toast';
import { useCopy } from '../../context/WorkspaceContext';
import { moveContent } from '../../data/actions/content';
import type { WorkspaceCopy } from '../../data/copy/WorkspaceCopy';
import { postedFields, postsByContent } from '../../domain/posting';
import {
  STAGE_LABELS,
  STAGES,
  type ContentItem,
  type Stage,
} from '../../domain/records/contentItem';
import { MarkPublishedSheet } from './MarkPublishedSheet';
import { ScheduleSheet } from './ScheduleSheet';

export const STAGE_ICONS: Record<Stage, IconName> = {
  idea: 'bulb-outline',
  draft: 'create-outline',
  scheduled: 'calendar-clear-outline',
  published: 'checkmark-circle-outline',
};

export const STAYS_PUBLISHED =
  'This was posted, so it stays in Published. Duplicate it to post again.';

export type ContentActions = {
  open(item: ContentItem): void;
  review(item: ContentItem): void;
  chooseStage(item: ContentItem): void;
  /** Asks for what the stage needs: a time, or an optional link. */
  move(item: ContentItem, stage: Stage): void;
};

async function moveWithUndo(
  copy: WorkspaceCopy,
  item: ContentItem,
  stage: Stage,
) {
  await moveContent(copy, item, stage);
  showToast(`Moved to ${STAGE_LABELS[stage]}`, {
    label: 'Undo',
    onPress() {
      const moved = copy.collection('content').get(item.id);
      if (moved) {
        moveContent(copy, moved, item.stage, {
          publishedAt: item.publishedAt,
        }).catch(showFailure);
      }
    },
  });
}

/** What can be done to a card, and the sheet that is asking about it. `actions` never changes. */
export function useContentActions() {
  const navigation = useNavigation();
  const copy = useCopy();
  const [asking, ask] = useState<{ item: ContentItem; stage?: Stage }>();

  const actions = useMemo(
    (): ContentActions => ({
      open: ({ id }) => navigation.navigate('Editor', { contentId: id }),
      review: ({ id }) => navigation.navigate('Publish', { contentId: id }),
      chooseStage: item => ask({ item }),
      move(item, stage) {
        if (
          postedFields(
            postsByContent(copy.collection('replies').list()).get(item.id),
          )
        ) {
          showToast(STAYS_PUBLISHED);
        } else if (stage === 'scheduled' || stage === 'published') {
          ask({ item, stage });
        } else {
          moveWithUndo(copy, item, stage).catch(showFailure);
        }
      },
    }),
    [copy, navigation],
  );

  function drawSheet({ item, stage }: NonNullable<typeof asking>) {
    const onClose = () => ask(undefined);
    if (stage) {
      const Question =
        stage === 'scheduled' ? ScheduleSheet : MarkPublishedSheet;
      return <Question item={item} onClose={onClose} />;
    }
    const choices = STAGES.filter(other => other !== item.stage).map(other => ({
      title: STAGE_LABELS[other],
      icon: STAGE_ICONS[other],
      onPress: () => actions.move(item, other),
    }));
    return (
      <MenuSheet
        title="Move stage"
        subtitle={item.title}
        choices={choices}
        onClose={onClose}
      />
    );
  }

  return { actions, sheet: asking && drawSheet(asking) };
}
