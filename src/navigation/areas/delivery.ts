import { ApprovalsWatcher } from '../../notifications/ApprovalsWatcher';
import { NotificationTaps } from '../../notifications/NotificationTaps';
import { RefreshTriggers } from '../../notifications/RefreshTriggers';
import { ApprovalsScreen } from '../../screens/ApprovalsScreen';
import { OutboxScreen } from '../../screens/OutboxScreen';
import type { Area } from '../routes';

export type DeliveryParams = { Outbox: undefined };

export const delivery: Area = {
  screens: { Outbox: OutboxScreen, Approvals: ApprovalsScreen },
  watchers: [NotificationTaps, RefreshTriggers, ApprovalsWatcher],
};
