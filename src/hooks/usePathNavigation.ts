import {NavigationContainerRefContext} from '@react-navigation/native';
import {use} from 'react';
import {endAssistance, startAssistance} from '@actions/path';
import {strings} from '@constants/languages';
import {ToastContext} from '@context/ToastContext';
import {
  getPathStep,
  type PathStep,
  type StepKey,
} from '@domain/habit/pathSteps';
import {getEarlierBalanceDay} from '@domain/runway/firstRunway';
import {
  getAccountsRoute,
  getInsightsRoute,
  getReceiptsRoute,
} from '@utils/menuRoutes';
import {useAppNavigation, type AppNavigation} from './useAppNavigation';
import {useRuntime} from './useRuntime';

const openScreen = (navigation: AppNavigation, screen: PathStep['screen']) => {
  switch (screen) {
    case 'Accounts':
    case 'Debts':
    case 'History':
      return navigation.popTo('Menu', getAccountsRoute({screen}));
    case 'Receipts':
    case 'Shops':
    case 'Inflation':
      return navigation.popTo('Menu', getReceiptsRoute(screen));
    case 'Trend':
    case 'Spending':
      return navigation.popTo('Menu', getInsightsRoute(screen));
    case 'PriceInDays':
      return navigation.popTo('Menu', {screen});
    default:
      return navigation.navigate(screen);
  }
};

/** Leads the user to a step, which counts as assisted until they leave its screen. */
export const usePathNavigation = () => {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const container = use(NavigationContainerRefContext)!;
  const showToast = use(ToastContext);

  // The listener outlives the caller, which can unmount as its screen unlocks.
  const assistUntilExit = ({key, screen}: PathStep) => {
    let hasArrived = false;
    const unsubscribe = container.addListener('state', () => {
      const isOnScreen = container.getCurrentRoute()?.name === screen;
      // A pushed screen, such as a form, continues the same task.
      const hasPushedScreen = Boolean(container.getRootState()?.index);
      hasArrived ||= isOnScreen;
      if (hasArrived && !isOnScreen && !hasPushedScreen) {
        unsubscribe();
        endAssistance(runtime, key);
      }
    });
    startAssistance(runtime, key);
  };

  return {
    openStep: (key: StepKey) => {
      const step = getPathStep(key);
      const {title, hint} = strings.path.steps[key];
      assistUntilExit(step);
      openScreen(navigation, step.screen);
      if (hint) {
        showToast({message: title, detail: hint});
      }
    },
    openEarlierBalance: () => {
      assistUntilExit(getPathStep('balance'));
      navigation.navigate('UpdateBalance', {
        date: getEarlierBalanceDay(runtime.store.getState().today),
      });
    },
  };
};
