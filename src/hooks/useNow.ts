import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {AppState} from 'react-native';
import {useRuntime} from './useRuntime';

/** Returns the time, ticking only while the screen is focused and the app visible. */
export const useNow = (intervalMs: number): number => {
  const {services, store} = useRuntime();
  const [now, setNow] = useState(services.getNow);

  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setInterval> | undefined;
      const updateNow = () => setNow(services.getNow());
      const restartTimer = () => {
        clearInterval(timer);
        if (AppState.currentState !== 'background') {
          updateNow();
          timer = setInterval(updateNow, intervalMs);
        }
      };
      restartTimer();
      const subscription = AppState.addEventListener('change', restartTimer);
      const unsubscribeFromStore = store.subscribe(updateNow);
      return () => {
        clearInterval(timer);
        subscription.remove();
        unsubscribeFromStore();
      };
    }, [intervalMs, services, store]),
  );
  return now;
};
