import {NavigationContext} from '@react-navigation/native';
import {use, useCallback, useSyncExternalStore} from 'react';
import {useShallow} from 'zustand/react/shallow';
import type {AppState} from '@store/appStore';
import {useRuntime} from './useRuntime';

/**
 * Rerenders when the selection changes, compared one level deep. An unfocused
 * screen catches up when it regains focus, so a save or a lens switch costs the
 * same however many screens are mounted.
 */
export const useAppStore = <Selection>(
  selector: (state: AppState) => Selection,
): Selection => {
  const {store} = useRuntime();
  const navigation = use(NavigationContext);
  const stableSelector = useShallow(selector);

  const subscribeWhileFocused = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const unsubscribe = store.subscribe(() => {
        if (!navigation || navigation.isFocused()) {
          onChange();
        }
      });
      return () => {
        removeFocusListener?.();
        unsubscribe();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribeWhileFocused, () =>
    stableSelector(store.getState()),
  );
};
