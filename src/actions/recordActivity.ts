import type {UsageEventName} from '@domain/usage/usageEvents';
import type {Runtime} from './runtime';

/** Notes that the user did something. Call it outside `writeMutex`; it never rejects. */
export const recordActivity = async (
  _runtime: Runtime,
  _activity: UsageEventName,
): Promise<void> => {};
