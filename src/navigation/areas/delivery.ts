import { NotificationTaps } from '../../notifications/NotificationTaps';
import type { Area } from '../routes';

export type DeliveryParams = { Outbox: undefined };

export const delivery: Area = { watchers: [NotificationTaps] };
