import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import type { ButtonEditorScreen } from '../screens/ButtonEditorScreen';
import type { HostEditorScreen } from '../screens/HostEditorScreen';
import type { LogEntryScreen } from '../screens/LogEntryScreen';

export type TabRoutes = Record<
  'Home' | 'Hosts' | 'Log' | 'Settings',
  undefined
>;

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  HostEditor: ComponentProps<typeof HostEditorScreen>['route']['params'];
  ButtonEditor: ComponentProps<typeof ButtonEditorScreen>['route']['params'];
  LogEntry: ComponentProps<typeof LogEntryScreen>['route']['params'];
  Groups: undefined;
  About: undefined;
};

// Types `useNavigation` everywhere, so that no lower layer imports this one.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
