import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, type ComponentType} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {useAppStore} from '@hooks/useAppStore';
import {useColors} from '@hooks/useColors';
import {OnboardingScreen} from '@screens/[onboarding]/OnboardingScreen';
import {MenuDrawer} from '../MenuDrawer';
import {INNER_ROUTES} from './routes';

const Stack = createNativeStackNavigator();
const DOCUMENT_TITLE_OPTIONS = {enabled: false};

export const RootStack = () => {
  const {background} = useColors();
  const isOnboarded = useAppStore(({accounts}) => accounts.length > 0);
  // Open screens hold ids that a restore or an erase invalidates.
  const dataGeneration = useAppStore(state => state.dataGeneration);
  const animation = useReducedMotion() ? 'none' : 'default';
  const theme = useMemo(
    () => ({...DefaultTheme, colors: {...DefaultTheme.colors, background}}),
    [background],
  );
  return (
    <NavigationContainer
      key={dataGeneration}
      theme={theme}
      documentTitle={DOCUMENT_TITLE_OPTIONS}>
      <Stack.Navigator screenOptions={{headerShown: false, animation}}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Menu" component={MenuDrawer} />
            {Object.entries(INNER_ROUTES).map(([name, component]) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component as ComponentType}
              />
            ))}
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
