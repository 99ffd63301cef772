import type { PaywallReason } from '../../domain/plans';
import { AccountWatcher } from '../../notifications/AccountWatcher';
import { ConnectionsScreen } from '../../screens/ConnectionsScreen';
import { DeleteAccountScreen } from '../../screens/DeleteAccountScreen';
import { PaywallScreen } from '../../screens/PaywallScreen';
import { SettingsScreen } from '../../screens/SettingsScreen';
import { TimeZoneScreen } from '../../screens/TimeZoneScreen';
import type { Area } from '../routes';

export type AccountParams = {
  Settings: undefined;
  TimeZone: undefined;
  DeleteAccount: undefined;
  Connections: undefined;
  /** A reason is about the open workspace, unless another is named. */
  Paywall: { reason?: PaywallReason; workspaceId?: string };
};

export const account: Area = {
  screens: {
    Settings: SettingsScreen,
    TimeZone: TimeZoneScreen,
    DeleteAccount: DeleteAccountScreen,
    Connections: ConnectionsScreen,
    Paywall: PaywallScreen,
  },
  watchers: [AccountWatcher],
};
