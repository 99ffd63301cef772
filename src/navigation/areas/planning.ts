import type { Stage } from '../../domain/records/contentItem';
import type { Area } from '../routes';

export type PlanningTabParams = {
  Home: undefined;
  Pipeline:
    | { view?: 'board' | 'calendar'; stage?: Stage; day?: string }
    | undefined;
  Analytics: undefined;
};
export type PlanningParams = { Editor: { contentId?: string } };

export const planning: Area = {};
