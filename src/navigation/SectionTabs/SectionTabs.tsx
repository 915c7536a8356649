import {
  createMaterialTopTabNavigator,
  type MaterialTopTabBarProps,
} from '@react-navigation/material-top-tabs';
import type {ComponentType} from 'react';
import {useWindowDimensions} from 'react-native';
import {strings} from '@constants/languages';
import {
  ACCOUNTS_TAB_ROUTES,
  INSIGHTS_TAB_ROUTES,
  RECEIPTS_TAB_ROUTES,
} from './routes';
import {SectionTabBar} from './SectionTabBar';

const TopTab = createMaterialTopTabNavigator();

// Horizontal drags belong to rows, account cards and charts.
const SCREEN_OPTIONS = {
  lazy: true,
  swipeEnabled: false,
  animationEnabled: false,
};

interface SectionTabsProps {
  title: string;
  routes: Record<string, ComponentType>;
}

const SectionTabs = ({title, routes}: SectionTabsProps) => {
  const {width} = useWindowDimensions();
  const renderTabBar = (props: MaterialTopTabBarProps) => (
    <SectionTabBar title={title} {...props} />
  );
  return (
    <TopTab.Navigator
      initialLayout={{width}}
      backBehavior="none"
      // The default can dismiss the keyboard on mount, which a preload does under a form.
      keyboardDismissMode="none"
      screenOptions={SCREEN_OPTIONS}
      tabBar={renderTabBar}>
      {Object.entries(routes).map(([name, component]) => (
        <TopTab.Screen key={name} name={name} component={component} />
      ))}
    </TopTab.Navigator>
  );
};

const {tabs} = strings.navigation;

export const AccountsSection = () => (
  <SectionTabs title={tabs.AccountsSection} routes={ACCOUNTS_TAB_ROUTES} />
);

export const ReceiptsSection = () => (
  <SectionTabs title={tabs.ReceiptsSection} routes={RECEIPTS_TAB_ROUTES} />
);

export const InsightsSection = () => (
  <SectionTabs title={tabs.InsightsSection} routes={INSIGHTS_TAB_ROUTES} />
);
