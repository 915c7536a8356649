import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {ToastProvider} from '@components/organisms/ToastProvider';
import {AppTheme} from '@components/templates/AppTheme';
import {strings} from '@constants/languages';
import {RuntimeContext} from '@context/RuntimeContext';
import {useAppStore} from '@hooks/useAppStore';
import {useForegroundWork} from '@hooks/useForegroundWork';
import {useOpenRuntime} from '@hooks/useOpenRuntime';
import type {Services} from '@interfaces/services';
import {RootStack} from '@navigation/RootStack';
import {
  FailureScreen,
  RenderErrorBoundary,
} from '@screens/[startup]/FailureScreen';
import {LoadingScreen} from '@screens/[startup]/LoadingScreen';

const {errors} = strings;

const OpenedApp = () => {
  useForegroundWork();
  return (
    <AppTheme mode={useAppStore(({settings}) => settings.themeMode)}>
      <ToastProvider>
        <RootStack />
      </ToastProvider>
    </AppTheme>
  );
};

export const App = ({services}: {services: Services}) => {
  const {state, retryOpening} = useOpenRuntime(services);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppTheme mode="system">
          <RenderErrorBoundary>
            {state.status === 'opening' && <LoadingScreen />}
            {state.status === 'failed' && (
              <FailureScreen
                title={errors.openFailedTitle}
                message={errors.openFailed}
                error={state.error}
                onRetry={retryOpening}
              />
            )}
            {state.status === 'open' && (
              <RuntimeContext value={state.runtime}>
                <OpenedApp />
              </RuntimeContext>
            )}
          </RenderErrorBoundary>
        </AppTheme>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
