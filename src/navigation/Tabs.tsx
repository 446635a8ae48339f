import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Server from 'lucide-react-native/icons/server';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { HomeScreen } from '../screens/HomeScreen';
import { HostsScreen } from '../screens/HostsScreen';
import { LogScreen } from '../screens/LogScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

function withIcon(Icon: LucideIcon): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ color, size }) => <Icon color={color} size={size} />,
  };
}

export function Tabs(): ReactNode {
  const { tabs } = useWindowLayout();
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{
        headerShown: false,
        tabBarPosition: tabs === 'bar' ? 'bottom' : 'left',
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={withIcon(LayoutGrid)}
      />
      <Tab.Screen
        name="Hosts"
        component={HostsScreen}
        options={withIcon(Server)}
      />
      <Tab.Screen
        name="Log"
        component={LogScreen}
        options={withIcon(ScrollText)}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={withIcon(Settings)}
      />
    </Tab.Navigator>
  );
}
