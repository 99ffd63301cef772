import type { BadgeProps } from '../../components/Badge';
import type { Standing } from '../../domain/pipeline';

export const STANDING_BADGES = {
  idea: { label: 'Idea', icon: 'bulb-outline' },
  draft: { label: 'Draft', icon: 'create-outline' },
  scheduled: { label: 'Scheduled', icon: 'notifications-outline' },
  due: { label: 'Due now', tone: 'warning', icon: 'time' },
  overdue: { label: 'Overdue', tone: 'error', icon: 'alert-circle' },
  published: { label: 'Published', tone: 'positive', icon: 'checkmark-circle' },
} satisfies Record<Standing, BadgeProps>;
