import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useUserData } from '../context/UserContext';
import type { UserData } from '../data/UserData';
import { perObject } from '../domain/memoize';
import { Store } from '../utils/store';
import { TABS } from './areas';
import { guardScreen } from './guardScreen';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

const ORDER = ['Home', 'Inbox', 'Pipeline', 'Copilot', 'Analytics'] as const;

const drawTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

/** Someone going through each client's inbox stays on Inbox as they switch. */
const lastTabOf = perObject(
  (_: UserData) => new Store<keyof TabParams>('Home'),
);

export function Tabs() {
  const lastTab = lastTabOf(useUserData());
  return (
    <Tab.Navigator
      initialRouteName={lastTab.get()}
      screenListeners={({ route }) => ({
        focus: () => lastTab.set(route.name),
      })}
      tabBar={drawTabBar}
      screenOptions={{ headerShown: false }}
      screenLayout={guardScreen}
    >
      {ORDER.map(
        name =>
          TABS[name] && (
            <Tab.Screen key={name} name={name} component={TABS[name]} />
          ),
      )}
    </Tab.Navigator>
  );
}
