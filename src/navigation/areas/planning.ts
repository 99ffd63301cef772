import type { Stage } from '../../domain/records/contentItem';
import { PostReminders } from '../../notifications/PostReminders';
import { AnalyticsScreen } from '../../screens/AnalyticsScreen';
import { EditorScreen } from '../../screens/EditorScreen';
import { HomeScreen } from '../../screens/HomeScreen';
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
  tabs: {
    Home: HomeScreen,
    Pipeline: PipelineScreen,
    Analytics: AnalyticsScreen,
  },
  screens: { Editor: EditorScreen, Publish: PublishScreen },
  watchers: [PostReminders, SettlePosts],
};
