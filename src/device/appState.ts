import {AppState, Platform} from 'react-native';
import type {SystemEvents} from '@interfaces/events';

// Android becomes active before it has focus, and the clipboard reads as empty
// until then.
const addFocusListener = (listener: () => void) =>
  Platform.OS === 'android'
    ? AppState.addEventListener('focus', listener)
    : AppState.addEventListener('change', state => {
        if (state === 'active') {
          listener();
        }
      });

export const onForeground: SystemEvents['onForeground'] = listener => {
  // Focus also returns when a dialog closes, which is not a foreground event.
  let wasInBackground = AppState.currentState === 'background';

  const stateSubscription = AppState.addEventListener('change', state => {
    if (state === 'background') {
      wasInBackground = true;
    }
  });
  const focusSubscription = addFocusListener(() => {
    if (wasInBackground) {
      wasInBackground = false;
      listener();
    }
  });

  return () => {
    stateSubscription.remove();
    focusSubscription.remove();
  };
};
