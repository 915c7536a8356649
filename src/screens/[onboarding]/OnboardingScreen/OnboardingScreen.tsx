import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {FormProvider} from 'react-hook-form';
import {useReducedMotion} from 'react-native-reanimated';
import {createOnboardingSchema} from '@actions/forms/onboardingForm';
import {getEarlierBalanceDay} from '@domain/runway/firstRunway';
import {useAppStore} from '@hooks/useAppStore';
import {useSchemaForm} from '@hooks/useSchemaForm';
import {getAccountDefaults} from '@utils/accountDefaults';
import {AccountStep} from './partials/AccountStep';
import {CadenceStep} from './partials/CadenceStep';
import {CurrencyStep} from './partials/CurrencyStep';
import {WelcomeStep} from './partials/WelcomeStep';
import type {StepParams} from './steps';

// A stack gives the steps Android's back button and iOS's back swipe.
const Stack = createNativeStackNavigator<StepParams>();

export const OnboardingScreen = () => {
  const {homeCurrency, cadence} = useAppStore(state => state.settings);
  const today = useAppStore(state => state.today);
  const animation = useReducedMotion() ? 'none' : 'default';
  const form = useSchemaForm(createOnboardingSchema, {
    ...getAccountDefaults('bank', homeCurrency, []),
    homeCurrency,
    cadence,
    balance: '',
    hasEarlierBalance: false,
    earlierDate: getEarlierBalanceDay(today),
    earlierBalance: '',
    income: '',
  });
  return (
    <FormProvider {...form}>
      <Stack.Navigator screenOptions={{headerShown: false, animation}}>
        <Stack.Screen name="welcome" component={WelcomeStep} />
        <Stack.Screen name="currency" component={CurrencyStep} />
        <Stack.Screen name="account" component={AccountStep} />
        <Stack.Screen name="cadence" component={CadenceStep} />
      </Stack.Navigator>
    </FormProvider>
  );
};
