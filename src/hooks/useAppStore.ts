import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import type {AppState} from '@store/appStore';
import {useRuntime} from './useRuntime';

/** Rerenders when the selection changes, compared one level deep. */
export const useAppStore = <Selection>(
  select: (state: AppState) => Selection,
): Selection => useStore(useRuntime().store, useShallow(select));
