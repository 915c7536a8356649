import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Overview} from '@db/queries/overview';
import type {Day} from '@domain/calendar/day';
import type {PathProgress} from '@domain/habit/pathProgress';
import type {StepKey} from '@domain/habit/pathSteps';
import type {Reminder} from '@domain/habit/reminders';
import type {Settings} from '@domain/settings/settings';

interface LoadedState extends Overview {
  settings: Settings;
  pathProgress: PathProgress;
  today: Day;
}

export interface AppState extends LoadedState {
  /** Increments after every write, so that open screens rerun their queries. */
  revision: number;
  /** Increments when a restore or an erase replaces all data. */
  dataGeneration: number;
  /** Set when the overview could not be read, which leaves it out of date. */
  refreshError: unknown;
  /** The step that the user was led to, until they leave its screen. */
  assistedStep: StepKey | null;
  /** Home shows each of these from its `triggerAt`. */
  inAppReminders: Reminder[];
}

export type AppStore = StoreApi<AppState>;

export const createAppStore = (loadedState: LoadedState): AppStore =>
  createStore<AppState>(() => ({
    ...loadedState,
    revision: 0,
    dataGeneration: 0,
    refreshError: null,
    assistedStep: null,
    inAppReminders: [],
  }));
