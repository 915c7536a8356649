import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {MainTabParams} from '@interfaces/routes';
import {MainTabBar} from './partials/MainTabBar';
import {MAIN_TAB_ROUTES} from './routes';

const BottomTab = createBottomTabNavigator<MainTabParams>();
const SCREEN_OPTIONS = {headerShown: false};

const renderTabBar = (props: BottomTabBarProps) => <MainTabBar {...props} />;

export const MainTabs = () => (
  <BottomTab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
    {MAIN_TAB_ROUTES.map(({name, component}) => (
      <BottomTab.Screen key={name} name={name} component={component} />
    ))}
  </BottomTab.Navigator>
);
