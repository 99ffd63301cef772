import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = { Inbox: undefined };

export type StackParams = {
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: { email: string };
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Thread: { itemId: string };
  Settings: undefined;
  Connections: undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
