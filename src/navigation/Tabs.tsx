import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { TABS } from './areas';
import { guardScreen } from './guardScreen';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

const ORDER = ['Home', 'Inbox', 'Pipeline', 'Copilot', 'Analytics'] as const;

const drawTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function Tabs() {
  return (
    <Tab.Navigator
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
