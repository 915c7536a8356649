import {use} from 'react';
import {RuntimeContext, type AppRuntime} from '@context/RuntimeContext';

export const useRuntime = (): AppRuntime => {
  const runtime = use(RuntimeContext);
  if (!runtime) {
    throw new Error('RuntimeContext has no provider');
  }
  return runtime;
};
