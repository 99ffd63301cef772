import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AccountParams } from './areas/account';
import type { CopilotParams } from './areas/copilot';
import type { DeliveryParams } from './areas/delivery';
import type { InboxParams, InboxTabParams } from './areas/inbox';
import type { PlanningParams, PlanningTabParams } from './areas/planning';
import type { TeamParams } from './areas/team';

export type TabParams = InboxTabParams &
  PlanningTabParams & { Copilot: undefined };

export type StackParams = AccountParams &
  CopilotParams &
  DeliveryParams &
  InboxParams &
  PlanningParams &
  TeamParams & {
    SignIn: undefined;
    SignUp: undefined;
    ResetPassword: { email: string };
    Tabs: NavigatorScreenParams<TabParams> | undefined;
  };

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;
export type TabProps<Name extends keyof TabParams> = BottomTabScreenProps<
  TabParams,
  Name
>;

/** One part of the signed-in app. */
export type Area = {
  tabs?: { [Name in keyof TabParams]?: ComponentType<TabProps<Name>> };
  screens?: { [Name in keyof StackParams]?: ComponentType<ScreenProps<Name>> };
  /** Components that draw nothing, and stay mounted while someone is signed in. */
  watchers?: ComponentType[];
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
