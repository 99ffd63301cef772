import type { Stage } from '../../domain/records/contentItem';
import { PostReminders } from '../../notifications/PostReminders';
import { EditorScreen } from '../../screens/EditorScreen';
import { PipelineScreen } from '../../screens/PipelineScreen';
import { SettlePosts } from '../../screens/publish/SettlePosts';
import { PublishScreen } from '../../screens/PublishScreen';
import type { Area } from '../routes';

export type PlanningTabParams = {
  Home: undefined;
  Pipeline:
    | { view?: 'board' | 'calendar'; stage?: Stage; day?: string }
    | undefined;
  Analytics: undefined;
};
export type PlanningParams = {
  /** A new post starts as an idea, or as scheduled on `day`. */
  Editor: { contentId?: string; day?: string };
  Publish: { contentId: string };
};

export const planning: Area = {
  tabs: { Pipeline: PipelineScreen },
  screens: { Editor: EditorScreen, Publish: PublishScreen },
  watchers: [PostReminders, SettlePosts],
};
