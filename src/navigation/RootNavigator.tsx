import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerProps,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { useAppearance } from '../context/AppearanceContext';
import { useRuntime, useStore } from '../context/RuntimeContext';
import { UserProvider } from '../context/UserContext';
import { useWorkspace, WorkspaceProvider } from '../context/WorkspaceContext';
import { ResetPasswordScreen } from '../screens/ResetPasswordScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SignUpScreen } from '../screens/SignUpScreen';
import { SCREENS, WATCHERS } from './areas';
import { guardScreen } from './guardScreen';
import { useWaitingLink } from './openInWorkspace';
import { navigationRef } from './openLink';
import type { StackParams } from './routes';
import { Tabs } from './Tabs';
import { useFirstPlace } from './useFirstPlace';

const Stack = createNativeStackNavigator<StackParams>();
const DOCUMENT_TITLE = { enabled: false };

function ScreenStack({ children, ...container }: NavigationContainerProps) {
  const { palette, scheme } = useAppearance();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: palette.canvas },
    }),
    [palette, scheme],
  );
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      {...container}
      documentTitle={DOCUMENT_TITLE}
    >
      <BottomSheetModalProvider>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={guardScreen}
        >
          {children}
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}

function WorkspaceScreens(place: ReturnType<typeof useFirstPlace>) {
  const [isReady, setReady] = useState(false);
  useWaitingLink(isReady);
  return (
    <ScreenStack {...place} onReady={() => setReady(true)}>
      <Stack.Screen name="Tabs" component={Tabs} />
      {Object.entries(SCREENS).map(([name, screen]) => (
        <Stack.Screen
          key={name}
          name={name as keyof StackParams}
          component={screen}
        />
      ))}
    </ScreenStack>
  );
}

/** The key rebuilds every screen and sheet, so that none keeps anything of another workspace. */
function OpenWorkspace() {
  return <WorkspaceScreens key={useWorkspace().id} {...useFirstPlace()} />;
}

export function RootNavigator() {
  const user = useStore(useRuntime().session.user);
  if (user === undefined) {
    return null;
  }
  if (user === null) {
    return (
      <ScreenStack>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      </ScreenStack>
    );
  }
  return (
    <UserProvider key={user.id} user={user}>
      <WorkspaceProvider>
        <OpenWorkspace />
        {WATCHERS.map((Watcher, index) => (
          <Watcher key={index} />
        ))}
      </WorkspaceProvider>
    </UserProvider>
  );
}
