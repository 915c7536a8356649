import {createContext} from 'react';

/** Provides the function through which the focused page reports its footer's height. */
export const FooterHeightContext = createContext<(height: number) => void>(
  () => {
    throw new Error('FooterHeightContext has no provider');
  },
);
