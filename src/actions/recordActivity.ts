import type {UsageEventName} from '@domain/usage/usageEvents';
import {advancePath} from './path';
import type {Runtime} from './runtime';
import {countUsageEvent} from './usage';

/**
 * Records a user activity. Call it outside `writeMutex`. It never
 * rejects, because the caller's own write has already succeeded.
 */
export const recordActivity = async (
  runtime: Runtime,
  activity: UsageEventName,
): Promise<void> => {
  await Promise.allSettled([
    advancePath(runtime, activity),
    countUsageEvent(runtime, activity),
  ]);
};
