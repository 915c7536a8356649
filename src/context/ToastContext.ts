import {createContext} from 'react';

export interface Toast {
  message: string;
  detail?: string;
  isError?: boolean;
  /** Stays until it is dismissed, as an error does. */
  isPersistent?: boolean;
  action?: {label: string; onPress(): void};
}

/** Provides the function that shows a toast, replacing the current one. */
export const ToastContext = createContext<(toast: Toast) => void>(() => {
  throw new Error('ToastContext has no provider');
});
