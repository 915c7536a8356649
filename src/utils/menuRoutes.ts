import type {NavigatorScreenParams} from '@react-navigation/native';
import type {
  AccountsTabParams,
  InsightsTabParams,
  MainTabParams,
  MenuParams,
  ReceiptsTabParams,
} from '@interfaces/routes';

// Each function returns params for `navigation.popTo('Menu', params)`.
type MenuRoute = NavigatorScreenParams<MenuParams>;

const toTabRoute = (
  params: NavigatorScreenParams<MainTabParams>,
): MenuRoute => ({
  screen: 'Tabs',
  params,
});

export const getAccountsRoute = (
  params: NavigatorScreenParams<AccountsTabParams>,
): MenuRoute => toTabRoute({screen: 'AccountsSection', params});

export const getReceiptsRoute = (screen: keyof ReceiptsTabParams): MenuRoute =>
  toTabRoute({screen: 'ReceiptsSection', params: {screen}});

export const getInsightsRoute = (screen: keyof InsightsTabParams): MenuRoute =>
  toTabRoute({screen: 'InsightsSection', params: {screen}});
