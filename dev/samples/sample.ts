import {format} from 'date-fns/format';
import {subDays} from 'date-fns/subDays';
import type {Runtime} from '@actions/runtime';
import type {Scenario} from '../replay/scenario';

/** A starting state for the preview and the browser tests. */
export interface Sample {
  id: string;
  label: string;
  createScenario(now: number): Omit<Scenario, 'title' | 'now'>;
  /** Runs actions that the scenario format has no step for. */
  finishSetup?(runtime: Runtime): Promise<void>;
}

/** Returns a step's `at`: the time of day of `now`, `dayCount` days earlier. */
export const getTimeDaysAgo = (now: number, dayCount: number): string =>
  format(subDays(now, dayCount), "yyyy-MM-dd'T'HH:mm:ss");
