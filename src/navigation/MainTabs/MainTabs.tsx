import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {PropsWithChildren} from 'react';
import type {MainTabParams} from '@interfaces/routes';
import {RenderErrorBoundary} from '@screens/[startup]/FailureScreen';
import {MainTabBar} from './partials/MainTabBar';
import {MAIN_TAB_ROUTES} from './routes';

const BottomTab = createBottomTabNavigator<MainTabParams>();
const SCREEN_OPTIONS = {headerShown: false};

const renderTabBar = (props: BottomTabBarProps) => <MainTabBar {...props} />;

// A render error in one tab leaves the other tabs and the menu usable.
const renderScreen = ({children}: PropsWithChildren) => (
  <RenderErrorBoundary>{children}</RenderErrorBoundary>
);

export const MainTabs = () => (
  <BottomTab.Navigator
    screenOptions={SCREEN_OPTIONS}
    screenLayout={renderScreen}
    tabBar={renderTabBar}>
    {MAIN_TAB_ROUTES.map(({name, component}) => (
      <BottomTab.Screen key={name} name={name} component={component} />
    ))}
  </BottomTab.Navigator>
);
