import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Overview} from '@db/queries/overview';
import type {Day} from '@domain/calendar/day';
import type {Settings} from '@domain/settings/settings';

export interface AppState extends Overview {
  settings: Settings;
  today: Day;
  /** Increments after every write, so that open screens rerun their queries. */
  revision: number;
  /** Set when the overview could not be read, which leaves it out of date. */
  refreshError: unknown;
}

export type AppStore = StoreApi<AppState>;

export const createAppStore = (
  overview: Overview,
  settings: Settings,
  today: Day,
): AppStore =>
  createStore<AppState>(() => ({
    ...overview,
    settings,
    today,
    revision: 0,
    refreshError: null,
  }));
