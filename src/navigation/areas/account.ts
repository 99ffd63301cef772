import type { PaywallReason } from '../../domain/plans';
import { ConnectionsScreen } from '../../screens/ConnectionsScreen';
import { SettingsScreen } from '../../screens/SettingsScreen';
import type { Area } from '../routes';

export type AccountParams = {
  Settings: undefined;
  Connections: undefined;
  Paywall: { reason?: PaywallReason };
};

export const account: Area = {
  screens: { Settings: SettingsScreen, Connections: ConnectionsScreen },
};
