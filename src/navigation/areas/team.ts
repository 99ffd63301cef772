import { TeamWatcher } from '../../notifications/TeamWatcher';
import { BrandKitScreen } from '../../screens/BrandKitScreen';
import { MembersScreen } from '../../screens/MembersScreen';
import { WorkspacesScreen } from '../../screens/WorkspacesScreen';
import type { Area } from '../routes';

export type TeamParams = {
  Workspaces: undefined;
  BrandKit: undefined;
  Members: undefined;
  Approvals: undefined;
};

export const team: Area = {
  screens: {
    Workspaces: WorkspacesScreen,
    BrandKit: BrandKitScreen,
    Members: MembersScreen,
  },
  watchers: [TeamWatcher],
};
