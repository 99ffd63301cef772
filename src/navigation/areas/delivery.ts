import { NotificationTaps } from '../../notifications/NotificationTaps';
import { RefreshTriggers } from '../../notifications/RefreshTriggers';
import { OutboxScreen } from '../../screens/OutboxScreen';
import type { Area } from '../routes';

export type DeliveryParams = { Outbox: undefined };

export const delivery: Area = {
  screens: { Outbox: OutboxScreen },
  watchers: [NotificationTaps, RefreshTriggers],
};
