import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useMemo } from 'react';
import { PromptLayer } from '../components/prompts/PromptLayer';
import { AboutScreen } from '../screens/AboutScreen';
import { ButtonEditorScreen } from '../screens/ButtonEditorScreen';
import { GroupsScreen } from '../screens/GroupsScreen';
import { HostEditorScreen } from '../screens/HostEditorScreen';
import { LogEntryScreen } from '../screens/LogEntryScreen';
import { toNavigationTheme } from '../theme/libraryThemes';
import { useTheme } from '../theme/theme';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

export function Navigation(): ReactNode {
  const theme = useTheme();
  return (
    <NavigationContainer
      theme={useMemo(() => toNavigationTheme(theme), [theme])}
      documentTitle={{ enabled: false }}
    >
      <PromptLayer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={Tabs} />
          {/* By id, so that one host's form is never reused for another. */}
          <Stack.Screen
            name="HostEditor"
            component={HostEditorScreen}
            getId={({ params }) => params.hostId}
          />
          <Stack.Screen name="ButtonEditor" component={ButtonEditorScreen} />
          <Stack.Screen name="Groups" component={GroupsScreen} />
          <Stack.Screen name="LogEntry" component={LogEntryScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </Stack.Navigator>
      </PromptLayer>
    </NavigationContainer>
  );
}
